import type { Db, Tables } from '../db';

export async function addModerationAction(db: Db, action: Tables['moderationActions']): Promise<void> {
  await db.insertInto('moderationActions').values(action).execute();
}

/** A member of a conversation. */
export interface Reader {
  conversationId: string;
  userId: string;
}

/** Gives the members of the conversation that held the message. */
export function deleteMessage(db: Db, id: string): Promise<Reader[]> {
  return db
    .with('deleted', (query) => query.deleteFrom('messages').where('id', '=', id).returning('conversationId'))
    .selectFrom('deleted')
    .innerJoin('conversationMembers', 'conversationMembers.conversationId', 'deleted.conversationId')
    .select(['deleted.conversationId', 'conversationMembers.userId'])
    .execute();
}

/** The members of each conversation that a driver has written in, or only `readerId` among them. */
export function findReadersOf(db: Db, senderId: string, readerId?: string): Promise<Reader[]> {
  const written = db.selectFrom('messages').select('conversationId').where('senderId', '=', senderId);
  const readers = db
    .selectFrom('conversationMembers')
    .select(['conversationId', 'userId'])
    .where('conversationId', 'in', written);
  return (readerId ? readers.where('userId', '=', readerId) : readers).execute();
}
