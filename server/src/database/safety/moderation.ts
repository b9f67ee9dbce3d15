import { sql } from 'kysely';
import type { Db, RowOf } from '../db';
import { blockedFrom } from './blocked';
import type { Reader } from './holders';

export async function addModerationAction(db: Db, action: RowOf<'moderationActions'>): Promise<void> {
  await db.insertInto('moderationActions').values(action).execute();
}

export async function findActiveIdsByEmail(db: Db, emails: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from users where email = any (${emails}::text[]) and status = 'active' order by id`.execute(db);
  return rows.map(({ id }) => id);
}

/** Gives those who could read the message. */
export async function deleteMessage(db: Db, id: string, senderId: string): Promise<Reader[]> {
  const { rows } = await sql<Reader>`
    with deleted as (delete from messages where id = ${id} returning conversation_id)
    select conversation_id, user_id from deleted join conversation_members using (conversation_id)
    where user_id not in ${blockedFrom(senderId)}`.execute(db);
  return rows;
}
