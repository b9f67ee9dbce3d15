import { DECLINES, SECOND, type Call, type CallMedia, type EventOutput } from '@tds/contract';
import {
  closeCall,
  connectCall,
  findBlocks,
  findOwnCall,
  findSeats,
  insertCall,
  listDeclines,
  lockAsFriends,
  lockOwnCall,
  type Seat,
  type StoredCall,
} from '../../database/calls/calls';
import { pairOf } from '../../database/friends/friendships';
import { rtcSettings } from '../../gateways/turn';
import { Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import type { Driver } from '../accounts/account';
import { leaveNotice } from '../notices/notices';
import { transaction, type World } from '../world';
import { announceCall, describeCall } from './announcing';
import { finishCall, hasRungOut } from './ending';

type Admission = EventOutput<'call:accept'>;

/** Direct media would show each side the other's IP address, so only a local server may do without a relay. */
export function offersCalls({ settings }: Pick<World, 'settings'>): boolean {
  return !settings.PUBLIC_URL || settings.TURN_URL.length > 0;
}

async function admission(world: World, driver: Driver, call: StoredCall): Promise<Admission> {
  const rtc = rtcSettings(world.settings, call.id + driver.sessionId, world.now());
  return { call: await describeCall(world, call, driver.id), rtc };
}

async function isSeated(world: World, driver: Driver, call: StoredCall): Promise<boolean> {
  return (await findSeats(world.db, call.id)).some(({ sessionId }) => sessionId === driver.sessionId);
}

/** To anybody but its two parties, a call does not exist. */
function withOwnCall<T>(
  world: World,
  driver: Driver,
  id: string,
  work: (world: World, call: StoredCall) => Promise<T>,
): Promise<T> {
  return transaction(world, async (world) => {
    const call = await lockOwnCall(world.db, id, driver.id);
    if (!call) throw new Refusal('not_found');
    return work(world, call);
  });
}

async function assertWelcome(world: World, callerId: string, calleeId: string): Promise<void> {
  const now = world.now();
  const since = new Date(now.getTime() - DECLINES.perMs);
  const nextToLapse = (await listDeclines(world.db, { callerId, calleeId }, since, now)).at(-DECLINES.count);
  if (!nextToLapse) return;
  throw new Refusal('too_fast', {
    message: 'They cannot talk right now. Send a message instead',
    retryAfter: Math.ceil((nextToLapse.getTime() - since.getTime()) / SECOND),
  });
}

async function ring(world: World, driver: Driver, calleeId: string, media: CallMedia): Promise<Admission | 'busy'> {
  const friends = await lockAsFriends(world.db, pairOf(driver.id, calleeId));
  const { hidden, unheard } = await findBlocks(world.db, driver.id, calleeId);
  if (!friends || hidden) throw new Refusal('not_friends', { message: 'You can only call friends' });
  if (!offersCalls(world)) throw new Refusal('calls_unavailable');
  await assertWelcome(world, driver.id, calleeId);
  const [id, startedAt] = [newId(), world.now()];
  const call: StoredCall = {
    id,
    callerId: driver.id,
    calleeId,
    media,
    state: 'ringing',
    startedAt,
    endedAt: null,
    unheard,
  };
  const seat = (userId: string, sessionId: string | null): Seat => ({
    callId: id,
    userId,
    sessionId,
    seenAt: startedAt,
  });
  const seated = await insertCall(world.db, call, [
    seat(driver.id, driver.sessionId),
    ...(unheard ? [] : [seat(calleeId, null)]),
  ]);
  if (!seated.includes(driver.id)) throw new Refusal('busy', { message: 'You are already on a call' });
  if (!unheard && !seated.includes(calleeId)) {
    await closeCall(world.db, id, 'missed', startedAt);
    await leaveNotice(world, [calleeId], { kind: 'missed_call', personId: driver.id });
    return 'busy';
  }
  await announceCall(world, call);
  return admission(world, driver, call);
}

/** A stranger, a blocker and an id that does not exist all give `not_friends`. */
export async function invite(world: World, driver: Driver, calleeId: string, media: CallMedia): Promise<Admission> {
  const outcome = await transaction(world, (world) => ring(world, driver, calleeId, media));
  // After the commit, which keeps the missed call.
  if (outcome === 'busy') throw new Refusal('busy');
  return outcome;
}

/** The device that answered may accept again: the first acknowledgement may have been lost on a weak signal. */
export function accept(world: World, driver: Driver, callId: string): Promise<Admission> {
  return withOwnCall(world, driver, callId, async (world, call) => {
    if (call.calleeId !== driver.id) throw new Refusal('not_found');
    if (await isSeated(world, driver, call)) return admission(world, driver, call);
    if (call.state !== 'ringing' || hasRungOut(world, call)) throw new Refusal('call_closed');
    await connectCall(world.db, { callId, userId: driver.id, sessionId: driver.sessionId, seenAt: world.now() });
    const connected: StoredCall = { ...call, state: 'connected' };
    await announceCall(world, connected);
    return admission(world, driver, connected);
  });
}

/** A late tap on a second device does not end the call that the first one took. */
export function decline(world: World, driver: Driver, callId: string): Promise<Call> {
  return withOwnCall(world, driver, callId, async (world, call) => {
    if (call.calleeId !== driver.id) throw new Refusal('not_found');
    if (call.state === 'connected') throw new Refusal('call_closed');
    return describeCall(world, await finishCall(world, call, 'declined'), driver.id);
  });
}

/** Any device of either party may hang up, and may do so twice. */
export function hangUp(world: World, driver: Driver, callId: string): Promise<Call> {
  return withOwnCall(world, driver, callId, async (world, call) => {
    const refused = call.state === 'ringing' && call.calleeId === driver.id;
    return describeCall(world, await finishCall(world, call, refused ? 'declined' : 'ended'), driver.id);
  });
}

export async function checkCall(world: World, driver: Driver, callId: string): Promise<EventOutput<'call:check'>> {
  const call = await findOwnCall(world.db, callId, driver.id);
  if (!call) throw new Refusal('not_found');
  if (await isSeated(world, driver, call)) return admission(world, driver, call);
  return { call: await describeCall(world, call, driver.id) };
}
