import { HOUR, SECOND } from '@tds/contract';
import { recallActiveCall } from '../model/calls/announcing';
import { dropOldCalls, sweepCalls } from '../model/calls/ending';
import { accept, checkCall, decline, hangUp, invite, offersCalls } from '../model/calls/ringing';
import { passSignal } from '../model/calls/signals';
import type { Controller } from './wiring';

export const callsController: Controller = ({ world, event, connected, job }) => {
  if (!offersCalls(world))
    world.log.warn('Calls are off. Set TURN_URL and TURN_SECRET to your coturn: see docs/calls.md');

  event('call:invite', (driver, { calleeId, media }) => invite(world, driver, calleeId, media));
  event('call:accept', (driver, { callId }) => accept(world, driver, callId));
  event('call:decline', async (driver, { callId }) => ({ call: await decline(world, driver, callId) }));
  event('call:end', async (driver, { callId }) => ({ call: await hangUp(world, driver, callId) }));
  event('call:check', (driver, { callId }) => checkCall(world, driver, callId));
  event('call:signal', async (driver, { callId, data }) => {
    await passSignal(world, driver, callId, data);
    return {};
  });

  connected((device) => recallActiveCall(world, device));
  job(() => sweepCalls(world), SECOND);
  job(() => dropOldCalls(world), HOUR);
};
