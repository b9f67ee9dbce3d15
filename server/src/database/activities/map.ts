import { DAY, MAX_DAYS_AHEAD, type Category } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import { viewedColumns } from './activities';
import { blockedWith } from '../safety/blocked';
import type { Db } from '../db';
import { unseen } from '../engine/prepared';
import type { ViewedActivity } from '../tables/activities';

/** Edges are included. West is greater than east for a view across 180°. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapFilter {
  viewerId: string;
  bounds: Bounds;
  now: Date;
  endsAfter: Date;
  startsBy?: Date;
  /** Days since 1970, on the calendar at each pin. */
  fromDay?: number;
  toDay?: number;
  category?: Category;
}

export interface PagePosition {
  startAt: Date;
  id: string;
}

/** A query for the rows that a filter matches. The benchmark puts PostGIS behind the same three answers. */
export type Matches = RawBuilder<unknown>;

/** As in the `band` column. */
const BANDS_PER_DEGREE = 2;

/** All of a filter but its bounds. */
export function matchesApartFromPlace(filter: MapFilter): RawBuilder<unknown> {
  const { viewerId, endsAfter, startsBy, fromDay, toDay, category } = filter;
  const conditions = [
    sql`listed and end_at > ${endsAfter}`,
    sql`host_id not in ${blockedWith(viewerId)}`,
    startsBy && sql`start_at <= ${startsBy}`,
    fromDay === undefined ? undefined : sql`last_day >= ${fromDay}`,
    toDay === undefined ? undefined : sql`first_day <= ${toDay}`,
    category && sql`category = ${category}`,
  ];
  const given = conditions.filter((condition) => condition !== undefined);
  return sql.join(given, sql` and `);
}

function wholeNumbers(from: number, to: number): number[] {
  const first = Math.floor(from);
  return Array.from({ length: Math.max(0, Math.floor(to) - first + 1) }, (_, step) => first + step);
}

/** The weeks in which a match can start. A pin's date is within a day of UTC's, and an activity lasts under a day. */
function startWeeks({ now, endsAfter, startsBy, fromDay = -Infinity, toDay = Infinity }: MapFilter): number[] {
  const latestStart = Math.min(now.getTime() + MAX_DAYS_AHEAD * DAY, startsBy?.getTime() ?? Infinity);
  const firstDay = Math.max(endsAfter.getTime() / DAY - 2, fromDay - 1);
  return wholeNumbers(firstDay / 7, Math.min(latestStart / DAY + 1, toDay) / 7);
}

export function matching(filter: MapFilter): Matches {
  const { west, south, east, north } = filter.bounds;
  const bands = wholeNumbers(south * BANDS_PER_DEGREE, north * BANDS_PER_DEGREE);
  const between = (from: number, to: number): Matches => sql`select id, lat, lng, start_at from activities
    where week = any (${unseen(startWeeks(filter), 'smallint[]')}) and band = any (${unseen(bands, 'smallint[]')})
      and lng between ${unseen(from, 'float8')} and ${unseen(to, 'float8')} and lat between ${south} and ${north}
      and ${matchesApartFromPlace(filter)}`;
  return west <= east ? between(west, east) : sql`${between(west, 180)} union all ${between(-180, east)}`;
}

/** Every match by start time, or nothing at all when there are more than `most`. */
export async function readPins(
  db: Db,
  viewerId: string,
  matches: Matches,
  most: number,
): Promise<ViewedActivity[] | undefined> {
  const { rows } = await sql<ViewedActivity & { found: number }>`
    with hits as materialized (select array(select id from (${matches}) matches limit ${sql.lit(most + 1)}) as ids)
    select cardinality(ids) as found, pins.* from hits left join lateral (
      select ${viewedColumns(viewerId)} from activities where cardinality(ids) <= ${sql.lit(most)} and id = any (ids) offset 0
    ) pins on true order by start_at, id`.execute(db);
  const found = rows[0]?.found ?? 0;
  return found > most ? undefined : rows.slice(0, found);
}

export async function readPage(
  db: Db,
  viewerId: string,
  matches: Matches,
  { size, after }: { size: number; after?: PagePosition },
): Promise<ViewedActivity[]> {
  const later = after ? sql`(start_at, id) > (${after.startAt}::timestamptz, ${after.id}::text)` : sql`true`;
  const { rows } = await sql<ViewedActivity>`select ${viewedColumns(viewerId)} from activities
    where id = any (array(select id from (${matches}) matches where ${later} order by start_at, id limit ${sql.lit(size)}))
    order by start_at, id`.execute(db);
  return rows;
}
