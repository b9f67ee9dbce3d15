import { expect, onTestFinished, test } from 'vitest';
import { httpClient } from '../../server/testing/harness';
import { testEngines } from './support/cluster';
import { befriend, eventually, phoneOn, plainSocket, signUp } from './support/phone';
import { startTraffic } from './support/traffic';

const engines = testEngines();
const STOP = { lat: 35.19, lng: -101.75 };

async function busyCluster() {
  const { servers } = await engines.cluster();
  const [ann, bo] = [await phoneOn(servers[0]), await phoneOn(servers[1])];
  const traffic = await startTraffic(ann, bo);
  await traffic.flows();
  return { servers, ann, bo, traffic };
}

/** More requests than the pool has connections. All are answered while the database is still away. */
async function expectUnavailable(phone) {
  const paths = Array(10).fill(['/health', '/me', '/nearby']).flat();
  const answers = await Promise.all(paths.map((path) => phone.get(path)));
  for (const { status, body } of answers) expect([status, body.code]).toEqual([503, 'unavailable']);
  await expect(phone.emit('call:check', { callId: 'none' })).rejects.toMatchObject({ code: 'unavailable' });
}

test('PostgreSQL crashes, shuts down and hangs: 503 meanwhile, and nothing lost', { timeout: 300_000 }, async () => {
  const { postgres } = engines;
  const { servers, ann, bo, traffic } = await busyCluster();
  const faults = [
    [() => postgres.halt('immediate'), postgres.start],
    [() => postgres.halt('fast'), postgres.start],
    [postgres.freeze, postgres.thaw],
  ];
  for (const [begin, end] of faults) {
    await begin();
    await Promise.all([ann, bo].map(expectUnavailable)).finally(end);
    await traffic.flows();
    for (const phone of [ann, bo]) await eventually(async () => expect((await phone.get('/health')).status).toBe(200));
  }
  await traffic.finish();
  expect([ann.connections, bo.connections]).toEqual([1, 1]);
  for (const server of servers) expect(server.output).not.toContain('"status":500');
});

test('the app comes back by itself after a handshake refused for want of the database', async () => {
  const [server] = (await engines.cluster(1)).servers;
  const phone = await phoneOn(server);
  await engines.postgres.halt();
  try {
    await expect(plainSocket(server, phone.token)).rejects.toMatchObject({ data: { code: 'unavailable' } });
    phone.reopen();
    await eventually(() => expect(phone.refusals).toBeGreaterThan(0));
  } finally {
    await engines.postgres.start();
  }
  await eventually(() => expect(phone.connections).toBe(2));
});

test('Redis restarts and hangs: traffic goes on, and each chat catches up', { timeout: 300_000 }, async () => {
  const { redis } = engines;
  const { ann, bo, traffic } = await busyCluster();
  for (const [begin, end] of [
    [redis.stop, redis.start],
    [redis.freeze, redis.thaw],
  ]) {
    await begin();
    const before = [ann.connections, bo.connections];
    await traffic.flows().finally(end);
    await eventually(() => expect(ann.connections > before[0] && bo.connections > before[1]).toBe(true));
    await traffic.flows();
  }
  await traffic.finish();
});

test('without Redis the limits hold, and what was missed is made up on its return', async () => {
  const { redis } = engines;
  const [one, two] = (await engines.cluster()).servers;
  const [ann, bo, leaver] = [await phoneOn(one), await phoneOn(two), await signUp(one)];
  const conversationId = await befriend(ann, bo);
  const [near, far] = [await plainSocket(one, leaver.token), await plainSocket(two, leaver.token)];
  const post = async () => (await ann.post('/me/location', STOP)).status;
  const early = [await post(), await post(), await post()];

  await redis.stop();
  let restart;
  onTestFinished(() => restart ?? redis.start());
  expect([...early, await post(), await post(), await post()]).toEqual([204, 204, 204, 204, 204, 429]);
  expect((await httpClient(one.url, leaver.token).delete('/auth/session')).status).toBe(204);
  await eventually(() => expect(near.connected).toBe(false));
  expect((await ann.get('/health')).status).toBe(200);

  await (restart = redis.start());
  await eventually(() => expect([far.connected, ann.connections > 1, bo.connections > 1]).toEqual([false, true, true]));
  expect(await post()).toBe(429);
  const heard = bo.listen('message:new');
  let tries = 0;
  await eventually(async () => {
    await ann.emit('message:send', { conversationId, body: 'Back', clientId: `c${tries++}` });
    expect(heard).not.toEqual([]);
  });
});
