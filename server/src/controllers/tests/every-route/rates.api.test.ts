import { CONNECTS, CROWDED_FROM, CROWDED_REQUESTS, DAY, events, fillPath, routes } from '@tds/contract';
import { describe, expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { createLimiter } from '../../../gateways/limiter';
import { Refusal } from '../../../utils/refusal';

const declared = Object.entries<any>({ ...routes, ...events });

test.each(declared)('%s declares a rate, which agrees with the others of its name', (_, { rate }) => {
  for (const { count, perMs } of [rate, rate.burst ?? rate]) {
    expect(Number.isInteger(count) && count > 0).toBe(true);
    // The count is dropped by a timer, and Node's timers reach no further.
    expect(perMs >= 1000 && perMs < 24 * DAY).toBe(true);
  }
  for (const [, other] of declared) if (other.rate.name === rate.name) expect(other.rate).toEqual(rate);
});

test('what protects a driver shares its count with nothing that makes content or reads it', () => {
  const labelOf = ([name, { method, path }]) => (method ? `${method} ${path}` : name);
  const protecting = ['POST /blocks', 'POST /reports', 'DELETE /me', 'DELETE /me/location', 'DELETE /auth/session'];
  protecting.push('DELETE /auth/sessions', 'POST /activities/:id/leave', 'POST /activities/:id/cancel');
  const names = protecting.map((label) => declared.find((entry) => labelOf(entry) === label)[1].rate.name);
  const sharing = declared.filter(([, { rate }]) => names.includes(rate.name)).map(labelOf);
  expect(sharing.filter((label) => !protecting.includes(label) && !/\/(block|report)$/.test(label))).toEqual([]);
});

describe('a running server', () => {
  let limit;
  const server = testServer({ limited: true, limit: (rate, key) => limit(rate, key) });
  const refusing = (spent) => async (rate) => {
    if (spent(rate)) throw new Refusal('too_fast', { message: rate.name, retryAfter: 7 });
  };
  async function freshDriver() {
    limit = createLimiter();
    return server.driver();
  }

  test('counts each route against the rate that it declares', async () => {
    const driver = await freshDriver();
    server.world.settings.MODERATOR_EMAILS.push(driver.email);
    limit = refusing(() => true);
    for (const { method, path, rate } of Object.values<any>(routes)) {
      const body = method === 'GET' ? undefined : { bio: 'Changed' };
      const answer = await driver[method.toLowerCase()](fillPath(path, new Proxy({}, { get: () => 'x' })), body);
      const outcome = [answer.status, answer.body?.message, answer.headers.get('retry-after')];
      expect.soft(outcome, `${method} ${path}`).toEqual([429, rate.name, '7']);
    }
  });

  test('counts socket events, and new sockets', async () => {
    const driver = await freshDriver();
    const socket = await driver.connect();
    limit = refusing(() => true);
    const { error } = await socket.emitWithAck('message:send', { conversationId: 'x', body: 'Hi', clientId: 'x' });
    expect(error).toEqual({ code: 'too_fast', message: events['message:send'].rate.name, retryAfter: 7 });
    await expect(driver.connect()).rejects.toMatchObject({ data: { code: 'too_fast', message: CONNECTS.name } });
  });

  test('lets a map load view after view, and soon refuses a loop of 50 at a time', async () => {
    const statuses = async (driver, rounds, atOnce) => {
      const seen = new Set();
      for (let round = 0; round < rounds && !seen.has(429); round++)
        for (const { status } of await Promise.all(Array.from({ length: atOnce }, () => driver.get('/me/replica'))))
          seen.add(status);
      return [...seen];
    };
    expect(await statuses(await freshDriver(), 20, CROWDED_FROM)).toEqual([200]);
    const looping = await freshDriver();
    limit = refusing((rate) => rate === CROWDED_REQUESTS);
    expect(await statuses(looping, 20, 50)).toContain(429);
  });
});
