import { REPORT_INTERVAL } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { useNow } from '@/hooks/useNow';
import { agoText } from '@/utils/message-time';

/** By then, at least one report has been missed. */
const OLD = 2 * REPORT_INTERVAL;

export function OldDistances({ locatedAt }: { locatedAt?: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  if (!locatedAt || now - Date.parse(locatedAt) < OLD) return null;
  return (
    <View className="px-4 pb-2">
      <Banner kind="warning" message={t('privacy.nearby.oldDistances', { ago: agoText(Date.parse(locatedAt), now) })} />
    </View>
  );
}
