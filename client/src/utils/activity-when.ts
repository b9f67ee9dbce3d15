import { activityStateAt, DAY, HOUR, MINUTE, type Activity } from '@tds/contract';
import { i18next } from '@/locales';
import {
  clockOf,
  daysAhead,
  durationText,
  phoneOffsetAt,
  startOf,
  zoneText,
  type PlaceTime,
  type Schedule,
} from './activity-time';
import { dayText, hourText, phoneClock, timeHabits, weekdayText } from './time-format';

const { t } = i18next;

const NIGHT = { from: '17:00', to: '06:00' };

/** From midnight until morning, which people still call "tonight" on the day before. */
export const isSmallHours = (time: string): boolean => time < NIGHT.to;

const brief = (clock: string): string => hourText(clock, { brief: true });

/** "Tonight" or "Fri, Jan 15". A word is used only if it is true both at the place and on the phone. */
function dayName(time: PlaceTime, now: number): string {
  const clock = clockOf(time.instant, time.offsetMin);
  if (clockOf(new Date(now), time.offsetMin).slice(0, 10) !== phoneClock(now).slice(0, 10)) return dayText(clock);
  const [days, hour] = [daysAhead(time, now), clock.slice(11)];
  if (days === 0) return t(hour < NIGHT.from ? 'activity.days.today' : 'activity.days.tonight');
  if (days !== 1) return dayText(clock);
  const stillLastNight = isSmallHours(clockOf(new Date(now), time.offsetMin).slice(11));
  return t(isSmallHours(hour) && !stillLastNight ? 'activity.days.tonight' : 'activity.days.tomorrow');
}

/** "Tonight, 6 PM", with the zone where it is not the phone's. */
export function startText(time: PlaceTime, now: number): string {
  const hour = brief(clockOf(time.instant, time.offsetMin));
  const zone = time.offsetMin === phoneOffsetAt(time.instant) ? '' : ` ${zoneText(time)}`;
  return t('activity.dayAndTime', { day: dayName(time, now), time: hour + zone });
}

/** "6 to 9 PM", "11 PM to 1 AM" or "18:00 to 21:00" */
function hoursText(from: string, to: string): string {
  const half = (clock: string): string => `${clock.slice(0, 10)} ${clock.slice(11) < '12:00'}`;
  const shared = !timeHabits().clock24 && half(from) === half(to);
  return t('activity.span', { from: shared ? brief(from).replace(/[^\d:]/g, '') : brief(from), to: brief(to) });
}

/** "Tonight, 6 to 9 PM EST". On a night when the clocks change, each end has its own zone. */
export function spanText(schedule: Schedule, now: number): string {
  const start = startOf(schedule);
  const end = { ...start, instant: new Date(schedule.endAt), offsetMin: schedule.endOffsetMin };
  const [from, to] = [clockOf(start.instant, start.offsetMin), clockOf(end.instant, end.offsetMin)];
  const hours =
    start.offsetMin === end.offsetMin
      ? hoursText(from, to)
      : t('activity.span', { from: `${brief(from)} ${zoneText(start)}`, to: brief(to) });
  return t('activity.dayAndTime', { day: dayName(start, now), time: `${hours} ${zoneText(end)}` });
}

/** "5 to 8 PM your time", with the day if that differs too. Null when the phone's clock agrees with the place's. */
export function yourSpanText(schedule: Schedule, onPhone: (instant: string) => string = phoneClock): string | null {
  const [from, to] = [onPhone(schedule.startAt), onPhone(schedule.endAt)];
  const there = clockOf(new Date(schedule.startAt), schedule.startOffsetMin);
  if (from === there) return null;
  const time = hoursText(from, to);
  const sameDay = from.slice(0, 10) === there.slice(0, 10);
  return t('activity.yourTime', { time: sameDay ? time : t('activity.dayAndTime', { day: weekdayText(from), time }) });
}

function roughly(ms: number): string {
  if (ms >= 2 * DAY) return t('activity.daysLong', { count: Math.round(ms / DAY) });
  return durationText(ms < 1.75 * HOUR ? Math.ceil(ms / MINUTE) : Math.round(ms / HOUR) * 60);
}

/** "starts in 2 h" or "ends in 20 min", and null once it is over. */
export function countdownText(activity: Pick<Activity, 'state' | 'startAt' | 'endAt'>, now: number): string | null {
  const state = activityStateAt(activity, now);
  if (state === 'scheduled') return t('activity.startsIn', { time: roughly(Date.parse(activity.startAt) - now) });
  return state === 'live' ? t('activity.endsIn', { time: roughly(Date.parse(activity.endAt) - now) }) : null;
}
