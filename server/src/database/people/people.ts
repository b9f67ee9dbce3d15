import type { Relation } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import { blockedBetween } from '../safety/blocked';
import type { Db } from '../db';
import type { Labels } from './locations';
import type { User } from '../tables/accounts';

export interface ListedRow extends Pick<User, 'id' | 'displayName' | 'photoId' | 'interests' | 'truckType'> {
  km: number | null;
  relation: Relation;
}

export interface ProfileRow extends ListedRow, Pick<User, 'bio' | 'visibility' | 'visibleUntil'> {}

function listedColumns(viewerId: string): RawBuilder<unknown> {
  return sql`id, display_name, photo_id, to_json(interests) as interests, truck_type, km,
    case
      when id in (select user_b from friendships where user_a = ${viewerId}
        union all select user_a from friendships where user_b = ${viewerId}) then 'friends'
      when id in (select to_id from friend_requests where from_id = ${viewerId} and state = 'pending') then 'sent'
      when id in (select from_id from friend_requests where to_id = ${viewerId} and state = 'pending') then 'received'
      else 'none'
    end as relation`;
}

/** In Nearby's order, which never tells who is closer within one label. */
export async function listNearest(db: Db, viewerId: string, nearest: Labels): Promise<ListedRow[]> {
  const { rows } = await sql<ListedRow>`
    select ${listedColumns(viewerId)} from ${nearest} labels join users on id = user_id
    order by km, shared desc, id`.execute(db);
  return rows;
}

/** Those of `ids` who are active and not blocked either way, in the given order. */
export async function findProfiles(
  db: Db,
  viewerId: string,
  ids: readonly string[],
  labels: Labels,
): Promise<ProfileRow[]> {
  const { rows } = await sql<ProfileRow>`
    select ${listedColumns(viewerId)}, bio, visibility, visible_until
    from unnest(${ids}::text[]) with ordinality as wanted(wanted_id, place)
    join users on id = wanted_id collate "C"
    left join ${labels} labels on user_id = id
    where status = 'active' and not ${blockedBetween(viewerId, sql.ref('users.id'))}
    order by place`.execute(db);
  return rows;
}

/** A request past or present, an activity in common, or an activity that the driver has put their name to as host. */
export async function isKnownTo(db: Db, viewerId: string, driverId: string): Promise<boolean> {
  const { rows } = await sql`select 1 as known where
    exists (select from friend_requests
      where (from_id = ${viewerId} and to_id = ${driverId}) or (from_id = ${driverId} and to_id = ${viewerId}))
    or exists (select from participations theirs join activities on id = theirs.activity_id
      where theirs.user_id = ${driverId} and closed_as is distinct from 'removed' and (
        host_id = ${driverId}
        or exists (select from participations where activity_id = theirs.activity_id and user_id = ${viewerId})))
  `.execute(db);
  return rows.length > 0;
}
