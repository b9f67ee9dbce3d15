import { createHash } from 'node:crypto';
import { Email, HOUR, MINUTE, SECOND, type ProviderProof } from '@tds/contract';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { Logger } from 'pino';
import { z } from 'zod';
import { Refusal } from '../utils/refusal';

export const PROVIDER_PATIENCE = 5 * SECOND;
const CLOCK_DRIFT = MINUTE;
/** A key id that is not known fetches the keys again, but no sooner than `cooldownDuration` after the last fetch. */
const KEY_CACHE = { cacheMaxAge: HOUR, cooldownDuration: 30 * SECOND, timeoutDuration: PROVIDER_PATIENCE };

const Claims = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: Email.optional().catch(undefined),
  // Apple sends either a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  hd: z.string().optional(),
});
export type Claims = z.infer<typeof Claims>;

export interface TokenRules {
  keysUrl: string;
  issuer: string[];
  audience: string[];
  /** Whether the provider runs the mailbox at `domain`, and so knows who holds the address today. */
  hostsMail(domain: string, claims: Claims): boolean;
}

export interface VerifiedToken {
  subject: string;
  /** Only an address for which the provider is authoritative. No other leaves this file. */
  email: string | null;
  nonceHash: string;
  /** After this, no process takes the token, even one whose clock is behind. */
  uselessAt: Date;
}

export type TokenVerifier = (proof: Pick<ProviderProof, 'idToken' | 'nonce'>, now: Date) => Promise<VerifiedToken>;

/** Tells a provider that is down from a token that is bad. */
function remoteKeys(url: string, log: Logger): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url), KEY_CACHE);
  return (header, token) =>
    keys(header, token).catch((err: unknown) => {
      if (err instanceof errors.JWKSNoMatchingKey || err instanceof errors.JWKSMultipleMatchingKeys) throw err;
      log.error({ err, url }, 'sign-in keys could not be fetched');
      throw new Refusal('provider_unreachable');
    });
}

export function tokenVerifier({ keysUrl, issuer, audience, hostsMail }: TokenRules, log: Logger): TokenVerifier {
  const keys = remoteKeys(keysUrl, log);
  return async ({ idToken, nonce }, now) => {
    const checks = { issuer, audience, algorithms: ['RS256'], currentDate: now, clockTolerance: CLOCK_DRIFT / SECOND };
    const { payload } = await jwtVerify(idToken, keys, checks).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? new Refusal('id_token_invalid') : error;
    });
    const { data: claims } = Claims.safeParse(payload);
    // The token holds only the hash, so a token that leaks is of no use without the phone's nonce.
    const nonceHash = createHash('sha256').update(nonce).digest('hex');
    if (claims?.nonce !== nonceHash) throw new Refusal('id_token_invalid');
    const { email = '' } = claims;
    return {
      subject: claims.sub,
      email: email && hostsMail(email.slice(email.indexOf('@') + 1), claims) ? email : null,
      nonceHash,
      uselessAt: new Date(claims.exp * SECOND + CLOCK_DRIFT + HOUR),
    };
  };
}
