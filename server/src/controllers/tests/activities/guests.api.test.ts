import { DAY, HOUR } from '@tds/contract';
import { beforeEach, expect, test } from 'vitest';
import {
  chatIds,
  CHICAGO,
  DENVER,
  drivers,
  ids,
  isOnMap,
  noticeKinds,
  outcome,
  publish,
} from '../../../../testing/activities';
import { testServer } from '../../../../testing/harness';
import { removeActivity } from '../../../model/activities/departures';

const server = testServer();
const readChat = async (driver, { chatGroupId }) => (await driver.get(`/conversations/${chatGroupId}/messages`)).status;
let host, guest;
beforeEach(async () => {
  [host, guest] = await drivers(server, 2);
});

test('of ten joins at once for one place, one gets in, and only that one has the chat', async () => {
  const activity = await publish(host, { cap: 2 });
  const crowd = await drivers(server, 10);
  const answers = await Promise.all(crowd.map((driver) => driver.post(`${activity.path}/join`)));
  const refusals = answers.filter(({ status }) => status !== 200).map(({ status, body }) => [status, body]);
  expect(refusals).toEqual(Array(9).fill([409, { code: 'activity_full', message: 'Activity full' }]));
  const winner = crowd[answers.findIndex(({ status }) => status === 200)];
  expect((await winner.post(`${activity.path}/join`)).body).toMatchObject({ joined: true, participantCount: 2 });
  for (const driver of crowd) expect(await readChat(driver, activity)).toBe(driver === winner ? 200 : 404);
  expect(await noticeKinds(host)).toEqual(['activity_joined']);
});

test('leaving ends the place in the list and the chat; the host cannot leave', async () => {
  const activity = await publish(host);
  expect((await guest.post(`${activity.path}/join`)).body.chatGroupId).toBe(activity.chatGroupId);
  for (let tries = 0; tries < 2; tries++) {
    const { body } = await guest.post(`${activity.path}/leave`);
    expect([body.joined, body.participantCount, body.chatGroupId]).toEqual([false, 1, undefined]);
  }
  expect(ids((await host.get(activity.path)).body.participants)).toEqual([host.id]);
  expect([await readChat(guest, activity), await chatIds(guest)]).toEqual([404, []]);
  expect(outcome(await host.post(`${activity.path}/leave`))).toEqual([409, 'host_cannot_leave']);
  expect((await guest.post(`${activity.path}/join`)).body.joined).toBe(true);
});

test('a removed guest is told, loses the chat and cannot rejoin', async () => {
  const activity = await publish(host);
  await guest.post(`${activity.path}/join`);
  expect(outcome(await guest.delete(`${activity.path}/participants/${host.id}`))).toEqual([403, 'not_host']);
  expect(outcome(await host.delete(`${activity.path}/participants/${host.id}`))).toEqual([409, 'host_cannot_leave']);
  for (let tries = 0; tries < 2; tries++)
    expect((await host.delete(`${activity.path}/participants/${guest.id}`)).body.participantCount).toBe(1);
  expect([await noticeKinds(guest), await readChat(guest, activity)]).toEqual([['guest_removed'], 404]);
  expect(outcome(await guest.post(`${activity.path}/join`))).toEqual([409, 'activity_closed']);
});

test('an outsider gets the host and the guests they could find anyway; a participant gets all', async () => {
  const hiddenHost = await server.driver({ visibility: 'hidden' });
  const { path } = await publish(hiddenHost);
  const viewer = await server.driver({ at: CHICAGO });
  const open = await server.driver({ at: CHICAGO });
  const near = await server.driver({ at: CHICAGO, visibility: 'radius', radiusKm: 10 });
  const far = await server.driver({ at: DENVER, visibility: 'radius', radiusKm: 10 });
  const hiddenFriend = await server.driver({ at: CHICAGO });
  await viewer.post('/friend-requests', { toId: hiddenFriend.id });
  expect((await hiddenFriend.post('/friend-requests', { toId: viewer.id })).body.state).toBe('accepted');
  await hiddenFriend.put('/me', { visibility: 'hidden' });
  for (const driver of [open, near, far, hiddenFriend]) {
    server.advance(1);
    await driver.post(`${path}/join`);
  }
  const { body } = await viewer.get(path);
  expect(ids(body.participants)).toEqual(ids([hiddenHost, open, near]));
  expect(body).toMatchObject({ participantCount: 5, distanceKm: 3 });
  expect(body.participants[1]).toEqual({ id: open.id, displayName: 'Driver', photoUrl: null });
  expect((await viewer.post(`${path}/join`)).body.participants).toHaveLength(6);
});

