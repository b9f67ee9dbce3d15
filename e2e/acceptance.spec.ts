import { travel } from '@tds/contract';
import { publishDraft, startOn } from './support/activities';
import { button, confirm, dayAhead, longPress, mapReady, radio, row, shown, tab } from './support/controls';
import { expect, test } from './support/fixtures';
import { filterBy } from './support/map';

const at = { lat: 41.6175, lng: -90.7825 };
const NOBODY = 'No drivers visible nearby right now';
const SUPPER = { title: 'Supper at the diner', category: 'meal', ...at, startAt: 'now', durationMin: 60 };

/** Ann and Bo, both visible to all, at the same coordinates. */
const pair = async (driver) => [await driver({ displayName: 'Ann', at }), await driver({ displayName: 'Bo', at })];

test('1. Distance floor', async ({ driver }) => {
  const [ann] = await pair(driver);
  await expect(row(await ann.open(), 'Bo')).toContainText('≈ 3 km');
});

test('2. Radius limit', async ({ driver }) => {
  const bo = await driver({ displayName: 'Bo', at: travel(at, 19.5, 0), visibility: 'radius', radiusKm: 10 });
  const annPage = await (await driver({ at })).open();
  await expect(shown(annPage, NOBODY)).toBeVisible();

  const boPage = await bo.open('/visibility');
  for (let km = 10; km < 25; km++) await button(boPage, 'Larger radius').click();
  await expect.poll(async () => (await bo.call('GET', '/me')).radiusKm).toBe(25);
  await button(annPage, 'Refresh').click();
  await expect(row(annPage, 'Bo')).toContainText('≈ 20 km');
});

test('3. Hidden mode', async ({ driver }) => {
  const ann = await driver({ at });
  const bo = await driver({ displayName: 'Bo', bio: 'Night runs', at });
  await bo.call('POST', '/friend-requests', { toId: ann.id });
  const annPage = await ann.open();
  await expect(row(annPage, 'Bo')).toContainText('≈ 3 km');

  await (await bo.open('/visibility')).getByRole('radio', { name: /^Hidden/ }).click();
  await expect.poll(async () => (await bo.call('GET', '/me')).visibility).toBe('hidden');
  await button(annPage, 'Refresh').click();
  await expect(shown(annPage, NOBODY)).toBeVisible();

  await tab(annPage, 'Friends').click();
  await shown(annPage, 'Bo').click();
  await expect(shown(annPage, 'Night runs')).toBeVisible();
  await expect(annPage.getByText('≈').filter({ visible: true })).toHaveCount(0);
});

