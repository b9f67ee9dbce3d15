import type { Db } from '../db';

export async function queueActivity(db: Db, activityId: string): Promise<void> {
  await db.insertInto('planQueue').values({ activityId }).execute();
}
