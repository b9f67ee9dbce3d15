import type { EventName, EventOutput, ParsedEventInput, ParsedRequestOf, ResponseOf, Route } from '@tds/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Driver } from '../model/accounts/account';
import type { World } from '../model/world';

/** For a request with an `Intent` header, `world` is inside the transaction that records it. */
export type RouteHandler<R, Upload = undefined> = (
  call: ParsedRequestOf<R> & { world: World; request: FastifyRequest; upload: Upload } & (R extends { access: 'public' }
      ? unknown
      : { driver: Driver }),
) => Promise<R extends { produces: string } ? Uint8Array | string : ResponseOf<R>>;

/** Runs ahead of the handler, since a slow upload must not hold a transaction open. */
export type UploadReader<Upload> = (request: FastifyRequest, callerId: string) => Promise<Upload>;

export type EventHandler<E extends EventName> = (
  world: World,
  driver: Driver,
  input: ParsedEventInput<E>,
) => Promise<EventOutput<E>>;

/** What a controller is handed. Access checks, rates, parsing and the closing of answers follow from the contract. */
export interface Wiring extends Pick<World, 'settings' | 'log'> {
  /** For files, which are not routes of the contract. */
  app: FastifyInstance;
  route<R extends Route, Upload = undefined>(
    route: R,
    handler: RouteHandler<R, Upload>,
    readUpload?: UploadReader<Upload>,
  ): void;
  event<E extends EventName>(name: E, handler: EventHandler<E>): void;
  /** Runs for each new socket, once it can be sent to. A failure is logged. */
  connected(handler: (world: World, who: Pick<Driver, 'id' | 'sessionId'>) => Promise<void>): void;
  /** Work that runs at start and then every `everyMs` (a minute), in every process. It must be safe to repeat. */
  job(work: (world: World) => Promise<unknown>, everyMs?: number): void;
}

export type Controller = (wiring: Wiring) => void;
