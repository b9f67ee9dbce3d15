import { format, isToday } from 'date-fns';

/** The clock time for today. An earlier day has its date, and the time too unless `brief`. */
export function messageTime(instant: string, { brief = false } = {}): string {
  if (isToday(instant)) return format(instant, 'p');
  return format(instant, brief ? 'MMM d' : 'MMM d, p');
}
