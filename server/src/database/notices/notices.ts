import { NOTICES_SHOWN, type NoticeKind, type SeenNotice } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import { isOpenAt, maySee, maySeeHost } from '../activities/sight';
import type { Db } from '../db';
import { hiddenFromPlanner } from '../engine/prepared';
import { sharedRead } from '../engine/shared-reads';
import { blockedBetween, blockedWith } from '../safety/blocked';
import type { StoredActivity } from '../tables/activities';
import type { NoticeRow } from '../tables/chat';

export interface NamedNotice extends NoticeRow {
  displayName: string | null;
  photoId: string | null;
  activityRemoved: boolean | null;
}

export type NoticeKey = Pick<NoticeRow, 'kind'> & Partial<Pick<NoticeRow, 'activityId' | 'personId'>>;

export const NOTICE_TABLES = [sql`notices`, sql`plan_notices`];
/** Unread, these keep their place in the list whatever comes after them, the first above all. */
export const KEPT_IN_LIST: NoticeKind[] = ['activity_cancelled', 'activity_changed'];

const COLUMNS = sql`id, user_id, kind, activity_id, person_id, read, created_at, merged_into, revision, turn, details,
  as_stranger, mail_at, mail_by, mailed`;
const isOnPlan = (kind: NoticeKind): boolean => kind === 'activity_on_plan';
const tableOf = (kind: NoticeKind) => (isOnPlan(kind) ? 'planNotices' : 'notices');

/** Of a notice `n`: its person may have hidden since, and then only friends and those whom they are asking see a photo. */
const IS_STILL_KNOWN = sql`(n.kind = 'friend_request' or exists (select from friendships
  where user_a = least(n.user_id, n.person_id) and user_b = greatest(n.user_id, n.person_id)))`;

/**
 * Leaves out of `found` what concerns a blocked, suspended or deleted driver. Of an activity that a moderator removed,
 * only the news of that is left.
 */
function shown(
  found: RawBuilder<unknown>,
  isBlocked: (driverId: RawBuilder<unknown>) => RawBuilder<unknown>,
): RawBuilder<NamedNotice> {
  return sql`
    with n as (${found})
    select n.*, person.display_name, case when photo_id is not null and ${IS_STILL_KNOWN} then photo_id end as photo_id,
      a.closed_as = 'removed' as activity_removed
    from n
    left join lateral (select display_name, photo_id, status from users where id = n.person_id offset 0) person on true
    left join lateral (select host_id, closed_as from activities where id = n.activity_id offset 0) a on true
    where (n.person_id is null or (person.status = 'active' and not ${isBlocked(sql`n.person_id`)}))
      and (a.host_id is null or n.as_stranger or not ${isBlocked(sql`a.host_id`)})
      and (a.closed_as is distinct from 'removed' or n.kind in ('activity_cancelled', 'content_removed'))
    order by n.created_at desc, n.turn desc, n.id`;
}

async function shownToReaders(db: Db, found: RawBuilder<unknown>): Promise<NamedNotice[]> {
  return (await shown(found, (id) => blockedBetween(sql`n.user_id`, id)).execute(db)).rows;
}

/** A find on a plan stands only while its activity is on, and the driver may see it. */
async function withoutLostFinds(db: Db, userId: string, notices: NamedNotice[]): Promise<NamedNotice[]> {
  const ids = notices.filter(({ planId }) => planId).map(({ activityId }) => activityId);
  if (ids.length === 0) return notices;
  const { rows } = await sql<{ id: string }>`select id from activities
    where id = any (${hiddenFromPlanner(ids, 'text[]')}) and closed_as is null and ${maySee(userId)}`.execute(db);
  return notices.filter(({ planId, activityId }) => !planId || rows.some(({ id }) => id === activityId));
}

const readListed = sharedRead<{ userId: string }, NamedNotice>({ userId: 'text' }, ({ userId }) => {
  const latest = sql`order by created_at desc, turn desc limit ${sql.lit(NOTICES_SHOWN)}`;
  const own = sql`select ${COLUMNS}, null as plan_id from notices where user_id = ${userId}`;
  const kept = KEPT_IN_LIST.map((kind) => sql`(${own} and not read and kind = ${sql.lit(kind)} ${latest})`);
  const found = sql`(${own} ${latest}) union ${sql.join(kept, sql` union `)}
    union all (select ${COLUMNS}, plan_id from plan_notices where user_id = ${userId} ${latest})`;
  return shown(found, (id) => sql`${id} in ${blockedWith(userId)}`);
});

/** Newest first: the latest, and the unread ones that must not be pushed out. */
export async function listNotices(db: Db, userId: string): Promise<NamedNotice[]> {
  return withoutLostFinds(db, userId, await readListed(db, { userId }));
}

/** They stay locked, so that a driver who reads one meanwhile has either read it before a merge or not at all. */
export function lockUnreadNotices(db: Db, userIds: string[], key: NoticeKey): Promise<NoticeRow[]> {
  return db
    .selectFrom(tableOf(key.kind))
    .selectAll()
    .where(sql<boolean>`user_id = any (${userIds}::text[]) and not read`)
    .where((eb) => eb.and(key))
    .orderBy('userId')
    .orderBy('revision', 'desc')
    .forUpdate()
    .execute();
}

