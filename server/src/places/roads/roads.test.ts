import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { haversineKm, roundPlace } from '@tds/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { courseOf, courseThrough, passing, pointAlong } from './course';
import { readRoadLines, ROADS_FILE } from './file';
import { findRoads, roadAt } from './highways';
import { stripsAlong } from './strips';
import { wayThrough } from './way';

const TOWNS = {
  Atlanta: [33.75, -84.39],
  Berlin: [52.52, 13.41],
  Boston: [42.36, -71.06],
  Calgary: [51.05, -114.07],
  Chicago: [41.85, -87.65],
  Dallas: [32.78, -96.81],
  Denver: [39.74, -104.98],
  Detroit: [42.33, -83.05],
  Houston: [29.76, -95.36],
  Jacksonville: [30.33, -81.66],
  Laredo: [27.51, -99.51],
  'Los Angeles': [34.05, -118.24],
  Madrid: [40.42, -3.7],
  Memphis: [35.15, -90.05],
  Miami: [25.77, -80.19],
  Minneapolis: [44.98, -93.26],
  Montreal: [45.51, -73.59],
  Newark: [40.74, -74.17],
  'Salt Lake City': [40.76, -111.89],
  'San Francisco': [37.77, -122.42],
  Seattle: [47.61, -122.33],
  Winnipeg: [49.88, -97.15],
};
const town = (name) => roundPlace({ lat: TOWNS[name][0], lng: TOWNS[name][1] });
const courseVia = (...places) => courseOf(wayThrough(places));
const labels = (query) => findRoads(query).map(({ label }) => label);

describe('the built-in highways', () => {
  test('hold every one- and two-digit Interstate, in a small file', () => {
    const numbers =
      `2 4 5 8 10 11 12 14 15 16 17 19 20 22 24 25 26 27 29 30 35 37 39 40 41 42 43 44 45 49 55 57 59 64 65
      66 68 69 70 71 72 73 74 75 76 77 78 79 80 81 82 83 84 85 86 87 88 89 90 91 93 94 95 96 97 99`.split(/\s+/);
    expect(readRoadLines().map(({ ref }) => ref)).toEqual(expect.arrayContaining(numbers.map((n) => `I-${n}`)));
    expect(gzipSync(readFileSync(ROADS_FILE)).length).toBeLessThan(25_000);
  });

  test('make no long detour to a namesake of one of their towns', () => {
    const detours = readRoadLines().flatMap(({ ref, points }) =>
      points.slice(2).flatMap((after, at) => {
        const [before, point] = points.slice(at);
        const km = haversineKm(before, point) + haversineKm(point, after) - haversineKm(before, after);
        return km > (ref.startsWith('I-') ? 30 : 80) ? [{ ref, point, km }] : [];
      }),
    );
    expect(detours).toEqual([]);
  });

  test.each([
    [['I-80', 'i80', 'I 80', 'Interstate 80', 'I-80 W', 'i80 eastbound', 'IH-80', ' I–80 EB '], ['I-80']],
    [['I-35'], ['I-35', 'I-35E', 'I-35W']],
    [['I-35W'], ['I-35W', 'I-35']],
    [['Highway 401', 'hwy 401', 'ON-401'], ['ON-401']],
    [['QEW', 'the qew'], ['ON-QEW']],
    [['I-3', 'I-800', '80', 'US 80', 'I-80 exit 284', 'I-8 0', 'Iowa 80', ''], []],
  ])('%j find %j', (queries, roads) => {
    for (const query of queries) expect(labels(query), query).toEqual(roads);
  });

  test('a road is framed whole, and marked where it is nearest to the view', () => {
    const [{ bbox, ...mark }] = findRoads('I-80', town('Denver'));
    expect(bbox.map(Math.round)).toEqual([-122, 38, -74, 42]);
    expect(haversineKm(mark, { lat: 41.14, lng: -104.82 })).toBeLessThan(50);
  });

  test('a point is near one road, near two that run together, or near none', () => {
    expect(roadAt({ lat: 41.6, lng: -90.78 })).toBe('I-80');
    expect(roadAt({ lat: 41.72, lng: -85.8 })).toBe('I-80/I-90');
    expect(roadAt({ lat: 43, lng: -101 })).toBeNull();
  });
});

