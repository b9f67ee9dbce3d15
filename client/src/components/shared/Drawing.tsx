import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

export interface DrawingProps {
  svg: string;
  width: number;
  height: number;
}

/** A decoration, which screen readers pass over. */
export function Drawing({ svg, width, height }: DrawingProps): ReactElement {
  return <SvgXml aria-hidden pointerEvents="none" xml={svg} width={width} height={height} />;
}
