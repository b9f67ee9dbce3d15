import { beforeAll, expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';

const server = testServer();
let driver;
beforeAll(async () => {
  driver = await server.driver();
});

test('geocode prefers places near the view, and is empty when nothing fits', async () => {
  const { body } = await driver.get('/geocode?q=portland&near=44,-70');
  expect(body.places[0]).toEqual({
    kind: 'town',
    bbox: [-70.3, 43.6, -70.2, 43.7].map((side) => expect.closeTo(side, 1)),
    label: 'Portland, ME',
    lat: expect.closeTo(43.7, 0),
    lng: expect.closeTo(-70.3, 0),
  });
  expect((await driver.get('/geocode?q=portland&near=')).body.places[0].label).toBe('Portland, OR');
  expect((await driver.get('/geocode?q=zzzzqq')).body).toEqual({ places: [] });
  expect((await driver.get('/geocode?q=')).body).toEqual({ places: [] });
});

test('reverse gives the label, the time zone, the road and the town', async () => {
  const { body } = await driver.get('/reverse?lat=41.618&lng=-90.781');
  expect(body).toEqual({
    label: 'Walcott, IA',
    timeZone: 'America/Chicago',
    stop: null,
    road: 'I-80',
    town: { label: 'Walcott, IA', lat: expect.closeTo(41.6, 1), lng: expect.closeTo(-90.8, 1) },
  });
});

test.each([
  ['/geocode', 'q'],
  [`/geocode?q=${'a'.repeat(121)}`, 'q'],
  ['/geocode?q=reno&near=north', 'near'],
  ['/geocode?q=reno&near=95,0', 'near'],
  ['/stops', 'bbox'],
  ['/stops?bbox=1,2,3', 'bbox'],
  ['/stops?bbox=-91,42,-90,41', 'bbox'],
  ['/reverse?lat=&lng=0', 'lat'],
  ['/reverse?lat=0&lng=181', 'lng'],
])('%s is refused, naming %s', async (path, field) => {
  const { status, body } = await driver.get(path);
  expect(status).toBe(400);
  expect(Object.keys(body.fields)[0]).toContain(field);
});

test('all need a sign-in', async () => {
  for (const path of ['/geocode?q=reno', '/reverse?lat=0&lng=0', '/stops?bbox=0,0,1,1', '/map'])
    expect((await server.visitor.get(path)).status).toBe(401);
});

test('a long link to a map is read', async () => {
  const link = `https://www.google.com/maps/place/${'A+'.repeat(200)}/@41.618,-90.781,17z`;
  expect((await driver.get(`/geocode?q=${encodeURIComponent(link)}`)).body.places).toMatchObject([{ lat: 41.618 }]);
});

test('out of the box there is no basemap, stop or credit', async () => {
  expect((await driver.get('/map')).body).toEqual({ basemap: false, credits: [] });
  expect((await driver.get('/stops?bbox=-180,-90,180,90')).body).toEqual({ stops: [], credits: [] });
  expect((await driver.get('/basemap.pmtiles')).status).toBe(404);
});
