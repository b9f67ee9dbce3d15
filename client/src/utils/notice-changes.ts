import { CHANGE_NAMES, type Audience, type Category, type Change } from '@tds/contract';
import { i18next } from '@/locales';
import { clockOf, durationText, phoneOffsetAt, placeTime, zoneText } from './activity-time';
import { clockText, hourText } from './time-format';
import type { Measures } from './units';

const { t } = i18next;

type ChangeOf<F> = Extract<Change, { field: F }>;

/** Both times are on the clocks of the place as it is now, so that they can be compared. */
function startChange({ from, to, toOffsetMin: offsetMin }: ChangeOf<'startAt'>, zone: string): string {
  const instant = new Date(to);
  const [was, now] = [
    clockOf(new Date(from), placeTime(new Date(from), zone)?.offsetMin ?? offsetMin),
    clockOf(instant, offsetMin),
  ];
  const written = was.slice(0, 10) === now.slice(0, 10) ? hourText : clockText;
  const text = t('notices.changes.startAt', { to: written(now), from: written(was) });
  return offsetMin === phoneOffsetAt(instant) ? text : `${text} (${zoneText({ instant, offsetMin, zone })})`;
}

function placeChange({ from, to, km }: ChangeOf<'place'>, units: Measures): string {
  const distance = km < 1 ? units.short(Math.max(1, Math.round(km * 100)) / 100) : units.length(Math.round(km));
  const labels = { distance, from: units.place(from.label), to: units.place(to.label) };
  return t(from.label === to.label ? 'notices.changes.pin' : 'notices.changes.place', labels);
}

/** One change with its old and new value, such as "Now 7:30 PM, was 7:00 PM". */
export function changeText(change: Change, zone: string, units: Measures): string {
  function both<T>({ from, to }: { from: T; to: T }, word: (value: T) => string): { from: string; to: string } {
    return { from: word(from), to: word(to) };
  }
  switch (change.field) {
    case 'startAt':
      return startChange(change, zone);
    case 'place':
      return placeChange(change, units);
    case 'placeLabel':
      return t('notices.changes.placeLabel', both(change, units.place));
    case 'durationMin':
      return t('notices.changes.durationMin', both(change, durationText));
    case 'title':
      return t('notices.changes.title', both(change, String));
    case 'cap':
      return t(
        'notices.changes.cap',
        both(change, (cap) => String(cap ?? t('notices.changes.noCap'))),
      );
    case 'category':
      return t(
        'notices.changes.category',
        both(change, (name) => t(`common.categories.${name as Category}`)),
      );
    case 'audience':
      return t(
        'notices.changes.audience',
        both(change, (name) => t(`activity.audiences.${name as Audience}`)),
      );
    default:
      return t(`notices.changes.${change.field}`);
  }
}

/**
 * The last change of each field, out of those of several notices, oldest first. A notice only starts once the one before
 * it has been read, so its old value is the last that the guest knew.
 */
export function latestChanges(changes: Change[]): Change[] {
  return Object.keys(CHANGE_NAMES).flatMap((field) => changes.filter((change) => change.field === field).slice(-1));
}
