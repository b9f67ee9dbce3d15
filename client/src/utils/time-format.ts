import { MINUTE } from '@tds/contract';
import { i18next } from '@/locales';

/** How the phone writes times and dates. The words stay in the app's language. */
export interface TimeHabits {
  clock24: boolean;
  dayFirst: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

let habits: TimeHabits = { clock24: false, dayFirst: false, firstWeekday: 0 };

export const timeHabits = (): TimeHabits => habits;

export function setTimeHabits(phone: TimeHabits): void {
  habits = phone;
}

export function writesDayFirst(locale: string): boolean {
  // Hermes gives no reliable parts of a date, and digits differ by script, so this looks at what changes first.
  const dates = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'numeric', timeZone: 'UTC' });
  const sample = [...dates.format(Date.UTC(2000, 10, 11))];
  const firstChange = (other: number): number =>
    [...dates.format(other)].findIndex((letter, at) => letter !== sample[at]);
  return firstChange(Date.UTC(2000, 10, 12)) < firstChange(Date.UTC(2000, 11, 11));
}

/** A "clock" is `YYYY-MM-DDTHH:mm` as some place shows it. This one is the phone's own. */
export function phoneClock(instant: Date | string | number): string {
  const time = new Date(instant);
  return new Date(time.getTime() - time.getTimezoneOffset() * MINUTE).toISOString().slice(0, 16);
}

/** "6:00 PM" or "18:00". When `brief`, a full hour is "6 PM". */
export function hourText(clock: string, { brief = false } = {}): string {
  if (habits.clock24) return clock.slice(11, 16);
  const [hour, minutes] = [Number(clock.slice(11, 13)), clock.slice(13, 16)];
  const time = `${hour % 12 || 12}${brief && minutes === ':00' ? '' : minutes}`;
  return i18next.t(hour < 12 ? 'common.time.am' : 'common.time.pm', { time });
}

/** "Fri". This and the next two also take a day alone, as `YYYY-MM-DD`. */
export function weekdayText(clock: string): string {
  return i18next.t('common.weekdays').split(' ')[new Date(clock.slice(0, 10)).getUTCDay()]!;
}

/** "Jan 15" or "15 Jan" */
export function dateText(clock: string): string {
  const month = i18next.t('common.months').split(' ')[Number(clock.slice(5, 7)) - 1]!;
  return i18next.t(habits.dayFirst ? 'common.time.dayFirst' : 'common.time.monthFirst', {
    month,
    day: Number(clock.slice(8, 10)),
  });
}

/** "Fri, Jan 15" or "Fri, 15 Jan" */
export const dayText = (clock: string): string => `${weekdayText(clock)}, ${dateText(clock)}`;

/** "Fri, Jan 15, 7:00 PM" */
export const clockText = (clock: string): string => `${dayText(clock)}, ${hourText(clock)}`;
