import { CORRIDOR_KM } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import { passing, type Course } from '../../places/roads/course';
import { stripsAlong } from '../../places/roads/strips';
import { BANDS_PER_DEGREE, matchesApartFromPlace, startWeeks, type MapTerms } from '../activities/map';
import type { Db } from '../db';
import { hiddenFromPlanner } from '../engine/prepared';
import type { StoredPlan } from '../tables/plans';

export interface Run extends StoredPlan {
  course: Course;
}

/** An activity on a run. */
export interface Hit {
  id: string;
  alongKm: number;
  /** Seconds since 1970. */
  start: number;
  firstDay: number;
}

/** The ids with spaces between them, and four doubles for each: writing numbers as text takes longer than finding them. */
export interface Candidates {
  ids: string | null;
  numbers: Buffer;
}

export const CANDIDATES = sql`string_agg(id, ' ') as ids, string_agg(
  float8send(lat) || float8send(lng) || float8send(date_part('epoch', start_at)) || float8send(first_day), '') as numbers`;

/** Narrower strips would hold fewer activities that are off the run, but cost more look-ups. */
const GRID = { bandsPerDegree: BANDS_PER_DEGREE, degreesWide: 2 };
const STRIP_COLUMNS = ['band', 'west', 'south', 'east', 'north'] as const;

export function termsOf({ userId, firstDay, lastDay }: StoredPlan, now: Date): MapTerms {
  return { viewerId: userId, now, endsAfter: now, fromDay: firstDay, toDay: lastDay };
}

/** Each strip is one range of the map's index in each week, so the table is not read. */
function candidatesOf(run: Run, place: number, now: Date): RawBuilder<unknown> {
  const terms = termsOf(run, now);
  const strips = stripsAlong(run.course, CORRIDOR_KM, GRID);
  const columns = STRIP_COLUMNS.map((name) =>
    hiddenFromPlanner(
      strips.map((strip) => strip[name]),
      'float8[]',
    ),
  );
  return sql`(select ${sql.lit(place)} as place, ${CANDIDATES}
    from unnest(${sql.join(columns)}) strip (${sql.raw(STRIP_COLUMNS.join())}), lateral (
    select id, lat, lng, start_at, first_day from activities
    where week = any (${hiddenFromPlanner(startWeeks(terms), 'smallint[]')}) and activities.band = strip.band::smallint
      and lng >= west and lng < east and lat between south and north and ${matchesApartFromPlace(terms)} offset 0
  ) pins)`;
}

export function hitsAmong({ ids, numbers }: Candidates, course: Course): Hit[] {
  const hits: Hit[] = [];
  const read = (row: number, column: number): number => numbers.readDoubleBE(8 * (4 * row + column));
  ids?.split(' ').forEach((id, at) => {
    const nearest = passing(course, { lat: read(at, 0), lng: read(at, 1) }, CORRIDOR_KM);
    if (nearest) hits.push({ id, start: read(at, 2), firstDay: read(at, 3), alongKm: Math.round(nearest.alongKm) });
  });
  return hits.sort((a, b) => a.alongKm - b.alongKm || a.start - b.start || (a.id < b.id ? -1 : 1));
}

/** For each run, in one statement: the open activities that its driver may see along it on its days, in road order. */
export async function findHits(db: Db, runs: Run[], now: Date): Promise<Hit[][]> {
  const queries = runs.map((run, place) => candidatesOf(run, place, now));
  const { rows } = await sql<Candidates>`${sql.join(queries, sql` union all `)} order by place`.execute(db);
  return rows.map((candidates, at) => hitsAmong(candidates, runs[at]!.course));
}
