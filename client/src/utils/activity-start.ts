import { DAY, HOUR, instantsAt, MAX_DAYS_AHEAD, MINUTE, refusals } from '@tds/contract';
import { i18next } from '@/locales';
import { clockOf, phoneOffsetAt, placeTime } from './activity-time';
import { isSmallHours } from './activity-when';
import type { Start } from './draft-shape';

export const START_KINDS = ['now', 'soon', 'tonight', 'picked'] as const;
export type StartKind = (typeof START_KINDS)[number];

const SOON = 30 * MINUTE;
const NOW_LASTS = 5 * MINUTE;
const EVENING = '19:00';

/** The clock at the pin, or the phone's own while the pin's zone is unknown. */
export function clockAtPin(time: number, zone: string | undefined): string {
  const instant = new Date(time);
  return clockOf(instant, placeTime(instant, zone)?.offsetMin ?? phoneOffsetAt(instant));
}

export function chooseStart(kind: StartKind, zone: string | undefined, now: number): Start {
  if (kind === 'now' || kind === 'soon') return { kind, chosenAt: now };
  const evening = `${clockAtPin(kind === 'tonight' ? now : now + DAY, zone).slice(0, 10)}T${EVENING}`;
  const nextHalfHour = clockAtPin(Math.ceil((now + SOON) / (HOUR / 2)) * (HOUR / 2), zone);
  return { kind, clock: evening > nextHalfHour ? evening : nextHalfHour };
}

/** The clock that "tonight at `time`" means. An hour after midnight belongs to the coming night. */
export function tonightAt(time: string, zone: string | undefined, now: number): string {
  const present = clockAtPin(now, zone);
  const today = `${present.slice(0, 10)}T${time}`;
  return today < present && isSmallHours(time) ? clockOf(new Date(Date.parse(`${today}Z`) + DAY), 0) : today;
}

/** None for a time that the clocks skip, two for one that they repeat, and null while the zone is unknown. */
export function clockInstants(clock: string, zone: string | undefined): Date[] | null {
  return zone && placeTime(new Date(0), zone) ? instantsAt(clock, zone) : null;
}

export function startInstant(start: Start, zone: string | undefined, now: number): Date | undefined {
  if (!('clock' in start)) return new Date(start.kind === 'soon' ? Math.round((now + SOON) / MINUTE) * MINUTE : now);
  const instants = clockInstants(start.clock, zone) ?? [];
  if (instants.length < 2) return instants[0];
  return start.occurrence === undefined ? undefined : instants[start.occurrence];
}

/** Why the driver must be asked again before this start is published. */
export function staleness(start: Start, zone: string | undefined, now: number): 'old-now' | 'passed' | null {
  if (start.kind === 'now') return now - start.chosenAt > NOW_LASTS ? 'old-now' : null;
  const instant = startInstant(start, zone, now);
  return instant && instant.getTime() < now ? 'passed' : null;
}

export function startProblem(start: Start, zone: string | undefined, now: number): string | undefined {
  const instants = 'clock' in start && clockInstants(start.clock, zone);
  if (!instants) return undefined;
  if (instants.length === 0) return refusals.time_does_not_exist[1];
  const instant = startInstant(start, zone, now);
  if (!instant) return i18next.t('activity.pickOne');
  return instant.getTime() > now + MAX_DAYS_AHEAD * DAY
    ? i18next.t('activity.tooFarAhead', { days: MAX_DAYS_AHEAD })
    : undefined;
}

/** The API's `startAt`. A clock time goes as it is, for the server to read at the pin, unless it happens twice. */
export function startValue(start: Start, zone: string | undefined, now: number): string {
  if (start.kind === 'now') return 'now';
  if ('clock' in start && clockInstants(start.clock, zone)?.length !== 2) return start.clock;
  return startInstant(start, zone, now)?.toISOString() ?? '';
}

export const DELAYS_MIN = [15, 30, 60];

/** Counted from the start or, once that has passed, from now. */
export function delayedStart(startAt: string, minutes: number, now: number): Date {
  return new Date(Math.max(Date.parse(startAt), Math.round(now / MINUTE) * MINUTE) + minutes * MINUTE);
}
