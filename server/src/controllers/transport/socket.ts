import { CONNECTS } from '@tds/contract';
import type { Server, Socket } from 'socket.io';
import { admit } from '../../model/accounts/admission';
import type { World } from '../../model/world';
import { digest } from '../../utils/secrets';
import { toRefusal } from './failure';
import { bearerToken } from './http';

/** More than this wait only for a client that has stopped reading. */
const MAX_UNSENT_PACKETS = 10_000;

function closeWhenUnread({ conn }: Socket): void {
  let unsent = 0;
  conn.on('flush', () => (unsent = 0));
  conn.on('packetCreate', () => ++unsent === MAX_UNSENT_PACKETS && conn.close(true));
}

/** A refused handshake carries the usual `{code, message}` as the error's `data`. */
export function admitSockets(io: Server, world: World): void {
  const greeting = new WeakSet<Socket['conn']>();
  io.use((socket, next) => {
    // Socket.IO would run each further handshake too, and forget all but the last.
    if (greeting.has(socket.conn)) return void socket.conn.close();
    greeting.add(socket.conn);
    const { headers, auth } = socket.handshake;
    const token = bearerToken(headers.authorization) || (typeof auth.token === 'string' ? auth.token : '');
    admit(world, digest(token), 'active')
      .then((driver) => world.limit(CONNECTS, driver.id).then(() => driver))
      .finally(() => greeting.delete(socket.conn))
      .then(
        ({ id, sessionId }) => {
          socket.data = { id, sessionId };
          next();
        },
        (error: unknown) => {
          const { problem } = toRefusal(error, world.log);
          next(Object.assign(new Error(problem.message), { data: problem }));
        },
      );
  });
  io.on('connection', (socket) => {
    void socket.join([socket.data.id, socket.data.sessionId]);
    closeWhenUnread(socket);
    // A sign-out or suspension since the check above found no socket to close.
    admit(world, socket.data.sessionId, 'active').catch(() => socket.conn.close());
  });
}
