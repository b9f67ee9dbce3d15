import { sql } from 'kysely';
import { blockedWith } from '../safety/blocked';
import type { Db, Tables } from '../db';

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
