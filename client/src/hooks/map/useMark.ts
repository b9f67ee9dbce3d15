import { AT_STOP_KM, type Place } from '@tds/contract';
import { useState } from 'react';
import { areaAt, areaOfAll, contains, widened } from '@/utils/map-area';
import { areaOf, pixelOf, type MapView } from '@/utils/map-view';
import type { Found } from './useActivitiesInArea';
import type { InCells } from './useCells';
import type { MapCamera } from './useMapCamera';

/** How far outside a result an activity is still shown with it. A town's truck stops lie out on the highway. */
const JUST_OUTSIDE_KM: Record<Place['kind'], number> = {
  town: 15,
  postcode: 15,
  region: 0,
  stop: 2,
  exit: 3,
  point: 2,
};

/** A search result, or a stop that was tapped. */
export type Mark = Omit<Place, 'insteadOf'>;

export interface Marking {
  mark?: Mark;
  setMark(mark?: Mark): void;
  /** Marks it and frames it. The frame widens once the activities just outside are known, unless the map has moved. */
  goTo(place: Place): void;
}

export const isSpot = ({ kind }: Mark): boolean => kind === 'stop' || kind === 'exit';

export const markOfStop = ({ label, lat, lng }: Omit<Mark, 'kind' | 'bbox'>): Mark => ({
  ...{ kind: 'stop', label, lat, lng },
  bbox: widened(areaAt({ lat, lng }), AT_STOP_KM),
});

export function useMark({ view, room, show }: MapCamera, pins: InCells<Found>): Marking {
  const [mark, setMark] = useState<Mark>();
  const [framed, setFramed] = useState<MapView>();
  if (mark && view && !contains(areaOf(view, room), areaAt(mark))) setMark(undefined);
  if (framed && view && pins.current && !pins.waiting) {
    setFramed(undefined);
    const { x, y } = pixelOf(framed.centre, view, { width: 0, height: 0 });
    if (mark && Math.hypot(x, y) < 4 && Math.abs(view.zoom - framed.zoom) < 0.1) {
      const around = widened(mark.bbox, JUST_OUTSIDE_KM[mark.kind]);
      const { activities, clusters = [] } = pins.answer!;
      const near = [...activities, ...clusters].map(areaAt).filter((spot) => contains(around, spot));
      if (near.length > 0) show(areaOfAll([mark.bbox, ...near]));
    }
  }
  return {
    mark,
    setMark,
    goTo(place) {
      setMark(place);
      setFramed(show(place.bbox));
    },
  };
}
