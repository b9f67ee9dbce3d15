import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import type { RouteName } from '@tds/contract';
import { useState } from 'react';
import { useSession } from '@/context/session';
import type { ApiError } from '@/services/connection/api-error';
import type { Area } from '@/utils/map-area';
import { boxesFor, type HeldBox } from '@/utils/map-cells';

interface Source<T> {
  key: readonly [RouteName, ...unknown[]];
  ask(bbox: string, signal: AbortSignal): Promise<T>;
  describe(answer: T): Omit<HeldBox, 'box'>;
  freshMs: number;
}

export interface InCells<T> {
  /** The last answer stays until the next arrives: pins of an earlier view are better than none. */
  answer?: T;
  /** False while `answer` is about another view. */
  current: boolean;
  waiting: boolean;
  error: ApiError | null;
  retry(): void;
}

/** Answers a view from what is held, or else asks for the cells around it. */
export function useCells<T>(view: Area | undefined, { key, ask, describe, freshMs }: Source<T>): InCells<T> {
  const { queries } = useSession();
  const enabled = useIsFocused();
  const held = queries.client
    .getQueryCache()
    .findAll({ queryKey: key, predicate: ({ state }) => state.data !== undefined })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(({ queryKey, state }) => ({ box: queryKey.at(-1) as Area, ...describe(state.data as T) }));
  const results = useQueries({
    queries: (view ? boxesFor(view, held) : []).map((box) => ({
      queryKey: [...key, box] as const,
      queryFn: ({ signal }: { signal: AbortSignal }) => ask(String(box), signal),
      enabled,
      staleTime: freshMs,
      refetchInterval: freshMs,
    })),
  });
  const finest = results.filter(({ data }) => data !== undefined).at(-1)?.data as T | undefined;
  const [last, setLast] = useState(finest);
  if (finest && finest !== last) setLast(finest);
  return {
    answer: finest ?? last,
    current: finest !== undefined,
    waiting: results.some(({ isLoading }) => isLoading),
    error: results.find(({ error }) => error)?.error ?? null,
    retry: queries.retryFailed,
  };
}
