import { button, confirm, radio, row, shown, tab, write } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { MODERATOR } from './support/server';
import { befriend, cuttableSocket, say } from './support/social';

const SUPPER = { title: 'Supper', category: 'meal', lat: 46.87, lng: -113.99, startAt: 'now', durationMin: 60 };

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
  await button(shown(page, 'Never mind').locator('../..'), 'Delete').click();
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

  await page.route('**/conversations', () => {});
  await say(server, cy, withCy, 'Row F');
  await say(server, ann, withCy, 'On my way');
  await expect(row(page, '^Cy')).toContainText('On my way');
  await expect(tab(page, 'Chats, 2 new')).toBeVisible();
  const top = async (name) => (await row(page, `^${name}`).boundingBox()).y;
  await expect.poll(async () => (await top('Cy')) < (await top('Bo'))).toBe(true);
});

test('a long-press reports a message, closing asks first, and removal takes it off the screen', async ({
  driver,
  server,
}) => {
  const [ann, bo] = [await driver({ displayName: 'Ann' }), await driver({ displayName: 'Bo' })];
  const chat = await befriend(ann, bo);
  await say(server, bo, chat, 'Good evening', 'Send me your fuel card');
  const page = await ann.open(`/chat/${chat}`);
  const details = page.getByLabel('Details (optional)');
  const hold = () => shown(page, 'Send me your fuel card').click({ delay: 900 });

  await hold();
  await button(page, 'Close').click();
  await expect(details).toHaveCount(0);
  await hold();
  await details.fill('A first thought');
  await button(page, 'Close').click();
  await confirm(page, 'Discard');
  await expect(details).toHaveCount(0);

  await hold();
  await radio(page, 'Spam or scam').click();
  await details.fill('He keeps asking');
  await page.mouse.click(195, 10);
  await expect(shown(page, 'Discard this report?')).toBeVisible();
  await snap(page, 'report-discard');
  await confirm(page, 'Keep editing');
  await expect(details).toHaveValue('He keeps asking');
  await button(page, 'Send report').click();
  await expect(shown(page, 'Report sent. Thank you')).toBeVisible();

  const queue = await (await driver({ email: MODERATOR })).open('/moderation');
  await expect(shown(queue, 'Send me your fuel card')).toBeVisible();
  await button(queue, 'Remove content').click();
  await confirm(queue, 'Remove content');
  await expect(shown(page, 'Send me your fuel card')).toHaveCount(0);
  await expect(shown(page, 'Good evening')).toBeVisible();
});

test('reporting a message can block its writer, even one who is hidden and has left', async ({ driver, server }) => {
  const name = 'Bartholomew Featherstonehaugh';
  const [host, writer] = [await driver(), await driver({ displayName: name })];
  const { id, chatGroupId } = await host.call('POST', '/activities', SUPPER);
  await writer.call('PUT', '/me', { visibility: 'hidden' });
  await writer.call('POST', `/activities/${id}/join`);
  await say(server, writer, chatGroupId, 'A parting insult');
  await writer.call('POST', `/activities/${id}/leave`);

  const page = await host.open(`/chat/${chatGroupId}`);
  await shown(page, 'A parting insult').click({ delay: 900 });
  await radio(page, 'Harassment').click();
  await page.getByRole('switch', { name: `Also block ${name}` }).click();
  await snap(page, 'report-and-block');
  await button(page, 'Send report').click();
  await expect(shown(page, `Report sent, and ${name} is blocked`)).toBeVisible();
  await expect(shown(page, 'A parting insult')).toHaveCount(0);
  const queue = await (await driver({ email: MODERATOR })).open('/moderation');
  await expect(shown(queue, 'A parting insult')).toBeVisible();
  await button(queue, 'Dismiss').click();
  await expect(shown(queue, 'No open reports')).toBeVisible();
});

test('an open group chat follows blocks, and what changed while the link was down', async ({ driver, server }) => {
  const [host, ann, bo] = [await driver(), await driver({ displayName: 'Ann' }), await driver({ displayName: 'Bo' })];
  const moderator = await driver({ email: MODERATOR });
  const { id, chatGroupId } = await host.call('POST', '/activities', SUPPER);
  for (const guest of [ann, bo]) await guest.call('POST', `/activities/${id}/join`);
  await say(server, ann, chatGroupId, 'Said by Ann');
  const [, rude] = await say(server, bo, chatGroupId, 'Said by Bo', 'Said rudely');
  const page = await host.open(`/chat/${chatGroupId}`);
  const link = await cuttableSocket(page);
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
  const saved = () => page.evaluate(() => localStorage.getItem('saved-chats'));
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
  await expect(button(page, 'Retry')).toBeVisible();
  await snap(page, 'chat-offline');
});

test('each notification toggle silences its own kind, lasts a restart, and leaves the counts alone', async ({
  driver,
  server,
}) => {
  const [ann, bo] = [await driver({ displayName: 'Ann' }), await driver({ displayName: 'Bo' })];
  const chat = await befriend(bo, ann);
  const { id } = await bo.call('POST', '/activities', SUPPER);
  await ann.call('POST', `/activities/${id}/join`);
  let round = 0;
  const kinds = {
    Messages: [/^Bo: /, () => say(server, bo, chat, `Hello ${round}`)],
    'Friend requests': [
      /sent you a friend request/,
      async () => (await driver()).call('POST', '/friend-requests', { toId: ann.id }),
    ],
    'Activity changes': [
      /The host changed/,
      () => bo.call('PATCH', `/activities/${id}`, { durationMin: 60 + 15 * round }),
    ],
  };
  const page = await ann.open('/settings');
  const toggle = (name) => page.getByRole('switch', { name });

  for (const [silenced, [words, cause]] of Object.entries<any>(kinds)) {
    round++;
    await toggle(silenced).click();
    const connected = page
      .waitForEvent('websocket')
      .then((socket) => socket.waitForEvent('framereceived', ({ payload }) => payload.startsWith('40')));
    await page.reload();
    await connected;
    await expect(toggle(silenced)).not.toBeChecked();
    await page.evaluate(() => {
      const note = () => (window.announced += document.querySelector('[role=alert]')?.textContent + '\n');
      new MutationObserver(note).observe(document.body, { subtree: true, childList: true, characterData: true });
    });
    await cause();
    for (const [name, [otherWords, otherCause]] of Object.entries<any>(kinds)) {
      if (name === silenced) continue;
      await otherCause();
      await expect(page.getByRole('alert').getByText(otherWords)).toBeInViewport();
    }
    expect((await page.evaluate(() => window.announced)).split('\n')).not.toContainEqual(expect.stringMatching(words));
    await toggle(silenced).click();
  }

  await button(page, 'Back').click();
  await expect(tab(page, 'Chats, 3 new')).toBeVisible();
  await say(server, bo, chat, 'Tap me');
  await shown(page, 'Bo: Tap me').click();
  await expect(page.getByLabel('Write a message')).toBeVisible();
  await button(page, 'Back').click();
  await row(page, 'Notices, \\d+ new').click();
  await expect(shown(page, 'Driver sent you a friend request')).toHaveCount(3);
});
