import { emptyReplica, type Me } from '@tds/contract';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { createComposer, type Composer } from '../activities/composer';
import { createPublishing, type Publish } from '../activities/publishing';
import { createCallMachine, type CallMachine } from '../calls/machine';
import { CHAT_DRAFTS } from '../chat/drafts';
import { createOutbox, type Outbox } from '../chat/outbox';
import { createReading, type Reading } from '../chat/reading';
import type { ApiError } from '../connection/api-error';
import { createClock } from '../connection/clock';
import { createSocket } from '../connection/socket';
import type { Device } from '../device/device';
import { createIntents, type Intents } from '../intents/intents';
import { createReporter, type Reporter } from '../location/reporter';
import { createSafeguards, type Safeguards } from '../location/safeguards';
import { createSensor, type Sensor } from '../location/sensor';
import { MAP_MEMORY } from '../map/memory';
import { localPushGateway, type PushGateway } from '../notices/push';
import { CHANGES_SHOWN } from '../notices/shown';
import { followServer } from '../replica/following';
import { createReplica } from '../replica/replica';
import { firstReleaseReplica, handOverFirstRelease } from '../storage/first-release';
import { createStores, defineStore } from '../storage/stores';
import { createVisit, type Core } from './core';

/** `locationStepDue` is true from Profile Setup until Location Permission is done. */
const ONBOARDING = defineStore({
  name: 'preferences',
  version: 0,
  schema: z.object({ locationStepDue: z.boolean() }),
  initial: { locationStepDue: false },
});

/** All that lives as long as a sign-in. */
export interface Session extends Core {
  intents: Intents;
  outbox: Outbox;
  reading: Reading;
  chatDrafts: StoreApi<typeof CHAT_DRAFTS.initial>;
  mapMemory: StoreApi<typeof MAP_MEMORY.initial>;
  changesShown: StoreApi<typeof CHANGES_SHOWN.initial>;
  composer: Composer;
  publish: Publish;
  safeguards: Safeguards;
  sensor: Sensor;
  /** Runs only once onboarding is done. */
  reporter: Reporter;
  calls: CallMachine;
  push: PushGateway;
  onboarding: StoreApi<{ locationStepDue: boolean }>;
  /** Stops everything. What is stored stays. */
  close(): Promise<void>;
}

interface SignIn {
  token: string;
  /** Known right after signing in. */
  user?: Me;
  /** The server no longer takes the token. */
  onExpired(): void;
}

async function createCore(device: Device, { token, user, onExpired }: SignIn): Promise<Core> {
  function onRefusal({ code }: ApiError): void {
    if (code === 'not_signed_in') onExpired();
    else if (code === 'suspended' && replica.state.getState().held?.me.status !== code) void replica.catchUp();
  }
  const visit = createVisit(device, { token, onRefusal });
  const stores = createStores(device.storage);
  const clock = await createClock(device, stores);
  const first = user
    ? { held: emptyReplica(user), asOf: null }
    : await firstReleaseReplica(device.storage).catch(() => undefined);
  const replica = await createReplica(visit.api, stores, clock, first);
  return { ...visit, stores, clock, replica, socket: createSocket(device, { token, onRefusal }) };
}

/** Resolves once the phone's storage has been read. It waits for no answer from the server. */
export async function openSession(device: Device, signIn: SignIn): Promise<Session> {
  const core = await createCore(device, signIn);
  const intents = await createIntents(core);
  await handOverFirstRelease(device.storage, intents);
  const safeguards = createSafeguards(core, intents);
  const [outbox, reading, composer, sensor, chatDrafts, mapMemory, changesShown, onboarding] = await Promise.all([
    createOutbox(core),
    createReading(core),
    createComposer(core, intents),
    createSensor(core, intents, safeguards),
    core.stores.open(CHAT_DRAFTS),
    core.stores.open(MAP_MEMORY),
    core.stores.open(CHANGES_SHOWN),
    core.stores.open(ONBOARDING),
  ]);
  // Written anew, without what has been handed over.
  onboarding.setState({});
  composer.drafts.setState({});
  const reporter = await createReporter(core, { intents, sensor, safeguards });
  const publish = createPublishing(core, intents, composer, sensor);
  const calls = createCallMachine(core.socket, device.calls);
  const push = localPushGateway(core);
  await push.register();

  // The call comes first, since it hangs up over the socket.
  const stops = [
    calls.run(),
    ...followServer(core),
    device.onForeground(core.stores.takeUpUnsent),
    intents.run(),
    ...outbox.run(),
    ...reading.run(),
    core.socket.run(),
  ];
  async function close(): Promise<void> {
    for (const stop of stops) stop();
    core.queries.client.clear();
    await Promise.all([push.unregister(), core.stores.close()]);
  }

  const location = { safeguards, sensor, reporter };
  return {
    ...core,
    ...location,
    intents,
    outbox,
    reading,
    chatDrafts,
    mapMemory,
    changesShown,
    composer,
    publish,
    calls,
    push,
    onboarding,
    close,
  };
}
