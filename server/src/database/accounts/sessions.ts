import { sql, type Insertable } from 'kysely';
import { batched } from '../engine/batched';
import type { Db, Tables } from '../db';
import { unseen } from '../engine/prepared';
import type { User } from '../tables/accounts';

export async function addSession(db: Db, session: Tables['sessions']): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export async function deleteSession(db: Db, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export const findSessionUser = batched(async (db: Db, ids: string[]): Promise<(User | undefined)[]> => {
  const { rows } = await sql<User & { sessionId: string }>`
    select users.*, sessions.id as session_id from sessions join users on users.id = user_id
    where sessions.id = any (${unseen(ids, 'text[]')})`.execute(db);
  return ids.map((id) => rows.find((row) => row.sessionId === id));
});

export async function addSignInMail(db: Db, mail: Insertable<Tables['signInMails']>): Promise<void> {
  await db.insertInto('signInMails').values(mail).execute();
}

/** Deletes an unexpired mail and gives its address. Of two simultaneous callers, one gets it. */
export async function spendSignInMail(db: Db, tokenHash: string, now: Date): Promise<string | undefined> {
  const spent = await db
    .deleteFrom('signInMails')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .returning('email')
    .executeTakeFirst();
  return spent?.email;
}

/** Counts a try against each of an address's mails that has tries left, and gives those mails. */
export function countCodeTry(
  db: Db,
  email: string,
  maxTries: number,
): Promise<{ tokenHash: string; codeHash: string }[]> {
  return db
    .updateTable('signInMails')
    .set({ tries: sql`tries + 1` })
    .where('email', '=', email)
    .where('tries', '<', maxTries)
    .returning(['tokenHash', 'codeHash'])
    .execute();
}

export async function deleteExpiredSignInMails(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('signInMails').where('expiresAt', '<=', now).execute();
}

/** Gives false for a nonce that was spent before. Of two simultaneous callers, one gets true. */
export async function spendNonce(db: Db, nonce: Tables['spentNonces']): Promise<boolean> {
  const added = await db
    .insertInto('spentNonces')
    .values(nonce)
    .onConflict((conflict) => conflict.doNothing())
    .returning('hash')
    .execute();
  return added.length > 0;
}

export async function deleteUselessNonces(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('spentNonces').where('uselessAt', '<=', now).execute();
}
