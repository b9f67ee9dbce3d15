import { DAY, type FriendRequest, type PendingRequest, type Person, type RequestState, type Rate } from '@tds/contract';
import {
  deleteFriendship,
  findPairRequest,
  findRequest,
  insertFriendship,
  insertRequest,
  listFriendIds,
  listPendingRequests,
  lockPair,
  pairOf,
  setRequestState,
  type Pair,
  type StoredRequest,
} from '../../database/friends/friendships';
import { deleteRequestNotice } from '../../database/notices/notices';
import { invalidField, Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import type { Driver } from '../accounts/account';
import { cutCall } from '../calls/ending';
import { openDirectChat } from '../chat/membership';
import { leaveNotice } from '../notices/notices';
import { describePeople, openPerson } from '../people/people';
import { transaction, type World } from '../world';

const REQUEST_RATE: Rate = {
  name: 'friend-requests',
  count: 100,
  perMs: DAY,
  reason: 'That is all the friend requests for one day',
};

type Outcome = Exclude<RequestState, 'pending'>;

function announceChange(world: World, { userA, userB }: Pair): void {
  world.fanout.send([userA], 'relation:changed', { userId: userB });
  world.fanout.send([userB], 'relation:changed', { userId: userA });
}

/** The caller holds the pair's lock. */
async function settle(world: World, { id, fromId, toId }: StoredRequest, outcome: Outcome): Promise<FriendRequest> {
  const pair = pairOf(fromId, toId);
  if (outcome === 'accepted') {
    await insertFriendship(world.db, pair, world.now());
    await openDirectChat(world, pair);
    await leaveNotice(world, [fromId], { kind: 'friend_accepted', personId: toId });
  }
  await deleteRequestNotice(world.db, toId, fromId);
  announceChange(world, pair);
  return setRequestState(world.db, id, outcome);
}

/** Asking twice is not an error: the first answer may have been lost on a weak signal. */
export async function askFriendship(world: World, driver: Driver, toId: string): Promise<FriendRequest> {
  if (toId === driver.id) throw invalidField('toId', 'You cannot add yourself');
  const pair = pairOf(driver.id, toId);
  return transaction(world, async (world) => {
    await lockPair(world.db, pair);
    const { relation } = await openPerson(world, driver, toId);
    const earlier = await findPairRequest(world.db, pair, relation === 'friends' ? 'accepted' : 'pending');
    if (earlier) return relation === 'received' ? settle(world, earlier, 'accepted') : earlier;
    await world.limit(REQUEST_RATE, driver.id);
    const request: StoredRequest = { id: newId(), fromId: driver.id, toId, state: 'pending', createdAt: world.now() };
    await insertRequest(world.db, request);
    await leaveNotice(world, [toId], { kind: 'friend_request', personId: driver.id });
    announceChange(world, pair);
    return request;
  });
}

/** The sender may cancel, and the receiver may accept or decline. To anybody else the request does not exist. */
export function answerRequest(world: World, driver: Driver, id: string, outcome: Outcome): Promise<FriendRequest> {
  const [mine, theirs] = outcome === 'cancelled' ? (['fromId', 'toId'] as const) : (['toId', 'fromId'] as const);
  return transaction(world, async (world) => {
    const found = await findRequest(world.db, id);
    if (found?.[mine] !== driver.id) throw new Refusal('not_found');
    await lockPair(world.db, pairOf(found.fromId, found.toId));
    const request = await findRequest(world.db, id);
    const [other] = await describePeople(world, driver, [found[theirs]]);
    if (!request || !other) throw new Refusal('not_found');
    if (request.state === outcome) return request;
    if (request.state !== 'pending') throw new Refusal('request_closed');
    return settle(world, request, outcome);
  });
}

/** Ends the friendship and their call, and cancels a pending request. Their conversation stays, to be read only. */
export function severFriendship(world: World, aId: string, bId: string): Promise<void> {
  const pair = pairOf(aId, bId);
  return transaction(world, async (world) => {
    await lockPair(world.db, pair);
    const pending = await findPairRequest(world.db, pair, 'pending');
    if (pending) await settle(world, pending, 'cancelled');
    if (await deleteFriendship(world.db, pair)) announceChange(world, pair);
    await cutCall(world, aId, bId);
  });
}

export async function friendsOf(world: World, driver: Driver): Promise<Person[]> {
  const friends = await describePeople(world, driver, await listFriendIds(world.db, driver.id));
  return friends.sort((a, b) => a.displayName.localeCompare(b.displayName));
}

export async function pendingRequestsOf(
  world: World,
  driver: Driver,
): Promise<Record<'incoming' | 'sent', PendingRequest[]>> {
  const requests = await listPendingRequests(world.db, driver.id);
  const byPerson = new Map(requests.map(({ id, fromId, toId }) => [fromId === driver.id ? toId : fromId, id]));
  const pending = (await describePeople(world, driver, [...byPerson.keys()])).flatMap((person) => {
    const id = byPerson.get(person.id);
    return id ? [{ id, person }] : [];
  });
  return {
    incoming: pending.filter(({ person }) => person.relation === 'received'),
    sent: pending.filter(({ person }) => person.relation === 'sent'),
  };
}
