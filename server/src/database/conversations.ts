import type { Conversation } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import { blockedBetween } from './blocked';
import type { Db } from './db';
import type { Pair } from './friendships';

/** A conversation that one member may read. */
export interface OpenConversation {
  id: string;
  kind: Conversation['kind'];
  title: string;
  activityId: string | null;
  /** When the activity ends, or when it was cancelled. */
  overAt: Date | null;
  personId: string | null;
  photoId: string | null;
  friends: boolean;
}

export interface ListedConversation extends OpenConversation {
  lastMessageAt: Date | null;
  lastMessageBody: string | null;
  unread: number;
}

function openTo(userId: string): RawBuilder<unknown> {
  return sql`
    select c.id, c.kind, coalesce(a.title, person.display_name) as title, a.id as activity_id,
      least(a.end_at, a.closed_at) as over_at, person.id as person_id, person.photo_id, member.read_seq,
      exists (select from friendships f where f.user_a = c.user_a and f.user_b = c.user_b) as friends
    from conversation_members member
    join conversations c on c.id = member.conversation_id
    left join activities a on a.chat_group_id = c.id
    left join users person on person.id = case when c.user_a = member.user_id then c.user_b else c.user_a end
    where member.user_id = ${userId}
      and (person.status = 'active' or (a.id is not null and a.closed_as is distinct from 'removed'))
      and not ${blockedBetween(userId, sql`coalesce(person.id, a.host_id)`)}`;
}

export async function findConversation(db: Db, userId: string, id: string): Promise<OpenConversation | undefined> {
  const { rows } = await sql<OpenConversation>`${openTo(userId)} and c.id = ${id}`.execute(db);
  return rows[0];
}

/** The preview, its time and the count come only from messages that this member may see. */
export async function listConversations(db: Db, userId: string): Promise<ListedConversation[]> {
  const shown = sql`from messages m join users sender on sender.id = m.sender_id
    where m.conversation_id = chat.id and sender.status = 'active'
      and not ${blockedBetween(userId, sql.ref('m.sender_id'))}`;
  const { rows } = await sql<ListedConversation>`
    select chat.*, latest.sent_at as last_message_at, latest.body as last_message_body,
      (select count(*)::int ${shown} and m.seq > chat.read_seq and m.sender_id <> ${userId}) as unread
    from (${openTo(userId)}) chat
    left join lateral (select m.sent_at, m.body ${shown} order by m.seq desc limit 1) latest on true
    order by latest.sent_at desc nulls last, chat.title, chat.id`.execute(db);
  return rows;
}

/** Orders messages and changes of membership within one conversation. */
export async function lockConversation(db: Db, id: string): Promise<void> {
  await db.selectFrom('conversations').select('id').where('id', '=', id).forNoKeyUpdate().execute();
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
  const readSeq = db.selectFrom('conversations').select('lastSeq').where('id', '=', conversationId);
  await db
    .insertInto('conversationMembers')
    .values({ conversationId, userId, readSeq })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteMember(db: Db, conversationId: string, userId: string): Promise<void> {
  await db
    .deleteFrom('conversationMembers')
    .where((eb) => eb.and({ conversationId, userId }))
    .execute();
}

/** The members who may hear of what `actorId` does. */
export async function listAudience(db: Db, conversationId: string, actorId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where((eb) => eb.not(blockedBetween(actorId, sql.ref('user_id'))))
    .execute();
  return rows.map(({ userId }) => userId);
}

/** The mark never moves back, nor past the last message. */
export async function advanceReadMark(db: Db, conversationId: string, userId: string, seq: number): Promise<void> {
  await sql`update conversation_members set read_seq = greatest(read_seq, least(${seq}::int, c.last_seq))
    from conversations c where c.id = conversation_id and c.id = ${conversationId} and user_id = ${userId}`.execute(db);
}
