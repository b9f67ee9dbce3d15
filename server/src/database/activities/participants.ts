import { sql, type RawBuilder } from 'kysely';
import type { Db, RowOf } from '../db';
import { blockedFrom } from '../safety/blocked';
import { AWAITS_ANSWER } from './standings';

/** The drivers who have an activity under My activities. */
export interface Followers {
  participantIds: string[];
  askerIds: string[];
}

const IS_SHUT_OUT = sql`user_id in ${blockedFrom(sql.ref('activities.host_id'))}`;

/**
 * An account that inherits the host's block keeps its place, so that the host sees no change, but hears no more. A
 * blocked asker hears what any stranger does, unless they know the host and so have lost sight of it.
 */
const FOLLOWERS: RawBuilder<unknown> = sql`
  array(select user_id from participations where activity_id = activities.id and not ${IS_SHUT_OUT}) as participant_ids,
  array(select user_id from activity_standings where activity_id = activities.id and ${AWAITS_ANSWER}
    and not (knows_host and ${IS_SHUT_OUT})) as asker_ids`;

export async function findFollowers(db: Db, activityId: string): Promise<Followers> {
  const { rows } = await sql<Followers>`select ${FOLLOWERS} from activities where id = ${activityId}`.execute(db);
  return rows[0]!;
}

export async function listParticipantIds(db: Db, activityId: string): Promise<string[]> {
  const rows = await db.selectFrom('participations').select('userId').where('activityId', '=', activityId).execute();
  return rows.map((row) => row.userId);
}

export async function insertParticipation(db: Db, participation: RowOf<'participations'>): Promise<void> {
  await db.insertInto('participations').values(participation).execute();
}

/** The followers are as they were before, so the driver who left is among them. */
export interface Departure extends Followers {
  activityId: string;
  chatGroupId: string;
  listed: boolean;
}

/** Gives the activities that the driver was in. */
export async function deleteParticipations(db: Db, activityIds: string[], userId: string): Promise<Departure[]> {
  const { rows } = await sql<Departure>`
    with gone as (
      delete from participations where activity_id = any (${activityIds}::text[]) and user_id = ${userId}
      returning activity_id
    )
    select activity_id, chat_group_id, listed, ${FOLLOWERS} from gone join activities on id = activity_id`.execute(db);
  return rows;
}

/** False when they had been removed before. */
export async function insertRemovedGuest(db: Db, guest: RowOf<'removedGuests'>): Promise<boolean> {
  const query = db.insertInto('removedGuests').values(guest).returning('userId');
  return (await query.onConflict((conflict) => conflict.doNothing()).execute()).length > 0;
}

/** Oldest first. */
export function listRecentJoins(db: Db, userId: string, after: Date): Promise<RowOf<'recentJoins'>[]> {
  const query = db.selectFrom('recentJoins').selectAll().where('userId', '=', userId);
  return query.where('joinedAt', '>', after).orderBy('joinedAt').execute();
}

export async function recordJoin(db: Db, join: RowOf<'recentJoins'>): Promise<void> {
  await db
    .insertInto('recentJoins')
    .values(join)
    .onConflict((conflict) => conflict.columns(['userId', 'activityId']).doUpdateSet({ joinedAt: join.joinedAt }))
    .execute();
}

export async function deleteJoinsUpTo(db: Db, time: Date): Promise<void> {
  await db.deleteFrom('recentJoins').where('joinedAt', '<=', time).execute();
}