test('a driver joins 30 a day, and leaving gives none back', async () => {
  const paths = [];
  for (const owner of [host, await server.driver()]) {
    for (let made = 0; made < 16; made++) {
      paths.push((await publish(owner, { ...DENVER, startAt: new Date(server.time.getTime() + 2 * DAY) })).path);
    }
  }
  const answers = await Promise.all(paths.map((path) => guest.post(`${path}/join`)));
  const [refused, joined] = [429, 200].map((status) => paths.filter((_, index) => answers[index].status === status));
  expect([refused.length, joined.length]).toEqual([2, 30]);
  await guest.post(`${joined[0]}/leave`);
  server.advance(23 * HOUR);
  expect((await guest.post(`${refused[0]}/join`)).headers.get('retry-after')).toBe('3600');
  expect((await guest.post(`${joined[0]}/join`)).status).toBe(200);
  server.advance(HOUR);
  expect((await guest.post(`${refused[0]}/join`)).status).toBe(200);
});

test("a block hides each one's activities from the other, and each leaves the other's", async () => {
  const [ours, theirs] = [await publish(host), await publish(guest)];
  await guest.post(`${ours.path}/join`);
  await host.post(`${theirs.path}/join`);
  await host.post('/blocks', { userId: guest.id });
  const missing = await guest.get('/activities/nothing');
  for (const [viewer, hidden, own] of [
    [guest, ours, theirs],
    [host, theirs, ours],
  ]) {
    for (const answer of [await viewer.get(hidden.path), await viewer.post(`${hidden.path}/join`)]) {
      expect([answer.status, answer.text]).toEqual([404, missing.text]);
    }
    expect([await isOnMap(viewer, hidden), await isOnMap(viewer, hidden, 'view=list')]).toEqual([false, false]);
    expect([await chatIds(viewer), (await viewer.get(own.path)).body.participantCount]).toEqual([[own.chatGroupId], 1]);
  }
});

test("in a third driver's activity, a blocked pair are counted but not named to each other", async () => {
  const { path } = await publish(host);
  const other = await server.driver();
  for (const driver of [guest, other]) await driver.post(`${path}/join`);
  await guest.post('/blocks', { userId: other.id });
  for (const driver of [guest, other]) {
    const { body } = await driver.get(path);
    expect([ids(body.participants), body.participantCount]).toEqual([[host.id, driver.id], 3]);
  }
});

test("deleting an account cancels its activities without a name, and frees its places in others'", async () => {
  const [ours, theirs] = [await publish(host), await publish(guest)];
  await guest.post(`${ours.path}/join`);
  await host.post(`${theirs.path}/join`);
  await host.delete('/me');
  const { body } = await guest.get(ours.path);
  expect([body.state, body.host, ids(body.participants)]).toEqual(['cancelled', null, [guest.id]]);
  expect((await guest.get(theirs.path)).body.participantCount).toBe(1);
  expect(await noticeKinds(guest)).toContain('activity_cancelled');
});

test('a removed activity is gone for everyone, with its chat', async () => {
  const activity = await publish(host);
  await guest.post(`${activity.path}/join`);
  await removeActivity(server.world, activity.id);
  for (const driver of [host, guest]) {
    expect([(await driver.get(activity.path)).status, await readChat(driver, activity)]).toEqual([404, 404]);
    expect([await isOnMap(driver, activity), (await driver.get('/me/activities')).body.activities]).toEqual([
      false,
      [],
    ]);
  }
});
