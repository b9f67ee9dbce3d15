import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { httpClient } from '../../server/testing/harness';
import { photoForm, plainPicture } from '../../server/testing/photos';
import { launch } from './support/cluster';

const MOST_GROWTH_MB = 400;

function residentMb(pid) {
  return Number(/VmRSS:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1]) / 1024;
}

/** Ends a server that outgrows the cap, before it can hurt the machine. Gives a reader of its largest growth. */
function capMemory(server) {
  const before = residentMb(server.pid);
  let growth = 0;
  const timer = setInterval(() => {
    growth = Math.max(growth, residentMb(server.pid) - before);
    if (growth < 2 * MOST_GROWTH_MB) return;
    clearInterval(timer);
    void server.kill();
  }, 5);
  onTestFinished(() => clearInterval(timer));
  return () => growth;
}

async function driverOn(server, email) {
  await server.call('POST', '/auth/email', { email });
  const session = await server.call('POST', '/auth/session', {
    provider: 'email',
    token: server.lastMailTo(email).token,
  });
  const driver = httpClient(server.url, session.token);
  await driver.put('/me', { displayName: 'Driver', interests: ['coffee'], visibility: 'all' });
  await driver.post('/me/location', { lat: 41.6, lng: -90.8 });
  return driver;
}

test('twelve huge photos at once cost under 400 MB, and Nearby stays quick for others', async () => {
  const server = await launch({ BRIEF: false });
  const [sender, bystander] = [await driverOn(server, 'ann@example.com'), await driverOn(server, 'bo@example.com')];
  const rounds = [
    [413, plainPicture(12_000, 9000).jpeg({ progressive: true })],
    [200, plainPicture(8160, 6120).jpeg({ progressive: true, chromaSubsampling: '4:4:4' })],
    [200, plainPicture(12_000, 9000).withMetadata({ orientation: 6 }).jpeg({ optimiseCoding: false })],
  ] as const;
  const growth = capMemory(server);
  for (const [status, picture] of rounds) {
    const bytes = await picture.toBuffer();
    let sending = true;
    const uploads = Promise.all(Array.from({ length: 12 }, () => sender.put('/me/photo', photoForm(bytes))));
    const watch = async () => {
      const times = [];
      while (sending) {
        const start = performance.now();
        expect((await bystander.get('/nearby')).body.drivers).toHaveLength(1);
        times.push(performance.now() - start);
        await sleep(250);
      }
      return Math.max(...times);
    };
    const [answers, slowestMs] = await Promise.all([uploads.finally(() => (sending = false)), watch()]);
    expect(answers.map((answer) => answer.status)).toEqual(Array(12).fill(status));
    expect(slowestMs).toBeLessThan(1000);
    expect(growth()).toBeLessThan(MOST_GROWTH_MB);
  }
});
