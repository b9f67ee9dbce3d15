import { MAX_UNREAD } from '@tds/contract';
import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { drivers, publish } from '../../testing/activities';
import { testServer } from '../../testing/harness';
import { appendMessage } from '../database/messages';
import { removeMember } from '../model/chat/membership';
import { transaction } from '../model/world';
import { newId } from '../utils/secrets';

const server = testServer();
const heard = (socket) => socket.heard.filter(([name]) => name === 'message:new').map(([, { body }]) => body);
const say = (socket, conversationId, body, clientId = newId()) =>
  socket.emitWithAck('message:send', { conversationId, body, clientId });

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
    await removeMember(world, id, guest.id);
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
  const message = { conversationId: id, senderId: host.id, body: 'Hello', sentAt: server.time };
  await transaction(server.world, async ({ db }) => {
    for (let seq = 1; seq <= MAX_UNREAD + 2; seq++)
      await appendMessage(db, { ...message, id: newId(), clientId: newId() });
  });
  const unread = async () => (await guest.get('/conversations')).body.conversations[0].unread;
  expect(await unread()).toBe(MAX_UNREAD);
  await guest.post(`/conversations/${id}/read`, { seq: 3 });
  expect(await unread()).toBe(MAX_UNREAD - 1);
});
