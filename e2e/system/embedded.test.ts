import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, utimesSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { lockPath } from '../../server/src/database/engine/directory-lock';
import { PROGRAM } from '../support/server';
import { launch } from './support/cluster';
import { phoneOn } from './support/phone';
import { startTraffic } from './support/traffic';

test('20 kills of the embedded server lose nothing that it acknowledged', { timeout: 900_000 }, async () => {
  const server = await launch();
  const [ann, bo] = [await phoneOn(server), await phoneOn(server)];
  const traffic = await startTraffic(ann, bo);
  for (let kill = 1; kill <= 20; kill++) {
    await traffic.flows();
    await sleep(kill * 7);
    await server.kill('SIGKILL');
    // Spares each round the waits for the lock and between the app's tries, which the last round sits through.
    if (kill < 20) utimesSync(lockPath(server.dataDir), 0, 0);
    await server.start();
    if (kill < 20) for (const phone of [ann, bo]) phone.reopen();
  }
  await traffic.flows();
  await traffic.finish();
});

test('a kill while the first start makes the database does not spoil the next start', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'tds-first-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const first = spawn(process.execPath, [PROGRAM], { env: { DATA_DIR, PORT: '0' }, stdio: 'ignore' });
  // PGlite writes this file early, and takes it for the sign of a whole database.
  const begun = () => readdirSync(DATA_DIR).some((folder) => existsSync(join(DATA_DIR, folder, 'PG_VERSION')));
  await vi.waitUntil(begun, { timeout: 60_000, interval: 1 }).finally(() => first.kill('SIGKILL'));
  await once(first, 'close');
  expect(await (await launch({ DATA_DIR })).call('GET', '/health')).toEqual({ status: 'ok' });
});

test('a second server on one DATA_DIR refuses to start, even from another container, and says why', async () => {
  const first = await launch();
  const WRAPPER = ['unshare', '--map-root-user', '--net', '--ipc', '--mount', '--pid', '--kill-child'];
  await expect(launch({ DATA_DIR: first.dataDir, WRAPPER })).rejects.toThrow(
    /exit code 1.*Another server is using .*DATA_DIR/s,
  );
  expect(await first.call('GET', '/health')).toEqual({ status: 'ok' });
});
