import { DAY, HOUR } from '@tds/contract';
import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { befriend, DENVER, drivers, keyOf, publish, WALCOTT } from '../../../../testing/activities';
import { testServer } from '../../../../testing/harness';
import { clearRoads, planNotices, planRun } from '../../../../testing/plans';
import { matchPublications } from '../../../model/plans/matching';
import { notePublication } from '../../../model/plans/publications';
import { transaction } from '../../../model/world';

const ON_THE_RUN = { ...WALCOTT, startAt: '2027-01-12T19:00' };
const OFF_THE_ROAD = { lat: 44, lng: -92 };
const server = testServer();
const start = server.time;
let driver, host, plan;
beforeEach(async () => {
  server.time = start;
  await clearRoads(server);
  [driver, host] = await drivers(server, 2);
  plan = await planRun(driver);
});

/** How many activities each of the reader's notices stands for, the latest first. */
async function told(reader = driver) {
  await server.runJobs();
  return (await planNotices(reader)).map(({ count }) => count);
}

/** Activities that are on the run, though nothing has queued them as such. */
async function unannounced(count) {
  const published = [];
  while (published.length < count) published.push(await publish(host, { ...ON_THE_RUN, ...OFF_THE_ROAD }));
  await server.runJobs();
  await server.world.db.updateTable('activities').set(WALCOTT).execute();
  return published;
}

test('a publication on the run is told once, on every device, however many runs it is on', async () => {
  await planRun(driver, { places: [WALCOTT] });
  const socket = await driver.connect();
  const activity = await publish(host, ON_THE_RUN);
  expect(await told()).toEqual([1]);
  const [notice] = await planNotices(driver);
  expect(notice).toMatchObject({ activityId: activity.id, activityTitle: 'Coffee', read: false });
  await vi.waitFor(() => expect(socket.heard).toContainEqual(['notice:new', notice]));
});

test('an activity that the driver has joined or is invited to is no find', async () => {
  const linked = await publish(host, { ...ON_THE_RUN, audience: 'friends' });
  expect((await driver.post(`${linked.path}/join`, { key: await keyOf(host, linked) })).body.joined).toBe(true);
  await befriend(host, driver);
  const { path } = await publish(host, { ...ON_THE_RUN, ...OFF_THE_ROAD });
  await host.post(`${path}/invitations`, { userIds: [driver.id] });
  expect((await host.patch(path, WALCOTT)).status).toBe(200);
  expect(await told()).toEqual([]);
});

test('notices merge while unread', async () => {
  await publish(host, ON_THE_RUN);
  await publish(host, { ...ON_THE_RUN, ...DENVER });
  expect(await told()).toEqual([2]);
  await driver.post('/notices/read');
  server.advance(HOUR);
  await publish(host, ON_THE_RUN);
  expect(await told()).toEqual([1, 2]);
  expect((await planNotices(driver))[0].planId).toBe(plan.id);
});

test('at most one mail goes in a day', async () => {
  const mailsAfter = async (hours) => {
    await publish(host, ON_THE_RUN);
    await server.runJobs();
    server.advance(hours * HOUR);
    await server.runJobs();
    return server.mails.filter(({ to }) => to === driver.email).length;
  };
  expect([await mailsAfter(1), await mailsAfter(1), await mailsAfter(22), await mailsAfter(2)]).toEqual([1, 1, 1, 2]);
});

test.each([
  ['place', OFF_THE_ROAD, WALCOTT],
  ['day', { startAt: '2027-01-20T19:00' }, { startAt: ON_THE_RUN.startAt }],
  ['audience', { audience: 'friends' }, { audience: 'anyone' }],
])('a new %s that brings an activity onto the run is told the first time only', async (_, off, on) => {
  const activity = await publish(host, { ...ON_THE_RUN, ...off });
  expect(await told()).toEqual([]);
  for (const change of [on, off, on]) {
    expect((await host.patch(activity.path, change)).status).toBe(200);
    await server.runJobs();
    await driver.post('/notices/read');
  }
  expect(await told()).toEqual([1]);
});

test('nobody is told of their own, of one that they may not see, or of one that was there before the run', async () => {
  const [blocked, friend, latecomer] = await drivers(server, 3);
  await planRun(friend);
  await driver.post('/blocks', { userId: blocked.id });
  await friend.post('/friend-requests', { toId: host.id });
  await host.post('/friend-requests', { toId: friend.id });
  const own = await publish(driver, ON_THE_RUN);
  await publish(blocked, ON_THE_RUN);
  await publish(host, { ...ON_THE_RUN, audience: 'friends' });
  await planRun(latecomer);
  await driver.patch(own.path, DENVER);
  expect([await told(), await told(friend), await told(latecomer)]).toEqual([[], [3], []]);
});

test('the phone hears of each change to its list, and of none to an activity that has left it', async () => {
  const [guest] = await drivers(server, 1);
  const activity = await publish(host, ON_THE_RUN);
  await server.runJobs();
  const send = vi.spyOn(server.world.fanout, 'send');
  const isHeard = async (change) => {
    send.mockClear();
    expect((await change()).status).toBe(200);
    await server.runJobs();
    return send.mock.calls.some(([userIds]: any) => userIds.includes(driver.id));
  };
  expect(await isHeard(() => guest.post(`${activity.path}/join`))).toBe(true);
  expect(await isHeard(() => host.patch(activity.path, { title: 'Supper' }))).toBe(true);
  expect(await isHeard(() => host.patch(activity.path, { audience: 'friends' }))).toBe(true);
  expect(await isHeard(() => host.patch(activity.path, { title: 'Secret supper' }))).toBe(false);
  expect(await isHeard(() => host.patch(activity.path, { audience: 'anyone' }))).toBe(true);
  expect(await isHeard(() => host.post(`${activity.path}/cancel`))).toBe(true);
  send.mockRestore();
});

test('matchers that run side by side tell of each activity once', async () => {
  for (const { id } of Array(3)
    .fill(await unannounced(15))
    .flat())
    await notePublication(server.world, id);
  await Promise.all([1, 2, 3].map(() => matchPublications(server.world)));
  expect(await told()).toEqual([15]);
});

test('a matcher that dies before its commit loses nothing and repeats nothing', async () => {
  const [activity] = await unannounced(1);
  await transaction(server.world, async (world) => {
    const stored = () => world.db.selectFrom('planNotices').select('activityId').execute();
    await notePublication(world, activity.id);
    await sql`savepoint alive`.execute(world.db);
    await matchPublications(world);
    expect(await stored()).toEqual([{ activityId: activity.id }]);
    await sql`rollback to alive`.execute(world.db);
    expect(await stored()).toEqual([]);
  });
  expect([await told(), await told()]).toEqual([[1], [1]]);
});

test('a clock that was a day ahead once costs neither a run on its last evening nor its notice', async () => {
  const tonight = await planRun(driver, { places: [DENVER], from: '2027-01-06', to: '2027-01-06' });
  server.time = new Date('2027-01-06T22:30-07:00');
  const activity = await publish(host, DENVER);
  server.advance(DAY);
  await server.runJobs();
  server.advance(-DAY);
  expect(await told()).toEqual([1]);
  expect((await tonight.list()).activities).toMatchObject([{ id: activity.id }]);
});
