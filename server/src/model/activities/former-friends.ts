import { markKnownAsFriends } from '../../database/activities/standings';
import type { World } from '../world';

/** Each has seen who hosts the other's activities, which matters if a block follows. */
export function noteFriendshipEnded(world: World, aId: string, bId: string): Promise<void> {
  return markKnownAsFriends(world.db, aId, bId);
}
