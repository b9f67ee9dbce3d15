import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValues } from '../device/device';

export interface StoreKind<T> {
  name: string;
  /** Raise it with any change that `schema` cannot read from what is stored, and give `upgrade`. */
  version: number;
  schema: z.ZodType<T>;
  initial: T;
  upgrade?(state: unknown, from: number): unknown;
  /** The least time between two writes, for a store that is large and changes often. */
  restMs?: number;
}

/** State that survives a restart. Read it in React with zustand's `useStore`. */
export interface Stored<T> extends StoreApi<T> {
  /** Resolves once the present state is written, or cannot be. */
  saved(): Promise<void>;
}

export interface Stores {
  open<T extends object>(kind: StoreKind<T>): Promise<Stored<T>>;
  /** Waits for the writes under way. Nothing is written afterwards. */
  close(): Promise<void>;
}

const Envelope = z.object({ state: z.unknown(), version: z.int() });

export function defineStore<T extends object>(kind: StoreKind<T> & { initial: NoInfer<T> }): StoreKind<T> {
  return kind;
}

/** Undefined for what is missing or unreadable. */
export async function readStored<T>(storage: KeyValues, kind: Omit<StoreKind<T>, 'initial'>): Promise<T | undefined> {
  try {
    const { state, version } = Envelope.parse(JSON.parse((await storage.get(kind.name)) ?? ''));
    return kind.schema.parse(version < kind.version ? kind.upgrade?.(state, version) : state);
  } catch {
    return undefined;
  }
}

export function createStores(storage: KeyValues): Stores {
  const writes = new Set<Promise<void>>();
  let closed = false;

  async function open<T extends object>(kind: StoreKind<T>): Promise<Stored<T>> {
    const found = await readStored(storage, kind);
    const store = createStore(() => found ?? kind.initial);
    let [written, rested] = [Promise.resolve(), Promise.resolve()];
    let due = false;

    async function write(): Promise<void> {
      due = false;
      if (closed) return;
      const text = JSON.stringify({ state: store.getState(), version: kind.version });
      // With its storage full, the app still works until it is closed.
      const writing = storage.set(kind.name, text).catch(() => {});
      writes.add(writing);
      await writing;
      writes.delete(writing);
    }

    store.subscribe(() => {
      if (due) return;
      due = true;
      written = rested.then(write);
      rested = kind.restMs ? written.then(() => new Promise((resolve) => setTimeout(resolve, kind.restMs))) : written;
    });
    return Object.assign(store, { saved: () => written });
  }

  return {
    open,
    async close() {
      closed = true;
      await Promise.all(writes);
    },
  };
}
