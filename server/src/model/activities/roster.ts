import type { NoticeKind } from '@tds/contract';
import { deleteParticipations, insertParticipation, listParticipantIds } from '../../database/activities/participants';
import type { StoredActivity } from '../../database/tables/activities';
import { addMember, removeMember } from '../chat/membership';
import { leaveNotice } from '../notices/notices';
import type { World } from '../world';

// The participants and the group chat's members change together. Callers hold the activity's lock.

/** Tells the participants' open screens. With `notice`, each guest is also left one. */
export async function announceChange(world: World, activity: StoredActivity, notice?: NoticeKind): Promise<void> {
  const ids = await listParticipantIds(world.db, activity.id);
  world.fanout.send(ids, 'activity:changed', { activityId: activity.id });
  const guests = ids.filter((id) => id !== activity.hostId);
  if (notice && guests.length > 0) await leaveNotice(world, guests, { kind: notice, activityId: activity.id });
}

export async function addParticipant(world: World, activity: StoredActivity, userId: string): Promise<void> {
  await insertParticipation(world.db, { activityId: activity.id, userId, joinedAt: world.now() });
  await addMember(world, activity.chatGroupId, userId);
  await announceChange(world, activity);
}

/** False when the driver was in none of the activities. */
export async function dropParticipant(world: World, activities: StoredActivity[], userId: string): Promise<boolean> {
  const activityIds = activities.map(({ id }) => id);
  const left = await deleteParticipations(world.db, activityIds, userId);
  if (left.length === 0) return false;
  const chatIds = left.map(({ chatGroupId }) => chatGroupId);
  await removeMember(world, chatIds, userId);
  for (const { activityId, participantIds } of left)
    world.fanout.send(participantIds, 'activity:changed', { activityId });
  return true;
}
