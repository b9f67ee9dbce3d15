import { EARTH_RADIUS_KM, radians, type Point } from '@tds/contract';
import { pointAlong, type Course } from './course';

/** A box, as far as it lies in one band of latitude. Its east edge is not part of it. */
export interface Strip {
  band: number;
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Grid {
  bandsPerDegree: number;
  degreesWide: number;
}

const STEP_KM = 8;

/** The longitudes of a circle whose radius is `angle` radians. One across 180° is given on both sides, past the edge. */
function spans({ lat, lng }: Point, angle: number): [west: number, east: number][] {
  const sine = Math.sin(angle) / Math.cos(radians(lat));
  const holdsPole = sine >= 1;
  if (holdsPole) return [[-180, 181]];
  const half = Math.asin(sine) / radians(1);
  const turns = Math.abs(lng) + half < 180 ? [0] : [0, -360 * Math.sign(lng)];
  return turns.map((turn) => [lng + turn - half, lng + turn + half]);
}

function widen(strip: Strip, by: Strip): void {
  strip.west = Math.min(strip.west, by.west);
  strip.south = Math.min(strip.south, by.south);
  strip.east = Math.max(strip.east, by.east);
  strip.north = Math.max(strip.north, by.north);
}

/** One strip in each cell of the grid that the corridor touches. Together they hold all of it, and a little more. */
export function stripsAlong(course: Course, reachKm: number, { bandsPerDegree, degreesWide }: Grid): Strip[] {
  const angle = (reachKm + STEP_KM / 2) / EARTH_RADIUS_KM;
  const strips = new Map<number, Strip>();
  for (let km = 0; km < course.km + STEP_KM; km += STEP_KM) {
    const centre = pointAlong(course, km);
    const south = centre.lat - angle / radians(1);
    const north = centre.lat + angle / radians(1);
    for (const [west, east] of spans(centre, angle))
      for (let edge = Math.floor(west / degreesWide) * degreesWide; edge < east; edge += degreesWide)
        for (let band = Math.floor(south * bandsPerDegree); band <= north * bandsPerDegree; band++) {
          const piece = { band, south, north, west: Math.max(west, edge), east: Math.min(east, edge + degreesWide) };
          const cell = band * 1000 + edge;
          const strip = strips.get(cell);
          if (strip) widen(strip, piece);
          else strips.set(cell, piece);
        }
  }
  return [...strips.values()];
}
