import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
export const EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
/** Compilers and tests make much short-lived garbage. With more room for it, they take a fifth less time. */
export const TOOL_ENV = { NODE_OPTIONS: '--max-semi-space-size=128', ...process.env };

/** Runs a command line in the project, and ends this process if it fails. */
export function run(command, { folder = '.', env } = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    cwd: join(ROOT, folder),
    env: { ...TOOL_ENV, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
