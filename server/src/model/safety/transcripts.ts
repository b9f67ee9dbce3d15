import { findReadersOf, type Reader } from '../../database/safety/moderation';
import type { World } from '../world';

export function tellReaders(world: World, readers: Reader[]): void {
  for (const { userId, conversationId } of readers) world.fanout.send([userId], 'messages:changed', { conversationId });
}

/** Phones hold messages that they have fetched. Call this when a driver's become hidden or shown again, to all or to one. */
export async function refreshMessagesOf(world: World, senderId: string, readerId?: string): Promise<void> {
  tellReaders(world, await findReadersOf(world.db, senderId, readerId));
}

export async function refreshMessagesBetween(world: World, oneId: string, otherId: string): Promise<void> {
  await refreshMessagesOf(world, oneId, otherId);
  await refreshMessagesOf(world, otherId, oneId);
}
