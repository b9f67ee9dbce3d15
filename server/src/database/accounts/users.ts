import type { PhotoSize } from '@tds/contract';
import { sql, type Updateable } from 'kysely';
import type { Db, Tables } from '../db';
import type { User } from '../tables/accounts';

/** Without an address, the account is always a new one. */
export function findOrCreateUser(db: Db, fresh: Pick<User, 'id' | 'email' | 'createdAt'>): Promise<User> {
  return db
    .insertInto('users')
    .values(fresh)
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: fresh.email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateUser(db: Db, id: string, changes: Updateable<Tables['users']>): Promise<User> {
  // Setting the id keeps the statement valid when nothing else changes.
  return db
    .updateTable('users')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function replacePhoto(db: Db, userId: string, photo?: Omit<Tables['photos'], 'userId'>): Promise<void> {
  await db.deleteFrom('photos').where('userId', '=', userId).execute();
  if (photo)
    await db
      .insertInto('photos')
      .values({ ...photo, userId })
      .execute();
}

export async function findPhoto(db: Db, id: string, size: PhotoSize): Promise<Uint8Array | undefined> {
  const row = await db.selectFrom('photos').select(size).where('id', '=', id).executeTakeFirst();
  return row?.[size];
}

export async function ping(db: Db): Promise<void> {
  await sql`select 1`.execute(db);
}
