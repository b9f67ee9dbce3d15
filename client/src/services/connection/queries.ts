import { QueryClient } from '@tanstack/react-query';
import type { RequestOf, RouteName, routes } from '@tds/contract';
import type { Answer, Api } from './api';
import type { ApiError } from './api-error';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    /** A key starts with the name of its route, or with `device` for what the phone itself is asked. */
    queryKey: readonly [RouteName | 'device', ...unknown[]];
  }
}

export type Request<N extends RouteName> = RequestOf<(typeof routes)[N]>;

/** Answers about other drivers and their activities. They last while a screen needs them, and are never stored. */
export interface Queries {
  client: QueryClient;
  of<N extends RouteName>(
    name: N,
    request: Request<N>,
  ): { queryKey: readonly [N, Request<N>]; queryFn(context: { signal: AbortSignal }): Promise<Answer<N>> };
  put<N extends RouteName>(name: N, request: Request<N>, answer: Answer<N>): void;
  refresh(...names: RouteName[]): void;
  retryFailed(): void;
  /** Asks anew for whatever a screen is still waiting for. A plain refetch would join the request that is stuck. */
  restartWaiting(): void;
}

export function createQueries(api: Api): Queries {
  // axios does the retrying, and a request without a signal should fail where the driver sees it, not wait unseen.
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
  });

  /** Cancels first, because invalidating does not repeat a first fetch that began before the change. */
  function refetch(filter: Parameters<QueryClient['cancelQueries']>[0]): void {
    void client.cancelQueries(filter).then(() => client.invalidateQueries(filter));
  }

  return {
    client,
    of: (name, request) => ({
      queryKey: [name, request],
      queryFn: ({ signal }) => (api[name] as (request: object) => Promise<never>)({ ...request, signal }),
    }),
    put(name, request, answer) {
      const queryKey = [name as RouteName, request] as const;
      void client.cancelQueries({ queryKey }, { revert: false, silent: true });
      client.setQueryData<unknown>(queryKey, answer);
    },
    refresh: (...names) => names.forEach((name) => refetch({ queryKey: [name] })),
    retryFailed: () =>
      void client.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' }),
    restartWaiting: () => refetch({ type: 'active', predicate: ({ state }) => state.data === undefined }),
  };
}
