import { ASK_AGAIN, DAY, NEW_FRIEND_REQUESTS, SECOND, type FriendRequest, type RequestState } from '@tds/contract';
import {
  countFailedRequests,
  deleteFriendship,
  findPairRequest,
  findRequest,
  insertFriendship,
  insertRequest,
  lockPair,
  pairOf,
  setRequestState,
  type StoredRequest,
} from '../../database/friends/friendships';
import { findProfiles } from '../../database/people/people';
import { invalidField, Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import type { Driver } from '../accounts/account';
import { noteFriendshipEnded } from '../activities/former-friends';
import { cutCall } from '../calls/ending';
import { openDirectChat } from '../chat/membership';
import { driverForKey } from '../links/drivers';
import { leaveNotice, withdrawNotice } from '../notices/notices';
import { describePeople, openPerson } from '../people/people';
import { transaction, type World } from '../world';

type Outcome = Exclude<RequestState, 'pending'>;

/** `unseen` keeps it from the second driver. */
function announceChange(world: World, firstId: string, secondId: string, unseen = false): void {
  world.fanout.send([firstId], 'relation:changed', { userId: secondId });
  if (!unseen) world.fanout.send([secondId], 'relation:changed', { userId: firstId });
}

/** A request to an account that has inherited the sender's block looks sent, and never arrives. */
async function goesUnseen(world: World, { fromId, toId }: StoredRequest): Promise<boolean> {
  return (await findProfiles(world.db, toId, [fromId], world.now())).length === 0;
}

/** The caller holds the pair's lock. */
async function settle(
  world: World,
  { id, fromId, toId }: StoredRequest,
  outcome: Outcome,
  unseen = false,
): Promise<FriendRequest> {
  const pair = pairOf(fromId, toId);
  if (outcome === 'accepted') {
    await insertFriendship(world.db, pair, world.now());
    await openDirectChat(world, pair);
    await leaveNotice(world, [fromId], { kind: 'friend_accepted', personId: toId });
  }
  await withdrawNotice(world, [toId], { kind: 'friend_request', personId: fromId });
  announceChange(world, fromId, toId, unseen);
  return setRequestState(world.db, id, outcome, world.now());
}

/** The count is never reset: after the wait, one more failure starts another. */
async function refusePestering(world: World, fromId: string, toId: string): Promise<void> {
  const waits = (await countFailedRequests(world.db, fromId, toId))
    .filter(({ state, count }) => count >= ASK_AGAIN[state])
    .map(({ lastAt }) => lastAt.getTime() + ASK_AGAIN.waitMs - world.now().getTime());
  const waitMs = Math.max(0, ...waits);
  if (waitMs === 0) return;
  const when = new Intl.RelativeTimeFormat('en').format(Math.ceil(waitMs / DAY), 'day');
  const message = `You have asked this driver several times. You can ask again ${when}`;
  throw new Refusal('too_fast', { message, retryAfter: Math.ceil(waitMs / SECOND) });
}

/** Asking twice is not an error: the first answer may have been lost on a weak signal. */
export async function askFriendship(
  world: World,
  driver: Driver,
  toId: string,
  by: 'toId' | 'key' = 'toId',
): Promise<FriendRequest> {
  if (toId === driver.id) throw invalidField(by, 'You cannot add yourself');
  const pair = pairOf(driver.id, toId);
  return transaction(world, async (world) => {
    await lockPair(world.db, pair);
    const [person] =
      by === 'key' ? await describePeople(world, driver, [toId]) : [await openPerson(world, driver, toId)];
    if (!person) throw new Refusal('not_found');
    const { relation } = person;
    const earlier = await findPairRequest(world.db, pair, relation === 'friends' ? 'accepted' : 'pending');
    if (earlier) return relation === 'received' ? settle(world, earlier, 'accepted') : earlier;
    await refusePestering(world, driver.id, toId);
    await world.limit(NEW_FRIEND_REQUESTS, driver.id);
    const request: StoredRequest = {
      id: newId(),
      fromId: driver.id,
      toId,
      state: 'pending',
      createdAt: world.now(),
      settledAt: null,
    };
    await insertRequest(world.db, request);
    const unseen = await goesUnseen(world, request);
    if (!unseen) await leaveNotice(world, [toId], { kind: 'friend_request', personId: driver.id });
    announceChange(world, driver.id, toId, unseen);
    return request;
  });
}

/** The key stands in for being able to find its owner. */
export async function askFriendshipByKey(world: World, driver: Driver, key: string): Promise<FriendRequest> {
  return askFriendship(world, driver, (await driverForKey(world, driver, key)).id, 'key');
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
    return settle(world, request, outcome, outcome === 'cancelled' && (await goesUnseen(world, request)));
  });
}

/** Ends the friendship and their call, and cancels a pending request. Their conversation stays, to be read only. */
export function severFriendship(world: World, aId: string, bId: string): Promise<void> {
  const pair = pairOf(aId, bId);
  return transaction(world, async (world) => {
    await lockPair(world.db, pair);
    const pending = await findPairRequest(world.db, pair, 'pending');
    if (pending) await settle(world, pending, 'cancelled');
    if (await deleteFriendship(world.db, pair)) {
      await noteFriendshipEnded(world, aId, bId);
      announceChange(world, aId, bId);
    }
    await cutCall(world, aId, bId);
  });
}
