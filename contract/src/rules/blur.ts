import { MINUTE, type Point } from '../core/values';
import { EARTH_RADIUS_KM, haversineKm, radians } from './distance';

/** The side of a grid square. The usual one keeps a distance label within 1 km of the one for true positions. */
export const SQUARE_KM = { usual: 0.5, wide: 3 } as const;

/** The shortest time between two points sent by one phone. */
export const REPORT_INTERVAL = 5 * MINUTE;

/** The shift is smaller than the radius, so the circle always covers the spot that it was made for. */
export const PRIVATE_PLACE = { radiusKm: 5, shiftKm: 3, most: 8 } as const;

const MERIDIAN_KM = Math.PI * EARTH_RADIUS_KM;

/** Six decimals, so that the last bits of one engine's arithmetic do not tell phones apart. */
function tidy(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6 + 0;
}

/** The centre of the square that holds the point, on one fixed worldwide grid. Random noise would average out. */
export function snapToGrid(point: Point, squareKm: number): Point {
  const rows = Math.round(MERIDIAN_KM / squareKm);
  const row = Math.min(rows - 1, Math.floor(((point.lat + 90) / 180) * rows));
  const lat = ((row + 0.5) / rows) * 180 - 90;
  // The width comes from the snapped row. From the true latitude, it would leak that latitude through the longitude.
  const columns = Math.round(2 * rows * Math.cos(radians(lat)));
  const column = Math.floor(((point.lng + 180) / 360) * columns) % columns;
  return { lat: tidy(lat), lng: tidy(((column + 0.5) / columns) * 360 - 180) };
}

export interface Square {
  centre: Point;
  sideKm: number;
}

/** Keeps the last square until the phone is more than one side from its centre, so jitter at an edge says nothing. */
export function squareFor(position: Point, sideKm: number, last: Square | null): Square {
  if (last?.sideKm === sideKm && haversineKm(position, last.centre) <= sideKm) return last;
  return { centre: snapToGrid(position, sideKm), sideKm };
}

/** The point reached by going `km` along a great circle. The bearing is in degrees, clockwise from north. */
export function travel(from: Point, km: number, bearing: number): Point {
  const [lat, arc, heading] = [radians(from.lat), km / EARTH_RADIUS_KM, radians(bearing)];
  const northward = Math.sin(arc) * Math.cos(heading);
  const x = Math.cos(lat) * Math.cos(arc) - Math.sin(lat) * northward;
  const y = Math.sin(arc) * Math.sin(heading);
  const z = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * northward;
  const lng = from.lng + Math.atan2(y, x) / radians(1);
  return { lat: tidy(Math.atan2(z, Math.hypot(x, y)) / radians(1)), lng: tidy(((lng + 540) % 360) - 180) };
}

/**
 * A centre for a private place, drawn evenly from the disc around the spot. With the spot itself as the centre, the
 * circle's edge would point at it. `random` gives numbers from 0 up to 1.
 */
export function privateCentre(spot: Point, random: () => number): Point {
  return travel(spot, PRIVATE_PLACE.shiftKm * Math.sqrt(random()), 360 * random());
}

/** A fix is inside if its circle of error touches the place. */
export function isInPrivatePlace(point: Point, centre: Point, errorKm = 0): boolean {
  return haversineKm(point, centre) <= PRIVATE_PLACE.radiusKm + errorKm;
}
