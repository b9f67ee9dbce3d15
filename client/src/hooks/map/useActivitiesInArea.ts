import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { SECOND, type ResponseOf, type routes } from '@tds/contract';
import { useIsFocused } from '@react-navigation/native';
import { useSession } from '@/context/session';
import type { Area } from '@/utils/map-area';
import { filterQuery, type MapFilter } from '@/utils/map-filter';

export type Found = ResponseOf<typeof routes.findActivities>;

/** Activities start and end by the clock, and nobody is told of a stranger's new one. */
const REFRESH = 30 * SECOND;

/** Each view has its own key, so a slow answer cannot replace a newer one. The last pins stay until the next arrive. */
export function usePinsInArea(area: Area | undefined, filter: MapFilter): UseQueryResult<Found> {
  const { api, clock } = useSession();
  const focused = useIsFocused();
  return useQuery({
    queryKey: ['findActivities', 'pins', area, filter],
    queryFn: ({ signal }) =>
      api.findActivities({ query: { bbox: String(area), ...filterQuery(filter, new Date(clock.now())) }, signal }),
    enabled: focused && area !== undefined,
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH,
  });
}

export function useListInArea(area: Area, filter: MapFilter): UseInfiniteQueryResult<InfiniteData<Found>> {
  const { api, clock } = useSession();
  const focused = useIsFocused();
  return useInfiniteQuery({
    queryKey: ['findActivities', 'list', area, filter],
    queryFn: ({ signal, pageParam }) =>
      api.findActivities({
        query: { bbox: String(area), ...filterQuery(filter, new Date(clock.now())), view: 'list', cursor: pageParam },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: focused,
    refetchInterval: REFRESH,
  });
}
