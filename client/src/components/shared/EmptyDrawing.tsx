import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EMPTY_DRAWINGS, EMPTY_SIZE, emptySvg } from '@/constants/drawings/empty';
import { useNight } from '@/hooks/useNight';
import { useShortScreen } from '@/hooks/useShortScreen';
import { Drawing } from './Drawing';
import type { IconName } from './Icon';
import { PinIcon } from './PinIcon';

export type EmptyDrawingName = keyof typeof EMPTY_DRAWINGS;

export function EmptyDrawing({ name, icon = 'mci:coffee' }: { name: EmptyDrawingName; icon?: IconName }): ReactElement {
  const scale = useShortScreen() ? 0.75 : 1;
  const { pin } = EMPTY_DRAWINGS[name];
  return (
    <View aria-hidden>
      <Drawing
        svg={emptySvg(EMPTY_DRAWINGS[name], useNight())}
        width={EMPTY_SIZE.width * scale}
        height={EMPTY_SIZE.height * scale}
      />
      {pin && <PinIcon icon={icon} x={pin.x * scale} y={pin.y * scale} radius={pin.radius * scale} />}
    </View>
  );
}
