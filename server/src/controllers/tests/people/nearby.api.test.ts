import { DAY, HOUR, INTERESTS } from '@tds/contract';
import { beforeEach, expect, test } from 'vitest';
import { travel } from '../../../../testing/geography';
import { testServer } from '../../../../testing/harness';
import { updateUser } from '../../../database/accounts/users';
import { forgetExpiredLocations } from '../../../model/people/location';

const server = testServer();
const STOP = { lat: 41.618273, lng: -90.781946 };

beforeEach(() => server.world.db.deleteFrom('locations').execute());

const labels = async (viewer, query = '') =>
  (await viewer.get(`/nearby${query}`)).body.drivers.map((driver) => [driver.id, driver.distanceKm]);

test('two drivers on one spot see each other at 3 km', async () => {
  const [a, b] = [await server.driver({ at: STOP }), await server.driver({ at: STOP })];
  expect(await labels(a)).toEqual([[b.id, 3]]);
  expect(await labels(b)).toEqual([[a.id, 3]]);
});

test('a driver 20 km away is missing with a radius of 10 km, and is listed at 20 km with one of 25', async () => {
  const a = await server.driver({ at: STOP });
  const b = await server.driver({ at: travel(STOP, 20), visibility: 'radius', radiusKm: 10 });
  expect(await labels(a)).toEqual([]);
  await b.put('/me', { radiusKm: 25 });
  expect(await labels(a)).toEqual([[b.id, 20]]);
});

test('a radius and the 500 km range each include their edge and nothing beyond', async () => {
  const a = await server.driver({ at: STOP });
  const onRadius = await server.driver({ at: travel(STOP, 10, 90), visibility: 'radius', radiusKm: 10 });
  await server.driver({ at: travel(STOP, 10.001, 90), visibility: 'radius', radiusKm: 10 });
  const onRange = await server.driver({ at: travel(STOP, 500, 200) });
  await server.driver({ at: travel(STOP, 500.001, 200) });
  expect(await labels(a)).toEqual([
    [onRadius.id, 10],
    [onRange.id, 500],
  ]);
});

test('hiding takes effect on the next request, and a hidden driver can still browse', async () => {
  const [a, b] = [await server.driver({ at: STOP }), await server.driver({ at: STOP })];
  await b.put('/me', { visibility: 'hidden' });
  expect(await labels(a)).toEqual([]);
  expect(await labels(b)).toEqual([[a.id, 3]]);
});

test('hiding wins over a first location that arrives at the same moment', async () => {
  const a = await server.driver({ at: STOP });
  const others = await Promise.all(Array.from({ length: 12 }, () => server.driver()));
  await Promise.all(others.flatMap((b) => [b.post('/me/location', STOP), b.put('/me', { visibility: 'hidden' })]));
  expect(await labels(a)).toEqual([]);
});

test('answers hold only the listed fields and are not stored, and logs hold no coordinate', async () => {
  const a = await server.driver({ at: STOP, interests: ['coffee', 'pets'] });
  const b = await server.driver({ at: STOP, interests: ['pets', 'music'], bio: 'Hello' });
  await b.post(`/me/location?lat=${STOP.lat}`, { lat: STOP.lat, lng: `${STOP.lng}` });
  const [nearby, profile] = [await a.get('/nearby?interest=pets'), await a.get(`/users/${b.id}`)];
  const listed = {
    id: b.id,
    displayName: 'Driver',
    photoUrl: null,
    interests: ['pets', 'music'],
    sharedInterests: ['pets'],
    truckType: null,
    distanceKm: 3,
    relation: 'none',
  };
  const locatedAt = `${server.time.toISOString().slice(0, 19)}Z`;
  expect(nearby.body).toEqual({ drivers: [listed], locationKnown: true, locatedAt });
  expect(profile.body).toEqual({ ...listed, bio: 'Hello' });
  for (const answer of [nearby, profile]) expect(answer.headers.get('cache-control')).toBe('no-store');
  const logs = server.logs.join('');
  expect(logs).toContain('/users/:id');
  for (const secret of ['41.618', '90.781', 'interest=', a.token, b.id]) expect(logs).not.toContain(secret);
});

test.each([2, 51, 3.5, '10'])('a radius of %j is refused', async (radiusKm) => {
  const a = await server.driver();
  expect(await a.put('/me', { radiusKm })).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
});

