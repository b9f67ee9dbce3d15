import type { Me, Point } from '@tds/contract';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { i18next } from '@/locales';
import type { Device } from '../device/device';
import { forgetSafeguards } from '../location/safeguards';
import { createVisit, type Visit } from './core';
import { openSession, type Session } from './session';

const TOKEN = 'token';
const INSTALLED = 'installed';
/** Keys that start with this belong to the device, and outlive a sign-in and a sign-out. */
export const DEVICE_KEYS = 'device.';

/** Who is at the phone: nobody yet, a visitor, or a signed-in driver. `turn` rises with each change. */
export interface Presence {
  visit?: Visit;
  session?: Session;
  turn: number;
}

/** Makes the session at sign-in, and throws it away whole at its end. */
export interface Gate {
  state: StoreApi<Presence>;
  /** Reads the stored sign-in, and follows other tabs. Returns the function that stops. */
  open(): () => Promise<void>;
  /** `parkedAt` is the demo's stand-in for the sensor. */
  enter(signedIn: { token: string; user: Me; parkedAt?: Point }): Promise<void>;
  /** Forgets the session on this device. */
  leave(session: Session): Promise<void>;
}

export function createGate(device: Device): Gate {
  const { storage, vault } = device;
  const state = createStore<Presence>(() => ({ turn: 0 }));
  const turns = new Mutex();

  function show(session?: Session): Visit {
    const visit = session ?? createVisit(device);
    state.setState(({ turn }) => ({ visit, session, turn: turn + 1 }));
    return visit;
  }

  async function start(token: string, user?: Me): Promise<Session> {
    const session: Session = await openSession(device, { token, user, onExpired: () => void leave(session) });
    session.intents.onOutcome('deleteAccount', ({ done }) => done && leave(session, true));
    return session;
  }

  async function wipe(): Promise<void> {
    const keys = (await storage.keys()).filter((key) => key !== INSTALLED && !key.startsWith(DEVICE_KEYS));
    await Promise.all(keys.map(storage.remove));
  }

  /** If the answer to a deletion was lost, the end of the session is all that tells of it. */
  function leave(session: Session, deleted = isDeleting(session)): Promise<void> {
    return turns.runExclusive(async () => {
      if (state.getState().session !== session) return;
      const accountId = session.replica.state.getState().held?.me.id;
      await session.close();
      // A phone's key store keeps private places for the next sign-in. A browser would leave them readable.
      const forgotten = accountId && (deleted || !vault.sealed) && forgetSafeguards(vault, accountId);
      await Promise.allSettled([vault.remove(TOKEN), wipe(), forgotten]);
      const { feedback } = show();
      if (deleted) feedback.toast(i18next.t('safety.deletion.done'));
    });
  }

  async function storedToken(): Promise<string | null> {
    // The iOS keychain outlives the app, and a reinstall should start signed out.
    if (!(await storage.get(INSTALLED))) await vault.remove(TOKEN);
    await storage.set(INSTALLED, 'yes');
    return vault.get(TOKEN);
  }

  /** A key store that cannot be read leads to sign-in. The app would otherwise never get past its start. */
  function restore(): Promise<void> {
    return turns.runExclusive(async () => {
      const { session } = state.getState();
      await session?.close();
      const token = await storedToken().catch(() => null);
      // This tab may have written after the one that signed out had wiped.
      if (session && !token) await wipe();
      show(token ? await start(token) : undefined);
    });
  }

  return {
    state,
    leave: (session) => leave(session, false),
    open() {
      void restore();
      const stop = vault.onChange(TOKEN, restore);
      return () => {
        stop();
        return turns.runExclusive(() => state.getState().session?.close());
      };
    },
    enter: ({ token, user, parkedAt }) =>
      turns.runExclusive(async () => {
        await state.getState().session?.close();
        await wipe();
        await vault.set(TOKEN, token);
        const session = await start(token, user);
        if (parkedAt) session.sensor.parkAtSample(parkedAt);
        show(session);
      }),
  };
}

function isDeleting({ intents }: Session): boolean {
  return intents.state.getState().pending.some(({ kind }) => kind === 'deleteAccount');
}
