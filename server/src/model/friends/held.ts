import type { PendingRequest, Person, Replica } from '@tds/contract';
import type { Driver } from '../accounts/account';
import type { World } from '../world';
import { friendsOf, pendingRequestsOf } from './friends';

const unplaced = (person: Person): Person => ({ ...person, distanceKm: null });
const unplacedRequest = ({ id, person }: PendingRequest): PendingRequest => ({ id, person: unplaced(person) });

export async function heldFriends(world: World, driver: Driver): Promise<Pick<Replica, 'friends' | 'requests'>> {
  const { incoming, sent } = await pendingRequestsOf(world, driver);
  return {
    friends: { friends: (await friendsOf(world, driver)).map(unplaced), nextCursor: null },
    requests: { incoming: incoming.map(unplacedRequest), sent: sent.map(unplacedRequest) },
  };
}
