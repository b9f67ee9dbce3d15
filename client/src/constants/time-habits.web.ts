import type { PhoneSettings } from './time-habits';

type Week = { firstDay: number };

/** In a browser, expo-localization gives null for the clock and the week. */
export function phoneSettings(): PhoneSettings {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  // The standard's method was a property at first, and Firefox has neither.
  const region = new Intl.Locale(locale) as { getWeekInfo?(): Week; weekInfo?: Week };
  const week = region.getWeekInfo?.() ?? region.weekInfo;
  return { locale, clock24: !hour12, firstWeekday: (week?.firstDay ?? 0) % 7 };
}
