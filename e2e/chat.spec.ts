import { button, row, shown, tab, write } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { MODERATOR } from './support/server-calls';
import { befriend, cuttableSocket, say, SUPPER } from './support/social';

test('after a minute without a link a message fails, survives a restart, and goes out once on Retry', async ({
  driver,
}) => {
  const [ann, bo] = [await driver({ displayName: 'Ann' }), await driver({ displayName: 'Bo' })];
  const chat = await befriend(ann, bo);
  const received = async () =>
    (await bo.call('GET', `/conversations/${chat}/messages`)).messages.map(({ body }) => body);
  const page = await ann.open(`/chat/${chat}`);
  await page.clock.install();
  const link = await cuttableSocket(page);
  await write(page, 'Pulling in now');
  await expect.poll(received).toEqual(['Pulling in now']);
  await expect(shown(page, 'Sending…')).toHaveCount(0);

  await link.cut();
  await write(page, 'Never mind');
  await write(page, 'Parked in row C');
  await expect(shown(page, 'Sending…')).toHaveCount(2);
  await page.clock.fastForward(60_000);
  await expect(shown(page, 'Not sent')).toHaveCount(2);
  await snap(page, 'chat-failed');

  link.mend();
  await page.reload();
  await expect(shown(page, 'Not sent')).toHaveCount(2);
  await button(shown(page, 'Never mind').locator('../../..'), 'Delete').click();
  await button(page, 'Retry').click();
  await expect.poll(received).toEqual(['Pulling in now', 'Parked in row C']);
  await expect(page.getByText(/Not sent|Sending…|Never mind/).filter({ visible: true })).toHaveCount(0);
  await expect(shown(page, 'Parked in row C')).toHaveCount(1);
});

test('a half-written message waits in its own chat, also after a restart', async ({ driver }) => {
  const [ann, bo, cy] = [await driver(), await driver({ displayName: 'Bo' }), await driver({ displayName: 'Cy' })];
  for (const friend of [bo, cy]) await befriend(ann, friend);
  const page = await ann.open('/chats');
  const input = page.getByLabel('Write a message');
  await row(page, '^Bo').click();
  await input.pressSequentially('Gate code is');
  await button(page, 'Back').click();
  await page.reload();
  await row(page, '^Cy').click();
  await expect(input).toHaveValue('');
  await button(page, 'Back').click();
  await row(page, '^Bo').click();
  await expect(input).toHaveValue('Gate code is');
  await button(page, 'Send').click();
  await page.reload();
  await expect(shown(page, 'Gate code is')).toHaveCount(1);
  await expect(input).toHaveValue('');
});

