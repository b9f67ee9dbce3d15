import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/components/shared/Banner';

export function PermissionRefused({ why }: { why: 'denied' | 'off' }): ReactElement {
  const { t } = useTranslation();
  // A page cannot open the browser's settings, and the app's own do not have the phone's main switch.
  const action =
    Platform.OS === 'web' || why === 'off'
      ? undefined
      : { label: t('privacy.permission.openSettings'), onPress: () => void Linking.openSettings() };
  return <Banner kind="note" message={t(`privacy.permission.refused.${why}`)} action={action} />;
}
