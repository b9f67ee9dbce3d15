import { callSays, openForCalls } from './support/calls';
import { button, confirm, dayAhead, longPress, mapReady, pickDay, radio, row, shown, tab } from './support/controls';
import { crowd, LIVE_TITLE, LONG_NAME, LONG_TITLE, STOP, UNBROKEN_NAME } from './support/crowd';
import { expect, test } from './support/fixtures';
import { inspect, SIZES } from './support/inspect';
import { MODERATOR } from './support/server';

const SMALL = { viewport: SIZES.small, reducedMotion: 'reduce' };
const isApi = (url) => !url.pathname.startsWith('/app/');
const refuse = (route) =>
  route.fulfill({ status: 429, json: { code: 'rate_limited', message: 'Too many requests. Wait a minute' } });

test.describe.configure({ timeout: 600_000 });

/** Waits for `sign`, a text or a locator, and then inspects the screen. */
async function visit(page, name, sign) {
  const locator = typeof sign === 'string' ? page.getByText(sign) : sign;
  await expect(locator.filter({ visible: true }).first()).toBeVisible({ timeout: 30_000 });
  await inspect(page, name);
}
const back = (page) => button(page, 'Back').click();
const close = (page) => button(page, 'Close').click();

test('signing in and onboarding', async ({ phone, server }) => {
  const page = await phone({ at: STOP, ...SMALL });
  const email = 'maximilliano.featherstonehaugh@example.com';
  await page.goto(server.url);
  await visit(page, 'welcome', page.getByLabel('Email', { exact: true }));
  await page.getByLabel('Email', { exact: true }).fill(email);
  await button(page, 'Email me a sign-in link').click();
  await visit(page, 'welcome-code', page.getByLabel('Code from the email'));
  await page.goto(server.lastMailTo(email).link);
  await visit(page, 'sign-in-link', 'Ready to sign in');
  await button(page, 'Sign in').click();
  await page.getByLabel('Display name').fill(UNBROKEN_NAME);
  await button(page, 'Save').click();
  await visit(page, 'profile-setup', 'Pick 1 to 10 interests');
  await page.getByRole('checkbox', { name: 'Coffee' }).click();
  await button(page, 'Save').click();
  await visit(page, 'location-permission', 'one lot or one house');
  await expect(shown(page, 'Who can find me'), 'a sign that the page goes on').toBeInViewport();
  await page.getByRole('radio', { name: /^Within a radius/ }).click();
  await button(page, 'Continue').scrollIntoViewIfNeeded();
  await inspect(page, 'location-permission-mode');
  await button(page, 'Continue').click();

  await visit(page, 'nearby-empty', 'No drivers visible nearby right now');
  await tab(page, 'Chats').click();
  await visit(page, 'chats-empty', 'No chats yet');
  await tab(page, 'Friends').click();
  await visit(page, 'friends-empty', 'No friends yet');
  await button(page, 'Notices').click();
  await visit(page, 'notices-empty', 'Nothing new');
});

