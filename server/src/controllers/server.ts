import type { AddressInfo } from 'node:net';
import { MAX_BODY_BYTES, SECOND } from '@tds/contract';
import { Server } from 'socket.io';
import { socketFanout } from '../gateways/fanout';
import type { RedisLink } from '../gateways/redis';
import { shareSockets } from '../gateways/shared-sockets';
import type { World } from '../model/world';
import { CONTROLLERS } from './areas';
import { serveBrowserApp } from './transport/browser-app';
import { prepareDrain } from './transport/drain';
import { toRefusal } from './transport/failure';
import { createFastify } from './transport/fastify';
import { serveRoutes } from './transport/http';
import { createJobs } from './transport/jobs';
import { serviceController } from './service';
import { admitSockets } from './transport/socket';
import { serveEvents } from './transport/socket-events';
import type { Controller, Wiring } from './wiring';

const SOCKET_OPTIONS = {
  serveClient: false,
  maxHttpBufferSize: 4 * MAX_BODY_BYTES,
  // A link that has gone silent is given up, at both ends, after the two together.
  pingInterval: 10 * SECOND,
  pingTimeout: 15 * SECOND,
};

/** After a restart, every phone connects within seconds. Past Node's usual 511, each waits a second to try again. */
const WAITING_CONNECTIONS = 4096;

export interface RunningServer {
  world: World;
  url: string;
  runJobs(): Promise<void>;
  /** Finishes the requests, socket events and jobs under way, then closes the database. */
  close(): Promise<void>;
}

/** The one place where the parts meet. `demo` adds the routes that only the demo has. */
export async function startServer(
  parts: Omit<World, 'fanout' | 'origin'>,
  redis?: RedisLink,
  demo?: Controller,
): Promise<RunningServer> {
  const { settings, log } = parts;
  const app = await createFastify(settings, log);
  const io = new Server(app.server, SOCKET_OPTIONS);
  if (redis) await shareSockets(io, redis);
  let url = '';
  const world: World = { ...parts, fanout: socketFanout(io), origin: () => url };
  const jobs = createJobs(log);
  admitSockets(io, world);
  const events = serveEvents(io, world);
  const drain = prepareDrain(app, io, events);
  const wiring: Wiring = {
    settings,
    log,
    app,
    route: serveRoutes(app, world),
    event: events.add,
    connected: (handler) =>
      void io.on('connection', ({ data }) => handler(world, data).catch((error: unknown) => toRefusal(error, log))),
    job: (work, everyMs) => jobs.add(() => work(world), everyMs),
  };
  serviceController(wiring, demo !== undefined);
  for (const controller of CONTROLLERS) controller(wiring);
  demo?.(wiring);
  await serveBrowserApp(app);

  await app.listen({ host: settings.HOST, port: settings.PORT, backlog: WAITING_CONNECTIONS });
  const host = settings.HOST.includes(':') ? `[${settings.HOST}]` : settings.HOST;
  const local = `${settings.TLS_CERT ? 'https' : 'http'}://${host}:${(app.server.address() as AddressInfo).port}`;
  url = new URL(settings.PUBLIC_URL ?? local).origin;
  await jobs.start();

  async function close(): Promise<void> {
    await Promise.all([drain(), jobs.stop()]);
    await redis?.close();
    await world.db.destroy();
  }
  return { world, url, runJobs: jobs.runAll, close };
}
