import { DAY, HOUR } from '@tds/contract';
import { expect, test } from 'vitest';
import { travel } from '../../../../testing/geography';
import { testServer } from '../../../../testing/harness';
import { findableAmong } from '../../../model/people/people';

const server = testServer({ env: { MODERATOR_EMAILS: 'mod@example.com' } });
const STOP = { lat: 35.19, lng: -101.75 };
const MEAL = { title: 'Supper', category: 'meal', ...STOP, startAt: '2027-01-07T01:00:00Z', durationMin: 60 };

const hide = (driver) => driver.put('/me', { visibility: 'hidden' });

/** The label that `viewer` reads on the profile, or 'closed' for exactly the answer that an unknown id gets. */
async function seen(viewer, driver) {
  const answer = await viewer.get(`/users/${driver.id}`);
  if (answer.status === 200) return answer.body.distanceKm;
  const unknown = await viewer.get('/users/nobody');
  expect([answer.status, answer.text]).toEqual([404, unknown.text]);
  return 'closed';
}

test('a driver who is visible to all always opens, with a distance only while they qualify for Nearby', async () => {
  const viewer = await server.driver({ at: STOP });
  const near = await server.driver({ at: travel(STOP, 11.2) });
  expect(await seen(viewer, near)).toBe(12);
  expect(await seen(viewer, await server.driver({ at: travel(STOP, 600) }))).toBeNull();
  expect(await seen(viewer, await server.driver())).toBeNull();
  expect(await seen(await server.driver(), near)).toBeNull();
});

test('a stranger who is hidden or out of their radius looks like nobody at all', async () => {
  const viewer = await server.driver({ at: STOP });
  const radius = { visibility: 'radius', radiusKm: 10 };
  expect(await seen(viewer, await server.driver({ at: travel(STOP, 9.5), ...radius }))).toBe(10);
  expect(await seen(viewer, await server.driver({ at: travel(STOP, 10.5), ...radius }))).toBe('closed');
  expect(await seen(viewer, await server.driver({ at: STOP, visibility: 'hidden' }))).toBe('closed');
});

test('a request past or present opens a hidden profile both ways, with no distance', async () => {
  const [a, b] = [await server.driver({ at: STOP }), await server.driver({ at: STOP })];
  const request = await a.post('/friend-requests', { toId: b.id });
  await Promise.all([hide(a), hide(b)]);
  expect((await a.get(`/users/${b.id}`)).body).toMatchObject({ relation: 'sent', distanceKm: null });
  expect((await b.get(`/users/${a.id}`)).body).toMatchObject({ relation: 'received', distanceKm: null });
  await a.post(`/friend-requests/${request.body.id}/cancel`);
  expect((await a.get(`/users/${b.id}`)).body).toMatchObject({ relation: 'none', distanceKm: null });
  expect(await seen(b, a)).toBeNull();
});

test('friends get a distance by the same rule as anybody else', async () => {
  const [a, b] = [await server.driver({ at: STOP }), await server.driver({ at: travel(STOP, 20) })];
  await a.post('/friend-requests', { toId: b.id });
  await b.post('/friend-requests', { toId: a.id });
  expect((await a.get(`/users/${b.id}`)).body).toMatchObject({ relation: 'friends', distanceKm: 20 });
  await b.put('/me', { visibility: 'radius', radiusKm: 19 });
  expect(await seen(a, b)).toBeNull();
  expect((await a.get('/friends')).body.friends).toMatchObject([{ id: b.id, distanceKm: null }]);
});

test('a hidden host opens for everybody, and a hidden guest only for fellow participants', async () => {
  const hidden = { at: STOP, visibility: 'hidden' };
  const [host, guest, viewer] = await Promise.all([1, 2, 3].map(() => server.driver(hidden)));
  const { body: activity } = await host.post('/activities', MEAL);
  await guest.post(`/activities/${activity.id}/join`);
  expect([await seen(viewer, host), await seen(viewer, guest)]).toEqual([null, 'closed']);
  await viewer.post(`/activities/${activity.id}/join`);
  expect(await seen(viewer, guest)).toBeNull();
  await viewer.post(`/activities/${activity.id}/leave`);
  expect(await seen(viewer, guest)).toBe('closed');
});

test('a hidden profile opens for its owner and for a moderator, with no distance', async () => {
  const driver = await server.driver({ at: STOP, visibility: 'hidden' });
  expect(await seen(driver, driver)).toBeNull();
  expect(await seen(await server.driver({ at: STOP, email: 'mod@example.com' }), driver)).toBeNull();
});

test('a block closes both profiles', async () => {
  const [a, b] = [await server.driver({ at: STOP }), await server.driver({ at: STOP })];
  await server.world.db
    .insertInto('blocks')
    .values({ blockerId: a.id, blockedId: b.id, createdAt: server.time })
    .execute();
  expect([await seen(a, b), await seen(b, a)]).toEqual(['closed', 'closed']);
});

test('of a list of guests, a viewer can find those visible to all and those whose radius reaches them', async () => {
  const viewer = await server.driver({ at: STOP });
  const named = [await server.driver(), await server.driver({ at: STOP, visibility: 'radius' })];
  const counted = [
    await server.driver({ at: STOP, visibility: 'hidden' }),
    await server.driver({ at: travel(STOP, 60), visibility: 'radius' }),
  ];
  const ids = (drivers) => drivers.map((driver) => driver.id);
  expect(await findableAmong(server.world, viewer, ids([...named, ...counted]))).toEqual(new Set(ids(named)));
});

