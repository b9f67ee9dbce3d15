import { existsSync, statSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import type { Settings } from '../config/settings';
import type { Db } from '../database/db';
import { DirectoryInUse, lockDirectory } from '../database/engine/directory-lock';
import { dumpRows, hasTables, loadRows } from '../database/engine/dump';
import { databaseFolder, openEmbedded } from '../database/engine/embedded';
import { changingSchema, lastMigration, MIGRATIONS, runMigrations } from '../database/engine/migrate';
import { openPostgres } from '../database/engine/postgres';
import { createLogger } from '../utils/logger';
import { checkBackup, readRows, writeBackup, type Origin } from './backup-file';

type Storage = Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>;

function checkOwner(dataDir: string): void {
  const owner = statSync(dataDir, { throwIfNoEntry: false })?.uid;
  if (process.getuid?.() === 0 && owner)
    throw new Error(`Run this as the owner of ${dataDir}. As root, it would leave files that the server cannot write.`);
}

function using<T>(db: Db, work: (db: Db) => Promise<T>): Promise<T> {
  return work(db).finally(() => db.destroy());
}

/** For a command. On PostgreSQL, it may run beside the server. It runs no migration. */
export async function withDatabase<T>({ DATA_DIR, DATABASE_URL }: Storage, work: (db: Db) => Promise<T>): Promise<T> {
  if (DATABASE_URL) return using(openPostgres(DATABASE_URL, createLogger('warn')), work);
  checkOwner(DATA_DIR);
  const db = await openEmbedded(DATA_DIR).catch((error: unknown) => {
    if (!(error instanceof DirectoryInUse)) throw error;
    throw new Error(`Stop the server first. It is using ${DATA_DIR}, which only one process can open at a time.`);
  });
  return using(db, work);
}

/** A new version can back up an old database before it first serves. */
export async function backUp(storage: Storage, file: string): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = storage;
  if (DATABASE_URL) throw new Error('DATABASE_URL is set. For PostgreSQL, use pg_dump as docs/operations.md shows.');
  if (!existsSync(databaseFolder(DATA_DIR))) throw new Error(`${DATA_DIR} holds no database. Is DATA_DIR right?`);
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  await withDatabase(storage, async (outer) => {
    const origin = { migration: await lastMigration(outer), madeAt: new Date().toISOString() };
    await outer.transaction().execute((db) => writeBackup(file, origin, dumpRows(db)));
  });
}

/** Everything or nothing. A backup from an older version goes into its own schema, which is then migrated. */
async function fill(outer: Db, file: string, { migration }: Origin): Promise<void> {
  await changingSchema(outer, async (db) => {
    if (await hasTables(db)) throw new Error('The database of DATABASE_URL is not empty. Restore into a new one.');
    await runMigrations(db, migration);
    await loadRows(db, readRows(file));
    await runMigrations(db);
    await sql`analyze`.execute(db);
  });
}

/** The database is built aside and moved into place, so a restore that fails leaves none. */
async function createEmbedded(dataDir: string, work: (db: Db) => Promise<void>): Promise<void> {
  checkOwner(dataDir);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const unlock = await lockDirectory(dataDir);
  const [target, draft] = [databaseFolder(dataDir), join(dataDir, 'restoring')];
  const clear = (): Promise<void> => rm(draft, { recursive: true, force: true });
  try {
    if (existsSync(target)) throw new Error(`${target} exists already. Move it aside, or choose another DATA_DIR.`);
    await clear();
    await using(await openEmbedded(draft), work);
    await rename(databaseFolder(draft), target);
  } finally {
    await clear().finally(unlock);
  }
}

export async function restore(storage: Storage, file: string): Promise<Origin> {
  const origin = await checkBackup(file);
  if (!MIGRATIONS.includes(origin.migration)) throw new Error(`${file} comes from a newer version. Upgrade first.`);
  const work = (db: Db): Promise<void> => fill(db, file, origin);
  await (storage.DATABASE_URL ? withDatabase(storage, work) : createEmbedded(storage.DATA_DIR, work));
  return origin;
}
