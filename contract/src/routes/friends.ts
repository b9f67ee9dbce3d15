import { z } from 'zod';
import { READS, WRITES } from '../core/rates';
import type { Refusals, Route } from '../core/route';
import { ById, ByUserId, Id } from '../core/values';
import { Person } from './people';

export const RequestState = z.enum(['pending', 'accepted', 'declined', 'cancelled']);
export type RequestState = z.infer<typeof RequestState>;

export const FriendRequest = z.object({ id: z.string(), state: RequestState });
export type FriendRequest = z.infer<typeof FriendRequest>;

export const PendingRequest = z.object({ id: z.string(), person: Person });
export type PendingRequest = z.infer<typeof PendingRequest>;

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
    body: z.object({ toId: Id }),
    response: FriendRequest,
  },
  acceptFriendRequest: { ...answer, path: '/friend-requests/:id/accept', rate: WRITES, summary: 'Accept a request' },
  declineFriendRequest: { ...answer, path: '/friend-requests/:id/decline', rate: WRITES, summary: 'Decline a request' },
  cancelFriendRequest: {
    ...answer,
    path: '/friend-requests/:id/cancel',
    rate: WRITES,
    summary: 'Take back your request',
  },
  friendRequests: {
    method: 'GET',
    path: '/friend-requests',
    access: 'driver',
    rate: READS,
    summary: 'Pending requests',
    response: z.object({ incoming: z.array(PendingRequest), sent: z.array(PendingRequest) }),
  },
  friends: {
    method: 'GET',
    path: '/friends',
    access: 'driver',
    rate: READS,
    summary: 'Your friends',
    response: z.object({ friends: z.array(Person) }),
  },
  removeFriend: {
    method: 'DELETE',
    path: '/friends/:userId',
    access: 'driver',
    rate: WRITES,
    summary: 'End a friendship',
    params: ByUserId,
    response: z.object({ friends: z.array(Person) }),
  },
} as const satisfies Record<string, Route>;

export interface FriendPushes {
  /** How you stand to this driver has changed. It does not say how, so a block looks like any other change. */
  'relation:changed': { userId: string };
}
