import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../../server/src/database/engine/postgres';
import { transaction } from '../../server/src/model/world';
import { createLogger } from '../../server/src/utils/logger';
import { startPostgres } from '../../server/testing/postgres';

test("a deadlock's loser runs again, and its events go out once", async () => {
  const postgres = await startPostgres();
  const log = createLogger('silent');
  const db = openPostgres(postgres.url, log);
  onTestFinished(() => db.destroy().then(postgres.stop));
  const sent = [];
  const world = { db, log, fanout: { send: ([id]) => sent.push(id) } };
  let runs = 0;
  let meet;
  const bothHoldOne = new Promise((resolve) => (meet = resolve));

  const lockInOrder = (first, second) =>
    transaction(world, async ({ db, fanout }) => {
      fanout.send([first], 'relation:changed', {});
      await sql`select pg_advisory_xact_lock(${first})`.execute(db);
      if (++runs === 2) meet();
      await bothHoldOne;
      await sql`select pg_advisory_xact_lock(${second})`.execute(db);
    });
  await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);
  expect(runs).toBeGreaterThan(2);
  expect(sent.sort()).toEqual([1, 2]);
});
