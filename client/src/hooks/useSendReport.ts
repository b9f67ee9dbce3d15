import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { NewReport } from '@tds/contract';
import { api, type ApiError } from '@/services/api';

export function useSendReport(): UseMutationResult<unknown, ApiError, NewReport> {
  return useMutation({ mutationFn: (body: NewReport) => api.report({ body }) });
}
