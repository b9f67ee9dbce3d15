import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from '@/services/feedback';
import { readSafeguards, syncLocation, type Safeguards } from '@/services/location';
import { queryClient } from '@/services/queries';

const KEY = ['safeguards'];

export function useSafeguards(): { safeguards?: Safeguards; unreadable: boolean; retry(): void } {
  const { data, isError, refetch } = useQuery({ queryKey: KEY, queryFn: readSafeguards });
  return { safeguards: data, unreadable: isError, retry: () => void refetch() };
}

/** Runs a change to the safeguards, then acts on it at once. */
export function useSafeguardChange<Input, Outcome>(
  change: (input: Input) => Promise<Outcome>,
): UseMutationResult<Outcome, Error, Input> {
  const { t } = useTranslation();
  return useMutation<Outcome, Error, Input>({
    scope: { id: 'safeguards' },
    mutationFn: (input) => change(input),
    onError: () => toast(t('privacy.storeFailed')),
    onSuccess() {
      void syncLocation();
      return queryClient.invalidateQueries({ queryKey: KEY });
    },
  });
}
