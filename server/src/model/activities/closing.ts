import { DAY, type ActivityDetail } from '@tds/contract';
import { deleteEmptyPastTiles, listOnlyOpenActivities, updateActivity } from '../../database/activities/activities';
import { deleteJoinsUpTo } from '../../database/activities/participants';
import { deleteLink } from '../../database/links/links';
import type { StoredActivity } from '../../database/tables/activities';
import { Refusal } from '../../utils/refusal';
import type { Driver } from '../accounts/account';
import { postSystemLine } from '../chat/messages';
import { CANCELLED_LINE } from '../notices/changes';
import { leaveNotice } from '../notices/notices';
import { transaction, type World } from '../world';
import { lockOwnActivity } from './access';
import { openActivity } from './detail';
import { announceChange } from './roster';
import { isOpen } from './schedule';
import { shapeNews } from './shape';

type Closing = Partial<Pick<StoredActivity, 'closedAs' | 'cancelReason' | 'cancelledByHost'>>;

/** The caller holds the activity's lock. Those who would still have come are left a notice. */
export async function closeActivity(world: World, activity: StoredActivity, closing: Closing): Promise<void> {
  const [now, activityId] = [world.now(), activity.id];
  const closed = await updateActivity(world.db, activityId, { ...closing, closedAt: now, listed: false });
  await deleteLink(world.db, { activityId });
  const news = closed.closedAs === 'cancelled' ? shapeNews(closed, now) : undefined;
  const { participantIds, askerIds } = await announceChange(world, activityId, news);
  const coming = [...participantIds, ...askerIds].filter((id) => id !== activity.hostId);
  if (isOpen(activity, now) && coming.length > 0)
    await leaveNotice(world, coming, { kind: 'activity_cancelled', activityId });
}

export async function cancelAsHost(
  world: World,
  host: Driver,
  activity: StoredActivity,
  cancelReason = '',
): Promise<void> {
  await closeActivity(world, activity, { closedAs: 'cancelled', cancelledByHost: true, cancelReason });
  await postSystemLine(world, activity.chatGroupId, host.id, CANCELLED_LINE);
}

/** Cancelling twice is not an error: the first answer may have been lost on a weak signal. */
export function cancelActivity(world: World, host: Driver, id: string, reason?: string): Promise<ActivityDetail> {
  return transaction(world, async (world) => {
    const activity = await lockOwnActivity(world, host, id);
    if (isOpen(activity, world.now())) await cancelAsHost(world, host, activity, reason);
    else if (activity.closedAs !== 'cancelled') throw new Refusal('activity_closed');
    return openActivity(world, host, id);
  });
}

/** Keeps the map's index to the open activities, and forgets what no limit or tally needs any more. */
export async function tidyActivities(world: World): Promise<void> {
  const now = world.now();
  await listOnlyOpenActivities(world.db, now);
  await deleteEmptyPastTiles(world.db, now);
  // A day later than the limit needs, so that a clock that is a day ahead does not lift it.
  await deleteJoinsUpTo(world.db, new Date(now.getTime() - 2 * DAY));
}
