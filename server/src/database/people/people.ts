import type { Relation } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { hiddenFromPlanner } from '../engine/prepared';
import { friendIdsOf } from '../friends/friendships';
import { blockedWith, type Operand } from '../safety/blocked';
import type { User } from '../tables/accounts';
import { labelOf } from './locations';

/** What Nearby shows of a driver to every viewer alike. */
export type Card = Pick<User, 'id' | 'displayName' | 'photoId' | 'interests' | 'truckType'>;

export interface ListedRow extends Card {
  km: number | null;
  relation: Relation;
}

export interface ProfileRow extends ListedRow, Pick<User, 'bio' | 'visibility' | 'visibleUntil' | 'hasPrivatePlaces'> {}

export const CARD_COLUMNS = sql`users.id, display_name, photo_id, to_json(interests) as interests, truck_type`;
export const PROFILE_COLUMNS = sql`${CARD_COLUMNS}, bio, visibility, users.visible_until, has_private_places`;

/** Of the query's column `id`. */
export function relationTo(viewerId: string): RawBuilder<Relation> {
  return sql`case
    when id in ${friendIdsOf(viewerId)} then 'friends'
    when id in (select to_id from friend_requests where from_id = ${viewerId} and state = 'pending') then 'sent'
    when id in (select from_id from friend_requests where to_id = ${viewerId} and state = 'pending') then 'received'
    else 'none' end`;
}

/** True of a row of `users` who is active, and has no block with the viewer. */
export function existsFor(viewerId: Operand<string>): RawBuilder<boolean> {
  return sql`status = 'active' and users.id not in ${blockedWith(viewerId)}`;
}

/** Those of `ids` who exist for the viewer, in the given order. */
export async function findProfiles(db: Db, viewerId: string, ids: readonly string[], now: Date): Promise<ProfileRow[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<ProfileRow>`
    select ${PROFILE_COLUMNS}, ${labelOf(viewerId, now)} as km, ${relationTo(viewerId)} as relation
    from unnest(${hiddenFromPlanner(ids, 'text[]')}) with ordinality as wanted(wanted_id, place)
    join users on id = wanted_id collate "C"
    where ${existsFor(viewerId)} order by place`.execute(db);
  return rows;
}

/** A driver who is suspended or has an open report, whoever has blocked whom. */
export async function findProfileUnderReview(db: Db, id: string): Promise<ProfileRow | undefined> {
  const { rows } = await sql<ProfileRow>`
    select ${PROFILE_COLUMNS}, null as km, 'none' as relation from users
    where id = ${id} and (status = 'suspended'
      or (status = 'active' and exists (select from reports where author_id = users.id and state = 'open')))
  `.execute(db);
  return rows[0];
}
