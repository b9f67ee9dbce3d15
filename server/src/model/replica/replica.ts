import { changesSince, emptyReplica, isOpenState, type Replica, type ReplicaChanges } from '@tds/contract';
import { readMe, type Driver } from '../accounts/account';
import { heldActivities } from '../activities/held';
import { heldChats } from '../chat/held';
import { heldFriends } from '../friends/held';
import { latestNotices } from '../notices/notices';
import { heldPlans } from '../plans/held';
import { heldSafety } from '../safety/held';
import type { World } from '../world';

async function replicaOf(world: World, driver: Driver, openChatIds: string[]): Promise<Replica> {
  const me = await readMe(world, driver);
  if (me.status !== 'active' || !me.profileComplete) return emptyReplica(me);
  // Notices first, so that whatever one of them tells of is in the rest.
  const notices = await latestNotices(world, driver);
  const own = await heldActivities(world, driver);
  const groupIds = Object.values(own.activities).flatMap(({ state, chatGroupId }) =>
    chatGroupId && isOpenState(state) ? [chatGroupId] : [],
  );
  return {
    me,
    notices,
    ...own,
    ...(await heldChats(world, driver, [...groupIds, ...openChatIds])),
    ...(await heldFriends(world, driver)),
    ...(await heldSafety(world, driver)),
    ...(await heldPlans(world, driver)),
  };
}

export async function catchUp(
  world: World,
  driver: Driver,
  tags: string,
  openChatIds: string[],
): Promise<ReplicaChanges & { now: string }> {
  return { ...changesSince(tags, await replicaOf(world, driver, openChatIds)), now: world.now().toISOString() };
}
