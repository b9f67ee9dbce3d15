import type { NamedDriver } from '@tds/contract';
import type { Db } from './db';

export async function findSuspensionKey(db: Db): Promise<string> {
  const { secret } = await db.selectFrom('suspensionKey').select('secret').executeTakeFirstOrThrow();
  return secret;
}

export async function addSuspension(db: Db, identityHash: string, userId: string): Promise<void> {
  await db
    .insertInto('suspensions')
    .values({ identityHash, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Points an identity's suspension at its present account. False when the identity has none. */
export async function moveSuspension(db: Db, identityHash: string, userId: string): Promise<boolean> {
  const moved = await db
    .updateTable('suspensions')
    .set({ userId })
    .where('identityHash', '=', identityHash)
    .returning('userId')
    .execute();
  return moved.length > 0;
}

export async function deleteSuspension(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('suspensions').where('userId', '=', userId).execute();
}

/** Gives false, and changes nothing, unless the driver is suspended. */
export async function reinstateUser(db: Db, id: string): Promise<boolean> {
  const changed = await db
    .updateTable('users')
    .set({ status: 'active' })
    .where('id', '=', id)
    .where('status', '=', 'suspended')
    .returning('id')
    .execute();
  return changed.length > 0;
}

export function findSuspended(db: Db): Promise<NamedDriver[]> {
  return db
    .selectFrom('suspensions')
    .innerJoin('users', 'users.id', 'suspensions.userId')
    .select(['users.id', 'users.displayName'])
    .where('users.status', '=', 'suspended')
    .orderBy('users.displayName')
    .execute();
}
