import { emptyReplica, MOST_OPEN_CHATS, tagsOf, withChanges, type Replica } from '@tds/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../connection/api';
import type { ApiError } from '../connection/api-error';
import { createBackoff } from '../connection/backoff';
import type { Clock } from '../connection/clock';
import type { Stop } from '../device/device';
import type { Stores } from '../storage/stores';
import { openKept, type Kept } from './keeping';

/** Applying one twice, or to a replica that already has its change, must make no difference. */
export type Amendment = (replica: Replica) => Replica;

export interface ReplicaState extends Kept {
  /** Why the last try to catch up failed. */
  failure: ApiError | null;
}

/** The phone's copy of what is the driver's own. */
export interface OwnReplica {
  state: StoreApi<ReplicaState>;
  /** Shows at once what an answer or a push has told. */
  amend(amendment: Amendment): void;
  /** Resolves to whether the replica now has all that was true on the server at the call. Calls share requests. */
  catchUp(): Promise<boolean>;
  /** The same, but gives up a request that may be stuck on a link that has gone. */
  catchUpAfresh(): Promise<boolean>;
  onCaughtUp(listener: () => void): Stop;
  /** Holds a conversation that may not be among the latest, for as long as it is open. */
  include(conversationId: string): Stop;
  stop: Stop;
}

export async function createReplica(api: Api, stores: Stores, clock: Clock, first?: Kept): Promise<OwnReplica> {
  const [kept, keep] = await openKept(stores);
  const state = createStore<ReplicaState>(() => ({ ...kept, failure: null }));
  state.subscribe(({ held, asOf }) => held && keep({ held, asOf }));
  if (first && !kept.held) state.setState(first);

  const listeners = new Set<() => void>();
  const openChats: string[] = [];
  const retry = createBackoff(catchUp);
  let request: { abort: AbortController; amendments: Amendment[] } | undefined;
  let last = Promise.resolve(true);
  let next: Promise<boolean> | undefined;
  let stopped = false;

  async function ask(): Promise<boolean> {
    next = undefined;
    if (stopped) return false;
    const { held } = state.getState();
    const { abort, amendments } = (request = { abort: new AbortController(), amendments: [] as Amendment[] });
    try {
      const query = { have: held && tagsOf(held), open: openChats.slice(-MOST_OPEN_CHATS).join() || undefined };
      const changes = await api.catchUp({ query, signal: abort.signal });
      const current = withChanges(held ?? emptyReplica(changes.changed.me!), changes);
      clock.hear(changes.now);
      retry.reset();
      // The answer may be older than what has been heard since it was asked for.
      const amended = amendments.reduce((replica, amendment) => amendment(replica), current);
      state.setState({ held: amended, asOf: clock.now(), failure: null });
    } catch (error) {
      if (abort.signal.aborted) return false;
      state.setState({ failure: error as ApiError });
      retry.later((error as ApiError).retryAfter);
      return false;
    } finally {
      request = undefined;
    }
    for (const listener of listeners) listener();
    return true;
  }

  function catchUp(): Promise<boolean> {
    return (next ??= last = last.then(ask, ask));
  }

  return {
    state,
    catchUp,
    catchUpAfresh() {
      request?.abort.abort();
      return catchUp();
    },
    amend(amendment) {
      const { held } = state.getState();
      request?.amendments.push(amendment);
      if (held) state.setState({ held: amendment(held) });
    },
    onCaughtUp(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    include(id) {
      openChats.push(id);
      return () => void openChats.splice(openChats.indexOf(id), 1);
    },
    stop() {
      stopped = true;
      request?.abort.abort();
      retry.reset();
    },
  };
}
