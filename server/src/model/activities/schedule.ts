import {
  activityStateAt,
  clockTimeAt,
  DAY,
  instantsAt,
  isOpenState,
  MAX_DAYS_AHEAD,
  MINUTE,
  NOW_GRACE_MIN,
  offsetMinutesAt,
  refusals,
  type ActivityState,
} from '@tds/contract';
import { z } from 'zod';
import type { StoredActivity } from '../../database/tables/activities';
import { invalidField, Refusal } from '../../utils/refusal';

type Schedule = Pick<StoredActivity, 'timeZone' | 'startAt' | 'endAt' | 'firstDay' | 'lastDay'>;

const ClockTime = z.iso.datetime({ local: true });
const OFFSET = /(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

type Span = Pick<StoredActivity, 'startAt' | 'endAt' | 'closedAs'>;

export function stateAt({ startAt, endAt, closedAs }: Span, now: Date): ActivityState {
  return activityStateAt({ startAt, endAt, state: closedAs }, now);
}

export function isOpen(activity: Span, now: Date): boolean {
  return isOpenState(stateAt(activity, now));
}

export function assertOpen(activity: Span, now: Date): void {
  if (!isOpen(activity, now)) throw new Refusal('activity_closed');
}

export function durationOf({ startAt, endAt }: Span): number {
  return (endAt.getTime() - startAt.getTime()) / MINUTE;
}

/** A clock time without an offset. `Date` alone would read 30 February as 2 March, and PostgreSQL has no year 0. */
export function isClockTime(text: string): boolean {
  return ClockTime.safeParse(text).success && !OFFSET.test(text) && text >= '1970' && text < '9999';
}

/** An ISO 8601 time with its offset. */
export function readInstant(text: string): Date | undefined {
  return OFFSET.test(text) && isClockTime(text.replace(OFFSET, '')) ? new Date(text) : undefined;
}

function refuseClockTime(code: 'time_does_not_exist' | 'time_ambiguous'): Refusal {
  return new Refusal(code, { fields: { startAt: refusals[code][1] } });
}

function readClockTime(text: string, zone: string): Date {
  if (!isClockTime(text)) throw invalidField('startAt', 'Give a date and a time, or "now"');
  const [instant, repeat] = instantsAt(text, zone);
  if (!instant) throw refuseClockTime('time_does_not_exist');
  if (repeat) throw refuseClockTime('time_ambiguous');
  return instant;
}

/** `current` is the start before an edit: keeping or delaying it is allowed even when the result has passed. */
export function resolveStart(text: string, zone: string, now: Date, current?: Date): Date {
  if (text === 'now') return now;
  if (current && text === clockTimeAt(current, zone)) return current;
  const start = readInstant(text) ?? readClockTime(text, zone);
  const ahead = start.getTime() - now.getTime();
  if (ahead > MAX_DAYS_AHEAD * DAY) throw invalidField('startAt', `Choose a start within ${MAX_DAYS_AHEAD} days`);
  if (ahead >= 0 || (current && start >= current)) return start;
  if (ahead < -NOW_GRACE_MIN * MINUTE) throw invalidField('startAt', 'That time has passed. Choose a later one');
  return now;
}

function dayAt(time: number, zone: string): number {
  return Math.floor((time + offsetMinutesAt(new Date(time), zone) * MINUTE) / DAY);
}

export function scheduleFor(startAt: Date, durationMin: number, timeZone: string): Schedule {
  const end = startAt.getTime() + durationMin * MINUTE;
  // One that ends at midnight does not touch the next day.
  const lastDay = dayAt(end - 1, timeZone);
  return { timeZone, startAt, endAt: new Date(end), firstDay: dayAt(startAt.getTime(), timeZone), lastDay };
}
