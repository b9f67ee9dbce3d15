import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { launch } from './support/cluster';
import { phoneOn } from './support/phone';
import { startTraffic } from './support/traffic';

test('20 kills of the embedded server lose nothing that it acknowledged', { timeout: 600_000 }, async () => {
  const server = await launch({});
  const [ann, bo] = [await phoneOn(server), await phoneOn(server)];
  const traffic = await startTraffic(ann, bo);
  for (let kill = 1; kill <= 20; kill++) {
    await traffic.flows();
    await sleep(kill * 7);
    await server.kill('SIGKILL');
    await server.start();
    // Spares each round the app's wait between tries, which the last round sits through.
    if (kill < 20) for (const phone of [ann, bo]) phone.reopen();
  }
  await traffic.flows();
  await traffic.finish();
});

test('a second server on one DATA_DIR refuses to start, and says why', async () => {
  const first = await launch({});
  await expect(launch({ DATA_DIR: first.dataDir })).rejects.toThrow(/exit code 1.*Another server is using .*DATA_DIR/s);
  expect(await first.call('GET', '/health')).toEqual({ status: 'ok' });
});
