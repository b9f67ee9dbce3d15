import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/components/shared/Banner';

export function PermissionRefused(): ReactElement {
  const { t } = useTranslation();
  // A page cannot open the browser's settings.
  const action =
    Platform.OS === 'web'
      ? undefined
      : { label: t('privacy.permission.openSettings'), onPress: () => void Linking.openSettings() };
  return <Banner kind="note" message={t('privacy.permission.refused')} action={action} />;
}
