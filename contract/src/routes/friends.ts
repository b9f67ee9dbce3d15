import { z } from 'zod';
import { NextCursor, PageQuery } from '../core/paging';
import { WRITES, type Rate } from '../core/rates';
import type { Refusals, Route } from '../core/route';
import { ById, ByUserId, DAY, Id } from '../core/values';
import { LinkKey } from './links';
import { PEOPLE_READS, Person } from './people';

/** After this many declines or cancellations, a driver must wait before asking the same driver again. */
export const ASK_AGAIN = { declined: 2, cancelled: 5, waitMs: 30 * DAY } as const;

/** Counts new requests, and not the repeats of one that is pending. */
export const NEW_FRIEND_REQUESTS: Rate = {
  name: 'friend-requests',
  count: 100,
  perMs: DAY,
  reason: 'That is all the friend requests for one day',
};
const PARTINGS: Rate = { ...WRITES, name: 'partings' };

export const RequestState = z.enum(['pending', 'accepted', 'declined', 'cancelled']);
export type RequestState = z.infer<typeof RequestState>;

export const FriendRequest = z.object({ id: z.string(), state: RequestState });
export type FriendRequest = z.infer<typeof FriendRequest>;

export const PendingRequest = z.object({ id: z.string(), person: Person });
export type PendingRequest = z.infer<typeof PendingRequest>;

export const PendingRequests = z.object({ incoming: z.array(PendingRequest), sent: z.array(PendingRequest) });
export type PendingRequests = z.infer<typeof PendingRequests>;

export const FriendList = z.object({ friends: z.array(Person), nextCursor: NextCursor.optional() });
export type FriendList = z.infer<typeof FriendList>;

export const friendRefusals = {
  not_friends: [403, 'You can only message friends'],
  request_closed: [409, 'This request is no longer open'],
} as const satisfies Refusals;

const answer = { method: 'POST', access: 'driver', params: ById, response: FriendRequest } as const;

export const friendRoutes = {
  sendFriendRequest: {
    method: 'POST',
    path: '/friend-requests',
    access: 'driver',
    rate: WRITES,
    summary: 'Ask to be friends. Crossed requests merge into a friendship',
    body: z
      .object({
        toId: Id.optional(),
        key: LinkKey.optional().describe("The key of a driver's link, in place of `toId`"),
      })
      .refine(({ toId, key }) => !toId !== !key, { path: ['toId'], message: "Give either an id or a link's key" }),
    response: FriendRequest,
  },
  acceptFriendRequest: { ...answer, path: '/friend-requests/:id/accept', rate: WRITES, summary: 'Accept a request' },
  declineFriendRequest: {
    ...answer,
    path: '/friend-requests/:id/decline',
    rate: PARTINGS,
    summary: 'Decline a request',
  },
  cancelFriendRequest: {
    ...answer,
    path: '/friend-requests/:id/cancel',
    rate: PARTINGS,
    summary: 'Take back your request',
  },
  friendRequests: {
    method: 'GET',
    path: '/friend-requests',
    access: 'driver',
    rate: PEOPLE_READS,
    summary: 'Pending requests',
    response: PendingRequests,
  },
  friends: {
    method: 'GET',
    path: '/friends',
    access: 'driver',
    rate: PEOPLE_READS,
    summary: 'Your friends, by name',
    query: PageQuery,
    response: FriendList,
  },
  removeFriend: {
    method: 'DELETE',
    path: '/friends/:userId',
    access: 'driver',
    rate: PARTINGS,
    summary: 'End a friendship',
    params: ByUserId,
    response: z.object({ friends: z.array(Person) }),
  },
} as const satisfies Record<string, Route>;

export interface FriendPushes {
  /** How you stand to this driver has changed. It does not say how, so a block looks like any other change. */
  'relation:changed': { userId: string };
}
