import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_MS } from '@/constants/theme';

const RISE = 12;

/** Fades and rises into place when it mounts. Under "reduce motion" it is simply there. */
export function Rise({ style, children }: { style?: ViewStyle; children: ReactNode }): ReactElement {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => shown.set(withTiming(1, { duration: MOTION_MS })), [shown]);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * RISE }],
  }));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
