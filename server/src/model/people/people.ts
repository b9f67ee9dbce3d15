import {
  hasVisibilityLapsed,
  isProfileComplete,
  type Interest,
  type Nearby,
  type NearbyDriver,
  type Person,
} from '@tds/contract';
import { listNearest } from '../../database/people/nearby';
import { findProfiles, findProfileUnderReview, type ListedRow, type ProfileRow } from '../../database/people/people';
import { findTies } from '../../database/people/ties';
import { Refusal } from '../../utils/refusal';
import { isModerator, nameCard, type Driver } from '../accounts/account';
import type { World } from '../world';

const ALL_BUT_THE_NAME = { photoId: null, bio: '', interests: [], truckType: null } satisfies Partial<ProfileRow>;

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

function shapeProfile(world: World, viewer: Driver, row: ProfileRow, whole: boolean): Person {
  const shown = whole ? row : { ...row, ...ALL_BUT_THE_NAME };
  return { bio: shown.bio, ...shape(world, viewer, shown) };
}

/** A driver who is visible to all can be found from anywhere, though only Nearby's rule gives a distance. */
function canBeFound(world: World, row: ProfileRow): boolean {
  if (row.km !== null) return true;
  return row.visibility === 'all' && !hasVisibilityLapsed(row, world.now()) && isProfileComplete(row);
}

/** Anybody else sees the whole profile only while an activity ties them to the driver. */
function needsNoTie(world: World, viewer: Driver, row: ProfileRow): boolean {
  const chosen = row.relation === 'friends' || row.relation === 'received';
  return chosen || row.id === viewer.id || isModerator(world, viewer) || canBeFound(world, row);
}

export async function nearbyDrivers(world: World, viewer: Driver, interest?: Interest): Promise<Nearby> {
  const search = { viewerId: viewer.id, viewerInterests: viewer.interests, filter: interest, now: world.now() };
  const seen = await listNearest(world.db, search);
  if (!seen) return { drivers: [], locationKnown: false, locatedAt: null };
  const drivers = seen.rows.map((row) => shape(world, viewer, row));
  return { drivers, locationKnown: true, locatedAt: seen.locatedAt.toISOString().replace(/\.\d+/, '') };
}

/** Shapes any of `rows`: drivers whom the viewer already knows of, and so gets at least the name of. */
export async function shaperFor(
  world: World,
  viewer: Driver,
  rows: ProfileRow[],
): Promise<(row: ProfileRow) => Person> {
  const unsure = rows.filter((row) => !needsNoTie(world, viewer, row)).map(({ id }) => id);
  const ties = unsure.length > 0 ? await findTies(world.db, viewer.id, unsure, world.now()) : [];
  const tied = new Set(ties.filter(({ current }) => current).map(({ id }) => id));
  return (row) => shapeProfile(world, viewer, row, tied.has(row.id) || needsNoTie(world, viewer, row));
}

/** For drivers whom the viewer already knows of, in the given order. The inactive and the blocked are left out. */
export async function describePeople(world: World, viewer: Driver, ids: readonly string[]): Promise<Person[]> {
  const rows = await findProfiles(world.db, viewer.id, ids, world.now());
  return rows.map(await shaperFor(world, viewer, rows));
}

/**
 * A driver with private places is named only while Nearby shows them to this viewer. Going by their point alone would tell
 * viewers anywhere when they are at one.
 */
export async function findableAmong(world: World, viewer: Driver, ids: readonly string[]): Promise<Set<string>> {
  const rows = await findProfiles(world.db, viewer.id, ids, world.now());
  const named = rows.filter((row) => (row.hasPrivatePlaces ? row.km !== null : canBeFound(world, row)));
  return new Set(named.map((row) => row.id));
}

async function findPerson(world: World, viewer: Driver, id: string): Promise<Person | undefined> {
  const [row] = await findProfiles(world.db, viewer.id, [id], world.now());
  if (!row) return undefined;
  if (needsNoTie(world, viewer, row)) return shapeProfile(world, viewer, row, true);
  const [tie] = await findTies(world.db, viewer.id, [id], world.now());
  return tie && (tie.current || tie.known) ? shapeProfile(world, viewer, row, tie.current) : undefined;
}

/** A driver whom the viewer may ask, block or report. Any other gets the answer for an unknown id. */
export async function openPerson(world: World, viewer: Driver, id: string): Promise<Person> {
  const person = await findPerson(world, viewer, id);
  if (!person) throw new Refusal('not_found');
  return person;
}

/** As `openPerson`, but a moderator can also read a driver under review who is suspended or has blocked them. */
export async function readPerson(world: World, viewer: Driver, id: string): Promise<Person> {
  const person = await findPerson(world, viewer, id);
  if (person) return person;
  const reviewed = isModerator(world, viewer) && (await findProfileUnderReview(world.db, id));
  if (!reviewed) throw new Refusal('not_found');
  return shapeProfile(world, viewer, reviewed, true);
}
