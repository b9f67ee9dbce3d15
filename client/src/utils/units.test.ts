import { DISTANCE_FLOOR_KM, RADIUS_KM } from '@tds/contract';
import { measuresIn } from './units';

const [km, miles] = [measuresIn('km'), measuresIn('mi')];

test('miles are whole, and never imply less than the floor', () => {
  expect([DISTANCE_FLOOR_KM, 20, 50].map(miles.distance)).toEqual(['≈ 2 mi', '≈ 13 mi', '≈ 31 mi']);
  expect(['8 km NE of Durant, IA', '1 km S of Dunn, NC', '5 km Club'].map(miles.place)).toEqual([
    '5 mi NE of Durant, IA',
    '2 mi S of Dunn, NC',
    '5 km Club',
  ]);
  expect([km.distance(3), km.place('8 km NE of Durant, IA')]).toEqual(['≈ 3 km', '8 km NE of Durant, IA']);
});

test.each([km, miles])(
  'each step of the radius slider is a radius that the API takes, and reads as that step',
  (units) => {
    for (let step = units.whole(RADIUS_KM.min); step <= units.whole(RADIUS_KM.max); step++) {
      const radius = units.toKm(step);
      expect([units.whole(radius), radius >= RADIUS_KM.min, radius <= RADIUS_KM.max]).toEqual([step, true, true]);
    }
  },
);

test('a label within a sentence is put in miles too', () => {
  expect(measuresIn('mi').place('The place is now 8 km NE of Durant, IA.')).toMatch(
    /^The place is now 5\smi NE of Durant, IA\.$/,
  );
});
