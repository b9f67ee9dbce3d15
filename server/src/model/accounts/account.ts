import { fillPath, routes, type Me, type NameCard } from '@tds/contract';
import type { User } from '../../database/tables/accounts';
import type { World } from '../world';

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
