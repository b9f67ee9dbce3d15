import { sql } from 'kysely';
import type { Db } from '../db';
import { blockedFrom } from './blocked';

export async function addDeletionRequest(db: Db, userId: string, requestedAt: Date): Promise<void> {
  await db
    .insertInto('deletionRequests')
    .values({ userId, requestedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Ends every session, and every sign-in mail that still waits. */
export async function deleteSignIns(db: Db, userId: string, email: string | null): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  if (email) await db.deleteFrom('signInMails').where('email', '=', email).execute();
}

/** A driver's friends, and those with a request pending in either direction. */
export async function findRelatedIds(db: Db, userId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select user_b as id from friendships where user_a = ${userId}
    union select user_a from friendships where user_b = ${userId}
    union select to_id from friend_requests where from_id = ${userId} and state = 'pending'
    union select from_id from friend_requests where to_id = ${userId} and state = 'pending'
    except ${blockedFrom(userId)} order by id`.execute(db);
  return rows.map(({ id }) => id);
}

/** It takes no lock on each pair, of which PostgreSQL has only some thousands. A row that slips past is never shown. */
export async function deleteRelations(db: Db, userId: string): Promise<void> {
  await sql`delete from friendships where user_a = ${userId} or user_b = ${userId}`.execute(db);
  await sql`delete from friend_requests where from_id = ${userId} or to_id = ${userId}`.execute(db);
}

/** Marks one due request as completed and gives its driver. Erase them in the same transaction. */
export async function claimDueDeletion(db: Db, requestedBy: Date, now: Date): Promise<string | undefined> {
  const due = db
    .selectFrom('deletionRequests')
    .select('userId')
    .where('completedAt', 'is', null)
    .where('requestedAt', '<=', requestedBy)
    .limit(1)
    .forUpdate()
    .skipLocked();
  const claimed = await db
    .updateTable('deletionRequests')
    .set({ completedAt: now })
    .where('userId', '=', due)
    .returning('userId')
    .executeTakeFirst();
  return claimed?.userId;
}

/** Hosted activities take their group chats with them. Every other row follows the user by its foreign key. */
export async function eraseUser(db: Db, userId: string): Promise<void> {
  await sql`
    with hosted as (delete from activities where host_id = ${userId} returning chat_group_id)
    delete from conversations where id in (select chat_group_id from hosted)
  `.execute(db);
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
