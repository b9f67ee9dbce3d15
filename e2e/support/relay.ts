import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { findProgram } from '../../scripts/programs.js';
import { freePort } from '../../server/testing/ports';

const SHIPPED = join(import.meta.dirname, '../../deploy/turnserver.conf');

/** Loopback too, but not the pages' 127.0.0.1, so that a test can tell the relay's address from theirs. */
export const RELAY_ADDRESS = '127.0.0.2';

/** coturn on the shipped configuration, with the operator's four lines filled in for loopback. */
export async function startRelay(...more) {
  const [port, secret, folder] = [await freePort(), randomUUID(), mkdtempSync(join(tmpdir(), 'tds-turn-'))];
  const args = [
    ...['-c', SHIPPED, `--static-auth-secret=${secret}`, '--listening-ip=127.0.0.1'],
    ...[`--relay-ip=${RELAY_ADDRESS}`, `--allowed-peer-ip=${RELAY_ADDRESS}`, '--allow-loopback-peers'],
    ...[`--listening-port=${port}`, '--no-tls', `--pidfile=${folder}/pid`, `--userdb=${folder}/db`],
    ...more,
  ];
  const listens = () =>
    new Promise((resolve) => {
      const probe = connect(port, '127.0.0.1', () => resolve(probe.destroy().destroyed));
      probe.on('error', () => resolve(false));
    });
  let child;
  let ended;
  const relay = {
    settings: { TURN_URL: `turn:127.0.0.1:${port}`, TURN_SECRET: secret },
    async start() {
      child = spawn(findProgram('turnserver'), args, { cwd: folder, stdio: 'ignore' });
      ended = once(child, 'exit');
      await expect.poll(listens).toBe(true);
    },
    async kill() {
      child.kill('SIGKILL');
      await ended;
    },
    async close() {
      await relay.kill();
      rmSync(folder, { recursive: true });
    },
  };
  await relay.start();
  return relay;
}
