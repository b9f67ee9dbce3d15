import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished, vi } from 'vitest';
import { privacyStatus } from '@/services/location/status';
import { createGate } from '@/services/session/gate';
import { testDevice } from '../../../client/testing/device';
import { openSession } from '../../../server/src/model/accounts/sign-in';
import { badLink } from './link';

export const soon = (check) => vi.waitFor(check, { timeout: 30_000, interval: 5 });

/** Gives the function that picks one of a list, the same way for the same seed. */
export function picker(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 5000 });
  let taken = 0;
  return (list) => list[numbers[taken++ % numbers.length] % list.length];
}

/** The app's own services, signed in as `driver` on a phone in memory, over a link of its own to a real server. */
export async function appOf(server, driver, own = {}) {
  const link = await badLink(server);
  // The server's clock stands still until a test moves it, and so does the phone's.
  const uptime = () => server.time.getTime();
  const device = testDevice({ serverUrl: link.url, uptime, now: () => uptime() + device.clockAheadMs, ...own });
  let stops = [];

  async function quit() {
    for (const stop of stops.splice(0)) await stop();
  }

  async function start(signIn?) {
    await quit();
    const gate = createGate(device);
    stops = [gate.open()];
    await soon(() => expect(gate.state.getState().visit).toBeDefined());
    if (signIn) await gate.enter(await openSession(server.world, driver.email));
    const { session } = gate.state.getState();
    if (device.at) stops.unshift(session.reporter.run());
    session.feedback.shown.subscribe(({ question, toast }, before) => {
      if (toast !== before.toast) app.toasts.push(toast.message);
      if (question && question !== before.question) queueMicrotask(() => question.answer(true));
    });
    Object.assign(app, session, { gate, session });
  }

  const app: any = {
    link,
    /** Every question is answered with yes. */
    toasts: [],
    restart: () => start(),
    signIn: () => start(true),
    held: () => app.replica.state.getState().held,
    pending: () => app.intents.state.getState().pending,
    draft: () => app.composer.drafts.getState().draft,
    isConnected: () => app.socket.link.getState().connected,
    status: () =>
      privacyStatus(app.held().me, app.reporter.state.getState().standing, app.pending(), app.clock.surelyPassed()),
    /** Waits until it has made no request for a moment. */
    async quiet() {
      await soon(async () => {
        const count = link.requests.length;
        await sleep(25);
        expect([link.requests.slice(count), link.isIdle()]).toEqual([[], true]);
      });
    },
    /** Waits until a change has had no answer. */
    inDoubt: () => soon(() => expect(app.pending().at(-1)?.phase).toMatch(/checking|waiting/)),
    /** Mends the link, and waits until the app has caught up by itself and knows every outcome. */
    async recover() {
      Object.assign(link, { down: false, fate: () => undefined }).releasePushes();
      let caughtUp = false;
      app.socket.onConnect(() => app.replica.onCaughtUp(() => (caughtUp = true)));
      device.setSignal(true);
      await soon(() =>
        expect([app.isConnected(), app.replica.state.getState().failure, caughtUp]).toEqual([true, null, true]),
      );
      await soon(() =>
        expect([app.pending(), app.outbox.state.getState().unsent.filter(({ refusal }) => !refusal)]).toEqual([[], []]),
      );
      await app.quiet();
    },
  };
  onTestFinished(quit);
  await start(true);
  await soon(() => expect([app.isConnected(), app.replica.state.getState().asOf]).toEqual([true, expect.any(Number)]));
  await app.quiet();
  return app;
}