test('Nearby, profiles and privacy', async ({ driver, server }) => {
  const { me } = await crowd(driver, server);
  const page = await me.open('/', SMALL);
  await visit(page, 'nearby', UNBROKEN_NAME);
  await button(page, 'All interests').click();
  await visit(page, 'nearby-filter', radio(page, 'Coffee'));
  await close(page);
  await row(page, LONG_NAME).click();
  await visit(page, 'driver-friend', 'You both like');
  await expect(page.getByText('nearest first')).toBeHidden();
  await back(page);
  await row(page, UNBROKEN_NAME).click();
  await visit(page, 'driver-request', button(page, 'Accept'));
  await button(page, 'Report').click();
  await visit(page, 'report', button(page, 'Send report'));
  await close(page);
  await button(page, 'Block').click();
  await visit(page, 'dialog', page.locator('[aria-modal="true"]'));
  await confirm(page, 'Cancel');
  await back(page);

  await page.getByRole('link', { name: /Visible to everyone/ }).click();
  await page.getByRole('radio', { name: /^Within a radius/ }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await radio(page, 'In 10 hours').click();
  await visit(page, 'visibility', 'You will be hidden from');
  await back(page);
  await page.context().setOffline(true);
  await button(page, 'Hide me').click();
  await visit(page, 'nearby-hide-failed', 'You may still be visible');
  await page.context().setOffline(false);
  await page.getByRole('link', { name: /Visible within/ }).click();
  await button(page, 'Make this spot private').click();
  await visit(page, 'private-place', button(page, 'Save private place'));
  await button(page, 'Save private place').click();
  await visit(page, 'safeguards', button(page, 'Remove Home'));
  await back(page);
  await button(page, 'Hide me').click();
  await visit(page, 'nearby-private-hidden', 'You are hidden');
});

test('the map, and publishing on it', async ({ driver, server }) => {
  const { me } = await crowd(driver, server);
  const page = await me.open('/activities', SMALL);
  await mapReady(page);
  await visit(page, 'map', '© GeoNames');
  await button(page, LIVE_TITLE).click();
  await visit(page, 'map-card', 'Live now');
  await page.getByLabel('Search for a place').fill('spring');
  await visit(page, 'map-search', page.getByRole('button', { name: /^Springfield/ }));
  await button(page, 'Clear search').click();

  await longPress(page, 100, 330);
  for (const control of [
    radio(page, 'Meal'),
    radio(page, 'Other'),
    button(page, 'Publish'),
    row(page, 'Meeting point'),
  ])
    await expect(control).toBeInViewport({ ratio: 1 });
  await visit(page, 'composer', 'The pin is public');
  await radio(page, 'Cookout').click();
  await radio(page, 'Day and time').click();
  await page.getByLabel('Title').fill(LONG_TITLE);
  await pickDay(page, 'start-day', dayAhead(4));
  await inspect(page, 'composer-calendar');
  await page.context().setOffline(true);
  await page.getByLabel('Description').fill('Look for the red Kenworth.');
  await button(page, 'Publish').click();
  await visit(page, 'composer-offline', 'Your draft is safe');
  await close(page);
  await page.context().setOffline(false);
  await page.route('**/activities?*', refuse);
  await button(page, 'Zoom out').click();
  await visit(page, 'map-error-draft', button(page, 'Retry'));
  await page.unrouteAll();

  // Last, because a map that was resized out of sight takes software WebGL many seconds to show again.
  await button(page, 'Show list').click();
  await visit(page, 'map-list', 'Lap of the lot');
  await radio(page, 'Pick days').click();
  for (const days of [5, 9]) await pickDay(page, 'days', dayAhead(days));
  await visit(page, 'map-days', button(page, 'Show activities'));
  await button(page, 'Show activities').click();
  await visit(page, 'map-list-empty', 'Nothing planned here');
  await button(page, 'Category').click();
  await visit(page, 'map-category', radio(page, 'Games'));
});

test('activities, chats and friends', async ({ driver, server }) => {
  const { me, live } = await crowd(driver, server);
  const page = await me.open(`/activity/${live.id}`, { ...SMALL, timezoneId: 'America/Los_Angeles' });
  await visit(page, 'activity-guest', button(page, 'Join'));
  await page.goto(`${server.url}/app/activity/mine`);
  await visit(page, 'my-activities', LONG_TITLE);
  await row(page, LONG_TITLE).click();
  await button(page, 'Delay 30 min').click();
  await visit(page, 'toast', 'Now starts');
  await button(page, 'Cancel activity').scrollIntoViewIfNeeded();
  await visit(page, 'activity-host', 'You are hosting');
  await button(page, 'Open group chat').click();
  await visit(page, 'group-chat', 'I can bring cornbread.');
  await page.goto(`${server.url}/app/chats`);
  await visit(page, 'chats', LONG_NAME);
  await row(page, LONG_NAME).click();
  await visit(page, 'conversation', 'Plenty. Row F.');
  await back(page);
  await tab(page, 'Friends').click();
  await visit(page, 'friends', 'Incoming requests');
  await row(page, '^Notices').click();
  await visit(page, 'notices', 'sent you a friend request');
});

test('a call', async ({ driver, server }) => {
  const { me, friend } = await crowd(driver, server, { displayName: UNBROKEN_NAME });
  const page = await openForCalls(me, `/driver/${friend.id}`, undefined, SMALL);
  const callee = await openForCalls(friend, '/chats', undefined, SMALL);
  await button(page, 'Voice call').click();
  await visit(callee, 'call-incoming', 'is calling you');
  await button(callee, 'Answer').click();
  await callSays(page, 'Connected');
  await inspect(page, 'call-connected');
  await button(page, 'Hide the call').click();
  await visit(page, 'call-hidden', button(page, 'Back to call'));
});

test('settings, moderation and suspension', async ({ driver, server }) => {
  const { me, friend, asker, live } = await crowd(driver, server, { email: MODERATOR, displayName: LONG_NAME });
  await friend.call('POST', '/reports', { targetType: 'activity', targetId: live.id, reason: 'Sells fuel cards' });
  const page = await me.open('/settings', SMALL);
  await visit(page, 'settings', 'Edit profile');
  for (const [name, link, sign] of [
    ['edit-profile', 'Edit profile', 'Display name'],
    ['blocked', 'Blocked users', 'Unblock'],
    ['delete-account', 'Delete account', 'Type DELETE'],
  ]) {
    await page.getByRole('link', { name: link }).click();
    await visit(page, name, sign);
    await back(page);
  }
  await page.getByRole('link', { name: 'Moderation queue' }).click();
  await visit(page, 'moderation', 'Sells fuel cards');
  await button(page, 'Suspend').click();
  await confirm(page, 'Suspend');
  await visit(page, 'moderation-empty', button(page, 'Lift suspension'));
  await visit(await asker.open('/', SMALL), 'suspended', 'Your account is suspended');
});

test('loading, offline, failing and missing', async ({ driver, server }) => {
  const page = await (await driver()).open('/', SMALL);
  await visit(page, 'nearby-denied', 'Enable location to see drivers near you');
  await page.route('**/basemap/outlines.json', () => {});
  await tab(page, 'Activities').click();
  await visit(page, 'map-loading', 'Loading the map');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  let answer = () => {};
  await page.route(
    (url) => url.pathname === '/me/activities',
    (route) => answer(route),
  );
  await button(page, 'My activities').click();
  await visit(page, 'loading', page.getByRole('progressbar', { name: 'Loading', exact: true }));
  await visit(page, 'slow', 'This is taking a while');
  answer = (route) => route.continue();
  await button(page, 'Retry').click();
  await visit(page, 'my-activities-empty', 'Nothing planned yet');
  answer = refuse;
  await page.reload();
  await visit(page, 'error', 'Too many requests');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await page.goto(`${server.url}/app/activity/gone`);
  await visit(page, 'activity-missing', 'This activity is not available');
  await page.goto(`${server.url}/app/nowhere`);
  await visit(page, 'not-found', 'There is nothing at this address');
  await page.route(isApi, (route) => route.abort());
  await page.goto(`${server.url}/app/friends`);
  await visit(page, 'offline', shown(page, 'No connection. Check your signal, then retry.'));
});

test('content fades in, unless the system asks for less motion', async ({ driver }) => {
  const me = await driver();
  for (const [reducedMotion, fades] of [
    ['no-preference', true],
    ['reduce', false],
  ]) {
    const page = await me.open('/', { reducedMotion });
    await tab(page, 'Chats').waitFor();
    await page.evaluate(() => {
      document.addEventListener('animationstart', ({ target }: any) => {
        if (target.textContent.includes('No chats yet')) document.body.dataset.faded = 'yes';
      });
    });
    await tab(page, 'Chats').click();
    await expect(shown(page, 'No chats yet')).toBeVisible();
    await page.evaluate(() => new Promise(requestAnimationFrame).then(() => new Promise(requestAnimationFrame)));
    expect(await page.evaluate(() => 'faded' in document.body.dataset), String(reducedMotion)).toBe(fades);
  }
});
