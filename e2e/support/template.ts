import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchServer } from './server';

/** Makes the migrated, empty data folder that each launched server starts from a copy of. */
export default async function makeTemplate() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'tds-template-'));
  await (await launchServer({ DATA_DIR, BRIEF: true })).kill('SIGTERM');
  process.env.DATA_TEMPLATE = DATA_DIR;
  return () => rmSync(DATA_DIR, { recursive: true });
}
