import { DAY } from '@tds/contract';
import {
  lockActivity,
  lockHostedActivities,
  lockJoinedActivities,
  unlistEndedActivities,
  updateActivity,
} from '../../database/activities/activities';
import { deleteJoinsUpTo, listParticipantIds } from '../../database/activities/participants';
import type { StoredActivity } from '../../database/tables/activities';
import { removeMember } from '../chat/membership';
import { transaction, type World } from '../world';
import { announceChange, dropParticipant } from './roster';
import { isOpen } from './schedule';

/** The caller holds the activity's lock. Guests who would still have come are left a notice. */
export async function closeActivity(
  world: World,
  activity: StoredActivity,
  closedAs: NonNullable<StoredActivity['closedAs']>,
): Promise<void> {
  const now = world.now();
  await updateActivity(world.db, activity.id, { closedAs, closedAt: now, listed: false });
  await announceChange(world, activity, isOpen(activity, now) ? 'activity_cancelled' : undefined);
}

export function cancelHostedActivities(world: World, hostId: string): Promise<void> {
  return transaction(world, async (world) => {
    for (const activity of await lockHostedActivities(world.db, [hostId])) {
      if (isOpen(activity, world.now())) await closeActivity(world, activity, 'cancelled');
    }
  });
}

async function dropGuest(world: World, activities: StoredActivity[], userId: string): Promise<void> {
  const ofOthers = activities.filter(({ hostId }) => hostId !== userId);
  await dropParticipant(world, ofOthers, userId);
}

/** Frees the driver's places in other drivers' activities, past ones included. */
export function leaveAllActivities(world: World, userId: string): Promise<void> {
  return transaction(world, async (world) => dropGuest(world, await lockJoinedActivities(world.db, userId), userId));
}

/** Locks all that either hosts, so that a join racing a block is either refused or undone here. */
export function separateInActivities(world: World, aId: string, bId: string): Promise<void> {
  return transaction(world, async (world) => {
    const hosted = await lockHostedActivities(world.db, [aId, bId]);
    for (const guestId of [aId, bId]) await dropGuest(world, hosted, guestId);
  });
}

/** A moderator's removal: nobody can open the activity or its chat again. */
export function removeActivity(world: World, id: string): Promise<void> {
  return transaction(world, async (world) => {
    const activity = await lockActivity(world.db, id);
    if (!activity || activity.closedAs === 'removed') return;
    await closeActivity(world, activity, 'removed');
    for (const userId of await listParticipantIds(world.db, id))
      await removeMember(world, [activity.chatGroupId], userId);
  });
}

/** Housekeeping only: no answer depends on when this runs. */
export async function tidyActivities(world: World): Promise<void> {
  await unlistEndedActivities(world.db, world.now());
  await deleteJoinsUpTo(world.db, new Date(world.now().getTime() - DAY));
}
