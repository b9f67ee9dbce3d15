import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { LIST_PAGE } from '@tds/contract';
import { useState } from 'react';
import { useSession } from '@/context/session';
import type { Answer } from '@/services/connection/api';

type PagedList = 'friends' | 'conversations' | 'myActivities';

export interface More {
  /** Undefined at the end of the list. */
  load?(): void;
  loading: boolean;
}

/** The replica's page of a list, and after it the pages that the driver has asked for, which are not kept. */
export function useLaterPages<N extends PagedList, Row extends { id: string }>(
  name: N,
  first: { rows: Row[]; nextCursor: string | null },
  rowsOf: (page: Answer<N>) => Row[],
): { rows: Row[]; more: More } {
  const { api, feedback } = useSession();
  const [wanted, setWanted] = useState(false);
  const { data, hasNextPage, fetchNextPage, isFetching } = useInfiniteQuery({
    queryKey: [name, first.nextCursor],
    queryFn: ({ pageParam: cursor, signal }) => api[name]({ query: { limit: LIST_PAGE, cursor }, signal }),
    initialPageParam: first.nextCursor ?? undefined,
    getNextPageParam: (page: Answer<PagedList>) => page.nextCursor,
    enabled: wanted && first.nextCursor !== null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (first.nextCursor === null) return { rows: first.rows, more: { loading: false } };

  const held = new Set(first.rows.map(({ id }) => id));
  const later = (data?.pages as Answer<N>[] | undefined)?.flatMap(rowsOf).filter(({ id }) => !held.has(id)) ?? [];
  const load = (): void => void fetchNextPage({ throwOnError: true }).then(() => setWanted(true), feedback.toastError);
  return {
    rows: [...first.rows, ...later],
    more: { load: !data || hasNextPage ? load : undefined, loading: isFetching },
  };
}
