import type { Socket } from 'node:net';
import { SECOND } from '@tds/contract';
import type { FastifyInstance } from 'fastify';
import type { Server } from 'socket.io';
import { dropTransports } from '../../gateways/shared-sockets';
import type { SocketEvents } from './socket-events';

/** How long a stalled upload, or a phone that has lost its signal, may hold up a shutdown. */
const GRACE = 10 * SECOND;
const SWEEP_EVERY = SECOND / 20;

/** Gives the function that stops listening, finishes the requests and events under way, and closes each connection. */
export function prepareDrain(app: FastifyInstance, io: Server, events: SocketEvents): () => Promise<void> {
  // Node's own list leaves out the connections that became WebSockets.
  const connections = new Set<Socket>();
  app.server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  return async () => {
    const deadline = setTimeout(() => connections.forEach((connection) => connection.destroy()), GRACE);
    const closed = app.close();
    await events.drain();
    // Node closes only the connections that are idle at the start, and a handshake under way can still end in a socket.
    const sweep = setInterval(() => {
      dropTransports(io);
      app.server.closeIdleConnections();
    }, SWEEP_EVERY);
    await closed;
    clearInterval(sweep);
    clearTimeout(deadline);
  };
}
