import { events, type EventName } from '@tds/contract';
import type { Server } from 'socket.io';
import { admit } from '../model/account';
import type { World } from '../model/world';
import { digest } from '../utils/secrets';
import { parseInput, toRefusal } from './failure';
import { bearerToken } from './http';
import type { EventHandler } from './wiring';

/** A refused handshake carries the usual `{code, message}` as the error's `data`. */
export function admitSockets(io: Server, world: World): void {
  io.use((socket, next) => {
    const { headers, auth } = socket.handshake;
    const token = bearerToken(headers.authorization) || (typeof auth.token === 'string' ? auth.token : '');
    admit(world, digest(token), 'active').then(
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
  io.on('connection', (socket) => void socket.join([socket.data.id, socket.data.sessionId]));
}

export function serveEvent<E extends EventName>(io: Server, world: World, name: E, handler: EventHandler<E>): void {
  const { input, output } = events[name];
  async function answer(sessionId: string, payload: unknown): Promise<unknown> {
    try {
      const driver = await admit(world, sessionId, 'driver');
      return output.parse(await handler(driver, parseInput(input, payload) as never));
    } catch (error) {
      return { error: toRefusal(error, world.log).problem };
    }
  }
  io.on('connection', (socket) => {
    // One at a time, so that what a socket sends is stored in the order sent.
    let queue: Promise<unknown> = Promise.resolve();
    socket.on(name as string, (...args: unknown[]) => {
      const acknowledge = args.at(-1);
      queue = queue.then(async () => {
        const result = await answer(socket.data.sessionId, args[0]);
        if (typeof acknowledge === 'function') acknowledge(result);
      });
    });
  });
}
