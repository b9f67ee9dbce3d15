import hash from '@emotion/hash';
import stringify from 'fast-json-stable-stringify';
import { KEYED_PARTS, WHOLE_PARTS, type Replica, type ReplicaChanges } from '../routes/replica';

const TAG_LENGTH = 5;
const TAGS = new RegExp(`.{${TAG_LENGTH}}`, 'g');
const WHOLE = Object.keys(WHOLE_PARTS) as (keyof typeof WHOLE_PARTS)[];
const KEYED = Object.keys(KEYED_PARTS) as (keyof typeof KEYED_PARTS)[];

/** Both sides work a tag out from the content, so a part that the phone has kept right by itself is not sent again. */
function tagOf(name: string, value: unknown): string {
  return hash(name + stringify(value))
    .padStart(TAG_LENGTH, '0')
    .slice(-TAG_LENGTH);
}

function entriesWhose(name: string, part: object, wanted: (tag: string) => boolean): object {
  return Object.fromEntries(Object.entries(part).filter(([id, entry]) => wanted(tagOf(name + id, entry))));
}

/** What the phone tells the server of the replica that it holds. */
export function tagsOf(held: Replica): string {
  const keyed = KEYED.flatMap((name) => Object.entries(held[name]).map(([id, entry]) => tagOf(name + id, entry)));
  return [...WHOLE.map((name) => tagOf(name, held[name])), ...keyed].join('');
}

export function changesSince(tags: string, current: Replica): ReplicaChanges {
  const unmatched = new Set(tags.match(TAGS));
  const isNew = (tag: string): boolean => !unmatched.delete(tag);
  const whole = WHOLE.filter((name) => isNew(tagOf(name, current[name]))).map((name) => [name, current[name]]);
  const keyed = KEYED.map((name) => [name, entriesWhose(name, current[name], isNew)] as const);
  const changed = Object.fromEntries([...whole, ...keyed.filter(([, entries]) => Object.keys(entries).length > 0)]);
  return { changed, outdated: [...unmatched] };
}

/** `held` is the replica whose tags were sent. */
export function withChanges(held: Replica, { changed, outdated }: ReplicaChanges): Replica {
  const stands = (tag: string): boolean => !outdated.includes(tag);
  const keyed = KEYED.map((name) => [name, { ...entriesWhose(name, held[name], stands), ...changed[name] }]);
  return { ...held, ...changed, ...Object.fromEntries(keyed) };
}

export function emptyReplica(me: Replica['me']): Replica {
  return {
    me,
    friends: { friends: [], nextCursor: null },
    requests: { incoming: [], sent: [] },
    chats: { conversations: [], nextCursor: null },
    moreActivities: { nextCursor: null },
    notices: [],
    blocked: [],
    openReports: 0,
    activities: {},
    transcripts: {},
    plans: {},
  };
}
