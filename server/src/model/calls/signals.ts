import { MAX_SIGNAL_CHARACTERS, type SignalData } from '@tds/contract';
import { findOwnCall, findSeats } from '../../database/calls/calls';
import { Refusal } from '../../utils/refusal';
import type { Driver } from '../accounts/account';
import type { World } from '../world';
import { withoutAddresses } from './scrubbing';

/** Passes only between the device that called and the device that answered. */
export async function passSignal(world: World, driver: Driver, callId: string, sent: SignalData): Promise<void> {
  if (JSON.stringify(sent).length > MAX_SIGNAL_CHARACTERS) throw new Refusal('too_large');
  const seats = await findSeats(world.db, callId);
  const own = seats.find(({ sessionId }) => sessionId === driver.sessionId);
  const peerSession = seats.find((seat) => seat !== own)?.sessionId;
  if (!own || !peerSession) {
    if (!(await findOwnCall(world.db, callId, driver.id))) throw new Refusal('not_found');
    throw new Refusal('call_closed', { message: 'This device is not in a connected call' });
  }
  const data = world.settings.TURN_URL.length > 0 ? withoutAddresses(sent) : sent;
  if (data !== undefined) world.fanout.send([peerSession], 'call:signal', { callId, data });
}
