import { button, confirm, radio, shown } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { MODERATOR } from './support/server-calls';
import { befriend, holdMessage, say, SUPPER } from './support/social';

const openReports = async (moderator) => (await moderator.call('GET', '/moderation/reports')).reports;

test('a long-press reports a message, closing asks first, and removal takes it off the screen', async ({
  driver,
  server,
}) => {
  const [ann, bo] = [await driver({ displayName: 'Ann' }), await driver({ displayName: 'Bo' })];
  const chat = await befriend(ann, bo);
  await say(server, bo, chat, 'Good evening', 'Send me your fuel card');
  const page = await ann.open(`/chat/${chat}`);
  const details = page.getByLabel('Details (optional)');
  const hold = () => holdMessage(page, 'Send me your fuel card', 'Report');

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
  await holdMessage(page, 'A parting insult', 'Report');
  await radio(page, 'Harassment').click();
  await page.getByRole('switch', { name: `Also block ${name}` }).click();
  await snap(page, 'report-and-block');
  await button(page, 'Send report').click();
  await expect(shown(page, `${name} is blocked`)).toBeVisible();
  await expect(shown(page, 'A parting insult')).toHaveCount(0);
  const queue = await (await driver({ email: MODERATOR })).open('/moderation');
  await expect(shown(queue, 'A parting insult')).toBeVisible();
  await button(queue, 'Dismiss').click();
  await expect(shown(queue, 'No open reports')).toBeVisible();
});

test('a half-written report outlasts a block that takes the chat or the profile away', async ({ driver, server }) => {
  const [ann, bo, moderator] = [
    await driver(),
    await driver({ displayName: 'Bo' }),
    await driver({ email: MODERATOR }),
  ];
  const chat = await befriend(ann, bo);
  await say(server, bo, chat, 'A threat');
  const [inChat, onProfile] = [await ann.open(`/chat/${chat}`), await ann.open(`/driver/${bo.id}`)];
  await holdMessage(inChat, 'A threat', 'Report');
  await button(onProfile, 'Report').click();
  for (const page of [inChat, onProfile]) await page.getByLabel('Details (optional)').fill('He knows my truck');

  await bo.call('POST', '/blocks', { userId: ann.id });
  await expect(shown(inChat, 'This chat is not available')).toBeAttached();
  await expect(button(onProfile, 'Block')).toHaveCount(0);
  await inChat.getByRole('switch', { name: 'Also block Bo' }).click();
  for (const page of [inChat, onProfile]) {
    await expect(page.getByLabel('Details (optional)')).toHaveValue('He knows my truck');
    await radio(page, 'Harassment').click();
    await button(page, 'Send report').click();
  }
  await expect
    .poll(async () => (await openReports(moderator)).map(({ targetType }) => targetType).sort())
    .toEqual(['message', 'user']);
  await expect.poll(() => ann.call('GET', '/blocks')).toEqual({ blocked: [{ id: bo.id, displayName: 'Bo' }] });
});

test('Help lists a closed chat by date alone, reports it and blocks back', async ({ driver, server }) => {
  const [ann, bo, moderator] = [
    await driver({ displayName: 'Ann Okafor' }),
    await driver({ displayName: 'Lindqvist' }),
    await driver({ email: MODERATOR }),
  ];
  await say(server, bo, await befriend(ann, bo), 'A threat');
  await bo.call('POST', '/blocks', { userId: ann.id });
  await bo.call('PUT', '/me', { displayName: 'Somebody else' });

  const page = await ann.open('/settings');
  await expect(page.getByRole('link', { name: 'Terms of use' })).toBeVisible();
  await snap(page, 'settings');
  await page.getByRole('link', { name: /^Help/ }).click();
  await expect(shown(page, 'Meeting a stranger')).toBeVisible();
  await inspect(page, 'help');
  await button(page, 'Report a chat that has closed').click();
  await expect(page.getByRole('link', { name: /^Closed / })).toBeVisible();
  await snap(page, 'closed-chats');
  await page.getByRole('link', { name: /^Closed / }).click();
  await radio(page, 'Harassment').click();
  await page.getByRole('switch', { name: 'Also block this driver' }).click();
  await expect(page.getByText(/Lindqvist|Somebody else|A threat/)).toHaveCount(0);
  await button(page, 'Send report').click();
  await expect(shown(page, 'That driver is blocked')).toBeVisible();
  expect(await openReports(moderator)).toMatchObject([{ evidence: expect.stringContaining('A threat') }]);
  await page.goto(`${server.url}/app/blocked`);
  await expect(shown(page, 'Lindqvist')).toBeVisible();
});

test('Help opens without an account, and leads to the public pages', async ({ phone, server }) => {
  const page = await phone();
  await page.goto(`${server.url}/app/help`);
  for (const [name, path] of Object.entries({
    'Contact and support': 'support',
    'Privacy policy': 'privacy',
    'Terms of use': 'terms',
  })) {
    const [opened] = await Promise.all([page.context().waitForEvent('page'), page.getByRole('link', { name }).click()]);
    await expect(opened).toHaveURL(`${server.url}/${path}`);
    await opened.close();
  }
  await expect(button(page, 'Report a chat that has closed')).toHaveCount(0);
});

test('a removed bio stays removed when its owner saves a new name, and the owner is told', async ({ driver }) => {
  const [seller, moderator] = [await driver({ bio: 'Cheap fuel cards' }), await driver({ email: MODERATOR })];
  const page = await seller.open('/edit-profile');
  await page.getByLabel('Display name').fill('Dex Miller');
  const { id } = await (
    await driver()
  ).call('POST', '/reports', { targetType: 'user', targetId: seller.id, reason: 'Scam' });
  await moderator.call('POST', `/moderation/reports/${id}/remove`);
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect.poll(() => seller.call('GET', '/me')).toMatchObject({ displayName: 'Dex Miller', bio: '' });
  await page.goto(new URL('/app/notices', page.url()).href);
  await expect(page.getByText('A moderator removed part of your profile')).toBeVisible();
});
