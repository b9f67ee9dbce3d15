import { DAY } from '@tds/contract';
import { beforeAll, expect, test } from 'vitest';
import { httpClient, testServer } from '../../../../testing/harness';
import { befriend, findInTables, hostActivity, idsOf, report, say, STOP } from '../../../../testing/safety';
import { identityHash } from '../../../model/accounts/identities';
import { openSession } from '../../../model/accounts/sign-in';

const server = testServer({ env: { MODERATOR_EMAILS: 'mod@example.com' } });
const drivers = (...names) => Promise.all(names.map((displayName) => server.driver({ displayName, at: STOP })));
let moderator;
beforeAll(async () => void (moderator = await server.driver({ email: 'mod@example.com' })));
const rule = (filed, verdict) => moderator.post(`/moderation/reports/${filed.body.id}/${verdict}`);
const queued = async (filed) =>
  (await moderator.get('/moderation/reports')).body.reports.find(({ id }) => id === filed.body.id);

test('a report keeps the text through an edit, and gives the moderator no place', async () => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  const { id } = await hostActivity(ann, [], { title: 'Rude title' });
  const filed = await report(bo, 'activity', id);
  expect((await report(bo, 'activity', id)).body).toEqual(filed.body);
  await ann.patch(`/activities/${id}`, { title: 'Kind title' });
  expect(await queued(filed)).toEqual({
    id: filed.body.id,
    targetType: 'activity',
    targetId: id,
    reason: 'Abuse',
    state: 'open',
    evidence: 'Rude title',
    reporter: { id: bo.id, displayName: 'Bo' },
    author: { id: ann.id, displayName: 'Ann' },
    createdAt: server.time.toISOString(),
  });
  expect((await rule(filed, 'remove')).body.state).toBe('actioned');
  expect((await bo.post(`/activities/${id}/join`)).status).toBeGreaterThanOrEqual(404);
  expect(await queued(filed)).toBeUndefined();
  expect((await rule(filed, 'dismiss')).body.code).toBe('report_closed');
});

test('only someone who can see a message reports it, and removal takes it from the chat', async () => {
  const [ann, bo, cy] = await drivers('Ann', 'Bo', 'Cy');
  const chat = await befriend(ann, bo);
  const { id } = await say(ann, chat, 'Rude words');
  expect((await report(cy, 'message', id)).text).toBe((await report(cy, 'message', 'nothing')).text);
  expect((await report(ann, 'message', id)).status).toBe(400);
  const filed = await report(bo, 'message', id);
  expect((await queued(filed)).evidence).toBe('Rude words');
  await rule(filed, 'remove');
  expect((await bo.get(`/conversations/${chat}/messages`)).body.messages).toEqual([]);
});

test('a dismissal leaves a profile alone, a removal clears its bio, and a blocker can still report', async () => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  await ann.put('/me', { bio: 'Rude bio' });
  expect((await rule(await report(bo, 'user', ann.id), 'dismiss')).body.state).toBe('dismissed');
  expect((await ann.get('/me')).body.bio).toBe('Rude bio');
  await bo.post('/blocks', { userId: ann.id });
  expect((await report(ann, 'user', bo.id)).status).toBe(404);
  await rule(await report(bo, 'user', ann.id), 'remove');
  expect((await ann.get('/me')).body.bio).toBe('');
});

test('a suspension takes hold at once, can be lifted, and both are recorded', async () => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  const activity = await hostActivity(ann, [bo]);
  const socket = await ann.connect();
  await rule(await report(bo, 'user', ann.id), 'suspend');
  await expect.poll(() => socket.connected).toBe(false);
  expect((await ann.get('/me')).body.status).toBe('suspended');
  expect((await ann.get('/nearby')).body.code).toBe('suspended');
  expect(idsOf((await bo.get('/nearby')).body.drivers)).not.toContain(ann.id);
  expect((await bo.get(`/activities/${activity.id}`)).body.state).toBe('cancelled');
  expect(idsOf((await moderator.get('/moderation/suspensions')).body.suspended)).toContain(ann.id);
  server.advance(1000);
  await moderator.delete(`/moderation/suspensions/${ann.id}`);
  expect((await openSession(server.world, ann.email)).user.status).toBe('active');
  const record = server.world.db.selectFrom('moderationActions').selectAll().where('subjectId', '=', ann.id);
  expect(await record.orderBy('createdAt').execute()).toMatchObject([
    { action: 'suspend', moderatorId: moderator.id },
    { action: 'lift', moderatorId: moderator.id },
  ]);
});

