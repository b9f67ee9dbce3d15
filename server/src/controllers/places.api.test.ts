import { beforeAll, expect, test } from 'vitest';
import { testServer } from '../../testing/harness';

const server = testServer();
let driver;
beforeAll(async () => {
  driver = await server.driver();
});

test('geocode prefers places near the view, and is empty when nothing fits', async () => {
  const { body } = await driver.get('/geocode?q=portland&near=44,-70');
  expect(body.places[0]).toEqual({
    label: 'Portland, ME',
    lat: expect.closeTo(43.7, 0),
    lng: expect.closeTo(-70.3, 0),
  });
  expect((await driver.get('/geocode?q=portland&near=')).body.places[0].label).toBe('Portland, OR');
  expect((await driver.get('/geocode?q=zzzzqq')).body).toEqual({ places: [] });
  expect((await driver.get('/geocode?q=')).body).toEqual({ places: [] });
});

test('reverse gives the label and the time zone', async () => {
  const { body } = await driver.get('/reverse?lat=41.618&lng=-90.781');
  expect(body).toEqual({ label: 'Walcott, IA', timeZone: 'America/Chicago' });
});

test.each([
  ['/geocode', 'q'],
  [`/geocode?q=${'a'.repeat(121)}`, 'q'],
  ['/geocode?q=reno&near=north', 'near'],
  ['/geocode?q=reno&near=95,0', 'near'],
  ['/reverse?lat=&lng=0', 'lat'],
  ['/reverse?lat=0&lng=181', 'lng'],
])('%s is refused, naming %s', async (path, field) => {
  const { status, body } = await driver.get(path);
  expect(status).toBe(400);
  expect(Object.keys(body.fields)[0]).toContain(field);
});

test('both need a sign-in', async () => {
  for (const path of ['/geocode?q=reno', '/reverse?lat=0&lng=0'])
    expect((await server.visitor.get(path)).status).toBe(401);
});
