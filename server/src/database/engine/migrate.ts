import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from '../db';
import { accounts } from '../migrations/0001-accounts';
import { locations } from '../migrations/0002-locations';
import { social } from '../migrations/0003-social';
import { activities } from '../migrations/0004-activities';
import { safety } from '../migrations/0005-safety';
import { intents } from '../migrations/0006-intents';
import { privacy } from '../migrations/0007-privacy';
import { audiences } from '../migrations/0008-audiences';
import { stops } from '../migrations/0009-stops';
import { plans } from '../migrations/0010-plans';
import { notices } from '../migrations/0011-notices';
import { moderation } from '../migrations/0012-moderation';

/** A released migration never changes. Add a new one below. */
export const SCRIPTS = {
  '0001': accounts,
  '0002': locations,
  '0003': social,
  '0004': activities,
  '0005': safety,
  '0006': intents,
  '0007': privacy,
  '0008': audiences,
  '0009': stops,
  '0010': plans,
  '0011': notices,
  '0012': moderation,
};

export const MIGRATIONS = Object.keys(SCRIPTS);

/** Processes may start together: one changes the schema, and the others wait. */
const SCHEMA_LOCK = 0x7d5_0002;

function running(script: string): Migration {
  return { up: async (db) => void (await sql.raw(script).execute(db)) };
}

/**
 * One transaction with no time limit: building an index, or waiting for the process that does, can take longer than a
 * request may. It is begun by hand, because Kysely's migrator cannot run inside one of Kysely's.
 */
export async function changingSchema(outer: Db, work: (db: Db) => Promise<void>): Promise<void> {
  await outer.connection().execute(async (db) => {
    await sql`begin; set local statement_timeout = 0; select pg_advisory_xact_lock(${sql.lit(SCHEMA_LOCK)})`.execute(
      db,
    );
    try {
      await work(db);
    } catch (error) {
      await sql`rollback`.execute(db);
      throw error;
    }
    await sql`commit`.execute(db);
  });
}

/** Says whether there was anything to do. */
export async function migrate(db: Db, last?: string): Promise<boolean> {
  let changed = false;
  await changingSchema(db, async (db) => void (changed = await runMigrations(db, last)));
  return changed;
}

/** Inside `changingSchema`. */
export async function runMigrations(db: Db, last = MIGRATIONS.at(-1)!): Promise<boolean> {
  const migrations = Object.fromEntries(Object.entries(SCRIPTS).map(([name, script]) => [name, running(script)]));
  const provider = { getMigrations: async () => migrations };
  const migrator = new Migrator({ db: db.withoutPlugins(), provider, disableTransactions: true });
  const { error, results = [] } = await migrator.migrateTo(last);
  if (error) throw error;
  return results.length > 0;
}

export async function lastMigration(db: Db): Promise<string> {
  const { rows } = await sql<{ name: string }>`select max(name) as name from kysely_migration`.execute(db);
  return rows[0]!.name;
}
