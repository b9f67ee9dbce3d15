import { LIST_PAGE, type Replica } from '@tds/contract';
import { listPlans } from '../../database/plans/plans';
import type { Driver } from '../accounts/account';
import type { World } from '../world';
import { withLists } from './lists';

export async function heldPlans(world: World, driver: Driver): Promise<Pick<Replica, 'plans'>> {
  const plans = await withLists(world, driver, await listPlans(world.db, driver.id, world.now()), LIST_PAGE);
  return { plans: Object.fromEntries(plans.map((plan) => [plan.id, plan])) };
}
