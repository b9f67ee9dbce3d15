import { execFileSync } from 'node:child_process';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findProgram } from '../../scripts/programs.js';
import { freePort } from './ports';

/** A throwaway PostgreSQL on loopback. */
export async function startPostgres() {
  const home = mkdtempSync(join(tmpdir(), 'tds-postgres-'));
  chmodSync(home, 0o777);
  const run = (program, ...args) => {
    // PostgreSQL refuses to run as root.
    const [command, ...rest] = [
      ...(process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : []),
      findProgram(program),
    ];
    execFileSync(command, [...rest, '-D', join(home, 'data'), ...args], { cwd: home });
  };
  const port = await freePort();
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  run('pg_ctl', '-l', join(home, 'log'), '-o', `-h 127.0.0.1 -p ${port} -k ${home}`, '-w', 'start');
  const stop = () => {
    run('pg_ctl', '-m', 'immediate', 'stop');
    rmSync(home, { recursive: true });
  };
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, stop };
}

export default async function setup({ provide }) {
  const { url, stop } = await startPostgres();
  provide('postgresUrl', url);
  return stop;
}
