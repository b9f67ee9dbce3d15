import type { NearbyDriver } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Card } from '@/components/shared/Card';
import { Semi } from '@/components/shared/Semi';
import { Words } from '@/components/shared/Words';
import { useUnits } from '@/hooks/accounts/useUnits';
import { useShortScreen } from '@/hooks/useShortScreen';
import { InterestTags, unsharedInterests } from './InterestTags';

export function DriverRow({ driver }: { driver: NearbyDriver }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const short = useShortScreen();
  const { id, displayName, truckType, relation, distanceKm } = driver;
  return (
    <Card
      tight
      className={`mx-4 flex-row items-center ${short ? 'mb-2 py-2.5' : 'mb-2.5'}`}
      onPress={() => router.push(`/driver/${id}`)}
    >
      <Avatar person={driver} size={short ? 64 : 72} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Words kind="heading" role={undefined} numberOfLines={2} maxFontSizeMultiplier={1.3} className="flex-1">
            {displayName}
          </Words>
          {distanceKm !== null && (
            <Words kind="strong" tone="brand" maxFontSizeMultiplier={1.4}>
              {units.distance(distanceKm)}
            </Words>
          )}
        </View>
        <View className="mb-1 flex-row items-center gap-1.5">
          {truckType && <Semi width={31} />}
          <Words kind="caption" tone="muted" className="shrink">
            {truckType && t(`common.trucks.${truckType}`)}
            {truckType && relation !== 'none' && ' · '}
            {relation !== 'none' && <Words kind="label">{t(`privacy.nearby.relations.${relation}`)}</Words>}
          </Words>
        </View>
        <InterestTags shared={driver.sharedInterests} others={unsharedInterests(driver)} room={1} />
      </View>
    </Card>
  );
}
