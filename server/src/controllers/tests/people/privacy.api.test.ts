import { DAY, HOUR, MINUTE, snapToGrid, SQUARE_KM } from '@tds/contract';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { travel } from '../../../../testing/geography';
import { testServer } from '../../../../testing/harness';
import { forgetExpiredLocations } from '../../../model/people/location';

const server = testServer();
const STOP = { lat: 41.618, lng: -90.781 };
const HIDDEN = { visibility: 'hidden', visibleUntil: null, hideOnDeparture: false };

let stranger;
beforeEach(async () => {
  await server.world.db.deleteFrom('locations').execute();
  stranger = await server.driver({ at: STOP });
});

const me = async (driver) => (await driver.get('/me')).body;
const change = async (driver, changes) => (await driver.put('/me', changes)).body;
const isListed = async (driver) => (await stranger.get('/nearby')).body.drivers.some(({ id }) => id === driver.id);
const stored = ({ id }) =>
  server.world.db.selectFrom('locations').selectAll().where('userId', '=', id).executeTakeFirst();
const later = (ms) => new Date(+server.time + ms).toISOString();

test('each change of mode or point reaches the other devices, with a higher revision', async () => {
  const driver = await server.driver();
  const tablet = await driver.connect();
  await driver.post('/me/location', STOP);
  await driver.post('/me/location', travel(STOP, 1));
  await change(driver, { visibility: 'radius' });
  await driver.delete('/me/location');
  await driver.delete('/me/location');
  await driver.post('/me/location', STOP);
  server.advance(DAY);
  expect((await me(driver)).located).toBe(false);
  await forgetExpiredLocations(server.world);
  const heard = () => tablet.heard.filter(([name]) => name === 'me:changed').map(([, pushed]) => pushed);
  await expect
    .poll(() => heard().map(({ visibility, located }) => `${visibility} ${located}`))
    .toEqual(['all true', 'radius true', 'radius false', 'radius true', 'radius false']);
  expect(heard().every(({ revision }, at, all) => at === 0 || revision > all[at - 1].revision)).toBe(true);
  expect(heard().at(-1)).toEqual(await me(driver));
});

test('the replica says that a point is held', async () => {
  expect((await stranger.get('/me/replica')).body.changed.me).toEqual({ ...(await me(stranger)), located: true });
});

test('Nearby says how old the point is that its distances are from', async () => {
  server.advance(6 * HOUR);
  expect((await stranger.get('/nearby')).body.locatedAt).toBe(`${later(-6 * HOUR).slice(0, 19)}Z`);
});

test("a timer runs on the server's clock, and outlasts a change between radius and all", async () => {
  const driver = await server.driver({ at: STOP });
  const visibleUntil = later(2 * HOUR);
  expect(await change(driver, { visibleForMin: 120 })).toMatchObject({ visibleUntil });
  server.advance(HOUR);
  for (const visibility of ['radius', 'all', 'all'])
    expect(await change(driver, { visibility })).toMatchObject({ visibility, visibleUntil });
  server.advance(HOUR);
  expect(await isListed(driver)).toBe(false);
  for (const revival of [{ visibleForMin: 60 }, { visibleUntil: null }, { bio: 'Back' }])
    expect(await change(driver, revival)).toMatchObject(HIDDEN);
});

test.each([{ visibleForMin: null }, { visibleUntil: null }, { visibility: 'hidden' }])(
  '%j ends a timer',
  async (end) => {
    const driver = await server.driver({ visibleForMin: 30 });
    await change(driver, end);
    expect(await change(driver, { visibility: 'all' })).toMatchObject({ visibility: 'all', visibleUntil: null });
  },
);

