import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { NamedDriver, Report, Verdict } from '@tds/contract';
import { api, type ApiError } from '@/services/api';
import { toastError } from '@/services/feedback';
import { queryClient } from '@/services/queries';

const RULINGS = { dismiss: 'dismissReport', remove: 'removeReported', suspend: 'suspendReported' } as const;

/** Also after a refusal, since another moderator may have got there first. */
const OUTCOME = {
  onError: (error: ApiError) => toastError(error),
  onSettled: () => queryClient.invalidateQueries({ queryKey: ['moderation'] }),
};

export function useModerationQueue(): UseQueryResult<{ reports: Report[]; suspended: NamedDriver[] }> {
  return useQuery({
    queryKey: ['moderation'],
    async queryFn({ signal }) {
      const [{ reports }, { suspended }] = await Promise.all([
        api.openReports({ signal }),
        api.suspensions({ signal }),
      ]);
      return { reports, suspended };
    },
  });
}

export function useRuling(id: string): UseMutationResult<unknown, ApiError, Verdict> {
  return useMutation({ ...OUTCOME, mutationFn: (verdict: Verdict) => api[RULINGS[verdict]]({ params: { id } }) });
}

export function useLiftSuspension(): UseMutationResult<unknown, ApiError, string> {
  return useMutation({ ...OUTCOME, mutationFn: (userId: string) => api.liftSuspension({ params: { userId } }) });
}
