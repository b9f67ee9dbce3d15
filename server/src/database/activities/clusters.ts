import type { Cluster } from '@tds/contract';
import { sql } from 'kysely';
import type { Db } from '../db';
import type { Bounds, MapFilter } from './map';
import { talliesOf, type Tallies } from './tallies';

/** About 10 cm, and large enough for a cell's number to fit an integer. */
const SMALLEST_CELL_DEGREES = 2 ** -20;
const MOST_CELLS_ACROSS = 8;

/** Powers of two, so that the grid stays where it is while the view pans. */
function cellsPerDegree({ west, south, east, north }: Bounds): { lat: number; lng: number } {
  const across = (span: number): number =>
    2 ** -Math.ceil(Math.log2(Math.max(span / MOST_CELLS_ACROSS, SMALLEST_CELL_DEGREES)));
  return { lat: across(north - south), lng: across(west <= east ? east - west : east - west + 360) };
}

export function talliesInView(filter: MapFilter): Tallies {
  const { lat, lng } = cellsPerDegree(filter.bounds);
  return talliesOf(filter, 1 / Math.max(lat, lng));
}

/** The last digits of a sum depend on the pins that were added to it and taken off again, so they are dropped. */
function centre(mean: number, least: number, most: number): number {
  return Math.min(Math.max(Math.round(mean * 2 ** 22) / 2 ** 22, least), most);
}

/** No box reaches into another cell, so listing a cluster's box gives exactly its members. */
export async function readClusters(db: Db, tallies: Tallies, bounds: Bounds): Promise<Cluster[]> {
  const cells = cellsPerDegree(bounds);
  // Both edges of a view that goes most of the way round can fall in one cell, whose box must not span the gap.
  const side = bounds.west <= bounds.east ? sql`` : sql`, tallies.west >= ${bounds.west}`;
  // One number sorts faster than two.
  const cell = sql`(floor(tallies.south * ${cells.lat})::bigint << 32) + floor(tallies.west * ${cells.lng})::bigint`;
  const { rows } = await sql<Bounds & Omit<Cluster, 'bbox'>>`
    select sum(count)::int as count, sum(lat_sum) / sum(count) as lat, sum(lng_sum) / sum(count) as lng,
      min(west) as west, min(south) as south, max(east) as east, max(north) as north
    from (${tallies}) tallies
    group by ${cell} ${side}
    order by south, west`.execute(db);
  return rows.map((cell) => ({
    lat: centre(cell.lat, cell.south, cell.north),
    lng: centre(cell.lng, cell.west, cell.east),
    count: cell.count,
    bbox: [cell.west, cell.south, cell.east, cell.north],
  }));
}

export async function countMatches(db: Db, tallies: Tallies): Promise<number> {
  const query = sql<{ total: number | null }>`select sum(count)::int as total from (${tallies}) tallies`;
  return (await query.execute(db)).rows[0]?.total ?? 0;
}