test('deletion does not lift a suspension', async () => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  await rule(await report(bo, 'user', ann.id), 'suspend');
  expect((await ann.delete('/me')).status).toBe(202);
  expect((await moderator.delete(`/moderation/suspensions/${ann.id}`)).status).toBe(404);
  server.advance(8 * DAY);
  await server.runJobs();
  const { user, token } = await openSession(server.world, ann.email);
  expect(user.id).not.toBe(ann.id);
  expect(user.status).toBe('suspended');
  await moderator.delete(`/moderation/suspensions/${user.id}`);
  expect((await httpClient(server.url, token).get('/me')).body.status).toBe('active');
});

test('deleting the account before a moderator acts does not escape the suspension', async () => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  const filed = await report(bo, 'user', ann.id);
  await ann.delete('/me');
  expect((await rule(filed, 'suspend')).body.state).toBe('actioned');
  expect((await ann.get('/me')).status).toBe(401);
  server.advance(8 * DAY);
  await server.runJobs();
  expect((await openSession(server.world, ann.email)).user.status).toBe('suspended');
});

test('nor does signing up afresh meanwhile: the new account is suspended at once', async () => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  const filed = await report(bo, 'user', ann.id);
  await ann.delete('/me');
  const fresh = await server.driver({ email: ann.email, at: STOP });
  const socket = await fresh.connect();
  await rule(filed, 'suspend');
  await expect.poll(() => socket.connected).toBe(false);
  expect((await fresh.get('/me')).body.status).toBe('suspended');
  await moderator.delete(`/moderation/suspensions/${fresh.id}`);
  expect((await openSession(server.world, ann.email)).user.status).toBe('active');
});

test('a reported driver who is not suspended leaves no hash behind the erasure', async () => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  const hash = await identityHash(server.world, 'email', ann.email);
  await report(bo, 'user', ann.id);
  await ann.delete('/me');
  expect(await findInTables(server.world.db, ann.email)).toEqual([]);
  expect(await findInTables(server.world.db, hash)).toEqual(['identities']);
  server.advance(8 * DAY);
  await server.runJobs();
  expect(await findInTables(server.world.db, hash)).toEqual([]);
});

test('whatever hides or shows earlier messages is announced to those who may hold them', async () => {
  const [host, guest, third] = await drivers('Host', 'Guest', 'Third');
  const { chatGroupId } = await hostActivity(host, [guest, third]);
  const [first] = [await say(guest, chatGroupId, 'One'), await say(guest, chatGroupId, 'Two')];
  const socket = await host.connect();
  const steps = [
    [async () => rule(await report(third, 'message', first.id), 'remove'), ['Two']],
    [() => guest.post('/blocks', { userId: host.id }), []],
    [() => guest.delete(`/blocks/${host.id}`), ['Two']],
    [() => host.post('/blocks', { userId: guest.id }), []],
    [() => host.delete(`/blocks/${guest.id}`), ['Two']],
    [async () => rule(await report(third, 'user', guest.id), 'suspend'), []],
    [() => moderator.delete(`/moderation/suspensions/${guest.id}`), ['Two']],
    [() => guest.delete('/me'), []],
  ];
  for (const [act, bodies] of steps) {
    socket.heard.length = 0;
    await act();
    await expect.poll(() => socket.heard).toContainEqual(['messages:changed', { conversationId: chatGroupId }]);
    const { messages } = (await host.get(`/conversations/${chatGroupId}/messages`)).body;
    expect(messages.map(({ body }) => body)).toEqual(bodies);
  }
});
