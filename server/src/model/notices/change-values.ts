import { isDeepStrictEqual } from 'node:util';
import { haversineKm, MINUTE, offsetMinutesAt, type Change } from '@tds/contract';
import type { StoredActivity } from '../../database/tables/activities';
import type { StoredChange } from '../../database/tables/chat';
import { digest } from '../../utils/secrets';

interface Start {
  at: string;
  zone: string;
}
type Spot = Extract<Change, { field: 'place' }>['to'];

/** In the order in which changes are told. */
const VALUES: Record<StoredChange['field'], (activity: StoredActivity) => unknown> = {
  startAt: ({ startAt, timeZone }): Start => ({ at: startAt.toISOString(), zone: timeZone }),
  place: ({ lat, lng, placeLabel }): Spot => ({ lat, lng, label: placeLabel }),
  durationMin: ({ startAt, endAt }) => Math.round((endAt.getTime() - startAt.getTime()) / MINUTE),
  // Enough to tell that a change was taken back.
  meetingNote: ({ id, meetingNote }) => digest(id + meetingNote),
  title: ({ title }) => title,
  category: ({ category }) => category,
  description: ({ description }) => description,
  cap: ({ cap }) => cap,
  audience: ({ audience }) => audience,
};
const FIELDS = Object.keys(VALUES) as StoredChange['field'][];

function differs({ field, from, to }: StoredChange): boolean {
  return field === 'startAt' ? (from as Start).at !== (to as Start).at : !isDeepStrictEqual(from, to);
}

export function changesBetween(before: StoredActivity, after: StoredActivity): StoredChange[] {
  return FIELDS.map((field) => ({ field, from: VALUES[field](before), to: VALUES[field](after) })).filter(differs);
}

/** From the first value to the last. A change that was taken back drops out. */
export function mergeChanges(earlier: StoredChange[], later: StoredChange[]): StoredChange[] {
  return FIELDS.flatMap((field) => {
    const [first, last = first] = [...earlier, ...later].filter((change) => change.field === field);
    return first && last ? [{ field, from: first.from, to: last.to }] : [];
  }).filter(differs);
}

/** `timeZone` is where the pin was after the last of the merged changes. */
export function describeChange(change: StoredChange, timeZone: string): Change {
  const { field } = change;
  if (field === 'meetingNote') return { field, from: null, to: null };
  if (field === 'startAt') {
    const [from, to] = [change.from as Start, change.to as Start];
    const fromOffsetMin = offsetMinutesAt(new Date(from.at), from.zone);
    return { field, from: from.at, to: to.at, fromOffsetMin, toOffsetMin: offsetMinutesAt(new Date(to.at), timeZone) };
  }
  if (field === 'place') {
    const [from, to] = [change.from as Spot, change.to as Spot];
    if (from.lat === to.lat && from.lng === to.lng) return { field: 'placeLabel', from: from.label, to: to.label };
    return { field, from, to, km: Number(haversineKm(from, to).toFixed(2)) };
  }
  return change as Change;
}

/** Only these are worth a mail. */
export function movesTimeOrPlace(changes: StoredChange[]): boolean {
  return changes.some(({ field }) => field === 'startAt' || field === 'durationMin' || field === 'place');
}
