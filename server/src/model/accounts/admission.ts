import type { Access } from '@tds/contract';
import { findSessionUser } from '../../database/accounts/sessions';
import { Refusal } from '../../utils/refusal';
import type { World } from '../world';
import { isModerator, isProfileComplete, type Driver } from './account';

export async function admit(world: World, sessionId: string, access: Exclude<Access, 'public'>): Promise<Driver> {
  const user = await findSessionUser(world.db, sessionId);
  if (!user || user.status === 'deleting') throw new Refusal('not_signed_in');
  if (access !== 'account' && user.status === 'suspended') throw new Refusal('suspended');
  if (access === 'driver' && !isProfileComplete(user)) throw new Refusal('profile_incomplete');
  if (access === 'moderator' && !isModerator(world, user)) throw new Refusal('not_moderator');
  return { ...user, sessionId };
}
