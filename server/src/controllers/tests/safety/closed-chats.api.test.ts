import { CLOSED_CHAT_DAYS, DAY } from '@tds/contract';
import { expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { befriend, findInTables, heardBy, hostActivity, report, say } from '../../../../testing/safety';

const server = testServer({ env: { MODERATOR_EMAILS: 'mod@example.com' } });
const drivers = (...names) => Promise.all(names.map((displayName) => server.driver({ displayName })));
const moderator = () => server.driver({ email: 'mod@example.com' });
const closedTo = async (driver) => (await driver.get('/closed-chats')).body.chats;
const queued = async (filed) =>
  (await (await moderator()).get('/moderation/reports')).body.reports.find(({ id }) => id === filed.body.id);

async function threaten() {
  const [victim, rude] = await drivers('Victim', 'Rude');
  return { victim, rude, threat: await say(rude, await befriend(rude, victim), 'A threat') };
}

test('after a threat and a block, the victim reports both and blocks back, unnoticed, by the name last seen', async () => {
  const { victim, rude, threat } = await threaten();
  await rude.post('/blocks', { userId: victim.id });
  await rude.put('/me', { displayName: 'Renamed' });
  expect(await queued(await report(victim, 'message', threat.id))).toMatchObject({ evidence: 'A threat' });
  expect(await queued(await report(victim, 'user', rude.id))).toMatchObject({ author: { id: rude.id } });
  expect(await heardBy(rude, () => victim.post('/blocks', { userId: rude.id }))).toEqual([]);
  expect((await victim.get('/blocks')).body.blocked).toEqual([{ id: rude.id, displayName: 'Rude' }]);
  await rude.delete(`/blocks/${victim.id}`);
  expect((await rude.get(`/users/${victim.id}`)).status).toBe(404);
});

const suspend = async (victim, rude) =>
  (await moderator()).post(`/moderation/reports/${(await report(victim, 'user', rude.id)).body.id}/suspend`);

const CLOSINGS = [
  ['their block', (victim, rude) => rude.post('/blocks', { userId: victim.id })],
  ["one's own block", (victim, rude) => victim.post('/blocks', { userId: rude.id })],
  ['a suspension', suspend],
  ['a deletion', (_, rude) => rude.delete('/me')],
] as const;

test.each(CLOSINGS)(
  'a chat closed by %s is listed by date alone, and is reported with its messages',
  async (_, close) => {
    const { victim, rude } = await threaten();
    expect(await closedTo(victim)).toEqual([]);
    await close(victim, rude);
    const chats = await closedTo(victim);
    expect(chats).toEqual([{ id: expect.any(String), closedAt: server.time.toISOString() }]);
    const path = `/closed-chats/${chats[0].id}`;
    expect(await queued(await victim.post(`${path}/report`, { reason: 'Threats' }))).toMatchObject({
      author: { id: rude.id },
      evidence: 'Rude\n“A threat”',
    });
    expect((await (await server.driver()).post(`${path}/block`)).status).toBe(404);
    expect((await victim.post(`${path}/block`)).status).toBe(200);
  },
);

test.each(CLOSINGS)('a writer whom %s hides in an open group is listed and reported alike', async (_, close) => {
  const [host, victim, rude] = await drivers('Host', 'Victim', 'Rude');
  await say(rude, (await hostActivity(host, [victim, rude])).chatGroupId, 'A threat');
  await close(victim, rude);
  const chats = await closedTo(victim);
  expect(chats).toEqual([{ id: expect.any(String), closedAt: server.time.toISOString() }]);
  expect(await queued(await victim.post(`/closed-chats/${chats[0].id}/report`, { reason: 'Threats' }))).toMatchObject({
    author: { id: rude.id },
    evidence: 'Rude\n“A threat”',
  });
});

test('that lasts for 30 days, whatever a job did under a clock that was a day ahead', async () => {
  const { victim, rude, threat } = await threaten();
  await rude.post('/blocks', { userId: victim.id });
  server.advance((CLOSED_CHAT_DAYS + 1) * DAY - 1);
  await server.runJobs();
  server.advance(-DAY);
  expect((await report(victim, 'message', threat.id)).status).toBe(200);
  server.advance(1);
  expect(await closedTo(victim)).toEqual([]);
  expect((await report(victim, 'message', threat.id)).status).toBe(404);
  expect((await report(victim, 'user', rude.id)).status).toBe(404);
  expect((await victim.post('/blocks', { userId: rude.id })).status).toBe(404);
  server.advance(2 * DAY);
  await server.runJobs();
  expect(await findInTables(server.world.db, victim.id)).not.toContain('closed_chats');
});

test('a chat that opens again is no longer listed', async () => {
  const { victim, rude } = await threaten();
  await rude.post('/blocks', { userId: victim.id });
  await rude.delete(`/blocks/${victim.id}`);
  expect(await closedTo(victim)).toEqual([]);
});

test('in a group, what was written before a block can be reported, and what came after cannot', async () => {
  const [host, victim, rude] = await drivers('Host', 'Victim', 'Rude');
  const { chatGroupId } = await hostActivity(host, [victim, rude]);
  const [threat, hosts] = [await say(rude, chatGroupId, 'A threat'), await say(host, chatGroupId, 'Another')];
  await rude.post('/blocks', { userId: victim.id });
  const later = await say(rude, chatGroupId, 'Unseen');
  expect((await report(victim, 'message', threat.id)).status).toBe(200);
  expect((await report(victim, 'message', later.id)).status).toBe(404);
  expect(await closedTo(victim)).toHaveLength(1);
  await host.post('/blocks', { userId: victim.id });
  expect((await report(victim, 'message', hosts.id)).status).toBe(200);
  expect(await closedTo(victim)).toHaveLength(2);
});

test('a guest can report the host who has removed them', async () => {
  const [host, victim] = await drivers('Host', 'Victim');
  const { id, chatGroupId } = await hostActivity(host, [victim]);
  const threat = await say(host, chatGroupId, 'A threat');
  await host.delete(`/activities/${id}/participants/${victim.id}`);
  expect(await closedTo(victim)).toHaveLength(1);
  expect((await report(victim, 'message', threat.id)).status).toBe(200);
});

test.each([
  ['a removal', ({ host, victim, id }) => host.delete(`/activities/${id}/participants/${victim.id}`)],
  ["the host's block", ({ host, victim }) => host.post('/blocks', { userId: victim.id })],
  ['a block of the host', ({ host, victim }) => victim.post('/blocks', { userId: host.id })],
  [
    'a moderator',
    async ({ victim, id }) =>
      (await moderator()).post(`/moderation/reports/${(await report(victim, 'activity', id)).body.id}/remove`),
  ],
])("a group closed by %s is listed once, and a guest's threat in it can be reported", async (_, close) => {
  const [host, victim, rude, kind] = await drivers('Host', 'Victim', 'Rude', 'Kind');
  const { id, chatGroupId } = await hostActivity(host, [victim, rude, kind]);
  await say(kind, chatGroupId, 'Hello');
  const threat = await say(rude, chatGroupId, 'A threat');
  await close({ host, victim, id });
  await say(rude, chatGroupId, 'Unseen');
  const chats = await closedTo(victim);
  expect(chats).toHaveLength(1);
  expect(await queued(await victim.post(`/closed-chats/${chats[0].id}/report`, { reason: 'Threats' }))).toMatchObject({
    author: { id: host.id },
    evidence: 'Host\nA guest in their group, Kind, wrote: “Hello”\nA guest in their group, Rude, wrote: “A threat”',
  });
  expect(await queued(await report(victim, 'message', threat.id))).toMatchObject({ author: { id: rude.id } });
  expect((await victim.post('/blocks', { userId: rude.id })).status).toBe(200);
  await kind.delete('/me');
  expect(await closedTo(victim)).toEqual(chats);
});

test('the Blocked list does not follow a change of name', async () => {
  const [ann, bo] = await drivers('Ann', 'Bo');
  await ann.post('/blocks', { userId: bo.id });
  await bo.put('/me', { displayName: 'Renamed' });
  expect((await ann.post('/blocks', { userId: bo.id })).body.blocked).toEqual([{ id: bo.id, displayName: 'Bo' }]);
  expect(await closedTo(bo)).toEqual([]);
});
