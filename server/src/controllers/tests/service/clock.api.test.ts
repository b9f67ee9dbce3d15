import { DAY, HOUR } from '@tds/contract';
import { expect, test } from 'vitest';
import { isOnMap, publish } from '../../../../testing/activities';
import { contentsOf } from '../../../../testing/every-table';
import { testServer } from '../../../../testing/harness';
import { seed } from '../../../admin/demo/seed';
import { STOPS } from '../../../admin/demo/stops';

const server = testServer();

async function runJobsAfter(ms) {
  server.advance(ms);
  await server.runJobs();
}

/** A profile's revision rises as its location goes, and the last digits of the map's sums depend on their order. */
const BESIDE_THE_POINT = /"(revision|lat_sum|lng_sum)": [^,}]+/g;

/** Without the locations, and the pauses between one driver's mails. */
async function lastingRows() {
  const { locations, mailings, plan_mailings, ...lasting }: any = await contentsOf(server.world.db);
  return Object.entries<string[]>(lasting).flatMap(([table, rows]) =>
    rows.map((row) => `${table} ${row.replace(BESIDE_THE_POINT, '')}`),
  );
}

test('after the jobs have run with the clock a day ahead, and then with it right, only locations are lost', async () => {
  await seed(server.world, STOPS.slice(0, 2));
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
  const before = await lastingRows();

  await runJobsAfter(DAY);
  await runJobsAfter(-DAY);

  expect(await isOnMap(viewer, tonight)).toBe(true);
  const after = await lastingRows();
  const lacking = (rows, others) => rows.filter((row) => !others.includes(row));
  expect({ lost: lacking(before, after), added: lacking(after, before) }).toEqual({ lost: [], added: [] });
});
