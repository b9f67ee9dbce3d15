import { DAY, HOUR, MINUTE, SECOND } from '@tds/contract';
import fc from 'fast-check';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { signingKey, testProviders } from '../../../../testing/providers';

const server = testServer();
const providers = testProviders(server);
const send = (proof) => server.visitor.post('/auth/session', proof);
const outcome = async (proof) => send(await proof).then(({ status, body }) => (status === 200 ? 'in' : body.code));
const stranger = signingKey();

afterEach(() => vi.restoreAllMocks());

describe.each(['apple', 'google'])('%s', (provider) => {
  const proof = (claims?, key?) => providers.proof(provider, claims, key);
  const other = provider === 'apple' ? 'google' : 'apple';

  test('a good token makes a hidden account', async () => {
    const { body } = await send(await proof());
    expect(body.user).toMatchObject({ visibility: 'hidden', profileComplete: false, role: 'driver', email: null });
  });

  test.each([
    ['another issuer', { iss: 'https://example.com' }],
    ['another app', { aud: 'another-app' }],
    ['no audience', { aud: undefined }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
    ['an empty subject', { sub: '' }],
    ['no nonce', { nonce: undefined }],
    ['another nonce', { nonce: '0'.repeat(64) }],
  ])('a token with %s is refused', async (_, claims) => {
    const { status, body } = await send(await proof(claims));
    expect([status, body.code]).toEqual([401, 'id_token_invalid']);
  });

  test("only the provider's own keys count", async () => {
    const good = await proof();
    const claims = decodeJwt(good.idToken);
    const { kid, jwk } = providers.keys[provider].at(-1);
    const shared = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256', kid }).sign(Buffer.from(jwk.n));
    for (const wrong of [
      proof({}, stranger),
      proof({}, { ...stranger, kid }),
      proof({}, providers.keys[other][0]),
      { ...good, idToken: shared },
      { ...good, idToken: new UnsecuredJWT(claims).encode() },
      { ...good, provider: other },
    ])
      expect(await outcome(wrong)).toBe('id_token_invalid');
    expect(await outcome(good)).toBe('in');
  });

  test('the nonce cannot be read out of the token', async () => {
    const good = await proof();
    expect(await outcome({ ...good, nonce: decodeJwt(good.idToken).nonce })).toBe('id_token_invalid');
  });

  test('a token expires, with a minute for clocks that differ', async () => {
    const [late, tooLate] = [await proof(), await proof()];
    server.advance(11 * MINUTE - SECOND);
    expect(await outcome(late)).toBe('in');
    server.advance(SECOND);
    expect(await outcome(tooLate)).toBe('id_token_invalid');
  });

  test('a token works once, also when sent at the same moment or after a restart, and is then forgotten', async () => {
    const good = await proof();
    const outcomes = await Promise.all([outcome(good), outcome(good), outcome(good)]);
    expect(outcomes.sort()).toEqual(['id_token_invalid', 'id_token_invalid', 'in']);
    providers.install();
    server.advance(11 * MINUTE - SECOND);
    await server.runJobs();
    expect(await outcome(good)).toBe('id_token_invalid');
    server.advance(DAY + 2 * HOUR);
    await server.runJobs();
    expect(await server.world.db.selectFrom('spentNonces').selectAll().execute()).toEqual([]);
  });

  test('after a key rotation the new key works and the old does not, and unknown keys cause no flood', async () => {
    // The key cache reads the process's own clock.
    const clock = vi.spyOn(Date, 'now').mockReturnValue(Date.now());
    const fetches = () => providers.asked.filter((path) => path !== '/auth/token').length;
    const [old] = providers.keys[provider];
    expect(await outcome(proof())).toBe('in');
    for (let tries = 0; tries < 3; tries++) await outcome(proof({}, stranger));
    expect(fetches()).toBe(1);
    providers.keys[provider] = [signingKey()];
    clock.mockReturnValue(Date.now() + 30 * SECOND);
    expect(await outcome(proof())).toBe('in');
    expect(await outcome(proof({}, old))).toBe('id_token_invalid');
    expect(fetches()).toBe(2);
  });

  test('while the provider is down, keys at hand still serve, and without them the token is not spent', async () => {
    const good = await proof();
    providers.fault = () => 503;
    const { status, body } = await send(good);
    expect([status, body.code]).toEqual([503, 'provider_unreachable']);
    providers.fault = () => undefined;
    expect(await outcome(good)).toBe('in');
    providers.fault = () => 503;
    expect(await outcome(proof())).toBe('in');
  });

  test('a change to the header or the claims is refused', async () => {
    const good = await proof();
    const signed = good.idToken.lastIndexOf('.');
    const slip = fc.asyncProperty(fc.nat(signed), fc.string({ maxLength: 3 }), async (at, typed) => {
      const idToken = good.idToken.slice(0, at) + typed + good.idToken.slice(at + 1);
      fc.pre(idToken.trim() !== good.idToken);
      expect(await outcome({ ...good, idToken })).toBe('id_token_invalid');
    });
    await fc.assert(slip, { seed: 6, numRuns: 60 });
  });
});

test("Google's second spelling of its issuer, and each of its client ids, are taken", async () => {
  expect(await outcome(providers.proof('google', { iss: 'accounts.google.com', aud: 'ios-client' }))).toBe('in');
});

test('a body without a known provider, a token or a nonce gets a 400 that names the field', async () => {
  const faults = async (body) => Object.keys((await send(body)).body.fields);
  expect(await faults({ provider: 'other' })).toEqual(['provider']);
  expect(await faults({ provider: 'apple' })).toEqual(['idToken', 'nonce']);
});

test('the server says which providers it offers, and refuses the others without asking anyone', async () => {
  expect((await server.visitor.get('/info')).body).toMatchObject({ appleSignIn: true, googleClientId: 'web-client' });
  providers.install({ APPLE_CLIENT_ID: '', APPLE_TEAM_ID: '', APPLE_KEY_ID: '', APPLE_KEY: '', GOOGLE_CLIENT_IDS: '' });
  expect((await server.visitor.get('/info')).body).toMatchObject({ appleSignIn: false, googleClientId: null });
  for (const provider of ['apple', 'google'])
    expect(await outcome(providers.proof(provider))).toBe('provider_not_offered');
  expect(providers.asked).toEqual([]);
});

test('a file that is no key stops the start, with the name of the setting', () => {
  expect(() => providers.install({ APPLE_KEY: import.meta.filename })).toThrow('APPLE_KEY');
});
