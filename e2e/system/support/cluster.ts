import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { httpClient } from '../../../server/testing/harness';
import { freshDatabase, startPostgres } from '../../../server/testing/postgres';
import { startRedis } from '../../../server/testing/redis';
import { launchServer } from '../../support/server';
import { befriend, plainSocket, signUp } from './phone';

/** A server process that ends with the test. */
export async function launch(settings = {}) {
  const server = await launchServer({ BRIEF: true, ...settings });
  onTestFinished(() => server.close());
  return server;
}

export async function driverOn(server) {
  const driver = await signUp(server);
  return { ...driver, ...httpClient(server.url, driver.token) };
}

/** Two new friends. `say` gives the acknowledgement of Ann's message, and `read` the texts as her friend gets them. */
export async function chatOn(server) {
  const [ann, bo] = [await driverOn(server), await driverOn(server)];
  const conversationId = await befriend(ann, bo);
  const socket = await plainSocket(server, ann.token);
  return {
    ann,
    say: (body) => socket.emitWithAck('message:send', { conversationId, body, clientId: randomUUID() }),
    read: async () => (await bo.get(`/conversations/${conversationId}/messages`)).body.messages.map(({ body }) => body),
  };
}

/** PostgreSQL and Redis for one test file. */
export function testEngines() {
  const engines: any = {
    /** Starts processes at the same moment on an empty database. */
    async cluster(count = 2) {
      const settings = { DATABASE_URL: await freshDatabase(engines.postgres.url), REDIS_URL: engines.redis.url };
      return { settings, servers: await Promise.all(Array.from({ length: count }, () => launch(settings))) };
    },
  };
  beforeAll(async () => {
    [engines.postgres, engines.redis] = await Promise.all([startPostgres(), startRedis()]);
  });
  afterAll(() => Promise.all([engines.postgres.stop(), engines.redis.stop()]));
  return engines;
}
