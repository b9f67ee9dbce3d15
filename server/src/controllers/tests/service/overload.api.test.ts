import { setTimeout as sleep } from 'node:timers/promises';
import { PUBLIC_READS, READS } from '@tds/contract';
import { beforeEach, expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { GATE } from '../../transport/gate';
import { SHARE } from '../../transport/shares';

let started, release, released;
beforeEach(() => {
  started = 0;
  released = new Promise((resolve) => (release = resolve));
});

/** Two routes whose work lasts until the test lets it end. */
function controller({ route }) {
  const stall = () => (started++, released);
  route({ method: 'GET', path: '/stall', access: 'public', rate: PUBLIC_READS, summary: '' }, stall);
  route({ method: 'GET', path: '/me/stall', access: 'driver', rate: READS, summary: '' }, stall);
}

const server = testServer({ controller });
const many = (count, send) => Array.from({ length: count }, send);

test('past the line, a request gets 503 and Retry-After at once, while /health and other routes answer', async () => {
  const driver = await server.driver();
  const held = GATE.atOnce + GATE.mostWaiting;
  const answers = many(held + 1, () => server.visitor.get('/stall'));
  const first = await Promise.race(answers);
  expect([first.status, first.body.code, first.headers.get('retry-after')]).toEqual([503, 'unavailable', '2']);
  expect((await server.visitor.get('/health')).status).toBe(200);
  expect((await driver.get('/me')).status).toBe(200);
  expect(started).toBe(GATE.atOnce);
  release();
  expect((await Promise.all(answers)).filter(({ status }) => status === 204)).toHaveLength(held);
});

test('waiting work is dropped once its caller has gone', async () => {
  const leaving = new AbortController();
  const gone = Promise.allSettled(many(100, () => fetch(`${server.url}/stall`, { signal: leaving.signal })));
  await expect.poll(() => started, { timeout: 5000 }).toBe(GATE.atOnce);
  const patient = server.visitor.get('/stall');
  leaving.abort();
  await gone;
  await sleep(1000);
  release();
  expect((await patient).status).toBe(204);
  expect(started).toBe(GATE.atOnce + 1);
});

test("one account's pile of requests holds up neither another account nor its own way to hide", async () => {
  const [greedy, other] = [await server.driver(), await server.driver()];
  const answers = [...many(50, () => greedy.get('/me/stall')), other.get('/me/stall')];
  await expect.poll(() => started, { timeout: 5000 }).toBe(SHARE.atOnce + 1);
  expect((await greedy.put('/me', { visibility: 'hidden' })).body.visibility).toBe('hidden');
  expect(started).toBe(SHARE.atOnce + 1);
  release();
  expect(new Set((await Promise.all(answers)).map(({ status }) => status))).toEqual(new Set([204]));
});
