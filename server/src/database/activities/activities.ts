import { CATEGORIES, DAY } from '@tds/contract';
import { sql, type Insertable, type RawBuilder, type Updateable } from 'kysely';
import type { Db, RowOf, Tables } from '../db';
import type { StoredActivity } from '../tables/activities';
import { isOpenAt } from './sight';
import { TILE_SIDE } from './tallies';

type Publication = RowOf<'withdrawnPublications'>;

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

export async function insertWithdrawal(db: Db, publication: Publication): Promise<void> {
  await db
    .insertInto('withdrawnPublications')
    .values(publication)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isWithdrawn(db: Db, publication: Publication): Promise<boolean> {
  const query = db.selectFrom('withdrawnPublications').select('hostId');
  return (await query.where(({ and }) => and(publication)).executeTakeFirst()) !== undefined;
}

export async function countOpenActivities(db: Db, hostId: string, now: Date): Promise<number> {
  const { count } = await db
    .selectFrom('activities')
    .select(sql<number>`count(*)::int`.as('count'))
    .where('hostId', '=', hostId)
    .where(isOpenAt(now))
    .executeTakeFirstOrThrow();
  return count;
}

export async function insertActivity(db: Db, activity: Insertable<Tables['activities']>): Promise<void> {
  await db.insertInto('activities').values(activity).execute();
}

export function updateActivity(db: Db, id: string, changes: Updateable<Tables['activities']>): Promise<StoredActivity> {
  return db
    .updateTable('activities')
    .set({ ...changes, revision: sql`revision + 1` })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Goes both ways, since a clock that was ahead has taken open activities for ended. */
export async function listOnlyOpenActivities(db: Db, now: Date): Promise<void> {
  const batch = 10_000n;
  async function flip(wrong: RawBuilder<unknown>): Promise<void> {
    const { numAffectedRows } = await sql`update activities set listed = not listed where id = any (array(
      select id from activities where ${wrong} order by end_at limit ${sql.lit(batch)} for no key update skip locked
    ))`.execute(db);
    if (numAffectedRows === batch) await flip(wrong);
  }
  await flip(sql`not listed and ${isOpenAt(now)}`);
  await flip(sql`listed and end_at <= ${now}`);
}

export async function deleteEmptyPastTiles(db: Db, now: Date): Promise<void> {
  await sql`delete from activity_tiles where ctid = any (array(
    select ctid from activity_tiles where side = ${sql.lit(TILE_SIDE.byDay)} and category = any (${['', ...CATEGORIES]}::text[])
      and start_day < ${Math.floor(now.getTime() / DAY)} and count = 0 for update skip locked
  ))`.execute(db);
}
