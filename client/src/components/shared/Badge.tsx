import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Words } from './Words';

export function Badge({ count, className = '' }: { count: number; className?: string }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className={`min-w-5 items-center rounded-full bg-action px-1.5 py-px ${className}`}>
      <Words kind="label" tone="onAccent" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Words>
    </View>
  );
}
