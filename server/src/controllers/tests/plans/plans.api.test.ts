import { DAY, EVENING, haversineKm, LIST_PAGE, MAX_OPEN_ACTIVITIES } from '@tds/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { CHICAGO, DENVER, drivers, ids, outcome, publish, WALCOTT } from '../../../../testing/activities';
import { testServer } from '../../../../testing/harness';
import { clearRoads, heldRuns, planNotices, planRun, runFields } from '../../../../testing/plans';
import { insertSource } from '../../../database/places/stops';

const KEARNEY = { lat: 40.6708, lng: -99.1222 };
const server = testServer();
const start = server.time;
let driver, host;
beforeEach(async () => {
  server.time = start;
  await clearRoads(server);
  [driver, host] = await drivers(server, 2);
});

describe('planning', () => {
  test('a run has its places rounded and named, its days, and a way between them', async () => {
    const { list: _, ...plan } = await planRun(driver);
    expect(plan).toMatchObject({ from: '2027-01-12', to: '2027-01-14' });
    expect(plan.places).toEqual([
      { lat: 41.9, lng: -87.6, label: 'Chicago, IL' },
      { lat: 39.7, lng: -105, label: 'Denver, CO' },
    ]);
    expect([...plan.path[0], ...plan.path.at(-1)]).toEqual([-87.6, 41.9, -105, 39.7]);
    expect(plan.km / 1614).toBeCloseTo(1, 1);
    expect((await driver.get('/plans')).body).toEqual({ plans: [plan] });
  });

  test('one place alone is a run of no length, even far from any town', async () => {
    const plan = await planRun(driver, { places: [{ lat: -0.04, lng: -140.01 }] });
    expect(plan).toMatchObject({ km: 0, path: [[-140, 0]], places: [{ label: '0, -140' }] });
    expect(await plan.list()).toEqual({ activities: [], suggestions: [] });
  });

  test.each([
    [{ places: [] }, { places: 'Choose 1 to 10 places' }],
    [{ places: Array(11).fill(CHICAGO) }, { places: 'Choose 1 to 10 places' }],
    [{ places: [{ lat: 91, lng: 0 }] }, { places: 'Latitude runs from -90 to 90' }],
    [{ from: '2027-02-30' }, { from: 'Give a date, such as 2027-03-09' }],
    [{ to: 'Thursday' }, { to: 'Give a date, such as 2027-03-09' }],
    [{ to: '2027-01-11' }, { to: 'The last day is before the first' }],
    [{ to: '2027-01-26' }, { to: 'A run can last up to 14 days' }],
    [{ from: '2027-01-04', to: '2027-01-05' }, { to: 'Those days are over. Choose later ones' }],
    [{ from: '2027-04-07', to: '2027-04-08' }, { from: 'A run can start up to 90 days ahead' }],
  ])('%j is refused with %j', async (fields, complaint) => {
    const { status, body } = await driver.post('/plans', runFields(fields));
    expect([status, body.fields]).toEqual([400, complaint]);
    expect((await driver.get('/plans')).body.plans).toEqual([]);
  });

  test('each limit itself is allowed, and so is a run under way. Runs are listed soonest first', async () => {
    const latest = await planRun(driver, { from: '2027-04-06', to: '2027-04-19' });
    const tenPlaces = await planRun(driver, { places: Array(5).fill([CHICAGO, DENVER]).flat() });
    const underWay = await planRun(driver, { from: '2027-01-04', to: '2027-01-06' });
    expect(ids((await driver.get('/plans')).body.plans)).toEqual(ids([underWay, tenPlaces, latest]));
  });

  test('of eight runs sent at once five are kept, and deleting one, even twice, makes room', async () => {
    const answers = await Promise.all(Array.from({ length: 8 }, () => driver.post('/plans', runFields())));
    expect(answers.filter(({ status }) => status !== 200).map(outcome)).toEqual(Array(3).fill([409, 'too_many_plans']));
    const [{ id }] = (await driver.get('/plans')).body.plans;
    for (let tries = 0; tries < 2; tries++) expect((await driver.delete(`/plans/${id}`)).status).toBe(204);
    expect(outcome(await driver.get(`/plans/${id}/activities`))).toEqual([404, 'not_found']);
    await planRun(driver);
  });

  test('a run replaces one of five, with its notices, and a refused one erases nothing', async () => {
    const old = await planRun(driver);
    const others = await Promise.all([1, 2, 3, 4].map(() => planRun(driver, { places: [DENVER] })));
    await publish(host, { ...WALCOTT, startAt: '2027-01-13T19:00' });
    await server.runJobs();
    const over = runFields({ from: '2026-01-01', to: '2026-01-02', replaces: old.id });
    expect((await driver.post('/plans', over)).status).toBe(400);
    expect(await planNotices(driver)).toHaveLength(1);
    const changed = await planRun(driver, { replaces: old.id });
    expect(ids((await driver.get('/plans')).body.plans).sort()).toEqual(ids([changed, ...others]).sort());
    expect(await planNotices(driver)).toEqual([]);
  });

  test("replacing an unknown run, or somebody else's, only adds one", async () => {
    const theirs = await planRun(host);
    for (const replaces of [theirs.id, crypto.randomUUID()]) await planRun(driver, { replaces });
    expect((await driver.get('/plans')).body.plans).toHaveLength(2);
    expect(ids((await host.get('/plans')).body.plans)).toEqual([theirs.id]);
  });
});

