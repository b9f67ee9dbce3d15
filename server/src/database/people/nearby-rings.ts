import { DISTANCE_FLOOR_KM, EARTH_RADIUS_KM, NEARBY_RANGE_KM, radians } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';

/** As in the `band` column. */
const BANDS_PER_DEGREE = sql.lit(10);

/** Whole kilometres, so that no label is split between two rings. */
const OUTER_EDGES_KM = [DISTANCE_FLOOR_KM, 6, 12, 24, 45, 80, 140, 220, 340, NEARBY_RANGE_KM];

/** Keeps a point that lies exactly on a ring's edge inside its box. */
const MARGIN_KM = 0.001;

const EDGES = OUTER_EDGES_KM.map((outerKm, index) => {
  const degrees = (outerKm + MARGIN_KM) / EARTH_RADIUS_KM / radians(1);
  return `(${OUTER_EDGES_KM[index - 1] ?? 0}, ${outerKm}, ${degrees}::float8)`;
});

/** A table, nearest first. A ring has the labels above its `inner_km` and up to its `outer_km`. */
export const RINGS = sql.raw(`(values ${EDGES.join(', ')}) ring (inner_km, outer_km, degrees)`);

type Sql = RawBuilder<unknown>;

/**
 * The box that holds a ring. `spans` is a table with a second row for a box that lies across 180°, and `holds` is true
 * of a location in that span.
 */
export function boxAround(lat: Sql, lng: Sql): { spans: Sql; holds: Sql } {
  const holdsPole = sql`abs(${lat}) + ring.degrees >= 90`;
  const halfWidth = sql`case when not ${holdsPole} then asind(least(1, sind(ring.degrees) / cosd(${lat}))) end`;
  const band = (edge: Sql): Sql => sql`floor((${edge}) * ${BANDS_PER_DEGREE})::integer`;
  const [south, north] = [band(sql`${lat} - ring.degrees`), band(sql`${lat} + ring.degrees`)];
  return {
    spans: sql`(select coalesce(${lng} + turn - half, -180) as west, coalesce(${lng} + turn + half, 180) as east
      from (select ${halfWidth} as half offset 0) width, lateral (values (0), (case when ${lng} < 0 then 360 else -360 end)) turns (turn)
      where turn = 0 or abs(${lng}) + half >= 180 offset 0) span`,
    holds: sql`band = any (array(select generate_series(${south}, ${north}))) and lng between span.west and span.east`,
  };
}
