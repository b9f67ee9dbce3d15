// The only file that reads or writes the location table. Of another driver it gives out a label, never a point.
import {
  DISTANCE_FLOOR_KM,
  DISTANCE_TOLERANCE_KM,
  EARTH_RADIUS_KM,
  INTERESTS,
  LOCATION_LIFETIME,
  MINUTE,
  NEARBY_LIMIT,
  NEARBY_RANGE_KM,
  type Interest,
  type Point,
} from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import { batchedByDriver } from '../engine/batched';
import { blockedWith } from '../safety/blocked';
import type { Db, RowOf } from '../db';
import { boxAround, RINGS } from './nearby-rings';

/** Who looks for whom, and when. */
export interface Search {
  viewerId: string;
  viewerInterests: readonly Interest[];
  filter?: Interest;
  now: Date;
}

/** A driver's fresh point, for the rules that act on their own behalf. */
export interface OwnLocation {
  point: Point;
  /** Where "Only at this stop" was turned on. */
  stop: Point | null;
  updatedAt: Date;
}

/** How far the clocks of two processes may differ. */
const CLOCK_DRIFT = MINUTE;

/** A subquery with the columns `user_id`, `card_version`, `km` (the shown label) and `rank`. */
export type Labels = RawBuilder<unknown>;

function expiryAt(now: Date): Date {
  return new Date(now.getTime() - LOCATION_LIFETIME);
}

export async function saveLocation(
  db: Db,
  userId: string,
  { lat, lng }: Point,
  updatedAt: Date,
  stop?: Point | null,
): Promise<void> {
  const location = { lat, lng, updatedAt, stopLat: stop?.lat ?? null, stopLng: stop?.lng ?? null };
  await db
    .insertInto('locations')
    .values({ userId, ...location })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(location))
    .execute();
}

/** Says whether there was one. */
export async function deleteLocation(db: Db, userId: string): Promise<boolean> {
  const deleted = await db.deleteFrom('locations').where('userId', '=', userId).returning('userId').execute();
  return deleted.length > 0;
}

/**
 * Erases up to `limit` points, locks their owners and gives their ids. A point from the future was stamped by a wrong
 * clock, so its age is unknown and it goes too.
 */
export async function deleteExpiredLocations(db: Db, now: Date, limit: number): Promise<string[]> {
  const expired = sql`(updated_at <= ${expiryAt(now)} or updated_at > ${new Date(now.getTime() + CLOCK_DRIFT)})`;
  const { rows } = await sql<{ userId: string }>`
    delete from locations where ${expired} and user_id = any(array(
      select id from users where id = any(array(select user_id from locations where ${expired} limit ${limit}))
      for no key update skip locked))
    returning user_id`.execute(db);
  return rows.map(({ userId }) => userId);
}

const storedLocations = batchedByDriver(
  (ids) => sql<Pick<RowOf<'locations'>, 'userId' | 'lat' | 'lng' | 'updatedAt' | 'stopLat' | 'stopLng'>>`
    select user_id, lat, lng, updated_at, stop_lat, stop_lng from locations where user_id = any (${ids})`,
);

export async function findOwnLocation(db: Db, userId: string, now: Date): Promise<OwnLocation | undefined> {
  const [stored] = await storedLocations(db, userId);
  if (!stored || stored.updatedAt <= expiryAt(now)) return undefined;
  const { lat, lng, updatedAt, stopLat, stopLng } = stored;
  const stop = stopLat === null || stopLng === null ? null : { lat: stopLat, lng: stopLng };
  return { point: { lat, lng }, stop, updatedAt };
}

/** A table `own` with the viewer's fresh point, or with no row. */
function ownPoint(viewerId: string, now: Date): RawBuilder<unknown> {
  return sql`(select x, y, z, lat, lng, updated_at from locations
    where user_id = ${viewerId} and updated_at > ${expiryAt(now)}) own (own_x, own_y, own_z, own_lat, own_lng, located_at)`;
}

/** `shownKm(haversineKm(…))` in SQL. The haversine of an angle is the square of half its chord. */
function labelFromOwn(): RawBuilder<number> {
  const chord = sql`sqrt((x - own_x) * (x - own_x) + (y - own_y) * (y - own_y) + (z - own_z) * (z - own_z))`;
  const km = sql`${sql.lit(2 * EARTH_RADIUS_KM)} * asin(least(1, ${chord} / 2))`;
  return sql`greatest(${sql.lit(DISTANCE_FLOOR_KM)}, ceil(${km} - ${sql.lit(DISTANCE_TOLERANCE_KM)})::integer)`;
}

/**
 * The visibility rule: those of the `candidates` whom the viewer can find, each with their label from `own`.
 * `offset 0` keeps PostgreSQL from working the label out again for each use.
 */
function findable(viewerId: string, now: Date, candidates: RawBuilder<unknown>): Labels {
  return sql`(
    select user_id, card_version, interest_mask, km from (
      select user_id, card_version, interest_mask, reach_km, ${labelFromOwn()} as km from locations
      where ${candidates}
        and reach_km is distinct from 0
        and updated_at > ${expiryAt(now)}
        and (visible_until is null or visible_until > ${now})
      offset 0
    ) located
    where km <= least(reach_km, ${NEARBY_RANGE_KM})
      and user_id <> ${viewerId}
      and user_id not in ${blockedWith(viewerId)}
  )`;
}

/** The viewer's label for the query's row of `users`, or null if the viewer cannot find that driver. */
export function labelOf(viewerId: string, now: Date): RawBuilder<number | null> {
  return sql`(select km from ${ownPoint(viewerId, now)}
    cross join lateral ${findable(viewerId, now, sql`user_id = users.id`)} found)`;
}

export function maskOf(interests: readonly Interest[]): number {
  return interests.reduce((mask, interest) => mask | (1 << INTERESTS.indexOf(interest)), 0);
}

/** Nearby's order as one number, which sorts faster than two: by label, and then by most shared interests. */
export function rankFor(viewerInterests: readonly Interest[]): RawBuilder<number> {
  return sql`km * 32 - bit_count((interest_mask & ${maskOf(viewerInterests)})::bit(32))::integer`;
}

/**
 * The first drivers of Nearby. A lateral join takes the rings in their order, so the outer limit ends the search at
 * the first ring that fills the list.
 */
export function nearestLabels({ viewerId, viewerInterests, filter, now }: Search): Labels {
  const box = boxAround(sql`own_lat`, sql`own_lng`);
  // The filter is a literal, since a kept plan could not tell from a parameter which interest's index to read.
  const candidates = sql`${box.holds} ${filter ? sql`and interest_mask & ${sql.lit(maskOf([filter]))} <> 0` : sql``}`;
  return sql`(
    select found.* from ${RINGS} cross join lateral (
      select ${rankFor(viewerInterests)} as rank, user_id, card_version, km
      from ${box.spans} cross join lateral ${findable(viewerId, now, candidates)} findable
      where km > inner_km and km <= outer_km
      order by rank, user_id
      limit ${sql.lit(NEARBY_LIMIT)}
    ) found
    limit ${sql.lit(NEARBY_LIMIT)}
  )`;
}

/** Runs a subquery that measures from `own`. Gives nothing while the viewer has no fresh point. */
export async function lookFromOwnPoint<Found>(
  db: Db,
  { viewerId, now }: Search,
  subquery: RawBuilder<Found>,
): Promise<{ locatedAt: Date; found: Found } | undefined> {
  const { rows } = await sql<{ locatedAt: Date; found: Found }>`
    select located_at, ${subquery} as found from ${ownPoint(viewerId, now)}`.execute(db);
  return rows[0];
}
