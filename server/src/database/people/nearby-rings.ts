import { DISTANCE_FLOOR_KM, EARTH_RADIUS_KM, NEARBY_RANGE_KM, radians, type Point } from '@tds/contract';

/** As in the `band` column. */
const BANDS_PER_DEGREE = 10;

/** Whole kilometres, so that no label is split between two rings. */
const OUTER_EDGES_KM = [DISTANCE_FLOOR_KM, 6, 12, 24, 45, 80, 140, 220, 340, NEARBY_RANGE_KM];

/** Keeps a point that lies exactly on a ring's edge inside its box. */
const MARGIN_KM = 0.001;

/** The labels above `innerKm` and up to `outerKm`, with a box that holds every point that can have one. */
export interface Ring {
  innerKm: number;
  outerKm: number;
  southBand: number;
  northBand: number;
  west: number;
  east: number;
  /** The part of the box that lies across 180°, if any. */
  wrappedWest?: number;
  wrappedEast?: number;
}

function degrees(angle: number): number {
  return (angle * 180) / Math.PI;
}

function longitudes(centre: Point, angle: number): Pick<Ring, 'west' | 'east' | 'wrappedWest' | 'wrappedEast'> {
  const holdsPole = Math.abs(centre.lat) + degrees(angle) >= 90;
  if (holdsPole) return { west: -180, east: 180 };
  const half = degrees(Math.asin(Math.min(1, Math.sin(angle) / Math.cos(radians(centre.lat)))));
  const [west, east] = [centre.lng - half, centre.lng + half];
  if (west <= -180) return { west, east, wrappedWest: west + 360, wrappedEast: 180 };
  if (east >= 180) return { west, east, wrappedWest: -180, wrappedEast: east - 360 };
  return { west, east };
}

/** Nearest first. */
export function ringsAround(centre: Point): Ring[] {
  return OUTER_EDGES_KM.map((outerKm, index) => {
    const angle = (outerKm + MARGIN_KM) / EARTH_RADIUS_KM;
    return {
      innerKm: OUTER_EDGES_KM[index - 1] ?? 0,
      outerKm,
      southBand: Math.floor((centre.lat - degrees(angle)) * BANDS_PER_DEGREE),
      northBand: Math.floor((centre.lat + degrees(angle)) * BANDS_PER_DEGREE),
      ...longitudes(centre, angle),
    };
  });
}
