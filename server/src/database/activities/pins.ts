import { sql } from 'kysely';
import type { Db } from '../db';
import { keptRows, type Versioned } from '../engine/kept';
import { hiddenFromPlanner } from '../engine/prepared';
import { POSTING_COLUMNS, viewerColumns, type OwnPart, type Posting } from './cards';
import type { Matches } from './map';
import { maySee } from './sight';

type Hit = [id: string, version: number, participantCount: number, joined: boolean, asked: boolean, hosting: boolean];

export interface Pin {
  posting: Posting;
  own: OwnPart;
}

/** The number of the transaction that last wrote the row. */
const VERSION = sql`xmin::text::bigint as version`;

const postingsOf = keptRows<Posting & Versioned>();

async function readPostings(db: Db, viewerId: string, ids: string[]): Promise<(Posting & Versioned)[]> {
  const { rows } = await sql<Posting & Versioned>`select ${POSTING_COLUMNS}, ${VERSION} from activities
    where id = any (${hiddenFromPlanner(ids, 'text[]')}) and ${maySee(viewerId)}`.execute(db);
  return rows;
}

/** Every match by start time, or nothing at all when there are more than `most`. */
export async function readPins(db: Db, viewerId: string, matches: Matches, most: number): Promise<Pin[] | undefined> {
  const { rows } = await sql<{ hits: string | null }>`
    with found as materialized (select array(select id from (${matches}) matches limit ${sql.lit(most + 1)}) as ids)
    select (
      select json_agg(json_build_array(id, version, participant_count, joined, asked, hosting) order by start_at, id)::text
      from (select id, start_at, ${VERSION}, ${viewerColumns(viewerId)} from activities where id = any (ids) offset 0) pins
    ) as hits from found where cardinality(ids) <= ${sql.lit(most)}`.execute(db);
  if (!rows[0]) return undefined;
  const hits = JSON.parse(rows[0].hits ?? '[]') as Hit[];
  const postings = await postingsOf(db, hits, (ids) => readPostings(db, viewerId, ids));
  return hits
    .map(([, , participantCount, joined, asked, hosting], at) => {
      const posting = postings[at];
      return posting && { posting, own: { participantCount, joined, asked, hosting } };
    })
    .filter((pin) => pin !== undefined);
}
