import fc from 'fast-check';
import { CamelCasePlugin, sql } from 'kysely';
import { expect, test } from 'vitest';
import { testServer } from '../../../testing/harness';

const server = testServer();

test("rows come out as Kysely's own plugin gives them", async () => {
  const { db } = server.world;
  const original = db.withoutPlugins().withPlugin(new CamelCasePlugin());
  const key = fc.constantFrom('host_id', 'hostId', 'user_a', 'line_2', 'id');
  const leaf = fc.oneof(fc.integer(), key, fc.constant(null));
  const object = fc.dictionary(key, fc.oneof(leaf, fc.array(fc.dictionary(key, leaf))));
  const same = fc.asyncProperty(key, fc.oneof(leaf, object, fc.array(object)), async (name, value) => {
    const query = sql`select ${JSON.stringify(value)}::jsonb as ${sql.id(name)}, array['a_b'] as some_words,
      timestamptz '2027-01-06' as start_at, bytea 'ab' as raw_bytes, row_count from generate_series(1, 2) row_count`;
    expect((await query.execute(db)).rows).toEqual((await query.execute(original)).rows);
  });
  await fc.assert(same, { seed: 3, numRuns: 50 });
});

test("any time comes back as it went in, whatever the database's zone", async () => {
  const between = (min, max) => fc.date({ min: new Date(min), max: new Date(max), noInvalidDate: true });
  const time = fc.oneof(
    between('0001-02-01', '0200-01-01'),
    between('1800-01-01', '2100-01-01'),
    between('2000-01-01', '9999-01-01'),
  );
  const zone = fc.constantFrom('UTC', 'America/St_Johns', 'America/Chicago', 'Asia/Kolkata');
  const same = fc.asyncProperty(time, zone, (at, zone) =>
    server.world.db.transaction().execute(async (db) => {
      await sql`select set_config('timezone', ${zone}, true)`.execute(db);
      expect((await sql`select ${at}::timestamptz as at`.execute(db)).rows).toEqual([{ at }]);
    }),
  );
  await fc.assert(same, { seed: 4, numRuns: 150 });
});
