import type { Db, Tables } from './db';

export async function addModerationAction(db: Db, action: Tables['moderationActions']): Promise<void> {
  await db.insertInto('moderationActions').values(action).execute();
}

/** Gives the members of the conversation that held the message. */
export function deleteMessage(db: Db, id: string): Promise<{ conversationId: string; userId: string }[]> {
  return db
    .with('deleted', (query) => query.deleteFrom('messages').where('id', '=', id).returning('conversationId'))
    .selectFrom('deleted')
    .innerJoin('conversationMembers', 'conversationMembers.conversationId', 'deleted.conversationId')
    .select(['deleted.conversationId', 'conversationMembers.userId'])
    .execute();
}
