import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { button, tab } from './support/controls';
import { expect, test } from './support/fixtures';
import { mapReady, openMap, searchFor } from './support/map';
import { DAY, NIGHT, painted } from './support/map-paint';

// Thin lines have their own colour only at full size.
test.use({ deviceScaleFactor: 1 });

const BUDGET = 450_000;
const WALCOTT = { lat: 41.6185, lng: -90.7815 };

// In Philadelphia and Koblenz, four tiles of thickly settled land meet.
for (const [name, at] of Object.entries({
  Koblenz: { lat: 50.3, lng: 7.6 },
  Philadelphia: { lat: 40, lng: -75 },
  nowhere: undefined,
}))
  test(`the first map, for a driver in ${name}, costs at most 450 KB more than Nearby did`, async ({ driver }) => {
    const page = await (await driver({ at })).open('/');
    const [nearby, finished, open] = [new Set(), [], new Set()];
    page.on('request', (request) => request.url().includes('/basemap/') && open.add(request));
    for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => open.delete(request));
    page.on('requestfinished', (request) => finished.push(request));
    await tab(page, 'Activities').waitFor();
    await page.evaluate(() => document.fonts.ready);
    for (const request of finished) nearby.add(request);
    await tab(page, 'Activities').click();
    await mapReady(page);
    await expect.poll(() => painted(page, DAY, [at ? 'mapTown' : 'mapWater'])).toHaveLength(1);
    await expect.poll(() => open.size).toBe(0);
    // The map's scripts count even if the app has fetched them ahead. It fetches its sheets whatever the screen.
    const map = finished.filter(
      (one) =>
        /maplibre|later-screens/.test(one.url()) || !(nearby.has(one) || /^blob|^data|SlidingSheet/.test(one.url())),
    );
    const sizes = await Promise.all(map.map((request) => request.sizes()));
    const bytes = sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0);
    expect(map.filter((request) => request.url().endsWith('.pbf'))).not.toEqual([]);
    console.log(`First map in ${name}: ${bytes} bytes in ${map.length} requests.`);
    expect(bytes).toBeGreaterThan(200_000);
    expect(bytes).toBeLessThanOrEqual(BUDGET);
  });

test('Interstates and their shields are drawn only while their error is a few pixels', async ({ driver }) => {
  const page = await openMap(await driver({ at: WALCOTT }));
  const complaints = [];
  // MapLibre reports a layer that it cannot draw only to the console.
  page.on('console', (message) => /layers\.|sources\.|image/i.test(message.text()) && complaints.push(message.text()));
  const roads = ['mapHighway', 'shield'];
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => painted(page, NIGHT, roads)).toEqual(roads);
  await button(page, 'Zoom in').click();
  await expect.poll(() => painted(page, NIGHT, roads)).toEqual([]);
  expect(complaints).toEqual([]);
});

/** A PMTiles file, version 3, in which every tile up to zoom 14 is the same block with a lot, a building and a highway. */
function basemap() {
  // prettier-ignore
  const strip = (kind, left, right) => ({ features: [{ type: 3, tags: { kind }, geometry: [[[left, 0], [right, 0], [right, 4096], [left, 4096], [left, 0]]] }] });
  // prettier-ignore
  const roads = { features: [{ type: 2, tags: { kind: 'highway' }, geometry: [1000, 3000].map((y) => [[0, y], [4096, y]]) }] };
  const layers = {
    earth: strip('earth', 0, 4096),
    landuse: strip('commercial', 0, 2000),
    buildings: strip('building', 500, 1200),
    roads,
  };
  const tile = fromGeojsonVt(layers as any, { version: 2, extent: 4096 });
  const varint = (n) => (n < 128 ? [n] : [(n % 128) + 128, ...varint(Math.floor(n / 128))]);
  const directory = Buffer.from([1, 0, (4 ** 15 - 1) / 3, tile.length, 1].flatMap(varint));
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  [127, directory.length, 0, 0, 0, 0, 127 + directory.length, tile.length].forEach((n, at) =>
    header.writeUInt32LE(n, 8 + 8 * at),
  );
  header.set([1, 1, 1, 1, 0, 14], 96);
  [-180, -85, 180, 85].forEach((degrees, at) => header.writeInt32LE(degrees * 1e7, 102 + 4 * at));
  return Buffer.concat([header, directory, tile]);
}

test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async settings({}, use) {
    const folder = mkdtempSync(join(tmpdir(), 'tds-basemap-'));
    writeFileSync(join(folder, 'map.pmtiles'), basemap());
    await use({ BASEMAP_FILE: join(folder, 'map.pmtiles') });
    rmSync(folder, { recursive: true });
  },
})('with a basemap, a close view has roads, lots and buildings, by day and by night', async ({ driver }) => {
  const page = await openMap(await driver({ at: WALCOTT }));
  // The first piece is lost, as on a weak signal.
  await page.route('**/basemap.pmtiles', (route) => route.abort(), { times: 1 });
  await searchFor(page, '41.618, -90.781', /Walcott/);
  const roles = ['mapHighway', 'mapLot', 'mapBuilding'];
  await expect.poll(() => painted(page, DAY, roles)).toEqual(roles);
  await expect(page.getByText(/OpenStreetMap · Protomaps/)).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => painted(page, NIGHT, roles)).toEqual(roles);
});
