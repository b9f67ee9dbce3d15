import { ActivityDetail, Conversation, emptyReplica, Me, Message, NotificationSwitches, Units } from '@tds/contract';
import { z } from 'zod';
import type { KeyValues } from '../device/device';
import type { Intents } from '../intents/intents';
import type { Kept } from '../replica/keeping';
import { ACTIVITY_DEFAULTS } from './release-defaults';
import { readStored } from './stores';

// Version 0.1 kept some answers in a query cache, and some settings on the phone alone.
const CACHE = 'REACT_QUERY_OFFLINE_CACHE';

function filledIn<T>(defaults: object, schema: z.ZodType<T>): z.ZodType<T> {
  return z.preprocess((stored: object) => ({ ...defaults, ...stored }), schema);
}

/** Located, since the app must not claim more privacy than it knows of. */
const OldMe = filledIn(
  {
    revision: -1,
    located: true,
    hideOnDeparture: false,
    wideBlur: false,
    hasPrivatePlaces: false,
    privatePlacesAdded: 0,
    units: 'km',
    mailNotices: true,
    notifications: { messages: true, friends: true, activities: true },
  },
  Me,
);
const OldChats = z.array(filledIn({ lastSeq: 0, readSeq: 0, activity: null }, Conversation)).catch([]);
const OldActivities = z.object({ activities: z.array(filledIn(ACTIVITY_DEFAULTS, ActivityDetail)) });
const SavedChats = z.object({
  chats: z.array(z.object({ id: z.string(), messages: z.array(filledIn({ system: false }, Message)) })),
});
const Cache = z.object({
  timestamp: z.number(),
  clientState: z.object({
    queries: z.array(z.object({ queryKey: z.array(z.string()), state: z.object({ data: z.unknown() }) })),
  }),
});

function read<T>(storage: KeyValues, name: string, schema: z.ZodType<T>): Promise<T | undefined> {
  return readStored(storage, { name, schema, version: 0 });
}

/** A replica made of what version 0.1 kept, so that the first launch after the upgrade needs no signal. */
export async function firstReleaseReplica(storage: KeyValues): Promise<Kept | undefined> {
  const text = await storage.get(CACHE);
  if (!text) return undefined;
  const { timestamp, clientState } = Cache.parse(JSON.parse(text));
  const cached = (key: string): unknown =>
    clientState.queries.find(({ queryKey }) => queryKey.join() === key)?.state.data;
  const activities = OldActivities.safeParse(cached('activities,mine')).data?.activities ?? [];
  const saved = (await read(storage, 'saved-chats', SavedChats))?.chats ?? [];
  const held = {
    ...emptyReplica(OldMe.parse(cached('me'))),
    chats: { conversations: OldChats.parse(cached('conversations')), nextCursor: null },
    activities: Object.fromEntries(activities.map((activity) => [activity.id, { ...activity, distanceKm: null }])),
    transcripts: Object.fromEntries(saved.map(({ id, messages }) => [id, { messages, hasOlder: true }])),
  };
  return { held, asOf: timestamp };
}

/** Hands its settings to the account, and asks about a draft that it may have published. */
export async function handOverFirstRelease(storage: KeyValues, intents: Intents): Promise<void> {
  const [preferences, notifications, sent] = await Promise.all([
    read(storage, 'preferences', z.object({ units: Units })),
    read(storage, 'notifications', NotificationSwitches),
    read(storage, 'activity-draft', z.object({ draft: z.object({ clientId: z.string(), unanswered: z.object({}) }) })),
  ]);
  // Only what differs from the defaults, so that one phone does not undo what another has handed over.
  const off = Object.entries(notifications ?? {}).filter(([, on]) => !on);
  if (preferences?.units === 'mi') void intents.ask('changeSettings', preferences);
  if (off.length > 0) void intents.ask('changeSettings', { notifications: Object.fromEntries(off) });
  if (sent) void intents.ask('findPublication', { clientId: sent.draft.clientId });
  await Promise.all([CACHE, 'saved-chats', 'notifications'].map(storage.remove));
}
