import type { Point } from '../core/values';

export const EARTH_RADIUS_KM = 6371.0088;

/** The lowest distance ever shown, even between two drivers on one spot. */
export const DISTANCE_FLOOR_KM = 3;

export function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance. */
export function haversineKm(a: Point, b: Point): number {
  const northSouth = Math.sin(radians(b.lat - a.lat) / 2) ** 2;
  const eastWest = Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  const h = northSouth + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * eastWest;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** Rounding error far below this would otherwise show an exact 20 km as 21. */
export const DISTANCE_TOLERANCE_KM = 1e-6;

/** The only form in which a distance leaves the server. */
export function shownKm(km: number): number {
  return Math.max(DISTANCE_FLOOR_KM, Math.ceil(km - DISTANCE_TOLERANCE_KM));
}
