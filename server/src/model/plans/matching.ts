import { setImmediate } from 'node:timers/promises';
import { CORRIDOR_KM } from '@tds/contract';
import { findPlansNear, insertMatches, relistMatches, type NearPlan } from '../../database/plans/matches';
import { anyQueued, claimQueued, tryLockQueue, type ChangedActivity } from '../../database/plans/queue';
import { courseOf, passing } from '../../places/roads/course';
import { leavePlanNotices } from '../notices/notices';
import { transaction, type World } from '../world';

/** Few, since the embedded database serves nobody else during a transaction. */
const CLAIMED_AT_ONCE = 10;
/** A shutdown waits for the job's turn, so a long queue takes several. */
const CLAIMS_A_TURN = 100;

/** Requests get their turn between one plan and the next. */
async function plansPassing(world: World, activity: ChangedActivity): Promise<NearPlan[]> {
  const plans: NearPlan[] = [];
  for (const plan of await findPlansNear(world.db, activity)) {
    if (passing(courseOf(JSON.parse(plan.path)), activity, CORRIDOR_KM)) plans.push(plan);
    await setImmediate();
  }
  return plans;
}

/** Gives the drivers whose lists have changed. */
async function matchActivity(world: World, activity: ChangedActivity): Promise<string[]> {
  const plans = await plansPassing(world, activity);
  const planIds = plans.map(({ id }) => id);
  const newTo = await insertMatches(world.db, planIds, [activity.id]);
  const toTell = plans.filter(({ id, involved }) => newTo.has(id) && !involved);
  const readers = new Map(toTell.map(({ id, userId }) => [userId, { userId, planId: id }]));
  await leavePlanNotices(world, activity.id, [...readers.values()]);
  return [...plans.map(({ userId }) => userId), ...(await relistMatches(world.db, activity.id, planIds))];
}

/** False while another process is at it. */
async function matchSome(world: World): Promise<boolean> {
  if (!(await tryLockQueue(world.db))) return false;
  const userIds: string[][] = [];
  for (const activity of await claimQueued(world.db, CLAIMED_AT_ONCE))
    userIds.push(await matchActivity(world, activity));
  world.fanout.send([...new Set(userIds.flat())], 'replica:changed', {});
  return true;
}

/** An entry leaves the queue in the commit that stores its notices, so a crash neither loses nor repeats one. */
export async function matchPublications(world: World): Promise<void> {
  for (let claims = 0; claims < CLAIMS_A_TURN && (await anyQueued(world.db)); claims++)
    if (!(await transaction(world, matchSome))) return;
}
