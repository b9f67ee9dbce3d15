import { EARTH_RADIUS_KM, radians, type Cluster, type Point } from '@tds/contract';

/** West, south, east, north. West is greater than east when the area crosses 180°. */
export type Area = Cluster['bbox'];

export const UNITED_STATES: Area = [-125, 24, -66, 50];
/** About 100 m: zooming in would hardly pull such pins apart. */
const SPOT_DEGREES = 0.001;
const PRECISION = 1e5;

export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

const eastwards = (from: number, to: number): number => (to >= from ? to - from : to - from + 360);

export const widthOf = ([west, , east]: Area): number => eastwards(west, east);
export const heightOf = ([, south, , north]: Area): number => north - south;
export const areaAt = ({ lat, lng }: Point): Area => [lng, lat, lng, lat];

export function centreOf(area: Area): Point {
  const [west, south, , north] = area;
  return { lat: (south + north) / 2, lng: wrapLongitude(west + widthOf(area) / 2) };
}

/** Takes edges as a map has them, which may run past 180° or around the world, and rounds them outwards. */
export function areaBetween(west: number, south: number, east: number, north: number): Area {
  const down = (degrees: number): number => Math.floor(degrees * PRECISION) / PRECISION;
  const up = (degrees: number): number => Math.ceil(degrees * PRECISION) / PRECISION;
  const [left, right] = east - west >= 359 ? [-180, 180] : [wrapLongitude(west), wrapLongitude(east)];
  return [down(left), down(Math.max(south, -90)), up(right), up(Math.min(north, 90))];
}

/** So much further on every side. */
export function widened(area: Area, km: number): Area {
  const north = km / radians(EARTH_RADIUS_KM);
  const east = north / Math.cos(radians(centreOf(area).lat));
  return areaBetween(area[0] - east, area[1] - north, area[0] + widthOf(area) + east, area[3] + north);
}

/** Takes at least one. */
export function areaOfAll(areas: Area[]): Area {
  const [origin] = areas[0]!;
  const westOf = ([west]: Area): number => origin + wrapLongitude(west - origin);
  return areaBetween(
    Math.min(...areas.map(westOf)),
    Math.min(...areas.map((area) => area[1])),
    Math.max(...areas.map((area) => westOf(area) + widthOf(area))),
    Math.max(...areas.map((area) => area[3])),
  );
}

export function contains(outer: Area, inner: Area): boolean {
  const across = widthOf(outer) === 360 || eastwards(outer[0], inner[0]) + widthOf(inner) <= widthOf(outer);
  return across && outer[1] <= inner[1] && inner[3] <= outer[3];
}

export function touches(one: Area, other: Area): boolean {
  const across = eastwards(one[0], other[0]) <= widthOf(one) || eastwards(other[0], one[0]) <= widthOf(other);
  return across && one[1] <= other[3] && other[1] <= one[3];
}

export function isOneSpot(area: Area): boolean {
  return widthOf(area) < SPOT_DEGREES && heightOf(area) < SPOT_DEGREES;
}

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export function compassTo(from: Point, to: Point): (typeof COMPASS)[number] {
  const east = wrapLongitude(to.lng - from.lng) * Math.cos(radians(from.lat));
  return COMPASS.at(Math.round(Math.atan2(east, to.lat - from.lat) / radians(45)))!;
}
