import type { Pushes, PushName } from '@tds/contract';
import type { Server } from 'socket.io';

/** Sockets are grouped by driver and session only, so who may hear an event is decided each time it is sent. */
export interface Fanout {
  send<E extends PushName>(userIds: string[], event: E, payload: Pushes[E], exceptSessionId?: string): void;
  /** Closes every socket of a driver or of one session. */
  disconnect(userOrSessionId: string): void;
  /** Whether this very process holds a socket of the driver or session. */
  holds(userOrSessionId: string): boolean;
}

export function socketFanout(io: Server): Fanout {
  return {
    send(userIds, event, payload, exceptSessionId) {
      // To Socket.IO, no room means everybody.
      if (userIds.length > 0)
        io.to(userIds)
          .except(exceptSessionId ?? [])
          .emit<string>(event, payload);
    },
    disconnect(id) {
      // The Redis adapter reaches even this process's sockets by way of Redis, which may be away.
      io.local.in(id).disconnectSockets(true);
      io.in(id).disconnectSockets(true);
    },
    holds: (id) => io.sockets.adapter.rooms.has(id),
  };
}

/** Holds events back until `release`, so that nobody hears of a change that is then rolled back. */
export function heldFanout(target: Fanout): Fanout & { release(): void } {
  const held: (() => void)[] = [];
  return {
    send: (...push) => void held.push(() => target.send(...push)),
    disconnect: (id) => void held.push(() => target.disconnect(id)),
    holds: target.holds,
    release: () => held.forEach((act) => act()),
  };
}
