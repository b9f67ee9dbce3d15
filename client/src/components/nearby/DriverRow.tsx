import type { NearbyDriver } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Card } from '@/components/shared/Card';
import { Words } from '@/components/shared/Words';
import { useUnits } from '@/hooks/accounts/useUnits';
import { InterestTags, unsharedInterests } from './InterestTags';

const TAGS_IN_ROW = 3;

export function DriverRow({ driver }: { driver: NearbyDriver }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { id, displayName, truckType, relation, distanceKm } = driver;
  return (
    <Card className="mx-4 mb-3" onPress={() => router.push(`/driver/${id}`)}>
      <View className="flex-row items-center gap-3">
        <Avatar person={driver} />
        <View className="flex-1">
          <Words kind="name" numberOfLines={2}>
            {displayName}
          </Words>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            {distanceKm !== null && (
              <Words kind="strong" tone="brand">
                {units.distance(distanceKm)}
              </Words>
            )}
            {truckType && (
              <Words kind="caption" tone="muted">
                {t(`common.trucks.${truckType}`)}
              </Words>
            )}
            {relation !== 'none' && <Words kind="label">{t(`privacy.nearby.relations.${relation}`)}</Words>}
          </View>
        </View>
      </View>
      <InterestTags shared={driver.sharedInterests} others={unsharedInterests(driver)} room={TAGS_IN_ROW} />
    </Card>
  );
}
