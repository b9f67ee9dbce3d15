import type { PhotoSize } from '@tds/contract';
import { sql } from 'kysely';
import type { Db, RowOf } from '../db';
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

/** Held until the transaction ends. Whatever changes a driver or their location takes this lock first. */
export function lockUser(db: Db, id: string): Promise<User> {
  return db.selectFrom('users').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow();
}

export type UserChanges = Partial<Omit<User, 'id' | 'revision'>>;

export function updateUser(db: Db, id: string, changes: UserChanges): Promise<User> {
  return db
    .updateTable('users')
    .set({ ...changes, revision: sql`revision + 1` })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function raiseRevisions(db: Db, ids: string[]): Promise<User[]> {
  return db
    .updateTable('users')
    .set({ revision: sql`revision + 1` })
    .where(sql<boolean>`id = any(${ids}::text[])`)
    .returningAll()
    .execute();
}

export async function replacePhoto(db: Db, userId: string, photo?: Omit<RowOf<'photos'>, 'userId'>): Promise<void> {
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
