import { LINK_PREFIX, type LinkPreview, type OpenedLink, type SharedLink } from '@tds/contract';
import { deleteLink, ensureLink, findLinkedActivity, findLinkOwner, type LinkTarget } from '../../database/links/links';
import { Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import type { Driver } from '../accounts/account';
import { lockActivityByKey, lockOwnActivity, lockShareableActivity } from '../activities/access';
import { openActivity } from '../activities/detail';
import { isOpen } from '../activities/schedule';
import { transaction, type World } from '../world';
import { driverForKey } from './drivers';

/** A key has 128 random bits. */
async function share(world: World, target: LinkTarget): Promise<SharedLink> {
  const key = await ensureLink(world.db, target, newId());
  return { key, url: world.origin() + LINK_PREFIX + key };
}

export function shareActivity(world: World, driver: Driver, activityId: string): Promise<SharedLink> {
  return transaction(world, async (world) => {
    await lockShareableActivity(world, driver, activityId);
    return share(world, { activityId });
  });
}

export function revokeActivityLink(world: World, host: Driver, activityId: string): Promise<void> {
  return transaction(world, async (world) => {
    await lockOwnActivity(world, host, activityId);
    await deleteLink(world.db, { activityId });
  });
}

export function shareMe(world: World, driver: Driver): Promise<SharedLink> {
  return share(world, { ownerId: driver.id });
}

export function revokeMyLink(world: World, driver: Driver): Promise<void> {
  return deleteLink(world.db, { ownerId: driver.id });
}

export async function previewLink(world: World, key: string): Promise<LinkPreview> {
  const activity = await findLinkedActivity(world.db, key);
  if (activity && isOpen(activity, world.now())) {
    const { id, title, category, startAt, timeZone } = activity;
    return { kind: 'activity', activityId: id, title, category, startAt: startAt.toISOString(), timeZone };
  }
  if (await findLinkOwner(world.db, key)) return { kind: 'driver' };
  throw new Refusal('not_found');
}

export function openLink(world: World, viewer: Driver, key: string): Promise<OpenedLink> {
  return transaction(world, async (world) => {
    const linked = await findLinkedActivity(world.db, key);
    if (!linked) return { driver: await driverForKey(world, viewer, key) };
    if (!(await lockActivityByKey(world, viewer, linked.id, key))) throw new Refusal('not_found');
    return { activity: await openActivity(world, viewer, linked.id) };
  });
}
