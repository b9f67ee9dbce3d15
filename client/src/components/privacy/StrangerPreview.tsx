import { DISTANCE_FLOOR_KM } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DriverProfile } from '@/components/nearby/DriverProfile';
import { Words } from '@/components/shared/Words';
import { useMe } from '@/hooks/accounts/useMe';
import { usePrivacyStatus } from '@/hooks/location/usePrivacyStatus';

/** Drawn by the component that draws every other driver, so that it cannot drift from what they see. */
export function StrangerPreview(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const hidden = usePrivacyStatus().visibility === 'hidden';
  return (
    <View className="gap-2 pt-2">
      <Words kind="heading">{t('privacy.preview.title')}</Words>
      <Words tone="muted" className="pb-1">
        {t(hidden ? 'privacy.preview.hidden' : 'privacy.preview.visible')}
      </Words>
      <DriverProfile
        person={{ ...me, sharedInterests: [], relation: 'none', distanceKm: hidden ? null : DISTANCE_FLOOR_KM }}
      />
    </View>
  );
}
