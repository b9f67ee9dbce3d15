import { sql, type RawBuilder, type Selectable } from 'kysely';
import { openTo } from '../chat/conversations';
import type { Db, Tables } from '../db';
import { blockedBetween } from './blocked';

export type ClosedChatRow = Selectable<Tables['closedChats']>;

/** The chats in which others can have met a driver: direct ones, and groups that they have lately hosted or written in. */
function chatsOf(driverId: string, since: Date): RawBuilder<unknown> {
  return sql`(select id from conversations where user_a = ${driverId} or user_b = ${driverId}
    union select chat_group_id from activities where host_id = ${driverId} and end_at > ${since}
    union select conversation_id from messages where sender_id = ${driverId} and sent_at > ${since})`;
}

/** For all who can still see `otherId` in a chat, or only `userId` among them. */
export async function addClosedChats(
  db: Db,
  { otherId, userId, since, now }: { otherId: string; userId?: string; since: Date; now: Date },
): Promise<void> {
  await sql`
    insert into closed_chats (user_id, other_id, conversation_id, last_seq, name_seen, closed_at)
      select reader.user_id, other.id, chat.id, chat.last_seq, other.display_name, ${now}
      from conversations chat
      join conversation_members reader on reader.conversation_id = chat.id
      join users other on other.id = ${otherId} and other.id <> reader.user_id and other.status = 'active'
      where chat.id in ${chatsOf(otherId, since)} and ${userId ? sql`reader.user_id = ${userId}` : sql`true`}
        and not ${blockedBetween(sql.ref('reader.user_id'), otherId)}
    on conflict (user_id, other_id, conversation_id) do update
      set (last_seq, name_seen, closed_at) = (excluded.last_seq, excluded.name_seen, excluded.closed_at)`.execute(db);
}

/** The latest that closed after `since`. */
export function findClosedChat(
  db: Db,
  match: { userId: string } & ({ id: string } | { otherId: string }),
  since: Date,
): Promise<ClosedChatRow | undefined> {
  return db
    .selectFrom('closedChats')
    .selectAll()
    .where((where) => where.and(match))
    .where('closedAt', '>', since)
    .orderBy('closedAt', 'desc')
    .executeTakeFirst();
}

/** Newest first. A chat that the driver can read, again or still, is left out. */
export async function listClosedChats(db: Db, userId: string, since: Date, limit: number): Promise<ClosedChatRow[]> {
  const { rows } = await sql<ClosedChatRow>`
    select * from closed_chats closed where closed.user_id = ${userId} and closed.closed_at > ${since}
      and not exists (select ${openTo(userId)} and c.id = closed.conversation_id)
    order by closed.closed_at desc, closed.id limit ${limit}`.execute(db);
  return rows;
}

/** Newest first: the messages that a driver could read until a chat closed. */
export function findClosedMessages(
  db: Db,
  userId: string,
  match: { 'messages.id': string } | { senderId: string },
  { since, limit }: { since: Date; limit: number },
): Promise<{ senderId: string; body: string }[]> {
  return db
    .selectFrom('closedChats')
    .innerJoin('messages', 'messages.conversationId', 'closedChats.conversationId')
    .select(['senderId', 'body'])
    .where((where) => where.and({ ...match, userId }))
    .where('closedAt', '>', since)
    .whereRef('senderId', '=', 'otherId')
    .whereRef('seq', '<=', 'lastSeq')
    .orderBy('sentAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();
}

export async function deleteChatsClosedBefore(db: Db, time: Date): Promise<void> {
  await db.deleteFrom('closedChats').where('closedAt', '<', time).execute();
}
