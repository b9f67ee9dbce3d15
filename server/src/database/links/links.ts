import { sql } from 'kysely';
import type { Db } from '../db';
import { blockedBetween } from '../safety/blocked';
import type { User } from '../tables/accounts';
import type { StoredActivity } from '../tables/activities';

export type LinkTarget = { activityId: string } | { ownerId: string };

/** Gives the target's key, which is `newKey` unless it has one. */
export async function ensureLink(db: Db, target: LinkTarget, newKey: string): Promise<string> {
  const { key } = await db
    .insertInto('links')
    .values({ ...target, key: newKey })
    .onConflict((conflict) => conflict.column('ownerId' in target ? 'ownerId' : 'activityId').doUpdateSet(target))
    .returning('key')
    .executeTakeFirstOrThrow();
  return key;
}

export async function deleteLink(db: Db, target: LinkTarget): Promise<void> {
  await db
    .deleteFrom('links')
    .where(({ and }) => and(target))
    .execute();
}

export async function deleteOwnLinkHeldBy(db: Db, ownerId: string, holderId: string): Promise<void> {
  const held = db.selectFrom('linkHolders').select('linkHolders.key').where('userId', '=', holderId);
  await db.deleteFrom('links').where('ownerId', '=', ownerId).where('key', 'in', held).execute();
}

/** Does nothing for a link that has just been revoked. */
export async function insertHolder(db: Db, key: string, userId: string): Promise<void> {
  await sql`insert into link_holders (key, user_id) select key, ${userId} from links where key = ${key} for key share
    on conflict do nothing`.execute(db);
}

export function findLinkedActivity(db: Db, key: string): Promise<StoredActivity | undefined> {
  const query = db.selectFrom('links').innerJoin('activities', 'id', 'activityId').selectAll('activities');
  return query.where('key', '=', key).executeTakeFirst();
}

/** With a viewer, nothing across a block. */
export function findLinkOwner(
  db: Db,
  key: string,
  viewerId?: string,
): Promise<Pick<User, 'id' | 'displayName' | 'photoId'> | undefined> {
  return db
    .selectFrom('links')
    .innerJoin('users', 'id', 'ownerId')
    .select(['id', 'displayName', 'photoId'])
    .where('key', '=', key)
    .where('status', '=', 'active')
    .where(({ not, lit }) => (viewerId ? not(blockedBetween(viewerId, sql.ref('users.id'))) : lit(true)))
    .executeTakeFirst();
}
