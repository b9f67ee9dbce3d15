import { DAY, HOUR, MINUTE } from '@tds/contract';
import { i18next } from '@/locales';
import { dateText, hourText, phoneClock } from './time-format';

/** The clock time for today. An earlier day has its date, and the time too unless `brief`. */
export function messageTime(instant: string | number, { now, brief }: { now: number; brief?: boolean }): string {
  const clock = phoneClock(instant);
  if (clock.slice(0, 10) === phoneClock(now).slice(0, 10)) return hourText(clock);
  return brief ? dateText(clock) : `${dateText(clock)}, ${hourText(clock)}`;
}

/** Such as "6 hours ago". */
export function agoText(time: number, now: number): string {
  const ms = now - time;
  if (ms < MINUTE) return i18next.t('common.ago.moment');
  const [unit, length] =
    ms < HOUR ? (['minutes', MINUTE] as const) : ms < 2 * DAY ? (['hours', HOUR] as const) : (['days', DAY] as const);
  return i18next.t(`common.ago.${unit}`, { count: Math.floor(ms / length) });
}
