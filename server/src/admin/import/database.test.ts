import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { listSources } from './commands';
import { withStops } from './database';

test('only an import makes a database, and each command says which one it used', { timeout: 120_000 }, async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'tds-import-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  async function run(options?) {
    const lines: string[] = [];
    const print = (line) => void lines.push(line);
    await withStops({ DATA_DIR }, { print, ...options }, (db) => listSources(db, print));
    return lines;
  }
  await expect(run()).rejects.toThrow(`${DATA_DIR} holds no database`);
  expect(readdirSync(DATA_DIR)).toEqual([]);
  expect((await run({ mayCreate: true }))[0]).toContain(`Made a new embedded database in ${DATA_DIR}.`);
  expect(await run()).toEqual([`Using the embedded database in ${DATA_DIR}.`, 'Nothing has been imported.']);
});
