import { CHAT_AFTERLIFE } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { blockedWith } from '../safety/blocked';

export function friendIdsOf(userId: string): RawBuilder<unknown> {
  return sql`(select user_b from friendships where user_a = ${userId}
    union all select user_a from friendships where user_b = ${userId})`;
}

function fellowParticipantsOf(userId: string, now: Date): RawBuilder<unknown> {
  return sql`(select fellow.user_id from participations own
    join activities on id = own.activity_id join participations fellow using (activity_id)
    where own.user_id = ${userId} and least(end_at, closed_at) > ${new Date(now.getTime() - CHAT_AFTERLIFE)})`;
}

/** Those whose phones hold the driver's profile, and who may see all of it whatever the driver's mode. */
export async function listProfileHolders(db: Db, userId: string, now: Date): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from (
      ${friendIdsOf(userId)}
      union select to_id from friend_requests where from_id = ${userId} and state = 'pending'
      union ${fellowParticipantsOf(userId, now)}
    ) holders(id) where id <> ${userId} and id not in ${blockedWith(userId)}`.execute(db);
  return rows.map(({ id }) => id);
}
