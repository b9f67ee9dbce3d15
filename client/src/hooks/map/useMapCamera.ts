import type { Point } from '@tds/contract';
import { useEffect, useRef, useState } from 'react';
import { useSession } from '@/context/session';
import { UNITED_STATES, type Area } from '@/utils/map-area';
import { PIN_ROOM } from '@/utils/map-markers';
import { middleOf, pixelOf, viewAround, viewOf, ZOOM, type Frame, type MapView, type Size } from '@/utils/map-view';

/** How long the map waits for a position before it opens on the whole country. */
const PATIENCE_MS = 1500;
const MARGIN = PIN_ROOM.width / 2 + 8;

/** Where a pin's tip may be without a control covering the pin. */
export interface Room extends Frame {
  /** What the round buttons take out of its upper right. */
  corner: Size;
}

export interface MapCamera {
  /** Undefined until it is known where the map opens. */
  view?: MapView;
  room: Room;
  setView(view: MapView): void;
  isClear(point: Point): boolean;
  show(area: Area): MapView;
  centreOn(point: Point, zoom?: number): void;
  /** Moves only if the point is covered or out of sight. */
  reveal(point: Point): void;
  zoomBy(levels: number): void;
}

function isClearIn(view: MapView, room: Room, point: Point): boolean {
  const { x, y } = pixelOf(point, view, room);
  const cornered = x > room.width - room.corner.width && y < room.top + room.corner.height;
  return !cornered && x >= 0 && x <= room.width && y >= room.top && y <= room.height - room.bottom;
}

export function useMapCamera(room: Room): MapCamera {
  const { sensor } = useSession();
  const [view, setView] = useState<MapView>();
  const firstRoom = useRef(room);

  useEffect(() => {
    const frame = firstRoom.current;
    const open = (point: Point | null): void =>
      setView((known) => known ?? (point ? viewAround(point, ZOOM.region, frame) : viewOf(UNITED_STATES, frame)));
    const patience = setTimeout(() => open(null), PATIENCE_MS);
    void sensor.blurredPoint().then(open);
    return () => clearTimeout(patience);
  }, [sensor]);

  const isClear = (point: Point): boolean => view !== undefined && isClearIn(view, room, point);
  const centreOn = (point: Point, zoom = view?.zoom ?? ZOOM.region): void => setView(viewAround(point, zoom, room));
  function show(area: Area): MapView {
    const snug = viewOf(area, room, MARGIN);
    const fits = isClearIn(snug, room, { lat: area[3], lng: area[2] });
    const next = fits ? snug : viewOf(area, room, room.corner.width + 4);
    setView(next);
    return next;
  }
  return {
    view,
    room,
    setView,
    isClear,
    show,
    centreOn,
    reveal: (point) => void (isClear(point) || centreOn(point)),
    zoomBy: (levels) => view && centreOn(middleOf(view, room), view.zoom + levels),
  };
}
