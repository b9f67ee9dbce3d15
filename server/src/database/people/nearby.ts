import type { Relation } from '@tds/contract';
import { sql } from 'kysely';
import type { Db } from '../db';
import { hiddenFromPlanner } from '../engine/prepared';
import { lookFromOwnPoint, nearestLabels, type Search } from './locations';
import { CARD_COLUMNS, relationTo, type Card, type ListedRow } from './people';

/** About 10 MB. */
const MOST_CARDS_KEPT = 25_000;

type Hit = [id: string, cardRevision: number, km: number, relation: Relation];
type KeptCard = Card & { revision: number };

/**
 * Reading a hundred profiles takes longer than the search, so each process keeps those that it has read. The search
 * alone decides who is listed, and gives the revision that a kept card must have reached, so none is ever out of date.
 */
const keptCards = new WeakMap<Db, Map<string, KeptCard>>();

/** Leaves out a driver who has hidden since the search, whose card may have changed after that. */
async function readCards(db: Db, ids: string[]): Promise<Map<string, KeptCard>> {
  const { rows } = await sql<KeptCard>`select ${CARD_COLUMNS}, revision from users
    where id = any (${hiddenFromPlanner(ids, 'text[]')}) and status = 'active' and visibility <> 'hidden'`.execute(db);
  return new Map(rows.map((card) => [card.id, card]));
}

async function cardsOf(db: Db, hits: Hit[]): Promise<(Card | undefined)[]> {
  const kept = keptCards.get(db) ?? new Map<string, KeptCard>();
  keptCards.set(db, kept);
  const current = hits.map(([id, cardRevision]) => {
    const card = kept.get(id);
    return card && card.revision >= cardRevision ? card : undefined;
  });
  const missingIds = hits.filter((_, at) => !current[at]).map(([id]) => id);
  if (missingIds.length === 0) return current;
  const fresh = await readCards(db, missingIds);
  if (kept.size >= MOST_CARDS_KEPT) kept.clear();
  for (const [id, card] of fresh) kept.set(id, card);
  return hits.map(([id], at) => current[at] ?? fresh.get(id));
}

/** In Nearby's order, which never tells who is closer within one label. The benchmark hands in PostGIS's `labels`. */
export async function listNearest(
  db: Db,
  search: Search,
  labels = nearestLabels(search),
): Promise<{ locatedAt: Date; rows: ListedRow[] } | undefined> {
  const asJson = sql<string | null>`(
    select json_agg(json_build_array(id, card_revision, km, ${relationTo(search.viewerId)}) order by rank, id)::text
    from (select user_id as id, * from ${labels} labels) hits)`;
  const seen = await lookFromOwnPoint(db, search, asJson);
  if (!seen) return undefined;
  const hits = JSON.parse(seen.found ?? '[]') as Hit[];
  const cards = await cardsOf(db, hits);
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
