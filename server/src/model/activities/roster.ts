import type { NoticeKind } from '@tds/contract';
import { deleteParticipation, insertParticipation, listParticipantIds } from '../../database/activity-participants';
import type { StoredActivity } from '../../database/tables/activities';
import { addMember, removeMember } from '../chat/membership';
import { leaveNotice } from '../notices';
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

/** False when the driver was not a participant. */
export async function dropParticipant(world: World, activity: StoredActivity, userId: string): Promise<boolean> {
  if (!(await deleteParticipation(world.db, { activityId: activity.id, userId }))) return false;
  await removeMember(world, activity.chatGroupId, userId);
  world.fanout.send([userId], 'activity:changed', { activityId: activity.id });
  await announceChange(world, activity);
  return true;
}
