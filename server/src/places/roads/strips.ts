import { EARTH_RADIUS_KM, radians, type Point } from '@tds/contract';
import { pointAlong, type Course } from './course';

/** A range of longitude within one band of latitude. It never crosses 180°. */
export interface Strip {
  band: number;
  west: number;
  east: number;
}

const STEP_KM = 10;

/** The longitudes of a circle whose radius is `angle` radians. */
function spans({ lat, lng }: Point, angle: number): [west: number, east: number][] {
  const sine = Math.sin(angle) / Math.cos(radians(lat));
  const holdsPole = sine >= 1;
  if (holdsPole) return [[-180, 180]];
  const half = Math.asin(sine) / radians(1);
  const turns = Math.abs(lng) + half < 180 ? [0] : [0, -360 * Math.sign(lng)];
  return turns.map((turn) => [Math.max(-180, lng + turn - half), Math.min(180, lng + turn + half)]);
}

/** Strips that do not overlap, and that hold every point within `reachKm` of the course, with some beyond. */
export function stripsAlong(course: Course, reachKm: number, bandsPerDegree: number): Strip[] {
  const angle = (reachKm + STEP_KM / 2) / EARTH_RADIUS_KM;
  const height = angle / radians(1);
  const pieces: Strip[] = [];
  for (let km = 0; km < course.km + STEP_KM; km += STEP_KM) {
    const centre = pointAlong(course, km);
    const top = (centre.lat + height) * bandsPerDegree;
    for (const [west, east] of spans(centre, angle))
      for (let band = Math.floor((centre.lat - height) * bandsPerDegree); band <= top; band++)
        pieces.push({ band, west, east });
  }
  const strips: Strip[] = [];
  for (const piece of pieces.sort((a, b) => a.band - b.band || a.west - b.west)) {
    const last = strips.at(-1);
    if (last?.band === piece.band && last.east >= piece.west) last.east = Math.max(last.east, piece.east);
    else strips.push(piece);
  }
  return strips;
}
