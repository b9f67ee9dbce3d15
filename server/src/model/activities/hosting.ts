import { MAX_OPEN_ACTIVITIES, type ActivityDetail, type ActivityFields, type Point } from '@tds/contract';
import {
  countOpenActivities,
  findPublishedId,
  insertActivity,
  lockActiveDriver,
  updateActivity,
} from '../../database/activities/activities';
import { insertParticipation } from '../../database/activities/participants';
import type { StoredActivity } from '../../database/tables/activities';
import { labelFor, timeZoneAt } from '../../places';
import { invalidField, Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import type { Driver } from '../accounts/account';
import { openGroupChat } from '../chat/membership';
import { transaction, type World } from '../world';
import { closeActivity } from './departures';
import { lockOwnActivity, openActivity } from './detail';
import { announceChange } from './roster';
import { durationOf, isOpen, resolveStart, scheduleFor } from './schedule';

type Draft = ActivityFields & { clientId?: string };

async function createActivity(world: World, host: Driver, draft: Draft): Promise<string> {
  const now = world.now();
  const pin = { lat: draft.lat, lng: draft.lng };
  const zone = timeZoneAt(pin);
  const schedule = scheduleFor(resolveStart(draft.startAt, zone, now), draft.durationMin, zone);
  const open = await countOpenActivities(world.db, host.id, now);
  if (open >= MAX_OPEN_ACTIVITIES) throw new Refusal('too_many_activities');
  const id = newId();
  await insertActivity(world.db, {
    ...pin,
    ...schedule,
    id,
    hostId: host.id,
    clientId: draft.clientId,
    title: draft.title,
    description: draft.description ?? '',
    category: draft.category,
    cap: draft.cap,
    placeLabel: draft.placeLabel || labelFor(pin),
    chatGroupId: await openGroupChat(world, host.id),
    createdAt: now,
  });
  await insertParticipation(world.db, { activityId: id, userId: host.id, joinedAt: now });
  return id;
}

/** A repeat of a `clientId` gives the first activity, even once its start has passed. */
export function publishActivity(world: World, host: Driver, draft: Draft): Promise<ActivityDetail> {
  return transaction(world, async (world) => {
    if (!(await lockActiveDriver(world.db, host.id))) throw new Refusal('not_signed_in');
    const published = draft.clientId && (await findPublishedId(world.db, host.id, draft.clientId));
    return openActivity(world, host, published || (await createActivity(world, host, draft)));
  });
}

/** The label follows the pin unless the host has written their own. An empty one hands it back to the pin. */
function labelAfterEdit(before: StoredActivity, pin: Point, given?: string): string {
  if (given !== undefined) return given || labelFor(pin);
  return before.placeLabel === labelFor(before) ? labelFor(pin) : before.placeLabel;
}

function whereAndWhen({ lat, lng, placeLabel, startAt, endAt }: StoredActivity): string {
  return JSON.stringify([lat, lng, placeLabel, startAt, endAt]);
}

export function editActivity(
  world: World,
  host: Driver,
  id: string,
  { startAt, durationMin, ...changes }: Partial<ActivityFields>,
): Promise<ActivityDetail> {
  return transaction(world, async (world) => {
    const before = await lockOwnActivity(world, host, id);
    const now = world.now();
    if (!isOpen(before, now)) throw new Refusal('activity_closed');
    if (changes.cap && changes.cap < before.participantCount) {
      const message = `${before.participantCount} drivers have already joined. Allow at least that many`;
      throw new Refusal('cap_below_count', { message, fields: { cap: message } });
    }
    const pin = { lat: changes.lat ?? before.lat, lng: changes.lng ?? before.lng };
    const zone = timeZoneAt(pin);
    const start = startAt === undefined ? before.startAt : resolveStart(startAt, zone, now, before.startAt);
    const schedule = scheduleFor(start, durationMin ?? durationOf(before), zone);
    if (schedule.endAt <= now) throw invalidField('durationMin', 'It would already be over. Choose a longer time');
    const edit = { ...changes, ...pin, ...schedule, placeLabel: labelAfterEdit(before, pin, changes.placeLabel) };
    await updateActivity(world.db, id, edit);
    const moved = whereAndWhen({ ...before, ...edit }) !== whereAndWhen(before);
    await announceChange(world, before, moved ? 'activity_changed' : undefined);
    return openActivity(world, host, id);
  });
}

/** Cancelling twice is not an error: the first answer may have been lost on a weak signal. */
export function cancelActivity(world: World, host: Driver, id: string): Promise<ActivityDetail> {
  return transaction(world, async (world) => {
    const activity = await lockOwnActivity(world, host, id);
    if (isOpen(activity, world.now())) await closeActivity(world, activity, 'cancelled');
    else if (activity.closedAs !== 'cancelled') throw new Refusal('activity_closed');
    return openActivity(world, host, id);
  });
}
