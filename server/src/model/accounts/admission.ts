import { DAY, HOUR, isProfileComplete, SESSION_IDLE_DAYS, type Access } from '@tds/contract';
import { findSessionUser, markSessionUsed } from '../../database/accounts/sessions';
import { Refusal } from '../../utils/refusal';
import type { World } from '../world';
import { isModerator, type Driver } from './account';

/** A session's use is written down this often at most, so that a request is one read. */
const MARK_EVERY = 6 * HOUR;

/** A full disk refuses the write, and reads must go on. */
function markUsed(world: World, id: string): Promise<void> {
  return markSessionUsed(world.db, { id, now: world.now() }).catch((err: unknown) =>
    world.log.info({ err }, 'a session’s use was not recorded'),
  );
}

export async function admit(world: World, sessionId: string, access: Exclude<Access, 'public'>): Promise<Driver> {
  const driver = await findSessionUser(world.db, sessionId);
  if (!driver || driver.status === 'deleting') throw new Refusal('not_signed_in');
  const unusedFor = world.now().getTime() - driver.usedAt.getTime();
  if (unusedFor >= SESSION_IDLE_DAYS * DAY) throw new Refusal('not_signed_in');
  if (unusedFor >= MARK_EVERY) await markUsed(world, sessionId);
  if (access !== 'account' && driver.status === 'suspended') throw new Refusal('suspended');
  if (access === 'driver' && !isProfileComplete(driver)) throw new Refusal('profile_incomplete');
  if (access === 'moderator' && !isModerator(world, driver)) throw new Refusal('not_moderator');
  return driver;
}
