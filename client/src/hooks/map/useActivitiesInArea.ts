import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { haversineKm, SECOND, type Point, type ResponseOf, type routes } from '@tds/contract';
import { useSession } from '@/context/session';
import { areaAt, areaOfAll, compassTo, widened, type Area } from '@/utils/map-area';
import { filterQuery, type MapFilter } from '@/utils/map-filter';
import { useCells, type InCells } from './useCells';

export type Found = ResponseOf<typeof routes.findActivities>;

/** Activities start and end by the clock, and nobody is told of a stranger's new one. */
const REFRESH = 30 * SECOND;
/** How far an empty view looks, at the least: a day's drive. */
const BEYOND_KM = 800;
const MOST_BEYOND = 3;

export function usePinsInArea(view: Area | undefined, filter: MapFilter): InCells<Found> {
  const { api, clock } = useSession();
  return useCells(view, {
    // As text, since a key with an object in it also matches those that say more.
    key: ['findActivities', 'pins', JSON.stringify([filter.when, filter.category])],
    ask: (bbox, signal) => api.findActivities({ query: { bbox, ...filterQuery(filter, clock.now()) }, signal }),
    describe: ({ clusters }) => ({ whole: !clusters?.length, clusters }),
    freshMs: REFRESH,
  });
}

export interface Beyond {
  /** To the nearest. */
  km: number;
  direction: ReturnType<typeof compassTo>;
  /** Holds it, the next few that are not much further, and where the driver was looking. */
  area: Area;
}

/** The nearest activities to the middle of an empty view. It asks for more only if `held` has none. */
export function useBeyond(middle: Point | undefined, held: Found | undefined, filter: MapFilter): Beyond | undefined {
  const further = usePinsInArea(middle && held?.total === 0 ? widened(areaAt(middle), BEYOND_KM) : undefined, filter);
  const found = further.current ? further.answer : held;
  if (!middle || !found?.total) return undefined;
  const nearest = [...found.activities, ...(found.clusters ?? [])]
    .map((point) => ({ point, km: haversineKm(middle, point) }))
    .sort((a, b) => a.km - b.km)
    .slice(0, MOST_BEYOND);
  const { point, km } = nearest[0]!;
  const shown = nearest.filter((other) => other.km <= 2 * km).map((other) => other.point);
  return { km, direction: compassTo(middle, point), area: areaOfAll([middle, ...shown].map(areaAt)) };
}

/** For what the server has only counted. `box` is made of its own clusters. */
export function useListInArea(box: Area, filter: MapFilter): UseInfiniteQueryResult<InfiniteData<Found>> {
  const { api, clock } = useSession();
  const focused = useIsFocused();
  return useInfiniteQuery({
    queryKey: ['findActivities', 'list', box, filter],
    queryFn: ({ signal, pageParam }) =>
      api.findActivities({
        query: { bbox: String(box), ...filterQuery(filter, clock.now()), view: 'list', cursor: pageParam },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: focused,
    refetchInterval: REFRESH,
  });
}
