import { CHAT_AFTERLIFE } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import { hiddenFromPlanner } from '../engine/prepared';
import { blockedFrom, blockedWith, type Operand } from '../safety/blocked';
import type { Db } from '../db';
import type { Pair } from '../friends/friendships';

/** The tables and conditions of the conversations that a driver may read. More conditions may follow. */
export function openTo(userId: Operand<string>): RawBuilder<unknown> {
  return sql`
    from conversation_members member
    join conversations c on c.id = member.conversation_id
    left join activities a on a.chat_group_id = c.id and c.kind = 'activity'
    left join users person on person.id = case when c.user_a = member.user_id then c.user_b else c.user_a end
    where member.user_id = ${userId}
      and (person.status = 'active' or (a.id is not null and a.closed_as is distinct from 'removed'))
      and coalesce(person.id, a.host_id, '') not in ${blockedWith(userId)}`;
}

/** Of a row of `openTo`: a direct chat takes messages between friends, an activity's for a while after it is over. */
export function canSend(now: Operand<Date>): RawBuilder<boolean> {
  return sql`coalesce(
    least(a.end_at, a.closed_at) + ${sql.lit(CHAT_AFTERLIFE)} * interval '1 millisecond' > ${now},
    exists (select from friendships f where f.user_a = c.user_a and f.user_b = c.user_b))`;
}

/**
 * The table and conditions of the members who may hear of what `actorId` does. One who has inherited a block from the
 * group's host is still a member, but can no longer read the chat. A direct chat's `hostId` is null.
 */
export function audienceOf(
  conversationId: Operand<string>,
  hostId: RawBuilder<unknown>,
  actorId: Operand<string>,
): RawBuilder<unknown> {
  return sql`from conversation_members
    where conversation_id = ${conversationId} and (user_id = ${actorId}
      or user_id not in ${blockedFrom(actorId)} and (${hostId} is null or user_id not in ${blockedFrom(hostId)}))`;
}

/** The tables and conditions of a conversation's messages `m` that a driver may see. More conditions may follow. */
export function messagesShown(conversationId: Operand<string>, viewerId: Operand<string>): RawBuilder<unknown> {
  return sql`from messages m join users sender on sender.id = m.sender_id
    where m.conversation_id = ${conversationId} and sender.status = 'active'
      and m.sender_id not in ${blockedWith(viewerId)}`;
}

export async function mayRead(db: Db, userId: string, id: string): Promise<boolean> {
  const { rows } = await sql`select c.id ${openTo(userId)} and c.id = ${id}`.execute(db);
  return rows.length > 0;
}

/** Waits for a message that is being stored, and makes one that is about to be start again: see message-append.ts. */
export async function countDepartures(db: Db, ids: string[]): Promise<void> {
  await sql`update conversations set departures = departures + 1 where id = any (${ids}::text[])`.execute(db);
}

export async function findDirectChatId(db: Db, pair: Pair): Promise<string | undefined> {
  return (
    await db
      .selectFrom('conversations')
      .select('id')
      .where((eb) => eb.and(pair))
      .executeTakeFirst()
  )?.id;
}

/** Gives the conversation's id: the earlier one, if the pair has had one. */
export async function ensureConversation(db: Db, id: string, pair?: Pair): Promise<string> {
  const kind = pair ? 'direct' : 'activity';
  const row = await db
    .insertInto('conversations')
    .values({ id, kind, ...pair })
    .onConflict((conflict) => conflict.columns(['userA', 'userB']).doUpdateSet({ kind }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return row.id;
}

/** A new member can read what came before, but it does not count as unread. */
export async function insertMember(db: Db, conversationId: string, userId: string): Promise<void> {
  const lastMinute = sql`select date_trunc('minute', m.sent_at) ${messagesShown(conversationId, userId)}
    order by m.seq desc limit 1`;
  await sql`insert into conversation_members (conversation_id, user_id, read_seq, active_at)
    select id, ${userId}, last_seq, coalesce((${lastMinute}), 'epoch') from conversations where id = ${conversationId}
    on conflict do nothing`.execute(db);
}

export async function deleteMemberships(db: Db, ids: string[], userId: string): Promise<void> {
  await sql`delete from conversation_members
    where conversation_id = any (${ids}::text[]) and user_id = ${userId}`.execute(db);
}

export interface Audience {
  conversationId: string;
  userIds: string[];
}

export async function listAudiences(db: Db, ids: string[], actorId: string): Promise<Audience[]> {
  const { rows } = await sql<Audience>`
    select chat as conversation_id, to_json(array(select user_id ${audienceOf(sql`chat`, sql`host_id`, actorId)})) as user_ids
    from unnest(${hiddenFromPlanner(ids, 'text[]')}) chat left join lateral (select host_id from activities where chat_group_id = chat offset 0) a on true`.execute(
    db,
  );
  return rows;
}
