import { activityStateAt, DAY, MINUTE, offsetMinutesAt, type Activity } from '@tds/contract';
import { i18next } from '@/locales';
import { clockText, dateText, hourText, weekdayText } from './time-format';

/** An instant as the clocks of one place show it. */
export interface PlaceTime {
  instant: Date;
  offsetMin: number;
  zone: string;
}

export type Schedule = Pick<Activity, 'startAt' | 'endAt' | 'startOffsetMin' | 'endOffsetMin' | 'timeZone'>;

export const phoneOffsetAt = (instant: Date): number => 0 - instant.getTimezoneOffset();

/** `YYYY-MM-DDTHH:mm` on a clock that is `offsetMin` east of UTC. */
export function clockOf(instant: Date, offsetMin: number): string {
  return new Date(instant.getTime() + offsetMin * MINUTE).toISOString().slice(0, 16);
}

const sameDay = (a: string, b: string): boolean => a.slice(0, 10) === b.slice(0, 10);

/** Null for a zone that this phone does not know, on which Hermes throws. */
export function placeTime(instant: Date, zone: string | undefined): PlaceTime | null {
  try {
    return zone ? { instant, zone, offsetMin: offsetMinutesAt(instant, zone) } : null;
  } catch {
    return null;
  }
}

const zoneFormats = new Map<string, Intl.DateTimeFormat>();

/** "MST", or "UTC-7" when the phone lacks the zone or has outdated rules for it. */
export function zoneText({ instant, offsetMin, zone }: PlaceTime): string {
  if (placeTime(instant, zone)?.offsetMin === offsetMin) {
    const format = zoneFormats.get(zone) ?? new Intl.DateTimeFormat('en-US', { timeZone: zone, timeZoneName: 'short' });
    zoneFormats.set(zone, format);
    // The last word, since `formatToParts` on an iPhone cuts "GMT-6" down to "GMT".
    return format.format(instant).replace(/^.*\s/, '');
  }
  const minutes = Math.abs(offsetMin) % 60;
  return `UTC${offsetMin < 0 ? '-' : '+'}${Math.floor(Math.abs(offsetMin) / 60)}${minutes ? `:${minutes}` : ''}`;
}

/** "Fri, Jan 15, 7:00 PM MST" */
export function placeTimeText(time: PlaceTime): string {
  return `${clockText(clockOf(time.instant, time.offsetMin))} ${zoneText(time)}`;
}

/** "8:00 PM your time", with the day if that differs too. Null when the phone's clock agrees with the place's. */
export function yourTimeText(
  { instant, offsetMin }: PlaceTime,
  phoneOffsetMin: number = phoneOffsetAt(instant),
): string | null {
  if (phoneOffsetMin === offsetMin) return null;
  const clock = clockOf(instant, phoneOffsetMin);
  return i18next.t('activity.yourTime', {
    time: sameDay(clock, clockOf(instant, offsetMin)) ? hourText(clock) : clockText(clock),
  });
}

type Starting = Pick<Activity, 'startAt' | 'startOffsetMin' | 'timeZone'>;

export function startOf({ startAt, startOffsetMin, timeZone }: Starting): PlaceTime {
  return { instant: new Date(startAt), offsetMin: startOffsetMin, zone: timeZone };
}

/** How many midnights at the place lie between now and then. */
export function daysAhead({ instant, offsetMin }: PlaceTime, now: number): number {
  const dayOf = (time: number): number => Math.floor((time + offsetMin * MINUTE) / DAY);
  return dayOf(instant.getTime()) - dayOf(now);
}

/** "Live", "6 PM" for today, "Fri" within a week, and then "Jan 22". */
export function pinTimeText(activity: Starting & Pick<Activity, 'state' | 'endAt'>, now: number): string {
  const state = activityStateAt(activity, now);
  if (state !== 'scheduled') return i18next.t(state === 'live' ? 'activity.live' : `activity.states.${state}`);
  const start = startOf(activity);
  const [clock, days] = [clockOf(start.instant, start.offsetMin), daysAhead(start, now)];
  if (days === 0) return hourText(clock, { brief: true });
  return days < 7 ? weekdayText(clock) : dateText(clock);
}

export function durationText(durationMin: number): string {
  const [hours, minutes] = [Math.floor(durationMin / 60), durationMin % 60];
  if (hours === 0) return i18next.t('activity.minutes', { minutes });
  return minutes === 0
    ? i18next.t('activity.hours', { hours })
    : i18next.t('activity.hoursMinutes', { hours, minutes });
}
