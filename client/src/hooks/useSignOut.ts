import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '@/services/api';
import { confirm } from '@/services/feedback';
import { endSession } from '@/services/session';

/** The server erases the driver's point at sign-out, so a sign-out that cannot reach it asks first. */
export function useSignOut(): { signOut(): void; busy: boolean } {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.signOut(),
    onSuccess: endSession,
    async onError({ code }) {
      const question = {
        title: t('account.signOutOffline'),
        message: t('account.signOutOfflineWhy'),
        confirmLabel: t('account.signOutAnyway'),
      };
      if (code !== 'not_signed_in' && (await confirm(question))) await endSession();
    },
  });
  return { signOut: () => mutate(), busy: isPending };
}
