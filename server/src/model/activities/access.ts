import { mayShare } from '@tds/contract';
import { lockActivity } from '../../database/activities/activities';
import { saveStandings } from '../../database/activities/standings';
import { findActivityFor, isBlockedWithHost, type ViewedActivity } from '../../database/activities/viewed';
import { findLinkedActivity, insertHolder } from '../../database/links/links';
import { Refusal } from '../../utils/refusal';
import type { Driver } from '../accounts/account';
import type { World } from '../world';
import { assertOpen, isOpen } from './schedule';

export async function visibleActivity(world: World, viewer: Driver, id: string): Promise<ViewedActivity> {
  const activity = await findActivityFor(world.db, viewer.id, id);
  if (!activity) throw new Refusal('not_found');
  return activity;
}

/** Reads after locking, in a statement of its own, so that the count includes whoever held the lock before. */
export async function lockVisibleActivity(world: World, viewer: Driver, id: string): Promise<ViewedActivity> {
  await lockActivity(world.db, id);
  return visibleActivity(world, viewer, id);
}

export async function lockOwnActivity(world: World, host: Driver, id: string): Promise<ViewedActivity> {
  const activity = await lockVisibleActivity(world, host, id);
  if (!activity.hosting) throw new Refusal('not_host');
  return activity;
}

export async function lockShareableActivity(world: World, driver: Driver, id: string): Promise<ViewedActivity> {
  const activity = await lockVisibleActivity(world, driver, id);
  if (!mayShare(activity)) throw new Refusal('not_host');
  assertOpen(activity, world.now());
  return activity;
}

/**
 * Lets the viewer see the activity as the host's friends do, until the key is revoked. Gives nothing if the key does
 * not work, or not for them.
 */
export async function lockActivityByKey(
  world: World,
  viewer: Driver,
  id: string,
  key: string,
): Promise<ViewedActivity | undefined> {
  await lockActivity(world.db, id);
  const linked = await findLinkedActivity(world.db, key);
  if (linked?.id !== id || !isOpen(linked, world.now())) return undefined;
  if (await isBlockedWithHost(world.db, viewer.id, id)) return undefined;
  await insertHolder(world.db, key, viewer.id);
  await saveStandings(world.db, id, [viewer.id], { knowsHost: true });
  const activity = await visibleActivity(world, viewer, id);
  if (activity.asked) world.fanout.send([viewer.id], 'activity:changed', { activityId: id });
  return activity.removed ? undefined : activity;
}