describe('the way', () => {
  test.each([
    ['Chicago', 'Denver', 1003, ['I-80', 'I-76']],
    ['Los Angeles', 'Dallas', 1436, ['I-10', 'I-20']],
    ['Atlanta', 'Newark', 860, ['I-85', 'I-95']],
    ['Seattle', 'Los Angeles', 1135, ['I-5']],
    ['San Francisco', 'Newark', 2900, ['I-80']],
    ['Miami', 'Boston', 1500, ['I-95']],
    ['Laredo', 'Minneapolis', 1400, ['I-35', 'I-35W']],
    ['Houston', 'Jacksonville', 871, ['I-10', 'I-12']],
    ['Los Angeles', 'Memphis', 1793, ['I-15', 'I-40']],
    ['Seattle', 'Chicago', 2064, ['I-90', 'I-94']],
    ['Detroit', 'Atlanta', 722, ['I-75']],
    ['Seattle', 'Salt Lake City', 840, ['I-90', 'I-82', 'I-84']],
    ['Detroit', 'Montreal', 562, ['ON-401', 'QC-20']],
    ['Calgary', 'Winnipeg', 825, ['AB-1', 'SK-1', 'MB-1']],
  ])('from %s to %s is within a tenth of %i miles, mostly on %j', (from, to, miles, roads) => {
    const course = courseVia(town(from), town(to));
    expect(Math.abs(course.km / (miles * 1.609344) - 1)).toBeLessThan(0.1);
    const taken = Array.from({ length: 100 }, (_, at) => roadAt(pointAlong(course, (course.km * at) / 100)));
    expect(taken.filter((refs) => refs?.split('/').some((ref) => roads.includes(ref))).length).toBeGreaterThan(80);
    expect(taken.filter(Boolean).length).toBeGreaterThan(95);
  });

  test('takes another road through a place between', () => {
    const kansasCity = { lat: 39.1, lng: -94.6 };
    const hays = { lat: 38.88, lng: -99.33 };
    expect(passing(courseVia(town('Chicago'), town('Denver')), hays, 25)).toBeUndefined();
    expect(passing(courseVia(town('Chicago'), kansasCity, town('Denver')), hays, 25).offKm).toBeLessThan(2);
  });

  test.each([
    ['no highway reaches', town('Berlin'), town('Madrid')],
    ['the highways are a long detour', { lat: 44.1, lng: -103.2 }, { lat: 41.1, lng: -100.8 }],
    ['it crosses 180°', { lat: -16.8, lng: 179.3 }, { lat: -16.5, lng: -178 }],
    ['its ends are opposite each other', { lat: 10, lng: 20 }, { lat: -10, lng: -160 }],
    ['it runs from pole to pole', { lat: 90, lng: 0 }, { lat: -90, lng: 0 }],
  ])('is straight where %s', (_, from, to) => {
    expect(courseVia(from, to).km).toBeCloseTo(haversineKm(from, to), 0);
  });

  test('of one place, given once or twice, is one point', () => {
    expect(wayThrough([town('Denver')])).toEqual([[-105, 39.7]]);
    expect(wayThrough([town('Denver'), town('Denver')])).toEqual([[-105, 39.7]]);
  });

  test('there and back again passes a town on the way out', () => {
    const course = courseVia(town('Chicago'), town('Denver'), town('Chicago'));
    expect(passing(course, { lat: 41.62, lng: -90.78 }, 25).alongKm).toBeLessThan(350);
  });
});

test('each point of a corridor is in exactly one of its strips, at the poles and at 180° too', () => {
  const within = (most) => fc.integer({ min: -most * 10, max: most * 10 }).map((tenths) => tenths / 10);
  const point = fc.record({ lat: within(90), lng: within(180) });
  const property = fc.property(
    fc.array(point, { minLength: 1, maxLength: 3 }),
    point,
    fc.nat(100),
    (places, aim, at) => {
      const course = courseThrough(places);
      const { lat, lng } = pointAlong(courseThrough([pointAlong(course, (course.km * at) / 100), aim]), 24.99);
      const holds = ({ band, west, south, east, north }) =>
        band === Math.floor(lat * 2) && west <= lng && lng < east && south <= lat && lat <= north;
      expect(stripsAlong(course, 25, { bandsPerDegree: 2, degreesWide: 2 }).filter(holds)).toHaveLength(1);
      expect(passing(course, { lat, lng }, 25)).toBeDefined();
    },
  );
  fc.assert(property, { seed: 80, numRuns: 200 });
});
