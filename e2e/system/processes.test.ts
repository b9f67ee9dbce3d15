import { Redis } from 'ioredis';
import { expect, test } from 'vitest';
import { httpClient } from '../../server/testing/harness';
import { freePort } from '../../server/testing/ports';
import { freshDatabase, queryOnce } from '../../server/testing/postgres';
import { MODERATOR } from '../support/server-calls';
import { launch, testEngines } from './support/cluster';
import { befriend, eventually, phoneOn, plainSocket, signUp } from './support/phone';
import { startTraffic } from './support/traffic';

const engines = testEngines();

test('three processes start together on an empty database, and share their limits', async () => {
  const { servers } = await engines.cluster(3);
  const driver = await signUp(servers[0]);
  const clients = servers.map(({ url }) => httpClient(url, driver.token));
  async function accepted(count, send) {
    const answers = await Promise.all(Array.from({ length: count }, (_, index) => send(clients[index % 3])));
    return answers.filter(({ status }) => status !== 429).map(({ status }) => status);
  }
  expect(await accepted(9, (on) => on.post('/me/location', { lat: 35.1912, lng: -101.7534 }))).toEqual(
    Array(5).fill(204),
  );
  const reads = [];
  for (let round = 0; round < 11; round++) reads.push(...(await accepted(30, (on) => on.get('/nearby'))));
  expect(reads).toEqual(Array(300).fill(200));

  const redis = new Redis(engines.redis.url);
  const keys = await redis.keys('*');
  for (const key of keys) {
    expect(key).toMatch(/^(limit|burst):[a-z-]+:[\w-]{43}$/);
    expect(await redis.get(key)).toMatch(/^\d+$/);
    expect(await redis.ttl(key)).toBeGreaterThan(0);
  }
  redis.disconnect();
  expect(keys.length).toBeGreaterThan(3);
});

test('a sign-out and a suspension close the sockets on the other process', async () => {
  const [one, two] = (await engines.cluster()).servers;
  const [leaver, spammer, moderator] = [await signUp(one), await signUp(one), await signUp(one, MODERATOR)];
  const [left, suspended, bystander] = await Promise.all(
    [leaver, spammer, moderator].map(({ token }) => plainSocket(two, token)),
  );
  await one.call('DELETE', '/auth/session', undefined, leaver.token);
  const report = { targetType: 'user', targetId: spammer.id, reason: 'Spam' };
  const { id } = await one.call('POST', '/reports', report, moderator.token);
  await one.call('POST', `/moderation/reports/${id}/suspend`, undefined, moderator.token);
  await eventually(() => expect([left.connected, suspended.connected]).toEqual([false, false]));
  expect(bystander.connected).toBe(true);
});

test('a chat and a ringing call outlive the process that they began on', async () => {
  const [one, two] = (await engines.cluster()).servers;
  const [ann, bo] = [await phoneOn(one, two), await phoneOn(two)];
  const traffic = await startTraffic(ann, bo);
  const [rings, states, signals] = [bo.listen('call:incoming'), ann.listen('call:state'), bo.listen('call:signal')];
  const { call } = await ann.emit('call:invite', { calleeId: bo.id, media: 'audio' });
  await eventually(() => expect(rings).toMatchObject([{ id: call.id, state: 'ringing' }]));
  await traffic.flows();

  await one.kill('SIGKILL');
  await traffic.flows();
  await bo.emit('call:accept', { callId: call.id });
  await eventually(() => expect(states.at(-1)).toMatchObject({ id: call.id, state: 'connected' }));
  await ann.emit('call:signal', { callId: call.id, data: 'offer' });
  await eventually(() => expect(signals).toEqual([{ callId: call.id, data: 'offer' }]));
  await traffic.finish();
  expect([ann.connections, bo.connections]).toEqual([2, 1]);
});

test('a ring whose process died is missed once, though two others sweep', async () => {
  const { servers, settings } = await engines.cluster(3);
  const [ann, bo] = [await phoneOn(servers[0], servers[1]), await phoneOn(servers[2])];
  await befriend(ann, bo);
  const states = bo.listen('call:state');
  const { call } = await ann.emit('call:invite', { calleeId: bo.id, media: 'audio' });
  await servers[0].kill('SIGKILL');
  await queryOnce(settings.DATABASE_URL, "update call_sessions set started_at = started_at - interval '45 seconds'");

  const missed = () => states.filter(({ state }) => state === 'missed');
  await eventually(() => expect(missed()).toMatchObject([{ id: call.id }]));
  await eventually(() => ann.emit('call:invite', { calleeId: bo.id, media: 'audio' }));
  expect((await bo.get('/notices')).body.notices.filter(({ kind }) => kind === 'missed_call')).toHaveLength(1);
  expect(missed()).toHaveLength(1);
});

test('processes that sweep at the same moment erase each account once', async () => {
  const { servers, settings } = await engines.cluster(1);
  const sql = (text) => queryOnce(settings.DATABASE_URL, text);
  for (let count = 0; count < 12; count++)
    await servers[0].call('DELETE', '/me', undefined, (await signUp(servers[0])).token);
  await servers[0].kill('SIGTERM');
  // Slows each erasure, so that the sweeps overlap, and records it.
  await sql(`
    create table erasures (user_id text);
    create function note() returns trigger language plpgsql as $$
      begin perform pg_sleep(0.2); insert into erasures values (new.user_id); return new; end $$;
    update deletion_requests set requested_at = requested_at - interval '30 days';
    create trigger note after update on deletion_requests for each row execute function note()`);
  await Promise.all([launch(settings), launch(settings)]);
  await eventually(async () => expect(await sql('select id from users')).toEqual([]));
  expect(await sql('select count(*)::int from erasures group by user_id')).toEqual(Array(12).fill({ count: 1 }));
});

test('a second process without Redis is turned away until the first has gone', async () => {
  const DATABASE_URL = await freshDatabase(engines.postgres.url);
  const first = await launch({ DATABASE_URL });
  const why = /exit code 1.*Another server is using the database.*REDIS_URL/s;
  await Promise.all(
    [{}, { REDIS_URL: engines.redis.url }].map((more) =>
      expect(launch({ DATABASE_URL, ...more })).rejects.toThrow(why),
    ),
  );
  await first.kill('SIGKILL');
  await launch({ DATABASE_URL });
});

test('a database or a Redis that is not there at the start is named', async () => {
  const nowhere = `127.0.0.1:${await freePort()}`;
  const DATABASE_URL = await freshDatabase(engines.postgres.url);
  await Promise.all([
    expect(launch({ DATABASE_URL: `postgres://${nowhere}/none` })).rejects.toThrow(/DATABASE_URL.*ECONNREFUSED/),
    expect(launch({ DATABASE_URL, REDIS_URL: `redis://${nowhere}` })).rejects.toThrow(/REDIS_URL.*ECONNREFUSED/),
  ]);
});
