import type { Call } from '@tds/contract';
import { findActiveCall, findParties, type StoredCall } from '../../database/calls/calls';
import { nameCard } from '../accounts/account';
import type { World } from '../world';

export async function describeCall(world: World, call: StoredCall, viewerId: string): Promise<Call> {
  const other = call.endedAt ? undefined : (await findParties(world.db, call)).find(({ id }) => id !== viewerId);
  const { id, callerId, calleeId, media, state } = call;
  return {
    id,
    callerId,
    calleeId,
    media,
    state,
    startedAt: call.startedAt.toISOString(),
    endedAt: call.endedAt?.toISOString() ?? null,
    person: other ? nameCard(world, other) : null,
  };
}

async function tell(world: World, call: StoredCall, viewerId: string, room: string): Promise<void> {
  const rings = call.state === 'ringing' && viewerId === call.calleeId;
  world.fanout.send([room], rings ? 'call:incoming' : 'call:state', await describeCall(world, call, viewerId));
}

/** Every device of both parties hears it, so the others stop ringing when one answers. */
export async function announceCall(world: World, call: StoredCall): Promise<void> {
  await tell(world, call, call.callerId, call.callerId);
  if (!call.unheard) await tell(world, call, call.calleeId, call.calleeId);
}

/** For a device that has just connected. */
export async function recallActiveCall(world: World, device: { id: string; sessionId: string }): Promise<void> {
  const call = await findActiveCall(world.db, device.id);
  if (call) await tell(world, call, device.id, device.sessionId);
}
