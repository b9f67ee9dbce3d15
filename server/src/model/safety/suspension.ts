import { findLinkedUserIds } from '../../database/accounts/identities';
import { addSuspensions, changeStatus, findSuspensionCase } from '../../database/safety/suspensions';
import type { User } from '../../database/tables/accounts';
import { Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import type { World } from '../world';
import { refreshMessagesOf } from './transcripts';
import { withdrawDriver } from './withdrawal';

async function suspendAccounts(world: World, userIds: string[], caseId: string): Promise<void> {
  await addSuspensions(world.db, userIds, caseId);
  for (const id of userIds) {
    if (!(await changeStatus(world.db, id, 'active', 'suspended'))) continue;
    await withdrawDriver(world, id);
    await refreshMessagesOf(world, id);
  }
}

/** Also reaches a driver who has deleted the account, and any account that they have made since. */
export async function suspendDriver(world: World, moderatorId: string, userId: string): Promise<void> {
  const userIds = await findLinkedUserIds(world.db, userId);
  if (userIds.includes(moderatorId)) throw new Refusal('own_account');
  await suspendAccounts(world, userIds, (await findSuspensionCase(world.db, userIds)) ?? newId());
}

/** Deleting an account and signing up again does not lift a suspension, which spreads to each identity added later. */
export async function carryOverSuspension(world: World, user: User): Promise<User> {
  const caseId = await findSuspensionCase(world.db, [user.id]);
  if (!caseId) return user;
  await suspendAccounts(world, [user.id], caseId);
  return { ...user, status: 'suspended' };
}
