import type { Conversation } from '@tds/contract';
import { sql } from 'kysely';
import { blockedWith } from './blocked';
import { audienceOf, canSend, openTo } from './conversations';
import type { Db, Tables } from './db';

export type NamedMessage = Tables['messages'] & { senderName: string };

export interface SeqRange {
  after?: number;
  before?: number;
}

function shownTo(db: Db, viewerId: string) {
  return db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .selectAll('messages')
    .select('users.displayName as senderName')
    .where('users.status', '=', 'active')
    .where(sql<boolean>`messages.sender_id not in ${blockedWith(viewerId)}`);
}

export function findMessage(db: Db, viewerId: string, id: string): Promise<NamedMessage | undefined> {
  return shownTo(db, viewerId).where('messages.id', '=', id).executeTakeFirst();
}

export function findSentMessage(db: Db, senderId: string, clientId: string): Promise<NamedMessage | undefined> {
  return shownTo(db, senderId).where('senderId', '=', senderId).where('clientId', '=', clientId).executeTakeFirst();
}

/** Walks up from `after` if it is given, and otherwise down from `before` or the end. */
export function listMessages(
  db: Db,
  viewerId: string,
  { conversationId, after, before, limit }: SeqRange & { conversationId: string; limit: number },
): Promise<NamedMessage[]> {
  let query = shownTo(db, viewerId).where('conversationId', '=', conversationId);
  if (after !== undefined) query = query.where('seq', '>', after);
  if (before !== undefined) query = query.where('seq', '<', before);
  return query
    .orderBy('seq', after === undefined ? 'desc' : 'asc')
    .limit(limit)
    .execute();
}

export interface Appended {
  kind: Conversation['kind'];
  canSend: boolean;
  /** A member left while the statement waited for its turn, so it stored nothing and must be run again. */
  overtaken: boolean;
  /** Null when nothing was stored, as when the sender has used the `clientId` before. */
  seq: number | null;
  audience: string[];
}

/**
 * Checks the sender's right, stores the message under the next `seq` and names its audience, in one round trip. Gives
 * nothing if the sender may not read the conversation. All but the updated row is read as it was when the statement
 * began, and an unchanged count of departures shows that all who were members then still are.
 */
export async function appendMessage(db: Db, message: Omit<Tables['messages'], 'seq'>): Promise<Appended | undefined> {
  const { id, conversationId, senderId, clientId, body, sentAt } = message;
  const { rows } = await sql<Appended>`
    with chat as (
      select c.kind, c.departures, ${canSend(sentAt)} as can_send ${openTo(senderId)} and c.id = ${conversationId}
    ), counter as (
      update conversations set last_seq = last_seq + 1, last_message_at = ${sentAt}
      where id = ${conversationId} and departures = (select departures from chat where can_send)
      returning last_seq
    ), stored as (
      insert into messages (id, conversation_id, seq, sender_id, client_id, body, sent_at)
      select ${id}, ${conversationId}, last_seq, ${senderId}, ${clientId}, ${body}, ${sentAt} from counter
      on conflict (sender_id, client_id) do nothing
      returning seq
    )
    select kind, can_send, can_send and not exists (select from counter) as overtaken, (select seq from stored),
      to_json(array(${audienceOf(conversationId, senderId)})) as audience
    from chat`.execute(db);
  return rows[0];
}
