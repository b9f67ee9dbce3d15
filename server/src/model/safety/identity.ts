import { createHmac } from 'node:crypto';
import { addSuspension, findSuspensionKey, moveSuspension } from '../../database/suspensions';
import type { User } from '../../database/tables/accounts';
import { updateUser } from '../../database/users';
import type { World } from '../world';

async function identityHash(world: World, email: string): Promise<string> {
  return createHmac('sha256', await findSuspensionKey(world.db))
    .update(email)
    .digest('base64url');
}

/** Keeps a keyed hash of the address, which outlives the account. */
export async function rememberSuspension(world: World, { id, email }: User): Promise<void> {
  if (email) await addSuspension(world.db, await identityHash(world, email), id);
}

/** Deleting an account and signing up again does not lift a suspension. */
export async function carryOverSuspension(world: World, user: User): Promise<User> {
  if (user.status !== 'active' || !user.email) return user;
  const suspended = await moveSuspension(world.db, await identityHash(world, user.email), user.id);
  return suspended ? updateUser(world.db, user.id, { status: 'suspended' }) : user;
}
