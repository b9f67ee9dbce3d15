import { haversineKm, snapToGrid, SQUARE_KM } from '@tds/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { OwnDot } from '@/services/location/sensor';
import type { Draft } from '@/utils/draft-shape';
import { areaAt, widened } from '@/utils/map-area';
import { ZOOM } from '@/utils/map-view';
import type { MapCamera } from './useMapCamera';

/** Keeps the open draft's pin above its sheet. For a pin placed from the own dot, the map is centred on a square. */
export function useDraftInSight(camera: MapCamera, draft: Draft | null, dot: OwnDot | undefined): void {
  const { view, room } = camera;
  const shape = draft && [room.width, room.height, room.bottom].join();
  const lastShape = useRef<string>(null);
  const follow = useEffectEvent(() => {
    const reshaped = lastShape.current !== shape;
    lastShape.current = shape;
    if (!draft || (!reshaped && camera.isClear(draft.pin))) return;
    const { pin, fromDot } = draft;
    if (!fromDot) return camera.centreOn(pin, Math.max(view?.zoom ?? 0, ZOOM.region));
    const own = dot && haversineKm(dot.square.centre, pin) <= dot.square.sideKm && dot.square;
    const { centre, sideKm } = own || { centre: snapToGrid(pin, SQUARE_KM.wide), sideKm: SQUARE_KM.wide };
    camera.show(widened(areaAt(centre), sideKm));
  });
  // eslint-disable-next-line react-hooks/exhaustive-deps -- this version of the rule does not know effect events
  useEffect(() => follow(), [shape, draft?.pin.lat, draft?.pin.lng]);
}
