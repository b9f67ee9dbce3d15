import { setTimeout as delay } from 'node:timers/promises';
import { HOUR } from '@tds/contract';
import { describe, expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { updateUser } from '../../../database/accounts/users';
import { newId } from '../../../utils/secrets';

const server = testServer();
const chats = async (driver) => (await driver.get('/conversations')).body.conversations;
const page = (driver, id, query = '') => driver.get(`/conversations/${id}/messages${query}`);
const bodies = async (driver, id) => (await page(driver, id)).body.messages.map(({ body }) => body);
const heard = ({ socket }) => socket.heard.filter(([name]) => name === 'message:new').map(([, { body }]) => body);
const say = ({ socket }, conversationId, body, clientId = newId()) =>
  socket.emitWithAck('message:send', { conversationId, body, clientId });

async function online(displayName, host = server) {
  const driver = await host.driver({ displayName });
  return { ...driver, socket: await driver.connect() };
}

async function befriend(a, b) {
  await a.post('/friend-requests', { toId: b.id });
  await b.post('/friend-requests', { toId: a.id });
  return (await chats(a))[0].id;
}

async function friends(host = server) {
  const [ann, bo] = [await online('Ann', host), await online('Bo', host)];
  return { ann, bo, id: await befriend(ann, bo) };
}

async function group() {
  const [host, ann, bo] = [await online('Host'), await online('Ann'), await online('Bo')];
  const plan = { title: 'Supper', category: 'meal', lat: 41.6, lng: -90.8, startAt: 'now', durationMin: 60 };
  const { body } = await host.post('/activities', plan);
  const path = `/activities/${body.id}`;
  for (const guest of [ann, bo]) await guest.post(`${path}/join`);
  return { host, ann, bo, path, id: body.chatGroupId };
}

test('a repeated clientId is stored, delivered and counted once', async () => {
  const { ann, bo, id } = await friends();
  const otherPhone = { socket: await ann.connect() };
  const [first, second] = await Promise.all([say(ann, id, 'Hello', 'c1'), say(otherPhone, id, 'Hello', 'c1')]);
  expect(second).toEqual(first);
  await say(bo, id, 'Hi', 'c1');
  expect(heard(bo)).toEqual(['Hello', 'Hi']);
  expect(await chats(bo)).toMatchObject([{ unread: 1, lastMessageBody: 'Hi' }]);
  await bo.post(`/conversations/${id}/read`, { seq: 1_000_000 });
  expect((await chats(bo))[0].unread).toBe(0);
  await say(ann, id, 'Still there?');
  expect((await chats(bo))[0].unread).toBe(1);
});

test('pages run back from the end and forward from a seq', async () => {
  const { ann, bo, id } = await friends();
  await Promise.all(Array.from({ length: 105 }, (_, index) => say(ann, id, `${index + 1}`)));
  const span = async (query) => {
    const { messages, hasMore } = (await page(bo, id, query)).body;
    return [messages[0].body, messages.at(-1).body, hasMore];
  };
  expect(await span('')).toEqual(['6', '105', true]);
  expect(await span('?before=6')).toEqual(['1', '5', false]);
  expect(await span('?after=0')).toEqual(['1', '100', true]);
  expect(await span('?after=100')).toEqual(['101', '105', false]);
}, 60_000);

test('1,000 messages over a link that is cut at random arrive once and in order', async () => {
  const { ann, bo, id } = await friends();
  const written = Array.from({ length: 1000 }, (_, index) => `#${index}`);
  let lostAnswers = 0;
  for (const body of written) {
    while (true) {
      if (!ann.socket.connected) ann.socket = await ann.connect();
      const { socket } = ann;
      const cut = Math.random() < 0.1 && delay(Math.random() * 4).then(() => socket.close());
      const [answer] = await Promise.all([say(ann, id, body, body).catch(() => void lostAnswers++), cut]);
      if (answer) break;
    }
  }
  expect(lostAnswers).toBeGreaterThan(0);
  await expect.poll(() => heard(bo)).toEqual(written);
}, 180_000);

test('former friends can read but not write, until they are friends again', async () => {
  const { ann, bo, id } = await friends();
  const sent = await say(ann, id, 'Hello', 'c1');
  await bo.delete(`/friends/${ann.id}`);
  expect((await say(ann, id, 'Hello?')).error.code).toBe('not_friends');
  expect(await say(ann, id, 'Hello', 'c1')).toEqual(sent);
  expect(await bodies(bo, id)).toEqual(['Hello']);
  expect(await befriend(ann, bo)).toBe(id);
  expect((await say(ann, id, 'Welcome back')).message.body).toBe('Welcome back');
});

test('a block or a suspension hides a direct conversation', async () => {
  const blocked = await friends();
  await blocked.bo.post('/blocks', { userId: blocked.ann.id });
  const suspended = await friends();
  await updateUser(server.world.db, suspended.bo.id, { status: 'suspended' });
  for (const { ann, id } of [blocked, suspended]) {
    expect(await chats(ann)).toEqual([]);
    expect((await page(ann, id)).status).toBe(404);
    expect((await say(ann, id, 'Hello?')).error.code).toBe('not_found');
  }
});

test('leaving an activity ends access on an open socket', async () => {
  const { host, ann, bo, path, id } = await group();
  await ann.post(`${path}/leave`);
  await say(host, id, 'Table 4');
  await expect.poll(() => heard(bo)).toEqual(['Table 4']);
  expect((await say(ann, id, 'Wait')).error.code).toBe('not_found');
  expect([heard(ann), await chats(ann), (await page(ann, id)).status]).toEqual([[], [], 404]);
});

test('guests who have a block between them get nothing of each other', async () => {
  const { host, ann, bo, id } = await group();
  await ann.post('/blocks', { userId: bo.id });
  await say(ann, id, 'From Ann');
  expect(await chats(bo)).toMatchObject([{ unread: 0, lastMessageAt: null, lastMessageBody: null }]);
  await say(bo, id, 'From Bo');
  expect([heard(bo), await bodies(bo, id), await bodies(ann, id)]).toEqual([['From Bo'], ['From Bo'], ['From Ann']]);
  expect(await bodies(host, id)).toEqual(['From Ann', 'From Bo']);
});

test('a group chat closes 24 hours after the end or the cancellation', async () => {
  const [ended, cancelled] = [await group(), await group()];
  await cancelled.host.post(`${cancelled.path}/cancel`);
  const refusals = () =>
    Promise.all([ended, cancelled].map(async ({ ann, id }) => (await say(ann, id, 'Hi')).error?.code));
  server.advance(24 * HOUR - 1);
  expect(await refusals()).toEqual([undefined, undefined]);
  server.advance(1);
  expect(await refusals()).toEqual([undefined, 'chat_closed']);
  server.advance(HOUR);
  expect(await refusals()).toEqual(['chat_closed', 'chat_closed']);
});

test('bad input gets an error, and the socket lives on', async () => {
  const { ann, id } = await friends();
  for (const payload of [null, 7, 'text', [], {}, { conversationId: id, body: 'No clientId' }])
    expect((await ann.socket.emitWithAck('message:send', payload)).error.code).toBe('invalid_input');
  for (const body of ['', '  ', 'a'.repeat(2001), 'a\0b', 5])
    expect((await say(ann, id, body)).error.code).toBe('invalid_input');
  ann.socket.emit('message:send');
  expect((await say(ann, id, '🚚'.repeat(2000))).message.seq).toBe(1);
});

describe('with rate limits', () => {
  const limited = testServer({ limited: true });

  test('a sender may burst 120 messages, then 2 a second', async () => {
    const { ann, id } = await friends(limited);
    const started = Date.now();
    let sent = 0;
    let error;
    while (!({ error } = await say(ann, id, 'Hi')).error) sent++;
    expect(error.code).toBe('too_fast');
    expect(sent).toBeGreaterThanOrEqual(120);
    expect(sent).toBeLessThanOrEqual(122 + 2 * Math.ceil((Date.now() - started) / 1000));
  }, 60_000);
});
