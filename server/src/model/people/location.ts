import { haversineKm, shownKm, type Point } from '@tds/contract';
import { deleteExpiredLocations, deleteLocation, findViewpoint, saveLocation } from '../../database/people/locations';
import type { Driver } from '../accounts/account';
import type { World } from '../world';

/** The point arrives blurred by the phone, and replaces the one before it. */
export function reportLocation(world: World, driver: Pick<Driver, 'id'>, point: Point): Promise<void> {
  return saveLocation(world.db, driver.id, point, world.now());
}

export function forgetLocation(world: World, userId: string): Promise<void> {
  return deleteLocation(world.db, userId);
}

export function forgetExpiredLocations(world: World): Promise<void> {
  return deleteExpiredLocations(world.db, world.now());
}

/** Labels the distance from the viewer to public pins, or gives null while the viewer's location is unknown. */
export async function distanceLabeller(world: World, viewerId: string): Promise<(pin: Point) => number | null> {
  const viewpoint = await findViewpoint(world.db, viewerId, world.now());
  return (pin) => (viewpoint ? shownKm(haversineKm(viewpoint.point, pin)) : null);
}
