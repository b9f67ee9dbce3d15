import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { findProgram } from '../../scripts/programs.js';
import { openPostgres } from '../../server/src/database/engine/postgres';
import { createLogger } from '../../server/src/utils/logger';
import { contentsOf, fillEveryTable, tracesIn } from '../../server/testing/every-table';
import { httpClient } from '../../server/testing/harness';
import { freshDatabase, startPostgres } from '../../server/testing/postgres';
import { launchServerWith } from '../support/server';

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

test('the recipe brings back every table but the locations, and a server runs on it', async () => {
  expect(Object.keys(before).filter((table) => before[table].length === 0)).toEqual([]);
  const restored = { DATABASE_URL: await freshDatabase(postgres.url) };
  await recipe('pg_restore', restored);
  expect(await contentsAt(restored.DATABASE_URL)).toEqual({ ...before, locations: [] });

  const server = await launchServerWith(restored);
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
