import type { ReactElement } from 'react';
import type { DrawingProps } from './Drawing';

/** A browser draws SVG by itself, which keeps the library out of the first load. */
export function Drawing({ svg, width, height }: DrawingProps): ReactElement {
  const style = { width, height, flexShrink: 0, pointerEvents: 'none' } as const;
  return (
    <div
      aria-hidden
      style={{ ...style, background: `url("data:image/svg+xml,${encodeURIComponent(svg)}") 0 0 / 100% 100%` }}
    />
  );
}
