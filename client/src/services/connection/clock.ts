import { z } from 'zod';
import type { Device } from '../device/device';
import { defineStore, type Stores } from '../storage/stores';

const CLOCK = defineStore({
  name: 'clock',
  version: 1,
  schema: z.object({ serverTime: z.number(), offset: z.number() }),
  initial: { serverTime: 0, offset: 0 },
});

/** The server's time, since a phone's own may be wrong. */
export interface Clock {
  now(): number;
  /** A time that has surely come on the server, even if the phone's clock was changed since its last answer. */
  surelyPassed(): number;
  hear(serverTime: string): void;
}

export async function createClock(device: Device, stores: Stores): Promise<Clock> {
  const heard = await stores.open(CLOCK);
  let heardAt = device.uptime();
  const surelyPassed = (): number => heard.getState().serverTime + device.uptime() - heardAt;
  return {
    surelyPassed,
    now: () => Math.round(Math.max(device.now() + heard.getState().offset, surelyPassed())),
    hear(time) {
      const serverTime = Date.parse(time);
      heardAt = device.uptime();
      heard.setState({ serverTime, offset: serverTime - device.now() });
    },
  };
}
