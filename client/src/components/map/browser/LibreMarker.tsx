import type { Point } from '@tds/contract';
import type { Map as LibreMap, Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { toPoint } from './presses';

export interface Libre {
  map: LibreMap;
  Marker: typeof Marker;
}

interface Props {
  libre: Libre;
  point: Point;
  label: string;
  status?: string;
  onPress?(): void;
  /** Makes the marker draggable, and stands it on its point. */
  onMove?(point: Point): void;
  children: ReactNode;
}

export function LibreMarker({
  libre,
  point: { lat, lng },
  label,
  status,
  onPress,
  onMove,
  children,
}: Props): ReactElement {
  const draggable = onMove !== undefined;
  const marker = useMemo(() => {
    const element = document.createElement('div');
    element.style.cssText = `position:absolute;top:0;left:0;width:max-content;z-index:${draggable ? 1 : 0}`;
    return new libre.Marker({ element, draggable, anchor: draggable ? 'bottom' : 'center' });
  }, [libre, draggable]);
  const dropped = useEffectEvent(() => onMove?.(toPoint(marker.getLngLat())));

  useEffect(() => void marker.setLngLat([lng, lat]), [marker, lat, lng]);
  useEffect(() => {
    marker.addTo(libre.map);
    // MapLibre calls every marker a button named "Map marker". Ours has a real button inside.
    for (const name of ['role', 'aria-label', 'tabindex']) marker.getElement().removeAttribute(name);
    const dragging = marker.on('dragend', () => dropped());
    return () => {
      dragging.unsubscribe();
      marker.remove();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- this version of the rule does not know effect events
  }, [libre, marker]);

  return createPortal(
    <button
      type="button"
      aria-label={label}
      title={status || undefined}
      onClick={onPress}
      style={{ display: 'block', padding: 0, border: 0, background: 'none', cursor: draggable ? 'grab' : 'pointer' }}
    >
      {children}
    </button>,
    marker.getElement(),
  );
}
