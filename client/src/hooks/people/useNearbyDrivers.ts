import type { UseQueryResult } from '@tanstack/react-query';
import type { Interest, Nearby } from '@tds/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useSession } from '@/context/session';
import { useAnswer } from '../session/useAnswer';

interface NearbyList {
  query: UseQueryResult<Nearby>;
  refreshing: boolean;
  refresh(): void;
}

/** Never kept on the phone: a driver who has hidden since must not linger in a stored list. */
export function useNearbyDrivers(interest: Interest | undefined): NearbyList {
  const { reporter } = useSession();
  const query = useAnswer('nearby', { query: { interest } }, { gcTime: 0 });
  const { refetch } = query;
  const [refreshing, setRefreshing] = useState(false);
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function refresh(): void {
    setRefreshing(true);
    void reporter.check();
    void refetch().finally(() => setRefreshing(false));
  }

  return { query, refreshing, refresh };
}
