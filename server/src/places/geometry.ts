import { EARTH_RADIUS_KM, radians, type Place, type Point } from '@tds/contract';
import KDBush from 'kdbush';

export type Box = Place['bbox'];

const KM_A_DEGREE = radians(EARTH_RADIUS_KM);

/** Cut off at the poles and at the date line. */
export function boxAround({ lat, lng }: Point, km: number): Box {
  const up = km / KM_A_DEGREE;
  const across = up / Math.cos(radians(lat));
  const within = (degrees: number, most: number): number => Math.max(-most, Math.min(most, toTheMetre(degrees)));
  return [within(lng - across, 180), within(lat - up, 90), within(lng + across, 180), within(lat + up, 90)];
}

export function boxOfAll(boxes: Box[]): Box {
  const side = (at: number): number[] => boxes.map((box) => box[at]!);
  return [Math.min(...side(0)), Math.min(...side(1)), Math.max(...side(2)), Math.max(...side(3))];
}

export const toTheMetre = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;

const wrapped = (lng: number): number => ((lng + 540) % 360) - 180;

/** In radians, clockwise from north. This and `pointFrom` take the ground as flat, which is close enough for a label. */
export function bearing(from: Point, to: Point): number {
  return Math.atan2(wrapped(to.lng - from.lng) * Math.cos(radians(from.lat)), to.lat - from.lat);
}

export function pointFrom({ lat, lng }: Point, km: number, towards: number): Point {
  const degrees = km / KM_A_DEGREE;
  return {
    lat: toTheMetre(lat + degrees * Math.cos(towards)),
    lng: toTheMetre(wrapped(lng + (degrees * Math.sin(towards)) / Math.cos(radians(lat)))),
  };
}

export function treeOf(points: Point[]): KDBush {
  const tree = new KDBush(points.length);
  for (const { lng, lat } of points) tree.add(lng, lat);
  return tree.finish();
}
