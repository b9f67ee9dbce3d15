import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { decodeJwt, SignJWT } from 'jose';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Settings } from '../config/settings';
import { PROVIDER_PATIENCE, tokenVerifier, type TokenRules, type TokenVerifier } from './id-tokens';

const ISSUER = 'https://appleid.apple.com';
/** An Apple Account can also be named by another company's address, which may have changed hands since Apple checked it. */
const APPLE_MAIL = ['icloud.com', 'me.com', 'mac.com', 'privaterelay.appleid.com', 'private.icloud.com'];

const Tokens = z.object({ refresh_token: z.string(), id_token: z.string() });

export interface Apple {
  verify: TokenVerifier;
  /** Gives the refresh token for a code, which works once and for five minutes. */
  exchange(code: string, subject: string): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}

function readKey(file: string): KeyObject {
  try {
    return createPrivateKey(readFileSync(file));
  } catch (cause) {
    throw new Error('Bad setting: APPLE_KEY must name the .p8 file from Apple', { cause });
  }
}

export function createApple(settings: Settings, origin: string, log: Logger): Apple | undefined {
  const { APPLE_CLIENT_ID: clientId, APPLE_TEAM_ID: teamId, APPLE_KEY_ID: kid, APPLE_KEY: keyFile } = settings;
  if (!clientId || !keyFile) return undefined;
  const key = readKey(keyFile);

  const post = async (path: string, fields: Record<string, string>): Promise<string> => {
    const secret = await new SignJWT({ iss: teamId, sub: clientId, aud: ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid })
      .setIssuedAt()
      .setExpirationTime('10 minutes')
      .sign(key);
    const body = new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields });
    const answer = await fetch(origin + path, { method: 'POST', body, signal: AbortSignal.timeout(PROVIDER_PATIENCE) });
    const text = await answer.text();
    if (answer.ok) return text;
    // The log keeps an error's code, and `invalid_client` tells the operator that the key or an id is wrong.
    const code = /"error"\s*:\s*"(\w+)"/.exec(text)?.[1] ?? `HTTP ${answer.status}`;
    throw Object.assign(new Error('Apple refused'), { code });
  };

  const rules: TokenRules = {
    keysUrl: `${origin}/auth/keys`,
    issuer: [ISSUER],
    audience: [clientId],
    hostsMail: (domain, claims) => claims.email_verified && APPLE_MAIL.includes(domain),
  };
  return {
    verify: tokenVerifier(rules, log),
    async exchange(code, subject) {
      const tokens = Tokens.parse(JSON.parse(await post('/auth/token', { grant_type: 'authorization_code', code })));
      if (decodeJwt(tokens.id_token).sub !== subject) throw new Error('The code belongs to another Apple Account');
      return tokens.refresh_token;
    },
    async revoke(token) {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
