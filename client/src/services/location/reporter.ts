import { MINUTE, REPORT_INTERVAL } from '@tds/contract';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stop } from '../device/device';
import type { Intents } from '../intents/intents';
import type { Core } from '../session/core';
import { defineStore } from '../storage/stores';
import type { Safeguards } from './safeguards';
import type { NoPosition, Sensor } from './sensor';

/** More often than points are sent, so that a private place or a lost permission is noticed soon. */
const CHECK_INTERVAL = MINUTE;

/** When the server last stored a point from this device. */
const SENT = defineStore({
  name: 'location-sent',
  version: 0,
  schema: z.object({ at: z.number() }),
  initial: { at: 0 },
});

export type Standing = 'checking' | 'located' | 'private' | 'lacking' | NoPosition;

export interface Reporting {
  standing: Standing;
  /** A point was due and the server does not have it. It is tried again within a minute. */
  behind: boolean;
}

/** The phone is sending no point, by the driver's own choice. */
export function isPaused(standing: Standing): boolean {
  return ['denied', 'off', 'private', 'lacking'].includes(standing);
}

export interface Reporter {
  state: StoreApi<Reporting>;
  /** Brings the server in line with where the phone is. */
  check(): Promise<void>;
  run(): Stop;
}

export async function createReporter(
  { device, stores, replica, clock }: Core,
  { intents, sensor, safeguards }: { intents: Intents; sensor: Sensor; safeguards: Safeguards },
): Promise<Reporter> {
  const sent = await stores.open(SENT);
  const state = createStore<Reporting>(() => ({ standing: 'checking', behind: false }));
  const turn = new Mutex();
  let running = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** What the last look that had an answer found. Cleared at the start and on each return to the foreground. */
  let last: Standing | undefined;

  intents.onOutcome('reportLocation', ({ done }) => {
    if (done) sent.setState({ at: clock.now() });
    state.setState({ behind: !done });
  });

  function isDue(): boolean {
    const underWay = intents.state.getState().pending.some(({ kind }) => kind === 'reportLocation');
    // The absolute value, so that a clock set far back does not stop the reports.
    return !underWay && Math.abs(clock.now() - sent.getState().at) >= REPORT_INTERVAL;
  }

  /** A point goes only after a waiting "Hide me", and with word of any private place that another device has added. */
  async function mayReport(): Promise<boolean> {
    return (await intents.resolve('visibility')) && (await replica.catchUp());
  }

  async function look(): Promise<void> {
    if (!running || !device.inForeground()) return;
    safeguards.share();
    const clearance = isDue() ? mayReport() : undefined;
    const reading = await sensor.read('fresh', clearance);
    if (!running) return;
    const standing = typeof reading === 'string' ? reading : 'located';
    // Whatever this device remembers, the server may hold a point. But to withdraw one on every look, or on word from
    // the server, would be to fight a device that is out on the road.
    const entered = !last || (standing !== last && standing !== 'lacking');
    if (isPaused(standing) && entered) void intents.ask('withdrawLocation', {});
    if (standing !== 'unavailable') last = standing;
    state.setState({ standing });
    if (!clearance || typeof reading === 'string') return;
    if (!(await clearance)) state.setState({ behind: true });
    else if (isDue() && device.inForeground()) void intents.ask('reportLocation', reading.centre);
  }

  async function check(): Promise<void> {
    await turn.runExclusive(look);
    const untilDue = sent.getState().at + REPORT_INTERVAL - clock.now();
    clearTimeout(timer);
    if (running) timer = setTimeout(check, untilDue > 0 ? Math.min(untilDue, CHECK_INTERVAL) : CHECK_INTERVAL);
  }

  function arrive(): void {
    last = undefined;
    void check();
  }

  return {
    state,
    check,
    run() {
      running = true;
      const stops = [
        device.onForeground(arrive),
        replica.state.subscribe(
          ({ failure }, before) => !failure && before.failure && state.getState().behind && check(),
        ),
      ];
      arrive();
      return () => {
        running = false;
        clearTimeout(timer);
        for (const stop of stops) stop();
      };
    },
  };
}
