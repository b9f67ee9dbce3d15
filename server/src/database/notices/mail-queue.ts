import { NOTICE_KINDS, NoticeKind } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import { messagesShown, openTo } from '../chat/conversations';
import type { Db } from '../db';
import type { User } from '../tables/accounts';
import type { NoticeRow, Topic } from '../tables/chat';

// A row with a `mail_at` is in the queue. So a mail is committed with its cause, and goes when that is read or erased.

export interface Turn {
  userId: string;
  topic: Topic;
}

export interface Waiting {
  userId: string;
  since: Date;
  /** When a process last vouched that the driver is connected. */
  seenAt: Date | null;
  freeAt: Date | null;
}

export type QueuedRow = Pick<NoticeRow, 'id' | 'revision'>;

const noticesOf = (topic: Topic) => (topic === 'plan' ? 'planNotices' : 'notices');
const mailingsOf = (topic: Topic) => (topic === 'plan' ? 'planMailings' : 'mailings');

function queuedNotices(topic: Topic): RawBuilder<unknown> {
  const kinds = NoticeKind.options.filter((kind) => NOTICE_KINDS[kind].mail === topic);
  return sql`from ${sql.table(noticesOf(topic))} where mail_at is not null and kind = any (${kinds}::text[])`;
}

function queue(topic: Topic): RawBuilder<unknown> {
  if (topic === 'reports') return sql`select user_id, mail_at from report_mails`;
  const notices = sql`select user_id, mail_at ${queuedNotices(topic)}`;
  if (topic !== 'digest') return notices;
  return sql`${notices} union all select user_id, mail_at from conversation_members where mail_at is not null`;
}

/** The drivers for whom a mail waits, and who may have one by `freeBy`, the longest wait first. */
export async function listWaiting(db: Db, topic: Topic, freeBy: Date): Promise<Waiting[]> {
  const { rows } = await sql<Waiting>`
    select user_id, since, seen_at, free_at
    from (select user_id, min(mail_at) as since from (${queue(topic)}) queue group by user_id) waiting
    left join (select * from ${sql.table(mailingsOf(topic))} where topic = ${topic}) mailing using (user_id)
    left join presences using (user_id)
    where free_at is null or free_at <= ${freeBy} order by coalesce(free_at, since)`.execute(db);
  return rows;
}

export async function vouchFor(db: Db, userIds: string[], now: Date): Promise<void> {
  if (userIds.length === 0) return;
  await sql`insert into presences (user_id, seen_at) select id, ${now} from users where id = any (${userIds}::text[])
    order by id on conflict (user_id) do update set seen_at = excluded.seen_at`.execute(db);
}

/** Of simultaneous callers, one gets the turn. If it dies, the turn is free again from `until`. */
export async function claimTurn(db: Db, turn: Turn, now: Date, until: Date): Promise<boolean> {
  const { rows } = await sql`insert into ${sql.table(mailingsOf(turn.topic))} as mailing (user_id, topic, free_at)
    values (${turn.userId}, ${turn.topic}, ${until})
    on conflict (user_id, topic) do update set free_at = excluded.free_at where mailing.free_at <= ${now}
    returning 1`.execute(db);
  return rows.length > 0;
}

export async function endTurn(db: Db, turn: Turn, freeAt: Date): Promise<void> {
  await db
    .updateTable(mailingsOf(turn.topic))
    .set({ freeAt })
    .where((eb) => eb.and(turn))
    .execute();
}

export function findAddressee(db: Db, userId: string): Promise<User | undefined> {
  return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
}

export async function listQueuedNotices(db: Db, { userId, topic }: Turn): Promise<QueuedRow[]> {
  return (await sql<QueuedRow>`select id, revision ${queuedNotices(topic)} and user_id = ${userId}`.execute(db)).rows;
}

/** One that has changed since it was read for the mail stays queued. */
export async function dequeueNotices(db: Db, topic: Topic, rows: QueuedRow[], mailed: boolean): Promise<void> {
  await sql`update ${sql.table(noticesOf(topic))} n
    set mailed = mailed or ${mailed}, mail_by = null,
      mail_at = case when n.revision <> sent.revision and not read then created_at end
    from json_to_recordset(${JSON.stringify(rows)}::text::json) as sent(id text, revision int)
    where n.id = any (${rows.map(({ id }) => id)}::text[]) and n.id = sent.id`.execute(db);
}

/** The time of the first message of a row `queued` that its member has still to read, or null. */
const FIRST_UNREAD = sql`(
  select m.sent_at ${messagesShown(sql`queued.conversation_id`, sql`queued.user_id`)}
    and m.seq > queued.read_seq and m.sender_id <> queued.user_id and not m.system
  order by m.seq limit 1)`;

/** Read marks are too many to keep the queue up themselves, so this catches it up with them. */
export async function settleQueuedChats(db: Db, userIds: string[], now: Date): Promise<void> {
  await sql`update conversation_members member
    set mail_at = case when first_unread is not null then least(first_unread, ${now}) end
    from (select conversation_id, user_id, ${FIRST_UNREAD} as first_unread from conversation_members queued
      where user_id = any (${userIds}::text[]) and mail_at is not null for no key update skip locked) settled
    where member.user_id = any (${userIds}::text[])
      and (member.conversation_id, member.user_id) = (settled.conversation_id, settled.user_id)
      and (first_unread is null or first_unread > mail_at)`.execute(db);
}

export async function listQueuedChats(db: Db, userId: string): Promise<{ id: string; unread: boolean }[]> {
  const { rows } = await sql<{ id: string; unread: boolean }>`
    select conversation_id as id,
      ${FIRST_UNREAD} is not null and exists (select ${openTo(userId)} and c.id = queued.conversation_id) as unread
    from conversation_members queued where user_id = ${userId} and mail_at is not null`.execute(db);
  return rows;
}

export async function dequeueChats(db: Db, userId: string, ids: string[]): Promise<void> {
  // One at a time, since a statement that held several members could deadlock with messages being stored.
  for (const id of ids)
    await sql`update conversation_members set mail_at = null where user_id = ${userId} and conversation_id = ${id}`.execute(
      db,
    );
}

export async function queueReportMails(db: Db, userIds: string[], now: Date): Promise<void> {
  await sql`insert into report_mails (user_id, mail_at) select id, ${now} from unnest(${userIds}::text[]) id
    order by id on conflict do nothing`.execute(db);
}

export async function dequeueReportMail(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('reportMails').where('userId', '=', userId).execute();
}

/** Drops what has lapsed, and brings back what a clock that was ahead has put past `latest`. */
export async function tidyTurns(db: Db, topic: Topic, now: Date, latest: Date): Promise<void> {
  await db
    .deleteFrom(mailingsOf(topic))
    .where('topic', '=', topic)
    .where((eb) => eb('freeAt', '<', now).or('freeAt', '>', latest))
    .execute();
}

/** A time past `latest` was written by a clock that was ahead. */
export async function tidyQueue(
  db: Db,
  now: Date,
  { earliest, latest }: Record<'earliest' | 'latest', Date>,
): Promise<void> {
  for (const table of ['notices', 'plan_notices', 'conversation_members', 'report_mails'])
    await sql`update ${sql.table(table)} set mail_at = ${now} where mail_at > ${latest}`.execute(db);
  await sql`delete from presences where seen_at not between ${earliest} and ${latest}`.execute(db);
}
