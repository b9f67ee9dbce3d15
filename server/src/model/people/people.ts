import {
  hasVisibilityLapsed,
  isProfileComplete,
  type Interest,
  type Nearby,
  type NearbyDriver,
  type Person,
} from '@tds/contract';
import { findOwnLocation, findViewpoint, labelsOf, nearestLabels } from '../../database/people/locations';
import { findProfiles, isKnownTo, listNearest, type ListedRow, type ProfileRow } from '../../database/people/people';
import { Refusal } from '../../utils/refusal';
import { isModerator, nameCard, type Driver } from '../accounts/account';
import type { World } from '../world';

/** The one place where a driver is shaped for a viewer. Fields are named one by one, so a new column never leaks. */
function shape(world: World, viewer: Driver, row: ListedRow): NearbyDriver {
  const { id, displayName, photoUrl } = nameCard(world, row);
  return {
    id,
    displayName,
    photoUrl,
    interests: row.interests,
    sharedInterests: row.interests.filter((interest) => viewer.interests.includes(interest)),
    truckType: row.truckType,
    distanceKm: row.km,
    relation: row.relation,
  };
}

function shapeWithBio(world: World, viewer: Driver, row: ProfileRow): Person {
  return { bio: row.bio, ...shape(world, viewer, row) };
}

async function readProfiles(world: World, viewer: Driver, ids: readonly string[]): Promise<ProfileRow[]> {
  if (ids.length === 0) return [];
  const viewpoint = await findViewpoint(world.db, viewer.id, world.now());
  return findProfiles(world.db, viewer.id, ids, labelsOf(viewpoint, ids));
}

/** A driver who is visible to all can be found from anywhere, though only Nearby's rule gives a distance. */
function canBeFound(world: World, row: ProfileRow): boolean {
  const lapsed = hasVisibilityLapsed(row, world.now());
  return row.km !== null || (row.visibility === 'all' && !lapsed && isProfileComplete(row));
}

export async function nearbyDrivers(world: World, viewer: Driver, interest?: Interest): Promise<Nearby> {
  const own = await findOwnLocation(world.db, viewer.id, world.now());
  if (!own) return { drivers: [], locationKnown: false, locatedAt: null };
  const viewpoint = { viewerId: viewer.id, point: own.point, now: world.now() };
  const rows = await listNearest(world.db, viewer.id, nearestLabels(viewpoint, viewer.interests, interest));
  return {
    drivers: rows.map((row) => shape(world, viewer, row)),
    locationKnown: true,
    locatedAt: own.updatedAt.toISOString(),
  };
}

/** For drivers whom the viewer already knows of, in the given order. The inactive and the blocked are left out. */
export async function describePeople(world: World, viewer: Driver, ids: readonly string[]): Promise<Person[]> {
  const rows = await readProfiles(world, viewer, ids);
  return rows.map((row) => shapeWithBio(world, viewer, row));
}

export async function findableAmong(world: World, viewer: Driver, ids: readonly string[]): Promise<Set<string>> {
  const rows = await readProfiles(world, viewer, ids);
  return new Set(rows.filter((row) => canBeFound(world, row)).map((row) => row.id));
}

async function mayOpen(world: World, viewer: Driver, row: ProfileRow): Promise<boolean> {
  if (row.id === viewer.id || row.relation === 'friends' || isModerator(world, viewer)) return true;
  return canBeFound(world, row) || isKnownTo(world.db, viewer.id, row.id);
}

export async function openPerson(world: World, viewer: Driver, id: string): Promise<Person> {
  const [row] = await readProfiles(world, viewer, [id]);
  if (!row || !(await mayOpen(world, viewer, row))) throw new Refusal('not_found');
  return shapeWithBio(world, viewer, row);
}
