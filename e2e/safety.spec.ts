import { routes } from '@tds/contract';
import sharp from 'sharp';
import { fromMenu } from './support/activities';
import { button, confirm, radio, shown, tab } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { MODERATOR } from './support/server-calls';
import { befriend, say, tapTwice } from './support/social';

test.use({ settings: { CONTACT_EMAIL: 'help@example.com' } });

test('Settings lists a blocked driver, who can be reported and unblocked', async ({ driver }) => {
  const [ann, bo] = [await driver({ displayName: 'Ann Ruiz' }), await driver()];
  await bo.call('POST', '/blocks', { userId: ann.id });
  const page = await bo.open('/settings');
  await expect(page.getByText('GeoNames')).toBeVisible();
  await page.getByRole('link', { name: 'Blocked users' }).click();
  await expect(shown(page, 'Ann Ruiz')).toBeVisible();
  await snap(page, 'blocked');
  await button(page, 'Report').click();
  await radio(page, 'Something else').click();
  await page.getByLabel('Details (optional)').fill('x'.repeat(600));
  await expect(shown(page, '600 / 450')).toBeVisible();
  await expect(shown(page, 'Use at most 450 characters')).toBeVisible();
  await page.getByLabel('Details (optional)').fill('x'.repeat(450));
  await button(page, 'Send report').click();
  await shown(page, 'Report sent. Thank you').click();
  await button(page, 'Unblock').click();
  await confirm(page, 'Unblock');
  await expect(shown(page, 'You have blocked nobody')).toBeVisible();
});

test('Settings signs a lost phone out, and leaves this one signed in', async ({ driver }) => {
  const ann = await driver();
  const lost = await (await driver({ email: ann.email })).open('/chats');
  await expect(shown(lost, 'No chats yet')).toBeVisible();
  const page = await ann.open('/settings');
  await page.getByRole('link', { name: 'Sign out other devices' }).click();
  await confirm(page, 'Sign them out');
  await expect(lost).toHaveURL(/auth\/welcome/);
  expect(await ann.call('GET', '/me')).toMatchObject({ id: ann.id });
});

test('a host who is reported and deletes the account is suspended all the same', async ({ driver, server, phone }) => {
  const host = await driver();
  const plan = { title: 'Cheap fuel', category: 'other', lat: -31.95, lng: 115.86, startAt: 'now', durationMin: 60 };
  const { id } = await host.call('POST', '/activities', plan);
  const witness = await (await driver()).open(`/activity/${id}`);
  await fromMenu(witness, 'Report');
  await radio(witness, 'Spam or scam').click();
  await button(witness, 'Send report').click();
  await expect(shown(witness, 'Report sent. Thank you')).toBeVisible();
  await host.call('DELETE', '/me');

  const queue = await (await driver({ email: MODERATOR })).open('/moderation');
  await expect(shown(queue, 'Deleted account')).toBeVisible();
  await snap(queue, 'moderation-deleted');
  await button(queue, 'Suspend').click();
  await confirm(queue, 'Suspend');
  await button(queue, 'Done').click();
  await expect(shown(queue, 'No open reports')).toBeVisible();

  await server.call('POST', '/auth/email', { email: host.email });
  const page = await phone();
  await page.goto(server.lastMailTo(host.email).link);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'To ask about this, write to help@example.com')).toBeVisible();
  await page.goto(`${server.url}/app/activity/${id}`);
  await expect(shown(page, 'Your account is suspended')).toBeVisible();
  await expect(tab(page, 'Nearby')).toHaveCount(0);
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL(/auth\/welcome/);
});

