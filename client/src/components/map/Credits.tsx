import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Words } from '@/components/shared/Words';

/** Small print on the map. Its own ground keeps it apart from a town's name. */
export function Credits({ credits, className = '' }: { credits: string[]; className?: string }): ReactElement | null {
  if (credits.length === 0) return null;
  return (
    <View pointerEvents="none" className={`rounded-md bg-mapLand px-1 ${className}`}>
      <Words kind="caption" tone="mapLabel" allowFontScaling={false}>
        {credits.join(' · ')}
      </Words>
    </View>
  );
}
