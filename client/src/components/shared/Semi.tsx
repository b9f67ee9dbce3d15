import type { ReactElement } from 'react';
import { semiSvg } from '@/constants/drawings/semi';
import type { ColourRole } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Drawing } from './Drawing';

export function Semi({ width = 32, tone = 'muted' }: { width?: number; tone?: ColourRole }): ReactElement {
  return <Drawing svg={semiSvg(usePalette()[tone])} width={width} height={width / 2} />;
}
