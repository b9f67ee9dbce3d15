import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { SECOND, type Activity, type ActivityDetail } from '@tds/contract';
import { useEffect } from 'react';
import { api, type ApiError } from '@/services/api';
import { KEEP_OFFLINE, queryClient } from '@/services/queries';
import { onPush } from '@/services/socket';

/** Only participants are told of changes, so an onlooker's screen asks again. */
const POLL = 15 * SECOND;

const detailKey = (id: string): string[] => ['activities', 'detail', id];
const myActivities = { ...KEEP_OFFLINE, queryKey: ['activities', 'mine'], queryFn: () => api.myActivities() };

/** Shows the server's answer at once, and refreshes every list that it may have changed. */
export async function rememberActivity(activity: ActivityDetail): Promise<void> {
  await queryClient.cancelQueries({ queryKey: detailKey(activity.id) });
  queryClient.setQueryData(detailKey(activity.id), activity);
  void queryClient.invalidateQueries({ queryKey: ['activities'] });
  void queryClient.invalidateQueries({ queryKey: ['conversations'] });
  // Fetched now, while there is a signal, so that the list holds it later without one.
  void queryClient.prefetchQuery(myActivities);
}

export function useMyActivities(): UseQueryResult<{ activities: Activity[] }> {
  return useQuery(myActivities);
}

/** Without a signal, one of the driver's own activities still opens, lacking only its people. */
export function useActivity(id: string): {
  data: Activity | ActivityDetail | undefined;
  error: ApiError | null;
  refetch(): unknown;
} {
  const { data, error, refetch } = useQuery({
    queryKey: detailKey(id),
    queryFn: ({ signal }) => api.getActivity({ params: { id }, signal }),
    refetchInterval: POLL,
  });
  const mine = useQuery({ ...myActivities, enabled: false });
  useEffect(
    () =>
      onPush('activity:changed', ({ activityId }) => {
        if (activityId === id) void refetch();
      }),
    [id, refetch],
  );
  return { data: data ?? mine.data?.activities.find((activity) => activity.id === id), error, refetch };
}

/** A refusal usually means that the screen is out of date, so it refreshes too. */
export function useActivityChange<Input = void>(
  send: (input: Input) => Promise<ActivityDetail>,
): UseMutationResult<ActivityDetail, ApiError, Input> {
  return useMutation({
    mutationFn: send,
    onSuccess: rememberActivity,
    onError: () => void queryClient.invalidateQueries({ queryKey: ['activities'] }),
  });
}
