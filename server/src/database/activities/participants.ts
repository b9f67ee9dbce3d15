import { sql } from 'kysely';
import { blockedBetween } from '../safety/blocked';
import type { Db, Tables } from '../db';
import type { User } from '../tables/accounts';

type Guest = Tables['removedGuests'];

export async function listParticipantIds(db: Db, activityId: string): Promise<string[]> {
  const rows = await db.selectFrom('participations').select('userId').where('activityId', '=', activityId).execute();
  return rows.map((row) => row.userId);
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

export interface Departure {
  activityId: string;
  chatGroupId: string;
  /** As they were before, so the driver is among them. */
  participantIds: string[];
}

/** Gives the activities that the driver was in. */
export async function deleteParticipations(db: Db, activityIds: string[], userId: string): Promise<Departure[]> {
  const { rows } = await sql<Departure>`
    with gone as (
      delete from participations where activity_id = any (${activityIds}::text[]) and user_id = ${userId}
      returning activity_id
    )
    select activity_id, chat_group_id,
      to_json(array(select user_id from participations where activity_id = gone.activity_id)) as participant_ids
    from gone join activities on id = activity_id`.execute(db);
  return rows;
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
