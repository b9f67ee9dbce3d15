import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findProgram } from '../../scripts/programs.js';
import { freePort } from './ports';

/** A throwaway PgBouncer on loopback, in session mode and otherwise as it comes, in front of one database. */
export async function startPgBouncer(databaseUrl) {
  const home = mkdtempSync(join(tmpdir(), 'tds-pgbouncer-'));
  chmodSync(home, 0o755);
  const url = new URL(databaseUrl);
  const target = `* = host=${url.hostname} port=${url.port} user=${url.username}`;
  url.port = await freePort();
  const own = ['listen_addr = 127.0.0.1', `listen_port = ${url.port}`, 'unix_socket_dir =', 'auth_type = any'];
  const file = join(home, 'pgbouncer.ini');
  writeFileSync(file, ['[databases]', target, '[pgbouncer]', ...own, 'pool_mode = session', ''].join('\n'));
  // PgBouncer refuses to run as root.
  const flags = process.getuid?.() === 0 ? ['--user', 'postgres'] : [];
  const child = spawn(findProgram('pgbouncer'), [...flags, file], { stdio: ['ignore', 'ignore', 'pipe'] });
  const ended = once(child, 'close');
  let output = '';
  await new Promise((resolve, reject) => {
    void ended.then(() => reject(new Error(`PgBouncer did not start: ${output}`)));
    child.stderr.on('data', (text) => (output += text).includes('process up') && resolve(undefined));
  });
  return {
    url: url.href,
    async stop() {
      child.kill('SIGKILL');
      await ended;
      rmSync(home, { recursive: true });
    },
  };
}
