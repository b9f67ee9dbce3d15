import { HOUR, SECOND } from '@tds/contract';
import { recallActiveCall } from '../model/calls/announcing';
import { dropOldCalls, sweepCalls } from '../model/calls/ending';
import { accept, checkCall, decline, hangUp, invite, offersCalls } from '../model/calls/ringing';
import { passSignal } from '../model/calls/signals';
import type { Controller } from './wiring';

export const callsController: Controller = ({ settings, log, event, connected, job }) => {
  if (!offersCalls({ settings }))
    log.warn('Calls are off. Set TURN_URL and TURN_SECRET to your coturn: see docs/calls.md');

  event('call:invite', (world, driver, { calleeId, media }) => invite(world, driver, calleeId, media));
  event('call:accept', (world, driver, { callId }) => accept(world, driver, callId));
  event('call:decline', async (world, driver, { callId }) => ({ call: await decline(world, driver, callId) }));
  event('call:end', async (world, driver, { callId }) => ({ call: await hangUp(world, driver, callId) }));
  event('call:check', (world, driver, { callId }) => checkCall(world, driver, callId));
  event('call:signal', async (world, driver, { callId, data }) => {
    await passSignal(world, driver, callId, data);
    return {};
  });

  connected(recallActiveCall);
  job(sweepCalls, SECOND);
  job(dropOldCalls, HOUR);
};
