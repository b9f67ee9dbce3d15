import type { PendingRequest } from '@tds/contract';
import type { Amendment } from '../replica/replica';

/** Ends a friendship or a request. */
export function withoutTiesTo(userId: string): Amendment {
  const stays = ({ person }: PendingRequest): boolean => person.id !== userId;
  return ({ friends, requests, ...replica }) => ({
    ...replica,
    friends: { ...friends, friends: friends.friends.filter(({ id }) => id !== userId) },
    requests: { incoming: requests.incoming.filter(stays), sent: requests.sent.filter(stays) },
  });
}
