import { CORRIDOR_KM } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import { passing, type Course } from '../../places/roads/course';
import { stripsAlong, type Strip } from '../../places/roads/strips';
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

type Candidate = [id: string, lat: number, lng: number, start: number, firstDay: number];
export const CANDIDATE = sql`json_build_array(id, lat, lng, date_part('epoch', start_at), first_day)`;

export function termsOf({ userId, firstDay, lastDay }: StoredPlan, now: Date): MapTerms {
  return { viewerId: userId, now, endsAfter: now, fromDay: firstDay, toDay: lastDay };
}

/** Each strip is one range of the map's index, so the table is not read. */
function candidatesOf(run: Run, now: Date): RawBuilder<unknown> {
  const terms = termsOf(run, now);
  const strips = stripsAlong(run.course, CORRIDOR_KM, BANDS_PER_DEGREE);
  const column = (name: keyof Strip, type: 'smallint[]' | 'float8[]'): RawBuilder<unknown> =>
    hiddenFromPlanner(
      strips.map((strip) => strip[name]),
      type,
    );
  return sql`array(
    select ${CANDIDATE}
    from unnest(${column('band', 'smallint[]')}, ${column('west', 'float8[]')}, ${column('east', 'float8[]')})
      strip (band, west, east),
    lateral (
      select id, lat, lng, start_at, first_day from activities
      where week = any (${hiddenFromPlanner(startWeeks(terms), 'smallint[]')}) and activities.band = strip.band
        and lng between west and east and ${matchesApartFromPlace(terms)} offset 0
    ) pins)`;
}

export function hitsAmong(candidates: Candidate[], course: Course): Hit[] {
  const hits: Hit[] = [];
  for (const [id, lat, lng, start, firstDay] of candidates) {
    const nearest = passing(course, { lat, lng }, CORRIDOR_KM);
    if (nearest) hits.push({ id, start, firstDay, alongKm: Math.round(nearest.alongKm) });
  }
  return hits.sort((a, b) => a.alongKm - b.alongKm || a.start - b.start || (a.id < b.id ? -1 : 1));
}

/** For each run, in one statement: the open activities that its driver may see along it on its days, in road order. */
export async function findHits(db: Db, runs: Run[], now: Date): Promise<Hit[][]> {
  const { rows } = await sql<{ found: string }>`
    select json_build_array(${sql.join(runs.map((run) => candidatesOf(run, now)))})::text as found`.execute(db);
  return (JSON.parse(rows[0]!.found) as Candidate[][]).map((candidates, at) => hitsAmong(candidates, runs[at]!.course));
}
