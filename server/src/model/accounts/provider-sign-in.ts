import type { ProviderProof, Session } from '@tds/contract';
import { addIdentity, findIdentityUser, lockIdentity } from '../../database/accounts/identities';
import { spendNonce } from '../../database/accounts/proofs';
import { Refusal } from '../../utils/refusal';
import { keepAppleToken } from './apple-tokens';
import { identityHash } from './identities';
import { accountFor, startSession } from './sessions';
import { transaction, type World } from '../world';

/** The provider's id for the person decides the account. An address counts only at their first sign-in. */
export async function signInWithProvider(world: World, proof: ProviderProof): Promise<Session> {
  const provider = world.providers[proof.provider];
  if (!provider) throw new Refusal('provider_not_offered');
  const { subject, email, nonceHash, uselessAt } = await provider.verify(proof, world.now());
  const hash = await identityHash(world, proof.provider, subject);
  const session = await transaction(world, async (world) => {
    if (!(await spendNonce(world.db, { hash: nonceHash, uselessAt }))) throw new Refusal('id_token_invalid');
    await lockIdentity(world.db, hash);
    const user = (await findIdentityUser(world.db, hash)) ?? (await accountFor(world, email));
    await addIdentity(world.db, { hash, userId: user.id });
    return startSession(world, user);
  });
  if (proof.provider === 'apple')
    await keepAppleToken(world, { identityHash: hash, userId: session.user.id, subject }, proof.authorizationCode);
  return session;
}
