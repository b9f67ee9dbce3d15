import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
export const EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command line in the project, and ends this process if it fails. */
export function run(command, { folder = '.', env } = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    cwd: join(ROOT, folder),
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
