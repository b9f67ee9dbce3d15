import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Point } from '../core/values';
import { isInPrivatePlace, PRIVATE_PLACE, privateCentre, snapToGrid, SQUARE_KM, squareFor, travel } from './blur';
import { haversineKm, shownKm } from './distance';

const RUNS = { seed: 500, numRuns: 2000 };

// Whole steps, because fast-check's doubles crowd around zero.
const between = (min, max) => fc.integer({ min: 0, max: 1e9 }).map((step) => min + ((max - min) * step) / 1e9);
const longitude = fc.oneof(
  between(-180, 180),
  between(179.98, 180),
  between(-180, -179.98),
  fc.constantFrom(-180, 0, 180),
);
const roads = fc.record({ lat: between(-80, 80), lng: longitude });
const poles = fc.record({
  lat: fc.oneof(between(89.9, 90), between(-90, -89.9), fc.constantFrom(-90, 90)),
  lng: longitude,
});
const anywhere = fc.oneof(roads, poles);
const bearing = between(0, 360);

describe.each(Object.values(SQUARE_KM))('squares of %d km', (side) => {
  test('a centre is a valid point, less than one side away, and its own centre', () => {
    fc.assert(
      fc.property(anywhere, (point) => {
        const centre = snapToGrid(point, side);
        expect(Point.safeParse(centre).success).toBe(true);
        expect(haversineKm(point, centre)).toBeLessThan(side);
        expect(snapToGrid(centre, side)).toEqual(centre);
      }),
      RUNS,
    );
  });

  test('two phones that start anywhere in one square send the same point', () => {
    const offset = between(-0.495 * side, 0.495 * side);
    fc.assert(
      fc.property(roads, offset, offset, (point, north, east) => {
        const { centre } = squareFor(point, side, null);
        const other = travel(travel(centre, east, 90), north, 0);
        expect(squareFor(other, side, null).centre).toEqual(centre);
      }),
      RUNS,
    );
  });

  test('the longitude says nothing of the latitude within a row', () => {
    fc.assert(
      fc.property(roads, between(-0.49 * side, 0.49 * side), (point, north) => {
        const centre = snapToGrid(point, side);
        expect(snapToGrid({ lat: travel(centre, north, 0).lat, lng: point.lng }, side)).toEqual(centre);
      }),
      RUNS,
    );
  });

  test('jitter of up to a quarter of a side around a parked truck never changes the point', () => {
    fc.assert(
      fc.property(roads, fc.array(fc.tuple(between(0, side / 4), bearing), { minLength: 5 }), (parked, jitter) => {
        const first = squareFor(parked, side, null);
        for (const [km, towards] of jitter) expect(squareFor(travel(parked, km, towards), side, first)).toBe(first);
      }),
      RUNS,
    );
  });

  test('more than one side from the centre, the point moves on', () => {
    fc.assert(
      fc.property(anywhere, between(1.01 * side, 100), bearing, (start, km, towards) => {
        const first = squareFor(start, side, null);
        const position = travel(first.centre, km, towards);
        expect(squareFor(position, side, first).centre).toEqual(snapToGrid(position, side));
      }),
      RUNS,
    );
  });

  test('180° east and west are one meridian', () => {
    expect(snapToGrid({ lat: 64.2, lng: 180 }, side)).toEqual(snapToGrid({ lat: 64.2, lng: -180 }, side));
  });
});

test('a change of blur drops the held square', () => {
  fc.assert(
    fc.property(anywhere, (point) => {
      const usual = squareFor(point, SQUARE_KM.usual, null);
      expect(squareFor(point, SQUARE_KM.wide, usual).centre).toEqual(snapToGrid(point, SQUARE_KM.wide));
    }),
    RUNS,
  );
});

test('a label between two usual squares is within 1 km of the label between the true positions', () => {
  fc.assert(
    fc.property(roads, between(0, 500), bearing, (a, km, towards) => {
      const b = travel(a, km, towards);
      const blurred = haversineKm(snapToGrid(a, SQUARE_KM.usual), snapToGrid(b, SQUARE_KM.usual));
      expect(Math.abs(shownKm(blurred) - shownKm(haversineKm(a, b)))).toBeLessThanOrEqual(1);
    }),
    RUNS,
  );
});

describe('a private place', () => {
  const { radiusKm, shiftKm } = PRIVATE_PLACE;

  test('covers its spot with a margin, wherever its centre falls', () => {
    fc.assert(
      fc.property(anywhere, between(0, 1), between(0, 1), bearing, (spot, first, second, towards) => {
        const draws = [first, second];
        const centre = privateCentre(spot, () => draws.shift() ?? 0);
        expect(Point.safeParse(centre).success).toBe(true);
        expect(isInPrivatePlace(travel(spot, radiusKm - shiftKm - 0.001, towards), centre)).toBe(true);
        expect(isInPrivatePlace(travel(spot, radiusKm + shiftKm + 0.001, towards), centre)).toBe(false);
      }),
      RUNS,
    );
  });

  test('has its centre spread evenly over the disc, not bunched at the spot', () => {
    const spot = { lat: 41.6, lng: -90.8 };
    const shifts = Array.from({ length: 1000 }, (_, step) =>
      haversineKm(
        spot,
        privateCentre(spot, () => step / 1000),
      ),
    );
    expect(shifts.filter((km) => km < shiftKm / 2).length / shifts.length).toBeCloseTo(1 / 4, 2);
  });
});
