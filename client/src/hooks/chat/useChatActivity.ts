import { activityStateAt, isOpenState, type Conversation } from '@tds/contract';
import { useTranslation } from 'react-i18next';
import { clockOf, startOf } from '@/utils/activity-time';
import { startText } from '@/utils/activity-when';
import { dayText } from '@/utils/time-format';
import { useUnits } from '../accounts/useUnits';

export type ChatActivity = NonNullable<Conversation['activity']>;

/** What tells one group chat from another of the same title. The day and the hour are those at the pin. */
export function useChatActivity(
  activity: ChatActivity,
  now: number,
): { when: string; place: string; tag?: { label: string; kind: 'live' | 'danger' | 'plain' } } {
  const { t } = useTranslation();
  const start = startOf(activity);
  const state = activityStateAt(activity, now);
  const kind = state === 'live' ? 'live' : state === 'ended' ? 'plain' : 'danger';
  return {
    when: isOpenState(state) ? startText(start, now) : dayText(clockOf(start.instant, start.offsetMin)),
    place: useUnits().place(activity.placeLabel),
    tag: state === 'scheduled' ? undefined : { label: t(`social.chat.states.${state}`), kind },
  };
}
