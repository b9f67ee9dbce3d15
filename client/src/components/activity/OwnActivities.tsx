import type { Activity } from '@tds/contract';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/shared/Empty';
import { Scroll } from '@/components/shared/Page';
import { Words } from '@/components/shared/Words';
import { ShowMore } from '@/components/shell/ShowMore';
import type { More } from '@/hooks/replica/useLaterPages';
import { useNow } from '@/hooks/useNow';
import { isOpenAt } from '@/utils/activity-state';
import { ActivityCard } from './ActivityCard';

export function OwnActivities({ activities, more }: { activities: Activity[]; more: More }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  if (activities.length === 0) {
    const toMap = { label: t('activity.toMap'), onPress: () => router.dismissTo('/activities') };
    return (
      <Empty
        icon="calendar-outline"
        title={t('activity.mineEmpty')}
        hint={t('activity.mineEmptyHint')}
        action={toMap}
      />
    );
  }
  const byStart = [...activities].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  const sections = [
    { title: t('activity.upcoming'), rows: byStart.filter((activity) => isOpenAt(activity, now)) },
    { title: t('activity.past'), rows: byStart.filter((activity) => !isOpenAt(activity, now)).reverse() },
  ];
  return (
    <Scroll>
      {sections.map(
        ({ title, rows }) =>
          rows.length > 0 && (
            <Fragment key={title}>
              <Words kind="heading">{title}</Words>
              {rows.map((activity) => (
                <ActivityCard key={activity.id} activity={activity} />
              ))}
            </Fragment>
          ),
      )}
      <ShowMore {...more} />
    </Scroll>
  );
}
