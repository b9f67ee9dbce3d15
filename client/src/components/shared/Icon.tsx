import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColourRole } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  tone = 'ink',
  size = 22,
}: {
  name: IconName;
  tone?: ColourRole;
  size?: number;
}): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
