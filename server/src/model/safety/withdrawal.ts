import type { UserChanges } from '../../database/accounts/users';
import { findRelatedIds } from '../../database/safety/deletions';
import { changeUser } from '../accounts/account';
import { cancelHostedActivities, leaveAllActivities } from '../activities/departures';
import { cutCall } from '../calls/ending';
import { forgetLocation } from '../people/location';
import type { World } from '../world';
import { announceSightOf } from './announcing';
import { keepReportable } from './closed-chats';

/** What a suspension and a deletion both do at once. `changes` holds the new status. The caller holds the driver's lock. */
export async function withdrawDriver(world: World, userId: string, changes: UserChanges): Promise<void> {
  await keepReportable(world, userId);
  await announceSightOf(world, userId);
  await changeUser(world, userId, changes);
  await cutCall(world, userId);
  await forgetLocation(world, userId);
  await cancelHostedActivities(world, userId);
  await leaveAllActivities(world, userId);
  world.fanout.send(await findRelatedIds(world.db, userId), 'relation:changed', { userId });
  world.fanout.disconnect(userId);
}
