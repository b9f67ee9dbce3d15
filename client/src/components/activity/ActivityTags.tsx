import { activityStateAt, isFull, isOpenState, type Activity } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/shared/Tag';
import { useNow } from '@/hooks/useNow';

export function ActivityTags({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const state = activityStateAt(activity, now);
  const { participantCount: count, cap, hosting, joined } = activity;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {state !== 'scheduled' && (
        <Tag kind={state === 'live' ? 'live' : 'plain'} label={t(`activity.states.${state}`)} />
      )}
      {joined && <Tag kind="common" label={t(hosting ? 'activity.hosting' : 'activity.joined')} />}
      {isOpenState(state) && isFull(activity) && <Tag kind="info" label={t('activity.full')} />}
      <Tag label={cap === null ? t('activity.going', { count }) : t('activity.goingOf', { count, cap })} />
    </View>
  );
}
