import { MAX_UNREAD, type Conversation } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { hiddenFromPlanner } from '../engine/prepared';
import { sharedRead } from '../engine/shared-reads';
import type { Operand } from '../safety/blocked';
import type { StoredActivity } from '../tables/activities';
import { canSend, messagesShown, openTo } from './conversations';

type OfActivity = Pick<StoredActivity, 'category' | 'startAt' | 'endAt' | 'timeZone' | 'placeLabel' | 'closedAs'>;

/** The activity's fields are null for a direct conversation. */
export interface ListedConversation extends Omit<Conversation, 'lastMessageAt' | 'person' | 'activity'>, OfActivity {
  lastMessageAt: Date | null;
  activeAt: Date;
  personId: string | null;
  photoId: string | null;
}

/** What the list is sorted by. A conversation without messages has the start of 1970 for its times. */
export type ListPosition = [activeAt: Date, lastMessageAt: Date, title: string, id: string];

const ORDER = sql`order by active_at desc, last_message_at desc nulls last, title, id`;

function isPast([, lastMessageAt, title, id]: ListPosition): RawBuilder<boolean> {
  const sentAt = sql`date_trunc('milliseconds', coalesce(last_message_at, 'epoch'))`;
  return sql`${sentAt} < ${lastMessageAt} or (${sentAt} = ${lastMessageAt} and (title, id) > (${title}, ${id}))`;
}

/** The driver's conversations, each with the last message that they may see. */
function withPreviews(
  userId: Operand<string>,
  now: Operand<Date>,
  narrowing: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    select chat.*, coalesce(latest.seq, 0) as last_seq, latest.sent_at as last_message_at,
      latest.body as last_message_body
    from (
      select c.id, c.kind, member.read_seq, member.active_at, coalesce(a.title, person.display_name) as title,
        person.id as person_id, person.photo_id, ${canSend(now)} as can_send,
        a.id as activity_id, a.category, a.start_at, a.end_at, a.time_zone, a.place_label, a.closed_as
      ${openTo(userId)} ${narrowing}
    ) chat
    left join lateral (
      select m.seq, m.sent_at, m.body ${messagesShown(sql`chat.id`, userId)} order by m.seq desc limit 1
    ) latest on true`;
}

function withUnread(userId: Operand<string>, page: RawBuilder<unknown>): RawBuilder<ListedConversation> {
  // With a limit that it can see, the planner expects a short chat, and reads all of a long one.
  const unread = sql`select ${messagesShown(sql`page.id`, userId)}
    and m.seq > page.read_seq and m.sender_id <> ${userId} order by m.seq limit ${hiddenFromPlanner(MAX_UNREAD, 'int')}`;
  return sql`
    select page.*, case when read_seq < last_seq then (select count(*)::int from (${unread}) unread) else 0 end as unread
    from (${page}) page ${ORDER}`;
}

/** The index gives the rows by their minute, so only the last minute of a page is read beyond its end. */
function pageOf(
  userId: Operand<string>,
  now: Operand<Date>,
  limit?: Operand<number>,
  after?: ListPosition,
): RawBuilder<ListedConversation> {
  const most = sql`(select ${limit}::int)`;
  const latestMinutes = limit ? sql`order by member.active_at desc fetch first ${most} rows with ties` : sql``;
  const where = (narrowing: RawBuilder<unknown>) => withPreviews(userId, now, narrowing);
  const candidates = after
    ? sql`select * from (${where(sql`and member.active_at = ${after[0]}`)}) same_minute where ${isPast(after)}
      union all ${where(sql`and member.active_at < ${after[0]} ${latestMinutes}`)}`
    : where(latestMinutes);
  return withUnread(userId, limit ? sql`select * from (${candidates}) chats ${ORDER} limit ${most}` : candidates);
}

const readFirstPage = sharedRead<{ userId: string; now: Date; limit: number }, ListedConversation>(
  { userId: 'text', now: 'timestamptz', limit: 'int' },
  ({ userId, now, limit }) => pageOf(userId, now, limit),
);

export async function listConversations(
  db: Db,
  userId: string,
  now: Date,
  { limit, after }: { limit?: number; after?: ListPosition },
): Promise<ListedConversation[]> {
  if (limit && !after) return readFirstPage(db, { userId, now, limit });
  return (await pageOf(userId, now, limit, after).execute(db)).rows;
}

/** Those of the ids that the driver may read. */
export async function findConversations(
  db: Db,
  userId: string,
  now: Date,
  ids: string[],
): Promise<ListedConversation[]> {
  if (ids.length === 0) return [];
  const chats = withPreviews(userId, now, sql`and c.id = any (${hiddenFromPlanner(ids, 'text[]')})`);
  return (await withUnread(userId, chats).execute(db)).rows;
}
