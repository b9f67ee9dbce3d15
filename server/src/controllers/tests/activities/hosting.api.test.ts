import { DAY, HOUR, MINUTE } from '@tds/contract';
import { beforeEach, expect, test } from 'vitest';
import {
  chatIds,
  DENVER,
  draft,
  drivers,
  ids,
  isOnMap,
  noticeKinds,
  outcome,
  publish,
  WALCOTT,
} from '../../../../testing/activities';
import { testServer } from '../../../../testing/harness';

const server = testServer();
const fromNow = (ms) => new Date(server.time.getTime() + ms).toISOString();
let host, guest;
beforeEach(async () => {
  server.time = new Date('2027-01-06T12:00:00Z');
  [host, guest] = await drivers(server, 2);
});

test('one scheduled 3 days ahead is on another map under its date, with a label', async () => {
  const activity = await publish(host, { ...WALCOTT, startAt: fromNow(3 * DAY) });
  expect(activity).toMatchObject({ placeLabel: 'Walcott, IA', state: 'scheduled', participantCount: 1, hosting: true });
  expect(await isOnMap(guest, activity, 'from=2027-01-09&to=2027-01-09')).toBe(true);
  expect(await isOnMap(guest, activity, 'from=2027-01-06&to=2027-01-08')).toBe(false);
  expect(await chatIds(host)).toEqual([activity.chatGroupId]);
});

test('one exactly 90 days ahead is on the map, on any day of the week', async () => {
  for (let day = 0; day < 7; day++) {
    server.advance(DAY);
    expect(await isOnMap(guest, await publish(host, { lat: 1.87, lng: -157.43, startAt: fromNow(90 * DAY) }))).toBe(
      true,
    );
  }
});

test('a clock time is read at the pin, with the offset of its own day', async () => {
  const denver = await publish(host, { ...DENVER, startAt: '2027-01-15T19:00' });
  expect(denver).toMatchObject({
    startAt: '2027-01-16T02:00:00.000Z',
    timeZone: 'America/Denver',
    startOffsetMin: -420,
  });
  server.time = new Date('2027-03-01T12:00:00Z');
  expect((await publish(host, { startAt: '2027-03-20T10:00' })).startAt).toBe('2027-03-20T15:00:00.000Z');
  const across = await publish(host, { startAt: '2027-03-14T01:30:00' });
  expect(across).toMatchObject({ startOffsetMin: -360, endOffsetMin: -300, durationMin: 60 });
});

test('a skipped or repeated clock time is refused at the field, and an offset settles it', async () => {
  server.time = new Date('2027-03-01T12:00:00Z');
  const skipped = await host.post('/activities', draft({ startAt: '2027-03-14T02:30' }));
  expect([...outcome(skipped), skipped.body.fields.startAt]).toEqual([
    400,
    'time_does_not_exist',
    skipped.body.message,
  ]);
  server.time = new Date('2027-11-01T12:00:00Z');
  host = await server.driver();
  expect(outcome(await host.post('/activities', draft({ startAt: '2027-11-07T01:30' })))).toEqual([
    400,
    'time_ambiguous',
  ]);
  expect((await publish(host, { startAt: '2027-11-07T01:30-06:00' })).startAt).toBe('2027-11-07T07:30:00.000Z');
});

