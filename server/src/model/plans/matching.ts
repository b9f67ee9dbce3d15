import { CORRIDOR_KM } from '@tds/contract';
import { findPlansNear, insertMatches, relistMatches } from '../../database/plans/matches';
import { anyQueued, claimQueued, type ChangedActivity } from '../../database/plans/queue';
import { courseOf, passing } from '../../places/roads/course';
import { leavePlanNotices } from '../notices/notices';
import { transaction, type World } from '../world';

/** Few, since the embedded database serves nobody else during a transaction. */
const CLAIMED_AT_ONCE = 10;
/** A shutdown waits for the job's turn, so a long queue takes several. */
const CLAIMS_A_TURN = 100;

/** Gives the drivers whose lists have changed. */
async function matchActivity(world: World, activity: ChangedActivity): Promise<string[]> {
  const near = await findPlansNear(world.db, activity);
  const plans = near.filter(({ path }) => passing(courseOf(path), activity, CORRIDOR_KM));
  const planIds = plans.map(({ id }) => id);
  const newTo = await insertMatches(world.db, planIds, [activity.id]);
  const toTell = plans.filter(({ id, userId }) => newTo.has(id) && userId !== activity.hostId);
  const readers = new Map(toTell.map(({ id, userId }) => [userId, { userId, planId: id }]));
  await leavePlanNotices(world, activity.id, [...readers.values()]);
  return [...plans.map(({ userId }) => userId), ...(await relistMatches(world.db, activity.id, planIds))];
}

async function matchSome(world: World): Promise<void> {
  const userIds: string[][] = [];
  for (const activity of await claimQueued(world.db, CLAIMED_AT_ONCE))
    userIds.push(await matchActivity(world, activity));
  world.fanout.send([...new Set(userIds.flat())], 'replica:changed', {});
}

/** An entry leaves the queue in the commit that stores its notices, so a crash neither loses nor repeats one. */
export async function matchPublications(world: World): Promise<void> {
  for (let claims = 0; claims < CLAIMS_A_TURN && (await anyQueued(world.db)); claims++)
    await transaction(world, matchSome);
}
