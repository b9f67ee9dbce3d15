import type { Category, Point } from '@tds/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DraftPinFace } from './PinFace';

/** A small, still map of one pin. `className` gives it its height. */
export function PinMap({ className }: { pin: Point; category: Category; className: string }): ReactElement {
  return (
    <View aria-hidden className={`items-center justify-center bg-mapLand ${className}`}>
      <DraftPinFace />
    </View>
  );
}
