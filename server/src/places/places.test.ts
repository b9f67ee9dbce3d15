import { haversineKm } from '@tds/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { gazetteer, townAt } from './gazetteer';
import { labelFor, searchPlaces, timeZoneAt } from './index';
import { closestTowns } from './label';
import { FAMOUS_STOPS } from './search/stand-ins';
import { buildAtlas } from './stops/atlas';

fc.configureGlobal({ seed: 1 });

const noStops = await buildAtlas([], []);
const search = (q, near?) => searchPlaces(noStops, q, near).places;
const holds = ([west, south, east, north], { lat, lng }) => lng >= west && lng <= east && lat >= south && lat <= north;
const labels = (q, near?) => search(q, near).map(({ label }) => label);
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
    ['Walcott, IA 52773, USA', 'Walcott, IA 52773'],
    ['IA 52773', 'Walcott, IA 52773'],
    ['100 Main St, Walcott, IA', 'Walcott, IA'],
    ['100 main st walcott iowa', 'Walcott, IA'],
    ['12345 Main St, Walcott, IA', 'Walcott, IA'],
    ['100 Main St 52773', 'Walcott, IA 52773'],
    ['Mississauga, ON L5T 1A6', 'Mississauga, ON'],
    ['10115 Berlin', 'Berlin, State of Berlin, Germany'],
    ['Berlin 10115', 'Berlin, State of Berlin, Germany'],
    ['Rugby CV23 0EZ', 'Rugby, England, United Kingdom'],
    ['Paris, France 75001', 'Paris, Île-de-France, France'],
    ['Dallas TX 72501', 'Dallas, TX'],
    ['St. Pölten', 'Sankt Pölten, Lower Austria, Austria'],
    ['Sankt Poelten', 'Sankt Pölten, Lower Austria, Austria'],
    ['st polten', 'Sankt Pölten, Lower Austria, Austria'],
    ['Texas', 'Texas'],
    ['Iowa', 'Iowa'],
    ['TX', 'Texas'],
    ['ontario', 'Ontario'],
    ['ontario ca', 'Ontario, CA'],
    ['new york', 'New York City, NY'],
    ['I-80', 'I-80'],
    ['pilot point', 'Pilot Point, TX'],
    ['loves park il', 'Loves Park, IL'],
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
    '41,618, -90,781',
    '41,618 -90,781',
    'N41.618 W90.781',
    `N 41° 37.08' W 090° 46.86'`,
    'geo:41.618,-90.781',
    'geo:0,0?q=41.618,-90.781(Lot)',
    'https://www.google.com/maps/@41.618,-90.781,15z',
    'https://www.google.com/maps/place/Lot/@41.7,-90.9,12z/data=!3m1!4b1!4m6!3m5!8m2!3d41.618!4d-90.781!16s',
    'https://www.google.com/maps/search/?api=1&query=41.618%2C-90.781',
    'https://www.google.com/maps/dir/40.1,-89.1/41.618,-90.781/@41,-90,8z',
    'Meet here maps.google.com/?q=41.618,+-90.781',
    'https://maps.apple.com/?ll=41.618,-90.781&q=Dropped%20Pin',
    'https://maps.apple.com/place?coordinate=41.618,-90.781&name=Lot',
    'https://www.openstreetmap.org/#map=17/41.618/-90.781',
    'https://www.openstreetmap.org/?mlat=41.618&mlon=-90.781#map=9/41.7/-90.9',
  ])('%s is read as coordinates', (q) => {
    expect(search(q)).toEqual([
      {
        kind: 'point',
        bbox: expect.any(Array),
        label: 'Walcott, IA',
        lat: expect.closeTo(41.618, 4),
        lng: expect.closeTo(-90.781, 4),
      },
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
  ])('"%s" finds nothing', (q) => expect(search(q)).toEqual([]));

  test.each([
    ['mc clellandtown pa', 'McClellandtown, PA'],
    ['obrien fl', "O'Brien, FL"],
    ['fe warren', 'Fe Warren AFB, WY'],
    ['Sgt Bluff, IA', 'Sergeant Bluff, IA'],
    ['Cranberry Twp, PA', 'Cranberry Township, PA'],
  ])('"%s" is written %s', (q, label) => expect(search(q)[0].label).toBe(label));

  test.each([['86HFJ699+6J'], ['J699+6J Walcott, Iowa'], ['j699+6j2', { lat: 41.5, lng: -90.6 }]])(
    'the plus code %s is read',
    (q, near?) => expect(haversineKm(search(q, near)[0], { lat: 41.618, lng: -90.781 })).toBeLessThan(0.02),
  );

  test.each(['https://maps.app.goo.gl/a1B2c3', 'Iowa 80 https://osm.org/go/T~abc', 'maps.apple/p/xyz'])(
    'the short link %s is not followed',
    (q) => expect(searchPlaces(noStops, q)).toEqual({ places: [], message: expect.stringContaining('short links') }),
  );

  test('a foreign postcode outweighs a namesake in the view', () => {
    expect(labels('10115 Berlin', { lat: 44.5, lng: -71.2 })[0]).toContain('Germany');
    expect(labels('Rugby CV23 0EZ', { lat: 47, lng: -100 })[0]).toContain('England');
  });

  test.each([
    ['89801', 'Elko, NV'],
    ['86401', 'Kingman, AZ'],
    ['82070', 'Laramie, WY'],
  ])('%s leads to %s and not to empty country', (code, town) => {
    const [{ lat, lng }] = search(town);
    expect(search(code)).toMatchObject([{ kind: 'postcode', label: `${town} ${code}`, lat, lng }]);
  });

  test("a ZIP code's box holds its town", () => {
    const { zipCodes } = gazetteer();
    const codes = Object.keys(zipCodes);
    const anyCode = fc.nat(codes.length - 1).map((at) => codes[at]);
    fc.assert(fc.property(anyCode, (code) => holds(search(code)[0].bbox, townAt(zipCodes[code][0]))));
  });

  test.each(['Texas', 'Florida', 'Alaska', 'Michigan'])('%s is framed whole, with its point inside it', (state) => {
    const [place] = search(state);
    expect(place.kind).toBe('region');
    expect(place.bbox[2] - place.bbox[0]).toSatisfy((width) => width > 5 && width < 60);
    expect(search(labelFor(place).slice(-2))[0].label).toBe(state);
  });

  test.each(['10 km E of Deeth, NV', '6 mi E of Deeth, NV', '6.2 miles e of deeth nv'])('%s is that spot', (q) => {
    const [[spot], [town]] = [search(q), search('Deeth, NV')];
    expect(spot).toMatchObject({ kind: 'point', label: '10 km E of Deeth, NV', lat: town.lat });
    expect(spot.lng - town.lng).toBeCloseTo(0.118, 2);
  });

  test("a pin's own label leads back to it", () => {
    const degrees = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
    const inTheWest = fc.record({ lat: degrees(33, 48), lng: degrees(-116, -95) });
    fc.assert(fc.property(inTheWest, (pin) => search(labelFor(pin), pin).some(({ bbox }) => holds(bbox, pin))));
  });

  test.each([
    ['Petro Joplin', 'Joplin, MO', 'Petro'],
    ['pilot travel center walcott ia', 'Walcott, IA', 'Pilot'],
    ["Love's #412, Dunn, NC", 'Dunn, NC', "Love's"],
    ['barstow ta travel center', 'Barstow, CA', 'TA'],
    ['ta ontario', 'Ontario, CA', 'TA'],
    ['the flying j in gary in', 'Gary, IN', 'Flying J'],
    ['kwik trip sauk centre', 'Sauk Centre, MN', 'Kwik Trip'],
    ['petro jopl', 'Joplin, MO', 'Petro'],
    ["Bob's Truck Stop Elko", 'Elko, NV', "Bob's Truck Stop"],
    ['I-80 exit 284 Walcott', 'Walcott, IA', 'Exit 284'],
    ['Iowa 80', 'Walcott, IA', 'Iowa 80'],
    ['iowa 80 truckstop, walcott', 'Walcott, IA', 'Iowa 80'],
    ['jubitz', 'Portland, OR', 'Jubitz'],
  ])('%s, which we lack, leads to %s', (q, label, insteadOf) =>
    expect(search(q)[0]).toMatchObject({ kind: 'town', label, insteadOf }),
  );

  test.each(FAMOUS_STOPS)('$name has its town', ({ name }) =>
    expect(search(name)).toContainEqual(expect.objectContaining({ insteadOf: name })),
  );

  test('any text gives a short list', () => {
    fc.assert(fc.property(fc.string({ unit: 'grapheme', maxLength: 120 }), (q) => search(q).length <= 8));
  });
});

