import { SECOND, type Replica } from '@tds/contract';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useSession } from '@/context/session';
import type { ApiError } from '@/services/connection/api-error';

/** What `Remote` shows. */
export interface Loading<T> {
  data: T | undefined;
  error: ApiError | null;
  refetch(): unknown;
  /** Given while there is no connection: when `data` was last current. */
  asOf?: number;
}

/** A part of the replica, for screens that open only once there is one. */
export function useReplica<T>(select: (replica: Replica) => T): T {
  return useStore(
    useSession().replica.state,
    useShallow(({ held }) => select(held!)),
  );
}

/** Connecting takes a moment on a weak signal. */
const PATIENCE = 3 * SECOND;

/** When the replica was last current, or undefined while it is. */
export function useAge(): number | undefined {
  const { replica, socket, device } = useSession();
  const { connected } = useStore(socket.link);
  const asOf = useStore(replica.state, (state) => state.asOf);
  const failed = useStore(replica.state, (state) => state.failure !== null);
  const [away, setAway] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAway(!connected), connected || !device.hasSignal() ? 0 : PATIENCE);
    return () => clearTimeout(timer);
  }, [connected, device]);
  return ((away || failed) && asOf) || undefined;
}

/** A part of the replica with its age, which is loading only until the first connection. */
export function useHeld<T>(select: (replica: Replica) => T): Loading<T> {
  const { replica } = useSession();
  const data = useReplica(select);
  const asOf = useAge();
  const known = useStore(replica.state, (state) => state.asOf !== null);
  const error = useStore(replica.state, (state) => (state.asOf === null ? state.failure : null));
  return { data: known ? data : undefined, error, asOf, refetch: replica.catchUpAfresh };
}
