import {
  DEPARTURE_KM,
  exposureAt,
  haversineKm,
  HIDDEN,
  shownKm,
  snapToGrid,
  SQUARE_KM,
  type Point,
} from '@tds/contract';
import { lockUser, raiseRevisions } from '../../database/accounts/users';
import { deleteExpiredLocations, deleteLocation, findOwnLocation, saveLocation } from '../../database/people/locations';
import type { User } from '../../database/tables/accounts';
import { Refusal } from '../../utils/refusal';
import { changeUser, describeMe, type Driver } from '../accounts/account';
import { transaction, type World } from '../world';

const ERASED_AT_ONCE = 500;

type Safeguards = Pick<User, 'wideBlur' | 'hideOnDeparture'>;

function blurred(point: Point, { wideBlur }: Safeguards): Point {
  return wideBlur ? snapToGrid(point, SQUARE_KM.wide) : point;
}

/** The point arrives blurred by the phone, and replaces the one before it. A driver who has `departed` is now hidden. */
export function reportLocation(world: World, driver: Pick<Driver, 'id'>, sent: Point): Promise<{ departed: boolean }> {
  return transaction(world, async (world) => {
    const user = await lockUser(world.db, driver.id);
    const held = await findOwnLocation(world.db, user.id, world.now());
    const point = blurred(sent, user);
    const departed = user.hideOnDeparture && (!held?.stop || haversineKm(held.stop, point) > DEPARTURE_KM);
    await saveLocation(world.db, user.id, point, world.now(), departed ? null : held?.stop);
    if (departed || !held) await changeUser(world, user.id, departed ? HIDDEN : {});
    return { departed };
  });
}

/** Brings the held point in line with the safeguards that `user` is about to have. The caller holds their lock. */
export async function applySafeguards(world: World, user: User, next: Safeguards): Promise<void> {
  const startsStop = next.hideOnDeparture && !exposureAt(user, world.now()).hideOnDeparture;
  if (!startsStop && next.hideOnDeparture === user.hideOnDeparture && next.wideBlur === user.wideBlur) return;
  const held = await findOwnLocation(world.db, user.id, world.now());
  if (!held && startsStop) throw new Refusal('not_located');
  if (!held) return;
  const stop = startsStop ? held.point : held.stop;
  const keptStop = stop && next.hideOnDeparture ? blurred(stop, next) : null;
  await saveLocation(world.db, user.id, blurred(held.point, next), held.updatedAt, keptStop);
}

/** Says whether there was a point to forget. */
export function forgetLocation(world: World, userId: string): Promise<boolean> {
  return transaction(world, async (world) => {
    await lockUser(world.db, userId);
    const erased = await deleteLocation(world.db, userId);
    if (erased) await changeUser(world, userId);
    return erased;
  });
}

async function forgetSomeExpired(world: World): Promise<number> {
  const ids = await deleteExpiredLocations(world.db, world.now(), ERASED_AT_ONCE);
  for (const user of await raiseRevisions(world.db, ids))
    world.fanout.send([user.id], 'me:changed', describeMe(world, user, false));
  return ids.length;
}

export async function forgetExpiredLocations(world: World): Promise<void> {
  let erased = ERASED_AT_ONCE;
  while (erased === ERASED_AT_ONCE) erased = await transaction(world, forgetSomeExpired);
}

/** Labels the distance from the viewer to public pins, or gives null while the viewer's location is unknown. */
export async function distanceLabeller(world: World, viewerId: string): Promise<(pin: Point) => number | null> {
  const own = await findOwnLocation(world.db, viewerId, world.now());
  return (pin) => (own ? shownKm(haversineKm(own.point, pin)) : null);
}
