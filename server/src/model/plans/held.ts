import type { Replica } from '@tds/contract';
import type { Driver } from '../accounts/account';
import type { World } from '../world';

export async function heldPlans(_world: World, _driver: Driver): Promise<Pick<Replica, 'plans'>> {
  return { plans: {} };
}
