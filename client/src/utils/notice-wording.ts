import type { Notice } from '@tds/contract';
import { i18next } from '@/locales';
import { placeTimeText, startOf } from './activity-time';
import { changeText } from './notice-changes';
import type { Measures } from './units';

const { t } = i18next;

export interface NoticeWording {
  headline: string;
  /** What changed, or else when the activity is. */
  lines: string[];
  /** The screen that a tap opens. */
  path: string;
}

function headlineOf({ kind, person, activityTitle, activityRemoved, content, count }: Notice): string {
  const name = person?.displayName ?? t('notices.someDriver');
  const activity = activityTitle ?? t('notices.someActivity');
  if (kind === 'content_removed') return t(`notices.removed.${content ?? 'profile'}`, { activity });
  if (kind === 'activity_cancelled' && activityRemoved) return t('notices.removed.joined', { activity });
  return t(`notices.kinds.${kind}`, { name, activity, count, others: count - 1 });
}

function pathOf({ kind, person, activityId, activityRemoved, planId, content }: Notice): string {
  if (kind === 'content_removed') return content === 'profile' ? '/edit-profile' : '/help';
  if (kind === 'missed_call' && person) return `/driver/${person.id}`;
  if (planId) return `/activities?run=${planId}`;
  if (activityRemoved) return '/activities';
  return activityId ? `/activity/${activityId}` : '/friends';
}

function linesOf({ kind, activity, changes }: Notice, units: Measures): string[] {
  if (kind === 'content_removed') return [t('notices.removed.why')];
  if (changes) return changes.map((change) => changeText(change, activity?.timeZone ?? '', units));
  return activity && kind !== 'activity_changed' ? [placeTimeText(startOf(activity))] : [];
}

export function wordNotice(notice: Notice, units: Measures): NoticeWording {
  return { headline: headlineOf(notice), lines: linesOf(notice, units), path: pathOf(notice) };
}
