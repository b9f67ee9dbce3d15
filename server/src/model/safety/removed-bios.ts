import { addRemovedBio, isRemovedBio } from '../../database/safety/removed-bios';
import { invalidField } from '../../utils/refusal';
import { digest } from '../../utils/secrets';
import type { World } from '../world';

export async function rememberRemovedBio(world: World, userId: string, bio: string): Promise<void> {
  if (bio) await addRemovedBio(world.db, { userId, hash: digest(bio) });
}

/** A form that was open during the removal sends the old bio along with the real change, which is still saved. */
export async function withoutRemovedBio<Changes extends { bio?: string }>(
  world: World,
  userId: string,
  changes: Changes,
): Promise<Changes> {
  const { bio, ...rest } = changes;
  if (!bio || !(await isRemovedBio(world.db, { userId, hash: digest(bio) }))) return changes;
  if (Object.keys(rest).length === 0) throw invalidField('bio', 'A moderator removed this bio. Write another');
  return rest as Changes;
}
