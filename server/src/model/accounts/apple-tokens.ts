import { HOUR } from '@tds/contract';
import {
  claimDueRevocation,
  deleteAppleToken,
  moveAppleToken,
  saveAppleToken,
} from '../../database/accounts/apple-tokens';
import type { World } from '../world';

const RETRY_AFTER = HOUR;

/** Apple wants the token revoked when the account is deleted. A sign-in goes through without it: the next brings a new code. */
export async function keepAppleToken(
  world: World,
  { subject, ...owner }: { identityHash: string; userId: string; subject: string },
  code?: string,
): Promise<void> {
  // Revoking what a deleted account left behind would now cut Apple's tie to the new one.
  await moveAppleToken(world.db, owner.identityHash, owner.userId);
  if (!code) return;
  const refreshToken = await world.providers.apple
    ?.exchange(code, subject)
    .catch((err: unknown) => void world.log.warn({ err }, 'Apple gave no token to revoke at deletion'));
  if (refreshToken) await saveAppleToken(world.db, { ...owner, refreshToken });
}

/** Stops at the first failure, so that an Apple that does not answer costs each run one time-out. */
export async function revokeDueAppleTokens(world: World): Promise<void> {
  const { apple } = world.providers;
  while (apple) {
    const token = await claimDueRevocation(world.db, world.now(), new Date(world.now().getTime() + RETRY_AFTER));
    if (!token) return;
    try {
      await apple.revoke(token.refreshToken);
    } catch (err) {
      return world.log.warn({ err }, 'Apple did not revoke a token');
    }
    await deleteAppleToken(world.db, token);
  }
}
