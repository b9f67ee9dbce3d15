import type { Device } from './device';

/** It need only differ from this driver's others, and a browser has no `randomUUID` on plain HTTP. */
export function newClientId(device: Device): string {
  return [device.random(), device.random(), device.random()].map((part) => part.toString(36).slice(2, 8)).join('');
}
