import { sql, type Insertable, type Selectable } from 'kysely';
import { blockedBetween } from '../safety/blocked';
import type { Db, Tables } from '../db';

export interface NamedNotice extends Selectable<Tables['notices']> {
  activityTitle: string | null;
  displayName: string | null;
  photoId: string | null;
}

/** Leaves out notices about a blocked, suspended or deleted driver, and the title of a removed activity. */
function shown(db: Db) {
  const reader = sql.ref('notices.user_id');
  return db
    .selectFrom('notices')
    .leftJoin('users as person', 'person.id', 'notices.personId')
    .leftJoin('activities', (join) =>
      join.onRef('activities.id', '=', 'notices.activityId').on('activities.closedAs', 'is distinct from', 'removed'),
    )
    .selectAll('notices')
    .select(['activities.title as activityTitle', 'person.displayName', 'person.photoId'])
    .where((eb) => eb('notices.personId', 'is', null).or('person.status', '=', 'active'))
    .where((eb) => eb.not(blockedBetween(reader, sql.ref('notices.person_id'))))
    .where((eb) => eb.not(blockedBetween(reader, sql.ref('activities.host_id'))));
}

/** Gives back those that their readers may see. */
export async function insertNotices(db: Db, notices: Insertable<Tables['notices']>[]): Promise<NamedNotice[]> {
  if (notices.length === 0) return [];
  const ids = notices.map(({ id }) => id);
  await db.insertInto('notices').values(notices).execute();
  return shown(db)
    .where('notices.id', '=', sql<string>`any(${ids}::text[])`)
    .execute();
}

export function listNotices(db: Db, userId: string, limit: number): Promise<NamedNotice[]> {
  return shown(db).where('notices.userId', '=', userId).orderBy('notices.createdAt', 'desc').limit(limit).execute();
}

export async function markNoticesRead(db: Db, userId: string): Promise<void> {
  await db.updateTable('notices').set({ read: true }).where('userId', '=', userId).where('read', '=', false).execute();
}

export async function deleteRequestNotice(db: Db, userId: string, personId: string): Promise<void> {
  await db
    .deleteFrom('notices')
    .where((eb) => eb.and({ userId, personId, kind: 'friend_request' }))
    .execute();
}

export async function deleteNoticesBefore(db: Db, time: Date): Promise<void> {
  await db.deleteFrom('notices').where('createdAt', '<', time).execute();
}
