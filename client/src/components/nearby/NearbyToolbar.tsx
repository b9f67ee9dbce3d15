import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { useIntent } from '@/hooks/intents/useIntent';
import { usePrivacyStatus } from '@/hooks/location/usePrivacyStatus';
import { vibrate } from '@/services/haptics';

/** The list's own controls, and "Hide me". The header says "hidden" only once the server has, never in advance. */
export function NearbyToolbar({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { is } = usePrivacyStatus();
  const { ask, busy } = useIntent('changeVisibility', { about: ({ visibility }) => visibility === 'hidden' });
  const hide = (): void => ask({ visibility: 'hidden' }, () => vibrate('success'));
  return (
    <View className="gap-2 px-4 pb-2 pt-3">
      <View className="flex-row flex-wrap items-center gap-2">
        {children}
        {is === 'hidden' ? (
          <Button
            kind="soft"
            className="ml-auto"
            label={t('privacy.status.showMe')}
            onPress={() => router.push('/visibility')}
          />
        ) : (
          <Button kind="soft" className="ml-auto" label={t('privacy.status.hideMe')} busy={busy} onPress={hide} />
        )}
      </View>
    </View>
  );
}
