import type { Conversation } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import type { RowOf } from '../db';
import { INPUTS } from '../engine/shared-reads';
import { audienceOf, canSend, openTo } from './conversations';
import { sharedStatement, type Attempt, type LockWait } from './shared-statements';

export type Draft = Omit<RowOf<'messages'>, 'seq'>;

export interface Appended extends Attempt {
  kind: Conversation['kind'];
  canSend: boolean;
  /** Null when nothing was stored, as when the sender has used the `clientId` before. */
  seq: number | null;
  audience: string[];
}

// The parts of one statement. `offset 0` and the lateral joins keep it to index look-ups, whatever the planner expects.

const [CONVERSATION, SENDER] = [sql`draft."conversationId"`, sql`draft."senderId"`];
const MINUTE_SENT = sql`date_trunc('minute', draft."sentAt")`;

const given = sql`
  select * from json_to_recordset(${INPUTS}) as draft(place int, id text, "conversationId" text,
    "senderId" text collate "C", "clientId" text, body text, "sentAt" timestamptz, system boolean)`;

/** The drafts whose senders may read their conversation. */
const allowed = sql`
  select draft.*, chat.* from given draft cross join lateral (
    select c.kind, c.departures, a.host_id, ${canSend(sql`draft."sentAt"`)} as can_send
    ${openTo(SENDER)} and c.id = ${CONVERSATION} offset 0) chat`;

/**
 * Locks each conversation and gives out its next numbers. Members are read as they were when the statement began, and
 * an unchanged count of departures shows that they all still are.
 */
function numbered(locked: LockWait): RawBuilder<unknown> {
  return sql`
    select draft.*, last_seq + row_number() over (partition by ${CONVERSATION} order by place) as seq
    from allowed draft cross join lateral (
      select last_seq from conversations c, users sender
      where can_send and c.id = ${CONVERSATION} and c.departures = draft.departures and sender.id = ${SENDER}
      for key share of sender ${locked} for no key update of c ${locked}) counter`;
}

const counted = sql`
  update conversations c
  set (last_seq, last_message_at) = (select max(seq), max("sentAt") from numbered where "conversationId" = c.id)
  where id = any (array(select "conversationId" from numbered))`;

/** In the order of the unique key, so that two batches with the same repeats cannot deadlock. */
const stored = sql`
  insert into messages (id, conversation_id, seq, sender_id, client_id, body, sent_at, system)
  select id, "conversationId", seq, "senderId", "clientId", body, "sentAt", system from numbered
  order by "senderId", "clientId", seq
  on conflict (sender_id, client_id) do nothing
  returning id, seq`;

/** Of a member: the message is one to be mailed about if it stays unread. */
const IS_MAILABLE = sql`user_id <> ${SENDER} and not draft.system`;

/** Who hears each message, and whose rows among them are behind: most messages of a lively chat change none. */
const heard = sql`
  select draft.*, seq, members.* from allowed draft left join stored using (id) cross join lateral (
    select json_agg(user_id) as audience,
      array_agg(user_id) filter (where active_at <> ${MINUTE_SENT} or (mail_at is null and ${IS_MAILABLE})) as behind
    ${audienceOf(CONVERSATION, sql`draft.host_id`, SENDER)}) members`;

/** Moves the conversation up its members' lists, and queues it for their digests. Where messages cross, any one's sender is another's reader. */
const raised = sql`
  update conversation_members set active_at = ${MINUTE_SENT},
    mail_at = coalesce(mail_at, case when ${IS_MAILABLE} or draft.crossed then draft."sentAt" end)
  from (select *, count(*) over (partition by "conversationId") > 1 as crossed
    from heard where seq is not null and behind is not null) draft
  where conversation_id = any (array(select "conversationId" from heard where behind is not null))
    and conversation_id = ${CONVERSATION} and user_id = any (draft.behind)`;

/** Gives nothing if the sender may not read the conversation. */
export const appendMessage = sharedStatement<Draft, Appended>(
  (locked) => sql`
    with given as (${given}), allowed as materialized (${allowed}), numbered as (${numbered(locked)}),
      counted as (${counted}), stored as (${stored}), heard as (${heard}), raised as (${raised})
    select place, kind, can_send, seq, audience, can_send and id not in (select id from numbered) as must_repeat
    from heard`,
);
