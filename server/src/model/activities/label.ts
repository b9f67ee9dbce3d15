import { AT_STOP_KM, haversineKm, type Point } from '@tds/contract';
import type { StoredActivity } from '../../database/tables/activities';
import { gazetteer, regionOf, townAt, type Town } from '../../places/gazetteer';
import { reachKm } from '../../places/label';
import { keysEqualTo } from '../../places/sorted-keys';
import { keyOf, wordsOf } from '../../places/spelling';
import { nearestStop } from '../../places/stops/atlas';
import { currentAtlas, labelAt } from '../places/places';
import type { World } from '../world';

type Label = Pick<StoredActivity, 'placeLabel' | 'ownLabel'>;

const TOWN_LABEL = /^(?:(\d+) km [NESW]{1,2} of )?(.+?), (.+)$/;

function townsNamed(name: string): Town[] {
  const { keys, keyTowns } = gazetteer();
  const spelledAlike = keyTowns.slice(...keysEqualTo(keys, keyOf(wordsOf(name))));
  return spelledAlike
    .filter((at) => at >= 0)
    .map(townAt)
    .filter((town) => town.name === name);
}

/**
 * The first release did not store who wrote a label. Its own were the coordinates, or a town at its true distance.
 * That can be checked whichever town or stop the pin would be named after today.
 */
function wasComputed(pin: Label & Point): boolean {
  if (pin.placeLabel === `${pin.lat.toFixed(4)}, ${pin.lng.toFixed(4)}`) return true;
  const [, km, name, region] = TOWN_LABEL.exec(pin.placeLabel) ?? [];
  const fits = (town: Town): boolean =>
    km ? Math.round(haversineKm(town, pin)) === Number(km) : haversineKm(town, pin) <= reachKm(town);
  return name !== undefined && townsNamed(name).some((town) => regionOf(town).short === region && fits(town));
}

export function hasOwnLabel(activity: Label & Point): boolean {
  return activity.ownLabel ?? !wasComputed(activity);
}

/** The name of the stop that the pin is at was picked and not written, so it does not follow the pin to another. */
export async function labelOf(world: World, pin: Point, written?: string): Promise<Label> {
  if (!written) return { placeLabel: await labelAt(world, pin), ownLabel: false };
  return { placeLabel: written, ownLabel: written !== nearestStop(await currentAtlas(world), pin, AT_STOP_KM)?.label };
}

/**
 * The label follows the pin unless the host has written their own. An empty one hands it back to the pin. Gives
 * nothing where it stays as it is.
 */
export async function labelAfterEdit(
  world: World,
  before: Label & Point,
  pin: Point,
  given?: string,
): Promise<Label | undefined> {
  const moved = pin.lat !== before.lat || pin.lng !== before.lng;
  const own = hasOwnLabel(before) ? before.placeLabel : '';
  const written = given ?? own;
  return moved || (written !== own && written !== before.placeLabel) ? labelOf(world, pin, written) : undefined;
}
