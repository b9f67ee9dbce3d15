import { exposureAt, MINUTE, type Exposure, type Me, type MeChanges } from '@tds/contract';
import { lockUser } from '../../database/accounts/users';
import type { User } from '../../database/tables/accounts';
import { invalidField } from '../../utils/refusal';
import { applySafeguards } from '../people/location';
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

export async function changeMe(world: World, driver: Pick<Driver, 'id'>, changes: MeChanges): Promise<Me> {
  const { displayName, bio, interests, truckType, radiusKm, units, mailNotices, notifications } = changes;
  return transaction(world, async (world) => {
    const user = await lockUser(world.db, driver.id);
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
