import { once } from 'node:events';
import { createServer } from 'node:http';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { geoJson, read, scratchFiles } from '../../../testing/places';
import { EXTRACT, osmPbf } from '../../../testing/places-pbf';
import { labelOfStop } from '../../places/stops/stop';

fc.configureGlobal({ seed: 1 });

const file = scratchFiles();
const readText = (content) => read(file('source', content));
const CLEAN = 'name,ref,lat,lng\nCafé Diesel,1035,35.3,-78.6\n';
const CAFE = { kind: 'fuel', name: 'Café Diesel', ref: '1035', town: 'Dunn', region: 'NC', lat: 35.3, lng: -78.6 };

test.each([
  ['clean', CLEAN],
  ['with a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['as UTF-16 with tabs', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  ['with mixed line breaks', CLEAN.replace('\n', '\r\n') + ',,,\r'],
  ['with exponents and wide digits', 'name,ref,lat,lng\nCafé Diesel,1.035E+03,３５.３,-7.86E+01\n'],
  ['without a last line break', CLEAN.trim()],
  ['with semicolons and decimal commas', 'sep=;\nname;ref;lat;lng\nCafé Diesel;1.035;35,3;-78,6\n'],
  ['with a title and empty rows', `Our stops\n,,,\n\n${CLEAN},,,\n`],
  ['with other headings', ' Longitude ,LATITUDE,Store #,Site Name\n"−78.6", 35.3 ,"1,035.00"," Café\u00a0 Diesel"\n'],
  ['with both coordinates in one cell', 'name,GPS\nCafé Diesel #1035,"35.3, -78.6"\n'],
  [
    'from a GIS program',
    'X,Y,OBJECTID,NHS_Rest_S,Municipali,Latitude,Longitude\n-8e6,4e6,1,Café Diesel #1035,N/A,35.3,-78.6\n',
  ],
  ['as GeoJSON', geoJson([[35.3, -78.6, { Name: 'Café Diesel', Store: 1035 }]])],
  ['as GeoJSON with tags', `\uFEFF${geoJson([[35.3, -78.6, { amenity: 'fuel', name: 'Café Diesel', ref: '1035' }]])}`],
])('a list %s reads the same', async (_, content) => {
  expect(await readText(content)).toEqual({
    records: [{ ...CAFE, brand: null, road: null, nearestTown: null }],
    skipped: {},
  });
});

test('what is left out is counted by its reason', async () => {
  const { records, skipped } = await readText(`${CLEAN}A,,,\nB,,0,0\nC,,-98.6,35.3\nTotal: 4\n`);
  expect(records).toHaveLength(1);
  expect(skipped).toEqual({
    'without coordinates': 3,
    'with coordinates that are not latitude and longitude in degrees': 1,
  });
});

test('a list may hold exits, and may name a nearby town that is not the nearest', async () => {
  const { records } = await readText(
    'name,exit,road,city,lat,lng\n,73,I 95,,35.3,-78.6\nPilot,73,I 95,ERWIN,35.3,-78.6\n',
  );
  expect(records.map(labelOfStop)).toEqual(['I-95 exit 73, Dunn, NC', 'Pilot, Erwin, NC']);
});

test('a stop goes by the town and not by the suburb beside it, and one without a name by its road', async () => {
  const { records } = await readText(
    'name,road,lat,lng\nTA,,34.86,-117.09\nNHS Rest Stop or Truck Facility 3,I-95,35.3,-78.6\n',
  );
  expect(records.map(labelOfStop)).toEqual(['TA, Barstow, CA', 'I-95 rest area, Dunn, NC']);
});

test('GeoJSON gives areas by their middle, and leaves out shops and lines', async () => {
  const ring = [[-78.61, 35.29], [-78.59, 35.29], [-78.59, 35.31], [-78.61, 35.29]]; // prettier-ignore
  const { records, skipped } = await readText(
    geoJson([
      [0, 0, { highway: 'rest_area' }, { type: 'Polygon', coordinates: [ring] }],
      [0, 0, { name: 'I-95' }, { type: 'LineString', coordinates: ring }],
      [35.3, -78.6, { shop: 'truck_repair', brand: "Love's" }],
      [0, 0, null, null],
    ]),
  );
  expect(records).toMatchObject([{ kind: 'rest_area', lat: expect.closeTo(35.3), lng: expect.closeTo(-78.6) }]);
  expect(Object.values(skipped)).toEqual([2, 1]);
});

test('an extract gives truck stops and numbered exits, as nodes or areas, in any order', async () => {
  const check = async (items) => {
    const { records, skipped } = await readText(osmPbf(items));
    expect(records.map((record) => `${record.kind}: ${labelOfStop(record)}`).sort()).toEqual([
      'exit: I-83 exit 48, Baltimore, MD',
      'exit: I-83 exit 48, Harrisburg, PA',
      'exit: I-83 exit 48, Harrisburg, PA',
      'exit: I-83 exit 50A, Harrisburg, PA',
      'fuel: Dutch Diesel, Lancaster, PA',
      "fuel: Love's #366, Lebanon, PA",
      'parking: Truck parking, Carlisle, PA',
      'rest_area: Rest area, Gettysburg, PA',
      'services: Blue Ridge Service Plaza, York, PA',
    ]);
    expect(skipped).toEqual({ 'that are not marked as open to trucks': 3, 'that are exits without a number': 1 });
  };
  const anyOrder = fc.shuffledSubarray(EXTRACT, { minLength: EXTRACT.length });
  await fc.assert(fc.asyncProperty(anyOrder, check), { numRuns: 10, examples: [[EXTRACT]] });
});

test('any name makes a label that an activity can carry', async () => {
  const check = async (name) => {
    const label = labelOfStop((await readText(geoJson([[35.3, -78.6, { name }]]))).records[0]);
    expect(label).toMatch(/^[^\p{Cc}\p{Cs}]{1,90}, Dunn, NC$/u);
  };
  const anyName = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
  await fc.assert(fc.asyncProperty(anyName, check), { numRuns: 30, examples: [['a\0b\ud800']] });
});

test.each([
  ['that is empty', '', 'it is empty'],
  ['without coordinates', 'name,town\nPilot,Dunn\n', 'it has no coordinates'],
  ['with empty coordinates', 'name,lat,lng\nPilot,,\n', 'only 1 without coordinates'],
  ['in metres', 'name,X,Y\nPilot,-8749711.9,4204720.1\n', 'not latitude and longitude in degrees'],
  ['cut in a row', `${CLEAN}Pilot,2,35`, 'cut short, in the middle of line 3'],
  ['cut in its last number', `${CLEAN}Pilot,2,35.1,-7`, 'cut short'],
  ['cut in a quotation', `${CLEAN}"Pilot, the`, 'cut short'],
  ['in an old encoding', Buffer.from(CLEAN, 'latin1'), 'line 2 is not UTF-8'],
  ['of GeoJSON cut short', geoJson([[35.3, -78.6, {}]]).slice(0, -2), 'cut short'],
  ['of other JSON', '{"stops": []}', 'holds no stops'],
  ['of PBF cut short', osmPbf(EXTRACT).subarray(0, -9), 'cut short'],
  ['of damaged PBF', osmPbf(EXTRACT).fill(7, 150, 170), 'it is damaged'],
  ['that is a workbook', 'PK\x03\x04', 'save it as CSV'],
  ['that is a web page', '<!doctype html>', 'web page'],
])('a file %s is refused with the cause', (_, content, cause) => expect(readText(content)).rejects.toThrow(cause));

describe('an address', async () => {
  const site: any = createServer(({ url }, answer) => {
    if (url === '/moved') answer.writeHead(302, { location: '/stops?key=1' }).end();
    else if (url === '/downgraded') answer.writeHead(302, { location: 'http://stops.invalid/a.csv' }).end();
    else if (url === '/cut') answer.writeHead(200, { 'content-length': 999 }).write(CLEAN, () => answer.destroy());
    else answer.writeHead(url === '/stops?key=1' ? 200 : 404).end(CLEAN);
  }).listen(0, '127.0.0.1');
  await once(site, 'listening');
  afterAll(() => site.close());
  const at = (path) => new URL(path, `http://127.0.0.1:${site.address().port}`).href;

  test('is fetched, through redirects', async () => expect((await read(at('/moved'))).records).toMatchObject([CAFE]));

  test.each([
    ['/gone', 'answered 404'],
    ['/cut', 'cut short'],
    ['/downgraded', 'it redirects, and only https'],
    ['http://stops.invalid/a.csv', 'only https'],
  ])('%s is refused', (path, cause) => expect(read(at(path))).rejects.toThrow(cause));
});
