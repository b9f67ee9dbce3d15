import type { Cluster, Point } from '@tds/contract';

/** West, south, east, north. West is greater than east when the area crosses 180°. */
export type Area = Cluster['bbox'];

export const UNITED_STATES: Area = [-125, 24, -66, 50];
/** Degrees of latitude around a searched town, and around the driver. */
export const SPAN = { town: 0.3, region: 0.9 };
/** About 100 m: zooming in would hardly pull such pins apart. */
const SPOT_DEGREES = 0.001;
const PRECISION = 1e5;

export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

export function widthOf([west, , east]: Area): number {
  return east >= west ? east - west : east - west + 360;
}

export function centreOf(area: Area): Point {
  const [west, south, , north] = area;
  return { lat: (south + north) / 2, lng: wrapLongitude(west + widthOf(area) / 2) };
}

/** Takes edges as a map reports them, which may run past 180° or around the world, and rounds them outwards. */
export function areaBetween(west: number, south: number, east: number, north: number): Area {
  const down = (degrees: number): number => Math.floor(degrees * PRECISION) / PRECISION;
  const up = (degrees: number): number => Math.ceil(degrees * PRECISION) / PRECISION;
  const [left, right] = east - west >= 359 ? [-180, 180] : [wrapLongitude(west), wrapLongitude(east)];
  return [down(left), down(Math.max(south, -90)), up(right), up(Math.min(north, 90))];
}

export function areaAround({ lat, lng }: Point, latSpan: number, lngSpan = latSpan): Area {
  return areaBetween(lng - lngSpan / 2, lat - latSpan / 2, lng + lngSpan / 2, lat + latSpan / 2);
}

/** Leaves room for the controls that float over the map's edges. */
export function withMargin(area: Area): Area {
  return areaAround(centreOf(area), (area[3] - area[1]) * 2, widthOf(area) * 2);
}

export function isOneSpot(area: Area): boolean {
  return widthOf(area) < SPOT_DEGREES && area[3] - area[1] < SPOT_DEGREES;
}
