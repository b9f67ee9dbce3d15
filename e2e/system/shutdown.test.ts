import { once } from 'node:events';
import { request } from 'node:http';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { queryOnce } from '../../server/testing/postgres';
import { testEngines } from './support/cluster';
import { befriend, eventually, phoneOn, plainSocket } from './support/phone';

const engines = testEngines();

test('SIGTERM finishes the requests and socket events under way, and refuses new ones', async () => {
  const { servers, settings } = await engines.cluster();
  const [one, two] = servers;
  const [ann, bo] = [await phoneOn(one, two), await phoneOn(two)];
  const conversationId = await befriend(ann, bo);
  const heard = bo.listen('message:new');
  const socket = await plainSocket(one, ann.token);
  const say = (body) => socket.emitWithAck('message:send', { conversationId, body, clientId: body });

  // Holds the work up in the database until the shutdown has begun.
  const holder = new pg.Client(settings.DATABASE_URL);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query('begin; select from users for update; select from conversations for update');
  const messages = Promise.all(['first', 'second', 'third'].map(say));
  const edit = ann.put('/me', { bio: 'Saved on the way out' });
  const waiting = "select from pg_stat_activity where wait_event_type = 'Lock'";
  await eventually(async () => expect(await queryOnce(settings.DATABASE_URL, waiting)).toHaveLength(2));

  const exit = one.kill('SIGTERM');
  await eventually(() => expect(fetch(`${one.url}/health`)).rejects.toThrow());
  expect(await say('late')).toMatchObject({ error: { code: 'unavailable' } });
  await holder.query('commit');

  expect((await edit).body.bio).toBe('Saved on the way out');
  expect((await messages).map(({ message }) => message.body)).toEqual(['first', 'second', 'third']);
  expect(await exit).toBe(0);
  await eventually(() => expect(heard.map(({ body }) => body)).toEqual(['first', 'second', 'third']));
  await eventually(() => expect(ann.connections).toBe(2));
});

test('neither a stalled upload nor a database and Redis that hang keep a server from ending', async () => {
  const [server] = (await engines.cluster(1)).servers;
  const headers = { 'content-length': 100, expect: '100-continue' };
  const stalled = request(`${server.url}/auth/email`, { method: 'POST', headers }).on('error', () => {});
  await once(stalled, 'continue');
  for (const engine of [engines.postgres, engines.redis]) {
    engine.freeze();
    onTestFinished(engine.thaw);
  }
  expect(await server.kill('SIGTERM')).toBe(0);
});
