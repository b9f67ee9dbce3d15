import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { phoneSettings } from '@/constants/time-habits';
import { setTimeHabits, writesDayFirst } from '@/utils/time-format';

function followPhone(): void {
  const { locale, ...habits } = phoneSettings();
  setTimeHabits({ ...habits, dayFirst: writesDayFirst(locale) });
}

/** Reads how the phone writes times at the start, and again whenever the driver comes back to the app. */
export function useTimeHabits(): void {
  useLayoutEffect(() => {
    followPhone();
    const returns = AppState.addEventListener('change', followPhone);
    return () => returns.remove();
  }, []);
}
