import type { Db, RowOf } from '../db';

export async function addRemovedBio(db: Db, bio: RowOf<'removedBios'>): Promise<void> {
  await db
    .insertInto('removedBios')
    .values(bio)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isRemovedBio(db: Db, bio: RowOf<'removedBios'>): Promise<boolean> {
  const found = db
    .selectFrom('removedBios')
    .select('hash')
    .where((where) => where.and(bio));
  return (await found.executeTakeFirst()) !== undefined;
}
