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
  /** It holds what waits to be sent, which a second browser tab must add to, and not write over. */
  unsent?: boolean;
}

/** State that survives a restart. Read it in React with zustand's `useStore`. */
export interface Stored<T> extends StoreApi<T> {
  /** Resolves once the present state is written, or cannot be. */
  saved(): Promise<void>;
}

export interface Stores {
  open<T extends object>(kind: StoreKind<T>): Promise<Stored<T>>;
  /** Takes up what is unsent as another tab has left it. */
  takeUpUnsent(): void;
  /** Waits for the writes under way. Nothing is written afterwards. */
  close(): Promise<void>;
}

const Envelope = z.object({ state: z.unknown(), version: z.int() });

export function defineStore<T extends object>(kind: StoreKind<T> & { initial: NoInfer<T> }): StoreKind<T> {
  return kind;
}

/** Undefined for what is missing or unreadable. */
function parse<T>(text: string | null, kind: Omit<StoreKind<T>, 'initial'>): T | undefined {
  try {
    const { state, version } = Envelope.parse(JSON.parse(text ?? ''));
    return kind.schema.parse(version < kind.version ? kind.upgrade?.(state, version) : state);
  } catch {
    return undefined;
  }
}

const read = (storage: KeyValues, name: string): Promise<string | null> => storage.get(name).catch(() => null);

export async function readStored<T>(storage: KeyValues, kind: Omit<StoreKind<T>, 'initial'>): Promise<T | undefined> {
  return parse(await read(storage, kind.name), kind);
}

export function createStores(storage: KeyValues): Stores {
  const writes = new Set<Promise<void>>();
  const rereads: (() => Promise<void>)[] = [];
  let closed = false;

  async function open<T extends object>(kind: StoreKind<T>): Promise<Stored<T>> {
    let known = await read(storage, kind.name);
    const store = createStore(() => parse(known, kind) ?? kind.initial);
    let [written, rested] = [Promise.resolve(), Promise.resolve()];
    let due = false;

    async function reread(): Promise<void> {
      await written;
      const before = store.getState();
      const text = await read(storage, kind.name);
      if (text !== known && store.getState() === before) store.setState(parse(text, kind) ?? before, true);
    }
    if (kind.unsent) rereads.push(reread);

    async function write(): Promise<void> {
      due = false;
      if (closed) return;
      const text = JSON.stringify({ state: store.getState(), version: kind.version });
      // With its storage full, the app still works until it is closed.
      const writing = storage.set(kind.name, text).then(
        () => void (known = text),
        () => {},
      );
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
    takeUpUnsent: () => rereads.forEach((reread) => void reread()),
    async close() {
      closed = true;
      await Promise.all(writes);
    },
  };
}
