import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { migrate } from '../../server/src/database/engine/migrate';
import { openPostgres } from '../../server/src/database/engine/postgres';
import { createLogger } from '../../server/src/utils/logger';
import { startPgBouncer } from '../../server/testing/pgbouncer';
import { freshDatabase, startPostgres } from '../../server/testing/postgres';
import { chatOn, launch } from './support/cluster';

let postgres, bouncer;
beforeAll(async () => {
  postgres = await startPostgres({ fsync: 'off' });
  bouncer = await startPgBouncer(await freshDatabase(postgres.url));
});
afterAll(() => bouncer.stop().then(postgres.stop));

test('behind PgBouncer, a server migrates and serves, keeps a second one out, and starts again', async () => {
  const server = await launch({ DATABASE_URL: bouncer.url });
  const { say, read } = await chatOn(server);
  expect(await say('Through the pooler')).toHaveProperty('message');
  await expect(launch({ DATABASE_URL: bouncer.url })).rejects.toThrow('Another server is using');
  await server.kill('SIGKILL');
  await server.start();
  expect(await read()).toEqual(['Through the pooler']);
});

test('its connections have their time-outs, also the one that has migrated', async () => {
  const db = openPostgres(bouncer.url, createLogger('silent'));
  onTestFinished(() => db.destroy());
  await migrate(db);
  const { rows } = await sql`select current_setting('statement_timeout') as statement,
    current_setting('idle_in_transaction_session_timeout') as idle`.execute(db);
  expect(rows).toEqual([{ statement: '10s', idle: '30s' }]);
});