/** Adds or replaces rows of one kind, and gives back those that their readers may see. */
export async function saveNotices(db: Db, kind: NoticeKind, rows: NoticeRow[]): Promise<NamedNotice[]> {
  if (rows.length === 0) return [];
  const table = sql.table(tableOf(kind));
  const turn = sql`(select coalesce(max(turn) + 1, 0) from ${table} where user_id = "userId" and created_at = "createdAt")`;
  const values = sql`id, "userId", kind, "activityId", "personId", false, "createdAt", "mergedInto", revision, ${turn},
    details, "asStranger", "mailAt", "mailBy", false`;
  const given = sql`jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) as given(id text, "userId" text, kind text,
    "activityId" text, "personId" text, "planId" text, "createdAt" timestamptz, "mergedInto" text, revision int,
    details jsonb, "asStranger" boolean, "mailAt" timestamptz, "mailBy" timestamptz)`;
  const saved = isOnPlan(kind)
    ? sql`insert into plan_notices (${COLUMNS}, plan_id) select ${values}, "planId" from ${given}
        where exists (select from plans where plans.id = "planId" for key share) on conflict do nothing`
    : sql`insert into notices (${COLUMNS}) select ${values} from ${given}
        on conflict (id) do update set (created_at, revision, turn, details, mail_at, mail_by) = (excluded.created_at,
          excluded.revision, excluded.turn, excluded.details, excluded.mail_at, excluded.mail_by)`;
  return shownToReaders(db, sql`${saved} returning *`);
}

/** Every row of the given notices that their readers may see. */
export function listMergedRows(db: Db, kind: NoticeKind, rows: NoticeRow[]): Promise<NamedNotice[]> {
  const [userIds, ids] = [rows.map(({ userId }) => userId), rows.map(({ id, mergedInto }) => mergedInto ?? id)];
  const standing = isOnPlan(kind)
    ? sql`and exists (select from activities where id = merged.activity_id and closed_as is null and ${maySee(sql`merged.user_id`)})`
    : sql``;
  const found = sql`select * from ${sql.table(tableOf(kind))} merged
    where user_id = any (${hiddenFromPlanner(userIds, 'text[]')}) and not read and coalesce(merged_into, id) = any (${hiddenFromPlanner(ids, 'text[]')}) ${standing}`;
  return shownToReaders(db, found);
}

type NoticedActivity = Pick<StoredActivity, 'title' | 'category' | 'startAt' | 'timeZone'> & { strangerIds: string[] };

/** `strangerIds` are those of the readers who may not see its host. */
export async function findNoticedActivity(db: Db, id: string, userIds: string[]): Promise<NoticedActivity | undefined> {
  const { rows } = await sql<NoticedActivity>`
    select title, category, start_at, time_zone, to_json(array(
      select reader from unnest(${hiddenFromPlanner(userIds, 'text[]')}) reader where not ${maySeeHost(sql`reader`)})) as stranger_ids
    from activities where id = ${id}`.execute(db);
  return rows[0];
}

type Start = Pick<StoredActivity, 'id' | 'startAt' | 'timeZone'>;

/** Of those activities that are still open, and that the driver may see. */
export async function listStarts(db: Db, userId: string, ids: string[], now: Date): Promise<Start[]> {
  const { rows } = await sql<Start>`select id, start_at, time_zone from activities
    where id = any (${hiddenFromPlanner(ids, 'text[]')}) and ${isOpenAt(now)} and ${maySee(userId)}`.execute(db);
  return rows;
}

/** Says whether any was unread. What has merged into a notice since it was seen stays unread. */
export async function markNoticesRead(db: Db, userId: string, seen?: SeenNotice[]): Promise<boolean> {
  const wasSeen = seen
    ? sql`exists (select from json_to_recordset(${JSON.stringify(seen)}::text::json) as seen(id text, revision int)
        where seen.id = coalesce(n.merged_into, n.id) and seen.revision >= n.revision)`
    : sql`true`;
  const [usual, onPlans] = NOTICE_TABLES.map(
    (table) => sql`update ${table} n set (read, mail_at, mail_by) = (true, null, null)
      where user_id = ${userId} and not read and ${wasSeen} returning 1`,
  );
  const { rows } = await sql`with usual as (${usual}), on_plans as (${onPlans})
    select from usual union all select from on_plans limit 1`.execute(db);
  return rows.length > 0;
}

/** Gives the drivers who had one. */
export async function deleteNotices(db: Db, userIds: string[], key: NoticeKey): Promise<string[]> {
  const deleted = await db
    .deleteFrom('notices')
    .where(sql<boolean>`user_id = any (${userIds}::text[])`)
    .where((eb) => eb.and(key))
    .returning('userId')
    .execute();
  return deleted.map(({ userId }) => userId);
}

export async function deleteNoticesBefore(db: Db, time: Date): Promise<void> {
  await db.deleteFrom('notices').where('createdAt', '<', time).execute();
}
