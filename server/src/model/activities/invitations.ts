import type { ActivityDetail } from '@tds/contract';
import { clearGuestsInvitations, listInvitees, saveStandings, type Invitee } from '../../database/activities/standings';
import { deleteLink } from '../../database/links/links';
import type { StoredActivity } from '../../database/tables/activities';
import { Refusal } from '../../utils/refusal';
import type { Driver } from '../accounts/account';
import { leaveNotice, withdrawNotice } from '../notices/notices';
import { transaction, type World } from '../world';
import { lockShareableActivity } from './access';
import { openActivity } from './detail';

/** Each gets one notice, however often they are invited. The inviter is not told who was left out. */
export async function invite(
  world: World,
  { id: activityId, hostId }: Pick<StoredActivity, 'id' | 'hostId'>,
  inviterId: string,
  invitees: Invitee[],
): Promise<void> {
  const welcome = invitees.filter(({ mayCome }) => mayCome);
  const newIds = welcome.filter(({ invitedBy }) => !invitedBy).map(({ id }) => id);
  const invitedBy = inviterId === hostId ? 'host' : 'guest';
  // The host's invitation takes the place of a guest's, since it lasts longer.
  const userIds = invitedBy === 'host' ? welcome.map(({ id }) => id) : newIds;
  await saveStandings(world.db, activityId, userIds, { knowsHost: true, invitedBy });
  if (newIds.length > 0)
    await leaveNotice(world, newIds, { kind: 'activity_invited', activityId, personId: inviterId });
}

export function inviteFriends(world: World, driver: Driver, id: string, userIds: string[]): Promise<ActivityDetail> {
  return transaction(world, async (world) => {
    const activity = await lockShareableActivity(world, driver, id);
    const friends = (await listInvitees(world.db, activity, driver.id, userIds)).filter(({ isFriend }) => isFriend);
    if (friends.length < new Set(userIds).size)
      throw new Refusal('not_friends', { message: 'You can only invite friends' });
    await invite(world, activity, driver.id, friends);
    return openActivity(world, driver, id);
  });
}

/** Ends every way in that the host did not pick: the link, and the invitations that guests sent. */
export async function revokeSharing(world: World, activityId: string): Promise<void> {
  await deleteLink(world.db, { activityId });
  const uninvited = await clearGuestsInvitations(world.db, activityId);
  if (uninvited.length > 0) await withdrawNotice(world, uninvited, { kind: 'activity_invited', activityId });
}
