import { MAX_ASKERS_SHOWN, type Sight } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { sharedRead } from '../engine/shared-reads';
import { blockedBetween, blockedWith, type Operand } from '../safety/blocked';
import type { User } from '../tables/accounts';
import type { Standing, StoredActivity } from '../tables/activities';
import { ownActivities, viewerColumns, type ActivityCard } from './cards';
import { sightOf } from './sight';

type Named = Pick<User, 'id' | 'displayName' | 'photoId'>;

/** All about an activity and one viewer, which is more than the viewer may be told. */
export interface ViewedActivity extends StoredActivity, ActivityCard {
  sight: Sight;
  removed: boolean;
  ask: Standing['ask'];
  hostedInstead: boolean | null;
  /** In order of joining or asking, without those who are not active or are hidden from the viewer by a block. */
  participants: Named[];
  askers: Named[];
}

/** `drivers` is a query for a `user_id` and the time to sort by, `since`. `offset 0` keeps the planner from reading all users. */
function named(viewerId: Operand<string>, drivers: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`to_json(array(
    select json_build_object('id', users.id, 'displayName', display_name, 'photoId', photo_id)
    from (${drivers}) drivers
    cross join lateral (select id, display_name, photo_id, status from users where id = drivers.user_id offset 0) users
    where status = 'active' and users.id not in ${blockedWith(viewerId)} order by since, users.id))`;
}

function viewed(viewerId: Operand<string>, source: RawBuilder<unknown>): RawBuilder<unknown> {
  const participants = sql`select user_id, joined_at as since from participations where activity_id = activities.id`;
  const askers = sql`select user_id, asked_at as since from activity_standings
    where activity_id = activities.id and ask = 'waiting' and host_id = ${viewerId}
    order by asked_at, user_id limit ${sql.lit(MAX_ASKERS_SHOWN)}`;
  return sql`select activities.*, ${viewerColumns(viewerId)}, ${sightOf(viewerId)} as sight, ask, hosted_instead,
      exists (select from removed_guests where activity_id = activities.id and user_id = ${viewerId}) as removed,
      ${named(viewerId, participants)} as participants, ${named(viewerId, askers)} as askers
    from ${source} activities left join activity_standings on activity_id = id and user_id = ${viewerId}`;
}

/** Nothing for one that the viewer may not see. */
export async function findActivityFor(db: Db, viewerId: string, id: string): Promise<ViewedActivity | undefined> {
  const { rows } = await sql<ViewedActivity>`${viewed(viewerId, sql`activities`)} where id = ${id}`.execute(db);
  return rows.find(({ sight }) => sight !== 'nothing');
}

/** The first page of My activities. */
export const listOwnActivities = sharedRead<
  { userId: string; now: Date; endingAfter: Date; size: number },
  ViewedActivity
>({ userId: 'text', now: 'timestamptz', endingAfter: 'timestamptz', size: 'int' }, ({ userId, ...page }) => {
  const { rows, order } = ownActivities(userId, page);
  return sql`${viewed(userId, sql`(${rows})`)} order by ${order}`;
});

export async function isBlockedWithHost(db: Db, userId: string, activityId: string): Promise<boolean> {
  const blocked = blockedBetween(userId, sql.ref('activities.host_id'));
  return (await sql`select id from activities where id = ${activityId} and ${blocked}`.execute(db)).rows.length > 0;
}
