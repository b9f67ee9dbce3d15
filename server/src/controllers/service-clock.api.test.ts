import { DAY, HOUR } from '@tds/contract';
import { expect, test } from 'vitest';
import { isOnMap, publish } from '../../testing/activities';
import { contentsOf } from '../../testing/every-table';
import { testServer } from '../../testing/harness';
import { seed } from '../admin/demo/seed';

const server = testServer();

async function runJobsAfter(ms) {
  server.advance(ms);
  await server.runJobs();
}

/** The map's tallies add up coordinates, and adding in another order changes the last digits. */
const rounded = (row) => row.replace(/\d+\.\d+/g, (number) => Number(number).toFixed(7));

test('after the jobs have run with the clock a day ahead, and then with it right, only locations are lost', async () => {
  await seed(server.world);
  const [host, viewer, leaver] = [await server.driver(), await server.driver(), await server.driver()];
  const tonight = await publish(host, { startAt: new Date(server.time.getTime() + 6 * HOUR).toISOString() });
  const today = server.time.toISOString().slice(0, 10);
  expect((await viewer.post('/plans', { places: [{ lat: 41.9, lng: -87.6 }], from: today, to: today })).status).toBe(
    200,
  );
  expect((await leaver.delete('/me', { confirm: 'DELETE' })).status).toBeLessThan(300);
  // The first run leaves notices of what lies on a plan, and the second mails them.
  await runJobsAfter(HOUR / 2);
  await runJobsAfter(HOUR / 2);
  const before = await contentsOf(server.world.db);

  await runJobsAfter(DAY);
  await runJobsAfter(-DAY);

  expect(await isOnMap(viewer, tonight)).toBe(true);
  const after = await contentsOf(server.world.db);
  // A profile's revision rises as its location goes, and the tables of mailings hold only the pauses between mails.
  const textOf = (rows) => String(rows.map((row) => rounded(row).replace(/"revision": \d+/, '')).sort());
  const changed = Object.keys(before).filter((table) => textOf(before[table]) !== textOf(after[table]));
  expect(changed.sort()).toEqual(['locations', 'mailings', 'plan_mailings']);
});
