import { haversineKm, type Point } from '@tds/contract';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import { gazetteer, regionOf, townAt, type Outline, type Town } from './gazetteer';
import { bearing } from './geometry';
import { once } from './once';

/** Beyond this, a town says nothing useful about where a pin is. */
export const FARTHEST_TOWN_KM = 200;
/** How much farther a town may be for being on the pin's side of the US border. */
const OWN_SIDE_KM = 10;
export const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
export const COMPASS_STEP = (2 * Math.PI) / COMPASS.length;

const townTree = once(() => {
  const { towns, labelled } = gazetteer();
  const tree = new KDBush(labelled);
  for (let at = 0; at < labelled; at++) tree.add(towns.lng[at]!, towns.lat[at]!);
  return tree.finish();
});

type TownTest = (at: number) => boolean;

export function closestTowns({ lat, lng }: Point, most: number, km: number, counts?: TownTest): number[] {
  if (!counts) return around(townTree(), lng, lat, most, km);
  const { towns } = gazetteer();
  // The library gives up only at a town that is too far and passes the test. Without one, it reads the whole world.
  const ends = (at: number): boolean => counts(at) || distance(lng, lat, towns.lng[at]!, towns.lat[at]!) > km + 1;
  return around(townTree(), lng, lat, most, km, ends);
}

export function closestTown(point: Point, km: number, counts?: TownTest): Town | undefined {
  return closestTowns(point, 1, km, counts).map(townAt)[0];
}

/** A ray from an inner point crosses the border an odd number of times. */
function encloses({ bbox: [west, south, east, north], rings }: Outline, { lat, lng }: Point): boolean {
  if (lng < west || lng > east || lat < south || lat > north) return false;
  let inside = false;
  for (const ring of rings)
    for (let at = 1; at < ring.length; at++) {
      const [x1, y1] = ring[at - 1] as [number, number];
      const [x2, y2] = ring[at] as [number, number];
      if (y1 > lat !== y2 > lat && lng < x1 + ((lat - y1) * (x2 - x1)) / (y2 - y1)) inside = !inside;
    }
  return inside;
}

/** The town to name a point after. In the US and Canada, only towns of the point's own state count. */
export function townOf(point: Point): Town | undefined {
  const { outlines, towns, regions } = gazetteer();
  const state = outlines.find((outline) => encloses(outline, point))?.region;
  if (state !== undefined) return closestTown(point, FARTHEST_TOWN_KM, (at) => towns.region[at] === state);
  const town = closestTown(point, FARTHEST_TOWN_KM);
  if (!town) return undefined;
  // Outside every state is abroad, or else on a shore that the simplified outlines cut off.
  const isAbroad = (at: number): boolean => regions[towns.region[at]!]!.countryCode !== 'us';
  return closestTown(point, haversineKm(town, point) + OWN_SIDE_KM, isAbroad) ?? town;
}

/** 5 km for a village, 10 km for a city of a million. */
export function reachKm(town: Town): number {
  return Math.max(5, Math.sqrt(town.population) / 100);
}

export const nameOfTown = (town: Town): string => `${town.name}, ${regionOf(town).short}`;

/** The app finds this form in a label to show it in miles. */
export function labelOutside(town: Town, km: number, direction: string): string {
  return `${Math.round(km)} km ${direction} of ${nameOfTown(town)}`;
}

/** "Walcott, IA", or "19 km W of Wells, NV" out of town, or the coordinates far from any. */
export function labelFor(point: Point): string {
  const town = townOf(point);
  if (!town) return `${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}`;
  const km = haversineKm(town, point);
  if (km <= reachKm(town)) return nameOfTown(town);
  return labelOutside(town, km, COMPASS.at(Math.round(bearing(town, point) / COMPASS_STEP))!);
}

export function townNear(point: Point): (Point & { label: string }) | null {
  const town = townOf(point);
  return town ? { label: nameOfTown(town), lat: town.lat, lng: town.lng } : null;
}