test('a report reaches the moderator, whose suspension shows at once and can be lifted', async ({ driver }) => {
  const at = { lat: -37.81, lng: 144.96 };
  const seller = await driver({ displayName: 'Dex Miller', bio: 'Cheap fuel cards, pay up front', at });
  const sellerPage = await seller.open();
  const page = await (await driver({ displayName: 'Eve Brandt', at })).open(`/driver/${seller.id}`);
  await button(page, 'Report').click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Pick a reason')).toBeVisible();
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await page.getByLabel('Details (optional)').fill('Asked me for money');
  await snap(page, 'report');
  await button(page, 'Send report').click();
  await expect(shown(page, 'Report sent. Thank you')).toBeVisible();
  await expect(button(page, 'Send report')).toHaveCount(0);
  await page.goto(new URL('/app/moderation', page.url()).href);
  await expect(page.getByRole('tab', { name: 'Nearby' })).toBeVisible();

  const queue = await (await driver({ email: MODERATOR })).open('/moderation');
  await expect(queue.getByText('Asked me for money')).toBeVisible();
  await snap(queue, 'moderation');
  await button(queue, 'Suspend').click();
  await confirm(queue, 'Suspend');
  await expect(shown(sellerPage, 'Your account is suspended')).toBeVisible();
  await snap(sellerPage, 'suspended');
  await button(sellerPage, 'Delete account').click();
  await expect(sellerPage.getByText('does not lift the suspension')).toBeVisible();
  await button(sellerPage, 'Back').click();

  await button(queue, 'Lift suspension').click();
  await confirm(queue, 'Lift suspension');
  await expect(shown(queue, 'Suspended drivers')).toHaveCount(0);
  // The app also tries by itself, and may have found out already.
  await button(sellerPage, 'Check again').evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
  await expect(sellerPage.getByRole('tab', { name: 'Nearby' })).toBeVisible();
});

test('the queue has a badge, one card for each target, and pages, and two taps on Dismiss are one', async ({
  driver,
  server,
}) => {
  const [ann, bo, moderator] = [await driver(), await driver(), await driver({ email: MODERATOR })];
  const page = await moderator.open('/friends');
  await expect(button(page, 'Settings')).toBeVisible();
  const messages = await say(
    server,
    bo,
    await befriend(ann, bo),
    ...Array.from({ length: 22 }, (_, index) => `Insult ${index + 1}`),
  );
  for (const { id } of messages)
    await ann.call('POST', '/reports', { targetType: 'message', targetId: id, reason: 'Rude' });
  await button(page, 'Settings, 22 new').click();
  await page.getByRole('link', { name: /Moderation queue.*22/ }).click();
  await expect(button(page, 'Dismiss')).toHaveCount(20);

  await tapTwice(button(page, 'Dismiss').first());
  await expect(shown(page, 'Insult 21')).toBeAttached();
  await button(page, 'Show more').click();
  await expect(button(page, 'Dismiss')).toHaveCount(21);
  expect((await moderator.call('GET', '/moderation/reports')).reports).toHaveLength(21);
});

test('a card shows the photo as it was reported, opens a blocker’s profile, and takes Suspend and then Remove', async ({
  driver,
  server,
}) => {
  const [seller, moderator] = [
    await driver({ displayName: 'Dex Miller', bio: 'Cheap fuel cards' }),
    await driver({ email: MODERATOR }),
  ];
  const body = new FormData();
  body.set(
    'photo',
    new Blob([
      await sharp({ create: { width: 200, height: 200, channels: 3, background: 'teal' } })
        .jpeg()
        .toBuffer(),
    ]),
  );
  const upload = await fetch(server.url + routes.setPhoto.path, {
    method: routes.setPhoto.method,
    headers: { authorization: `Bearer ${seller.token}` },
    body,
  });
  expect(upload.status).toBe(200);
  for (const [displayName, reason] of [
    ['Eve Brandt', 'Asked me for money'],
    ['Otis Bell', 'Not his photo'],
  ])
    await (await driver({ displayName })).call('POST', '/reports', { targetType: 'user', targetId: seller.id, reason });
  await seller.call('DELETE', '/me/photo');
  await seller.call('POST', '/blocks', { userId: moderator.id });

  const page = await moderator.open('/moderation');
  const card = page.getByRole('group', { name: 'Dex Miller' });
  await expect(card).toContainText(/2 reports.*Asked me for money.*Not his photo/s);
  await expect.poll(() => card.locator('img').evaluate((photo) => photo.naturalWidth)).toBeGreaterThan(0);
  await inspect(page, 'moderation-card');
  await button(card, 'Open profile').click();
  await expect(shown(page, 'Cheap fuel cards')).toBeVisible();
  await button(page, 'Back').click();

  await button(card, 'Suspend').click();
  await confirm(page, 'Suspend');
  await expect(button(page, 'Lift suspension')).toBeVisible();
  await snap(page, 'moderation-second-verdict');
  await button(card, 'Remove content').click();
  await confirm(page, 'Remove content');
  await expect(shown(page, 'No open reports')).toBeVisible();
  expect(await seller.call('GET', '/me')).toMatchObject({ status: 'suspended', bio: '' });
});
