import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openInMemory } from './engine/embedded';
import { migrate } from './engine/migrate';

test('every foreign key has an index, so that erasing a driver scans no table', async () => {
  const db = await openInMemory();
  await migrate(db);
  const { rows } = await sql`select conname from pg_constraint where contype = 'f' and not exists (
    select from pg_index where indrelid = conrelid and indkey[0] = conkey[1] and indpred is null)`.execute(db);
  await db.destroy();
  expect(rows).toEqual([]);
});
