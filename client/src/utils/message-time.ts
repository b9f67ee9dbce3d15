import { DAY, HOUR, MINUTE } from '@tds/contract';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { i18next } from '@/locales';

/** The clock time for today. An earlier day has its date, and the time too unless `brief`. */
export function messageTime(instant: string | number, { brief = false } = {}): string {
  if (isToday(instant)) return format(instant, 'p');
  return format(instant, brief ? 'MMM d' : 'MMM d, p');
}

/** Such as "6 hours ago". */
export function agoText(time: number, now: number): string {
  const ms = now - time;
  if (ms < MINUTE) return i18next.t('common.ago.moment');
  const [unit, length] =
    ms < HOUR ? (['minutes', MINUTE] as const) : ms < 2 * DAY ? (['hours', HOUR] as const) : (['days', DAY] as const);
  return i18next.t(`common.ago.${unit}`, { count: Math.floor(ms / length) });
}
