import { HOUR } from '@tds/contract';
import { z } from 'zod';
import type { Device } from '../device/device';
import { DEVICE_KEYS } from '../session/gate';
import { readStored } from '../storage/stores';

const WAITS = HOUR;

/** The screens to which a shared link or a mail leads. */
const LINKED = /\/(link#key=[\w-]+|activity\/[\w-]+|notices$)/;

const Waiting = z.object({ path: z.string(), since: z.number() });
/** A link that was opened before its screen could be shown. Every tab of a browser sees it. */
export type Waiting = z.infer<typeof Waiting>;

const WAITING = { name: `${DEVICE_KEYS}waiting-link`, version: 0, schema: Waiting };

/** A clock that was set back gives no extra time. */
export function timeLeft(device: Device, { since }: Waiting): number {
  const age = device.now() - since;
  return age < 0 ? 0 : Math.max(0, WAITS - age);
}

/** Undefined for an address that holds no key. Whatever a messenger has added after the key is left out. */
export function keyIn(address: string): string | undefined {
  return /#key=([\w-]+)/.exec(address)?.[1];
}

/** False for an address that is no such link. */
export async function keepLink(device: Device, address: string): Promise<boolean> {
  const path = LINKED.exec(address)?.[0];
  const state = { path, since: device.now() };
  if (path) await device.storage.set(WAITING.name, JSON.stringify({ state, version: WAITING.version }));
  return path !== undefined;
}

export function dropLink(device: Device): Promise<void> {
  return device.storage.remove(WAITING.name);
}

export async function waitingLink(device: Device): Promise<Waiting | null> {
  const waiting = await readStored(device.storage, WAITING);
  if (!waiting || timeLeft(device, waiting) > 0) return waiting ?? null;
  await dropLink(device);
  return null;
}
