import { DAY } from '@tds/contract';
import { expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { befriend, findInTables, heardBy, hostActivity, idsOf, report, say, STOP } from '../../../../testing/safety';
import { openSession } from '../../../model/accounts/sign-in';

const server = testServer({
  env: { MODERATOR_EMAILS: 'mod@example.com', TURN_URL: 'turn:127.0.0.1:3478', TURN_SECRET: 'secret' },
});
const driver = (email?) => server.driver({ email, at: STOP });
const sees = async (viewer, other) => (await viewer.get(`/users/${other.id}`)).status === 200;
const statusOf = async (email) => (await openSession(server.world, email)).user.status;

test('a suspension reaches every spelling of a mailbox and no other, and is lifted from all together', async () => {
  const [moderator, rude, spare] = await Promise.all(
    ['mod@example.com', 'r.ude+a@gmail.com', 'rude+spare@gmail.com'].map(driver),
  );
  await moderator.post(`/moderation/reports/${(await report(await driver(), 'user', rude.id)).body.id}/suspend`);
  expect((await spare.get('/me')).body.status).toBe('suspended');
  const spellings = ['rude@gmail.com', 'ru.de+1@googlemail.com', spare.email];
  for (const email of spellings) expect(await statusOf(email)).toBe('suspended');
  for (const email of ['rude1@gmail.com', 'rude@example.com']) expect(await statusOf(email)).toBe('active');
  await moderator.delete(`/moderation/suspensions/${rude.id}`);
  for (const email of spellings) expect(await statusOf(email)).toBe('active');
});

test('another spelling is another account, and no moderator', async () => {
  const [moderator, other] = [await driver('mod@example.com'), await driver('mod+1@example.com')];
  expect(other.id).not.toBe(moderator.id);
  expect((await other.get('/me')).body).toMatchObject({ email: 'mod+1@example.com', role: 'driver' });
});

test.each([
  ['al@example.com', 'al+1@example.com', true],
  ['bo+1@example.com', 'bo+2@example.com', true],
  ['c.y@gmail.com', 'cy@gmail.com', true],
  ['d.i@example.com', 'di@example.com', false],
])('a block on %s, for %s: inherited is %s', async (first, second, inherited) => {
  const [victim, blocked] = [await driver(), await driver(first)];
  await victim.post('/blocks', { userId: blocked.id });
  const heir = await driver(second);
  expect([await sees(heir, victim), await sees(victim, heir)]).toEqual([!inherited, true]);
  await victim.delete(`/blocks/${blocked.id}`);
  expect(await sees(heir, victim)).toBe(true);
});

test('an inherited block hides the blocker and stops contact, and changes nothing that the blocker sees', async () => {
  const [victim, third, blocked, heir] = await Promise.all(
    [undefined, undefined, 'ed@example.com', 'ed+1@example.com'].map(driver),
  );
  const [own, theirs] = [await hostActivity(victim), await hostActivity(heir)];
  const shared = await hostActivity(third, [victim, heir]);
  await say(heir, shared.chatGroupId, 'Hello all');
  const messages = `/conversations/${shared.chatGroupId}/messages`;
  const paths = [`/users/${heir.id}`, `/activities/${theirs.id}`, `/activities/${shared.id}`, messages];
  const view = () => Promise.all(paths.map(async (path) => (await victim.get(path)).text));
  const before = await view();
  expect(await heardBy(heir, () => victim.post('/blocks', { userId: blocked.id }))).toContain('replica:changed');

  expect(await view()).toEqual(before);
  expect(idsOf((await victim.get('/nearby')).body.drivers)).toContain(heir.id);
  expect(idsOf((await victim.get('/blocks')).body.blocked)).toEqual([blocked.id]);
  expect(idsOf((await heir.get('/nearby')).body.drivers)).not.toContain(victim.id);
  expect((await heir.post('/friend-requests', { toId: victim.id })).status).toBe(404);
  expect((await heir.post(`/activities/${own.id}/join`)).status).toBe(404);
  expect(await heardBy(heir, () => say(victim, shared.chatGroupId, 'I am in row 4'))).toEqual([]);
  expect(await heardBy(heir, () => victim.post('/friend-requests', { toId: heir.id }))).toEqual([]);
  expect((await victim.get(`/users/${heir.id}`)).body.relation).toBe('sent');
  for (const path of [messages, '/me/replica']) expect((await heir.get(path)).text).not.toContain(victim.id);
});

test('a second account that was already a friend has no chat and no call with the blocker', async () => {
  const [victim, blocked, heir] = await Promise.all([undefined, 'hal@example.com', 'hal+1@example.com'].map(driver));
  const chat = await befriend(heir, victim);
  await victim.post('/blocks', { userId: blocked.id });
  expect(await say(heir, chat, 'It is me')).toBeUndefined();
  const call = async (from, { id }) =>
    (await from.connect()).emitWithAck('call:invite', { calleeId: id, media: 'audio' });
  expect(await call(heir, victim)).toHaveProperty('error');
  expect(await heardBy(heir, async () => expect(await call(victim, heir)).not.toHaveProperty('error'))).toEqual([]);
  expect(idsOf((await victim.get('/friends')).body.friends)).toEqual([heir.id]);
  expect((await heir.get('/me/replica')).text).not.toContain(victim.id);
});

test('a second account that was already a guest does not hear where the blocker moves the pin', async () => {
  const [victim, blocked, heir] = await Promise.all([undefined, 'ivo@example.com', 'ivo+1@example.com'].map(driver));
  const { id } = await hostActivity(victim, [heir]);
  await victim.post('/blocks', { userId: blocked.id });
  const move = async () => expect((await victim.patch(`/activities/${id}`, { lat: 42, lng: -91 })).status).toBe(200);
  expect(await heardBy(heir, move)).toEqual([]);
  expect((await heir.get('/me/replica')).text).not.toContain(id);
});

test('a block outlives the erasure of the blocked account, until the blocker unblocks the new one', async () => {
  const [victim, blocked] = [await driver(), await driver('flo@example.com')];
  await victim.post('/blocks', { userId: blocked.id });
  await blocked.delete('/me');
  server.advance(8 * DAY);
  await server.runJobs();
  expect(await findInTables(server.world.db, blocked.id)).toEqual(['deletion_requests']);
  const returned = await driver(blocked.email);
  await victim.delete(`/blocks/${returned.id}`);
  expect([await sees(returned, victim), await sees(victim, returned)]).toEqual([false, true]);
  await victim.post('/blocks', { userId: returned.id });
  await victim.delete(`/blocks/${returned.id}`);
  expect(await sees(returned, victim)).toBe(true);
});

test('a block between two who share a mailbox does not hide the blocker from themselves', async () => {
  const [one, other] = await Promise.all(['team+1@example.com', 'team+2@example.com'].map(driver));
  await one.post('/blocks', { userId: other.id });
  expect([await sees(one, one), await sees(other, one)]).toEqual([true, false]);
});
