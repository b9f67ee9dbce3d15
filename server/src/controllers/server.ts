import type { AddressInfo } from 'node:net';
import { MAX_BODY_BYTES } from '@tds/contract';
import { Server } from 'socket.io';
import { socketFanout } from '../gateways/fanout';
import type { RedisLink } from '../gateways/redis';
import { shareSockets } from '../gateways/shared-sockets';
import type { World } from '../model/world';
import { CONTROLLERS } from './areas';
import { serveBrowserApp } from './browser-app';
import { createFastify } from './fastify';
import { serveRoute } from './http';
import { createJobs } from './jobs';
import { serviceController } from './service';
import { admitSockets, serveEvent } from './socket';
import type { Controller, Wiring } from './wiring';

export interface RunningServer {
  world: World;
  url: string;
  runJobs(): Promise<void>;
  /** Finishes the requests under way, then closes the database. */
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
  const io = new Server(app.server, { serveClient: false, maxHttpBufferSize: 4 * MAX_BODY_BYTES });
  if (redis) await shareSockets(io, redis);
  let url = '';
  const world: World = { ...parts, fanout: socketFanout(io), origin: () => url };
  const jobs = createJobs(log);
  const wiring: Wiring = {
    world,
    route: (route, handler) => serveRoute(app, world, route, handler),
    event: (name, handler) => serveEvent(io, world, name, handler),
    job: jobs.add,
  };
  admitSockets(io, world);
  serviceController(wiring, demo !== undefined);
  for (const controller of CONTROLLERS) controller(wiring);
  demo?.(wiring);
  await serveBrowserApp(app);

  await app.listen({ host: settings.HOST, port: settings.PORT });
  const host = settings.HOST.includes(':') ? `[${settings.HOST}]` : settings.HOST;
  const local = `${settings.TLS_CERT ? 'https' : 'http'}://${host}:${(app.server.address() as AddressInfo).port}`;
  url = new URL(settings.PUBLIC_URL ?? local).origin;
  await jobs.start();

  async function close(): Promise<void> {
    await jobs.stop();
    // Closing the transports, unlike a disconnect, lets clients come back by themselves.
    io.engine.close();
    await app.close();
    await redis?.close();
    await world.db.destroy();
  }
  return { world, url, runJobs: jobs.runAll, close };
}
