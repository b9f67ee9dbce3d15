import { sql } from 'kysely';
import { blockedBetween } from './blocked';
import type { Db, Tables } from './db';
import type { User } from './tables/accounts';

type Guest = Tables['removedGuests'];

export async function listParticipantIds(db: Db, activityId: string): Promise<string[]> {
  const rows = await db.selectFrom('participations').select('userId').where('activityId', '=', activityId).execute();
  return rows.map((row) => row.userId);
}

export async function listJoinedIds(db: Db, userId: string): Promise<Set<string>> {
  const rows = await db.selectFrom('participations').select('activityId').where('userId', '=', userId).execute();
  return new Set(rows.map((row) => row.activityId));
}

/** Active participants with no block between them and the viewer, in order of joining. */
export function listParticipantsFor(
  db: Db,
  viewerId: string,
  activityId: string,
): Promise<Pick<User, 'id' | 'displayName' | 'photoId'>[]> {
  return db
    .selectFrom('participations')
    .innerJoin('users', 'users.id', 'participations.userId')
    .select(['users.id', 'displayName', 'photoId'])
    .where('activityId', '=', activityId)
    .where('status', '=', 'active')
    .where(({ not }) => not(blockedBetween(viewerId, sql.ref('users.id'))))
    .orderBy('joinedAt')
    .orderBy('users.id')
    .execute();
}

export async function insertParticipation(db: Db, participation: Tables['participations']): Promise<void> {
  await db.insertInto('participations').values(participation).execute();
}

/** False when there was none. */
export async function deleteParticipation(db: Db, { activityId, userId }: Guest): Promise<boolean> {
  const query = db.deleteFrom('participations').where('activityId', '=', activityId).where('userId', '=', userId);
  return (await query.returning('userId').executeTakeFirst()) !== undefined;
}

export async function insertRemovedGuest(db: Db, guest: Guest): Promise<void> {
  await db.insertInto('removedGuests').values(guest).execute();
}

export async function isRemovedGuest(db: Db, { activityId, userId }: Guest): Promise<boolean> {
  const query = db.selectFrom('removedGuests').where('activityId', '=', activityId).where('userId', '=', userId);
  return (await query.select('userId').executeTakeFirst()) !== undefined;
}

/** Oldest first. */
export function listRecentJoins(db: Db, userId: string, after: Date): Promise<Tables['recentJoins'][]> {
  const query = db.selectFrom('recentJoins').selectAll().where('userId', '=', userId);
  return query.where('joinedAt', '>', after).orderBy('joinedAt').execute();
}

export async function recordJoin(db: Db, join: Tables['recentJoins']): Promise<void> {
  await db
    .insertInto('recentJoins')
    .values(join)
    .onConflict((conflict) => conflict.columns(['userId', 'activityId']).doUpdateSet({ joinedAt: join.joinedAt }))
    .execute();
}

export async function deleteJoinsUpTo(db: Db, time: Date): Promise<void> {
  await db.deleteFrom('recentJoins').where('joinedAt', '<=', time).execute();
}
