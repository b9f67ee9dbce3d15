import { offsetMinutesAt, type Activity, type ActivityDetail } from '@tds/contract';
import { findActivityFor, lockActivity } from '../../database/activities/activities';
import { listParticipantsFor } from '../../database/activities/participants';
import type { ViewedActivity } from '../../database/tables/activities';
import { Refusal } from '../../utils/refusal';
import { nameCard, type Driver } from '../accounts/account';
import { distanceLabeller } from '../people/location';
import { findableAmong } from '../people/people';
import type { World } from '../world';
import { durationOf, stateAt } from './schedule';

/** Gives the one function that shapes an activity for this viewer. */
export async function activityDescriber(world: World, viewer: Driver): Promise<(row: ViewedActivity) => Activity> {
  const distanceTo = await distanceLabeller(world, viewer.id);
  const now = world.now();
  return (row) => ({
    id: row.id,
    title: row.title,
    description: row.description,
    category: row.category,
    lat: row.lat,
    lng: row.lng,
    placeLabel: row.placeLabel,
    timeZone: row.timeZone,
    startOffsetMin: offsetMinutesAt(row.startAt, row.timeZone),
    endOffsetMin: offsetMinutesAt(row.endAt, row.timeZone),
    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
    durationMin: durationOf(row),
    cap: row.cap,
    state: stateAt(row, now),
    participantCount: row.participantCount,
    joined: row.joined,
    hosting: row.hostId === viewer.id,
    distanceKm: distanceTo(row),
    revision: row.revision,
    audience: row.audience,
    asked: false,
  });
}

async function visibleActivity(world: World, viewer: Driver, id: string): Promise<ViewedActivity> {
  const activity = await findActivityFor(world.db, viewer.id, id);
  if (!activity) throw new Refusal('not_found');
  return activity;
}

/** Reads after locking, in a statement of its own, so that the count includes whoever held the lock before. */
export async function lockVisibleActivity(world: World, viewer: Driver, id: string): Promise<ViewedActivity> {
  await lockActivity(world.db, id);
  return visibleActivity(world, viewer, id);
}

export async function lockOwnActivity(world: World, host: Driver, id: string): Promise<ViewedActivity> {
  const activity = await lockVisibleActivity(world, host, id);
  if (activity.hostId !== host.id) throw new Refusal('not_host');
  return activity;
}

/** A name beside an exact pin says where someone will be, so outsiders get only the guests they could find anyway. */
export async function openActivity(world: World, viewer: Driver, id: string): Promise<ActivityDetail> {
  const activity = await visibleActivity(world, viewer, id);
  const everyone = (await listParticipantsFor(world.db, viewer.id, id)).map((user) => nameCard(world, user));
  const host = everyone.find((card) => card.id === activity.hostId) ?? null;
  const guests = everyone.filter((card) => card !== host);
  const guestIds = guests.map((guest) => guest.id);
  const named =
    activity.joined || guests.length === 0 ? new Set(guestIds) : await findableAmong(world, viewer, guestIds);
  const describe = await activityDescriber(world, viewer);
  return {
    ...describe(activity),
    host,
    removed: false,
    declined: false,
    canHostInstead: false,
    participants: [...(host ? [host] : []), ...guests.filter((guest) => named.has(guest.id))],
    ...(activity.joined && { chatGroupId: activity.chatGroupId }),
  };
}
