import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NearbyDrivers } from '@/components/nearby/NearbyDrivers';
import { MODE_ICONS } from '@/components/privacy/VisibilityModes';
import { TabPage } from '@/components/shell/TabPage';
import { usePrivacyStatus } from '@/hooks/location/usePrivacyStatus';

export default function NearbyRoute(): ReactElement {
  const { t } = useTranslation();
  const { visibility, line } = usePrivacyStatus();
  return (
    <TabPage
      title={t('common.tabs.index')}
      subtitle={line}
      subtitleLink={{
        icon: MODE_ICONS[visibility],
        hint: t('privacy.status.change'),
        onPress: () => router.push('/visibility'),
      }}
    >
      <NearbyDrivers />
    </TabPage>
  );
}
