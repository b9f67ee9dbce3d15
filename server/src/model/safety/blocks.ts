import type { NamedDriver } from '@tds/contract';
import { findLinkedUserIds } from '../../database/accounts/identities';
import { addBlock, deleteBlock, findBlock, findBlockedBy } from '../../database/safety/blocks';
import { invalidField } from '../../utils/refusal';
import type { Driver } from '../accounts/account';
import { hideFromHeirs, separateInActivities } from '../activities/departures';
import { severFriendship } from '../friends/friends';
import { transaction, type World } from '../world';
import { announceSightOf } from './announcing';
import { keepGroupReportable, keepReportable } from './closed-chats';
import { nameLastSeen } from './last-seen';

export async function listBlocked(world: World, driver: Driver): Promise<{ blocked: NamedDriver[] }> {
  return { blocked: await findBlockedBy(world.db, driver.id) };
}

async function announceBlock(world: World, blockerId: string, blockedId: string): Promise<void> {
  await announceSightOf(world, blockerId, await findLinkedUserIds(world.db, blockedId));
  await announceSightOf(world, blockedId, [blockerId]);
  world.fanout.send([blockerId], 'replica:changed', {});
}

/** Blocking twice is not an error: the first answer may have been lost on a weak signal. */
export async function block(world: World, driver: Driver, blockedId: string): Promise<{ blocked: NamedDriver[] }> {
  if (blockedId === driver.id) throw invalidField('userId', 'You cannot block yourself');
  return transaction(world, async (world) => {
    if (await findBlock(world.db, driver.id, blockedId)) return listBlocked(world, driver);
    const nameSeen = await nameLastSeen(world, driver, blockedId);
    // In one order, or two drivers who block each other at once would deadlock.
    for (const id of [driver.id, blockedId].sort()) {
      const readerId = id === blockedId ? driver.id : blockedId;
      await keepReportable(world, id, readerId);
      await keepGroupReportable(world, { hostId: id }, readerId);
    }
    await announceBlock(world, driver.id, blockedId);
    await addBlock(world.db, { blockerId: driver.id, blockedId, nameSeen, createdAt: world.now() });
    await severFriendship(world, driver.id, blockedId);
    await separateInActivities(world, driver.id, blockedId);
    const heirIds = (await findLinkedUserIds(world.db, blockedId)).filter((id) => id !== blockedId);
    await hideFromHeirs(world, driver.id, heirIds);
    return listBlocked(world, driver);
  });
}

/** Restores no friendship, request or place in an activity. */
export function unblock(world: World, driver: Driver, blockedId: string): Promise<{ blocked: NamedDriver[] }> {
  return transaction(world, async (world) => {
    if (await deleteBlock(world.db, driver.id, blockedId)) await announceBlock(world, driver.id, blockedId);
    return listBlocked(world, driver);
  });
}
