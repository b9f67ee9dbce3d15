import { activityStateAt, isFull, isOpenState, type Activity, type ActivityDetail, type Point } from '@tds/contract';
import { i18next } from '@/locales';

export function isOpenAt(activity: Pick<Activity, 'state' | 'startAt' | 'endAt'>, now: number): boolean {
  return isOpenState(activityStateAt(activity, now));
}

export function coordinatesText({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** "3 spots left" or "Full", and null without a cap. */
export function roomText({ cap, participantCount }: Pick<Activity, 'cap' | 'participantCount'>): string | null {
  if (cap === null) return null;
  const count = cap - participantCount;
  return count > 0 ? i18next.t('activity.spotsLeft', { count }) : i18next.t('activity.full');
}

export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** A viewer who may join at once is also told who the host is. */
export function mustAsk({ audience, host }: ActivityDetail): boolean {
  return audience === 'ask' && host === null;
}

/** What a guest who leaves may not get back, if anything. */
export function costOfLeaving(
  activity: Activity,
  { open, hostIsFriend }: { open: boolean; hostIsFriend: boolean },
): 'chat' | 'access' | 'place' | null {
  if (!open) return 'chat';
  if (activity.audience !== 'anyone' && !hostIsFriend) return 'access';
  return isFull(activity) ? 'place' : null;
}
