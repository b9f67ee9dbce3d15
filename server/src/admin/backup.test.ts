import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { contentsOf, fillEveryTable, tracesIn, withoutWhereabouts } from '../../testing/every-table';
import { openEmbedded } from '../database/engine/embedded';
import { lastMigration, migrate, MIGRATIONS } from '../database/engine/migrate';
import { newId } from '../utils/secrets';
import { backUp, restore } from './backup';
import { checkBackup, readRows, writeBackup } from './backup-file';

const home = mkdtempSync(join(tmpdir(), 'tds-backup-'));
afterAll(() => rmSync(home, { recursive: true }));

const freshPath = () => join(home, newId());
const freshStorage = () => ({ DATA_DIR: freshPath() });

async function inspect({ DATA_DIR }, look) {
  const db = await openEmbedded(DATA_DIR);
  return look(db).finally(() => db.destroy());
}

function fileOf(bytes) {
  const file = freshPath();
  writeFileSync(file, bytes);
  return file;
}

describe('a database with every table filled', () => {
  const storage = freshStorage();
  const file = freshPath();
  let before;
  beforeAll(async () => {
    before = await fillEveryTable(storage);
    await backUp(storage, file);
  }, 300_000);

  const edited = (edit) => fileOf(gzipSync(edit(gunzipSync(readFileSync(file)).toString())));

  test('comes back the same, but for where drivers are and will be', async () => {
    expect(Object.keys(before).filter((table) => before[table].length === 0)).toEqual([]);
    const copy = freshStorage();
    await restore(copy, file);
    expect(await inspect(copy, contentsOf)).toEqual(withoutWhereabouts(before));
    expect(readdirSync(copy.DATA_DIR)).toEqual(['database']);
  });

  test('has past and present locations in its own files, and none in its backup', () => {
    const files = readdirSync(storage.DATA_DIR, { recursive: true, withFileTypes: true }).filter((entry) =>
      entry.isFile(),
    );
    const found = files.flatMap(({ parentPath, name }) => tracesIn(readFileSync(join(parentPath, name))));
    expect(new Set(found)).toEqual(new Set(['replaced', 'present']));
    expect(tracesIn(gunzipSync(readFileSync(file)))).toEqual([]);
  });

  test('keeps coordinates only in public pins and stops, and in tables that a backup leaves out', () => {
    const located = Object.keys(before).filter((table) => /"\w*(lat|lng)": /.test(before[table][0]));
    expect(located.sort()).toEqual(['activities', 'locations', 'plans', 'stops']);
  });

  test('has a backup that only its owner can read', () => expect(statSync(file).mode & 0o777).toBe(0o600));

  test('is not backed up over a file, nor while a server has it', async () => {
    const taken = fileOf('keep me');
    await expect(backUp(storage, taken)).rejects.toThrow('exists already');
    expect(readFileSync(taken, 'utf8')).toBe('keep me');
    const unmade = freshPath();
    await inspect(storage, () => expect(backUp(storage, unmade)).rejects.toThrow('Stop the server first'));
    expect(existsSync(unmade)).toBe(false);
  });

  test('is not restored over', async () => {
    await expect(restore(storage, file)).rejects.toThrow('exists already');
    expect(await inspect(storage, contentsOf)).toEqual(before);
  });

  test.each([
    ['that is missing', () => freshPath(), 'no such file'],
    ['that is empty', () => fileOf(''), 'not a backup'],
    ['of another program', () => fileOf('PGDMP'), 'not a backup'],
    ['of other gzipped JSON', () => fileOf(gzipSync('{"version":1}\nend\n')), 'not a backup'],
    ['cut in half', () => fileOf(readFileSync(file).subarray(0, statSync(file).size / 2)), 'cut short'],
    ['without its checksum', () => fileOf(readFileSync(file).subarray(0, -4)), 'cut short'],
    [
      'with a changed checksum',
      () => fileOf(readFileSync(file).map((byte, at, all) => (at === all.length - 6 ? ~byte : byte))),
      'damaged',
    ],
    ['cut between rows', () => edited((text) => text.replace(/end\n$/, '')), 'cut short'],
    ['of a newer format', () => edited((text) => text.replace('"version":1', '"version":2')), 'has format 2'],
    [
      'of a newer schema',
      () => edited((text) => text.replace(/"migration":"\d+/, '"migration":"9999')),
      'newer version',
    ],
  ])('a file %s is refused, and nothing is made', async (_, make, reason) => {
    const copy = freshStorage();
    await expect(restore(copy, make())).rejects.toThrow(reason);
    expect(existsSync(copy.DATA_DIR)).toBe(false);
  });

  test('a restore that fails half way leaves no database', async () => {
    const copy = freshStorage();
    const broken = edited((text) => text.replace(/end\n$/, 'strangers\t{}\nend\n'));
    await expect(restore(copy, broken)).rejects.toThrow('no table "strangers"');
    expect(readdirSync(copy.DATA_DIR)).toEqual([]);
  });
});

test('a backup of an older schema is restored through the migrations', async () => {
  const [old, copy, file] = [freshStorage(), freshStorage(), freshPath()];
  await inspect(old, async (db) => {
    await migrate(db, MIGRATIONS[0]);
    await sql`insert into users (id, email, created_at) values ('ann', 'ann@example.com', now())`.execute(db);
  });
  await backUp(old, file);
  expect((await restore(copy, file)).migration).toBe(MIGRATIONS[0]);
  await inspect(copy, async (db) => {
    expect(await lastMigration(db)).toBe(MIGRATIONS.at(-1));
    expect((await contentsOf(db)).users).toEqual([expect.stringContaining('ann@example.com')]);
    // A restore sets no counter. A migration that adds one has to change that.
    expect((await sql`select sequencename from pg_sequences`.execute(db)).rows).toEqual([]);
  });
}, 300_000);

test('a mistyped DATA_DIR is not backed up as an empty database', async () => {
  const storage = freshStorage();
  await expect(backUp(storage, freshPath())).rejects.toThrow('holds no database');
  expect(existsSync(storage.DATA_DIR)).toBe(false);
});

test('with PostgreSQL, backup points to its own tool', async () => {
  await expect(backUp({ ...freshStorage(), DATABASE_URL: 'postgres://' }, freshPath())).rejects.toThrow('pg_dump');
});

test('any rows come back from the file as they went in', async () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\u2028\r\n\t', '🚚'.repeat(20_000)));
  const row = fc.tuple(
    fc.constantFrom('users', 'end'),
    text.map((body) => JSON.stringify({ body })),
  );
  const origin = { migration: '0001', madeAt: new Date(0).toISOString() };
  const roundTrip = fc.asyncProperty(fc.array(row), async (rows: any) => {
    const file = freshPath();
    await writeBackup(file, origin, rows);
    const read = [];
    for await (const row of readRows(file)) read.push(row);
    expect([await checkBackup(file), read]).toEqual([origin, rows]);
  });
  await fc.assert(roundTrip, { seed: 7, numRuns: 30 });
});
