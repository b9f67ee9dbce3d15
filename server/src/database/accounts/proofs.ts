import { sql, type Insertable } from 'kysely';
import type { Db, RowOf, Tables } from '../db';

export async function addSignInMail(db: Db, mail: Insertable<Tables['signInMails']>): Promise<void> {
  await db.insertInto('signInMails').values(mail).execute();
}

export function findSignInMail(db: Db, tokenHash: string, now: Date): Promise<{ email: string } | undefined> {
  return db
    .selectFrom('signInMails')
    .select('email')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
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

/** Counts a try against each of an address's unexpired mails that has tries left, and gives those mails. */
export function countCodeTry(
  db: Db,
  email: string,
  maxTries: number,
  now: Date,
): Promise<{ tokenHash: string; codeHash: string }[]> {
  return db
    .updateTable('signInMails')
    .set({ tries: sql`tries + 1` })
    .where('email', '=', email)
    .where('tries', '<', maxTries)
    .where('expiresAt', '>', now)
    .returning(['tokenHash', 'codeHash'])
    .execute();
}

export async function deleteExpiredSignInMails(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('signInMails').where('expiresAt', '<=', now).execute();
}

/** Gives false for a nonce that was spent before. Of two simultaneous callers, one gets true. */
export async function spendNonce(db: Db, nonce: RowOf<'spentNonces'>): Promise<boolean> {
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
