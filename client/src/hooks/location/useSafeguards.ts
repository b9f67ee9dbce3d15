import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '@/context/session';
import type { Kept } from '@/services/location/safeguards';

/** Null when the key store cannot be read. */
export function useSafeguards(): Kept | null | undefined {
  const { safeguards } = useSession();
  useEffect(() => safeguards.share(), [safeguards]);
  return useStore(safeguards.state).kept;
}

/** Runs a change to the private places, then acts on it at once. */
export function useSafeguardChange<Input, Outcome>(
  change: (input: Input) => Promise<Outcome>,
): UseMutationResult<Outcome, Error, Input> {
  const { t } = useTranslation();
  const { reporter, feedback } = useSession();
  return useMutation<Outcome, Error, Input>({
    mutationFn: (input) => change(input),
    onError: () => feedback.toast(t('privacy.storeFailed')),
    onSuccess: () => void reporter.check(),
  });
}
