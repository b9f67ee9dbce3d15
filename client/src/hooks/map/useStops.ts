import { HOUR, MOST_STOPS, type Stop } from '@tds/contract';
import { useSession } from '@/context/session';
import { areaAt, contains } from '@/utils/map-area';
import { areaOf, ZOOM, type MapView, type Size } from '@/utils/map-view';
import { useCells } from './useCells';

/** The stops in a view that is close enough to show them, most useful first, and whom to credit for them. */
export function useStops(view: MapView | undefined, size: Size): { stops: Stop[]; credits: string[] } {
  const { api } = useSession();
  const area = view && view.zoom >= ZOOM.stops ? areaOf(view, size) : undefined;
  const { answer } = useCells(area, {
    key: ['stops', 'cells'],
    ask: (bbox, signal) => api.stops({ query: { bbox }, signal }),
    describe: ({ stops }) => ({ whole: stops.length < MOST_STOPS }),
    freshMs: HOUR,
  });
  const stops = (area && answer?.stops.filter((stop) => contains(area, areaAt(stop)))) ?? [];
  return { stops, credits: stops.length > 0 ? answer!.credits : [] };
}
