import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { io } from 'socket.io-client';
import { button, shown } from './controls';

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

/** Reloads a page so that its socket can be cut. HTTP goes on working, but for the addresses that `alsoCut` matches. */
export async function cuttableSocket(page, alsoCut?) {
  const open = [];
  let lastAnswer;
  let down = false;
  if (alsoCut)
    await page.route(alsoCut, (route) => {
      if (down) return route.abort();
      lastAnswer = Promise.allSettled([route.request().response()]);
      return route.fallback();
    });
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (down) return socket.close();
    open.push(socket, socket.connectToServer());
  });
  await page.reload();
  return {
    async cut() {
      down = true;
      for (const end of open.splice(0)) await end.close();
      await lastAnswer;
    },
    mend: () => void (down = false),
  };
}

export const SUPPER = { title: 'Supper', category: 'meal', lat: 46.87, lng: -113.99, startAt: 'now', durationMin: 60 };

/** Opens a message's menu, and takes one of its choices. */
export async function holdMessage(page, body, choice) {
  await shown(page, body).first().click({ delay: 700 });
  await button(page.getByRole('dialog'), choice).click();
}

/** Waits until a control takes taps. Gives a function that taps where it is now, whatever lies there by then. */
export async function aimAt(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return () => control.page().mouse.click(x + width / 2, y + height / 2);
}

/** Two taps on one spot, 150 ms apart. The page times them, since a busy test runner would stretch the gap. */
export async function tapTwice(control) {
  await control.click({ trial: true });
  await control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const tap = () =>
      document
        .elementFromPoint(x + width / 2, y + height / 2)
        .dispatchEvent(new MouseEvent('click', { bubbles: true }));
    const gap = new Promise((resolve) => setTimeout(resolve, 150));
    tap();
    await gap;
    tap();
  });
}

export async function scrollUpTo(page, target) {
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -20_000);
    await expect(target).toBeInViewport({ timeout: 1000 });
  }).toPass();
}

export const unreadOf = async (driver) => (await driver.call('GET', '/conversations')).conversations[0].unread;
