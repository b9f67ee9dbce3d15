import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { labelFor, searchPlaces, timeZoneAt } from './index';

const labels = (q, near?) => searchPlaces(q, near).map(({ label }) => label);
const anyPoint = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe('search', () => {
  test.each([
    ['walcott ia', 'Walcott, IA'],
    ['Walcott, Iowa', 'Walcott, IA'],
    ['Walcott, IA, USA', 'Walcott, IA'],
    ['walcott io', 'Walcott, IA'],
    ['ST. LOUIS', 'St. Louis, MO'],
    ['saint louis', 'St. Louis, MO'],
    ['ft worth', 'Fort Worth, TX'],
    ['mt pleasant', 'Mount Pleasant, SC'],
    ['mt pleasant mi', 'Mount Pleasant, MI'],
    ['n platte', 'North Platte, NE'],
    ['ofallon il', "O'Fallon, IL"],
    ['london on', 'London, ON'],
    ['London, Canada', 'London, ON'],
    ['paris france', 'Paris, Île-de-France, France'],
    ['Salem, IN', 'Salem, IN'],
    ['charleston west virginia', 'Charleston, WV'],
    ['Breezewood', 'Breezewood, PA'],
    ['little america', 'Little America, WY'],
    ['52773', 'Walcott, IA 52773'],
    ['02134-1001', 'Allston, MA 02134'],
    ['755 W Iowa 80 Rd, Walcott, IA 52773', 'Walcott, IA 52773'],
    ['Munchen', 'Munich, Bavaria, Germany'],
    ['München', 'Munich, Bavaria, Germany'],
    ['Munich', 'Munich, Bavaria, Germany'],
    ['lodz', 'Łódź, Łódź Voivodeship, Poland'],
    ['albuq', 'Albuquerque, NM'],
    ['chicgao', 'Chicago, IL'],
    ['Albuqerque nm', 'Albuquerque, NM'],
    ['amarilllo', 'Amarillo, TX'],
    ['tucumkari', 'Tucumcari, NM'],
  ])('%s finds %s first', (q, label) => expect(labels(q)[0]).toBe(label));

  test('namesakes are offered with their states, the one near the view first', () => {
    expect(labels('springfield')).toEqual(expect.arrayContaining(['Springfield, MO', 'Springfield, IL']));
    expect(labels('portland', { lat: 44, lng: -70 })[0]).toBe('Portland, ME');
    expect(labels('portland', { lat: 45, lng: -122 })[0]).toBe('Portland, OR');
    expect(labels('walc', { lat: 42, lng: -91 })[0]).toBe('Walcott, IA');
  });

  test('a typed state outweighs the view', () => {
    expect(labels('portland or', { lat: 44, lng: -70 })[0]).toBe('Portland, OR');
  });

  test.each([
    '41.618, -90.781',
    '41.618 -90.781',
    ' (41.618,−90.781) ',
    '41.618° N, 90.781° W',
    `41°37'04.8"N 90°46'51.6"W`,
  ])('%s is read as coordinates', (q) => {
    expect(searchPlaces(q)).toEqual([
      { label: 'Walcott, IA', lat: expect.closeTo(41.618, 4), lng: expect.closeTo(-90.781, 4) },
    ]);
  });

  test.each([
    '',
    ' , ',
    '🚚',
    'zzzzqq',
    'constructor',
    '00000',
    '95, 10',
    '41.6, -190',
    'breezewood hawaii',
    'Joy, OK',
  ])('"%s" finds nothing', (q) => expect(searchPlaces(q)).toEqual([]));

  test.each([
    ['mc clellandtown pa', 'McClellandtown, PA'],
    ['obrien fl', "O'Brien, FL"],
    ['fe warren', 'Fe Warren AFB, WY'],
    ['Sgt Bluff, IA', 'Sergeant Bluff, IA'],
    ['Cranberry Twp, PA', 'Cranberry Township, PA'],
  ])('"%s" is written %s', (q, label) => expect(searchPlaces(q)[0].label).toBe(label));

  test('any text gives a short list', () => {
    fc.assert(fc.property(fc.string({ unit: 'grapheme', maxLength: 120 }), (q) => searchPlaces(q).length <= 8));
  });
});

describe('labels', () => {
  test.each([
    ['in town', 41.618, -90.781, 'Walcott, IA'],
    ['out of town', 41.11, -115.08, '10 km W of Wells, NV'],
    ['in a neighbourhood', 41.88, -87.63, 'Chicago, IL'],
    ['at an air base in town', 41.139, -104.863, 'Cheyenne, WY'],
    ['across the river from Detroit', 42.31, -83.03, 'Windsor, ON'],
    ['abroad', 48.14, 11.58, 'Munich, Germany'],
    ['at sea', 30, -40, '30.0000, -40.0000'],
  ])('%s', (_, lat, lng, label) => expect(labelFor({ lat, lng })).toBe(label));

  test('a pin is named after its own state, though a town of the next is nearer', () => {
    const eastOfEvanston = { lat: 41.25, lng: -111.0 };
    const westOfEvanston = { lat: 41.25, lng: -111.07 };
    expect(labelFor(eastOfEvanston)).toBe('Evanston, WY');
    expect(labelFor(westOfEvanston)).toMatch(/km .+, UT$/);
  });

  test('every point has a label, and a zone that Intl knows', () => {
    const check = (point) => {
      expect(labelFor(point)).not.toMatch(/^$|undefined|NaN/);
      expect(() => new Intl.DateTimeFormat('en', { timeZone: timeZoneAt(point) })).not.toThrow();
    };
    fc.assert(fc.property(anyPoint, check));
  });
});

test.each([
  ['West Wendover', 40.74, -114.07, 'America/Denver'],
  ['Wells', 41.11, -114.96, 'America/Los_Angeles'],
  ['Flagstaff', 35.2, -111.65, 'America/Phoenix'],
  ['Oslo', 59.91, 10.75, 'Europe/Oslo'],
])('%s keeps its own time', (_, lat, lng, zone) => expect(timeZoneAt({ lat, lng })).toBe(zone));
