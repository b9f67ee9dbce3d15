import type { ActivityNews } from '@tds/contract';
import {
  deleteParticipations,
  findFollowers,
  insertParticipation,
  type Followers,
} from '../../database/activities/participants';
import { saveStandings } from '../../database/activities/standings';
import type { StoredActivity } from '../../database/tables/activities';
import { addMember, removeMember } from '../chat/membership';
import { notePublication } from '../plans/publications';
import type { World } from '../world';

// The participants and the group chat's members change together. Callers hold the activity's lock.

/** Tells the devices of all who follow the activity. Only participants get the `news`. */
export async function announceChange(world: World, activityId: string, news?: ActivityNews): Promise<Followers> {
  const followers = await findFollowers(world.db, activityId);
  world.fanout.send(followers.participantIds, 'activity:changed', { activityId, ...(news && { news }) });
  world.fanout.send(followers.askerIds, 'activity:changed', { activityId });
  await notePublication(world, activityId);
  return followers;
}

export async function addGuest(world: World, activity: StoredActivity, userId: string): Promise<void> {
  await insertParticipation(world.db, { activityId: activity.id, userId, joinedAt: world.now() });
  await saveStandings(world.db, activity.id, [userId], { knowsHost: true, hasJoined: true, ask: null });
  await addMember(world, activity.chatGroupId, userId);
  await announceChange(world, activity.id);
}

/** False when the driver was a guest in none of the activities. */
export async function dropGuest(world: World, activities: StoredActivity[], userId: string): Promise<boolean> {
  const activityIds = activities.filter(({ hostId }) => hostId !== userId).map(({ id }) => id);
  const left = await deleteParticipations(world.db, activityIds, userId);
  if (left.length === 0) return false;
  const chatIds = left.map(({ chatGroupId }) => chatGroupId);
  await removeMember(world, chatIds, userId);
  for (const { activityId, participantIds, askerIds, listed } of left) {
    world.fanout.send([...participantIds, ...askerIds], 'activity:changed', { activityId });
    if (listed) await notePublication(world, activityId);
  }
  return true;
}

/** As a list of those to tell, which is empty once the host's account is erased. */
export function hostOf({ hostId }: Pick<StoredActivity, 'hostId'>): string[] {
  return hostId ? [hostId] : [];
}
