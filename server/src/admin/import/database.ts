import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { sql } from 'kysely';
import type { Settings } from '../../config/settings';
import type { Db } from '../../database/db';
import { databaseFolder } from '../../database/engine/embedded';
import { migrate } from '../../database/engine/migrate';
import { withDatabase } from '../backup';

type Storage = Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>;

const ADVICE = 'If the server uses another, give this command its DATABASE_URL or DATA_DIR.';

export function hasDatabase({ DATABASE_URL, DATA_DIR }: Storage): boolean {
  return Boolean(DATABASE_URL) || existsSync(databaseFolder(DATA_DIR));
}

/** Asked of the database, since its address can hold a password. */
async function postgresName(db: Db): Promise<string> {
  const { rows } = await sql<{ name: string }>`select current_database() as name`.execute(db);
  return rows[0]!.name;
}

/** Says which database it works on, since a shell seldom has the server's settings. */
export async function withStops(
  storage: Storage,
  { print, mayCreate = false }: { print(line: string): void; mayCreate?: boolean },
  work: (db: Db) => Promise<void>,
): Promise<void> {
  const folder = resolve(storage.DATA_DIR);
  const isNew = !hasDatabase(storage);
  if (isNew && !mayCreate) throw new Error(`The folder ${folder} holds no database. ${ADVICE}`);
  await withDatabase(storage, async (db) => {
    if (storage.DATABASE_URL) print(`Using the PostgreSQL database "${await postgresName(db)}".`);
    else
      print(
        isNew ? `Made a new embedded database in ${folder}. ${ADVICE}` : `Using the embedded database in ${folder}.`,
      );
    await migrate(db);
    await work(db);
  });
}
