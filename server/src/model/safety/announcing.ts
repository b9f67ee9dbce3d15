import { findHoldersOf, findReadersOf, type Reader } from '../../database/safety/holders';
import type { World } from '../world';

export function tellReaders(world: World, readers: Reader[]): void {
  for (const { userId, conversationId } of readers) world.fanout.send([userId], 'messages:changed', { conversationId });
}

/**
 * Tells the phones that hold something of a driver, or only those of `viewerIds`, to catch up. It reaches those who can see
 * the driver at this moment, so call it just before hiding the driver, and just after showing them again.
 */
export async function announceSightOf(world: World, driverId: string, viewerIds?: string[]): Promise<void> {
  tellReaders(world, await findReadersOf(world.db, driverId, viewerIds));
  world.fanout.send(await findHoldersOf(world.db, driverId, viewerIds), 'replica:changed', {});
}