test.each([{ lat: 91, lng: 0 }, { lat: 0, lng: 181 }, { lat: '1', lng: 1 }, {}])('%j is no location', async (point) => {
  const a = await server.driver();
  expect((await a.post('/me/location', point)).status).toBe(400);
});

test('every interest filters, as soon as it is picked', async () => {
  const [a, b] = [await server.driver({ at: STOP }), await server.driver({ at: STOP })];
  for (const [index, interest] of INTERESTS.entries()) {
    await b.put('/me', { interests: [interest] });
    expect(await labels(a, `?interest=${interest}`)).toEqual([[b.id, 3]]);
    expect(await labels(a, `?interest=${INTERESTS.at(index - 1)}`)).toEqual([]);
  }
});

test('a time limit hides a driver at that instant', async () => {
  const a = await server.driver({ at: STOP });
  const b = await server.driver({ at: STOP, visibleUntil: new Date(+server.time + 2 * HOUR).toISOString() });
  server.advance(2 * HOUR - 1);
  expect(await labels(a)).toEqual([[b.id, 3]]);
  server.advance(1);
  await b.post('/me/location', STOP);
  expect(await labels(a)).toEqual([]);
  expect((await a.get(`/users/${b.id}`)).status).toBe(404);
  await b.put('/me', { visibility: 'all' });
  expect(await labels(a)).toEqual([[b.id, 3]]);
});

test('a location counts as unknown at 24 hours and is erased, and editing a profile does not renew it', async () => {
  const [a, b] = [await server.driver({ at: STOP }), await server.driver({ at: STOP })];
  server.advance(DAY - 1);
  await a.post('/me/location', STOP);
  await b.put('/me', { visibility: 'all' });
  expect(await labels(a)).toEqual([[b.id, 3]]);
  server.advance(1);
  expect(await labels(a)).toEqual([]);
  expect((await b.get('/nearby')).body).toEqual({ drivers: [], locationKnown: false, locatedAt: null });
  await forgetExpiredLocations(server.world);
  expect(await server.world.db.selectFrom('locations').select('userId').execute()).toEqual([{ userId: a.id }]);
});

test('a withdrawn point, a suspension and an unfinished profile each keep a driver out', async () => {
  const a = await server.driver({ at: STOP });
  await (await server.driver({ at: STOP })).delete('/me/location');
  const suspended = await server.driver({ at: STOP });
  await server.world.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', suspended.id).execute();
  const unfinished = await server.driver({ at: STOP, displayName: undefined });
  expect(await labels(a)).toEqual([]);
  for (const { id } of [suspended, unfinished]) expect((await a.get(`/users/${id}`)).status).toBe(404);
});

test('a row of Nearby equals the profile, whatever was typed as a name', async () => {
  const a = await server.driver({ at: STOP });
  const b = await server.driver({ at: STOP, displayName: 'Bo\t"B"\n\\t {ü},', truckType: 'dry-van' });
  await server.world.db.updateTable('users').set({ photoId: 'face' }).where('id', '=', b.id).execute();
  await a.post('/friend-requests', { toId: b.id });
  const { drivers } = (await a.get('/nearby')).body;
  expect(drivers.map((driver) => ({ ...driver, bio: '' }))).toEqual([(await a.get(`/users/${b.id}`)).body]);
});

test('a profile that Nearby has shown is never shown again once another process has changed it', async () => {
  const at = { lat: -44, lng: 170 };
  const [viewer, other] = [await server.driver({ at }), await server.driver({ at })];
  const shown = async () => (await viewer.get('/nearby')).body.drivers.find(({ id }) => id === other.id);
  expect(await shown()).toMatchObject({ displayName: 'Driver' });
  for (const change of [{ displayName: 'Ann' }, { interests: ['pets'] }, { truckType: 'tanker' }]) {
    await updateUser(server.world.db, other.id, change);
    expect(await shown()).toMatchObject(change);
  }
  await updateUser(server.world.db, other.id, { photoId: 'new' });
  expect((await shown()).photoUrl).toMatch(/new$/);
  await other.delete('/me/location');
  await updateUser(server.world.db, other.id, { photoId: null });
  expect(await shown()).toBeUndefined();
  await other.post('/me/location', at);
  expect((await shown()).photoUrl).toBeNull();
});
