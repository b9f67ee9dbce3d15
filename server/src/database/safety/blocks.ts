import type { NamedDriver } from '@tds/contract';
import { sql, type Selectable } from 'kysely';
import type { Db, Tables } from '../db';
import { batchedByDriver } from '../engine/batched';

/** An identity that the two share is left out, or the blocker would inherit their own block. */
export async function addBlock(db: Db, block: Selectable<Tables['blocks']>): Promise<void> {
  const { blockerId, blockedId } = block;
  await db
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await sql`insert into blocked_identities (blocker_id, blocked_id, hash)
    select ${blockerId}, user_id, hash from identities
    where user_id = ${blockedId} and hash not in (select hash from identities where user_id = ${blockerId})
    on conflict do nothing`.execute(db);
}

/** Says whether there was one. What the driver inherited from accounts that are gone is lifted with it. */
export async function deleteBlock(db: Db, blockerId: string, blockedId: string): Promise<boolean> {
  const deleted = await db
    .deleteFrom('blocks')
    .where((where) => where.and({ blockerId, blockedId }))
    .returning('createdAt')
    .execute();
  if (deleted.length === 0) return false;
  const fromDeletedAccount = sql`not exists (select from users where id = blocked_id and status <> 'deleting')`;
  await sql`delete from blocked_identities where blocker_id = ${blockerId} and (blocked_id = ${blockedId}
    or ${fromDeletedAccount} and hash in (select hash from identities where user_id = ${blockedId}))`.execute(db);
  return true;
}

export function findBlock(db: Db, blockerId: string, blockedId: string): Promise<{ nameSeen: string } | undefined> {
  return db
    .selectFrom('blocks')
    .select('nameSeen')
    .where((where) => where.and({ blockerId, blockedId }))
    .executeTakeFirst();
}

const blocksMadeBy = batchedByDriver(
  (ids) => sql<NamedDriver & { userId: string }>`
    select blocker_id as user_id, blocked_id as id, name_seen as display_name from blocks
    where blocker_id = any (${ids}) and (select status from users where id = blocked_id) <> 'deleting'
    order by created_at desc, blocked_id`,
);

export async function findBlockedBy(db: Db, blockerId: string): Promise<NamedDriver[]> {
  return (await blocksMadeBy(db, blockerId)).map(({ id, displayName }) => ({ id, displayName }));
}

export async function findBlockersOf(db: Db, blockedId: string): Promise<string[]> {
  const rows = await db.selectFrom('blocks').select('blockerId').where('blockedId', '=', blockedId).execute();
  return rows.map(({ blockerId }) => blockerId);
}
