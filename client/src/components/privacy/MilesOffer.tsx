import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/shared/Card';
import { SettingRow } from '@/components/shared/SettingRow';
import { useSettings } from '@/hooks/accounts/useSettings';

/** Where road signs are in miles. A browser does not tell its measurement system, so the region decides. */
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

export function MilesSwitch(): ReactElement {
  const { t } = useTranslation();
  const { units, change } = useSettings();
  return (
    <SettingRow
      icon="speedometer"
      role="switch"
      title={t('account.miles')}
      checked={units === 'mi'}
      onPress={() => change({ units: units === 'mi' ? 'km' : 'mi' })}
    />
  );
}

export function MilesOffer(): ReactElement | null {
  if (!MILE_REGIONS.includes(getLocales()[0].regionCode ?? '')) return null;
  return (
    <Card>
      <MilesSwitch />
    </Card>
  );
}
