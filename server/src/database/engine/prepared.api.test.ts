import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { testServer } from '../../../testing/harness';
import { transaction } from '../../model/world';
import { MOST_STATEMENTS } from './prepared';

const server = testServer();
const divide = (by, db = server.world.db) => sql`select 6 / ${by}::int as share`.execute(db);

test('a statement that has failed works again, and a failed transaction leaves nothing', async () => {
  const { id } = await server.driver();
  await expect(divide(0)).rejects.toMatchObject({ code: '22012' });
  await expect(sql`select nothing from ${sql.id('nowhere')} where ${1}`.execute(server.world.db)).rejects.toThrow();
  const failing = transaction(server.world, async ({ db }) => {
    await db.updateTable('users').set({ bio: 'Lost' }).where('id', '=', id).execute();
    await divide(0, db);
  });
  await expect(failing).rejects.toMatchObject({ code: '22012' });
  expect((await divide(2)).rows).toEqual([{ share: 3 }]);
  expect(await server.world.db.selectFrom('users').select('bio').where('id', '=', id).execute()).toEqual([{ bio: '' }]);
});

test('a server goes on working when a newer one adds a column to a table that it reads', async () => {
  const driver = await server.driver();
  // Only one process can have the embedded database open, and it migrates before it serves.
  if (inject('postgresUrl')) await sql`alter table users add column nickname text`.execute(server.world.db);
  await expect.poll(async () => (await driver.get('/me')).status, { timeout: 20_000 }).toBe(200);
  for (const answer of await Promise.all([driver.get('/me'), driver.get('/me')])) expect(answer.status).toBe(200);
});

test('statements past the limit still run, and are not kept', async () => {
  await transaction(server.world, async ({ db }) => {
    for (let added = 0; added <= MOST_STATEMENTS; added++)
      expect((await sql`select ${1}::int + ${sql.lit(added)} as sum`.execute(db)).rows).toEqual([{ sum: added + 1 }]);
    const { rows } = await sql`select from pg_prepared_statements where statement like '% as sum'`.execute(db);
    expect(rows.length).toBeGreaterThan(0);
    expect(rows.length).toBeLessThanOrEqual(MOST_STATEMENTS);
  });
});
