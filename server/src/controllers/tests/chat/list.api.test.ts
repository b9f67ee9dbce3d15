import { HELD, LIST_PAGE, MINUTE, SECOND } from '@tds/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drivers, ids, publish } from '../../../../testing/activities';
import { online } from '../../../../testing/calls';
import { testServer } from '../../../../testing/harness';
import { befriend } from '../../../../testing/safety';
import { pairOf } from '../../../database/friends/friendships';
import { openDirectChat } from '../../../model/chat/membership';
import { newId } from '../../../utils/secrets';

const server = testServer();
const chats = async (driver, query = '') => (await driver.get(`/conversations?${query}`)).body;
const replica = async (driver, query = '') => (await driver.get(`/me/replica?${query}`)).body.changed;
const say = ({ socket }, conversationId) =>
  socket.emitWithAck('message:send', { conversationId, body: newId(), clientId: newId() });
const read = ({ socket }, conversationId, seq) => socket.emitWithAck('conversation:read', { conversationId, seq });

test('pages of any size add up to the whole list, which has the latest message first', async () => {
  const host = await online(await server.driver());
  const groups = [];
  for (const title of ['Walk', 'Coffee', 'Coffee', 'Coffee', 'Ärger', 'darts', 'Supper'])
    groups.push((await publish(host, { title })).chatGroupId);
  const step = fc.tuple(
    fc.constantFrom(...groups.slice(0, 5)),
    fc.constantFrom(0, 1, 20 * SECOND, MINUTE),
    fc.integer({ min: 1, max: 4 }),
  );
  for (const [id, pause, limit] of fc.sample(step, { seed: 14, numRuns: 15 })) {
    server.advance(pause);
    await say(host, id);
    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await chats(host, `limit=${limit}&cursor=${cursor}`);
      paged.push(...page.conversations);
      cursor = page.nextCursor;
    }
    expect(await chats(host)).toEqual({ conversations: paged });
    const times = paged.map(({ lastMessageAt }) => lastMessageAt ?? '');
    expect(times).toEqual(times.toSorted().reverse());
  }
  expect((await chats(host, 'limit=2&cursor=nonsense')).fields).toHaveProperty('cursor');
});

test('the replica holds one page, the latest chats’ messages, and a chat that is asked for', async () => {
  const ann = await online(await server.driver());
  const talk = await befriend(ann, await server.driver());
  for (let count = 0; count < LIST_PAGE; count++) {
    const other = { id: newId(), displayName: `Driver ${count}`, createdAt: server.time };
    await server.world.db.insertInto('users').values(other).execute();
    await openDirectChat(server.world, pairOf(ann.id, other.id));
  }
  await Promise.all(Array.from({ length: HELD.messages + 1 }, () => say(ann, talk)));
  const all = ids((await chats(ann)).conversations);
  const usual = await replica(ann);
  expect([ids(usual.chats.conversations), Object.keys(usual.transcripts)]).toEqual([
    all.slice(0, LIST_PAGE),
    all.slice(0, HELD.chats),
  ]);
  const { messages, hasOlder } = usual.transcripts[talk];
  expect([messages[0].seq, messages.length, hasOlder]).toEqual([2, HELD.messages, true]);
  const foreign = await befriend(await server.driver(), await server.driver());
  const asked = await replica(ann, `open=${all.at(-1)},${foreign}`);
  expect([ids(asked.chats.conversations), Object.keys(asked.transcripts).slice(HELD.chats)]).toEqual([
    all,
    [all.at(-1)],
  ]);
});

test('a newcomer’s list has the group where its last message puts it, and finds a friend’s chat by their id', async () => {
  const [host, guest] = await Promise.all((await drivers(server, 2)).map(online));
  const [direct, { path, chatGroupId }] = [await befriend(host, guest), await publish(host)];
  for (const id of [direct, chatGroupId]) await say(host, id).then(() => server.advance(MINUTE));
  await guest.post(`${path}/join`);
  const listed = async (query) => ids((await chats(guest, query)).conversations);
  expect([await listed('limit=1'), await listed(`personId=${host.id}`), await listed('personId=nobody')]).toEqual([
    [chatGroupId],
    [direct],
    [],
  ]);
});

test('a phone that applies a pushed message has what the server would give', async () => {
  const [host, guest] = await Promise.all((await drivers(server, 2)).map(online));
  const { path, chatGroupId } = await publish(host);
  await guest.post(`${path}/join`);
  const [before] = (await chats(guest)).conversations;
  expect(before).toMatchObject({
    lastSeq: 0,
    readSeq: 0,
    activity: { category: 'coffee', state: 'live', startOffsetMin: -360 },
  });
  await say(host, chatGroupId);
  const [message] = await guest.heard('message:new');
  const held = await replica(guest);
  expect(held.transcripts[chatGroupId].messages).toEqual([message]);
  expect(held.chats.conversations).toEqual([
    { ...before, lastSeq: message.seq, lastMessageAt: message.sentAt, lastMessageBody: message.body, unread: 1 },
  ]);
});

test('a read mark reaches only the reader’s other devices, and never moves back or past the end', async () => {
  const [ann, bo, stranger] = await Promise.all((await drivers(server, 3)).map(online));
  const tablet = await online(await server.driver({ email: bo.email }));
  const id = await befriend(ann, bo);
  await Promise.all([1, 2, 3].map(() => say(ann, id)));
  for (const seq of [2, 1, 2, 99]) expect(await read(bo, id, seq)).toEqual({});
  expect((await read(stranger, id, 1)).error.code).toBe('not_found');
  expect(await tablet.heard('conversation:read')).toEqual([2, 3].map((seq) => ({ conversationId: id, seq })));
  expect([await ann.heard('conversation:read'), await bo.heard('conversation:read')]).toEqual([[], []]);
  expect((await chats(tablet)).conversations).toMatchObject([{ readSeq: 3, unread: 0 }]);
});

test('simultaneous messages and read marks of a group all go through', async () => {
  const members = await Promise.all((await drivers(server, 6)).map(online));
  const { path, chatGroupId } = await publish(members[0]);
  for (const guest of members) await guest.post(`${path}/join`);
  async function chatter(member) {
    let seq;
    for (let round = 0; round < 8; round++) {
      server.advance(20 * SECOND);
      ({ seq } = (await say(member, chatGroupId)).message);
      expect(await read(member, chatGroupId, seq)).toEqual({});
    }
    expect((await chats(member)).conversations[0].readSeq).toBe(seq);
  }
  await Promise.all(members.map(chatter));
});

test('a former friend’s chat and notices keep their name, and lose their photo', async () => {
  const [ann, bo] = await drivers(server, 2);
  await server.world.db.updateTable('users').set({ photoId: 'photo' }).where('id', '=', bo.id).execute();
  await befriend(ann, bo);
  const cards = async () => [
    (await chats(ann)).conversations[0].person,
    (await ann.get('/notices')).body.notices[0].person,
  ];
  expect((await cards()).map(({ photoUrl }) => photoUrl)).not.toContain(null);
  await bo.delete(`/friends/${ann.id}`);
  expect(await cards()).toEqual(Array(2).fill({ id: bo.id, displayName: 'Driver', photoUrl: null }));
});
