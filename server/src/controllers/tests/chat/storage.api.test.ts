import { MAX_UNREAD } from '@tds/contract';
import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { drivers, publish } from '../../../../testing/activities';
import { testServer } from '../../../../testing/harness';
import { appendMessage } from '../../../database/chat/message-append';
import { removeMember } from '../../../model/chat/membership';
import { transaction } from '../../../model/world';
import { newId } from '../../../utils/secrets';

const server = testServer();
const heard = (socket) => socket.heard.filter(([name]) => name === 'message:new').map(([, { body }]) => body);
const say = (socket, conversationId, body, clientId = newId()) =>
  socket.emitWithAck('message:send', { conversationId, body, clientId });

function append({ id: senderId }, conversationId, clientId = newId()) {
  return appendMessage(server.world.db, {
    id: newId(),
    conversationId,
    senderId,
    clientId,
    body: '"\\',
    sentAt: server.time,
    system: false,
  });
}

async function group() {
  const [host, guest] = await drivers(server, 2);
  const { path, chatGroupId } = await publish(host);
  await guest.post(`${path}/join`);
  return { host, guest, id: chatGroupId, hostSocket: await host.connect(), guestSocket: await guest.connect() };
}

async function waitingStatements() {
  const { rows } = await sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(server.world.db);
  return rows.length;
}

test('a message that waits while a member leaves is neither heard nor written by them', async () => {
  const { guest, id, hostSocket, guestSocket } = await group();
  const answers = await transaction(server.world, async (world) => {
    await removeMember(world, [id], guest.id);
    const sending = [say(hostSocket, id, 'Table 4'), say(guestSocket, id, 'Wait')];
    // The embedded database runs nothing beside a transaction.
    if (inject('postgresUrl')) await expect.poll(waitingStatements, { timeout: 8000 }).toBe(2);
    return sending;
  });
  expect(await Promise.all(answers)).toMatchObject([{ message: { seq: 1 } }, { error: { code: 'not_found' } }]);
  // An answer on the guest's socket comes after any push that was sent to it before.
  await say(guestSocket, id, 'Anybody?');
  expect([heard(hostSocket), heard(guestSocket)]).toEqual([['Table 4'], []]);
});

test('a repeated message tells the others to look, since its push may have been lost', async () => {
  const { id, hostSocket, guestSocket } = await group();
  for (const body of ['Table 4', 'Table 4']) await say(hostSocket, id, body, 'same');
  await expect.poll(() => guestSocket.heard.at(-1)).toEqual(['conversation:behind', { conversationId: id }]);
  expect(heard(guestSocket)).toEqual(['Table 4']);
});

test('unread messages are counted up to a limit', async () => {
  const { host, guest, id } = await group();
  await Promise.all(Array.from({ length: MAX_UNREAD + 2 }, () => append(host, id)));
  const unread = async () => (await guest.get('/conversations')).body.conversations[0].unread;
  expect(await unread()).toBe(MAX_UNREAD);
  await guest.post(`/conversations/${id}/read`, { seq: 3 });
  expect(await unread()).toBe(MAX_UNREAD - 1);
});

test('messages stored together each meet their own fate', async () => {
  const [one, two] = [await group(), await group()];
  const outcomes = await Promise.all([
    append(one.host, one.id, 'a'),
    append(one.guest, one.id, 'a'),
    append(one.guest, two.id, 'not a member'),
    append(two.host, two.id, 'twice'),
    append(two.host, two.id, 'twice'),
  ]);
  const [first, second, refused, ...twice] = outcomes;
  expect([first.seq, second.seq].sort()).toEqual([1, 2]);
  expect(first.audience.sort()).toEqual([one.host.id, one.guest.id].sort());
  expect(refused).toBeUndefined();
  expect(twice.map(({ seq }) => seq).sort()).toEqual([1, null]);
  expect((await append(one.host, one.id, 'b')).seq).toBe(3);
  expect((await two.guest.get(`/conversations/${two.id}/messages`)).body.messages).toMatchObject([{ body: '"\\' }]);
});

test('a locked conversation does not hold up the others of its batch', async () => {
  const [locked, free] = [await group(), await group()];
  const [waiting] = await transaction(server.world, async (world) => {
    await removeMember(world, [locked.id], locked.guest.id);
    const both = [append(locked.host, locked.id), append(free.host, free.id)];
    if (inject('postgresUrl')) expect((await both[1]).seq).toBe(1);
    return both;
  });
  expect(await waiting).toMatchObject({ seq: 1, audience: [locked.host.id] });
});
