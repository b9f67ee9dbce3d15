import { Point } from '@tds/contract';
import { NO_COORDINATES, NOT_DEGREES, type Skip } from './entry';

/** The middle of the box around an area's corners, each `[lng, lat]`. */
export function middleOf(corners: number[][]): Point | Skip {
  if (corners.length === 0) return NO_COORDINATES;
  const [lng, lat] = [0, 1].map((axis) => {
    const sorted = Float64Array.from(corners, (corner) => corner[axis] ?? NaN).sort();
    return (sorted[0]! + sorted.at(-1)!) / 2;
  });
  return Point.safeParse({ lat, lng }).data ?? NOT_DEGREES;
}
