import type { Category } from '@tds/contract';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

export const QUICK_TIMES = ['any', 'now', 'today', 'tomorrow'] as const;

export interface DayRange {
  from: string;
  to: string;
}

export interface MapFilter {
  when: (typeof QUICK_TIMES)[number] | DayRange;
  category?: Category;
}

export function dayOf(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/**
 * Days are sent as dates, which the server reads in each pin's own time zone. "Today" and "Tomorrow" are the driver's
 * own dates. Today has no first day, so that just past midnight it keeps what is still on further west.
 */
export function filterQuery({ when, category }: MapFilter, now: Date): Partial<DayRange> & { category?: Category } {
  if (typeof when === 'object') return { ...when, category };
  const to = { any: undefined, now: now.toISOString(), today: dayOf(now), tomorrow: dayOf(addDays(now, 1)) }[when];
  return { from: when === 'today' ? undefined : to, to, category };
}

/** A later day ends a range that has only its first day. Any other tap starts again. */
export function extendRange(range: DayRange | undefined, day: string): DayRange {
  return range && range.from === range.to && day > range.from ? { from: range.from, to: day } : { from: day, to: day };
}
