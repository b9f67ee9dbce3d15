import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './Card';

const BREATH_MS = 900;

/** Cards in outline. They breathe, so that a slow signal does not look like a frozen app. */
export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const still = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!still) opacity.set(withRepeat(withTiming(0.5, { duration: BREATH_MS }), -1, true));
  }, [opacity, still]);
  const breath = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={breath}>
      <View role="progressbar" aria-label={t('common.loading')} className="gap-3 p-4">
        {[0, 1, 2].map((row) => (
          <Card key={row} className="flex-row items-center">
            <View className="h-14 w-14 rounded-full bg-line" />
            <View className="flex-1 gap-2.5">
              <View className="h-4 w-3/5 rounded-full bg-line" />
              <View className="h-3 w-2/5 rounded-full bg-line" />
            </View>
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}
