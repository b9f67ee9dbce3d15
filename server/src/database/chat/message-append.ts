import type { Conversation } from '@tds/contract';
import { sql } from 'kysely';
import { batched } from '../engine/batched';
import { audienceOf, canSend, openTo } from './conversations';
import type { Db, Tables } from '../db';

type Draft = Omit<Tables['messages'], 'seq'>;

export interface Appended {
  kind: Conversation['kind'];
  canSend: boolean;
  /** Null when nothing was stored, as when the sender has used the `clientId` before. */
  seq: number | null;
  audience: string[];
}

interface Attempt extends Appended {
  id: string;
  /** Its conversation was locked, or a member has just left it. Nothing was stored. */
  mustRepeat: boolean;
}

const [CONVERSATION, SENDER] = [sql`draft."conversationId"`, sql`draft."senderId"`];

/**
 * Checks each sender's right, stores each message under the next `seq` and names its audience, all in one statement.
 * Members are read as they were when it began, and an unchanged count of departures shows that they all still are.
 * `offset 0` and the lateral joins keep it to index look-ups, however many drafts the planner expects.
 */
async function attempt(db: Db, drafts: Draft[], whenLocked: 'wait' | 'skip'): Promise<(Attempt | undefined)[]> {
  const locked = whenLocked === 'skip' ? sql`skip locked` : sql``;
  const { rows } = await sql<Attempt>`
    with checked as materialized (
      select draft.*, chat.* from json_to_recordset(${JSON.stringify(drafts)}::text::json) as draft(
        id text, "conversationId" text, "senderId" text collate "C", "clientId" text, body text, "sentAt" timestamptz)
      cross join lateral (
        select c.kind, c.departures, ${canSend(sql`draft."sentAt"`)} as can_send
        ${openTo(SENDER)} and c.id = ${CONVERSATION} offset 0) chat
    ), numbered as (
      select draft.*, last_seq + row_number() over (partition by ${CONVERSATION} order by "sentAt") as seq
      from checked draft cross join lateral (
        select last_seq from conversations c, users sender
        where can_send and c.id = ${CONVERSATION} and c.departures = draft.departures and sender.id = ${SENDER}
        for key share of sender ${locked} for no key update of c ${locked}) counter
    ), counted as (
      update conversations c
      set (last_seq, last_message_at) = (select max(seq), max("sentAt") from numbered where "conversationId" = c.id)
      where id = any (array(select "conversationId" from numbered))
    ), stored as (
      insert into messages (id, conversation_id, seq, sender_id, client_id, body, sent_at)
      select id, "conversationId", seq, "senderId", "clientId", body, "sentAt" from numbered
      order by "senderId", "clientId", seq
      on conflict (sender_id, client_id) do nothing
      returning id, seq
    )
    select id, kind, can_send, seq, can_send and id not in (select id from numbered) as must_repeat,
      to_json(array(${audienceOf(CONVERSATION, SENDER)})) as audience
    from checked draft left join stored using (id)`.execute(db);
  return drafts.map(({ id }) => rows.find((row) => row.id === id));
}

/** A batch waits for no lock, so one busy conversation neither holds up the others nor deadlocks with them. */
const attemptTogether = batched((db: Db, drafts: Draft[]) => attempt(db, drafts, 'skip'));

/** Gives nothing if the sender may not read the conversation. */
export async function appendMessage(db: Db, draft: Draft): Promise<Appended | undefined> {
  let outcome = await attemptTogether(db, draft);
  while (outcome?.mustRepeat) [outcome] = await attempt(db, [draft], 'wait');
  return outcome;
}
