import { DAY, MINUTE } from '@tds/contract';
import { beforeEach, expect, test } from 'vitest';
import { draft, drivers, ids, publish, WALCOTT } from '../../../../testing/activities';
import { contentsOf } from '../../../../testing/every-table';
import { testServer } from '../../../../testing/harness';
import { clearRoads, heldRuns, planNotices, planRun } from '../../../../testing/plans';
import { admit } from '../../../model/accounts/admission';
import { publishActivity } from '../../../model/activities/hosting';
import { digest } from '../../../utils/secrets';

const EXACT = [
  { lat: 41.876543, lng: -87.634567 },
  { lat: 39.743219, lng: -104.987654 },
];
const ON_THE_RUN = { ...WALCOTT, startAt: '2027-01-14T19:00' };
const server = testServer({ env: { MODERATOR_EMAILS: 'moderator@example.com' } });
const start = server.time;
let driver, host;
beforeEach(async () => {
  server.time = start;
  await clearRoads(server);
  [driver, host] = await drivers(server, 2);
});

async function tablesHolding(pattern) {
  const contents = Object.entries<string[]>(await contentsOf(server.world.db));
  return contents.flatMap(([table, rows]) => (rows.some((row) => row.match(pattern)) ? table : [])).sort();
}

/** A run with an activity on it, a notice of that, and a mail that waits. */
async function busyRun() {
  const plan = await planRun(driver, { places: EXACT });
  const activity = await publish(host, ON_THE_RUN);
  await server.runJobs();
  expect(await tablesHolding(plan.id)).toEqual(['plan_matches', 'plan_notices', 'plans']);
  return { plan, activity };
}

test('no table holds a place as it was sent, only those that backups skip hold the run, and no log does', async () => {
  const { plan, activity } = await busyRun();
  await plan.list();
  server.advance(DAY);
  await server.runJobs();
  expect(server.mails.filter(({ to }) => to === driver.email)).toHaveLength(1);
  expect(await tablesHolding(/41\.876|87\.634|39\.743|104\.987/)).toEqual([]);
  expect(await tablesHolding('Denver, CO')).toEqual(['plans']);
  expect(await tablesHolding(`^(?=.*${driver.id})(?=.*${activity.id})`)).toEqual(['plan_notices']);
  expect(server.logs.join()).not.toMatch(new RegExp(`${plan.id}|Denver|-87\\.6|2027-01-12`));
});

test('a friend, a host and a moderator get the same answers with a run as without', async () => {
  host = await server.driver({ email: 'moderator@example.com' });
  await host.post('/friend-requests', { toId: driver.id });
  await driver.post('/friend-requests', { toId: host.id });
  const socket = await host.connect();
  const { plan, activity } = await busyRun();
  const paths = ['/me/replica', '/plans', '/moderation/reports', `/users/${driver.id}`, activity.path];
  const answers = async () => {
    const all = await Promise.all([...paths, `/plans/${plan.id}/activities`].map((path) => host.get(path)));
    return [...all, await host.delete(`/plans/${plan.id}`)].map(({ status, text }) => [status, text]);
  };
  const withRun = await answers();
  expect(withRun.map(([status]) => status)).toEqual([200, 200, 200, 200, 200, 404, 204]);
  expect(ids((await driver.get('/plans')).body.plans)).toEqual([plan.id]);
  await driver.delete(`/plans/${plan.id}`);
  expect(await answers()).toEqual(withRun);
  expect(JSON.stringify(socket.heard)).not.toMatch(/plan/i);
});

test('publishing reads no plan, so its time cannot tell of one', async () => {
  await planRun(driver);
  const statements = [];
  const db = server.world.db.withPlugin({
    transformQuery({ node, queryId }) {
      statements.push(server.world.db.getExecutor().compileQuery(node, queryId).sql);
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  const admitted = await admit(server.world, digest(host.token), 'driver');
  await publishActivity({ ...server.world, db }, admitted, draft(ON_THE_RUN));
  expect(statements.join().match(/\bplan\w+/g)).toEqual(['plan_queue']);
});

test.each([
  ['the run is deleted', (plan) => driver.delete(`/plans/${plan.id}`)],
  ['the account is deleted', () => driver.delete('/me')],
])('when %s, its notices and its waiting mail go at once', async (_, erase) => {
  const { plan } = await busyRun();
  expect((await erase(plan)).status).toBeLessThan(300);
  expect(await tablesHolding(plan.id)).toEqual([]);
  server.advance(DAY);
  await server.runJobs();
  expect(server.mails.filter(({ to }) => to === driver.email)).toEqual([]);
});

test('a run is erased with its notices a day after its last day has ended everywhere on it', async () => {
  const { plan } = await busyRun();
  server.time = new Date('2027-01-15T23:59-07:00');
  await server.runJobs();
  expect(Object.keys(await heldRuns(driver))).toEqual([plan.id]);
  server.advance(MINUTE);
  expect(await heldRuns(driver)).toEqual({});
  await server.runJobs();
  expect([await tablesHolding(plan.id), await planNotices(driver)]).toEqual([[], []]);
});
