import { DAY, MAX_DAYS_AHEAD, type Category } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { hiddenFromPlanner } from '../engine/prepared';
import { cardColumns, type ActivityCard } from './cards';
import { maySeeListed } from './sight';

/** Edges are included. West is greater than east for a view across 180°. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapTerms {
  viewerId: string;
  now: Date;
  endsAfter: Date;
  startsBy?: Date;
  /** Days since 1970, on the calendar at each pin. */
  fromDay?: number;
  toDay?: number;
  category?: Category;
}

export interface MapFilter extends MapTerms {
  bounds: Bounds;
}

export interface PagePosition {
  startAt: Date;
  id: string;
}

/** A query for the rows that a filter matches. The benchmark puts PostGIS behind the same three answers. */
export type Matches = RawBuilder<unknown>;

/** As in the `band` column. */
export const BANDS_PER_DEGREE = 2;

function allOf(conditions: (RawBuilder<unknown> | undefined)[]): RawBuilder<unknown> {
  return sql.join([sql`true`, ...conditions.filter((condition) => condition !== undefined)], sql` and `);
}

export function touchesDays({ fromDay, toDay }: MapTerms): RawBuilder<unknown> {
  return allOf([
    fromDay === undefined ? undefined : sql`last_day >= ${hiddenFromPlanner(fromDay, 'int')}`,
    toDay === undefined ? undefined : sql`first_day <= ${hiddenFromPlanner(toDay, 'int')}`,
  ]);
}

/** All of a filter but its bounds, for a table called `activities`. */
export function matchesApartFromPlace(terms: MapTerms): RawBuilder<unknown> {
  const { viewerId, endsAfter, startsBy, category } = terms;
  return allOf([
    sql`end_at > ${endsAfter}`,
    startsBy && sql`start_at <= ${startsBy}`,
    touchesDays(terms),
    category && sql`category = ${category}`,
    maySeeListed(viewerId),
  ]);
}

function wholeNumbers(from: number, to: number): number[] {
  const first = Math.floor(from);
  return Array.from({ length: Math.max(0, Math.floor(to) - first + 1) }, (_, step) => first + step);
}

/** The weeks in which a match can start. A pin's date is within a day of UTC's, and an activity lasts under a day. */
export function startWeeks({ now, endsAfter, startsBy, fromDay = -Infinity, toDay = Infinity }: MapTerms): number[] {
  const latestStart = Math.min(now.getTime() + MAX_DAYS_AHEAD * DAY, startsBy?.getTime() ?? Infinity);
  const firstDay = Math.max(endsAfter.getTime() / DAY - 2, fromDay - 1);
  return wholeNumbers(firstDay / 7, Math.min(latestStart / DAY + 1, toDay) / 7);
}

/** The ranges of the map's index that hold a box: two for one across 180°. */
function indexRanges(box: Bounds): object[] {
  const range = { ...box, bands: wholeNumbers(box.south * BANDS_PER_DEGREE, box.north * BANDS_PER_DEGREE) };
  return box.west <= box.east
    ? [range]
    : [
        { ...range, east: 180 },
        { ...range, west: -180 },
      ];
}

/** The `limit` tells the planner how few ranges there are, and `offset 0` makes it look each one up in the index. */
export function matching(filter: MapFilter, boxes: Bounds[] = [filter.bounds]): Matches {
  const weeks = startWeeks(filter);
  const ranges = boxes.flatMap(indexRanges).map((range) => ({ weeks, ...range }));
  return sql`select id, lat, lng, start_at from (
      select * from json_to_recordset(${JSON.stringify(ranges)}::text::json) as ranges (
        west float8, south float8, east float8, north float8, weeks smallint[], bands smallint[]
      ) limit ${sql.lit(ranges.length)}
    ) ranges, lateral (
      select id, lat, lng, start_at from activities
      where week = any (weeks) and band = any (bands) and lng between west and east and lat between south and north
        and ${matchesApartFromPlace(filter)} offset 0
    ) found`;
}

export async function readPage(
  db: Db,
  viewerId: string,
  matches: Matches,
  { size, after }: { size: number; after?: PagePosition },
): Promise<ActivityCard[]> {
  const later = after ? sql`(start_at, id) > (${after.startAt}::timestamptz, ${after.id}::text)` : sql`true`;
  const { rows } = await sql<ActivityCard>`select ${cardColumns(viewerId)} from activities
    where id = any (array(select id from (${matches}) matches where ${later} order by start_at, id limit ${sql.lit(size)}))
    order by start_at, id`.execute(db);
  return rows;
}
