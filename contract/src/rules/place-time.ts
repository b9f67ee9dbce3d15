import { DAY, MINUTE } from '../core/values';

/** Making a formatter costs far more than using one. */
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

function readOffset(time: number, zone: string): number {
  const parts = formatterFor(zone).formatToParts(time);
  const read = (type: Intl.DateTimeFormatPartTypes): number => Number(parts.find((part) => part.type === type)?.value);
  // Some engines call midnight 24.
  const clock = Date.UTC(read('year'), read('month') - 1, read('day'), read('hour') % 24, read('minute'));
  return clock / MINUTE - Math.floor(time / MINUTE);
}

/** The offset of each zone at the start of each day in UTC. Using a formatter takes longer than all else about a pin. */
const dayOffsets = new Map<string, Map<number, number>>();
const MOST_DAYS_KEPT = 500;

function offsetOnDay(day: number, zone: string): number {
  let offsets = dayOffsets.get(zone);
  if (!offsets || offsets.size > MOST_DAYS_KEPT) dayOffsets.set(zone, (offsets = new Map()));
  if (!offsets.has(day)) offsets.set(day, readOffset(day * DAY, zone));
  return offsets.get(day)!;
}

/** Minutes east of UTC. Throws for a zone that this device does not know. */
export function offsetMinutesAt(instant: Date, zone: string): number {
  const day = Math.floor(instant.getTime() / DAY);
  const offset = offsetOnDay(day, zone);
  return offset === offsetOnDay(day + 1, zone) ? offset : readOffset(instant.getTime(), zone);
}

/** What a clock in the zone shows, as `YYYY-MM-DDTHH:mm`. */
export function clockTimeAt(instant: Date, zone: string): string {
  return new Date(instant.getTime() + offsetMinutesAt(instant, zone) * MINUTE).toISOString().slice(0, 16);
}

/**
 * The instants at which a clock in the zone shows `clockTime`, earliest first: none when the clocks skip it (or it is
 * no time at all), and two when they repeat it.
 */
export function instantsAt(clockTime: string, zone: string): Date[] {
  const clock = Date.parse(`${clockTime}Z`);
  if (Number.isNaN(clock)) return [];
  const offsets = new Set([clock - DAY, clock + DAY].map((time) => offsetMinutesAt(new Date(time), zone)));
  return Array.from(offsets)
    .sort((a, b) => b - a)
    .map((offset) => new Date(clock - offset * MINUTE))
    .filter((instant) => clockTimeAt(instant, zone) === clockTime.slice(0, 16));
}
