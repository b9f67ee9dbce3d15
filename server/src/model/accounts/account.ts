import { isDeepStrictEqual } from 'node:util';
import { exposureAt, fillPath, isProfileComplete, routes, type Me, type NameCard } from '@tds/contract';
import { lockUser, updateUser, type UserChanges } from '../../database/accounts/users';
import { findOwnLocation } from '../../database/people/locations';
import { listProfileHolders } from '../../database/people/ties';
import type { User } from '../../database/tables/accounts';
import { transaction, type World } from '../world';

/** The signed-in caller, as stored when the request began. */
export interface Driver extends User {
  sessionId: string;
}

const SHOWN_TO_OTHERS = ['displayName', 'photoId', 'bio', 'interests', 'truckType'] as const;

export function isModerator(world: World, user: Pick<User, 'email'>): boolean {
  return user.email !== null && world.settings.MODERATOR_EMAILS.includes(user.email);
}

export function nameCard(world: World, user: Pick<User, 'id' | 'displayName' | 'photoId'>): NameCard {
  const photoUrl = user.photoId && world.origin() + fillPath(routes.getPhoto.path, { id: user.photoId });
  return { id: user.id, displayName: user.displayName, photoUrl };
}

/** Fields are named one by one, since no schema closes a push. */
export function describeMe(world: World, user: User, located: boolean): Me {
  const { visibility, visibleUntil, hideOnDeparture } = exposureAt(user, world.now());
  return {
    ...nameCard(world, user),
    revision: user.revision,
    email: user.email,
    bio: user.bio,
    interests: user.interests,
    truckType: user.truckType,
    visibility,
    radiusKm: user.radiusKm,
    visibleUntil: visibleUntil?.toISOString() ?? null,
    hideOnDeparture,
    located,
    wideBlur: user.wideBlur,
    hasPrivatePlaces: user.hasPrivatePlaces,
    privatePlacesAdded: user.privatePlacesAdded,
    units: user.units,
    mailNotices: user.mailNotices,
    notifications: { messages: user.notifyMessages, friends: user.notifyFriends, activities: user.notifyActivities },
    role: isModerator(world, user) ? 'moderator' : 'driver',
    status: user.status,
    profileComplete: isProfileComplete(user),
    createdAt: user.createdAt.toISOString(),
  };
}

export async function readMe(world: World, user: User): Promise<Me> {
  return describeMe(world, user, (await findOwnLocation(world.db, user.id, world.now())) !== undefined);
}

/**
 * The one way to change a driver. It raises their revision, and tells their devices and the phones that hold their
 * profile. Without `changes`, it announces what the transaction has changed by other means.
 */
export function changeUser(world: World, userId: string, changes: UserChanges = {}): Promise<Me> {
  return transaction(world, async (world) => {
    const before = await lockUser(world.db, userId);
    const after = await updateUser(world.db, userId, changes);
    const me = await readMe(world, after);
    world.fanout.send([userId], 'me:changed', me);
    if (SHOWN_TO_OTHERS.some((field) => !isDeepStrictEqual(before[field], after[field])))
      world.fanout.send(await listProfileHolders(world.db, userId, world.now()), 'replica:changed', {});
    return me;
  });
}
