import type { Relation } from '@tds/contract';
import { sql } from 'kysely';
import type { Db } from '../db';
import { keptRows, type Versioned } from '../engine/kept';
import { hiddenFromPlanner } from '../engine/prepared';
import { lookFromOwnPoint, nearestLabels, type Search } from './locations';
import { CARD_COLUMNS, relationTo, type Card, type ListedRow } from './people';

type Hit = [id: string, version: number, km: number, relation: Relation];

const cardsOf = keptRows<Card & Versioned>();

async function readCards(db: Db, ids: string[]): Promise<(Card & Versioned)[]> {
  const { rows } = await sql<Card & Versioned>`select ${CARD_COLUMNS}, card_version as version from users
    where id = any (${hiddenFromPlanner(ids, 'text[]')}) and status = 'active' and visibility <> 'hidden'`.execute(db);
  return rows;
}

/** In Nearby's order, which never tells who is closer within one label. The benchmark hands in PostGIS's `labels`. */
export async function listNearest(
  db: Db,
  search: Search,
  labels = nearestLabels(search),
): Promise<{ locatedAt: Date; rows: ListedRow[] } | undefined> {
  const asJson = sql<string | null>`(
    select json_agg(json_build_array(id, card_version, km, ${relationTo(search.viewerId)}) order by rank, id)::text
    from (select user_id as id, * from ${labels} labels) hits)`;
  const seen = await lookFromOwnPoint(db, search, asJson);
  if (!seen) return undefined;
  const hits = JSON.parse(seen.found ?? '[]') as Hit[];
  const cards = await cardsOf(db, hits, (ids) => readCards(db, ids));
  const rows = hits.map(([id, , km, relation], at): ListedRow | undefined => {
    const card = cards[at];
    return (
      card && {
        id,
        displayName: card.displayName,
        photoId: card.photoId,
        interests: card.interests,
        truckType: card.truckType,
        km,
        relation,
      }
    );
  });
  return { locatedAt: seen.locatedAt, rows: rows.filter((row) => row !== undefined) };
}
