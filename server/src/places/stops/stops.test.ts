import fc from 'fast-check';
import { expect, test } from 'vitest';
import { atlasOf, geoJson, scratchFiles, STOPS_CSV } from '../../../testing/places';
import { EXTRACT, osmPbf } from '../../../testing/places-pbf';
import { Best } from '../best';
import { searchPlaces } from '../search';
import { labelIn, stopsIn } from './atlas';

fc.configureGlobal({ seed: 1 });

const file = scratchFiles();
const atlas = await atlasOf(file('stops.csv', STOPS_CSV), file('map.pbf', osmPbf(EXTRACT)));
const search = (q, near?) => searchPlaces(atlas, q, near).places;
const labels = (q, near?) => search(q, near).map(({ label }) => label);
const allOf = (atlas) => stopsIn(atlas, [-180, -90, 180, 90]).map(({ label }) => label);
const HARRISBURG = { lat: 40.3, lng: -76.9 };

test.each([
  ['loves 412', "Love's #412, Dunn, NC"],
  ["Love's #412", "Love's #412, Dunn, NC"],
  ['Love’s #412, Dunn, NC', "Love's #412, Dunn, NC"],
  ['dunn loves travel stop', "Love's #412, Dunn, NC"],
  ['dunn loves trav', "Love's #412, Dunn, NC"],
  ["the love's in dunn", "Love's #412, Dunn, NC"],
  ['loves du', "Love's #412, Dunn, NC"],
  ['loves north carolina', "Love's #412, Dunn, NC"],
  ['loves erwin nc', "Love's #412, Dunn, NC"],
  ['#412', "Love's #412, Dunn, NC"],
  ['truck stop near dunn', "Love's #412, Dunn, NC"],
  ["Love's Travel Stop, 39 Chapel Rd, Dunn, NC 28334", "Love's #412, Dunn, NC"],
  ['pilot flying j gary', 'Flying J, Gary, IN'],
  ['loves 41', "Love's #41, Clinton, OK"],
  ['barstow ta travel center', 'TA, Barstow, CA'],
  ['TravelCenters of America Barstow', 'TA, Barstow, CA'],
  ['ta 227 barstow', 'TA, Barstow, CA'],
  ['pilot columbus in', 'Pilot #457, Columbus, IN'],
  ['pilot columbus ohio', 'Pilot, Columbus, OH'],
  ['pilot sauk centre', 'Pilot, Sauk Centre, MN'],
  ['pilot va', "Pilot Sadler's, Emporia, VA"],
  ['big sky truck stop', 'Big Sky Truck Stop, Billings, MT'],
])('%s finds the stop %s first', (q, label) => expect(search(q)[0]).toMatchObject({ kind: 'stop', label }));

test.each(['I-83 exit 48', 'i83 48', 'exit 48 on I 83', 'Interstate 83 north exit 48', 'US-322 exit 48', 'exit 48'])(
  '%s finds the exit',
  (q) => expect(search(q, HARRISBURG)[0]).toMatchObject({ kind: 'exit', label: 'I-83 exit 48, Harrisburg, PA' }),
);

test('an exit is listed once, found without its letter, and told from another state’s', () => {
  expect(labels('i83 48', HARRISBURG)).toEqual(['I-83 exit 48, Harrisburg, PA', 'I-83 exit 48, Baltimore, MD']);
  expect(labels('I-83 exit 48 Maryland', HARRISBURG)).toEqual(['I-83 exit 48, Baltimore, MD']);
  for (const q of ['i83 exit 50', 'i83 exit 50 a']) expect(labels(q)).toEqual([expect.stringContaining('exit 50A')]);
  expect(searchPlaces(atlas, 'I-83 exit 9')).toEqual({ places: [], message: expect.stringContaining('exit') });
  expect(labels('PA 441 exit 48')).toEqual([]);
});

