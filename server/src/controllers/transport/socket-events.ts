import { events, type EventName } from '@tds/contract';
import type { Server, Socket } from 'socket.io';
import { z } from 'zod';
import type { Driver } from '../../model/accounts/account';
import { admit } from '../../model/accounts/admission';
import type { World } from '../../model/world';
import { Refusal, unavailable } from '../../utils/refusal';
import { parseInput, toRefusal } from './failure';
import { unlessAbandoned } from './gate';
import type { Wiring } from '../wiring';

/** How many events of one socket may wait for their turn. The app sends its messages one at a time. */
export const MAX_WAITING_EVENTS = 256;

type Work = (driver: Driver) => Promise<unknown>;

export interface SocketEvents {
  add: Wiring['event'];
  /** Refuses new events, and waits for those that have been taken. */
  drain(): Promise<void>;
}

export function serveEvents(io: Server, world: World): SocketEvents {
  const readers = new Map<unknown, (payload: unknown) => Work>();
  const underWay = new Set<Promise<void>>();
  let draining = false;
  const refusalOf = (error: unknown): object => ({ error: toRefusal(error, world.log).problem });

  /** Reads the payload at once, so that only what the contract allows is held while an event waits. */
  function prepare(name: unknown, payload: unknown): Work {
    try {
      const read = readers.get(name);
      if (!read) throw new Refusal('not_found');
      return read(payload);
    } catch (error) {
      return () => Promise.reject(error);
    }
  }

  function serve(socket: Socket): void {
    // One at a time, so that what a socket sends is stored in the order sent.
    let queue = Promise.resolve();
    let waiting = 0;

    function enqueue(work: Work, acknowledge: (result: unknown) => void): void {
      waiting++;
      const admitSender = (): Promise<Driver> => admit(world, socket.data.sessionId, 'driver');
      const turn: Promise<void> = queue
        .then(unlessAbandoned(admitSender, () => socket.disconnected))
        .then(work)
        .then(acknowledge)
        .catch((error: unknown) => acknowledge(refusalOf(error)))
        .finally(() => {
          waiting--;
          underWay.delete(turn);
        });
      underWay.add((queue = turn));
    }

    socket.onAny((name: unknown, ...args: unknown[]) => {
      const last = args.at(-1);
      const acknowledge = typeof last === 'function' ? (last as (result: unknown) => void) : ignore;
      if (draining) acknowledge(refusalOf(unavailable()));
      else if (waiting >= MAX_WAITING_EVENTS) acknowledge(refusalOf(new Refusal('too_fast', { retryAfter: 1 })));
      else enqueue(prepare(name, args[0]), acknowledge);
    });
  }

  io.on('connection', serve);
  return {
    add(name, handler) {
      const { rate, input, output } = events[name as EventName];
      const closed = z.compile(output);
      const workOn = (parsed: unknown): Work => {
        return async (driver) => {
          await world.limit(rate, driver.id);
          return closed.parse(await handler(world, driver, parsed as never));
        };
      };
      readers.set(name, (payload) => workOn(parseInput(input, payload)));
    },
    async drain() {
      draining = true;
      await Promise.all(underWay);
    },
  };
}

function ignore(): void {}
