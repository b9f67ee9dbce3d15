import { expect, test } from 'vitest';
import { testServer } from '../../testing/harness';

const server = testServer({ limited: true });
const drivers = (...names) => Promise.all(names.map((displayName) => server.driver({ displayName })));
const ask = (from, to) => from.post('/friend-requests', { toId: to.id });
const friendIds = async (driver) => (await driver.get('/friends')).body.friends.map(({ id }) => id);
const chats = async (driver) => (await driver.get('/conversations')).body.conversations;
const notices = async (driver) => (await driver.get('/notices')).body.notices;

test('an accepted request makes two friends and a direct conversation', async () => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  const socket = await bo.connect();
  const { id } = (await ask(ann, bo)).body;
  expect((await ask(ann, bo)).body).toEqual({ id, state: 'pending' });
  expect((await bo.get('/friend-requests')).body).toMatchObject({
    incoming: [{ id, person: { id: ann.id } }],
    sent: [],
  });
  await expect.poll(() => socket.heard.map(([name]) => name)).toEqual(['notice:new', 'relation:changed']);
  expect((await ann.post(`/friend-requests/${id}/accept`)).status).toBe(404);
  for (let tries = 0; tries < 2; tries++)
    expect((await bo.post(`/friend-requests/${id}/accept`)).body).toEqual({ id, state: 'accepted' });
  expect([await friendIds(ann), await friendIds(bo)]).toEqual([[bo.id], [ann.id]]);
  expect(await chats(ann)).toMatchObject([{ kind: 'direct', title: 'Bo', canSend: true }]);
  expect(await notices(ann)).toMatchObject([{ kind: 'friend_accepted', read: false, person: { id: bo.id } }]);
  await ann.post('/notices/read');
  expect(await notices(ann)).toMatchObject([{ read: true }]);
});

test('crossed requests sent at the same moment merge', async () => {
  for (let round = 0; round < 5; round++) {
    const [ann, bo] = await drivers('Ann', 'Bo');
    const answers = await Promise.all([ask(ann, bo), ask(bo, ann), ask(ann, bo), ask(bo, ann)]);
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
    expect(await friendIds(ann)).toEqual([bo.id]);
    expect(await chats(bo)).toHaveLength(1);
  }
});

test.each(['decline', 'cancel'])('after a %s the request and its notice are gone', async (action) => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  const { id } = (await ask(ann, bo)).body;
  await (action === 'cancel' ? ann : bo).post(`/friend-requests/${id}/${action}`);
  expect((await bo.post(`/friend-requests/${id}/accept`)).body.code).toBe('request_closed');
  expect((await ann.get('/friend-requests')).body.sent).toEqual([]);
  expect(await notices(bo)).toEqual([]);
});

test('oneself, a hidden stranger and a blocker cannot be asked', async () => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  const missing = await ask(ann, { id: 'nobody' });
  expect(missing.status).toBe(404);
  expect((await ask(ann, ann)).status).toBe(400);
  expect((await ask(ann, await server.driver({ visibility: 'hidden' }))).text).toBe(missing.text);
  const { id } = (await ask(ann, bo)).body;
  await bo.post('/blocks', { userId: ann.id });
  expect((await ask(ann, bo)).text).toBe(missing.text);
  expect((await ann.post(`/friend-requests/${id}/cancel`)).text).toBe(missing.text);
  expect(await notices(bo)).toEqual([]);
});

test('a driver may send 100 requests a day', async () => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  for (let sent = 0; sent < 100; sent++) {
    const { id } = (await ask(ann, bo)).body;
    expect((await ann.post(`/friend-requests/${id}/cancel`)).status).toBe(200);
  }
  expect((await ask(ann, bo)).status).toBe(429);
}, 60_000);