describe('the list', () => {
  test('is in road order, then by time, and a reversed run reverses it', async () => {
    const kearney = await publish(host, { ...KEARNEY, startAt: '2027-01-12T08:00' });
    const supper = await publish(host, { ...WALCOTT, startAt: '2027-01-13T19:00' });
    const breakfast = await publish(driver, { ...WALCOTT, startAt: '2027-01-13T07:00' });
    await publish(host, { lat: 39.1, lng: -94.6, startAt: '2027-01-13T19:00' });
    const { activities } = await (await planRun(driver)).list();
    expect(ids(activities)).toEqual(ids([breakfast, supper, kearney]));
    expect(activities[1]).toMatchObject({ placeLabel: 'Walcott, IA', hosting: false });
    expect(activities.map(({ alongKm }) => Math.round(alongKm / 100))).toEqual([3, 3, 10]);
    const back = await planRun(driver, { places: [DENVER, CHICAGO] });
    expect(ids((await back.list()).activities)).toEqual(ids([kearney, breakfast, supper]));
  });

  test('counts days on the clock at each pin, and drops what is cancelled or over', async () => {
    const plan = await planRun(driver);
    const inDenver = (startAt) => publish(host, { ...DENVER, startAt });
    await inDenver('2027-01-11T23:00');
    const intoTheFirstDay = await inDenver('2027-01-11T23:30');
    await host.post(`${(await inDenver('2027-01-13T12:00')).path}/cancel`);
    const lastMinute = await inDenver('2027-01-14T23:59');
    await inDenver('2027-01-15T00:00');
    expect(ids((await plan.list()).activities)).toEqual(ids([intoTheFirstDay, lastMinute]));
    server.advance(7 * DAY);
    expect(ids((await plan.list()).activities)).toEqual([lastMinute.id]);
  });

  test('has distances, while the replica holds its first page without them', async () => {
    for (const each of await drivers(server, 3))
      for (let count = 0; count < MAX_OPEN_ACTIVITIES - 2; count++)
        await publish(each, { ...WALCOTT, lng: WALCOTT.lng - count / 10, startAt: '2027-01-12T19:00' });
    await driver.post('/me/location', WALCOTT);
    const [{ list, ...plan }, empty] = [await planRun(driver), await planRun(driver, { places: [DENVER] })];
    const { activities, suggestions } = await list();
    expect([activities.length, activities[0].distanceKm]).toEqual([54, 3]);
    const page = activities.slice(0, LIST_PAGE).map((activity) => ({ ...activity, distanceKm: null }));
    const held = await heldRuns(driver);
    expect(held[plan.id]).toEqual({ ...plan, activities: page, total: 54, suggestions });
    expect(held[empty.id]).toMatchObject({ activities: [], total: 0 });
  });
});

describe('Host here', () => {
  const datesOf = async (plan) => (await plan.list()).suggestions.map(({ date }) => Number(date.slice(-2)));

  test('offers each evening a town, and what is hosted there takes its place in the list', async () => {
    const plan = await planRun(driver);
    const { suggestions } = await plan.list();
    expect(await datesOf(plan)).toEqual([12, 13, 14]);
    expect(suggestions[2]).toMatchObject({ kind: 'town', label: 'Denver, CO', timeZone: 'America/Denver' });
    const hosted = [];
    for (const { lat, lng, date } of suggestions)
      hosted.push(await publish(driver, { lat, lng, startAt: `${date}T${EVENING}` }));
    const after = await plan.list();
    expect([ids(after.activities), after.suggestions]).toEqual([ids(hosted), []]);
  });

  test.each([3, 5, 14])('keeps a day’s drive between them on a run from coast to coast in %i days', async (days) => {
    const places = [
      { lat: 37.8, lng: -122.4 },
      { lat: 40.7, lng: -74.2 },
    ];
    const plan = await planRun(driver, { places, to: `2027-01-${11 + days}` });
    const along = (await plan.list()).suggestions.map(({ alongKm }) => alongKm);
    expect(along.map((km, at) => km - (along[at - 1] ?? 0)).filter((km) => km < 400 || km > 1100)).toEqual([]);
    expect(along.at(-1)).toBe(plan.km);
    expect((await datesOf(plan)).filter((date) => date < 12 || date > 11 + days)).toEqual([]);
  });

  test('offers a stay its next evening that has nothing on', async () => {
    const plan = await planRun(driver, { places: [WALCOTT] });
    await publish(host, { ...WALCOTT, startAt: '2027-01-12T19:00', audience: 'friends' });
    expect(await datesOf(plan)).toEqual([12]);
    await publish(host, { ...WALCOTT, startAt: '2027-01-13T19:00' });
    server.advance(7 * DAY);
    expect(await datesOf(plan)).toEqual([14]);
    server.advance(2 * DAY);
    expect(await datesOf(plan)).toEqual([]);
  });

  test('prefers an imported stop, also a little farther on', async () => {
    const plan = await planRun(driver);
    const [town] = (await plan.list()).suggestions;
    const [lng, lat] = plan.path.find(([lng, lat]) => lng < town.lng && haversineKm(town, { lat, lng }) > 30);
    const unknown = { brand: null, ref: null, road: null, town: null, region: null };
    await insertSource(server.world.db, { id: 'test', name: 'Test', credit: null, importedAt: start }, [
      { kind: 'fuel', name: 'Prairie Fuel', lat, lng, ...unknown },
    ]);
    const [first] = (await plan.list()).suggestions;
    expect(first).toMatchObject({ kind: 'stop', label: expect.stringContaining('Prairie Fuel'), date: town.date });
  });
});
