import type { Activity } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useUnits } from '@/hooks/accounts/useUnits';
import { offerCalendarFile } from '@/services/activities/calendar';
import { calendarFile } from '@/utils/activity-ics';
import { coordinatesText } from '@/utils/activity-state';
import { spanText } from '@/utils/activity-when';
import { durationText, startOf, yourTimeText } from '@/utils/activity-time';
import { ActivityTags } from './ActivityTags';
import { CategoryBadge } from './CategoryBadge';
import { DirectionsButton } from './DirectionsButton';
import { Fact } from './Fact';

export function ActivityFacts({ activity, open }: { activity: Activity; open: boolean }): ReactElement {
  const { t } = useTranslation();
  const { feedback, clock } = useSession();
  const units = useUnits();
  const { title, category, description, placeLabel, distanceKm, durationMin } = activity;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <CategoryBadge category={category} />
        <View className="flex-1">
          <Words kind="heading">{title}</Words>
          <Words tone="muted">{`${t(`common.categories.${category}`)} · ${durationText(durationMin)}`}</Words>
        </View>
      </View>
      <ActivityTags activity={activity} />
      {description !== '' && <Words selectable>{description}</Words>}
      <View className="h-px bg-line" />
      <Fact icon="time-outline" text={spanText(activity, clock.now())} notes={[yourTimeText(startOf(activity))]} />
      <Fact
        icon="location-outline"
        text={units.place(placeLabel)}
        notes={[
          distanceKm === null ? null : t('activity.away', { distance: units.distance(distanceKm) }),
          coordinatesText(activity),
        ]}
      />
      {open && (
        <View className="flex-row flex-wrap gap-2">
          <DirectionsButton pin={activity} />
          <Button
            kind="soft"
            className="grow"
            label={t('activity.calendar')}
            onPress={() => offerCalendarFile(calendarFile(activity, new Date())).catch(feedback.toastError)}
          />
        </View>
      )}
    </Card>
  );
}
