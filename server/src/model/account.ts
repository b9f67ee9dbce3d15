import { fillPath, routes, type Access, type Me, type NameCard } from '@tds/contract';
import { findSessionUser } from '../database/sessions';
import type { User } from '../database/tables/accounts';
import { Refusal } from '../utils/refusal';
import type { World } from './world';

/** The signed-in caller, as stored when the request began. */
export interface Driver extends User {
  sessionId: string;
}

export function isModerator(world: World, user: User): boolean {
  return user.email !== null && world.settings.MODERATOR_EMAILS.includes(user.email);
}

export function isProfileComplete(user: Pick<User, 'displayName' | 'interests'>): boolean {
  return user.displayName !== '' && user.interests.length > 0;
}

export function nameCard(world: World, user: Pick<User, 'id' | 'displayName' | 'photoId'>): NameCard {
  const photoUrl = user.photoId && world.origin() + fillPath(routes.getPhoto.path, { id: user.photoId });
  return { id: user.id, displayName: user.displayName, photoUrl };
}

export function hasVisibilityLapsed(world: World, user: User): boolean {
  return user.visibleUntil !== null && user.visibleUntil <= world.now();
}

export function describeMe(world: World, user: User): Me {
  const lapsed = hasVisibilityLapsed(world, user);
  return {
    ...user,
    ...nameCard(world, user),
    visibility: lapsed ? 'hidden' : user.visibility,
    visibleUntil: lapsed ? null : (user.visibleUntil?.toISOString() ?? null),
    role: isModerator(world, user) ? 'moderator' : 'driver',
    profileComplete: isProfileComplete(user),
    createdAt: user.createdAt.toISOString(),
  };
}

export async function admit(world: World, sessionId: string, access: Exclude<Access, 'public'>): Promise<Driver> {
  const user = await findSessionUser(world.db, sessionId);
  if (!user || user.status === 'deleting') throw new Refusal('not_signed_in');
  if (access !== 'account' && user.status === 'suspended') throw new Refusal('suspended');
  if (access === 'driver' && !isProfileComplete(user)) throw new Refusal('profile_incomplete');
  if (access === 'moderator' && !isModerator(world, user)) throw new Refusal('not_moderator');
  return { ...user, sessionId };
}
