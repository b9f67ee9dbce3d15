import { lockActivity, lockHostedActivities, lockJoinedActivities } from '../../database/activities/activities';
import { listParticipantIds } from '../../database/activities/participants';
import { clearAsksOf, listStandings, markKnownAtBlock, saveStandings } from '../../database/activities/standings';
import { deleteLink, deleteOwnLinkHeldBy } from '../../database/links/links';
import type { StoredActivity } from '../../database/tables/activities';
import { removeMember } from '../chat/membership';
import { transaction, type World } from '../world';
import { takeAskFromHost } from './asks';
import { closeActivity } from './closing';
import { revokeSharing } from './invitations';
import { dropGuest } from './roster';
import { isOpen } from './schedule';

// What a block, a suspension, a deletion and a moderator do to activities and links.

export function cancelHostedActivities(world: World, hostId: string): Promise<void> {
  return transaction(world, async (world) => {
    for (const activity of await lockHostedActivities(world.db, [hostId])) {
      if (isOpen(activity, world.now())) await closeActivity(world, activity, { closedAs: 'cancelled' });
    }
  });
}

/** Frees the driver's places in other drivers' activities, past ones included. Their asks and their own link end too. */
export function leaveAllActivities(world: World, userId: string): Promise<void> {
  return transaction(world, async (world) => {
    await dropGuest(world, await lockJoinedActivities(world.db, userId), userId);
    for (const { activityId, hostId } of await clearAsksOf(world.db, userId))
      await takeAskFromHost(world, { id: activityId, hostId }, userId);
    await deleteLink(world.db, { ownerId: userId });
  });
}

/** Nothing here reaches a driver who has only asked, since that would tell them whose activity it is. */
async function shutOut(world: World, hosted: StoredActivity[], userId: string): Promise<void> {
  await dropGuest(world, hosted, userId);
  const open = new Map(hosted.filter((one) => isOpen(one, world.now())).map((one) => [one.id, one]));
  for (const { activityId, knowsHost, ask } of await listStandings(world.db, userId, [...open.keys()])) {
    await saveStandings(world.db, activityId, [userId], { invitedBy: null, ask: ask === 'waiting' ? 'unheard' : ask });
    if (ask === 'waiting') await takeAskFromHost(world, open.get(activityId)!, userId);
    if (knowsHost) await revokeSharing(world, activityId);
  }
}

/** Locks all that either hosts, so that a join racing a block is either refused or undone here. */
export function separateInActivities(world: World, aId: string, bId: string): Promise<void> {
  return transaction(world, async (world) => {
    const hosted = await lockHostedActivities(world.db, [aId, bId]);
    for (const [hostId, otherId] of [
      [aId, bId],
      [bId, aId],
    ] as const) {
      await shutOut(
        world,
        hosted.filter((activity) => activity.hostId === hostId),
        otherId,
      );
      await deleteOwnLinkHeldBy(world.db, hostId, otherId);
    }
    // Last, since a driver who could only see a public activity could not have had its link from the app.
    await markKnownAtBlock(world.db, aId, bId);
  });
}

/** The blocked driver's other accounts lose the pins that they know to be the blocker's. The blocker sees no change. */
export async function hideFromHeirs(world: World, blockerId: string, heirIds: string[]): Promise<void> {
  for (const heirId of heirIds) await markKnownAtBlock(world.db, blockerId, heirId);
}

/** A moderator's removal: nobody can open the activity or its chat again. */
export function removeActivity(world: World, id: string): Promise<void> {
  return transaction(world, async (world) => {
    const activity = await lockActivity(world.db, id);
    if (!activity || activity.closedAs === 'removed') return;
    await closeActivity(world, activity, { closedAs: 'removed' });
    for (const userId of await listParticipantIds(world.db, id))
      await removeMember(world, [activity.chatGroupId], userId);
  });
}
