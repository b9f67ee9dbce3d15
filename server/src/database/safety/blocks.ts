import type { NamedDriver } from '@tds/contract';
import type { Insertable } from 'kysely';
import type { Db, Tables } from '../db';

export async function addBlock(db: Db, block: Insertable<Tables['blocks']>): Promise<void> {
  await db
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Says whether there was one. */
export async function deleteBlock(db: Db, blockerId: string, blockedId: string): Promise<boolean> {
  const deleted = await db
    .deleteFrom('blocks')
    .where((where) => where.and({ blockerId, blockedId }))
    .returning('createdAt')
    .execute();
  return deleted.length > 0;
}

export function findBlockedBy(db: Db, blockerId: string): Promise<NamedDriver[]> {
  return db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'users.displayName'])
    .where('blockerId', '=', blockerId)
    .where('users.status', '!=', 'deleting')
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('users.id')
    .execute();
}
