import type { Activity, Point, Suggestion } from '@tds/contract';
import { areaOfAll, type Area } from '@/utils/map-area';
import type { MapFilter } from '@/utils/map-filter';
import { activitiesOf, arrangePiles, countOf, type Pile } from '@/utils/map-markers';
import { areaOf, middleOf, pixelOf } from '@/utils/map-view';
import type { ShownRun } from '../plans/useShownRun';
import { useBeyond, usePinsInArea, type Beyond, type Found } from './useActivitiesInArea';
import type { InCells } from './useCells';
import type { MapCamera } from './useMapCamera';

/** A card and its pin: an activity or, on a run, somewhere to host. */
export type Entry = { id: string; point: Point; alongKm?: number } & (
  { activity: Activity } | { suggestion: Suggestion }
);

export interface Listing {
  entries: Entry[];
  /** Undefined until this view has its answer: the count of an earlier one would be wrong. */
  count?: number;
  /** Set where the server has only counted, and must be asked for the list. */
  crowd?: Area;
}

export interface MapContents extends Listing {
  piles: Pile[];
  pins: InCells<Found>;
  beyond?: Beyond;
}

export const entryOf = (activity: Activity): Entry => ({ id: activity.id, point: activity, activity });

export function listingOf(piles: Pile[]): Listing {
  const [entries, count] = [activitiesOf(piles).map(entryOf), countOf(piles)];
  return { entries, count, crowd: count > entries.length ? areaOfAll(piles.map(({ bbox }) => bbox)) : undefined };
}

function listingOfRun({ activities, suggestions }: ShownRun): Listing {
  const entries = [
    ...activities.map((activity) => ({ ...entryOf(activity), alongKm: activity.alongKm })),
    ...suggestions.map((suggestion) => {
      const { date, alongKm } = suggestion;
      return { id: `${date} ${alongKm}`, point: suggestion, alongKm, suggestion };
    }),
  ];
  return { entries: entries.sort((a, b) => a.alongKm - b.alongKm), count: activities.length };
}

/** The pins to draw, and the cards to show: those of a run, or else those of the pins that no control covers. */
export function useMapContents({ view, room, isClear }: MapCamera, filter: MapFilter, run?: ShownRun): MapContents {
  const pins = usePinsInArea(view && !run ? areaOf(view, room) : undefined, filter);
  const { activities = [], clusters = [] }: Partial<Found> = run ?? pins.answer ?? {};
  // Pins just out of sight are drawn too, so that a pan brings them in.
  function isNear(point: Point): boolean {
    const { x, y } = pixelOf(point, view!, room);
    return Math.abs(x - room.width / 2) < room.width && Math.abs(y - room.height / 2) < room.height;
  }
  const piles = view ? arrangePiles(activities, clusters, (point) => pixelOf(point, view, room)).filter(isNear) : [];
  const listing = run ? listingOfRun(run) : listingOf(piles.filter(isClear));
  const count = run || pins.current ? listing.count : undefined;
  const beyond = useBeyond(view && !run && count === 0 ? middleOf(view, room) : undefined, pins.answer, filter);
  return { ...listing, count, piles, pins, beyond };
}
