import { haversineKm, type Point } from '@tds/contract';
import { gazetteer, regionOf, townAt, type Town } from '../../places/gazetteer';
import { closestTowns, townOf } from '../../places/label';
import { once } from '../../places/once';
import { STOP_TO_TOWN_KM } from '../../places/search/stops';
import { findTowns } from '../../places/search/towns';
import { wordsOf } from '../../places/spelling';
import type { StopRecord } from '../../places/stops/stop';

const CANDIDATES = 10;
/** A town with a post office draws a stop from this many times as far. */
const POST_OFFICE_PULL = 3;

const postOffices = once(() => new Set(Object.values(gazetteer().zipCodes).map(([town]) => town)));

function pullOf(at: number, point: Point): number {
  const town = townAt(at);
  const forSize = (town.population + 500) ** 0.25;
  return (forSize * (postOffices().has(at) ? POST_OFFICE_PULL : 1)) / (1 + haversineKm(town, point));
}

/**
 * The town that a stop goes by, which is often not the hamlet next to it. Lists give counties and "N/A" as towns, so the
 * `given` one counts only if it is a real town nearby.
 */
function homeTown(point: Point, nearest: Town, given: string): Town {
  const namesakes = given
    ? findTowns(wordsOf(`${given} ${regionOf(nearest).short}`), { fit: 'whole', near: point })
    : [];
  const named = namesakes.find((town) => haversineKm(town, point) <= STOP_TO_TOWN_KM);
  if (named) return named;
  const inRegion = (at: number): boolean => gazetteer().towns.region[at] === nearest.region;
  const candidates = closestTowns(point, CANDIDATES, haversineKm(nearest, point) + STOP_TO_TOWN_KM, inRegion);
  const pulls = candidates.map((at) => pullOf(at, point));
  return townAt(candidates[pulls.indexOf(Math.max(...pulls))]!);
}

export function townsOfStop(point: Point, given: string): Pick<StopRecord, 'town' | 'region' | 'nearestTown'> {
  const nearest = townOf(point);
  if (!nearest) return { town: null, region: null, nearestTown: null };
  const home = homeTown(point, nearest, given);
  return {
    town: home.name,
    region: regionOf(home).short,
    nearestTown: nearest.name === home.name ? null : nearest.name,
  };
}
