import { findRelatedIds } from '../../database/safety/deletions';
import { cancelHostedActivities, leaveAllActivities } from '../activities/departures';
import { cutCall } from '../calls/ending';
import { forgetLocation } from '../people/location';
import type { World } from '../world';

/** What a suspension and a deletion both do at once. */
export async function withdrawDriver(world: World, userId: string): Promise<void> {
  await cutCall(world, userId);
  await forgetLocation(world, userId);
  await cancelHostedActivities(world, userId);
  await leaveAllActivities(world, userId);
  world.fanout.send(await findRelatedIds(world.db, userId), 'relation:changed', { userId });
  world.fanout.disconnect(userId);
}
