import { queueActivity } from '../../database/plans/queue';
import { newId } from '../../utils/secrets';
import type { World } from '../world';

/**
 * Call it in the transaction that publishes or changes an activity. It reads no plan, so the request takes the same time
 * whoever is driving by. A job does the matching.
 */
export function notePublication(world: World, activityId: string): Promise<void> {
  return queueActivity(world.db, { id: newId(), activityId, changedAt: world.now() });
}
