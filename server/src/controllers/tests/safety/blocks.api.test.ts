import { expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { befriend, hostActivity, idsOf, say, STOP } from '../../../../testing/safety';

const server = testServer();
const drivers = (...names) => Promise.all(names.map((displayName) => server.driver({ displayName, at: STOP })));
const nearby = async (driver) => idsOf((await driver.get('/nearby')).body.drivers);

test('a block cancels a pending request and hides each driver from the other', async () => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  await ann.post('/friend-requests', { toId: bo.id });
  expect(await nearby(ann)).toContain(bo.id);
  const listed = { blocked: [{ id: ann.id, displayName: 'Ann' }] };
  expect((await bo.post('/blocks', { userId: ann.id })).body).toEqual(listed);
  expect((await bo.post('/blocks', { userId: ann.id })).body).toEqual(listed);
  const missing = (await ann.get('/users/nobody')).text;
  for (const [one, other] of [
    [ann, bo],
    [bo, ann],
  ]) {
    expect(await nearby(one)).not.toContain(other.id);
    expect((await one.get('/friend-requests')).body).toEqual({ incoming: [], sent: [] });
    expect((await one.get(`/users/${other.id}`)).text).toBe(missing);
    expect((await one.post('/friend-requests', { toId: other.id })).text).toBe(missing);
  }
  expect((await ann.post('/blocks', { userId: bo.id })).text).toBe(missing);
  expect((await ann.get('/blocks')).body.blocked).toEqual([]);
});

test('a block ends a friendship and a place as a guest, and unblocking restores neither', async () => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  await befriend(ann, bo);
  const activity = await hostActivity(ann, [bo]);
  await bo.post('/blocks', { userId: ann.id });
  expect((await bo.get(`/activities/${activity.id}`)).status).toBe(404);
  expect((await bo.get('/conversations')).body.conversations).toEqual([]);
  await ann.delete(`/blocks/${bo.id}`);
  expect(await nearby(ann)).not.toContain(bo.id);
  expect((await bo.delete(`/blocks/${ann.id}`)).body.blocked).toEqual([]);
  expect((await bo.get(`/users/${ann.id}`)).body.relation).toBe('none');
  expect((await bo.get(`/activities/${activity.id}`)).body).toMatchObject({ joined: false, participantCount: 1 });
});

test("in a third driver's activity, neither gets the other's name, messages or unread count", async () => {
  const [ann, bo, cy] = await drivers('Ann', 'Bo', 'Cy');
  const { id, chatGroupId } = await hostActivity(cy, [ann, bo]);
  await bo.post('/blocks', { userId: ann.id });
  await say(ann, chatGroupId, 'From Ann');
  expect(idsOf((await bo.get(`/activities/${id}`)).body.participants)).not.toContain(ann.id);
  expect((await bo.get(`/conversations/${chatGroupId}/messages`)).body.messages).toEqual([]);
  expect((await bo.get('/conversations')).body.conversations).toMatchObject([{ unread: 0 }]);
  expect((await cy.get('/conversations')).body.conversations).toMatchObject([{ unread: 1 }]);
});

test('a hidden driver who wrote in a group chat and left can be blocked by its readers alone', async () => {
  const [host, guest, shunned, outsider] = await drivers('Host', 'Guest', 'Shunned', 'Outsider');
  const [writer, silent] = await drivers('Writer', 'Silent');
  const { id, chatGroupId } = await hostActivity(host, [guest, shunned, writer, silent]);
  await say(writer, chatGroupId, 'Rude words');
  await writer.post('/blocks', { userId: shunned.id });
  for (const leaver of [writer, silent]) {
    await leaver.put('/me', { visibility: 'hidden' });
    await leaver.post(`/activities/${id}/leave`);
  }
  const missing = (await guest.get('/users/nobody')).text;
  expect((await guest.get(`/users/${writer.id}`)).text).toBe(missing);
  expect((await guest.post('/blocks', { userId: silent.id })).text).toBe(missing);
  expect((await outsider.post('/blocks', { userId: writer.id })).text).toBe(missing);
  expect(idsOf((await shunned.post('/blocks', { userId: writer.id })).body.blocked)).toEqual([writer.id]);

  expect(idsOf((await guest.post('/blocks', { userId: writer.id })).body.blocked)).toEqual([writer.id]);
  expect((await guest.get(`/conversations/${chatGroupId}/messages`)).body.messages).toEqual([]);
});

test('nobody blocks themselves or a driver who does not exist', async () => {
  const [ann] = await drivers('Ann');
  expect((await ann.post('/blocks', { userId: ann.id })).status).toBe(400);
  expect((await ann.post('/blocks', { userId: 'nobody' })).status).toBe(404);
});
