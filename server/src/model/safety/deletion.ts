import { DAY, ERASURE_DAYS, HIDDEN } from '@tds/contract';
import { scheduleRevocation } from '../../database/accounts/apple-tokens';
import { deletePlans } from '../../database/plans/plans';
import { findBlockersOf } from '../../database/safety/blocks';
import {
  addDeletionRequest,
  claimDueDeletion,
  deleteRelations,
  deleteSignIns,
  eraseUser,
} from '../../database/safety/deletions';
import { lockUser, replacePhoto } from '../../database/accounts/users';
import type { Driver } from '../accounts/account';
import { revokeDueAppleTokens } from '../accounts/apple-tokens';
import { transaction, type World } from '../world';
import { announceSightOf } from './announcing';
import { withdrawDriver } from './withdrawal';

/** The address is given up at once, so that it can sign up afresh. */
export function deleteAccount(world: World, { id, email }: Driver): Promise<void> {
  return transaction(world, async (world) => {
    await lockUser(world.db, id);
    await withdrawDriver(world, id, {
      status: 'deleting',
      email: null,
      displayName: '',
      photoId: null,
      bio: '',
      interests: [],
      truckType: null,
      ...HIDDEN,
    });
    await replacePhoto(world.db, id);
    await deleteSignIns(world.db, id, email);
    await deleteRelations(world.db, id);
    await deletePlans(world.db, { userId: id });
    world.fanout.send(await findBlockersOf(world.db, id), 'replica:changed', {});
    await scheduleRevocation(world.db, id, world.now());
    await addDeletionRequest(world.db, id, world.now());
  });
}

async function eraseNext(world: World): Promise<boolean> {
  const now = world.now();
  const userId = await claimDueDeletion(world.db, new Date(now.getTime() - ERASURE_DAYS * DAY), now);
  if (!userId) return false;
  await announceSightOf(world, userId);
  await eraseUser(world.db, userId);
  return true;
}

/**
 * One transaction for each driver, so a restart loses nothing and erases nobody by half. Apple is asked from the moment
 * of deletion, and a token that it has not revoked by the day of erasure is erased with the rest.
 */
export async function eraseDueAccounts(world: World): Promise<void> {
  await revokeDueAppleTokens(world);
  let more = true;
  while (more) more = await transaction(world, eraseNext);
}
