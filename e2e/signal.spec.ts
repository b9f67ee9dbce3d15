import { loseAnswerTo } from './support/activities';
import { button, confirm, row, shown, tab, write } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { tapTwice } from './support/social';

const COFFEE = { title: 'Coffee break', category: 'coffee', lat: 41.6, lng: -90.78, startAt: 'now', durationMin: 60 };

async function friends(driver) {
  const [ann, bo] = [await driver({ displayName: 'Ann' }), await driver({ displayName: 'Bo' })];
  const request = await ann.call('POST', '/friend-requests', { toId: bo.id });
  await bo.call('POST', `/friend-requests/${request.id}/accept`);
  return [ann, bo];
}

test('a join with a lost answer says "Checking…", and its outcome reaches the driver on another screen', async ({
  driver,
}) => {
  const { id } = await (await driver()).call('POST', '/activities', COFFEE);
  const page = await (await driver()).open(`/activity/${id}`);
  await expect(button(page, 'Join')).toBeVisible();
  const mend = await loseAnswerTo(page, /\/join$/);
  await button(page, 'Join').click();
  await expect(page.getByText('Checking… Join “Coffee break”')).toBeVisible();
  await snap(page, 'checking');
  await page.goto(new URL('/app/chats', page.url()).href);
  await expect(page.getByText('Checking… Join “Coffee break”')).toBeVisible();
  await mend();
  await expect(page.getByText('Done: Join “Coffee break”')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText('Checking…')).toBeHidden();
});

test('a change that failed after the driver moved on stays in sight until it is read', async ({ driver }) => {
  const { id } = await (await driver()).call('POST', '/activities', COFFEE);
  const page = await (await driver()).open(`/activity/${id}`);
  const lost = /\/(join|settle)$/;
  await page.route(lost, (route) => route.abort());
  await button(page, 'Join').click();
  await expect(page.getByText('Checking… Join “Coffee break”')).toBeVisible();
  await page.goto(new URL('/app/chats', page.url()).href);
  await page.unroute(lost);
  await expect(page.getByText('Not done: Join “Coffee break”')).toBeVisible({ timeout: 30_000 });
  await tab(page, 'Friends').click();
  await snap(page, 'not-done');
  await button(page, 'OK').click();
  await expect(page.getByText('Not done')).toBeHidden();
});

test('without a signal, what is the driver’s own opens with its age, on screens that were never opened', async ({
  driver,
}) => {
  const [ann, bo] = await friends(driver);
  const { id } = await bo.call('POST', '/activities', COFFEE);
  await ann.call('POST', `/activities/${id}/join`);
  const page = await ann.open('/chats');
  await expect(row(page, 'Coffee break')).toBeVisible();
  await page.context().setOffline(true);
  await tab(page, 'Friends').click();
  await expect(shown(page, 'No connection. This is from a moment ago.').last()).toBeVisible();
  await snap(page, 'friends-offline');
  await page.getByRole('link', { name: /^Bo/ }).click();
  await expect(button(page, 'Message')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText(/^No connection/)).toHaveCount(0);
});

test('"No connection" and "Activity full" go when their cause does', async ({ driver }) => {
  const { id } = await (await driver()).call('POST', '/activities', { ...COFFEE, cap: 2 });
  const guest = await driver();
  await guest.call('POST', `/activities/${id}/join`);
  const page = await (await driver()).open(`/activity/${id}`);
  await expect(button(page, 'Join')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Join').click();
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText(/^No connection/)).toBeHidden();
  await button(page, 'Join').click();
  await expect(shown(page, 'Activity full')).toBeVisible();
  await guest.call('POST', `/activities/${id}/leave`);
  await expect(shown(page, 'Activity full')).toBeHidden({ timeout: 30_000 });
});

test('two taps 150 ms apart on Add friend or Join are one action', async ({ driver }) => {
  const [ann, bo] = [await driver(), await driver()];
  const { id } = await bo.call('POST', '/activities', COFFEE);
  const page = await ann.open(`/driver/${bo.id}`);
  const changes = [];
  page.on('request', (request) => request.method() === 'POST' && changes.push(new URL(request.url()).pathname));
  await tapTwice(button(page, 'Add friend'));
  await expect(button(page, 'Cancel request')).toBeEnabled();
  await page.goto(new URL(`/app/activity/${id}`, page.url()).href);
  await tapTwice(button(page, 'Join'));
  await expect(button(page, 'Open group chat')).toBeEnabled();
  expect(changes.filter((path) => !path.startsWith('/me/'))).toEqual(['/friend-requests', `/activities/${id}/join`]);
});

test('a message that fails while the driver is elsewhere is marked in Chats', async ({ driver }) => {
  const [ann] = await friends(driver);
  const page = await ann.open('/chats');
  await row(page, 'Bo').click();
  await page.context().setOffline(true);
  await write(page, 'Meet at 5');
  await button(page, 'Back').click();
  await page.clock.setSystemTime(Date.now() + 61_000);
  await expect(row(page, 'Bo')).toContainText('Not sent');
});

test('signing out leaves a clean Welcome in every tab, and no trace of home', async ({ driver }) => {
  const page = await (await driver({ at: COFFEE })).open('/visibility');
  await button(page, 'Make this spot private').click();
  await tapTwice(button(page, 'Save private place'));
  await button(page, 'Remove Home').click();
  await expect(page.getByText('Remove Home?')).toBeVisible();

  const other = await page.context().newPage();
  await other.goto(new URL('/app/settings', page.url()).href);
  await button(other, 'Sign out').click();
  for (const each of [page, other]) {
    await expect(button(each, 'Email me a sign-in link')).toBeVisible();
    await expect(each.getByText(/Home|now private/)).toHaveCount(0);
  }
  const kept = await page.evaluate(() => Object.keys(localStorage));
  expect(kept.filter((key) => !key.startsWith('device.'))).toEqual(['installed']);
});

test('signing out with a block that waits for a signal asks first, and names it', async ({ driver }) => {
  const [ann] = await friends(driver);
  const page = await ann.open('/friends');
  await page.getByRole('link', { name: /^Bo/ }).click();
  await page.context().setOffline(true);
  await button(page, 'Block').click();
  await confirm(page, 'Block');
  await expect(page.getByText('Waiting for a signal: Block Bo')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('• Block Bo')).toBeVisible();
  await snap(page, 'sign-out-question');
  await confirm(page, 'Cancel');
  await page.context().setOffline(false);
  await expect(page.getByText('Bo is blocked')).toBeVisible();
});
