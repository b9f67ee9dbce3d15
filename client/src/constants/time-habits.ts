import { getCalendars, getLocales } from 'expo-localization';

export interface PhoneSettings {
  locale: string;
  clock24: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export function phoneSettings(): PhoneSettings {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  const [{ languageCode, languageTag, regionCode }] = getLocales();
  return {
    // A phone's region, which sets its dates, is chosen apart from its language.
    locale: languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag,
    clock24: uses24hourClock ?? false,
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}
