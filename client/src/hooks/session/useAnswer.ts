import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { RouteName } from '@tds/contract';
import { useVisit } from '@/context/session';
import type { Answer } from '@/services/connection/api';
import type { Request } from '@/services/connection/queries';

/** What a route of the contract answers. For the driver's own things, see `useHeld`. */
export function useAnswer<N extends RouteName>(
  name: N,
  request: Request<N>,
  options?: Omit<UseQueryOptions<Answer<N>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Answer<N>> {
  return useQuery({ ...options, ...useVisit().queries.of(name, request) });
}
