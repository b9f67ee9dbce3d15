import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findProgram } from '../../scripts/programs.js';
import { openPostgres } from '../../server/src/database/engine/postgres';
import { createLogger } from '../../server/src/utils/logger';
import { contentsOf, fillEveryTable, tracesIn, withoutWhereabouts } from '../../server/testing/every-table';
import { httpClient } from '../../server/testing/harness';
import { freshDatabase, queryOnce, startPostgres } from '../../server/testing/postgres';
import { RELEASE_BACKUP, testReleaseData } from '../../server/testing/release';
import { launchServer, PROGRAM } from '../support/server';

const MANUAL = readFileSync(join(import.meta.dirname, '../../docs/operations.md'), 'utf8');
const home = mkdtempSync(join(tmpdir(), 'tds-dump-'));
const FILE = join(home, 'monday.dump');

function shell(line, env) {
  const PATH = dirname(findProgram('pg_dump')) + delimiter + process.env.PATH;
  return promisify(execFile)('sh', ['-c', line], { env: { PATH, FILE, ...env }, encoding: 'buffer', maxBuffer: 1e8 });
}

/** Runs the manual's own line. */
const recipe = (program, env) => shell(new RegExp(`^.*${program} --.*$`, 'm').exec(MANUAL)[0], env);

async function contentsAt(url) {
  const db = openPostgres(url, createLogger('silent'));
  return contentsOf(db).finally(() => db.destroy());
}

let postgres, DATABASE_URL, before;
beforeAll(async () => {
  postgres = await startPostgres({ fsync: 'off' });
  DATABASE_URL = await freshDatabase(postgres.url);
  before = await fillEveryTable({ DATABASE_URL });
  await recipe('pg_dump', { DATABASE_URL });
});
afterAll(async () => {
  await postgres.stop();
  rmSync(home, { recursive: true });
});

test('the recipe brings back all but where drivers are and will be, and a server runs on it', async () => {
  expect(Object.keys(before).filter((table) => before[table].length === 0)).toEqual([]);
  const restored = { DATABASE_URL: await freshDatabase(postgres.url) };
  await recipe('pg_restore', restored);
  expect(await contentsAt(restored.DATABASE_URL)).toEqual(withoutWhereabouts(before));

  const server = await launchServer(restored);
  try {
    const email = 'dalehutchins@example.com';
    await server.call('POST', '/auth/email', { email });
    const { token } = await server.call('POST', '/auth/session', {
      provider: 'email',
      token: server.lastMailTo(email).token,
    });
    const dale = httpClient(server.url, token);
    expect((await dale.get('/friends')).body.friends).toHaveLength(1);
    expect((await dale.get('/nearby')).body).toMatchObject({ locationKnown: false, drivers: [] });
  } finally {
    await server.close();
  }
});

test('the dump is private and holds no location, where a plain one does', async () => {
  expect(statSync(FILE).mode & 0o777).toBe(0o600);
  const { stdout: unpacked } = await shell('pg_restore --file=- "$FILE"', {});
  expect(unpacked.includes('Dale Hutchins')).toBe(true);
  expect(tracesIn(unpacked)).toEqual([]);
  expect(tracesIn((await shell('pg_dump "$DATABASE_URL"', { DATABASE_URL })).stdout)).toEqual(['present']);
});

test('the recipe overwrites neither a dump nor a database', async () => {
  const dump = readFileSync(FILE);
  await expect(recipe('pg_dump', { DATABASE_URL })).rejects.toThrow(/exist/);
  expect(readFileSync(FILE).equals(dump)).toBe(true);
  await expect(recipe('pg_restore', { DATABASE_URL })).rejects.toThrow('already exists');
  expect(await contentsAt(DATABASE_URL)).toEqual(before);
});

test('a dump that is cut short restores nothing', async () => {
  const empty = { DATABASE_URL: await freshDatabase(postgres.url), FILE: join(home, 'cut.dump') };
  await shell(`head -c -2000 "${FILE}" > "$FILE"`, empty);
  await expect(recipe('pg_restore', empty)).rejects.toThrow('end of file');
  expect(await contentsAt(empty.DATABASE_URL)).toEqual({});
});

/** An empty database and its owner, who has no other right, as in the manual. */
async function unprivilegedDatabase(name) {
  await queryOnce(postgres.url, `create role ${name} login`);
  await queryOnce(postgres.url, `create database ${name} owner ${name} template template0`);
  return { DATABASE_URL: Object.assign(new URL(name, postgres.url), { username: name }).href };
}

const command = (env, ...words) => promisify(execFile)(process.execPath, [PROGRAM, ...words], { env });

test('an embedded database moves into PostgreSQL, whole or not at all', { timeout: 240_000 }, async () => {
  const [embedded, target] = [{ DATA_DIR: join(home, 'data') }, await unprivilegedDatabase('outgrown')];
  const [file, broken] = [join(home, 'embedded.backup'), join(home, 'broken.backup')];
  const held = await fillEveryTable(embedded);
  await command(embedded, 'backup', file);

  writeFileSync(broken, gzipSync(String(gunzipSync(readFileSync(file))).replace(/end\n$/, 'strangers\t{}\nend\n')));
  await expect(command(target, 'restore', broken)).rejects.toThrow('no table "strangers"');
  expect(await contentsAt(target.DATABASE_URL)).toEqual({});

  await command(target, 'restore', file);
  await expect(command(target, 'restore', file)).rejects.toThrow('is not empty');
  expect(await contentsAt(target.DATABASE_URL)).toEqual(withoutWhereabouts(held));
  const rules = `select conname, pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace
    union all select tgname, tgenabled::text from pg_trigger where not tgisinternal order by 1, 2`;
  expect(await queryOnce(target.DATABASE_URL, rules)).toEqual(await queryOnce(DATABASE_URL, rules));
});

describe("the first release's backup, restored into PostgreSQL", () => {
  async function restored() {
    const target = await unprivilegedDatabase('released');
    await command(target, 'restore', RELEASE_BACKUP);
    return target;
  }
  testReleaseData(restored, { hasLocations: false });
});
