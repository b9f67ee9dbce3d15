import { CALL_ABSENCE, DAY, MINUTE, RING_TIME, type CallState } from '@tds/contract';
import {
  closeCall,
  deleteCallsBefore,
  findActiveCall,
  listSeatedSessions,
  lockOverdueCall,
  stampSeats,
  type StoredCall,
} from '../../database/calls/calls';
import { leaveNotice } from '../notices/notices';
import { transaction, type World } from '../world';
import { announceCall } from './announcing';

const RECORD_LIFETIME = 30 * DAY;

type Outcome = Exclude<CallState, 'ringing' | 'connected'>;

const ago = (world: World, ms: number): Date => new Date(world.now().getTime() - ms);

export function hasRungOut(world: World, call: StoredCall): boolean {
  return call.state === 'ringing' && call.startedAt <= ago(world, RING_TIME);
}

async function close(world: World, call: StoredCall, state: Outcome): Promise<StoredCall> {
  const closed = { ...call, state, endedAt: world.now() };
  if (await closeCall(world.db, call.id, state, closed.endedAt)) await announceCall(world, closed);
  return closed;
}

/** The caller holds the call's lock. A callee who neither answered nor declined gets a notice. */
export async function finishCall(world: World, call: StoredCall, state: Outcome): Promise<StoredCall> {
  if (call.endedAt) return call;
  const closed = await close(world, call, state);
  if (call.state === 'ringing' && state !== 'declined')
    await leaveNotice(world, [call.calleeId], { kind: 'missed_call', personId: call.callerId });
  return closed;
}

/** Ends a driver's call, or with `otherId` only one with that driver. It looks like any other hang-up. */
export async function cutCall(world: World, userId: string, otherId = userId): Promise<void> {
  const call = await findActiveCall(world.db, userId);
  if (call && [call.callerId, call.calleeId].includes(otherId)) await close(world, call, 'ended');
}

async function finishNextOverdue(world: World): Promise<boolean> {
  const call = await lockOverdueCall(world.db, {
    rungSince: ago(world, RING_TIME),
    seenBy: ago(world, CALL_ABSENCE),
    future: ago(world, -MINUTE),
  });
  if (call) await finishCall(world, call, hasRungOut(world, call) ? 'missed' : 'ended');
  return call !== undefined;
}

/** Each process vouches for the devices whose sockets it holds. Any process may then end a call, and only one does. */
export async function sweepCalls(world: World): Promise<void> {
  const seated = await listSeatedSessions(world.db);
  const present = seated.filter((sessionId) => world.fanout.holds(sessionId));
  await stampSeats(world.db, present, world.now());
  let more = seated.length > 0;
  while (more) more = await transaction(world, finishNextOverdue);
}

export function dropOldCalls(world: World): Promise<void> {
  return deleteCallsBefore(world.db, ago(world, RECORD_LIFETIME));
}
