import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NearbyDrivers } from '@/components/nearby/NearbyDrivers';
import { VisibilityBar } from '@/components/nearby/VisibilityBar';
import { TabPage } from '@/components/shell/TabPage';

export default function NearbyRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabPage title={t('common.tabs.index')}>
      <VisibilityBar />
      <NearbyDrivers />
    </TabPage>
  );
}
