import { clockTimeAt, CORRIDOR_KM, haversineKm, radians } from '@tds/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drivers, ids, publish } from '../../../../testing/activities';
import { travel } from '../../../../testing/geography';
import { testServer } from '../../../../testing/harness';
import { clearRoads, planNotices, planRun } from '../../../../testing/plans';

const server = testServer();

function bearing(from, to) {
  const [lat, toLat, across] = [radians(from.lat), radians(to.lat), radians(to.lng - from.lng)];
  const north = Math.cos(lat) * Math.sin(toLat) - Math.sin(lat) * Math.cos(toLat) * Math.cos(across);
  return Math.atan2(Math.sin(across) * Math.cos(toLat), north) / radians(1);
}

/** The path as a point every 100 m. */
function walk(path) {
  const corners = path.map(([lng, lat]) => ({ lat, lng }));
  let before = 0;
  return corners.flatMap((from, at) => {
    const to = corners[at + 1] ?? from;
    const steps = Array.from({ length: Math.floor(haversineKm(from, to) * 10) + 1 }, (_, step) => ({
      ...travel(from, step / 10, bearing(from, to)),
      alongKm: before + step / 10,
    }));
    before += haversineKm(from, to);
    return steps;
  });
}

const kmOff = (steps, pin) => steps.reduce((least, step) => Math.min(least, haversineKm(step, pin)), Infinity);

function isOnItsDays({ from, to }, { startAt, endAt, timeZone }) {
  const [first, last] = [Date.parse(startAt), Date.parse(endAt) - 1].map((ms) => clockTimeAt(new Date(ms), timeZone));
  return first.slice(0, 10) <= to && last.slice(0, 10) >= from;
}

const SEES = {
  self: ['anyone', 'ask', 'friends'],
  friend: ['anyone', 'ask', 'friends'],
  stranger: ['anyone', 'ask'],
  blocked: ['ask'],
};

const away = (km) => fc.record({ km, towards: fc.nat(359) });
const anyPin = fc.record({ share: fc.nat(100), off: away(fc.constantFrom(0, 10, 24.9, 25.1, 27, 32, 45)) });
const anyCase = fc.record({
  places: fc.array(away(fc.nat(300)), { minLength: 1, maxLength: 4 }),
  days: fc.nat(3),
  drafts: fc.array(
    fc.record({
      pin: anyPin,
      movedTo: fc.option(anyPin, { freq: 2 }),
      hour: fc.integer({ min: -20, max: 70 }),
      host: fc.constantFrom(...Object.keys(SEES)),
      audience: fc.constantFrom(...SEES.self),
    }),
    { minLength: 12, maxLength: 12 },
  ),
});

async function checkCase(centre, { places, days, drafts }) {
  await clearRoads(server);
  const [self, friend, stranger, blocked] = await drivers(server, 4);
  const hosts = { self, friend, stranger, blocked };
  await self.post('/friend-requests', { toId: friend.id });
  await friend.post('/friend-requests', { toId: self.id });
  await blocked.post('/blocks', { userId: self.id });
  const stops = places.map(({ km, towards }) => travel(centre, km, towards));
  const plan = await planRun(self, { places: stops, to: `2027-01-${12 + days}` });
  const steps = walk(plan.path);
  const pointOf = ({ share, off }) =>
    travel(steps[Math.floor((share * (steps.length - 1)) / 100)], off.km, off.towards);
  const activities = [];
  const announced = new Set();

  async function compare() {
    await server.runJobs();
    const expected = activities
      .filter((activity, at) => SEES[drafts[at].host].includes(activity.audience))
      .filter((activity) => isOnItsDays(plan, activity) && kmOff(steps, activity) <= CORRIDOR_KM);
    const listed = (await plan.list()).activities;
    expect(ids(listed).sort()).toEqual(ids(expected).sort());
    expect(listed).toEqual(listed.toSorted((a, b) => a.alongKm - b.alongKm));
    for (const activity of listed) {
      const there = steps.filter(({ alongKm }) => Math.abs(alongKm - activity.alongKm) < 0.6);
      expect(kmOff(there, activity) - kmOff(steps, activity)).toBeLessThan(0.06);
    }
    for (const { id, hosting } of listed) if (!hosting) announced.add(id);
    const stored = await server.world.db.selectFrom('planNotices').select('activityId as id').execute();
    expect(ids(stored).sort()).toEqual([...announced].sort());
    expect((await planNotices(self)).map(({ count }) => count)).toEqual(announced.size > 0 ? [announced.size] : []);
  }

  for (const { pin, hour, host, audience } of drafts) {
    const startAt = new Date(Date.UTC(2027, 0, 12, hour)).toISOString();
    activities.push(await publish(hosts[host], { ...pointOf(pin), startAt, durationMin: 180, audience }));
  }
  await compare();
  for (const [at, { movedTo, host }] of drafts.entries())
    if (movedTo) activities[at] = (await hosts[host].patch(activities[at].path, pointOf(movedTo))).body;
  await compare();
  return announced.size;
}

test.each([
  ['over the Interstates', { lat: 40, lng: -86 }],
  ['across 180°', { lat: -17, lng: 180 }],
  ['across 180° in the far north', { lat: 68, lng: -179.5 }],
  ['round the pole', { lat: 89.5, lng: 0 }],
  ['across the equator and Greenwich', { lat: 0, lng: 0 }],
])('%s, the list and the notices are those that brute force finds', { timeout: 60_000 }, async (_, centre) => {
  let announced = 0;
  const property = fc.asyncProperty(anyCase, async (example) => void (announced += await checkCase(centre, example)));
  await fc.assert(property, { seed: Math.round(centre.lat), numRuns: 4, unbiased: true, endOnFailure: true });
  expect(announced).toBeGreaterThan(4);
});
