import { sql, type RawBuilder } from 'kysely';
import { maySeeHost } from '../activities/sight';
import type { Db } from '../db';
import { blockedFrom } from './blocked';

// Whose phones hold something of a driver. Each query leaves out those from whom a block hides the driver.

/** A member of a conversation. */
export interface Reader {
  conversationId: string;
  userId: string;
}

function sees(driverId: string, among?: string[]): RawBuilder<boolean> {
  const wanted = among ? sql`holder.user_id = any (${among}::text[])` : sql`true`;
  return sql`${wanted} and holder.user_id <> ${driverId} and holder.user_id not in ${blockedFrom(driverId)}`;
}

/** The other members of each conversation that the driver has written in. */
export async function findReadersOf(db: Db, driverId: string, among?: string[]): Promise<Reader[]> {
  const { rows } = await sql<Reader>`
    select conversation_id, user_id from conversation_members holder
    where conversation_id in (select conversation_id from messages where sender_id = ${driverId})
      and ${sees(driverId, among)}`.execute(db);
  return rows;
}

/** A stranger to an "ask" activity is not among them: a push would tell who hosts it. */
function holdersOfHosted(driverId: string): RawBuilder<unknown> {
  return sql`select follower.user_id from activities, lateral (
      select user_id from activity_standings where activity_id = activities.id and (ask is not null or invited_by is not null)
      union all select user_id from notices where activity_id = activities.id
      union all select user_id from plan_matches join plans on plans.id = plan_id where activity_id = activities.id
    ) follower
    where host_id = ${driverId} and ${maySeeHost(sql.ref('follower.user_id'))}`;
}

/** Those with the driver in a chat, a request, an ask or a notice, or with an activity that names them as host. */
export async function findHoldersOf(db: Db, driverId: string, among?: string[]): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select user_id from (
      select fellow.user_id from conversation_members own join conversation_members fellow using (conversation_id)
        where own.user_id = ${driverId}
      union select to_id from friend_requests where from_id = ${driverId} and state = 'pending'
      union select from_id from friend_requests where to_id = ${driverId} and state = 'pending'
      union select host_id from activity_standings join activities on id = activity_id
        where user_id = ${driverId} and ask = 'waiting'
      union select user_id from notices where person_id = ${driverId}
      union ${holdersOfHosted(driverId)}
    ) holder where ${sees(driverId, among)}`.execute(db);
  return rows.map(({ userId }) => userId);
}
