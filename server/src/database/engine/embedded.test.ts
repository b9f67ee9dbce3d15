import { fsyncSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openEmbedded } from './embedded';

vi.mock('node:fs', async (original) => {
  const fs: any = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test('a commit reaches the disk, and one process at a time has the directory', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'tds-embedded-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const db = await openEmbedded(directory);
  await sql`create table kept (word text)`.execute(db);
  vi.mocked(fsyncSync).mockClear();
  await sql`insert into kept values ('coffee')`.execute(db);
  expect(fsyncSync).toHaveBeenCalled();
  await expect(openEmbedded(directory)).rejects.toThrow('Another server is using');
  await db.destroy();

  const reopened = await openEmbedded(directory);
  expect((await sql`select word from kept`.execute(reopened)).rows).toEqual([{ word: 'coffee' }]);
  await reopened.destroy();
});
