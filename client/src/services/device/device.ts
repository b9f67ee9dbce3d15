import type { Point } from '@tds/contract';
import type { CallDevices } from '../calls/view';

export type Stop = () => void;

export interface KeyValues {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Vault extends KeyValues {
  /** False in a browser, where whoever uses it next can read what is left. */
  sealed: boolean;
  /** Tells of a change that another tab has made. */
  onChange(key: string, listener: () => void): Stop;
}

/** An exact position, which is somewhere within `errorKm` of the point. */
export interface Fix extends Point {
  errorKm: number;
}

/** `off` is location switched off for the whole phone. */
export type LocationAccess = 'granted' | 'denied' | 'off';

export interface Positioning {
  /** Never prompts. */
  access(): Promise<LocationAccess>;
  /** Shows the system's prompt, if the system still allows one. */
  ask(): Promise<LocationAccess>;
  fix(age: 'fresh' | 'recent'): Promise<Fix | null>;
}

/** All that the services need of the phone or the browser. Tests run them on devices of their own. */
export interface Device {
  serverUrl: string;
  storage: KeyValues & { keys(): Promise<readonly string[]> };
  vault: Vault;
  positioning: Positioning;
  calls: CallDevices;
  /** The phone's own clock, which may be wrong. */
  now(): number;
  /** Milliseconds that no setting of the clock changes. They may stand still while the phone sleeps. */
  uptime(): number;
  /** Unguessable, from 0 up to 1. */
  random(): number;
  /** A picked file, as `FormData` takes it. */
  fileAt(uri: string): Promise<Blob>;
  inForeground(): boolean;
  onForeground(listener: () => void): Stop;
  /** False only when the phone knows that it has no network. */
  hasSignal(): boolean;
  onSignal(listener: (hasSignal: boolean) => void): Stop;
}
