import { MAX_OPEN_ACTIVITIES, type ActivityDetail, type NewActivity } from '@tds/contract';
import {
  countOpenActivities,
  findPublishedId,
  insertActivity,
  insertWithdrawal,
  isWithdrawn,
  lockActiveDriver,
  lockActivity,
} from '../../database/activities/activities';
import { insertParticipation } from '../../database/activities/participants';
import { listInvitees, saveStandings } from '../../database/activities/standings';
import { timeZoneAt } from '../../places';
import { Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import type { Driver } from '../accounts/account';
import { openGroupChat } from '../chat/membership';
import { notePublication } from '../plans/publications';
import { assertDecent } from '../safety/decency';
import { transaction, type World } from '../world';
import { visibleActivity } from './access';
import { cancelAsHost } from './closing';
import { openActivity } from './detail';
import { invite } from './invitations';
import { labelOf } from './label';
import { isOpen, resolveStart, scheduleFor } from './schedule';
import { canHostInstead } from './shape';

async function createActivity(world: World, host: Driver, draft: NewActivity): Promise<string> {
  const { clientId, title, description = '', placeLabel, category, cap, audience, meetingNote } = draft;
  assertDecent({ title, description, placeLabel });
  const now = world.now();
  const pin = { lat: draft.lat, lng: draft.lng };
  const zone = timeZoneAt(pin);
  const schedule = scheduleFor(resolveStart(draft.startAt, zone, now), draft.durationMin, zone);
  const open = await countOpenActivities(world.db, host.id, now);
  if (open >= MAX_OPEN_ACTIVITIES) throw new Refusal('too_many_activities');
  const id = newId();
  await insertActivity(world.db, {
    ...{ id, clientId, title, description, category, cap, audience, meetingNote },
    ...pin,
    ...schedule,
    ...(await labelOf(world, pin, placeLabel)),
    hostId: host.id,
    chatGroupId: await openGroupChat(world, host.id),
    createdAt: now,
  });
  await insertParticipation(world.db, { activityId: id, userId: host.id, joinedAt: now });
  await notePublication(world, id);
  return id;
}

/** A guest takes up a cancelled activity, with its audience unless they choose one, and its other guests are invited. */
async function hostInstead(world: World, host: Driver, draft: NewActivity, cancelledId: string): Promise<string> {
  const cancelled = await visibleActivity(world, host, cancelledId);
  if (!canHostInstead(cancelled)) throw new Refusal('cannot_host_instead');
  const id = await createActivity(world, host, { ...draft, audience: draft.audience ?? cancelled.audience });
  await saveStandings(world.db, cancelledId, [host.id], { hostedInstead: true });
  const guestIds = cancelled.participants.map((guest) => guest.id).filter((guestId) => guestId !== cancelled.hostId);
  const activity = { id, hostId: host.id };
  await invite(world, activity, host.id, await listInvitees(world.db, activity, host.id, guestIds));
  return id;
}

/** Makes a publish and the withdrawal of its `clientId` take turns. Gives the activity that the id has published. */
async function lockPublication(world: World, host: Driver, clientId?: string): Promise<string | undefined> {
  if (!(await lockActiveDriver(world.db, host.id))) throw new Refusal('not_signed_in');
  return clientId && findPublishedId(world.db, host.id, clientId);
}

/** A repeat of a `clientId` gives the first activity, even once its start has passed. */
export function publishActivity(world: World, host: Driver, draft: NewActivity): Promise<ActivityDetail> {
  const { clientId, fromActivityId } = draft;
  return transaction(world, async (world) => {
    const published = await lockPublication(world, host, clientId);
    if (published) return openActivity(world, host, published);
    if (clientId && (await isWithdrawn(world.db, { hostId: host.id, clientId })))
      throw new Refusal('publication_withdrawn');
    const id = await (fromActivityId
      ? hostInstead(world, host, draft, fromActivityId)
      : createActivity(world, host, draft));
    return openActivity(world, host, id);
  });
}

export async function openPublication(world: World, host: Driver, clientId: string): Promise<ActivityDetail> {
  const id = await findPublishedId(world.db, host.id, clientId);
  if (!id) throw new Refusal('not_found');
  return openActivity(world, host, id);
}

/** Whichever of the two arrives first, nothing stays public. */
export function withdrawPublication(world: World, host: Driver, clientId: string): Promise<void> {
  return transaction(world, async (world) => {
    const id = await lockPublication(world, host, clientId);
    const activity = id ? await lockActivity(world.db, id) : undefined;
    if (!activity) await insertWithdrawal(world.db, { hostId: host.id, clientId });
    else if (isOpen(activity, world.now())) await cancelAsHost(world, host, activity);
  });
}
