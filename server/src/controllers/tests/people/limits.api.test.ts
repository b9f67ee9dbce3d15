import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { travel } from '../../../../testing/geography';
import { testServer } from '../../../../testing/harness';

const server = testServer({ limited: true });
const STOP = { lat: 35.19, lng: -101.75 };

const statuses = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, send))).map(({ status }) => status);

test('a sixth location in a row must wait and is not stored, and withdrawing still works', async () => {
  const [driver, viewer] = [await server.driver(), await server.driver({ at: STOP })];
  for (let post = 0; post < 5; post++) expect((await driver.post('/me/location', STOP)).status).toBe(204);
  const refused = await driver.post('/me/location', travel(STOP, 50));
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeLessThanOrEqual(240);
  expect((await viewer.get(`/users/${driver.id}`)).body.distanceKm).toBe(3);
  expect((await driver.delete('/me/location')).status).toBe(204);
  expect((await driver.get('/nearby')).body.locationKnown).toBe(false);
});

test('a report that is refused, or that the database fails to store, uses none of the allowance', async () => {
  const driver = await server.driver();
  const alter = (change) => sql`alter table locations ${sql.raw(change)}`.execute(server.world.db);
  await alter('add constraint failing check (lat <> 12)');
  onTestFinished(() => alter('drop constraint failing'));
  expect(new Set(await statuses(6, () => driver.post('/me/location', { lat: 91, lng: 0 })))).toEqual(new Set([400]));
  expect(new Set(await statuses(6, () => driver.post('/me/location', { lat: 12, lng: 0 })))).toEqual(new Set([500]));
  expect(await statuses(2, () => driver.post('/me/location', STOP))).toEqual([204, 204]);
});

test('the point that leaves the stop hides the driver even past the limit', async () => {
  const driver = await server.driver();
  expect(await statuses(6, () => driver.post('/me/location', STOP))).toContain(429);
  await driver.put('/me', { hideOnDeparture: true });
  expect((await driver.post('/me/location', travel(STOP, 6))).status).toBe(204);
  expect((await driver.get('/me')).body.visibility).toBe('hidden');
});

test('a loop on PUT /me is refused, yet safeguards still work, and hiding works after a loop on those', async () => {
  const driver = await server.driver();
  expect(await statuses(70, () => driver.put('/me', { bio: 'Again' }))).toContain(429);
  for (const wider of [{ visibility: 'all' }, { wideBlur: false }, { visibleUntil: null }, { wideBlur: true, bio: '' }])
    expect((await driver.put('/me', wider)).status).toBe(429);
  for (const safer of [{ visibility: 'radius', radiusKm: 30 }, { radiusKm: 5 }, { visibleForMin: 60 }])
    expect((await driver.put('/me', safer)).status).toBe(200);
  expect(await statuses(70, () => driver.put('/me', { wideBlur: true }))).toContain(429);
  expect((await driver.put('/me', { visibility: 'hidden' })).body.visibility).toBe('hidden');
});

test('Nearby and profiles share 300 reads a minute for each account', async () => {
  const [driver, other] = [await server.driver(), await server.driver()];
  const paths = ['/nearby', `/users/${other.id}`];
  for (let read = 0; read < 300; read++) expect((await driver.get(paths[read % 2])).status).toBe(200);
  for (const path of paths) expect((await driver.get(path)).status).toBe(429);
  expect((await other.get('/nearby')).status).toBe(200);
});
