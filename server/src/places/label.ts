import { haversineKm, radians, type Point } from '@tds/contract';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { gazetteer, regionOf, townAt, type Outline, type Town } from './gazetteer';

/** Beyond this, a town says nothing useful about where a pin is. */
const FARTHEST_TOWN_KM = 200;
const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

let tree: KDBush | undefined;

function townTree(): KDBush {
  if (tree) return tree;
  const { towns, labelled } = gazetteer();
  tree = new KDBush(labelled);
  for (let at = 0; at < labelled; at++) tree.add(towns.lng[at]!, towns.lat[at]!);
  return tree.finish();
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

/** In the US and Canada, only towns of the point's own state count. */
function nearestTown(point: Point): Town | undefined {
  const { outlines, towns } = gazetteer();
  const state = outlines.find((outline) => encloses(outline, point))?.region;
  const inState = (at: number): boolean => state === undefined || towns.region[at] === state;
  const [nearest] = around(townTree(), point.lng, point.lat, 1, FARTHEST_TOWN_KM, inState);
  return nearest === undefined ? undefined : townAt(nearest);
}

/** 5 km for a village, 10 km for a city of a million. */
export function reachKm(town: Town): number {
  return Math.max(5, Math.sqrt(town.population) / 100);
}

function direction(from: Point, to: Point): string {
  const east = (((to.lng - from.lng + 540) % 360) - 180) * Math.cos(radians(from.lat));
  return COMPASS.at(Math.round(Math.atan2(east, to.lat - from.lat) / (Math.PI / 4)))!;
}

/** "Walcott, IA", or "19 km W of Wells, NV" out of town, or the coordinates far from any. */
export function labelFor(point: Point): string {
  const town = nearestTown(point);
  if (!town) return `${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}`;
  const name = `${town.name}, ${regionOf(town).short}`;
  const km = haversineKm(town, point);
  return km <= reachKm(town) ? name : `${Math.round(km)} km ${direction(town, point)} of ${name}`;
}

export function townNear(point: Point): (Point & { label: string }) | null {
  const town = nearestTown(point);
  return town ? { label: `${town.name}, ${regionOf(town).short}`, lat: town.lat, lng: town.lng } : null;
}
