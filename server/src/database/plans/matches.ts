import { MAX_PLAN_DAYS } from '@tds/contract';
import { sql } from 'kysely';
import { isOpenAt, maySee } from '../activities/sight';
import type { Db } from '../db';
import type { StoredPlan } from '../tables/plans';
import { squareAt } from './plans';
import type { ChangedActivity } from './queue';

/** Its path is left as JSON, since reading hundreds at once would hold up every request. */
export type NearPlan = Pick<StoredPlan, 'id' | 'userId'> & {
  path: string;
  /** Its driver hosts the activity, has joined it or is invited, so it is no find. */
  involved: boolean;
};

/**
 * The plans that cross the activity's square on its days, and whose drivers may see it. It is judged at the time of its
 * change, so that a process whose clock runs ahead does not take it for over.
 */
export async function findPlansNear(db: Db, activity: ChangedActivity): Promise<NearPlan[]> {
  const { id, firstDay, lastDay, changedAt } = activity;
  const { rows } = await sql<NearPlan>`select plans.id, plans.user_id, path::text,
      plans.user_id = host_id or exists (select from activity_standings where activity_id = activities.id
        and user_id = plans.user_id and (has_joined or invited_by is not null)) as involved
    from plans join users on users.id = plans.user_id, activities
    where squares @> ${[squareAt(activity)]}::int[]
      and plans.last_day between ${firstDay} and ${lastDay + MAX_PLAN_DAYS} and plans.first_day <= ${lastDay}
      and users.status = 'active'
      and activities.id = ${id} and ${isOpenAt(changedAt)} and ${maySee(sql.ref('plans.user_id'))}
    order by plans.id`.execute(db);
  return rows;
}

/** Pairs each plan with each activity, and gives the plans of the pairs that are new. A plan just erased is left out. */
export async function insertMatches(db: Db, planIds: string[], activityIds: string[]): Promise<Set<string>> {
  if (planIds.length === 0 || activityIds.length === 0) return new Set();
  const { rows } = await sql<{ planId: string }>`insert into plan_matches (plan_id, activity_id, listed)
    select kept.id, activity_id, true
    from (select id from plans where id = any (${planIds}::text[]) order by id for key share) kept,
      unnest(${activityIds}::text[]) activity_id
    on conflict do nothing returning plan_id`.execute(db);
  return new Set(rows.map(({ planId }) => planId));
}

/** Marks the activity as listed on just these plans, and gives the drivers for whom that is a change. */
export async function relistMatches(db: Db, activityId: string, planIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`update plan_matches set listed = not listed
    where activity_id = ${activityId} and listed <> (plan_id in (select unnest(${planIds}::text[])))
    returning (select user_id from plans where id = plan_id)`.execute(db);
  return rows.map(({ userId }) => userId);
}
