import type { NamedDriver } from '@tds/contract';
import { findLinkedUserIds } from '../../database/accounts/identities';
import { countReportedTargets } from '../../database/safety/queue';
import { isModerator, type Driver } from '../accounts/account';
import type { World } from '../world';
import { listBlocked } from './blocks';

/** `openReports` is a moderator's badge: the number of targets that wait for them. */
export async function heldSafety(
  world: World,
  driver: Driver,
): Promise<{ blocked: NamedDriver[]; openReports: number }> {
  const openReports = isModerator(world, driver)
    ? await countReportedTargets(world.db, await findLinkedUserIds(world.db, driver.id))
    : 0;
  return { ...(await listBlocked(world, driver)), openReports };
}
