import { statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { SECOND } from '@tds/contract';
import { lock } from 'proper-lockfile';

export class DirectoryInUse extends Error {}

/** Its holder renews the lock each second. A crashed one's is taken over after this long. */
const STALE = 4 * SECOND;
const ASK_EVERY = SECOND / 10;
const PATIENCE = { retries: (STALE + 1.5 * SECOND) / ASK_EVERY, minTimeout: ASK_EVERY, factor: 1 };

// Node ignores this signal, so that a write past a limit on file size only fails. The library would end the process.
process.on('SIGXFSZ', () => {});

export function lockPath(directory: string): string {
  return join(directory, 'lock');
}

/** Two processes on one embedded database silently lose commits. The lock is in the folder, so containers share it. */
export async function lockDirectory(directory: string): Promise<() => Promise<void>> {
  const lockfilePath = lockPath(directory);
  const now = new Date();
  // One that was left under a clock that ran ahead would otherwise stay fresh until that time.
  const renewedAt = statSync(lockfilePath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  if (renewedAt > now.getTime() + STALE) utimesSync(lockfilePath, now, now);

  function onCompromised(): never {
    throw new Error(`The lock on ${directory} has been removed or taken over, so this process must not write there.`);
  }
  try {
    return await lock(directory, { lockfilePath, stale: STALE, update: SECOND, retries: PATIENCE, onCompromised });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
    throw new DirectoryInUse(`Another server is using ${directory}. Stop it, or choose another DATA_DIR.`);
  }
}
