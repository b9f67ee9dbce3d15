import { sql, type Insertable, type RawBuilder, type Updateable } from 'kysely';
import { blockedBetween } from '../safety/blocked';
import type { Db, Tables } from '../db';
import type { StoredActivity, ViewedActivity } from '../tables/activities';

/** The columns of a `ViewedActivity`, from a table called `activities`. */
export function viewedColumns(viewerId: string): RawBuilder<unknown> {
  return sql`activities.*,
    (select count(*)::int from participations where activity_id = activities.id) as participant_count,
    (select count(*) > 0 from participations where activity_id = activities.id and user_id = ${viewerId}) as joined`;
}

async function readViewed(db: Db, viewerId: string, condition: RawBuilder<unknown>): Promise<ViewedActivity[]> {
  const { rows } = await sql<ViewedActivity>`select ${viewedColumns(viewerId)} from activities
    where ${condition} and closed_as is distinct from 'removed' and not ${blockedBetween(viewerId, sql.ref('host_id'))}
    order by start_at, id`.execute(db);
  return rows;
}

/** Nothing for one that was removed, or when a block stands between the viewer and the host. */
export async function findActivityFor(db: Db, viewerId: string, id: string): Promise<ViewedActivity | undefined> {
  return (await readViewed(db, viewerId, sql`id = ${id}`))[0];
}

export function listJoinedActivities(db: Db, userId: string, endingAfter: Date): Promise<ViewedActivity[]> {
  const joined = sql`id in (select activity_id from participations where user_id = ${userId})`;
  return readViewed(db, userId, sql`${joined} and end_at > ${endingAfter}`);
}

/** Every change to an activity or its participants takes this lock. Taking them in order of id avoids deadlock. */
function locking(db: Db) {
  return db.selectFrom('activities').selectAll().orderBy('id').forNoKeyUpdate();
}

export function lockActivity(db: Db, id: string): Promise<StoredActivity | undefined> {
  return locking(db).where('id', '=', id).executeTakeFirst();
}

export function lockHostedActivities(db: Db, hostIds: string[]): Promise<StoredActivity[]> {
  return locking(db).where('hostId', 'in', hostIds).execute();
}

export function lockJoinedActivities(db: Db, userId: string): Promise<StoredActivity[]> {
  const joined = db.selectFrom('participations').select('activityId').where('userId', '=', userId);
  return locking(db).where('id', 'in', joined).execute();
}

/** Makes one driver's publishes and joins take turns, with each other and with a suspension or a deletion. */
export async function lockActiveDriver(db: Db, id: string): Promise<boolean> {
  const user = await db.selectFrom('users').select('status').where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
  return user?.status === 'active';
}

export async function findPublishedId(db: Db, hostId: string, clientId: string): Promise<string | undefined> {
  const query = db.selectFrom('activities').select('id').where('hostId', '=', hostId).where('clientId', '=', clientId);
  return (await query.executeTakeFirst())?.id;
}

export async function countOpenActivities(db: Db, hostId: string, now: Date): Promise<number> {
  const { count } = await db
    .selectFrom('activities')
    .select(sql<number>`count(*)::int`.as('count'))
    .where('hostId', '=', hostId)
    .where('closedAs', 'is', null)
    .where('endAt', '>', now)
    .executeTakeFirstOrThrow();
  return count;
}

export async function insertActivity(db: Db, activity: Insertable<Tables['activities']>): Promise<void> {
  await db.insertInto('activities').values(activity).execute();
}

export async function updateActivity(db: Db, id: string, changes: Updateable<Tables['activities']>): Promise<void> {
  await db.updateTable('activities').set(changes).where('id', '=', id).execute();
}

export async function unlistEndedActivities(db: Db, now: Date): Promise<void> {
  await sql`update activities set listed = false where id = any (array(
    select id from activities where listed and end_at <= ${now} order by end_at limit 10000 for no key update skip locked
  ))`.execute(db);
}
