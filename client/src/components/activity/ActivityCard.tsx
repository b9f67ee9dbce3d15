import type { Activity } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Words } from '@/components/shared/Words';
import { useUnits } from '@/hooks/accounts/useUnits';
import { placeTimeText, startOf, yourTimeText } from '@/utils/activity-time';
import { ActivityTags } from './ActivityTags';
import { CategoryBadge } from './CategoryBadge';

export function ActivityCard({ activity }: { activity: Activity }): ReactElement {
  const units = useUnits();
  const { id, title, category, placeLabel, distanceKm } = activity;
  const start = startOf(activity);
  const yourTime = yourTimeText(start);
  return (
    <Card onPress={() => router.push(`/activity/${id}`)} className="flex-row">
      <CategoryBadge category={category} />
      <View className="flex-1 gap-1">
        <Words kind="name" numberOfLines={2}>
          {title}
        </Words>
        <Words kind="label">{placeTimeText(start)}</Words>
        {yourTime && (
          <Words kind="caption" tone="muted">
            {yourTime}
          </Words>
        )}
        <View className="mb-1 flex-row gap-2">
          <Words kind="caption" tone="muted" numberOfLines={2} className="shrink">
            {units.place(placeLabel)}
          </Words>
          {distanceKm !== null && (
            <Words kind="label" tone="brand" className="shrink-0">
              {units.distance(distanceKm)}
            </Words>
          )}
        </View>
        <ActivityTags activity={activity} />
      </View>
    </Card>
  );
}
