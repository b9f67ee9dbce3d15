import type { NearbyDriver } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Card } from '@/components/shared/Card';
import { Words } from '@/components/shared/Words';
import { useDistanceLabel } from '@/hooks/useDistanceLabel';
import { InterestTags, unsharedInterests } from './InterestTags';

const TAGS_IN_ROW = 3;

export function DriverRow({ driver }: { driver: NearbyDriver }): ReactElement {
  const { t } = useTranslation();
  const distanceLabel = useDistanceLabel();
  const { id, displayName, truckType, relation, distanceKm } = driver;
  const facts = [
    truckType && t(`common.trucks.${truckType}`),
    relation !== 'none' && t(`privacy.nearby.relations.${relation}`),
  ].filter(Boolean);
  return (
    <Card className="mx-4 mb-3" onPress={() => router.push(`/driver/${id}`)}>
      <View className="flex-row items-center gap-3">
        <Avatar person={driver} />
        <View className="flex-1">
          <Words kind="strong" numberOfLines={2}>
            {displayName}
          </Words>
          {facts.length > 0 && (
            <Words kind="caption" tone="muted">
              {facts.join(' · ')}
            </Words>
          )}
        </View>
        {distanceKm !== null && (
          <Words kind="strong" tone="brand">
            {distanceLabel(distanceKm)}
          </Words>
        )}
      </View>
      <InterestTags shared={driver.sharedInterests} others={unsharedInterests(driver)} room={TAGS_IN_ROW} />
    </Card>
  );
}
