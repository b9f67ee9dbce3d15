import { createHmac } from 'node:crypto';
import type { Proof, Session } from '@tds/contract';
import { addIdentity, findIdentityKey } from '../../database/accounts/identities';
import { addSession } from '../../database/accounts/sessions';
import type { User } from '../../database/tables/accounts';
import { findOrCreateUser } from '../../database/accounts/users';
import { digest, newId, newToken } from '../../utils/secrets';
import { describeMe } from './account';
import { carryOverSuspension } from '../safety/suspension';
import type { World } from '../world';

/** `subject` is an address, or the id that Apple or Google has for a person. */
export async function identityHash(world: World, provider: Proof['provider'], subject: string): Promise<string> {
  return createHmac('sha256', await findIdentityKey(world.db))
    .update(`${provider} ${subject}`)
    .digest('base64url');
}

/** The account of an address that has been proved, or else a new one, which is hidden. */
export async function accountFor(world: World, email: string | null): Promise<User> {
  const user = await findOrCreateUser(world.db, { id: newId(), email, createdAt: world.now() });
  if (email) await addIdentity(world.db, { hash: await identityHash(world, 'email', email), userId: user.id });
  return user;
}

export async function startSession(world: World, account: User): Promise<Session> {
  const user = await carryOverSuspension(world, account);
  const token = newToken();
  await addSession(world.db, { id: digest(token), userId: user.id, createdAt: world.now() });
  return { token, user: describeMe(world, user) };
}
