import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, utimesSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY, HOUR } from '@tds/contract';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { lockPath } from './directory-lock';
import { databaseFolder, openEmbedded } from './embedded';

// Test files share their modules, so one that mocks a module loads its own, and leaves none behind.
vi.hoisted(() => vi.resetModules());
afterAll(() => void vi.resetModules());

const syncs = vi.hoisted(() => new Int32Array(new SharedArrayBuffer(4)));

// The engine's own thread, with a count of its calls to fsync.
vi.mock('node:worker_threads', async (original) => {
  const threads: any = await original();
  const counting = (url) => `
    const fs = require('node:fs');
    const { fsyncSync } = fs;
    fs.fsyncSync = (file) => (require('node:worker_threads').workerData.syncs[0]++, fsyncSync(file));
    require('node:module').syncBuiltinESMExports();
    import(${JSON.stringify(url)});`;
  class Worker extends threads.Worker {
    constructor(url, options) {
      super(counting(url), { ...options, eval: true, workerData: { ...options.workerData, syncs } });
    }
  }
  return { ...threads, Worker };
});

const MB = 2 ** 20;
const directory = mkdtempSync(join(tmpdir(), 'tds-embedded-'));
const logFolder = join(databaseFolder(directory), 'pg_wal');
const logFiles = () =>
  readdirSync(logFolder)
    .filter((name) => name.startsWith('0'))
    .map((name) => join(logFolder, name));
const run = async (text) => (await sql.raw<any>(text).execute(db)).rows;

let db;
beforeEach(async () => void (db = await openEmbedded(directory)));
afterEach(async () => {
  vi.useRealTimers();
  await db.destroy();
});
afterAll(() => rmSync(directory, { recursive: true }));

test('a commit reaches the disk, and is there after a restart', async () => {
  await run('create table kept (word text)');
  syncs[0] = 0;
  await run(`insert into kept values ('coffee')`);
  expect(syncs[0]).toBeGreaterThan(0);
  await db.destroy();
  db = await openEmbedded(directory);
  expect(await run('select word from kept')).toEqual([{ word: 'coffee' }]);
});

test('the log stays under 256 MB, however much is written', async () => {
  await run(
    `create table photo (bytes text); alter table photo alter bytes set storage external; insert into photo values ('')`,
  );
  let largest = 0;
  for (let written = 0; written < 320 * MB; written += MB) {
    await run(`update photo set bytes = repeat('x', ${MB})`);
    const sizes = logFiles().map((file) => statSync(file, { throwIfNoEntry: false })?.size ?? 0);
    largest = Math.max(
      largest,
      sizes.reduce((sum, size) => sum + size),
    );
  }
  expect(largest).toBeGreaterThan(16 * MB);
  expect(largest).toBeLessThan(256 * MB);
  await run('drop table photo');
});

test.each([
  ['an hour later', 'first', HOUR],
  ['after a start with the clock a day ahead', 'second', DAY],
  ['once that clock is right again', 'third', HOUR],
])('a past value has left the log %s', async (_, table, ahead) => {
  const isLogged = () => logFiles().some((file) => readFileSync(file).includes(`${table} square`));
  await run(`create table ${table} (square text); create index on ${table} (square)`);
  await run(`insert into ${table} values ('${table} square')`);
  await run(`update ${table} set square = 'elsewhere'`);
  expect(isLogged()).toBe(true);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ahead });
  await expect.poll(isLogged, { timeout: 30_000, interval: 300 }).toBe(false);
  // The first change to a page after a checkpoint puts the whole page in the log.
  await run(`update ${table} set square = 'further'`);
  expect(isLogged()).toBe(false);
});

test('the lock of a server that crashed while its clock was a day ahead is taken over', async () => {
  await db.destroy();
  const tomorrow = new Date(Date.now() + DAY);
  mkdirSync(lockPath(directory));
  utimesSync(lockPath(directory), tomorrow, tomorrow);
  db = await openEmbedded(directory);
  expect(await run('select 1 as answer')).toEqual([{ answer: 1 }]);
});
