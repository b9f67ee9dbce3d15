import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { jwtVerify, SignJWT } from 'jose';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { readSettings } from '../src/config/settings';
import { createProviders } from '../src/gateways/providers';
import { httpClient } from './harness';

const APPLE = 'https://appleid.apple.com';
export const APP_ID = 'com.example.trucks';
const USUAL = {
  apple: { iss: APPLE, aud: APP_ID, email_verified: 'true' },
  google: { iss: 'https://accounts.google.com', aud: 'web-client', email_verified: true },
};

export function signingKey() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const kid = randomUUID();
  return { kid, privateKey, jwk: { ...publicKey.export({ format: 'jwk' }), kid, alg: 'RS256', use: 'sig' } };
}

/**
 * Stands in for Apple and Google on loopback, after their documentation, and gives a test server providers that know no
 * other address. `fault(path)` may give a status to answer with, or 'silence'.
 */
export function testProviders(server) {
  const folder = mkdtempSync(join(tmpdir(), 'tds-apple-'));
  const teamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const codes = new Map();

  async function answer(path, form): Promise<[number, object?]> {
    if (path === '/auth/keys') return [200, { keys: providers.keys.apple.map(({ jwk }) => jwk) }];
    if (path === '/certs') return [200, { keys: providers.keys.google.map(({ jwk }) => jwk) }];
    const wanted = {
      issuer: 'TEAM',
      subject: APP_ID,
      audience: APPLE,
      algorithms: ['ES256'],
      requiredClaims: ['iat', 'exp'],
    };
    const secret = await jwtVerify(form.client_secret, teamKey.publicKey, wanted).catch(() => undefined);
    if (secret?.protectedHeader.kid !== 'KEY' || form.client_id !== APP_ID) return [400, { error: 'invalid_client' }];
    if (path === '/auth/revoke' && form.token_type_hint === 'refresh_token') {
      providers.revoked.push(form.token);
      return [200];
    }
    const idToken = codes.get(form.code);
    if (path !== '/auth/token' || form.grant_type !== 'authorization_code') return [400, { error: 'invalid_request' }];
    if (!codes.delete(form.code)) return [400, { error: 'invalid_grant' }];
    return [200, { access_token: 'access', refresh_token: `refresh-${form.code}`, id_token: idToken }];
  }

  const http = createServer(async (request, reply) => {
    providers.asked.push(request.url);
    const fault = providers.fault(request.url);
    if (fault === 'silence') return;
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    const [status, body] = fault ? [fault] : await answer(request.url, form);
    reply.writeHead(status).end(body && JSON.stringify(body));
  });

  const providers: any = {
    keys: { apple: [signingKey()], google: [signingKey()] },

    /** What a phone sends after the provider's sheet. */
    async proof(provider, claims = {}, { kid, privateKey } = providers.keys[provider].at(-1)) {
      const nonce = randomUUID();
      const iat = Math.floor(server.time.getTime() / 1000);
      const hash = createHash('sha256').update(nonce).digest('hex');
      const payload = { ...USUAL[provider], sub: randomUUID(), iat, exp: iat + 600, nonce: hash, ...claims };
      const idToken = await new SignJWT(payload).setProtectedHeader({ alg: 'RS256', kid }).sign(privateKey);
      if (provider === 'google') return { provider, idToken, nonce };
      const authorizationCode = randomUUID();
      codes.set(authorizationCode, idToken);
      return { provider, idToken, nonce, authorizationCode };
    },

    /** Gives the account, the means to call the API as it, and the refresh token that Apple has for its code. */
    async signIn(provider, claims) {
      const proof = await providers.proof(provider, claims);
      const { status, body, text } = await server.visitor.post('/auth/session', proof);
      if (status !== 200) throw new Error(text);
      return {
        ...body.user,
        ...httpClient(server.url, body.token),
        refreshToken: `refresh-${proof.authorizationCode}`,
      };
    },

    /** Gives the server fresh providers, with no keys fetched, as after a restart. */
    install(env = {}) {
      const origin = `http://127.0.0.1:${(http.address() as any).port}`;
      const apple = {
        APPLE_CLIENT_ID: APP_ID,
        APPLE_TEAM_ID: 'TEAM',
        APPLE_KEY_ID: 'KEY',
        APPLE_KEY: join(folder, 'key.p8'),
      };
      const settings = readSettings({ ...apple, GOOGLE_CLIENT_IDS: 'web-client,ios-client', ...env });
      server.world.providers = createProviders(settings, server.world.log, {
        apple: origin,
        googleKeys: `${origin}/certs`,
      });
    },
  };

  beforeAll(async () => {
    writeFileSync(join(folder, 'key.p8'), teamKey.privateKey.export({ type: 'pkcs8', format: 'pem' }));
    await once(http.listen(0, '127.0.0.1'), 'listening');
  });
  beforeEach(() => {
    Object.assign(providers, { asked: [], revoked: [], fault: () => undefined }).install();
  });
  afterAll(() => {
    http.close().closeAllConnections();
    rmSync(folder, { recursive: true });
  });
  return providers;
}
