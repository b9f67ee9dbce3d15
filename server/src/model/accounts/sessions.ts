import { DAY, SESSION_IDLE_DAYS, type Session } from '@tds/contract';
import { addIdentity } from '../../database/accounts/identities';
import { deleteExpiredSignInMails, deleteUselessNonces } from '../../database/accounts/proofs';
import {
  addSession,
  deleteOtherSessions,
  deleteSession,
  deleteSessionsUnusedSince,
} from '../../database/accounts/sessions';
import { findOrCreateUser, lockUser } from '../../database/accounts/users';
import type { User } from '../../database/tables/accounts';
import { digest, newId, newToken } from '../../utils/secrets';
import { forgetLocation } from '../people/location';
import { carryOverSuspension } from '../safety/suspension';
import { transaction, type World } from '../world';
import { readMe, type Driver } from './account';
import { surelyPast } from './expiry';
import { identityHash, mailboxSpellings } from './identities';

/** The account of an address that has been proved, or else a new one, which is hidden. */
export async function accountFor(world: World, email: string | null): Promise<User> {
  const user = await findOrCreateUser(world.db, { id: newId(), email, createdAt: world.now() });
  for (const spelling of email ? mailboxSpellings(email) : [])
    await addIdentity(world.db, { hash: await identityHash(world, 'email', spelling), userId: user.id });
  return user;
}

export async function startSession(world: World, account: User): Promise<Session> {
  const user = await carryOverSuspension(world, account);
  const token = newToken();
  await addSession(world.db, { id: digest(token), userId: user.id, createdAt: world.now(), usedAt: world.now() });
  return { token, user: await readMe(world, user) };
}

export function signOut(world: World, driver: Driver): Promise<void> {
  return transaction(world, async (world) => {
    await forgetLocation(world, driver.id);
    await deleteSession(world.db, driver.sessionId);
    world.fanout.disconnect(driver.sessionId);
  });
}

/** The point may have come from a lost phone, which can no longer withdraw it. */
export function signOutOthers(world: World, driver: Driver): Promise<void> {
  return transaction(world, async (world) => {
    await lockUser(world.db, driver.id);
    const ended = await deleteOtherSessions(world.db, driver.id, driver.sessionId);
    for (const { id } of ended) world.fanout.disconnect(id);
    if (ended.length > 0) await forgetLocation(world, driver.id);
  });
}

export async function dropExpiredSignIns(world: World): Promise<void> {
  await deleteExpiredSignInMails(world.db, surelyPast(world));
  await deleteUselessNonces(world.db, surelyPast(world));
  for (const { id } of await deleteSessionsUnusedSince(world.db, surelyPast(world, SESSION_IDLE_DAYS * DAY)))
    world.fanout.disconnect(id);
}
