import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { MODE_ICONS } from '@/components/privacy/VisibilityModes';
import { WithdrawalWarning } from '@/components/privacy/WithdrawalWarning';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { Words } from '@/components/shared/Words';
import { useChangeMe } from '@/hooks/useMe';
import { useVisibility } from '@/hooks/useVisibility';
import { isPaused, locationStatus } from '@/services/location';

/** Says "hidden" only once the server has, never in advance. */
export function VisibilityBar(): ReactElement {
  const { t } = useTranslation();
  const { visibility, summary } = useVisibility();
  const paused = useStore(locationStatus, isPaused);
  const { mutate, reset, isPending, error } = useChangeMe();
  const hide = (): void => mutate({ visibility: 'hidden' });
  const openSettings = (): void => router.push('/visibility');
  useEffect(() => reset(), [reset, visibility]);
  return (
    <View className="gap-2 border-b border-line bg-surface px-4 py-2">
      <View className="flex-row items-center gap-3">
        <Pressable
          role="link"
          accessibilityHint={t('privacy.status.change')}
          onPress={openSettings}
          className="min-h-12 flex-1 flex-row items-center gap-2 active:opacity-70"
        >
          <Icon name={MODE_ICONS[visibility]} tone="brand" />
          <View className="shrink" aria-live="polite">
            <Words kind="strong">{summary}</Words>
            {paused && visibility !== 'hidden' && (
              <Words kind="caption" tone="muted">
                {t('privacy.status.paused')}
              </Words>
            )}
          </View>
        </Pressable>
        {visibility === 'hidden' ? (
          <Button kind="soft" label={t('privacy.status.showMe')} onPress={openSettings} />
        ) : (
          <Button label={t('privacy.status.hideMe')} busy={isPending} onPress={hide} />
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