test('4. No coordinates leak', async ({ driver }) => {
  const [ann] = await pair(driver);
  const page = await ann.open('/friends');
  const answers = [page.waitForResponse(/\/nearby/), page.waitForResponse(/\/users\//)];
  await tab(page, 'Nearby').click();
  await row(page, 'Bo').click();
  for (const answer of answers) {
    const text = await (await answer).text();
    expect(text).toContain('"distanceKm":3');
    expect(text).not.toMatch(/"(lat|lng|latitude|longitude)"|\d\.\d/);
  }
});

test('5. Radius validation', async ({ driver }) => {
  const ann = await driver({ visibility: 'radius', radiusKm: 10 });
  const page = await ann.open('/settings');
  await page.getByRole('link', { name: /Who can find me/ }).click();
  const slider = page.getByRole('slider', { name: 'Radius' });
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(0, (await slider.boundingBox()).y, { steps: 8 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuenow', '3');
  await expect(button(page, 'Smaller radius')).toBeDisabled();
  await expect.poll(async () => (await ann.call('GET', '/me')).radiusKm).toBe(3);
  await expect(ann.call('PUT', '/me', { radiusKm: 2 })).rejects.toThrow(/400.*radiusKm/);
});

test('6. Friend request', async ({ driver }) => {
  const [ann, bo] = await pair(driver);
  const [annPage, boPage] = [await ann.open(), await bo.open('/friends')];
  await row(annPage, 'Bo').click();
  await button(annPage, 'Add friend').click();
  await button(boPage, 'Accept').click();

  await button(annPage, 'Back').click();
  await tab(annPage, 'Friends').click();
  for (const [page, friend] of [
    [annPage, 'Bo'],
    [boPage, 'Ann'],
  ]) {
    await expect(button(page, `Message ${friend}`)).toBeVisible();
    await tab(page, 'Chats').click();
    await row(page, `^${friend}`).click();
    await expect(page.getByLabel('Write a message')).toBeVisible();
  }
});

test('7. Friends-only messaging', async ({ driver }) => {
  const [ann, bo] = await pair(driver);
  const page = await ann.open();
  const [message, call] = [button(page, 'Message'), page.getByRole('button', { name: /call/i })];
  await row(page, 'Bo').click();
  await expect(button(page, 'Add friend')).toBeVisible();
  await expect(message).toHaveCount(0);
  await expect(call).toHaveCount(0);

  await ann.call('POST', '/friend-requests', { toId: bo.id });
  await bo.call('POST', '/friend-requests', { toId: ann.id });
  await expect(message).toBeVisible();
  await expect(call).toHaveCount(2);
});

test('8. Activity cap', async ({ driver }) => {
  const [host, guest] = await pair(driver);
  const third = await driver();
  const { id } = await host.call('POST', '/activities', { ...SUPPER, cap: 2 });
  await guest.call('POST', `/activities/${id}/join`);

  const page = await third.open(`/activity/${id}`);
  await button(page, 'Join').click();
  await expect(shown(page, 'Activity full')).toBeVisible();
  await expect(button(page, 'Open group chat')).toHaveCount(0);
  expect(await third.call('GET', '/conversations')).toEqual({ conversations: [] });
});

test('9. Scheduled activity', async ({ driver }) => {
  const [host, other] = await pair(driver);
  const hostPage = await host.open('/activities');
  await longPress(hostPage);
  await radio(hostPage, 'Coffee').click();
  await startOn(hostPage, dayAhead(3));
  await publishDraft(hostPage);

  const page = await other.open('/activities');
  const pin = page.getByTestId('map').getByRole('button', { name: /^Coffee break/ });
  await mapReady(page);
  await expect(pin).toBeVisible();
  await filterBy(page, 'Today');
  await expect(pin).toBeHidden();
  await filterBy(page, dayAhead(3));
  await pin.click();
  await expect(page.getByText(/\w, I[AL]/)).toBeVisible();
});

test('10. Leave activity', async ({ driver }) => {
  const [host, guest] = await pair(driver);
  const { id, chatGroupId } = await host.call('POST', '/activities', SUPPER);
  await guest.call('POST', `/activities/${id}/join`);
  const [hostPage, chatPage] = [await host.open(`/activity/${id}`), await guest.open(`/chat/${chatGroupId}`)];
  await expect(hostPage.getByRole('link', { name: 'Bo' })).toBeVisible();
  await expect(chatPage.getByLabel('Write a message')).toBeVisible();

  await button(await guest.open(`/activity/${id}`), 'Leave').click();
  await expect(hostPage.getByRole('link', { name: 'Bo' })).toBeHidden();
  await expect(shown(chatPage, 'This chat is not available')).toBeVisible();
  await expect(guest.call('GET', `/conversations/${chatGroupId}/messages`)).rejects.toThrow('404');
});

test('11. Blocking', async ({ driver }) => {
  const [ann, bo] = await pair(driver);
  await ann.call('POST', '/friend-requests', { toId: bo.id });
  const [annPage, boPage] = [await ann.open(), await bo.open()];
  await expect(row(annPage, 'Bo')).toBeVisible();

  await row(boPage, 'Ann').click();
  await button(boPage, 'Block').click();
  await confirm(boPage, 'Block');
  await expect(shown(boPage, NOBODY)).toBeVisible();
  await expect(shown(annPage, NOBODY)).toBeVisible();
  for (const side of [ann, bo]) expect(await side.call('GET', '/friend-requests')).toEqual({ incoming: [], sent: [] });
});

test('12. Account deletion', async ({ driver }) => {
  const [host, guest] = await pair(driver);
  const { id } = await host.call('POST', '/activities', SUPPER);
  await guest.call('POST', `/activities/${id}/join`);

  const page = await host.open('/settings');
  await page.getByRole('link', { name: /Delete account/ }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(page).toHaveURL(/auth\/welcome/);

  await expect(shown(await guest.open(), NOBODY)).toBeVisible();
  await expect(guest.call('GET', `/users/${host.id}`)).rejects.toThrow('404');
  const guestPage = await guest.open(`/activity/${id}`);
  await expect(shown(guestPage, 'Cancelled')).toBeVisible();
  await expect(shown(guestPage, 'Ann')).toHaveCount(0);
});
