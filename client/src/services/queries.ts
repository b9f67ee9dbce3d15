import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { DAY, type Me } from '@tds/contract';
import { AppState, Platform } from 'react-native';
import { ApiError } from './api';
import { onSessionEnd } from './session';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    /** With `offline`, the last answer is kept on the phone and shown without a signal. */
    queryMeta: { offline?: boolean };
  }
}

export const ME_KEY = ['me'];

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error) {
      if (error instanceof ApiError && error.code === 'suspended')
        void queryClient.invalidateQueries({ queryKey: ME_KEY });
    },
  }),
  // axios does the retrying, and a request without a signal should fail where the driver sees it, not wait unseen.
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

/** Spread into a query that must open without a signal. */
export const KEEP_OFFLINE = { meta: { offline: true }, gcTime: Infinity };

export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, throttleTime: 100 }),
  maxAge: 90 * DAY,
  dehydrateOptions: {
    shouldDehydrateQuery: (query: Query) => query.meta?.offline === true && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
  hydrateOptions: { defaultOptions: { queries: KEEP_OFFLINE } },
};

export function rememberMe(me: Me): void {
  queryClient.setQueryData(ME_KEY, me);
}

/** Asks anew for whatever a screen is still waiting for. A plain refetch would join the request that is stuck. */
export async function restartWaitingQueries(): Promise<void> {
  const waiting = { type: 'active', predicate: (query: Query) => query.state.data === undefined } as const;
  await queryClient.cancelQueries(waiting);
  await queryClient.refetchQueries(waiting);
}

/** Refreshes what is on screen when the app or the signal comes back. Returns the function that stops it. */
export function refreshOnReturn(): () => void {
  const foreground = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  // The default check for internet access asks a host of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: Platform.OS !== 'web' });
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected)
      void queryClient.refetchQueries({ type: 'active', predicate: (query) => query.state.status === 'error' });
  });
  return () => {
    foreground.remove();
    stopListening();
  };
}

onSessionEnd(() => queryClient.clear());