test.each([
  ['visibleForMin', { visibleForMin: 0 }],
  ['visibleForMin', { visibleForMin: 1e12 }],
  ['visibleForMin', { visibleForMin: 5, visibleUntil: '2099-01-01T00:00:00Z' }],
  ['units', { units: 'miles' }],
  ['wideBlur', { wideBlur: 'yes' }],
])('a bad %s is refused by name: %j', async (field, changes) => {
  const { status, body } = await stranger.put('/me', changes);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('settings and the fact of private places belong to the account, and each changes alone', async () => {
  const notifications = { messages: true, friends: true, activities: true };
  const fresh = { units: 'km', mailNotices: true, notifications, hasPrivatePlaces: false, privatePlacesAdded: 0 };
  expect(await change(stranger, { located: false, privatePlacesAdded: 9 })).toMatchObject({ ...fresh, located: true });
  await Promise.all([1, 2].map(() => change(stranger, { privatePlaceAdded: true })));
  await change(stranger, { units: 'mi', notifications: { friends: false } });
  expect(await change(stranger, { mailNotices: false, notifications: { messages: false } })).toMatchObject({
    units: 'mi',
    mailNotices: false,
    notifications: { messages: false, friends: false, activities: true },
    hasPrivatePlaces: true,
  });
  expect(await change(stranger, { hasPrivatePlaces: false })).toMatchObject({
    hasPrivatePlaces: false,
    privatePlacesAdded: 2,
  });
});

test('wide blur snaps the held point, its stop and each later point, and makes none fresher', async () => {
  const driver = await server.driver({ at: STOP });
  const [updatedAt, wide] = [server.time, snapToGrid(STOP, SQUARE_KM.wide)];
  server.advance(MINUTE);
  await change(driver, { hideOnDeparture: true });
  await change(driver, { wideBlur: true });
  expect(await stored(driver)).toMatchObject({ ...wide, stopLat: wide.lat, stopLng: wide.lng, updatedAt });
  await driver.post('/me/location', STOP);
  expect(await isListed(driver)).toBe(true);
  await driver.post('/me/location', travel(STOP, 40));
  expect(await stored(driver)).toMatchObject(snapToGrid(travel(STOP, 40), SQUARE_KM.wide));
});

test('"Only at this stop" hides at the first point over 5 km away, however small the steps', async () => {
  const driver = await server.driver({ at: STOP, visibleForMin: 600 });
  for (const km of [2, 4, 4.99]) {
    await change(driver, { hideOnDeparture: true, visibility: km === 4 ? 'radius' : 'all' });
    await driver.post('/me/location', travel(STOP, km));
    expect(await isListed(driver)).toBe(true);
  }
  const reads = Array.from({ length: 10 }, () => stranger.get(`/users/${driver.id}`));
  await driver.post('/me/location', travel(STOP, 5.01));
  expect((await Promise.all(reads)).map(({ body }) => body.distanceKm)).not.toContain(6);
  expect(await isListed(driver)).toBe(false);
  expect(await me(driver)).toMatchObject({ ...HIDDEN, located: true });
  expect(await stored(driver)).toMatchObject({ stopLat: null, stopLng: null });
});

test.each([
  ['withdrawn', (driver) => driver.delete('/me/location')],
  ['expired', () => server.advance(DAY)],
])('the stop dies with a point that is %s, so the next point hides the driver', async (_, lose) => {
  const driver = await server.driver({ at: STOP });
  await change(driver, { hideOnDeparture: true });
  await lose(driver);
  await driver.post('/me/location', STOP);
  expect(await me(driver)).toMatchObject(HIDDEN);
});

test('"Only at this stop" needs a point, and hiding turns it off', async () => {
  const driver = await server.driver({ visibility: 'hidden' });
  const refused = await driver.put('/me', { visibility: 'all', hideOnDeparture: true });
  expect([refused.status, refused.body.code]).toEqual([409, 'not_located']);
  await driver.post('/me/location', STOP);
  expect(await change(driver, { hideOnDeparture: true })).toMatchObject(HIDDEN);
  expect((await change(driver, { visibility: 'all', hideOnDeparture: true })).hideOnDeparture).toBe(true);
  await change(driver, { visibility: 'hidden' });
  expect((await stored(driver)).stopLat).toBeNull();
  await change(driver, { visibility: 'all' });
  await driver.post('/me/location', travel(STOP, 50));
  expect(await isListed(driver)).toBe(true);
});

test('a clock that was a day ahead once ends no timer, and its points do not live longer', async () => {
  const driver = await server.driver({ visibleForMin: 120 });
  server.advance(DAY);
  await driver.post('/me/location', STOP);
  await forgetExpiredLocations(server.world);
  server.advance(-DAY);
  await forgetExpiredLocations(server.world);
  expect(await me(driver)).toMatchObject({ located: false, visibility: 'all', visibleUntil: later(2 * HOUR) });
});

const anyStep = fc.oneof(
  fc.record({ km: fc.nat(9) }),
  fc.record({ waitMs: fc.constantFrom(MINUTE - 1, MINUTE, DAY) }),
  fc.constant({ withdraw: true }),
  {
    weight: 3,
    arbitrary: fc.record({
      changes: fc.record(
        {
          displayName: fc.constant('Rosa'),
          interests: fc.constant(['pets']),
          visibility: fc.constantFrom('all', 'radius', 'hidden'),
          visibleForMin: fc.constantFrom(1, null),
          hideOnDeparture: fc.boolean(),
          wideBlur: fc.boolean(),
        },
        { requiredKeys: [] },
      ),
    }),
  },
);

// `Me` follows the contract's rules of a complete profile and a lapsed timer, and Nearby follows their copies in SQL.
test("whatever a driver does, a stranger's Nearby agrees with what Me says", async () => {
  const outcomes = new Set();
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 12, maxLength: 12 }), async (steps) => {
    const driver = await server.driver({ at: STOP, displayName: undefined, interests: undefined });
    for (const { km, waitMs, withdraw, changes } of steps as any[]) {
      if (km !== undefined) await driver.post('/me/location', travel(STOP, km));
      if (withdraw) await driver.delete('/me/location');
      if (changes) await change(driver, changes);
      if (waitMs && server.advance(waitMs)) await stranger.post('/me/location', STOP);
      const { located, profileComplete, visibility } = await me(driver);
      const listed = await isListed(driver);
      expect(listed).toBe(located && profileComplete && visibility !== 'hidden');
      outcomes.add(listed);
    }
  });
  await fc.assert(property, { seed: 13, numRuns: 20, endOnFailure: true });
  expect(outcomes.size).toBe(2);
});
