import { DAY, LIST_PAGE } from '@tds/contract';
import { expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { pairOf } from '../../../database/friends/friendships';
import { writeCursor } from '../../../utils/cursor';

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

/** Drivers who are visible to all, stored directly. Gives their ids. */
async function crowd(prefix, names) {
  const profile = { interests: ['pets'], visibility: 'all', createdAt: server.time };
  const rows = names.map((displayName, at) => ({
    id: `${at % 2 ? '-' : 'zz'}${prefix}${at}`,
    displayName,
    ...profile,
  }));
  await server.world.db.insertInto('users').values(rows).execute();
  return rows.map(({ id }) => id);
}

function befriend(driver, ids) {
  const rows = ids.map((id) => ({ ...pairOf(driver.id, id), since: server.time }));
  return server.world.db.insertInto('friendships').values(rows).execute();
}

test('a driver may send 100 requests a day', async () => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  for (const id of await crowd('asked', Array(100).fill('Sam'))) expect((await ask(ann, { id })).status).toBe(200);
  expect((await ask(ann, bo)).status).toBe(429);
  expect((await ann.get('/friend-requests')).body.sent).toHaveLength(100);
  expect((await ann.get('/me/replica')).body.changed.requests.sent).toHaveLength(LIST_PAGE);
});

test.each([
  ['decline', 2],
  ['cancel', 5],
])('after a %s for time %i, that driver cannot be asked for 30 days', async (action, times) => {
  const [ann, bo, cy] = await drivers('Ann', 'Bo', 'Cy');
  async function fail() {
    const { id } = (await ask(ann, bo)).body;
    server.advance(DAY);
    expect((await (action === 'cancel' ? ann : bo).post(`/friend-requests/${id}/${action}`)).status).toBe(200);
  }
  for (let time = 0; time < times; time++) await fail();
  const { status, headers, body } = await ask(ann, bo);
  expect([status, Number(headers.get('retry-after'))]).toEqual([429, (30 * DAY) / 1000]);
  expect(body.message).toContain('in 30 days');
  expect((await ask(ann, cy)).status).toBe(200);
  server.advance(30 * DAY - 1);
  expect((await ask(ann, bo)).status).toBe(429);
  server.advance(1);
  await fail();
  expect((await ask(ann, bo)).status).toBe(429);
  await ask(bo, ann);
  expect((await ask(ann, bo)).body.state).toBe('accepted');
});

test('pages of friends are in the order of their names, and add up to the whole list', async () => {
  const [ann, renamed] = await drivers('Ann', 'Aaron');
  const ids = await crowd('paged', ['Zoe', 'émile', 'Bo', 'Bo', 'al', 'Eve', 'Bo', 'Cut off']);
  await befriend(ann, [...ids, renamed.id]);
  await renamed.put('/me', { displayName: 'Walt' });
  await server.world.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', ids.at(-1)).execute();
  const whole = (await ann.get('/friends')).body;
  expect(whole.friends.map(({ displayName }) => displayName).join(' ')).toBe('al Bo Bo Bo émile Eve Walt Zoe');
  expect(whole).not.toHaveProperty('nextCursor');
  for (const limit of [1, 3, 8]) {
    const pages = [];
    for (let cursor = ''; cursor !== null; cursor = pages.at(-1).nextCursor)
      pages.push((await ann.get(`/friends?limit=${limit}&cursor=${cursor}`)).body);
    expect(pages.flatMap(({ friends }) => friends)).toEqual(whole.friends);
    expect(pages).toHaveLength(Math.ceil(8 / limit));
  }
  for (const cursor of ['nonsense', writeCursor(['\0', 'id'])])
    expect((await ann.get(`/friends?cursor=${cursor}`)).body.fields).toHaveProperty('cursor');
});

test("the replica holds the first page of friends, and nobody's distance", async () => {
  const at = { lat: 35, lng: -101 };
  const [ann, friend, asked, asking] = await Promise.all([1, 2, 3, 4].map(() => server.driver({ at })));
  await befriend(ann, [friend.id, ...(await crowd('held', Array(LIST_PAGE).fill('Sam')))]);
  await Promise.all([ask(ann, asked), ask(asking, ann)]);
  const { friends, requests } = (await ann.get('/me/replica')).body.changed;
  const page = (await ann.get(`/friends?limit=${LIST_PAGE}`)).body;
  expect(page).toMatchObject({ friends: expect.arrayContaining([expect.objectContaining({ distanceKm: 3 })]) });
  expect(friends).toEqual({ ...page, friends: page.friends.map((person) => ({ ...person, distanceKm: null })) });
  const unplaced = [{ person: { distanceKm: null } }];
  expect(requests).toMatchObject({ incoming: unplaced, sent: unplaced });
});

test("a friend's phone hears of a new name, and nobody's of a new mode or point", async () => {
  const [ann, friend, stranger] = await drivers('Ann', 'Bo', 'Cy');
  await befriend(ann, [friend.id]);
  await ask(stranger, ann);
  const sockets = [await friend.connect(), await stranger.connect()];
  await ann.post('/me/location', { lat: 35, lng: -101 });
  await ann.put('/me', { visibility: 'hidden', displayName: 'Ann' });
  await ann.put('/me', { displayName: 'Annie' });
  server.world.fanout.send([friend.id, stranger.id], 'end', {});
  await expect
    .poll(() => sockets.map(({ heard }) => heard.map(([name]) => name)))
    .toEqual([['replica:changed', 'end'], ['end']]);
});

test("a driver's link lets a request through while both are hidden, but not past a block or once revoked", async () => {
  const hidden = { at: { lat: 35, lng: -101 }, visibility: 'hidden' };
  const [ann, bo, blocked, late] = await Promise.all([1, 2, 3, 4].map(() => server.driver(hidden)));
  const { key } = (await ann.post('/me/link')).body;
  const use = (driver) => driver.post('/friend-requests', { key });
  const { id } = (await use(bo)).body;
  expect((await use(bo)).body).toEqual({ id, state: 'pending' });
  expect((await ann.get('/friend-requests')).body.incoming).toMatchObject([{ id, person: { distanceKm: null } }]);
  await ann.post('/friend-requests', { key: (await blocked.post('/me/link')).body.key });
  await blocked.post('/blocks', { userId: ann.id });
  expect([(await use(blocked)).status, (await use(ann)).status]).toEqual([404, 400]);
  for (const body of [{}, { key, toId: ann.id }]) expect((await late.post('/friend-requests', body)).status).toBe(400);
  await ann.delete('/me/link');
  expect((await use(late)).status).toBe(404);
});

test("a request to a blocked driver's second account looks sent, and that account hears nothing", async () => {
  const [ann, first] = [await server.driver(), await server.driver({ email: 'pest@example.com' })];
  await ann.post('/blocks', { userId: first.id });
  const second = await server.driver({ email: 'pest+1@example.com' });
  const socket = await second.connect();
  const { id } = (await ask(ann, second)).body;
  expect((await ann.get('/friend-requests')).body.sent).toMatchObject([{ id }]);
  expect([(await second.get('/friend-requests')).body.incoming, await notices(second)]).toEqual([[], []]);
  expect((await ask(second, ann)).status).toBe(404);
  await ann.post(`/friend-requests/${id}/cancel`);
  server.world.fanout.send([second.id], 'end', {});
  await expect.poll(() => socket.heard).toEqual([['end', {}]]);
});
