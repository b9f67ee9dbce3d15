import { sql } from 'kysely';
import { blockedWith } from '../safety/blocked';
import type { Db, RowOf } from '../db';
import { sharedRead } from '../engine/shared-reads';
import { messagesShown } from './conversations';

export type NamedMessage = RowOf<'messages'> & { senderName: string };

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

/**
 * The last `limit` messages of each conversation up to its entry in `lastSeqs`, oldest first. The caller has checked
 * that the viewer may read them.
 */
export const listLatestMessages = sharedRead<
  { viewerId: string; ids: string[]; lastSeqs: number[]; limit: number },
  NamedMessage
>(
  { viewerId: 'text', ids: 'text[]', lastSeqs: 'int[]', limit: 'int' },
  ({ viewerId, ids, lastSeqs, limit }) => sql`
    select latest.* from unnest(${ids}, ${lastSeqs}) chat(id, last_seq) cross join lateral (
      select m.*, sender.display_name as sender_name ${messagesShown(sql`chat.id`, viewerId)}
        and m.seq <= chat.last_seq
      order by m.seq desc limit ${limit}) latest
    order by seq`,
);

/** Nothing for a suspended or deleted driver, whose messages nobody is shown. */
export async function findSenderName(db: Db, id: string): Promise<string | undefined> {
  const active = db.selectFrom('users').select('displayName').where('status', '=', 'active');
  return (await active.where('id', '=', id).executeTakeFirst())?.displayName;
}
