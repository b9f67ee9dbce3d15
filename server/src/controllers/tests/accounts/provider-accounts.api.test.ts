import { DAY, ERASURE_DAYS, HOUR } from '@tds/contract';
import { describe, expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { testProviders } from '../../../../testing/providers';
import { findInTables, report, STOP } from '../../../../testing/safety';
import { openSession } from '../../../model/accounts/sign-in';

const ADDRESSES = [
  ['google', 'ann@gmail.com', {}, true],
  ['google', 'BO@Gmail.com', {}, true],
  ['google', 'cy@fleet.example', { hd: 'fleet.example' }, true],
  ['google', 'di@fleet.example', { hd: 'fleet.example', email_verified: false }, false],
  ['google', 'ed@fleet.example', {}, false],
  ['google', 'flo@notgmail.com', {}, false],
  ['google', 'gus@icloud.com', {}, false],
  ['apple', 'hal@icloud.com', { email_verified: 'true' }, true],
  ['apple', 'ida@privaterelay.appleid.com', { email_verified: true }, true],
  ['apple', 'ivo@private.icloud.com', { email_verified: true }, true],
  ['apple', 'jo@icloud.com', { email_verified: 'false' }, false],
  ['apple', 'kit@me.com', { email_verified: undefined }, false],
  ['apple', 'lu@gmail.com', {}, false],
  ['apple', 'mo@fleet.example', { hd: 'fleet.example' }, false],
];
const MODERATOR_EMAILS = ['mod@example.com', ...ADDRESSES.map(([, email]) => email)].join();

const server = testServer({ env: { MODERATOR_EMAILS } });
const providers = testProviders(server);
const tablesHolding = (text) => findInTables(server.world.db, text);
const moderator = () => server.driver({ email: 'mod@example.com' });

async function suspend(driver) {
  await driver.put('/me', { displayName: 'Rude', interests: ['coffee'], visibility: 'all' });
  await driver.post('/me/location', STOP);
  const filed = await report(await server.driver({ at: STOP }), 'user', driver.id);
  expect((await (await moderator()).post(`/moderation/reports/${filed.body.id}/suspend`)).status).toBe(200);
}

async function runJobsAfter(ms) {
  server.advance(ms);
  await server.runJobs();
}

test.each(ADDRESSES)('%s with %s and %j is authoritative: %s', async (provider, email, claims, authoritative) => {
  const owner = await server.driver({ email: email.toLowerCase() });
  const user = await providers.signIn(provider, { email, ...claims });
  expect(user.id === owner.id).toBe(authoritative);
  expect([user.email, user.role]).toEqual(authoritative ? [owner.email, 'moderator'] : [null, 'driver']);
});

test('an address that the provider does not host is not kept, so its owner later gets an account of their own', async () => {
  const squatter = await providers.signIn('google', { email: 'nat@fleet.example' });
  expect(await tablesHolding('nat@fleet.example')).toEqual([]);
  expect((await openSession(server.world, 'nat@fleet.example')).user.id).not.toBe(squatter.id);
});

test('an account follows provider and subject, whatever the address becomes', async () => {
  const other = await server.driver({ email: 'pat@gmail.com' });
  const first = await providers.signIn('google', { sub: 'same', email: 'oz@gmail.com' });
  expect((await providers.signIn('google', { sub: 'same', email: other.email })).id).toBe(first.id);
  expect((await openSession(server.world, 'oz@gmail.com')).user.id).toBe(first.id);
  expect((await providers.signIn('apple', { sub: 'same' })).id).not.toBe(first.id);
});

test('simultaneous first sign-ins make one account', async () => {
  const users = await Promise.all([1, 2, 3, 4].map(() => providers.signIn('google', { sub: 'hasty' })));
  expect(new Set(users.map(({ id }) => id)).size).toBe(1);
});

describe.each(['apple', 'google'])('%s', (provider) => {
  test('a deleted identity signs up afresh at once, and keeps that account through the erasure', async () => {
    const old = await providers.signIn(provider, { sub: 'returning' });
    await old.delete('/me');
    const fresh = await providers.signIn(provider, { sub: 'returning' });
    expect(fresh.id).not.toBe(old.id);
    await runJobsAfter(ERASURE_DAYS * DAY);
    expect(await providers.signIn(provider, { sub: 'returning' })).toMatchObject({ id: fresh.id, status: 'active' });
    expect(providers.revoked).toEqual([]);
  });

  test('a suspension follows the identity through deletion and erasure', async () => {
    const old = await providers.signIn(provider, { sub: 'suspended-subject' });
    await suspend(old);
    await old.delete('/me');
    await runJobsAfter(ERASURE_DAYS * DAY);
    expect(await tablesHolding('suspended-subject')).toEqual([]);
    expect((await providers.signIn(provider, { sub: 'suspended-subject' })).status).toBe('suspended');
  });
});

test("a suspension covers all of a driver's ways in, and lifting it frees them all", async () => {
  const old = await providers.signIn('google', { sub: 'two-ways', email: 'rae@gmail.com' });
  await suspend(old);
  await old.delete('/me');
  await runJobsAfter(ERASURE_DAYS * DAY);
  const { user } = await openSession(server.world, 'rae@gmail.com');
  expect(user.status).toBe('suspended');
  await (await moderator()).delete(`/moderation/suspensions/${user.id}`);
  const again = await providers.signIn('google', { sub: 'two-ways', email: 'rae@gmail.com' });
  expect(again).toMatchObject({ id: user.id, status: 'active' });
});

describe("Apple's token", () => {
  test('the latest one is revoked once after deletion, and nothing of it is kept', async () => {
    await providers.signIn('apple', { sub: 'leaving' });
    const driver = await providers.signIn('apple', { sub: 'leaving' });
    await runJobsAfter(HOUR);
    expect(providers.revoked).toEqual([]);
    await driver.delete('/me');
    await runJobsAfter(0);
    expect(await tablesHolding(driver.refreshToken)).toEqual([]);
    await runJobsAfter(ERASURE_DAYS * DAY);
    expect(providers.revoked).toEqual([driver.refreshToken]);
    expect(await tablesHolding(driver.id)).toEqual(['deletion_requests']);
  });

  test.each([500, 'silence'])(
    'an exchange that meets %s stops no sign-in, and the earlier token stays',
    async (fault) => {
      const first = await providers.signIn('apple', { sub: `unlucky-${fault}` });
      providers.fault = (path) => path === '/auth/token' && fault;
      const second = await providers.signIn('apple', { sub: `unlucky-${fault}` });
      await second.delete('/me');
      await runJobsAfter(0);
      expect(providers.revoked).toEqual([first.refreshToken]);
    },
  );

  test("a missing code, or another person's, stops no sign-in and leaves no token", async () => {
    const theirs = (await providers.proof('apple')).authorizationCode;
    for (const authorizationCode of [undefined, theirs]) {
      const { body } = await server.visitor.post('/auth/session', {
        ...(await providers.proof('apple')),
        authorizationCode,
      });
      expect(await tablesHolding(body.user.id)).toEqual(['identities', 'sessions', 'users']);
    }
  });

  test("a wrong key id shows in the log as Apple's error code", async () => {
    providers.install({ APPLE_KEY_ID: 'WRONG' });
    await providers.signIn('apple');
    expect(server.logs.join()).toContain('invalid_client');
  });

  test('a revocation that fails is tried again each hour', async () => {
    const driver = await providers.signIn('apple');
    await driver.delete('/me');
    providers.fault = () => 503;
    await runJobsAfter(0);
    providers.fault = () => undefined;
    await runJobsAfter(HOUR - 1);
    expect(providers.revoked).toEqual([]);
    await runJobsAfter(1);
    expect(providers.revoked).toEqual([driver.refreshToken]);
  });

  test('an Apple that stays down does not put off the erasure', async () => {
    const driver = await providers.signIn('apple');
    await driver.delete('/me');
    providers.fault = () => 503;
    await runJobsAfter(ERASURE_DAYS * DAY);
    expect(providers.asked).toContain('/auth/revoke');
    expect(await tablesHolding(driver.id)).toEqual(['deletion_requests']);
    expect(await tablesHolding(driver.refreshToken)).toEqual([]);
  });
});
