import { AUDIENCES, CATEGORIES, DAY, HOUR, MINUTE } from '@tds/contract';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { befriend, drivers, ids, publish } from '../../../../testing/activities';
import { testServer } from '../../../../testing/harness';
import { tidyActivities } from '../../../model/activities/closing';
import { scheduleFor } from '../../../model/activities/schedule';

const server = testServer();
const ZONES = ['America/Chicago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kolkata'];
const SPOT = { lat: 41.61, lng: -90.78 };
let viewer, host, blocked, friend;
const stored = [];

/** Half the values lie on the edges of bands and of the world. */
const degrees = (most) =>
  fc.oneof(
    fc.integer({ min: -most * 1e4, max: most * 1e4 }).map((value) => value / 1e4),
    fc.constantFrom(-most, 0.5 - most, -0.5, 0, 0.5, 45, most - 0.5, most),
  );
const instant = fc
  .integer({ min: -96, max: 6 * 96 })
  .map((quarters) => new Date(+server.time + quarters * 15 * MINUTE));
const category = fc.constantFrom(...CATEGORIES);
const dateAt = (time, timeZone) => new Date(time).toLocaleDateString('en-CA', { timeZone });

beforeAll(async () => {
  [viewer, host, blocked, friend] = await drivers(server, 4);
  await befriend(viewer, friend);
  await blocked.post('/blocks', { userId: viewer.id });
  const scattered = fc.record({
    lat: degrees(90),
    lng: degrees(180),
    category,
    hostId: fc.constantFrom(host.id, host.id, friend.id, blocked.id),
    audience: fc.constantFrom('anyone', 'anyone', ...AUDIENCES),
    closedAs: fc.constantFrom(...Array(8).fill(null), 'cancelled', 'removed'),
    schedule: fc.tuple(instant, fc.constantFrom(15, 120, 720), fc.constantFrom(...ZONES)),
  });
  const piled = { ...SPOT, category: 'meal', hostId: host.id, schedule: [new Date(+server.time + DAY), 60, ZONES[0]] };
  const samples = [...fc.sample(scattered, { seed: 1, numRuns: 1200, unbiased: true }), ...Array(300).fill(piled)];
  const text = { title: 'Pin', description: '', placeLabel: '', createdAt: server.time };
  for (const [index, { schedule, ...pin }] of samples.entries()) {
    const id = `pin-${index}`;
    stored.push({ ...text, ...pin, ...scheduleFor(...schedule), id, chatGroupId: id, listed: !pin.closedAs });
  }
  await server.world.db
    .insertInto('conversations')
    .values(stored.map(({ id }) => ({ id, kind: 'activity' })))
    .execute();
  await server.world.db.insertInto('activities').values(stored).execute();
  await tidyActivities(server.world);
  server.advance(3 * HOUR);
  for (const pin of stored) pin.dates = [pin.startAt, pin.endAt - 1].map((time) => dateAt(time, pin.timeZone));
});

function bruteForce({ bbox: [west, south, east, north], from, to, category }) {
  return stored
    .filter((pin) => !pin.closedAs && pin.endAt > server.time)
    .filter(
      ({ audience = 'anyone', hostId }) =>
        ({ anyone: hostId !== blocked.id, ask: true, friends: hostId === friend.id })[audience],
    )
    .filter(({ lat }) => lat >= south && lat <= north)
    .filter(({ lng }) => (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east))
    .filter((pin) => !category || pin.category === category)
    .filter((pin) => !from || (from.includes('T') ? pin.endAt > new Date(from) : pin.dates[1] >= from))
    .filter((pin) => !to || (to.includes('T') ? pin.startAt <= new Date(to) : pin.dates[0] <= to))
    .sort((a, b) => a.startAt - b.startAt || (a.id < b.id ? -1 : 1));
}

async function find(terms) {
  const answer = await viewer.get(`/activities?${new URLSearchParams(terms)}`);
  expect(answer.status, answer.text).toBe(200);
  return answer.body;
}

async function listAll(terms) {
  const pages = [];
  do pages.push(await find({ ...terms, view: 'list', cursor: pages.at(-1)?.nextCursor ?? '' }));
  while (pages.at(-1).nextCursor);
  const listed = pages.flatMap((page) => ids(page.activities));
  for (const page of pages) expect(page.total).toBe(listed.length);
  return listed;
}

/** Gives the number of matches. */
async function agreesWithBruteForce(terms) {
  const expected = ids(bruteForce(terms));
  const { activities, clusters, total } = await find(terms);
  expect([total, await listAll(terms)]).toEqual([expected.length, expected]);
  expect(ids(activities)).toEqual(total <= 200 ? expected : []);
  const members = clusters.map(({ bbox }) => bruteForce({ ...terms, bbox }));
  const mean = (pins, axis) => expect.closeTo(pins.reduce((sum, pin) => sum + pin[axis], 0) / pins.length, 6);
  expect(clusters).toMatchObject(
    members.map((pins) => ({ count: pins.length, lat: mean(pins, 'lat'), lng: mean(pins, 'lng') })),
  );
  expect(ids(members.flat()).sort()).toEqual(total > 200 ? expected.toSorted() : []);
  expect(clusters.filter(({ bbox }) => bbox[2] > 180)).toEqual([]);
  return total;
}

