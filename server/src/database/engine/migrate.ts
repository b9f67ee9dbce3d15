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
const SCRIPTS = {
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

function running(script: string): Migration {
  return { up: async (db) => void (await sql.raw(script).execute(db)) };
}

/** Kysely takes an advisory lock, so processes may start together. */
export async function migrate(db: Db, last = MIGRATIONS.at(-1)!): Promise<void> {
  const migrations = Object.fromEntries(Object.entries(SCRIPTS).map(([name, script]) => [name, running(script)]));
  const provider = { getMigrations: async () => migrations };
  const connection = db.withoutPlugins().connection();
  await connection.execute(async (db) => {
    // Building an index, or waiting for the process that does, can take longer than a request may.
    await sql`set statement_timeout = 0`.execute(db);
    const { error } = await new Migrator({ db, provider }).migrateTo(last);
    if (error) throw error;
    await sql`reset statement_timeout`.execute(db);
  });
}

export async function lastMigration(db: Db): Promise<string> {
  const { rows } = await sql<{ name: string }>`select max(name) as name from kysely_migration`.execute(db);
  return rows[0]!.name;
}