test('a guest who is at a private place is not named to strangers', async () => {
  const [viewer, guest] = [await server.driver({ at: STOP }), await server.driver({ at: STOP })];
  await guest.put('/me', { privatePlaceAdded: true });
  const isNamed = async () => (await findableAmong(server.world, viewer, [guest.id])).has(guest.id);
  expect(await isNamed()).toBe(true);
  await guest.delete('/me/location');
  expect(await isNamed()).toBe(false);
});

const FULL = { displayName: 'Rosa', bio: 'Reefer out of Laredo', interests: ['coffee'], truckType: 'reefer' };

async function withPhoto(profile = {}) {
  const driver = await server.driver({ at: STOP, ...FULL, ...profile });
  await server.world.db.updateTable('users').set({ photoId: 'face' }).where('id', '=', driver.id).execute();
  return driver;
}

const publish = async (host, more = {}) => (await host.post('/activities', { ...MEAL, startAt: 'now', ...more })).body;

/** How much of a profile made by `withPhoto` the viewer reads. */
async function extent(viewer, driver) {
  const { status, body } = await viewer.get(`/users/${driver.id}`);
  if (status === 404) return 'closed';
  const empty = { displayName: 'Rosa', bio: '', interests: [], sharedInterests: [], truckType: null, photoUrl: null };
  expect(body).toMatchObject({ distanceKm: null, ...(body.photoUrl ? FULL : empty) });
  return body.photoUrl ? 'whole' : 'name';
}

test('a stranger who once asked a driver who is now hidden gets only the name, in every list too', async () => {
  const [stranger, driver] = [await server.driver({ at: STOP }), await withPhoto()];
  const request = await stranger.post('/friend-requests', { toId: driver.id });
  await hide(driver);
  expect(await extent(stranger, driver)).toBe('name');
  const sent = [{ id: request.body.id, person: (await stranger.get(`/users/${driver.id}`)).body }];
  expect((await stranger.get('/friend-requests')).body.sent).toEqual(sent);
  expect((await stranger.get('/me/replica')).body.changed.requests.sent).toEqual(sent);
  await driver.post(`/friend-requests/${request.body.id}/decline`);
  expect(await extent(stranger, driver)).toBe('name');
});

test('a hidden driver is whole to those whom they are asking and to friends, and no longer', async () => {
  const [viewer, driver] = [await server.driver({ at: STOP }), await withPhoto({ visibility: 'hidden' })];
  const request = await driver.post('/friend-requests', { toId: viewer.id });
  expect(await extent(viewer, driver)).toBe('whole');
  await viewer.post(`/friend-requests/${request.body.id}/accept`);
  expect(await extent(viewer, driver)).toBe('whole');
  await driver.delete(`/friends/${viewer.id}`);
  expect(await extent(viewer, driver)).toBe('name');
});

test('a hidden host is whole while the activity is open, and to guests while its chat is', async () => {
  const [host, guest, stranger] = [
    await withPhoto({ visibility: 'hidden' }),
    await server.driver(),
    await server.driver(),
  ];
  await guest.post(`/activities/${(await publish(host)).id}/join`);
  const extents = async () => [await extent(guest, host), await extent(stranger, host)];
  expect(await extents()).toEqual(['whole', 'whole']);
  server.advance(HOUR);
  expect(await extents()).toEqual(['whole', 'name']);
  server.advance(DAY);
  expect(await extents()).toEqual(['name', 'name']);
});

test.each(['ask', 'friends'])('an activity for "%s" never opens its host to a stranger', async (audience) => {
  const [host, stranger] = [await withPhoto({ visibility: 'hidden' }), await server.driver({ at: STOP })];
  const activity = await publish(host, { audience });
  expect(activity.audience).toBe(audience);
  await stranger.post(`/activities/${activity.id}/join`);
  expect(await seen(stranger, host)).toBe('closed');
  server.advance(2 * HOUR);
  expect(await seen(stranger, host)).toBe('closed');
});

test('asking to join opens a hidden profile to the host alone, while the ask waits', async () => {
  const [host, other, asker] = [
    await server.driver({ at: STOP }),
    await server.driver(),
    await withPhoto({ visibility: 'hidden' }),
  ];
  const { id } = await publish(host, { audience: 'ask' });
  await asker.post(`/activities/${id}/join`);
  expect([await extent(host, asker), await extent(other, asker)]).toEqual(['whole', 'closed']);
  await asker.post(`/activities/${id}/leave`);
  expect(await extent(host, asker)).toBe('name');
});

test('a moderator reads a reported driver who has blocked them or is suspended, but cannot ask them', async () => {
  const [moderator, reporter, driver] = [
    await server.driver({ email: 'mod@example.com' }),
    await server.driver(),
    await withPhoto(),
  ];
  await driver.post('/blocks', { userId: moderator.id });
  expect(await extent(moderator, driver)).toBe('closed');
  await reporter.post('/reports', { targetType: 'user', targetId: driver.id, reason: 'Rude' });
  expect(await extent(moderator, driver)).toBe('whole');
  expect((await moderator.post('/friend-requests', { toId: driver.id })).status).toBe(404);
  await server.world.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', driver.id).execute();
  expect([await extent(moderator, driver), await extent(reporter, driver)]).toEqual(['whole', 'closed']);
});

test.each(['displayName', 'bio'])('a slur is refused in %s, and a real name is not', async (field) => {
  const driver = await server.driver();
  expect(Object.keys((await driver.put('/me', { [field]: 'Big faggot' })).body.fields)).toEqual([field]);
  expect((await driver.put('/me', { [field]: 'Dick Cumming' })).body[field]).toBe('Dick Cumming');
});