test('the Chats list follows new messages from the socket alone', async ({ driver, server }) => {
  const [ann, bo, cy] = [await driver(), await driver({ displayName: 'Bo' }), await driver({ displayName: 'Cy' })];
  const [withBo, withCy] = [await befriend(ann, bo), await befriend(ann, cy)];
  const page = await ann.open('/chats');
  await expect(row(page, '^Cy')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await say(server, bo, withBo, 'Evening');
  await expect(tab(page, 'Chats, 1 new')).toBeVisible();

  await page.route('**/me/replica*', () => {});
  await say(server, cy, withCy, 'Row F');
  await say(server, ann, withCy, 'On my way');
  await expect(row(page, '^Cy')).toContainText('On my way');
  await expect(tab(page, 'Chats, 2 new')).toBeVisible();
  const top = async (name) => (await row(page, `^${name}`).boundingBox()).y;
  await expect.poll(async () => (await top('Cy')) < (await top('Bo'))).toBe(true);
});

test('an open group chat follows blocks, and what changed while the link was down', async ({ driver, server }) => {
  const [host, ann, bo] = [await driver(), await driver({ displayName: 'Ann' }), await driver({ displayName: 'Bo' })];
  const moderator = await driver({ email: MODERATOR });
  const { id, chatGroupId } = await host.call('POST', '/activities', SUPPER);
  for (const guest of [ann, bo]) await guest.call('POST', `/activities/${id}/join`);
  await say(server, ann, chatGroupId, 'Said by Ann');
  const [, rude] = await say(server, bo, chatGroupId, 'Said by Bo', 'Said rudely');
  const page = await host.open(`/chat/${chatGroupId}`);
  const link = await cuttableSocket(page, /me\/replica/);
  const lines = async () => (await page.getByText(/^Said/).filter({ visible: true }).allTextContents()).sort();
  await expect.poll(lines).toEqual(['Said by Ann', 'Said by Bo', 'Said rudely']);

  await ann.call('POST', '/blocks', { userId: host.id });
  await expect.poll(lines).toEqual(['Said by Bo', 'Said rudely']);

  await link.cut();
  await ann.call('DELETE', `/blocks/${host.id}`);
  const filed = await host.call('POST', '/reports', { targetType: 'message', targetId: rude.id, reason: 'Rude' });
  await moderator.call('POST', `/moderation/reports/${filed.id}/remove`);
  await say(server, bo, chatGroupId, 'Said meanwhile');
  expect(await lines()).toEqual(['Said by Bo', 'Said rudely']);
  link.mend();
  await expect.poll(lines).toEqual(['Said by Ann', 'Said by Bo', 'Said meanwhile']);

  await bo.call('DELETE', '/me');
  await expect.poll(lines).toEqual(['Said by Ann']);
});

test('a chat opens without a connection, as it stood when the phone was last connected', async ({ driver, server }) => {
  const [ann, bo, cy] = [await driver(), await driver({ displayName: 'Bo' }), await driver({ displayName: 'Cy' })];
  const moderator = await driver({ email: MODERATOR });
  const [chat, other] = [await befriend(ann, bo), await befriend(ann, cy)];
  const [, rude] = await say(server, bo, chat, 'Gate code 4417', 'Rude words');
  await say(server, cy, other, 'Soon blocked');
  const page = await ann.open(`/chat/${other}`);
  const saved = () => page.evaluate(() => localStorage.getItem('replica-chats'));
  await expect.poll(saved).toContain('Soon blocked');
  await page.goto(`${server.url}/app/chat/${chat}`);
  await expect.poll(saved).toContain('Rude words');

  await page.goto('about:blank');
  const filed = await ann.call('POST', '/reports', { targetType: 'message', targetId: rude.id, reason: 'Rude' });
  await moderator.call('POST', `/moderation/reports/${filed.id}/remove`);
  await cy.call('POST', '/blocks', { userId: ann.id });
  await page.goto(`${server.url}/app/chats`);
  await expect.poll(saved).not.toMatch(/Rude words|Soon blocked/);
  await say(server, bo, chat, 'Dock 12');
  await expect.poll(saved).toContain('Dock 12');

  await (await cuttableSocket(page)).cut();
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await row(page, '^Bo').click();
  await expect(shown(page, 'Gate code 4417')).toBeInViewport();
  await expect(shown(page, 'Dock 12')).toBeInViewport();
  await expect(page.getByRole('alert').filter({ visible: true, hasText: /ago/ })).toBeVisible();
  await snap(page, 'chat-offline');
});

test('a failed message marks its row in Chats, stays where it was written, and asks before it follows a newer one', async ({
  driver,
  server,
}) => {
  const [ann, bo] = [await driver(), await driver({ displayName: 'Bo' })];
  const chat = await befriend(ann, bo);
  await say(server, bo, chat, 'What time?');
  const page = await ann.open('/chats');
  await page.clock.install();
  const link = await cuttableSocket(page);
  await row(page, '^Bo').click();
  await link.cut();
  await write(page, 'Meet at 5');
  await button(page, 'Back').click();
  await page.clock.fastForward(60_000);
  await expect(row(page, '^Bo')).toContainText('Not sent: Meet at 5');

  link.mend();
  await page.reload();
  await row(page, '^Bo').click();
  await write(page, 'No, make it 6');
  await expect(shown(page, 'Sending…')).toHaveCount(0);
  const tops = await Promise.all(
    ['What time?', 'Meet at 5', 'No, make it 6'].map(async (body) => (await shown(page, body).boundingBox()).y),
  );
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
  await button(page, 'Retry').click();
  await expect(shown(page, 'Send it after your newer messages?')).toBeVisible();
});

test('Chats stays current at 3 messages a second on a slow link', async ({ driver, server }) => {
  const [host, guest] = [await driver(), await driver()];
  const { id, chatGroupId } = await host.call('POST', '/activities', SUPPER);
  await guest.call('POST', `/activities/${id}/join`);
  const page = await guest.open('/chats');
  await expect(row(page, '^Supper')).toBeVisible();
  await say(server, host, chatGroupId, 'Line 1.');
  await expect(row(page, '^Supper')).toContainText('Line 1.');

  // No answer arrives for as long as the messages flow.
  const waiting = [];
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => void waiting.push(route),
  );
  for (let count = 2; count <= 12; count++) {
    const beat = page.waitForTimeout(333);
    await say(server, host, chatGroupId, `Line ${count}.`);
    await expect(row(page, '^Supper')).toContainText(`Line ${count}.`);
    await beat;
  }
  await expect(tab(page, 'Chats, 12 new')).toBeVisible();
  expect(waiting.length).toBeLessThanOrEqual(1);
});
