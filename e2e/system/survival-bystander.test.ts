import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { median, timed } from '../../bench/timing';
import { publish } from '../../server/testing/activities';
import { launchServer } from '../support/server';
import { chatOn, driverOn } from './support/cluster';

let server;
beforeAll(async () => {
  server = await launchServer({ BRIEF: true });
  for (let hosts = 0; hosts < 3; hosts++) {
    const host = await driverOn(server);
    for (let pins = 0; pins < 10; pins++) await publish(host);
    await host.get('/geocode?q=sa');
  }
});
afterAll(() => server.close());

async function timeMessages(say, count) {
  const times = [];
  while (times.length < count) {
    await sleep(100);
    times.push(await timed(async () => expect(await say('Still there?')).toHaveProperty('message')));
  }
  return times;
}

test.each([
  ['GET /geocode', (driver) => driver.get('/geocode?q=sa')],
  ['PUT /me', (driver) => driver.put('/me', { bio: String(Math.random()) })],
  ['GET /activities', (driver) => driver.get('/activities?bbox=-88,41,-87,42')],
])(
  "a loop of 50 at a time on %s gets 429, and a bystander's message takes at most 3 times as long",
  async (_, send) => {
    const [{ say }, looper] = [await chatOn(server), await driverOn(server)];
    const quiet = await timeMessages(say, 10);

    const statuses = new Set();
    let looping = true;
    const loops = Array.from({ length: 50 }, async () => {
      while (looping) statuses.add((await send(looper)).status);
    });
    const disturbed = await timeMessages(say, 30).finally(() => (looping = false));
    await Promise.all(loops);

    quiet.push(...(await timeMessages(say, 10)));
    expect(statuses).toEqual(new Set([200, 429]));
    expect(median(disturbed)).toBeLessThanOrEqual(3 * median(quiet));
  },
);
