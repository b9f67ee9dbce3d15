import { clockTimeAt, DAY, MINUTE, offsetMinutesAt } from '@tds/contract';

// A day is a date on some place's calendar, counted from 1970.

export const dayOf = (date: string): number => Date.parse(date) / DAY;
export const dateOf = (day: number): string => new Date(day * DAY).toISOString().slice(0, 10);

export function todayIn(zone: string, now: Date): number {
  return dayOf(clockTimeAt(now, zone).slice(0, 10));
}

/** When the day is over in the last of the zones. Should the clocks change near midnight, the later reading counts. */
export function endOfDay(day: number, zones: string[]): Date {
  const midnight = (day + 1) * DAY;
  const offsets = zones.flatMap((zone) =>
    [-DAY, DAY].map((shift) => offsetMinutesAt(new Date(midnight + shift), zone)),
  );
  return new Date(midnight - Math.min(...offsets) * MINUTE);
}
