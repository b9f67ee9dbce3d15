import type { Activity, ActivityDetail } from '@tds/contract';
import type { ActivityCard } from '../../database/activities/cards';
import type { ViewedActivity } from '../../database/activities/viewed';
import type { Driver } from '../accounts/account';
import { distanceLabeller } from '../people/location';
import { findableAmong } from '../people/people';
import type { World } from '../world';
import { visibleActivity } from './access';
import { shapeActivity, shapeDetail } from './shape';

export async function describeCards(world: World, viewer: Driver, cards: ActivityCard[]): Promise<Activity[]> {
  if (cards.length === 0) return [];
  const [distanceTo, now] = [await distanceLabeller(world, viewer.id), world.now()];
  return cards.map((card) => shapeActivity(card, now, distanceTo(card)));
}

/** A name beside an exact pin says where someone will be, so outsiders get only the guests they could find anyway. */
export async function describeActivity(
  world: World,
  viewer: Driver,
  activity: ViewedActivity,
): Promise<ActivityDetail> {
  const onlooker = activity.sight === 'whole' && !activity.joined;
  const guestIds = activity.participants.map(({ id }) => id).filter((id) => id !== activity.hostId);
  const distanceTo = await distanceLabeller(world, viewer.id);
  return shapeDetail(world, activity, {
    distanceKm: distanceTo(activity),
    findable: onlooker ? await findableAmong(world, viewer, guestIds) : undefined,
  });
}

export async function openActivity(world: World, viewer: Driver, id: string): Promise<ActivityDetail> {
  return describeActivity(world, viewer, await visibleActivity(world, viewer, id));
}

/** For the moderators. The reporter may not know who the host is, and must not be told. */
export async function reportedActivity(
  world: World,
  reporter: Driver,
  id: string,
): Promise<Pick<ViewedActivity, 'hostId' | 'title' | 'description'>> {
  const { hostId, title, description } = await visibleActivity(world, reporter, id);
  return { hostId, title, description };
}
