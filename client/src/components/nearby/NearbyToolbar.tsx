import { router } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WithdrawalWarning } from '@/components/privacy/WithdrawalWarning';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { useChangeMe } from '@/hooks/useMe';
import { useVisibility } from '@/hooks/useVisibility';
import { vibrate } from '@/services/haptics';

/** The list's own controls, and "Hide me". The header says "hidden" only once the server has, never in advance. */
export function NearbyToolbar({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { visibility } = useVisibility();
  const { mutate, reset, isPending, error } = useChangeMe();
  const hide = (): void => mutate({ visibility: 'hidden' }, { onSuccess: () => vibrate('success') });
  useEffect(() => reset(), [reset, visibility]);
  return (
    <View className="gap-2 px-4 pb-2 pt-3">
      <View className="flex-row flex-wrap items-center gap-2">
        {children}
        {visibility === 'hidden' ? (
          <Button
            kind="soft"
            className="ml-auto"
            label={t('privacy.status.showMe')}
            onPress={() => router.push('/visibility')}
          />
        ) : (
          <Button kind="soft" className="ml-auto" label={t('privacy.status.hideMe')} busy={isPending} onPress={hide} />
        )}
      </View>
      {error && (
        <Banner
          action={{ label: t('common.retry'), onPress: hide }}
          message={
            error.code === 'offline'
              ? t('privacy.status.hideFailed')
              : t('privacy.status.hideRefused', { reason: error.message })
          }
        />
      )}
      <WithdrawalWarning />
    </View>
  );
}
