import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/shared/Banner';
import { locationStatus, syncLocation } from '@/services/location';

export function WithdrawalWarning(): ReactElement | null {
  const { t } = useTranslation();
  if (useStore(locationStatus).failed !== 'withdrawal') return null;
  return (
    <Banner
      kind="warning"
      message={t('privacy.status.withdrawalFailed')}
      action={{ label: t('common.retry'), onPress: syncLocation }}
    />
  );
}
