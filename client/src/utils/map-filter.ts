import { DAY, type Category } from '@tds/contract';
import { i18next } from '@/locales';
import { dateText, phoneClock } from './time-format';

export const QUICK_TIMES = ['any', 'now', 'today', 'tomorrow'] as const;

/** Two dates, as `YYYY-MM-DD`. */
export interface DayRange {
  from: string;
  to: string;
}

export interface MapFilter {
  when: (typeof QUICK_TIMES)[number] | DayRange;
  category?: Category;
}

export const EVERYTHING: MapFilter = { when: 'any' };

export const dayOf = (now: number): string => phoneClock(now).slice(0, 10);
export const dayAfter = (day: string, days = 1): string =>
  new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
/** Counts the first day and the last. */
export const daysIn = ({ from, to }: DayRange): number => (Date.parse(to) - Date.parse(from)) / DAY + 1;

export function rangeText({ from, to }: DayRange): string {
  return from === to ? dateText(from) : i18next.t('map.filters.range', { from: dateText(from), to: dateText(to) });
}

/**
 * Days are sent as dates, which the server reads in each pin's own time zone. "Today" and "Tomorrow" are the driver's
 * own dates. Today has no first day, so that just past midnight it keeps what is still on further west.
 */
export function filterQuery({ when, category }: MapFilter, now: number): Partial<DayRange> & { category?: Category } {
  if (typeof when === 'object') return { ...when, category };
  const today = dayOf(now);
  const to = { any: undefined, now: new Date(now).toISOString(), today, tomorrow: dayAfter(today) }[when];
  return { from: when === 'today' ? undefined : to, to, category };
}

/** A later day ends a range that has only its first day. Any other tap starts again. */
export function extendRange(range: DayRange | undefined, day: string): DayRange {
  return range && range.from === range.to && day > range.from ? { from: range.from, to: day } : { from: day, to: day };
}
