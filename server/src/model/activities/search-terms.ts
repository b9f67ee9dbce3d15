import { DAY, MINUTE, NOW_GRACE_MIN } from '@tds/contract';
import type { MapFilter, PagePosition } from '../../database/activities/map';
import { invalidField } from '../../utils/refusal';
import { isClockTime, readInstant } from './schedule';

type Period = Pick<MapFilter, 'endsAfter' | 'startsBy' | 'fromDay' | 'toDay'>;

const CURSOR = /^(\d{1,14})\.([\w-]{1,64})$/;

function readLimit(field: 'from' | 'to', text?: string): { day?: number; instant?: Date } {
  if (text === undefined) return {};
  if (isClockTime(`${text}T00:00`)) return { day: Date.parse(text) / DAY };
  // The plus of an offset arrives as a space unless it was escaped.
  const instant = readInstant(text.replace(' ', '+'));
  if (!instant) throw invalidField(field, 'Give a date, or a time with its offset');
  return { instant };
}

export function readPeriod(terms: { from?: string; to?: string }, now: Date): Period {
  const from = readLimit('from', terms.from);
  const to = readLimit('to', terms.to);
  if ((from.day ?? -Infinity) > (to.day ?? Infinity) || (from.instant && to.instant && from.instant > to.instant)) {
    throw invalidField('to', 'Choose an end that is not before the start');
  }
  // One instant that has only just passed is the "Now" filter, and must include what has started since.
  const lag = to.instant && terms.from === terms.to ? now.getTime() - to.instant.getTime() : 0;
  return {
    endsAfter: from.instant && from.instant > now ? from.instant : now,
    startsBy: lag > 0 && lag <= NOW_GRACE_MIN * MINUTE ? now : to.instant,
    fromDay: from.day,
    toDay: to.day,
  };
}

export function writeCursor({ startAt, id }: PagePosition): string {
  return `${startAt.getTime()}.${id}`;
}

export function readCursor(cursor: string): PagePosition {
  const [, time, id] = CURSOR.exec(cursor) ?? [];
  if (!time || !id) throw invalidField('cursor', 'Use the nextCursor of the page before');
  return { startAt: new Date(Number(time)), id };
}
