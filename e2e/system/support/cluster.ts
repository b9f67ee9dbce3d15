import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { freshDatabase, startPostgres } from '../../../server/testing/postgres';
import { startRedis } from '../../../server/testing/redis';
import { launchServerWith } from '../../support/server';

/** A server process that ends with the test. */
export async function launch(settings) {
  const server = await launchServerWith(settings);
  onTestFinished(() => server.close());
  return server;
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