describe('labels', () => {
  test.each([
    ['in town', 41.618, -90.781, 'Walcott, IA'],
    ['out of town', 41.11, -115.08, '10 km W of Wells, NV'],
    ['in a neighbourhood', 41.88, -87.63, 'Chicago, IL'],
    ['at an air base in town', 41.139, -104.863, 'Cheyenne, WY'],
    ['across the river from Detroit', 42.31, -83.03, 'Windsor, ON'],
    ['beside a namesake of a far town', 40.7, -111.9, 'South Salt Lake, UT'],
    ['across the river from El Paso', 31.738, -106.487, 'Ciudad Juárez, Mexico'],
    ['on a pier near the border', 32.5795, -117.136, 'Imperial Beach, CA'],
    ['abroad', 48.14, 11.58, 'Munich, Germany'],
    ['at sea', 30, -40, '30.0000, -40.0000'],
  ])('%s', (_, lat, lng, label) => expect(labelFor({ lat, lng })).toBe(label));

  test('a pin is named after its own state, though a town of the next is nearer', () => {
    const eastOfEvanston = { lat: 41.25, lng: -111.0 };
    const westOfEvanston = { lat: 41.25, lng: -111.07 };
    expect(labelFor(eastOfEvanston)).toBe('Evanston, WY');
    expect(labelFor(westOfEvanston)).toMatch(/km .+, UT$/);
  });

  test('a search for a town that is not there looks at the neighbourhood, and not at the world', () => {
    let lookedAt = 0;
    expect(closestTowns({ lat: 41.6, lng: -90.8 }, 1, 50, () => (lookedAt++, false))).toEqual([]);
    expect(lookedAt).toBeLessThan(gazetteer().labelled / 100);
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
