import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openInMemory } from '../engine/embedded';
import { INPUTS } from '../engine/shared-reads';
import { sharedStatement } from './shared-statements';

test('a write that never gets its turn is refused as unavailable, and not tried for ever', async () => {
  const db = await openInMemory();
  onTestFinished(() => db.destroy());
  const write = sharedStatement(
    () => sql`select place, true as must_repeat from json_to_recordset(${INPUTS}) as (place int)`,
  );
  await expect(write(db, {})).rejects.toMatchObject({ status: 503, problem: { retryAfter: 1 } });
});
