import { findLinkedUserIds } from '../../database/accounts/identities';
import { lockUser } from '../../database/accounts/users';
import { addSuspensions, deleteSuspensions, findSuspensionCase } from '../../database/safety/suspensions';
import type { User } from '../../database/tables/accounts';
import { newId } from '../../utils/secrets';
import { changeUser } from '../accounts/account';
import type { World } from '../world';
import { announceSightOf } from './announcing';
import { withdrawDriver } from './withdrawal';

async function suspendAccounts(world: World, userIds: string[], caseId: string): Promise<void> {
  await addSuspensions(world.db, userIds, caseId);
  for (const id of userIds)
    if ((await lockUser(world.db, id)).status === 'active') await withdrawDriver(world, id, { status: 'suspended' });
}

/** Reaches every account of the driver, and their identities even if they have deleted this one. */
export async function suspendDriver(world: World, userId: string): Promise<void> {
  const userIds = await findLinkedUserIds(world.db, userId);
  await suspendAccounts(world, userIds, (await findSuspensionCase(world.db, userIds)) ?? newId());
}

/** Lifts the suspension of every account of the driver, and gives those that had one. */
export async function restoreDriver(world: World, userId: string): Promise<string[]> {
  const restored = [];
  for (const id of await findLinkedUserIds(world.db, userId)) {
    await deleteSuspensions(world.db, id);
    if ((await lockUser(world.db, id)).status !== 'suspended') continue;
    await changeUser(world, id, { status: 'active' });
    await announceSightOf(world, id);
    restored.push(id);
  }
  return restored;
}

/** Signing up again does not lift a suspension, which spreads to each identity added later. */
export async function carryOverSuspension(world: World, user: User): Promise<User> {
  const caseId = await findSuspensionCase(world.db, [user.id]);
  if (!caseId) return user;
  await suspendAccounts(world, [user.id], caseId);
  return lockUser(world.db, user.id);
}
