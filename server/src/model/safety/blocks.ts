import { HOUR, type NamedDriver, type Rate } from '@tds/contract';
import { addBlock, deleteBlock, findBlockedBy } from '../../database/safety/blocks';
import { findReadersOf } from '../../database/safety/moderation';
import { invalidField, Refusal } from '../../utils/refusal';
import type { Driver } from '../accounts/account';
import { separateInActivities } from '../activities/departures';
import { severFriendship } from '../friends/friends';
import { describePeople, openPerson } from '../people/people';
import { transaction, type World } from '../world';
import { refreshMessagesBetween } from './transcripts';

const BLOCKS_PER_DRIVER: Rate = { name: 'blocks', count: 200, perMs: HOUR };

export async function listBlocked(world: World, driver: Driver): Promise<{ blocked: NamedDriver[] }> {
  return { blocked: await findBlockedBy(world.db, driver.id) };
}

export async function findOwnBlock(world: World, driver: Driver, userId: string): Promise<NamedDriver | undefined> {
  return (await findBlockedBy(world.db, driver.id)).find(({ id }) => id === userId);
}

/** A hidden driver may write in a group chat and leave. Their profile then closes, but their messages stay. */
async function readsMessagesOf(world: World, driver: Driver, userId: string): Promise<boolean> {
  const [shown] = await describePeople(world, driver, [userId]);
  return shown !== undefined && (await findReadersOf(world.db, userId, driver.id)).length > 0;
}

/** Blocking twice is not an error: the first answer may have been lost on a weak signal. */
export async function block(world: World, driver: Driver, userId: string): Promise<{ blocked: NamedDriver[] }> {
  if (userId === driver.id) throw invalidField('userId', 'You cannot block yourself');
  await world.limit(BLOCKS_PER_DRIVER, driver.id);
  if (!(await findOwnBlock(world, driver, userId))) {
    await openPerson(world, driver, userId).catch(async (error: unknown) => {
      if (!(error instanceof Refusal && (await readsMessagesOf(world, driver, userId)))) throw error;
    });
    await transaction(world, async (world) => {
      await addBlock(world.db, { blockerId: driver.id, blockedId: userId, createdAt: world.now() });
      await severFriendship(world, driver.id, userId);
      await separateInActivities(world, driver.id, userId);
      await refreshMessagesBetween(world, driver.id, userId);
    });
  }
  return listBlocked(world, driver);
}

/** Restores no friendship, request or place in an activity. */
export async function unblock(world: World, driver: Driver, userId: string): Promise<{ blocked: NamedDriver[] }> {
  if (await deleteBlock(world.db, driver.id, userId)) await refreshMessagesBetween(world, driver.id, userId);
  return listBlocked(world, driver);
}
