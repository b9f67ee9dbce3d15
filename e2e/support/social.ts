import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

/** Makes two new friends, and gives the id of their conversation. */
export async function befriend(one, other) {
  await one.call('POST', '/friend-requests', { toId: other.id });
  await other.call('POST', '/friend-requests', { toId: one.id });
  const { conversations } = await one.call('GET', '/conversations');
  return conversations.find(({ person }) => person?.id === other.id).id;
}

/** Sends messages as from another phone, and gives them as stored. */
export async function say(server, { token }, conversationId, ...bodies) {
  const socket = io(server.url, { transports: ['websocket'], forceNew: true, auth: { token } });
  const messages = [];
  for (const body of bodies)
    messages.push((await socket.emitWithAck('message:send', { conversationId, body, clientId: randomUUID() })).message);
  socket.close();
  return messages;
}

/** Reloads a page so that its socket can be cut, while HTTP goes on working. */
export async function cuttableSocket(page) {
  const open = [];
  let down = false;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (down) return socket.close();
    open.push(socket, socket.connectToServer());
  });
  await page.reload();
  return {
    async cut() {
      down = true;
      for (const end of open.splice(0)) await end.close();
    },
    mend: () => void (down = false),
  };
}
