import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api, type ApiError } from '@/services/api';
import { toast, toastError } from '@/services/feedback';
import { forgetSafeguards } from '@/services/location';
import { rememberMe } from '@/services/queries';
import { endSession } from '@/services/session';
import { useMe } from './useMe';

export function useAccountDeletion(): UseMutationResult<unknown, ApiError, void> {
  const { id } = useMe();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => api.deleteAccount(),
    async onSuccess() {
      await forgetSafeguards(id);
      await endSession();
      toast(t('safety.deletion.done'));
    },
  });
}

/** A suspended driver has no socket, so nothing tells the app when the suspension is lifted. */
export function useSuspensionCheck(): UseMutationResult<unknown, ApiError, void> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => api.getMe(),
    onError: (error: ApiError) => toastError(error),
    onSuccess(me) {
      rememberMe(me);
      if (me.status === 'suspended') toast(t('safety.suspended.still'));
    },
  });
}
