import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_MS } from '@/constants/theme';
import { BREATH, RISE_POINTS } from './motion-values';

export { useReducedMotion };

/** Fades and rises into place when it mounts. Under "reduce motion" it is simply there. */
export function Rise({ style, children }: { style?: ViewStyle; children: ReactNode }): ReactElement {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => shown.set(withTiming(1, { duration: MOTION_MS })), [shown]);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * RISE_POINTS }],
  }));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}

/** Dims and brightens for as long as it is mounted, except under "reduce motion". */
export function Breathe({ children }: { children: ReactNode }): ReactElement {
  const still = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!still) opacity.set(withRepeat(withTiming(BREATH.opacity, { duration: BREATH.ms }), -1, true));
  }, [opacity, still]);
  const breath = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={breath}>{children}</Animated.View>;
}
