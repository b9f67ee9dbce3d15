import { findLinkedUserIds } from '../../database/accounts/identities';
import { findActiveIdsByEmail } from '../../database/safety/moderation';
import { mailModerators } from '../notices/mailing';
import type { World } from '../world';

/** Those who may hear of a report about this author: a moderator never hears of one about any account of their own. */
async function moderatorsFor(world: World, authorId: string): Promise<string[]> {
  const all = await findActiveIdsByEmail(world.db, world.settings.MODERATOR_EMAILS);
  const reported = await findLinkedUserIds(world.db, authorId);
  return all.filter((id) => !reported.includes(id));
}

export async function alertModerators(world: World, authorId: string): Promise<void> {
  const moderatorIds = await moderatorsFor(world, authorId);
  if (moderatorIds.length === 0)
    world.log.warn('no moderator can rule on a new report: add an address to MODERATOR_EMAILS, and sign in with it');
  world.fanout.send(moderatorIds, 'replica:changed', {});
  await mailModerators(world, moderatorIds);
}

export async function announceRuling(world: World, authorId: string): Promise<void> {
  world.fanout.send(await moderatorsFor(world, authorId), 'replica:changed', {});
}
