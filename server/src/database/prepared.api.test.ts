import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { testServer } from '../../testing/harness';

const server = testServer();

test('a server goes on working when a newer one adds a column to a table that it reads', async () => {
  const driver = await server.driver();
  await sql`alter table users add column nickname text`.execute(server.world.db);
  await expect.poll(async () => (await driver.get('/me')).status).toBe(200);
  for (const answer of await Promise.all([driver.get('/me'), driver.get('/me')])) expect(answer.status).toBe(200);
});
