import { useEffect, useEffectEvent, useLayoutEffect, useMemo, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../surface';
import type { Libre } from './open';
import { toPoint } from './presses';

type Props = Omit<MapMarker, 'key' | 'look'> & { libre: Libre };

export function LibreMarker({
  libre,
  point,
  box,
  layer,
  label,
  hint,
  chosen,
  face,
  onPress,
  onMove,
}: Props): ReactElement {
  const draggable = onMove !== undefined;
  const marker = useMemo(() => {
    const element = document.createElement('div');
    element.style.cssText = 'position:absolute;top:0;left:0;width:0;height:0';
    return new libre.Marker({ element, draggable });
  }, [libre, draggable]);
  const dropped = useEffectEvent(() => onMove?.(toPoint(marker.getLngLat())));

  useLayoutEffect(() => void marker.setLngLat([point.lng, point.lat]), [marker, point.lat, point.lng]);
  useLayoutEffect(() => marker.getElement().style.setProperty('z-index', String(layer)), [marker, layer]);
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

  const { x, y, ...size } = box;
  const place = {
    position: 'absolute',
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'stretch',
    left: -x,
    top: -y,
    ...size,
  } as const;
  return createPortal(
    onPress || draggable ? (
      <button
        type="button"
        aria-label={label}
        aria-current={chosen}
        title={hint}
        onClick={onPress}
        style={{ ...place, cursor: draggable ? 'grab' : 'pointer' }}
      >
        {face}
      </button>
    ) : (
      <div role="img" aria-label={label} style={{ ...place, pointerEvents: 'none' }}>
        {face}
      </div>
    ),
    marker.getElement(),
  );
}
