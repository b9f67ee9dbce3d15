import { expect, snap, test } from './support/fixtures';
import { MODERATOR } from './support/server';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const confirm = (page, name) => button(page.locator('[aria-modal="true"]'), name).click();
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

test('blocking cancels a pending request, and each driver vanishes from the Nearby of the other', async ({
  driver,
}) => {
  const at = { lat: -23.7, lng: 133.88 };
  const [ann, bo] = [await driver({ displayName: 'Ann Ruiz', at }), await driver({ displayName: 'Bo Carter', at })];
  await ann.call('POST', '/friend-requests', { toId: bo.id });
  const annPage = await ann.open();
  await expect(shown(annPage, 'Bo Carter')).toBeVisible();

  const page = await bo.open();
  await shown(page, 'Ann Ruiz').click();
  await button(page, 'Block').click();
  await confirm(page, 'Block');
  await expect(shown(page, 'No drivers visible nearby right now')).toBeVisible();
  await annPage.reload();
  await expect(shown(annPage, 'No drivers visible nearby right now')).toBeVisible();
  expect(await ann.call('GET', '/friend-requests')).toEqual({ incoming: [], sent: [] });

  await page.goto(new URL('/app/blocked', page.url()).href);
  await expect(shown(page, 'Ann Ruiz')).toBeVisible();
  await snap(page, 'blocked');
  await button(page, 'Unblock').click();
  await confirm(page, 'Unblock');
  await expect(shown(page, 'You have blocked nobody')).toBeVisible();
});

test('typing DELETE signs out, hides the profile and cancels hosted activities', async ({ driver }) => {
  const at = { lat: -31.95, lng: 115.86 };
  const [host, guest] = [await driver({ displayName: 'Cy Novak', at }), await driver({ at })];
  const { id } = await host.call('POST', '/activities', {
    title: 'Supper',
    category: 'meal',
    ...at,
    startAt: 'now',
    durationMin: 60,
  });
  await guest.call('POST', `/activities/${id}/join`);

  const page = await host.open('/delete-account');
  await page.getByLabel('Type DELETE to confirm').fill('DELET');
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await snap(page, 'delete-account');
  await button(page, 'Delete my account').click();
  await expect(page).toHaveURL(/auth\/welcome/);

  await expect(host.call('GET', '/me')).rejects.toThrow('401');
  await expect(guest.call('GET', `/users/${host.id}`)).rejects.toThrow('404');
  const guestPage = await guest.open(`/activity/${id}`);
  await expect(guestPage.getByText(/cancelled/i).first()).toBeVisible();
  await expect(guestPage.getByText('Cy Novak')).toHaveCount(0);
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
  await button(sellerPage, 'Check again').click();
  await expect(sellerPage.getByRole('tab', { name: 'Nearby' })).toBeVisible();
});
