import { existsSync, statSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Settings } from '../config/settings';
import type { Db } from '../database/db';
import { DirectoryInUse, lockDirectory } from '../database/engine/directory-lock';
import { dumpRows, loadRows } from '../database/engine/dump';
import { databaseFolder, openEmbedded } from '../database/engine/embedded';
import { lastMigration, migrate, MIGRATIONS } from '../database/engine/migrate';
import { checkBackup, readRows, writeBackup, type Origin } from './backup-file';

type Storage = Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>;

function checkStorage({ DATA_DIR, DATABASE_URL }: Storage): void {
  if (DATABASE_URL)
    throw new Error('DATABASE_URL is set. For PostgreSQL, use pg_dump and pg_restore as docs/operations.md shows.');
  const owner = statSync(DATA_DIR, { throwIfNoEntry: false })?.uid;
  if (process.getuid?.() === 0 && owner)
    throw new Error(
      `Run this as the owner of ${DATA_DIR}. As root, it would leave files that the server cannot write.`,
    );
}

async function using(dataDir: string, work: (db: Db) => Promise<void>): Promise<void> {
  const db = await openEmbedded(dataDir);
  await work(db).finally(() => db.destroy());
}

/** It runs no migration, so a new version can back up an old database before it first serves. */
export async function backUp(storage: Storage, file: string): Promise<void> {
  const { DATA_DIR } = storage;
  checkStorage(storage);
  if (!existsSync(databaseFolder(DATA_DIR))) throw new Error(`${DATA_DIR} holds no database. Is DATA_DIR right?`);
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  await using(DATA_DIR, async (outer) => {
    const origin = { migration: await lastMigration(outer), madeAt: new Date().toISOString() };
    await outer.transaction().execute((db) => writeBackup(file, origin, dumpRows(db)));
  }).catch((error: unknown) => {
    if (!(error instanceof DirectoryInUse)) throw error;
    throw new Error(`Stop the server first. It is using ${DATA_DIR}, which only one process can open at a time.`);
  });
}

/** The database is built aside and moved into place, so a restore that fails leaves none. */
export async function restore(storage: Storage, file: string): Promise<Origin> {
  const { DATA_DIR } = storage;
  checkStorage(storage);
  const origin = await checkBackup(file);
  if (!MIGRATIONS.includes(origin.migration)) throw new Error(`${file} comes from a newer version. Upgrade first.`);
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  const unlock = await lockDirectory(DATA_DIR);
  const [target, draft] = [databaseFolder(DATA_DIR), join(DATA_DIR, 'restoring')];
  const clear = (): Promise<void> => rm(draft, { recursive: true, force: true });
  try {
    if (existsSync(target)) throw new Error(`${target} exists already. Move it aside, or choose another DATA_DIR.`);
    await clear();
    await using(draft, async (db) => {
      await migrate(db, origin.migration);
      await loadRows(db, readRows(file));
      await migrate(db);
    });
    await rename(databaseFolder(draft), target);
  } finally {
    await clear().finally(unlock);
  }
  return origin;
}
