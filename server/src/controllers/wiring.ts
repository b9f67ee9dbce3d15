import type { EventName, EventOutput, ParsedEventInput, ParsedRequestOf, ResponseOf, Route } from '@tds/contract';
import type { FastifyRequest } from 'fastify';
import type { Driver } from '../model/account';
import type { World } from '../model/world';

export type RouteHandler<R> = (
  call: ParsedRequestOf<R> & { request: FastifyRequest } & (R extends { access: 'public' }
      ? unknown
      : { driver: Driver }),
) => Promise<R extends { produces: string } ? Uint8Array : ResponseOf<R>>;

export type EventHandler<E extends EventName> = (driver: Driver, input: ParsedEventInput<E>) => Promise<EventOutput<E>>;

/** What a controller is handed. Access checks, parsing and the closing of answers follow from the contract. */
export interface Wiring {
  world: World;
  route<R extends Route>(route: R, handler: RouteHandler<R>): void;
  event<E extends EventName>(name: E, handler: EventHandler<E>): void;
  /** Runs for each new socket, once it can be sent to. A failure is logged. */
  connected(handler: (who: Pick<Driver, 'id' | 'sessionId'>) => Promise<void>): void;
  /** Work that runs at start and then every `everyMs` (a minute), in every process. It must be safe to repeat. */
  job(work: () => Promise<unknown>, everyMs?: number): void;
}

export type Controller = (wiring: Wiring) => void;
