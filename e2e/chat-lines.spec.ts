import { button, row, shown, write } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { befriend, holdMessage, say, scrollUpTo, SUPPER, unreadOf } from './support/social';

test('group chats of one title differ by day, place and state, and each leads to its activity', async ({
  driver,
  server,
}) => {
  const [ray, lena, otis] = [
    await driver({ displayName: 'Ray Dalton' }),
    await driver({ displayName: 'Lena Ortiz' }),
    await driver({ displayName: 'Otis Bell' }),
  ];
  async function coffee(placeLabel, days) {
    const startAt = days ? new Date(Date.now() + days * 86_400_000).toISOString() : 'now';
    const made = await ray.call('POST', '/activities', {
      ...SUPPER,
      title: 'Coffee break',
      category: 'coffee',
      placeLabel,
      startAt,
    });
    for (const guest of [lena, otis]) await guest.call('POST', `/activities/${made.id}/join`);
    return made;
  }
  const [off, later] = [
    await coffee('Petro, Joplin, MO', 2),
    await coffee('Love’s #412, Dunn, NC', 3),
    await coffee('Iowa 80', 0),
  ];
  await ray.call('POST', `/activities/${off.id}/cancel`, {});
  await say(server, otis, await befriend(lena, otis), 'Parked for the night, you?');
  await say(server, ray, later.chatGroupId, 'I have a table by the window', 'First round is on me');
  await say(server, lena, later.chatGroupId, 'I am 40 minutes out. Save me a seat, and a slice of that pie');
  await ray.call('PATCH', `/activities/${later.id}`, { durationMin: 90 });
  await say(server, otis, later.chatGroupId, 'Works for me');

  const page = await lena.open('/chats');
  await expect(row(page, 'Joplin')).toContainText('Cancelled');
  await expect(row(page, 'Iowa 80')).toContainText('Live');
  const day = new Date(later.startAt).toLocaleDateString('en-US', {
    timeZone: later.timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });
  await expect(row(page, 'Dunn')).toContainText(day);
  await inspect(page, 'chats-groups');

  await row(page, 'Dunn').click();
  const { messages } = await lena.call('GET', `/conversations/${later.chatGroupId}/messages`);
  await expect(page.getByRole('note')).toContainText(messages.find(({ system }) => system).body);
  await inspect(page, 'chat-group');
  await page.getByRole('link', { name: /^Open activity: .*Dunn/ }).click();
  await expect(page).toHaveURL(new RegExp(`/activity/${later.id}`));
});

test("Chats puts a move in the driver's own units, and leaves what a driver wrote alone", async ({
  driver,
  server,
}) => {
  const [host, guest] = [await driver(), await driver({ units: 'mi' })];
  const { id, chatGroupId } = await host.call('POST', '/activities', SUPPER);
  await guest.call('POST', `/activities/${id}/join`);
  const { placeLabel } = await host.call('PATCH', `/activities/${id}`, { lat: 41.1, lng: -115.16 });
  const page = await guest.open('/chats');
  await expect(row(page, 'Supper')).toContainText(/place is now \d+ mi \w+ of/);
  await expect(row(page, 'Supper')).not.toContainText('km');
  await snap(page, 'chats-miles');
  await say(server, host, chatGroupId, `It is ${placeLabel}`);
  await expect(row(page, 'Supper')).toContainText(/It is \d+ km/);
});

test('pasted lines stay lines, links and phone numbers can be tapped, and a long-press copies', async ({
  driver,
  server,
}) => {
  const [ann, bo] = [await driver(), await driver({ displayName: 'Bo Lindqvist' })];
  const chat = await befriend(ann, bo);
  await say(server, bo, chat, `Read ${server.url}/terms or ring (406) 555-0123. Not ftp://example.com`);
  const page = await ann.open(`/chat/${chat}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  const input = page.getByLabel('Write a message');
  await input.click();
  const low = (await input.boundingBox()).height;
  await page.evaluate(() => navigator.clipboard.writeText('Gate 4\r\nDock 12'));
  await input.press('ControlOrMeta+v');
  await input.press('Shift+Enter');
  await input.pressSequentially('Ask for Sam');
  expect((await input.boundingBox()).height).toBeGreaterThan(1.5 * low);
  await snap(page, 'chat-lines');
  await input.press('Enter');
  const lines = 'Gate 4\nDock 12\nAsk for Sam';
  await expect
    .poll(async () => (await bo.call('GET', `/conversations/${chat}/messages`)).messages[1]?.body)
    .toBe(lines);
  await expect(input).toHaveValue('');

  await holdMessage(page, lines, 'Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(lines);

  const links = page.getByTestId('lines').getByRole('link');
  expect(await links.evaluateAll((all) => all.map(({ href }) => href))).toEqual([
    `${server.url}/terms`,
    'tel:4065550123',
  ]);
  const [opened] = await Promise.all([page.context().waitForEvent('page'), links.first().click()]);
  await expect(opened).toHaveURL(`${server.url}/terms`);
  await opened.close();
  await links.first().click({ delay: 700 });
  await expect(button(page, '(406) 555-0123')).toBeVisible();
  await snap(page, 'chat-menu');
  expect(page.context().pages()).toHaveLength(1);
});

test('a message that arrives while scrolled up stays unread, with a cue', async ({ driver, server }) => {
  const [ann, bo] = [await driver(), await driver({ displayName: 'Bo' })];
  const chat = await befriend(ann, bo);
  await say(server, bo, chat, ...Array.from({ length: 40 }, (_, index) => `#${index + 1}`));
  const page = await ann.open(`/chat/${chat}`);
  await expect.poll(() => unreadOf(ann)).toBe(0);
  await scrollUpTo(page, shown(page, '#1'));
  await say(server, bo, chat, 'Are you there?');
  await expect(button(page, 'New message')).toBeVisible();
  await say(server, bo, chat, 'Hello?');
  await expect(button(page, '2 new messages')).toBeVisible();
  await expect(shown(page, '#1')).toBeInViewport();
  expect(await unreadOf(ann)).toBe(2);
  await snap(page, 'chat-new-below');

  await button(page, '2 new messages').click();
  await expect(shown(page, 'Hello?')).toBeInViewport();
  await expect.poll(() => unreadOf(ann)).toBe(0);
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(shown(page, 'Hello?')).toBeInViewport();
  await write(page, 'Here');
  await expect(shown(page, 'Here')).toBeInViewport();
});
