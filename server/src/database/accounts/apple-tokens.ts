import type { Db, RowOf } from '../db';

type AppleToken = Omit<RowOf<'appleTokens'>, 'revokeAt'>;

export async function saveAppleToken(db: Db, token: AppleToken): Promise<void> {
  await db
    .insertInto('appleTokens')
    .values(token)
    .onConflict((conflict) => conflict.column('identityHash').doUpdateSet({ ...token, revokeAt: null }))
    .execute();
}

/** Hands a token that has not been revoked yet to the identity's present account, which keeps it. */
export async function moveAppleToken(db: Db, identityHash: string, userId: string): Promise<void> {
  await db
    .updateTable('appleTokens')
    .set({ userId, revokeAt: null })
    .where('identityHash', '=', identityHash)
    .execute();
}

export async function scheduleRevocation(db: Db, userId: string, revokeAt: Date): Promise<void> {
  await db.updateTable('appleTokens').set({ revokeAt }).where('userId', '=', userId).execute();
}

/** Gives one due token and puts it off until `retryAt`, so that no other process takes it meanwhile. */
export function claimDueRevocation(db: Db, now: Date, retryAt: Date): Promise<AppleToken | undefined> {
  const due = db
    .selectFrom('appleTokens')
    .select('identityHash')
    .where('revokeAt', '<=', now)
    .orderBy('revokeAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('appleTokens')
    .set({ revokeAt: retryAt })
    .where('identityHash', '=', due)
    .returning(['identityHash', 'userId', 'refreshToken'])
    .executeTakeFirst();
}

export async function deleteAppleToken(db: Db, token: AppleToken): Promise<void> {
  await db
    .deleteFrom('appleTokens')
    .where((where) => where.and(token))
    .execute();
}
