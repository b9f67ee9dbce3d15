import { sql, type RawBuilder, type Selectable } from 'kysely';
import { openTo } from '../chat/conversations';
import type { Db, Tables } from '../db';
import { blockedBetween, blockedWith } from './blocked';

export type ClosedChatRow = Selectable<Tables['closedChats']>;

/** An activity, or all of one host's. */
export type Groups = { id: string } | { hostId: string };

/** The chats in which others can have met a driver: direct ones, and groups that they have lately hosted or written in. */
export function chatsOf(driverId: string, since: Date): RawBuilder<unknown> {
  return sql`select id, ${driverId}::text, true from (
    select id from conversations where user_a = ${driverId} or user_b = ${driverId}
    union select chat_group_id from activities where host_id = ${driverId} and end_at > ${since}
    union select conversation_id from messages where sender_id = ${driverId} and sent_at > ${since}) chats`;
}

/** All who have lately hosted these groups or written in them. Only the host is listed, since dates alone look alike. */
export function driversIn(groups: Groups, since: Date): RawBuilder<unknown> {
  return sql`select chat_group_id, driver_id, driver_id is not distinct from host_id from activities, lateral (
      select host_id where end_at > ${since}
      union select sender_id from messages where conversation_id = chat_group_id and sent_at > ${since}
    ) drivers (driver_id)
    where ${'id' in groups ? sql`id = ${groups.id}` : sql`host_id = ${groups.hostId}`}`;
}

/** `met` is `chatsOf` or `driversIn`. For all who can still see such a driver in that chat, or only `userId` among them. */
export async function addClosedChats(
  db: Db,
  met: RawBuilder<unknown>,
  { userId, now }: { userId?: string; now: Date },
): Promise<void> {
  await sql`
    insert into closed_chats (user_id, other_id, conversation_id, last_seq, name_seen, closed_at, listed)
      select reader.user_id, other.id, chat.id, chat.last_seq, other.display_name, ${now}, met.listed
      from (${met}) met (chat_id, other_id, listed)
      join conversations chat on chat.id = met.chat_id
      join conversation_members reader on reader.conversation_id = chat.id
      join users other on other.id = met.other_id and other.id <> reader.user_id and other.status = 'active'
      where ${userId ? sql`reader.user_id = ${userId}` : sql`true`}
        and not ${blockedBetween(sql.ref('reader.user_id'), sql.ref('other.id'))}
    on conflict (user_id, other_id, conversation_id) do update set (last_seq, name_seen, closed_at, listed) =
      (excluded.last_seq, excluded.name_seen, excluded.closed_at, excluded.listed)`.execute(db);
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

/** Newest first. A chat is left out while the driver can read it and see the other driver in it. */
export async function listClosedChats(db: Db, userId: string, since: Date, limit: number): Promise<ClosedChatRow[]> {
  const { rows } = await sql<ClosedChatRow>`
    select * from closed_chats closed where closed.user_id = ${userId} and closed.closed_at > ${since} and closed.listed
      and not (exists (select ${openTo(userId)} and c.id = closed.conversation_id)
        and exists (select from users where id = closed.other_id and status = 'active')
        and closed.other_id not in ${blockedWith(userId)})
    order by closed.closed_at desc, closed.id limit ${limit}`.execute(db);
  return rows;
}

/** Newest first: the messages that a driver could read until a chat closed. */
export function findClosedMessages(
  db: Db,
  userId: string,
  match: { 'messages.id': string } | { senderId: string } | { 'messages.conversationId': string; listed: false },
  { since, limit }: { since: Date; limit: number },
): Promise<{ senderId: string; nameSeen: string; body: string }[]> {
  return db
    .selectFrom('closedChats')
    .innerJoin('messages', 'messages.conversationId', 'closedChats.conversationId')
    .select(['senderId', 'nameSeen', 'body'])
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
