import { sql } from 'kysely';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { publish } from '../../../../testing/activities';
import { testServer } from '../../../../testing/harness';
import { read, scratchFiles, STOPS_CSV } from '../../../../testing/places';
import { EXTRACT, osmPbf } from '../../../../testing/places-pbf';
import { listSources, readSources, removeSource, saveSources } from '../../../admin/import/commands';
import { storeSources } from '../../../admin/import/store';
import { labelAt } from '../../../model/places/places';
import { transaction } from '../../../model/world';

const file = scratchFiles();
const TILES = 'PMTiles'.padEnd(50_000, 'abc');
const server = testServer({ env: { BASEMAP_FILE: file('our map.pmtiles', TILES) }, limited: true });
const DUNN = { lat: 35.3, lng: -78.6 };
const OTHER_CSV = "name,lat,lng\nLove's,35.301,-78.6\nPetro,37.08,-94.51\nNowhere,,\n";

let driver;
beforeAll(async () => {
  driver = await server.driver();
});
beforeEach(async () => void (await server.world.db.deleteFrom('stopSources').execute()));

async function printed(command, ...given) {
  const lines = [];
  await command(server.world.db, ...given, (line) => lines.push(line));
  return lines;
}
const importSources = async (db, paths, options, print) =>
  saveSources(db, await readSources(paths, options, print), print);
const load = (name, content, options = {}) => printed(importSources, [file(name, content)], options);
const inDunn = async () => (await driver.get('/stops?bbox=-78.75,35.25,-78.5,35.5')).body;

test('a running server has an import at once: on the map, in the search and in labels', async () => {
  expect((await inDunn()).stops).toEqual([]);
  await load('stops.csv', STOPS_CSV, { credit: '© A <b>list</b>' });
  const stop = { id: expect.any(String), kind: 'fuel', name: "Love's #412", label: "Love's #412, Dunn, NC", ...DUNN };
  expect(await inDunn()).toEqual({ stops: [stop], credits: ['© A <b>list</b>'] });
  expect((await driver.get('/map')).body).toEqual({ basemap: true, credits: ['© A <b>list</b>'] });
  expect((await driver.get('/geocode?q=loves+412')).body.places[0]).toMatchObject({ kind: 'stop', ...DUNN });
  expect((await driver.get('/reverse?lat=35.302&lng=-78.6')).body).toMatchObject({ label: stop.label, stop });
  expect(await transaction(server.world, (world) => labelAt(world, DUNN))).toBe(stop.label);
});

test("a picked stop's name does not follow the pin across the exit", async () => {
  await load('stops.csv', STOPS_CSV);
  const { path } = await publish(driver, { ...DUNN, placeLabel: "Love's #412, Dunn, NC" });
  expect((await driver.patch(path, { lat: 35.306, lng: -78.6 })).body.placeLabel).toBe('Dunn, NC');
});

test('a second source is merged, and stands whole again when the first is removed', async () => {
  await load('stops.csv', STOPS_CSV);
  expect((await load('other.csv', OTHER_CSV)).slice(-3)).toEqual([
    'other.csv: 1 added, 1 merged, 1 skipped',
    expect.stringContaining('Merged: 1'),
    '  Skipped: 1 without coordinates',
  ]);
  expect((await inDunn()).stops).toMatchObject([{ name: "Love's #412" }]);
  await printed(removeSource, 'stops.csv');
  expect((await inDunn()).stops).toMatchObject([{ name: "Love's", lat: 35.301 }]);
  await expect(printed(removeSource, 'stops.csv')).rejects.toThrow('There is no source "stops.csv"');
});

test('a second import replaces the first of its name, and keeps its credit', async () => {
  await load('monday.csv', STOPS_CSV, { name: 'ours', credit: 'Us' });
  expect(await load('tuesday.csv', OTHER_CSV, { name: 'ours' })).toContain('ours: 2 added, 0 merged, 1 skipped');
  expect(await printed(listSources)).toEqual([expect.stringMatching(/^ours: 2 imported on [\d-]+, credit "Us"$/)]);
  expect((await driver.get('/stops?bbox=-180,-90,180,90')).body.stops).toHaveLength(2);
});

test('an OpenStreetMap extract is credited without being asked', async () => {
  await load('state.osm.pbf', osmPbf(EXTRACT));
  expect((await driver.get('/map')).body.credits).toEqual(['© OpenStreetMap contributors']);
});

test('two imports of one name at once leave one', async () => {
  await Promise.all(['a.csv', 'b.csv'].map((name) => load(name, STOPS_CSV, { name: 'ours' })));
  expect(await printed(listSources)).toEqual([expect.stringContaining('ours: 12 ')]);
});

test('the path is never stored', async () => {
  await load('stops.csv', STOPS_CSV);
  const { rows } = await sql`select stop_sources::text, stops::text from stop_sources, stops`.execute(server.world.db);
  expect(JSON.stringify(rows)).toContain('stops.csv');
  expect(JSON.stringify(rows)).not.toContain('tds-places');
});

test('one source that cannot be read or stored changes nothing', async () => {
  await load('stops.csv', STOPS_CSV);
  const before = await inDunn();
  const paths = [file('stops.csv', OTHER_CSV), file('cut.csv', STOPS_CSV.slice(0, -12))];
  await expect(printed(importSources, paths, {})).rejects.toThrow(/cut\.csv: it is cut short.*Nothing was changed/);
  const { records } = await read(paths[0]);
  const sources = [
    { name: 'stops.csv', records },
    { name: 'bad', records: [{ ...records[0], lat: null }] },
  ];
  await expect(storeSources(server.world.db, sources, server.time)).rejects.toThrow('null');
  expect(await inDunn()).toEqual(before);
});

test('a source of several pages comes back whole', async () => {
  const rows = Array.from({ length: 4001 }, (_, at) => `Pilot,${at + 1},${30 + at / 400},-95\n`);
  await load('long.csv', `name,ref,lat,lng\n${rows.join('')}`);
  for (const ref of [1, 2000, 2001, 4001])
    expect((await driver.get(`/geocode?q=pilot+${ref}`)).body.places[0].label).toContain(`#${ref},`);
});

test('the basemap comes in ranges, never compressed and never logged', async () => {
  const get = (headers) =>
    fetch(`${server.url}/basemap.pmtiles`, { headers: { 'accept-encoding': 'br, gzip', ...headers } });
  const part = await get({ range: 'bytes=2-20001' });
  expect([part.status, part.headers.get('content-range')]).toEqual([206, 'bytes 2-20001/50000']);
  expect(await part.text()).toBe(TILES.slice(2, 20_002));
  const whole = await get({});
  expect(await whole.text()).toBe(TILES);
  expect([part, whole].map(({ headers }) => headers.get('content-encoding'))).toEqual([null, null]);
  expect((await get({ range: 'bytes=60000-' })).status).toBe(416);
  expect(server.logs.join()).not.toMatch(/basemap|bytes=/);
});

test('a loop of searches is refused, and takes nothing from the driver’s other requests', async () => {
  const looper = await server.driver();
  const statuses = [];
  while (statuses.length < 400 && statuses.at(-1) !== 429) statuses.push((await looper.get('/geocode?q=sa')).status);
  expect(statuses.indexOf(429)).toBe(180);
  expect((await looper.get('/map')).status).toBe(200);
});
