import { activityStateAt, isOpenState, type Activity } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '@/components/shared/Gradient';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useUnits } from '@/hooks/accounts/useUnits';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { useNow } from '@/hooks/useNow';
import { useShortScreen } from '@/hooks/useShortScreen';
import { dotted, roomText } from '@/utils/activity-state';
import { startOf } from '@/utils/activity-time';
import { startText } from '@/utils/activity-when';
import { StatePill } from './StatePill';

interface Props {
  activity: Activity;
  /** For a row of cards, which keeps each to four lines. */
  width?: number;
  /** Takes the place of the distance. */
  note?: string;
}

export function ActivityCard({ activity, width, note }: Props): ReactElement {
  const { t } = useTranslation();
  const [units, now, short] = [useUnits(), useNow(), useShortScreen()];
  const { id, title, category, placeLabel, distanceKm, participantCount: count } = activity;
  const state = activityStateAt(activity, now);
  const open = isOpenState(state);
  const { icon } = useCategoryLook(category);
  const { gradient, on, mark } = useCategoryLook(open ? category : 'other');
  const part = (['hosting', 'joined', 'asked'] as const).find((role) => activity[role]);
  const people = dotted(part && t(`activity.${part}`), t('activity.going', { count }), open && roomText(activity));
  const aside = note ?? (distanceKm === null ? null : units.distance(distanceKm));
  const lines = width ? 1 : 2;
  return (
    <Tappable
      role="button"
      action={id}
      onPress={() => router.push(`/activity/${id}`)}
      style={{ width }}
      className="grow rounded-2xl bg-surface shadow-md shadow-shade active:opacity-80"
    >
      <Gradient
        colours={gradient}
        className={`grow justify-between rounded-2xl ${short ? 'gap-0.5 px-3.5 py-2' : 'gap-1.5 px-4 py-3'}`}
      >
        <View className="absolute right-3 top-2.5">
          <Icon name={icon} colour={mark} size={short ? 44 : 56} />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 pr-14">
          <StatePill state={state} />
          {state !== 'live' && (
            <Words kind={short ? 'label' : 'strong'} colour={on}>
              {startText(startOf(activity), now)}
            </Words>
          )}
        </View>
        <Words kind="heading" role={undefined} colour={on} numberOfLines={lines} className="pr-14">
          {title}
        </Words>
        <Words kind="caption" colour={on} numberOfLines={lines}>
          {units.place(placeLabel)}
        </Words>
        <View className="flex-row items-center gap-1.5">
          <Icon name="people" colour={on} size={17} />
          <Words kind="label" colour={on} numberOfLines={lines} className="flex-1">
            {people}
          </Words>
          {aside && (
            <Words kind="label" colour={on} className="max-w-[50%] text-right">
              {aside}
            </Words>
          )}
        </View>
      </Gradient>
    </Tappable>
  );
}
