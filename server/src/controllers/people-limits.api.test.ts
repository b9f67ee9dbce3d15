import { expect, test } from 'vitest';
import { testServer } from '../../testing/harness';

const server = testServer({ limited: true });
const STOP = { lat: 35.19, lng: -101.75 };

test('a sixth location in a row must wait, and withdrawing still works', async () => {
  const driver = await server.driver();
  for (let post = 0; post < 5; post++) expect((await driver.post('/me/location', STOP)).status).toBe(204);
  const refused = await driver.post('/me/location', STOP);
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeLessThanOrEqual(240);
  expect((await driver.delete('/me/location')).status).toBe(204);
  expect((await driver.get('/nearby')).body.locationKnown).toBe(false);
});

test('Nearby and profiles share 300 reads a minute for each account', async () => {
  const [driver, other] = [await server.driver(), await server.driver()];
  const paths = ['/nearby', `/users/${other.id}`];
  for (let read = 0; read < 300; read++) expect((await driver.get(paths[read % 2])).status).toBe(200);
  for (const path of paths) expect((await driver.get(path)).status).toBe(429);
  expect((await other.get('/nearby')).status).toBe(200);
});
