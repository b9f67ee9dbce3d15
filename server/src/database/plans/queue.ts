import { sql, type Insertable } from 'kysely';
import type { Db, Tables } from '../db';
import type { StoredActivity } from '../tables/activities';

export interface ChangedActivity extends Pick<
  StoredActivity,
  'id' | 'hostId' | 'lat' | 'lng' | 'firstDay' | 'lastDay'
> {
  changedAt: Date;
}

export async function queueActivity(db: Db, entry: Insertable<Tables['planQueue']>): Promise<void> {
  await db.insertInto('planQueue').values(entry).execute();
}

export async function anyQueued(db: Db): Promise<boolean> {
  return (await db.selectFrom('planQueue').select('id').limit(1).execute()).length > 0;
}

/** Until the transaction ends. Two matchers at once would not see each other's notices, and so could not merge them. */
export async function tryLockQueue(db: Db): Promise<boolean> {
  const { rows } = await sql`select where pg_try_advisory_xact_lock('plan_queue'::regclass::oid::bigint)`.execute(db);
  return rows.length > 0;
}

/** Takes the oldest entries. They come back if the transaction does not commit. */
export async function claimQueued(db: Db, most: number): Promise<ChangedActivity[]> {
  const { rows } = await sql<ChangedActivity>`
    with claimed as (
      delete from plan_queue
      where id = any (array(select id from plan_queue order by changed_at limit ${most}))
      returning activity_id, changed_at
    )
    select id, host_id, lat, lng, first_day, last_day, max(claimed.changed_at) as changed_at
    from claimed join activities on id = activity_id group by id order by changed_at, id`.execute(db);
  return rows;
}
