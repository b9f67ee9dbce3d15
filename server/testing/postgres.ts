import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmodSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findProgram } from '../../scripts/programs.js';
import { freePort } from './ports';

/** Runs one statement on a connection of its own, and gives the rows. */
export async function queryOnce(url, text, values?) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** Makes an empty database beside the one of `adminUrl`, and gives its address. */
export async function freshDatabase(adminUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryOnce(adminUrl, `create database ${name}`);
  return new URL(name, adminUrl).href;
}

/** A throwaway PostgreSQL on loopback. `settings` are those of postgresql.conf. */
export async function startPostgres(settings = {}) {
  const home = mkdtempSync(join(tmpdir(), 'tds-postgres-'));
  const data = join(home, 'data');
  chmodSync(home, 0o777);
  const run = (program, ...args) => {
    // PostgreSQL refuses to run as root.
    const [command, ...rest] = [
      ...(process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : []),
      findProgram(program),
    ];
    return promisify(execFile)(command, [...rest, '-D', data, ...args], { cwd: home });
  };
  const port = await freePort();
  const flags = Object.entries(settings).map(([name, value]) => ` -c ${name}=${value}`);
  let running = false;

  /** The postmaster first, so that it starts no more. Each of its children leads a process group of its own. */
  function signalAll(signal) {
    const postmaster = readFileSync(join(data, 'postmaster.pid'), 'utf8').split('\n')[0];
    process.kill(Number(postmaster), signal);
    for (const child of execFileSync('pgrep', ['-P', postmaster], { encoding: 'utf8' }).trim().split('\n')) {
      try {
        process.kill(Number(child), signal);
      } catch (error) {
        if (error.code !== 'ESRCH') throw error;
      }
    }
  }

  const postgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async start() {
      await run(
        'pg_ctl',
        '-l',
        join(home, 'log'),
        '-o',
        `-h 127.0.0.1 -p ${port} -k ${home}${flags.join('')}`,
        'start',
      );
      running = true;
    },
    /** Keeps the data for `start`. `immediate` is a crash, and `fast` an orderly shutdown. */
    async halt(mode = 'immediate') {
      await run('pg_ctl', '-m', mode, 'stop');
      running = false;
    },
    /** Connections stay open, and nothing is answered. */
    freeze: () => signalAll('SIGSTOP'),
    thaw: () => signalAll('SIGCONT'),
    /** For good, with the data. */
    async stop() {
      if (running) await postgres.halt();
      rmSync(home, { recursive: true });
    },
  };
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  await postgres.start();
  return postgres;
}

export default async function setup({ provide }) {
  const { url, stop } = await startPostgres({ fsync: 'off' });
  provide('postgresUrl', url);
  return stop;
}
