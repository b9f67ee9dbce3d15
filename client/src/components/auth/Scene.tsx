import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Drawing } from '@/components/shared/Drawing';
import { PinIcon } from '@/components/shared/PinIcon';
import { CATEGORY_ICONS } from '@/constants/categories';
import { welcomeScene, type Frame } from '@/constants/drawings/welcome';
import { useNight } from '@/hooks/useNight';

export function Scene(frame: Frame): ReactElement {
  const { svg, pins } = welcomeScene(frame, useNight());
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden">
      <Drawing svg={svg} width={frame.width} height={frame.height} />
      {pins.map(({ category, ...head }) => (
        <PinIcon key={category} icon={CATEGORY_ICONS[category]} {...head} />
      ))}
    </View>
  );
}