test.each([
  ['title', 'ab'],
  ['durationMin', 14],
  ['durationMin', 721],
  ['cap', 1],
  ['cap', 51],
  ['lat', 91],
  ['startAt', '2027-01-06T11:54:00Z'],
  ['startAt', '2027-04-06T12:01:00Z'],
  ['startAt', '2027-02-30T10:00:00Z'],
  ['startAt', '2027-01-07T10:00+25:00'],
  ['startAt', '2027-01-07'],
])('%s of %s is refused', async (field, value) => {
  const { status, body } = await host.post('/activities', draft({ [field]: value }));
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('Friday 22:00 reaches Saturday only if it runs past midnight', async () => {
  const listed = async (durationMin) => {
    const activity = await publish(host, { startAt: '2027-01-08T22:00', durationMin });
    return Promise.all([7, 8, 9].map((day) => isOnMap(guest, activity, `from=2027-01-0${day}&to=2027-01-0${day}`)));
  };
  expect(await listed(240)).toEqual([false, true, true]);
  expect(await listed(120)).toEqual([false, true, false]);
});

test('"now", or a clock 3 minutes behind, is live at once and under the Now filter', async () => {
  const slow = fromNow(-3 * MINUTE);
  for (const startAt of ['now', slow]) {
    const activity = await publish(host, { startAt });
    expect(activity.state).toBe('live');
    for (const now of [slow, fromNow(0)]) expect(await isOnMap(guest, activity, `from=${now}&to=${now}`)).toBe(true);
  }
  const later = await publish(host, { startAt: fromNow(MINUTE) });
  expect(await isOnMap(guest, later, `from=${slow}&to=${slow}`)).toBe(false);
});

test('the state follows from the clock', async () => {
  const activity = await publish(host, { startAt: fromNow(HOUR) });
  for (const [ms, state] of [
    [HOUR - 1, 'scheduled'],
    [1, 'live'],
    [HOUR - 1, 'live'],
    [1, 'ended'],
  ]) {
    server.advance(ms);
    expect((await guest.get(activity.path)).body.state).toBe(state);
    expect(await isOnMap(guest, activity)).toBe(state !== 'ended');
  }
  for (const refused of [
    guest.post(`${activity.path}/join`),
    host.patch(activity.path, {}),
    host.post(`${activity.path}/cancel`),
  ]) {
    expect(outcome(await refused)).toEqual([409, 'activity_closed']);
  }
});

test('one clientId makes one activity and one chat, at the same moment or after the start', async () => {
  const fields = { clientId: 'once', startAt: fromNow(MINUTE) };
  const copies = await Promise.all([1, 2, 3, 4].map(() => publish(host, fields)));
  expect((await publish(guest, fields)).id).not.toBe(copies[0].id);
  server.advance(20 * MINUTE);
  expect(new Set(ids([...copies, await publish(host, fields)])).size).toBe(1);
  expect(await chatIds(host)).toHaveLength(1);
});

test('a host has at most 20 open, even when they race', async () => {
  const answers = await Promise.all(Array.from({ length: 23 }, () => host.post('/activities', draft(DENVER))));
  expect(answers.filter(({ status }) => status !== 200).map(outcome)).toEqual(
    Array(3).fill([409, 'too_many_activities']),
  );
  await host.post(`/activities/${answers.find(({ status }) => status === 200).body.id}/cancel`);
  await publish(host, DENVER);
});

test('a live one can be edited and delayed, and its changes make one notice', async () => {
  server.advance(12_345);
  const { path, startAt } = await publish(host);
  await guest.post(`${path}/join`);
  server.advance(20 * MINUTE);
  for (const same of [undefined, startAt, '2027-01-06T06:00']) {
    const { body } = await host.patch(path, { description: 'By the window', startAt: same });
    expect(body).toMatchObject({ description: 'By the window', startAt, title: 'Coffee' });
  }
  expect((await guest.get('/notices')).body.notices).toMatchObject([{ changes: [{ field: 'description' }] }]);
  expect((await host.patch(path, { durationMin: 15 })).body.fields).toHaveProperty('durationMin');
  server.advance(20 * MINUTE);
  expect((await host.patch(path, { startAt: fromNow(-10 * MINUTE) })).body.startAt).toBe(fromNow(-10 * MINUTE));
  await host.patch(path, WALCOTT);
  expect(await noticeKinds(guest)).toEqual(['activity_changed']);
  expect(await noticeKinds(host)).toEqual(['activity_joined']);
  expect(outcome(await guest.patch(path, { title: 'Mine' }))).toEqual([403, 'not_host']);
});

test('the label follows the pin until the host writes one, and the dates follow its zone', async () => {
  const { path, startAt } = await publish(host, { startAt: '2027-01-09T00:15', durationMin: 30 });
  expect((await host.patch(path, WALCOTT)).body.placeLabel).toBe('Walcott, IA');
  await host.patch(path, { placeLabel: 'North lot' });
  const { body } = await host.patch(path, DENVER);
  expect(body).toMatchObject({ placeLabel: 'North lot', timeZone: 'America/Denver', startAt });
  expect(await isOnMap(guest, body, 'from=2027-01-08&to=2027-01-08')).toBe(true);
  expect((await host.patch(path, { placeLabel: '' })).body.placeLabel).toBe('Denver, CO');
});

test('the cap cannot go below the count, and can be lifted', async () => {
  const { path } = await publish(host, { cap: 5 });
  for (const driver of [guest, await server.driver()]) await driver.post(`${path}/join`);
  const refused = await host.patch(path, { cap: 2 });
  expect([...outcome(refused), refused.body.fields.cap]).toEqual([
    409,
    'cap_below_count',
    expect.stringContaining('3 drivers'),
  ]);
  expect((await host.patch(path, { cap: 3 })).body.cap).toBe(3);
  expect((await host.patch(path, { cap: null })).body.cap).toBeNull();
});

test('cancelling tells each guest once and takes it off the map', async () => {
  const activity = await publish(host);
  await guest.post(`${activity.path}/join`);
  const socket = await guest.connect();
  expect(outcome(await guest.post(`${activity.path}/cancel`))).toEqual([403, 'not_host']);
  for (let tries = 0; tries < 2; tries++)
    expect((await host.post(`${activity.path}/cancel`)).body.state).toBe('cancelled');
  expect(await noticeKinds(guest)).toEqual(['activity_cancelled']);
  expect(await isOnMap(guest, activity)).toBe(false);
  const news = expect.objectContaining({ state: 'cancelled', revision: 1 });
  await expect.poll(() => socket.heard).toContainEqual(['activity:changed', { activityId: activity.id, news }]);
});

test('my activities lists the open ones first, and keeps the past for 30 days', async () => {
  const past = await publish(host);
  const later = await publish(host, { startAt: fromNow(50 * DAY) });
  const joined = await publish(guest, { startAt: fromNow(40 * DAY) });
  await publish(guest);
  await host.post(`${joined.path}/join`);
  const mine = async () => ids((await host.get('/me/activities')).body.activities);
  server.advance(DAY);
  expect(await mine()).toEqual(ids([joined, later, past]));
  server.advance(30 * DAY);
  expect(await mine()).toEqual(ids([joined, later]));
});
