import type { Cluster } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import { matching, type Bounds, type MapFilter, type Matches } from './map';
import { blockedWith } from '../safety/blocked';
import type { Db } from '../db';
import { unseen } from '../engine/prepared';

/** A query for heaps of matches: each has a `count`, a `lat_sum` and a `lng_sum`, and the four edges of a box. */
export type Heaps = RawBuilder<unknown>;

/** About 10 cm, and large enough for a cell's number to fit an integer. */
const SMALLEST_CELL_DEGREES = 2 ** -20;
const MOST_CELLS_ACROSS = 8;
/** A box includes its edges, and a pin on a whole degree belongs to the next tile. */
const TILE_SIDE = 1 - 1e-11;

/** Powers of two, so that the grid stays where it is while the view pans. */
function cellsPerDegree({ west, south, east, north }: Bounds): { lat: number; lng: number } {
  const across = (span: number): number =>
    2 ** -Math.ceil(Math.log2(Math.max(span / MOST_CELLS_ACROSS, SMALLEST_CELL_DEGREES)));
  return { lat: across(north - south), lng: across(west <= east ? east - west : east - west + 360) };
}

export function oneByOne(matches: Matches): Heaps {
  return sql`select 1 as count, lat as lat_sum, lng as lng_sum, lng as west, lat as south, lng as east, lat as north
    from (${matches}) matches`;
}

/**
 * The tallies of the `whole` tiles, less the few activities that this viewer must not get. The box is the tile's own,
 * since one drawn around its pins would give away those of a blocked host.
 */
function tallied({ viewerId, now, category, bounds }: MapFilter, whole: Bounds): Heaps {
  const edge = (name: keyof Bounds): RawBuilder<unknown> => sql`${unseen(whole[name], 'float8')}::int`;
  const ofCategory = category ? sql`category = ${category}` : sql`true`;
  return sql`
    select sum(count)::int, sum(lat_sum), sum(lng_sum),
      west, south, least(west + ${sql.lit(TILE_SIDE)}::float8, 180), south + ${sql.lit(TILE_SIDE)}::float8
    from (
      select south, west, count, lat_sum, lng_sum from activity_tiles where category = ${category ?? ''}
      union all
      select floor(lat)::int, floor(lng)::int, -1, -lat, -lng from (
        select id, lat, lng, category from activities where listed and end_at between '-infinity' and ${now}
        union
        select id, lat, lng, category from activities where listed and host_id = any (array${blockedWith(viewerId)})
      ) withheld where ${ofCategory}
    ) tiles
    where south >= ${edge('south')} and south < ${edge('north')}
      and (west >= ${edge('west')} ${bounds.west <= bounds.east ? sql`and` : sql`or`} west < ${edge('east')})
    group by south, west having sum(count) > 0`;
}

/** The four strips between the `whole` tiles and the edge of the view. */
function around(filter: MapFilter, { west, south, east, north }: Bounds): Matches {
  const strip = (edges: Partial<Bounds>, shortOfTiles: RawBuilder<unknown>): Matches =>
    sql`select lat, lng from (${matching({ ...filter, bounds: { ...filter.bounds, ...edges } })}) strip where ${shortOfTiles}`;
  const strips = [
    strip({ north: south }, sql`lat < ${south}`),
    strip({ south: north }, sql`true`),
    strip({ south, north, east: west }, sql`lat < ${north} and lng < ${west}`),
    strip({ south, north, west: east }, sql`lat < ${north}`),
  ];
  return sql.join(strips, sql` union all `);
}

/** Tallies know no dates, and serve only where no cell splits a tile. */
export function heapsOf(filter: MapFilter): Heaps {
  const { bounds, now, endsAfter, startsBy, fromDay, toDay } = filter;
  const dated = endsAfter > now || [startsBy, fromDay, toDay].some((limit) => limit !== undefined);
  const { lat, lng } = cellsPerDegree(bounds);
  if (dated || Math.max(lat, lng) > 1) return oneByOne(matching(filter));
  const whole = {
    west: Math.ceil(bounds.west),
    south: Math.ceil(bounds.south),
    east: Math.floor(bounds.east),
    north: Math.floor(bounds.north),
  };
  return sql`${oneByOne(around(filter, whole))} union all ${tallied(filter, whole)}`;
}

/** No box reaches into another cell, so listing a cluster's box gives exactly its members. */
export async function readClusters(db: Db, heaps: Heaps, bounds: Bounds): Promise<Cluster[]> {
  const cells = cellsPerDegree(bounds);
  // Both edges of a view that goes most of the way round can fall in one cell, whose box must not span the gap.
  const side = bounds.west <= bounds.east ? sql`` : sql`, heaps.west >= ${bounds.west}`;
  const { rows } = await sql<Bounds & Omit<Cluster, 'bbox'>>`
    select sum(count)::int as count, sum(lat_sum) / sum(count) as lat, sum(lng_sum) / sum(count) as lng,
      min(west) as west, min(south) as south, max(east) as east, max(north) as north
    from (${heaps}) heaps
    group by floor(heaps.south * ${cells.lat})::int, floor(heaps.west * ${cells.lng})::int ${side}
  `.execute(db);
  return rows.map((cell) => ({
    // Rounding in the sum can put the mean of pins on one spot just off it.
    lat: Math.min(Math.max(cell.lat, cell.south), cell.north),
    lng: Math.min(Math.max(cell.lng, cell.west), cell.east),
    count: cell.count,
    bbox: [cell.west, cell.south, cell.east, cell.north],
  }));
}

export async function countMatches(db: Db, heaps: Heaps): Promise<number> {
  const { rows } = await sql<{ total: number | null }>`select sum(count)::int as total from (${heaps}) heaps`.execute(
    db,
  );
  return rows[0]?.total ?? 0;
}
