import { LIST_PAGE, type Replica } from '@tds/contract';
import type { Driver } from '../accounts/account';
import type { World } from '../world';
import { openActivity } from './detail';
import { myActivities } from './search';

export async function heldActivities(
  world: World,
  driver: Driver,
): Promise<Pick<Replica, 'activities' | 'moreActivities'>> {
  const activities: Replica['activities'] = {};
  for (const { id } of (await myActivities(world, driver)).slice(0, LIST_PAGE))
    activities[id] = { ...(await openActivity(world, driver, id)), distanceKm: null };
  return { activities, moreActivities: { nextCursor: null } };
}
