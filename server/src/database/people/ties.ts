import { CHAT_AFTERLIFE } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import { isOpenAt, maySeeHost } from '../activities/sight';
import type { Db } from '../db';
import { hiddenFromPlanner } from '../engine/prepared';
import { friendIdsOf } from '../friends/friendships';
import { blockedFrom, type Operand } from '../safety/blocked';

/** What links a viewer to a driver, apart from friendship and Nearby. */
export interface Tie {
  id: string;
  /** An activity brings them together now. */
  current: boolean;
  /** A request or an activity has ever shown the viewer this driver. */
  known: boolean;
}

/** A subquery of all who share an activity with the driver, among the activities that meet `condition`. */
function fellowsOf(userId: string, condition: RawBuilder<boolean>): RawBuilder<unknown> {
  return sql`(select fellow.user_id from participations own
    join activities on activities.id = own.activity_id join participations fellow using (activity_id)
    where own.user_id = ${userId} and closed_as is distinct from 'removed' and ${condition})`;
}

function hasOpenChat(now: Date): RawBuilder<boolean> {
  return sql`least(end_at, closed_at) > ${new Date(now.getTime() - CHAT_AFTERLIFE)}`;
}

function hostsAskedBy(userId: Operand<string>, now: Date): RawBuilder<unknown> {
  return sql`(select host_id from activity_standings join activities on activities.id = activity_id
    where user_id = ${userId} and ask = 'waiting' and ${isOpenAt(now)})`;
}

export async function findTies(db: Db, viewerId: string, ids: string[], now: Date): Promise<Tie[]> {
  const namedAsHost = sql`select from activities where host_id = driver.id and ${maySeeHost(viewerId)}`;
  const cameToViewer = sql`select from activity_standings join activities on activities.id = activity_id
    where user_id = driver.id and host_id = ${viewerId} and (has_joined or was_heard)
      and closed_as is distinct from 'removed'`;
  const { rows } = await sql<Tie>`
    select id,
      exists (${namedAsHost} and ${isOpenAt(now)}) or ${viewerId} in ${hostsAskedBy(sql.ref('driver.id'), now)}
        or id in ${fellowsOf(viewerId, hasOpenChat(now))} as "current",
      exists (select from friend_requests
          where (from_id = ${viewerId} and to_id = driver.id) or (from_id = driver.id and to_id = ${viewerId}))
        or exists (${namedAsHost}) or exists (${cameToViewer}) or id in ${fellowsOf(viewerId, sql`true`)} as known
    from users driver where id = any(${hiddenFromPlanner(ids, 'text[]')})`.execute(db);
  return rows;
}

/** Those whose phones hold the driver's profile, and who may see all of it whatever the driver's mode. */
export async function listProfileHolders(db: Db, userId: string, now: Date): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from (
      ${friendIdsOf(userId)}
      union select to_id from friend_requests where from_id = ${userId} and state = 'pending'
      union ${fellowsOf(userId, hasOpenChat(now))}
      union ${hostsAskedBy(userId, now)}
    ) holders(id) where id <> ${userId} and id not in ${blockedFrom(userId)}`.execute(db);
  return rows.map(({ id }) => id);
}
