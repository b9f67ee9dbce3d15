import {
  countDepartures,
  deleteMemberships,
  ensureConversation,
  insertMember,
  listAudiences,
  type Audience,
} from '../../database/chat/conversations';
import type { Pair } from '../../database/friends/friendships';
import { newId } from '../../utils/secrets';
import { transaction, type World } from '../world';

function announceMembers(world: World, audiences: Audience[]): void {
  for (const { conversationId, userIds } of audiences)
    world.fanout.send(userIds, 'conversation:members', { conversationId });
}

export async function addMember(world: World, conversationId: string, userId: string): Promise<void> {
  await insertMember(world.db, conversationId, userId);
  announceMembers(world, await listAudiences(world.db, [conversationId], userId));
}

/** Waits for a message that is being stored, so that none reaches the driver after this has returned. */
export function removeMember(world: World, conversationIds: string[], userId: string): Promise<void> {
  return transaction(world, async (world) => {
    await countDepartures(world.db, conversationIds);
    announceMembers(world, await listAudiences(world.db, conversationIds, userId));
    await deleteMemberships(world.db, conversationIds, userId);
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
  const userIds = [pair.userA, pair.userB];
  for (const userId of userIds) await insertMember(world.db, conversationId, userId);
  announceMembers(world, [{ conversationId, userIds }]);
}
