import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchServerWith } from './server';

/** Makes the migrated, empty data folder that each browser test's server starts from a copy of. */
export default async function makeTemplate() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'tds-template-'));
  await (await launchServerWith({ DATA_DIR, BRIEF: true })).kill('SIGTERM');
  process.env.DATA_TEMPLATE = DATA_DIR;
  return () => rmSync(DATA_DIR, { recursive: true });
}
