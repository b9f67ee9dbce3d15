import { exposureAt, MINUTE, routes, SAFEGUARD_CHANGES, type Exposure, type Me, type MeChanges } from '@tds/contract';
import { lockUser } from '../../database/accounts/users';
import type { User } from '../../database/tables/accounts';
import { invalidField } from '../../utils/refusal';
import { applySafeguards } from '../people/location';
import { assertDecent } from '../safety/decency';
import { withoutRemovedBio } from '../safety/removed-bios';
import { transaction, type World } from '../world';
import { changeUser, type Driver } from './account';

/** The end of the timer that is asked for: null for none, and undefined to leave it as it is. */
function timerOf({ visibleUntil, visibleForMin }: MeChanges, now: Date): Date | null | undefined {
  if (visibleForMin && visibleUntil) throw invalidField('visibleForMin', 'Give either minutes or a time, not both');
  if (visibleForMin) return new Date(now.getTime() + visibleForMin * MINUTE);
  if (!visibleUntil) return visibleUntil === null || visibleForMin === null ? null : undefined;
  if (new Date(visibleUntil) <= now) throw invalidField('visibleUntil', 'Choose a time in the future');
  return new Date(visibleUntil);
}

/** A timer outlasts a change between radius and all, and a new timer alone never revives a mode that has lapsed. */
function exposureAfter(user: User, changes: MeChanges, now: Date): Exposure<Date> {
  const current = exposureAt(user, now);
  const { visibility = current.visibility, hideOnDeparture = current.hideOnDeparture } = changes;
  const timer = timerOf(changes, now);
  return exposureAt(
    { visibility, hideOnDeparture, visibleUntil: timer === undefined ? current.visibleUntil : timer },
    now,
  );
}

/** True if none of the changes shows the driver to anybody new. */
function onlyProtects(user: User, changes: MeChanges, now: Date): boolean {
  const timer = timerOf(changes, now);
  const endsSooner = timer instanceof Date && (user.visibleUntil === null || timer <= user.visibleUntil);
  const protects: Partial<Record<string, boolean>> = {
    visibility: changes.visibility === 'hidden' || (changes.visibility === 'radius' && user.visibility !== 'hidden'),
    radiusKm: (changes.radiusKm ?? 0) <= user.radiusKm || user.visibility === 'all',
    visibleUntil: endsSooner,
    visibleForMin: endsSooner,
    hideOnDeparture: changes.hideOnDeparture,
    wideBlur: changes.wideBlur,
    hasPrivatePlaces: changes.hasPrivatePlaces,
    privatePlaceAdded: changes.privatePlaceAdded,
  };
  const fields = Object.keys(changes);
  return fields.length > 0 && fields.every((field) => protects[field]);
}

/** Hiding is never refused. It cannot be looped, since becoming visible in between is counted. */
export async function countChange(world: World, driver: Driver, changes: MeChanges): Promise<void> {
  if (changes.visibility === 'hidden' && driver.visibility !== 'hidden') return;
  await world.limit(onlyProtects(driver, changes, world.now()) ? SAFEGUARD_CHANGES : routes.updateMe.rate, driver.id);
}

export async function changeMe(world: World, driver: Pick<Driver, 'id'>, changes: MeChanges): Promise<Me> {
  const { displayName, interests, truckType, radiusKm, units, mailNotices, notifications } = changes;
  return transaction(world, async (world) => {
    const user = await lockUser(world.db, driver.id);
    const { bio } = await withoutRemovedBio(world, user.id, changes);
    assertDecent({ displayName, bio });
    const safeguards = { ...exposureAfter(user, changes, world.now()), wideBlur: changes.wideBlur ?? user.wideBlur };
    await applySafeguards(world, user, safeguards);
    return changeUser(world, user.id, {
      ...safeguards,
      displayName,
      bio,
      interests,
      truckType,
      radiusKm,
      units,
      mailNotices,
      hasPrivatePlaces: changes.privatePlaceAdded || changes.hasPrivatePlaces,
      privatePlacesAdded: user.privatePlacesAdded + (changes.privatePlaceAdded ? 1 : 0),
      notifyMessages: notifications?.messages,
      notifyFriends: notifications?.friends,
      notifyActivities: notifications?.activities,
    });
  });
}
