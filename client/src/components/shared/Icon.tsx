import type { ReactElement } from 'react';
import type { ColourRole } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Ionicons, MaterialCommunityIcons } from './icon-sets';

type IonName = keyof typeof Ionicons.glyphMap;
type MaterialName = keyof typeof MaterialCommunityIcons.glyphMap;

const MATERIAL = 'mci:';

/** One of Ionicons, or after the prefix one of MaterialCommunityIcons. Write it whole: a browser gets only those. */
export type IconName = IonName | `${typeof MATERIAL}${MaterialName}`;

interface Props {
  name: IconName;
  tone?: ColourRole;
  /** For a colour of the theme that has no role, such as a category's. */
  colour?: string;
  size?: number;
}

export function Icon({ name, tone = 'ink', colour, size = 22 }: Props): ReactElement {
  const palette = usePalette();
  const look = { 'aria-hidden': true, size, color: colour ?? palette[tone] };
  if (!name.startsWith(MATERIAL)) return <Ionicons name={name as IonName} {...look} />;
  return <MaterialCommunityIcons name={name.slice(MATERIAL.length) as MaterialName} {...look} />;
}
