import { z } from 'zod';
import { NextCursor } from '../core/paging';
import { READS } from '../core/rates';
import type { Route } from '../core/route';
import { Id, Instant, optionalQuery } from '../core/values';
import { ActivityDetail } from './activity-shapes';
import { Conversation, Message } from './chat';
import { PendingRequest } from './friends';
import { Notice } from './notices';
import { Person } from './people';
import { HeldPlan } from './plans';
import { Me } from './profile';
import { NamedDriver } from './safety';

/** The phone keeps this many messages of each open activity, and of this many of the latest chats. */
export const HELD = { messages: 50, chats: 20 } as const;
export const MOST_OPEN_CHATS = 5;

export const Transcript = z.object({ messages: z.array(Message), hasOlder: z.boolean() });
export type Transcript = z.infer<typeof Transcript>;

/** Each of these is sent whole when anything in it has changed. */
export const WHOLE_PARTS = {
  me: Me,
  friends: z.object({ friends: z.array(Person), nextCursor: NextCursor }),
  requests: z.object({ incoming: z.array(PendingRequest), sent: z.array(PendingRequest) }),
  chats: z.object({ conversations: z.array(Conversation), nextCursor: NextCursor }),
  moreActivities: z.object({ nextCursor: NextCursor }),
  notices: z.array(Notice),
  blocked: z.array(NamedDriver),
  /** A moderator's badge: how many reported things wait for them. */
  openReports: z.int(),
};

/** Of these, by id, only the entries that have changed are sent. */
export const KEYED_PARTS = {
  activities: z.record(z.string(), ActivityDetail),
  transcripts: z.record(z.string(), Transcript),
  plans: z.record(z.string(), HeldPlan),
};

/** What is a driver's own, as their phone keeps it. Every `distanceKm` in it is null. */
export const Replica = z.object({ ...WHOLE_PARTS, ...KEYED_PARTS });
export type Replica = z.infer<typeof Replica>;

export const ReplicaChanges = z.object({
  changed: Replica.partial(),
  /** The given tags whose parts have changed or gone. */
  outdated: z.array(z.string()),
});
export type ReplicaChanges = z.infer<typeof ReplicaChanges>;

export const replicaRoutes = {
  catchUp: {
    method: 'GET',
    path: '/me/replica',
    access: 'account',
    rate: READS,
    summary: 'Your profile, activities, friends, chats, notices and plans, less the parts that you already hold',
    query: z.object({
      have: optionalQuery(z.string().max(2000).describe('The tags of the parts that you hold, run together')),
      open: optionalQuery(
        z
          .string()
          .describe('The ids of further conversations to include, with commas between')
          .transform((ids) => ids.split(','))
          .pipe(z.array(Id).max(MOST_OPEN_CHATS)),
      ),
    }),
    response: ReplicaChanges.extend({ now: Instant }),
  },
} as const satisfies Record<string, Route>;

export interface ReplicaPushes {
  /** Something in the replica has changed that no other event tells of. */
  'replica:changed': Record<string, never>;
}
