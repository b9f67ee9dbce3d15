import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Person } from '@tds/contract';
import { api } from '@/services/api';

/** Dropped when the screen closes, so that an old distance is not shown for a driver who has hidden since. */
export function usePerson(id: string): UseQueryResult<Person> {
  return useQuery({
    queryKey: ['person', id],
    queryFn: ({ signal }) => api.getPerson({ params: { id }, signal }),
    gcTime: 0,
  });
}
