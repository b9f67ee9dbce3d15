import { sql } from 'kysely';
import { blockedBetween } from './blocked';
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
    .where((eb) => eb.not(blockedBetween(viewerId, sql.ref('messages.sender_id'))));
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

/** Stores a message under the next `seq`. Gives nothing if the sender has used its `clientId` before. */
export function appendMessage(
  db: Db,
  message: Omit<Tables['messages'], 'seq'>,
): Promise<Tables['messages'] | undefined> {
  return db
    .with('counter', (query) =>
      query
        .updateTable('conversations')
        .set((eb) => ({ lastSeq: eb('lastSeq', '+', 1), lastMessageAt: message.sentAt }))
        .where('id', '=', message.conversationId)
        .returning('lastSeq'),
    )
    .insertInto('messages')
    .values((eb) => ({ ...message, seq: eb.selectFrom('counter').select('lastSeq') }))
    .onConflict((conflict) => conflict.columns(['senderId', 'clientId']).doNothing())
    .returningAll()
    .executeTakeFirst();
}
