import {
  countDeparture,
  deleteMember,
  ensureConversation,
  insertMember,
  listAudience,
} from '../../database/conversations';
import type { Pair } from '../../database/friendships';
import { newId } from '../../utils/secrets';
import { transaction, type World } from '../world';

export async function addMember(world: World, conversationId: string, userId: string): Promise<void> {
  await insertMember(world.db, conversationId, userId);
  world.fanout.send(await listAudience(world.db, conversationId, userId), 'conversation:members', { conversationId });
}

/** Waits for a message that is being stored, so that none reaches the driver after this has returned. */
export function removeMember(world: World, conversationId: string, userId: string): Promise<void> {
  return transaction(world, async (world) => {
    await countDeparture(world.db, conversationId);
    const audience = await listAudience(world.db, conversationId, userId);
    await deleteMember(world.db, conversationId, userId);
    world.fanout.send(audience, 'conversation:members', { conversationId });
  });
}

export async function openGroupChat(world: World, hostId: string): Promise<string> {
  const id = await ensureConversation(world.db, newId());
  await addMember(world, id, hostId);
  return id;
}

/** Drivers who become friends again get their old conversation back. */
export async function openDirectChat(world: World, pair: Pair): Promise<void> {
  const conversationId = await ensureConversation(world.db, newId(), pair);
  const members = [pair.userA, pair.userB];
  for (const userId of members) await insertMember(world.db, conversationId, userId);
  world.fanout.send(members, 'conversation:members', { conversationId });
}
