import { sql } from 'kysely';
import type { StopRecord, StoredStop } from '../../places/stops/stop';
import type { Db } from '../db';

/** Few enough that other requests get their turn on the embedded database. */
const ROWS_AT_ONCE = 2000;

export interface StopSource {
  id: string;
  name: string;
  credit: string | null;
  importedAt: Date;
}

export function findSources(db: Db): Promise<StopSource[]> {
  return db.selectFrom('stopSources').selectAll().orderBy('name').execute();
}

export async function countStops(db: Db, sourceId: string): Promise<number> {
  const counted = db.selectFrom('stops').select(db.fn.countAll<number>().as('count')).where('sourceId', '=', sourceId);
  return (await counted.executeTakeFirstOrThrow()).count;
}

/** A source's positions run from 0 without a gap. */
export async function findStops(db: Db, sources: StopSource[]): Promise<StoredStop[]> {
  const stops: StoredStop[] = [];
  for (const { id } of sources)
    for (let from = 0; ; from += ROWS_AT_ONCE) {
      // One JSON text is decoded several times faster than its rows would be.
      const { rows } = await sql<{ page: string | null }>`
        select json_agg(s order by position)::text as page from (
          select source_id as "sourceId", position, kind, name, brand, ref, road, town, region, lat, lng,
            nearest_town as "nearestTown"
          from stops
          where source_id = ${id} and position >= ${from} and position < ${from + ROWS_AT_ONCE}) s`.execute(db);
      if (!rows[0]?.page) break;
      stops.push(...(JSON.parse(rows[0].page) as StoredStop[]));
    }
  return stops;
}

/** Until the end of the transaction, other imports wait. Readers do not. */
export async function lockSources(db: Db): Promise<void> {
  await sql`set local statement_timeout = 0`.execute(db);
  await sql`lock table stop_sources in exclusive mode`.execute(db);
}

export async function deleteSource(db: Db, name: string): Promise<StopSource | undefined> {
  return db.deleteFrom('stopSources').where('name', '=', name).returningAll().executeTakeFirst();
}

export async function insertSource(db: Db, source: StopSource, stops: StopRecord[]): Promise<void> {
  await db.insertInto('stopSources').values(source).execute();
  for (let from = 0; from < stops.length; from += ROWS_AT_ONCE) {
    const page = stops.slice(from, from + ROWS_AT_ONCE);
    const json = JSON.stringify(
      page.map(({ nearestTown, ...stop }, at) => ({
        ...stop,
        nearest_town: nearestTown,
        source_id: source.id,
        position: from + at,
      })),
    );
    await sql`insert into stops select * from json_populate_recordset(null::stops, ${json}::text::json)`.execute(db);
  }
}
