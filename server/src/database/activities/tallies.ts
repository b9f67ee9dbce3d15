import { DAY } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import { hiddenFromPlanner } from '../engine/prepared';
import { matchesApartFromPlace, matching, touchesDays, type Bounds, type MapFilter, type Matches } from './map';
import { mayDifferFromStrangers, maySeeListed, strangersSee } from './sight';

/** A query for tallies of matches: each has a `count`, a `lat_sum` and a `lng_sum`, and the four edges of a box. */
export type Tallies = RawBuilder<unknown>;

/** In degrees, as in the table `activity_tiles`. */
export const TILE_SIDE = { allDays: 1, byDay: 4 } as const;

/** A box includes its edges, and a pin on a tile's far edge belongs to the next tile. */
const SHORT_OF_EDGE = 1e-11;

export function oneByOne(matches: Matches): Tallies {
  return sql`select 1 as count, lat as lat_sum, lng as lng_sum, lng as west, lat as south, lng as east, lat as north
    from (${matches}) matches`;
}

/** The greatest coordinate that is less than `degrees`. None is stored between 0 and 1e-12. */
function justBelow(degrees: number): number {
  return degrees - (Math.abs(degrees) * 0.6 * Number.EPSILON || 1e-13);
}

/** The strips between the `whole` tiles and the edge of the view. */
function stripsAround(view: Bounds, whole: Bounds): Bounds[] {
  const beside = { ...view, south: whole.south, north: justBelow(whole.north) };
  return [
    { ...view, south: whole.north },
    { ...beside, west: whole.east },
    ...(view.south < whole.south ? [{ ...view, north: justBelow(whole.south) }] : []),
    ...(view.west < whole.west ? [{ ...beside, east: justBelow(whole.west) }] : []),
  ];
}

/** In UTC, as days since 1970. It is written as in the index `activities_by_day`. */
const START_DAY = sql`((start_at at time zone 'UTC')::date - '1970-01-01')`;

/** The columns of `activity_tiles` from `first_day` on, for a pin that is added or taken off. */
function tallyOfPin(side: RawBuilder<unknown>, change: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`first_day, last_day, floor(lat / ${side})::int * ${side}, floor(lng / ${side})::int * ${side},
    ${change}, ${change} * lat, ${change} * lng`;
}

/** Tiles hold whole days, so they are read up to the midnight nearest to `startsBy`. */
function nearestMidnight(startsBy: Date): number {
  return Math.round(startsBy.getTime() / DAY);
}

/** Rows that add the matches since that midnight, or take off those up to it. Their day is 0, which always counts. */
function partDay(filter: MapFilter, startsBy: Date, side: RawBuilder<unknown>): RawBuilder<unknown> {
  const day = Math.floor(startsBy.getTime() / DAY);
  const [change, starts] = day === nearestMidnight(startsBy) ? [sql`1`, sql`<=`] : [sql`-1`, sql`>`];
  return sql`select 0, ${tallyOfPin(side, change)} from activities
    where ${START_DAY} = ${hiddenFromPlanner(day, 'int')} and start_at ${starts} ${hiddenFromPlanner(startsBy, 'timestamptz')}
      and ${matchesApartFromPlace({ ...filter, startsBy: undefined })}`;
}

/** Rows like those of `activity_tiles`, which turn what a stranger would get into what this viewer gets now. */
function corrections({ viewerId, now, category }: MapFilter, side: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`select ${START_DAY}, ${tallyOfPin(side, sql`change`)}
    from (
      select *, (end_at > ${now} and ${maySeeListed(viewerId)})::int - (not ${strangersSee(['nothing'])})::int as change from (
        select * from activities where listed and end_at between '-infinity' and ${hiddenFromPlanner(now, 'timestamptz')}
        union all ${mayDifferFromStrangers(viewerId)} and end_at > ${now} offset 0
      ) activities ${category ? sql`where category = ${category}` : sql``} offset 0
    ) changes where change <> 0`;
}

/** The box is the tile's own, since one drawn around its pins would give away those that the viewer may not see. */
function fromTiles(filter: MapFilter, degrees: number, whole: Bounds): Tallies {
  const { startsBy } = filter;
  const side = sql.lit(degrees);
  const reach = sql`${sql.lit(degrees - SHORT_OF_EDGE)}::float8`;
  const edge = (name: keyof Bounds): RawBuilder<unknown> => hiddenFromPlanner(whole[name], 'int');
  const within = filter.bounds.west <= filter.bounds.east ? sql`and` : sql`or`;
  return sql`
    select sum(count)::int, sum(lat_sum), sum(lng_sum), west, south, least(west + ${reach}, 180), south + ${reach}
    from (
      select start_day, first_day, last_day, south, west, count, lat_sum, lng_sum from activity_tiles
      where side = ${side} and category = ${hiddenFromPlanner(filter.category ?? '', 'text')}
        and not ${strangersSee(['nothing'], 'activity_tiles')}
      union all ${corrections(filter, side)} ${startsBy ? sql`union all (${partDay(filter, startsBy, side)} offset 0)` : sql``}
    ) tiles
    where south >= ${edge('south')} and south < ${edge('north')} and (west >= ${edge('west')} ${within} west < ${edge('east')})
      and ${touchesDays(filter)} ${startsBy ? sql`and start_day < ${hiddenFromPlanner(nearestMidnight(startsBy), 'int')}` : sql``}
    group by south, west having sum(count) > 0`;
}

/**
 * Stored tallies serve for the tiles and days that lie wholly within a filter, and the rest is counted pin by pin.
 * They are of no use where a tile is larger than a cluster's cell, whose shorter side is `cellDegrees`.
 */
export function talliesOf(filter: MapFilter, cellDegrees: number): Tallies {
  const { bounds, now, endsAfter, startsBy, fromDay, toDay } = filter;
  const side = (startsBy ?? fromDay ?? toDay) === undefined ? TILE_SIDE.allDays : TILE_SIDE.byDay;
  if (endsAfter > now || cellDegrees < side) return oneByOne(matching(filter));
  const whole = {
    west: Math.ceil(bounds.west / side) * side,
    south: Math.ceil(bounds.south / side) * side,
    east: Math.floor(bounds.east / side) * side,
    north: Math.floor(bounds.north / side) * side,
  };
  return sql`${oneByOne(matching(filter, stripsAround(bounds, whole)))} union all ${fromTiles(filter, side, whole)}`;
}