test('an exit with two letters is found by either', async () => {
  const both = await atlasOf(file('exits.csv', 'road,exit,lat,lng\nI 83,51A-B,40.27,-76.88\n'));
  for (const q of ['i83 51', 'i83 51a', 'i83 51b', 'I-83 exit 51A-B, Harrisburg, PA'])
    expect(searchPlaces(both, q).places).toMatchObject([{ label: 'I-83 exit 51A-B, Harrisburg, PA' }]);
});

test('a brand alone gives its stops, the nearest to the view first', () => {
  const westward = ['Flying J, Gary, IN', 'Flying J, Cheyenne, WY', 'Flying J, Barstow, CA'];
  expect(labels('flying j', HARRISBURG)).toEqual(westward);
  expect(labels('flyingj', { lat: 34, lng: -118 })).toEqual(westward.toReversed());
});

test.each(['dunn', 'barstow ca', 'san', 'pilot point', 'loves park', 'big sky'])('%s is still a town first', (q) => {
  expect(search(q)[0].kind).toBe('town');
  expect(search(q)[0].insteadOf).toBeUndefined();
});

test('a brand in a town where we have none leads to the town, and not to a stop elsewhere', () => {
  expect(search('pilot travel center walcott ia')).toMatchObject([{ label: 'Walcott, IA', insteadOf: 'Pilot' }]);
});

test('a pin within 400 m of a stop is named after it, and one at an exit is not', () => {
  expect(labelIn(atlas, { lat: 35.3035, lng: -78.6 })).toBe("Love's #412, Dunn, NC");
  expect(labelIn(atlas, { lat: 35.3037, lng: -78.6 })).toBe('Dunn, NC');
  expect(labelIn(atlas, { lat: 40.27, lng: -76.88 })).toBe('Harrisburg, PA');
});

test('one stop from two sources is one, with the number on its sign, whichever came first', async () => {
  const scraped = [[35.301, -78.601, { amenity: 'fuel', brand: "Love's", ref: '931' }]];
  const sources = [
    file('a.geojson', geoJson(scraped, { dataset_attributes: { '@spider': 'loves' } })),
    file('b.csv', "name,ref,lat,lng\nLove's,412,35.3,-78.6\nPilot,,35.3005,-78.6\n"),
  ];
  for (const order of [sources, sources.toReversed()])
    expect(allOf(await atlasOf(...order))).toEqual(["Love's #412, Dunn, NC", 'Pilot, Dunn, NC']);
});

test('the rest areas of both directions stay two', async () => {
  const rows = 'name,highway,lat,lng\nRest Area,I-95 NB,35.3,-78.6\nRest Area,I-95 SB,35.3,-78.602\n';
  expect(allOf(await atlasOf(file('c.csv', rows), file('d.csv', rows)))).toEqual([
    'I-95 NB rest area, Dunn, NC',
    'I-95 SB rest area, Dunn, NC',
  ]);
});

test('a crowded box gives 200 stops, the chains first, and a box may cross the date line', async () => {
  const lots = Array.from({ length: 250 }, (_, at) => `Lot ${at} parking,${35 + at / 100},-78\n`).join('');
  const crowded = await atlasOf(file('e.csv', `name,lat,lng\n${lots}Joe's,36,-78.5\nPetro,36,-79\nFar,-16.8,179.99\n`));
  const stops = stopsIn(crowded, [-80, 30, -70, 40]);
  expect(stops).toHaveLength(200);
  expect(stops.slice(0, 3)).toMatchObject([{ name: 'Petro' }, { name: "Joe's", kind: 'fuel' }, { kind: 'parking' }]);
  expect(stopsIn(crowded, [179, -20, -179, 0])).toMatchObject([{ name: 'Far' }]);
});

test('the best few are those that sorting everything would give', () => {
  const check = (offers) => {
    const best = new Best(4);
    for (const [at, score] of offers) best.offer(at, score);
    const sorted = offers.toSorted((a, b) => b[1] - a[1]).map(([at]) => at);
    expect(best.positions()).toEqual([...new Set(sorted)].slice(0, 4));
  };
  fc.assert(fc.property(fc.uniqueArray(fc.tuple(fc.nat(9), fc.integer()), { selector: ([, score]) => score }), check));
});
