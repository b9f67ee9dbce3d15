import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Interest, NearbyDriver } from '@tds/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { api } from '@/services/api';
import { syncLocation } from '@/services/location';

interface Nearby {
  query: UseQueryResult<{ drivers: NearbyDriver[]; locationKnown: boolean }>;
  refreshing: boolean;
  refresh(): void;
}

/** Never kept on the phone: a driver who has hidden since must not linger in a stored list. */
export function useNearbyDrivers(interest: Interest | undefined): Nearby {
  const query = useQuery({
    queryKey: ['nearby', interest],
    queryFn: ({ signal }) => api.nearby({ query: { interest }, signal }),
    gcTime: 0,
  });
  const { refetch } = query;
  const [refreshing, setRefreshing] = useState(false);
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function refresh(): void {
    setRefreshing(true);
    void syncLocation();
    void refetch().finally(() => setRefreshing(false));
  }
  return { query, refreshing, refresh };
}
