import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PinHead } from '@/constants/drawings/parts';
import { Icon, type IconName } from './Icon';

/** Lies over the pin of a drawing. */
export function PinIcon({ icon, x, y, radius }: PinHead & { icon: IconName }): ReactElement {
  const head = { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
  return (
    <View style={head} className="absolute items-center justify-center">
      <Icon name={icon} tone="onAccent" size={Math.round(radius * 1.08)} />
    </View>
  );
}