test('pins, clusters and list pages agree with brute force', async () => {
  const limit = fc.constantFrom(
    () => '',
    () => '',
    (time) => time.toISOString(),
    (time) => dateAt(time, 'UTC'),
  );
  const views = fc
    .tuple(
      degrees(180),
      degrees(180),
      degrees(90),
      degrees(90),
      instant,
      instant,
      limit,
      limit,
      fc.option(category, { freq: 2 }),
    )
    .map(([west, east, latA, latB, timeA, timeB, writeFrom, writeTo, category]) => ({
      bbox: [west, Math.min(latA, latB), east, Math.max(latA, latB)],
      from: writeFrom(timeA < timeB ? timeA : timeB),
      to: writeTo(timeA < timeB ? timeB : timeA),
      category: category ?? '',
    }));
  const seen = { pins: 0, clusters: 0 };
  const agrees = async (terms) => {
    const total = await agreesWithBruteForce(terms);
    if (total > 0) seen[total > 200 ? 'clusters' : 'pins']++;
  };
  await fc.assert(fc.asyncProperty(views, agrees), { seed: 1, numRuns: 100, unbiased: true });
  expect(seen.pins).toBeGreaterThan(30);
  expect(seen.clusters).toBeGreaterThan(3);
});

test('wide views, which come from tallies, follow moves, closings and erasures', async () => {
  const { db } = server.world;
  const change = fc.oneof(
    fc.record({ lat: degrees(90), lng: degrees(180), category }),
    fc.constant({ closedAs: 'cancelled', listed: false }),
    fc.constant({ closedAs: 'erased' }),
  );
  const round = fc.record({
    changes: fc.array(fc.tuple(fc.nat(1199), change), { maxLength: 5 }),
    bbox: fc.tuple(degrees(180), fc.constantFrom(-90, -89.5, -45), degrees(180), fc.constantFrom(45, 89.5, 90)),
    category: fc.constantFrom('', '', 'meal'),
    from: fc.constantFrom('', '', '2027-01-07'),
    to: fc.constantFrom('', '', '2027-01-10', '2027-01-10T09:00:00Z', '2027-01-10T15:00:00Z'),
  });
  let clustered = 0;
  const follows = fc.asyncProperty(round, async ({ changes, ...terms }) => {
    for (const [index, fields] of changes) {
      const query =
        fields.closedAs === 'erased' ? db.deleteFrom('activities') : db.updateTable('activities').set(fields);
      await query.where('id', '=', Object.assign(stored[index], fields).id).execute();
    }
    if ((await agreesWithBruteForce(terms)) > 200) clustered++;
  });
  await fc.assert(follows, { seed: 2, numRuns: 40, unbiased: true, endOnFailure: true });
  expect(clustered).toBeGreaterThan(15);
});

test('a period in the past or the far future is empty', async () => {
  for (const period of [{ to: '2020-01-01' }, { from: '9000-01-01' }, { from: '9000-01-01T00:00:00Z' }]) {
    expect((await find({ bbox: [-180, -90, 180, 90], ...period })).total).toBe(0);
  }
});

test('300 pins on one spot are one cluster, whose box lists them all', async () => {
  const { clusters } = await find({ bbox: [-90.8, 41.6, -90.7, 41.7] });
  expect(clusters).toEqual([{ ...SPOT, count: 300, bbox: [SPOT.lng, SPOT.lat, SPOT.lng, SPOT.lat] }]);
  expect((await find({ bbox: clusters[0].bbox })).clusters).toEqual(clusters);
  expect(new Set(await listAll({ bbox: clusters[0].bbox })).size).toBe(300);
});

test.each([
  ['bbox', 'bbox=1,2,3'],
  ['bbox', 'bbox=1,,3,4'],
  ['bbox', 'bbox=0,5,1,4'],
  ['bbox', 'bbox=0,0,181,1'],
  ['from', 'bbox=0,0,1,1&from=2027-02-30'],
  ['to', 'bbox=0,0,1,1&to=0000-01-01T00:00:00Z'],
  ['to', 'bbox=0,0,1,1&from=2027-01-08&to=2027-01-07'],
  ['cursor', 'bbox=0,0,1,1&view=list&cursor=next'],
])('a bad %s is refused: %s', async (field, query) => {
  const { status, body } = await viewer.get(`/activities?${query}`);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('a view from 179° to −179° has the pins at ±179.5° and not the one at 0°', async () => {
  const owner = await server.driver();
  const pins = await Promise.all([179.5, -179.5, 0].map((lng) => publish(owner, { lat: -16.12345, lng })));
  const { activities } = await find({ bbox: [179, -16.12346, -179, -16.12344] });
  expect(ids(activities).sort()).toEqual(ids(pins.slice(0, 2)).sort());
  for (const { path } of pins) await owner.post(`${path}/cancel`);
});

test('hosts who publish, move, cancel and delete in one square at once leave its tally right', async () => {
  const view = { bbox: [-100.5, 30.5, -80.5, 45.5] };
  const before = (await find(view)).total;
  async function bustle(owner, index) {
    const [moved, cancelled] = [await publish(owner), await publish(owner)];
    const answers = await Promise.all([
      owner.patch(moved.path, { lat: 38.5, category: 'walk' }),
      owner.post(`${cancelled.path}/cancel`),
    ]);
    if (index % 2) answers.push(await owner.delete('/me'));
    return answers.filter(({ status }) => status >= 300);
  }
  expect((await Promise.all((await drivers(server, 12)).map(bustle))).flat()).toEqual([]);
  expect((await find(view)).total).toBe(before + 6);
});
