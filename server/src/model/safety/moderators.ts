import { findLinkedUserIds } from '../../database/accounts/identities';
import { findActiveIdsByEmail } from '../../database/safety/moderation';
import { mailModerators } from '../notices/mailing';
import type { World } from '../world';

/** `others` may hear of a report about this author: a moderator never hears of one about any account of their own. */
async function moderatorsFor(world: World, authorId: string): Promise<{ all: string[]; others: string[] }> {
  const all = await findActiveIdsByEmail(world.db, world.settings.MODERATOR_EMAILS);
  const reported = await findLinkedUserIds(world.db, authorId);
  return { all, others: all.filter((id) => !reported.includes(id)) };
}

export async function alertModerators(world: World, authorId: string): Promise<void> {
  const { all, others } = await moderatorsFor(world, authorId);
  if (all.length > 0 && others.length === 0)
    world.log.warn('a moderator was reported, and no other moderator can rule on it: add one to MODERATOR_EMAILS');
  world.fanout.send(others, 'replica:changed', {});
  await mailModerators(world, others);
}

export async function announceRuling(world: World, authorId: string): Promise<void> {
  world.fanout.send((await moderatorsFor(world, authorId)).others, 'replica:changed', {});
}
