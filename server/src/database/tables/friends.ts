import type { RequestState } from '@tds/contract';

export interface FriendTables {
  friendRequests: {
    id: string;
    fromId: string;
    toId: string;
    state: RequestState;
    createdAt: Date;
    settledAt: Date | null;
  };
  friendships: { userA: string; userB: string; since: Date };
}
