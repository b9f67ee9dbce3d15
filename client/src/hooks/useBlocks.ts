import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { NamedDriver } from '@tds/contract';
import { api, type ApiError } from '@/services/api';
import { toastError } from '@/services/feedback';
import { queryClient } from '@/services/queries';

type BlockChange = UseMutationResult<unknown, ApiError, string>;

/** A block reaches into every list, so all of them are read again. */
function refreshEverything(): void {
  void queryClient.invalidateQueries();
}

export function useBlockedDrivers(): UseQueryResult<{ blocked: NamedDriver[] }> {
  return useQuery({ queryKey: ['blocks'], queryFn: ({ signal }) => api.blocks({ signal }) });
}

export function useBlock(): BlockChange {
  return useMutation<unknown, ApiError, string>({
    mutationFn: (userId: string) => api.block({ body: { userId } }),
    onSuccess: refreshEverything,
    onError: toastError,
  });
}

export function useUnblock(): BlockChange {
  return useMutation<unknown, ApiError, string>({
    mutationFn: (userId: string) => api.unblock({ params: { userId } }),
    onSuccess: refreshEverything,
    onError: toastError,
  });
}
