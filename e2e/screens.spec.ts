import { fromMenu, publish, shareSheet, startOn } from './support/activities';
import { callSays, openForCalls } from './support/calls';
import { button, confirm, dayAhead, longPress, mapReady, radio, row, shown, tab } from './support/controls';
import { crowd, LIVE_TITLE, LONG_NAME, LONG_TITLE, STOP, UNBROKEN_NAME } from './support/crowd';
import { expect, test } from './support/fixtures';
import { inspect, SIZES } from './support/inspect';
import { draftPin, filterBy, openMap } from './support/map';
import { MODERATOR } from './support/server-calls';

const SMALL = { viewport: SIZES.small, reducedMotion: 'reduce' };
const CHICAGO = { lat: 41.9, lng: -87.7 };
const DENVER = { lat: 39.7, lng: -105 };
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
const goTo = (page, path) => page.goto(new URL(`/app${path}`, page.url()).href, { waitUntil: 'commit' });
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

test('Nearby and profiles', async ({ driver, server }) => {
  const { me } = await crowd(driver, server);
  const page = await me.open('/', SMALL);
  await visit(page, 'nearby', UNBROKEN_NAME);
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
  const asked = await driver({ displayName: 'Cal Reyes', at: STOP });
  await me.call('POST', '/friend-requests', { toId: asked.id });
  await asked.call('PUT', '/me', { visibility: 'hidden' });
  await goTo(page, `/driver/${asked.id}`);
  await visit(page, 'driver-name-only', 'You can see only this driver’s name');
});

test('privacy', async ({ driver }) => {
  const page = await (await driver({ displayName: LONG_NAME, at: STOP })).open('/', SMALL);
  await page.getByRole('link', { name: /Visible to everyone/ }).click();
  await page.getByRole('radio', { name: /^Within a radius/ }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await page.getByRole('switch', { name: /^Only at this stop/ }).click();
  await radio(page, 'In 10 hours').click();
  await visit(page, 'visibility', 'You will be hidden from');
  await back(page);
  await visit(page, 'nearby-long-status', 'at this stop until');
  await page.context().setOffline(true);
  await button(page, 'Hide me').click();
  await visit(page, 'nearby-hide-waiting', 'Still visible, until the server is reached');
  await page.context().setOffline(false);
  await page.getByRole('link', { name: /You are hidden/ }).click();
  await button(page, 'Make this spot private').click();
  await visit(page, 'private-place', button(page, 'Save private place'));
  await button(page, 'Save private place').click();
  await visit(page, 'safeguards', button(page, 'Remove Home'));
  await back(page);
  await visit(page, 'nearby-private-hidden', 'You are in a private place');
  await goTo(page, '/private-place');
  await mapReady(page);
  await visit(page, 'private-place-map', button(page, 'Make it private'));
});

test('the map', async ({ driver, server }) => {
  const { me } = await crowd(driver, server);
  const page = await openMap(me, SMALL);
  await visit(page, 'map', LIVE_TITLE);
  await page.getByLabel('Search for a place').fill('spring');
  await visit(page, 'map-search', page.getByRole('button', { name: /^Springfield/ }));
  await button(page, 'Close search').click();
  await row(page, '^Filter').click();
  await visit(page, 'map-filter', radio(page, 'Games'));
  await close(page);

  // Last, because a map that was resized out of sight takes software WebGL many seconds to show again.
  await button(page, 'Show list').click();
  await visit(page, 'map-list', button(page, 'Show map'));
  await filterBy(page, 'Games', dayAhead(5), dayAhead(9));
  await visit(page, 'map-list-empty', 'Nothing planned here');
});

test('the composer', async ({ driver }) => {
  const page = await openMap(await driver({ at: STOP }), SMALL);
  await visit(page, 'map-empty', 'No activities in this area');
  await longPress(page, 100, 280);
  for (const control of [radio(page, 'Meal'), radio(page, 'Other'), button(page, 'Publish'), draftPin(page)])
    await expect(control).toBeInViewport({ ratio: 1 });
  await radio(page, 'Cookout').click();
  await visit(page, 'composer', 'Any driver sees your name');
  await page.getByLabel('Title').fill(LONG_TITLE);
  await startOn(page, dayAhead(4));
  // Moving to a wide window's panel turns the composer back to its first page.
  await inspect(page, 'composer-when', ['phone', 'small']);
  await button(page, 'Done').click();
  await button(page, 'Details').click();
  await page.getByLabel('How to find us').fill('Red Kenworth, back row');
  await inspect(page, 'composer-details', ['phone', 'small']);
  await page.context().setOffline(true);
  await button(page, 'Done').click();
  await button(page, 'Publish').click();
  await expect(page.getByText('Your draft is safe')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'composer-offline', ['phone', 'small']);
  await close(page);
  await visit(page, 'map-draft', button(page, 'Open draft'));
});

test('a run', async ({ driver, server }) => {
  const { me } = await crowd(driver, server);
  const { id } = await me.call('POST', '/plans', { places: [CHICAGO, DENVER], from: dayAhead(1), to: dayAhead(4) });
  const page = await me.open('/run', SMALL);
  await visit(page, 'run-form', 'No other driver sees your run');
  await goTo(page, `/activities?run=${id}`);
  await mapReady(page);
  await visit(page, 'run-map', 'not for navigation');
  await button(page, 'Show list').click();
  await visit(page, 'run-list', 'km along');
  await button(page, 'Run options').click();
  await visit(page, 'run-options', row(page, '^Reverse'));
});

test('an activity, as a guest', async ({ driver, server }) => {
  const { me, friend, asker, live } = await crowd(driver, server);
  const page = await me.open(`/activity/${live.id}`, { ...SMALL, timezoneId: 'America/Los_Angeles' });
  await visit(page, 'activity-guest', button(page, 'Join'));
  await button(page, 'Join').click();
  await visit(page, 'activity-joined', button(page, 'Open group chat'));
  await asker.call('POST', `/activities/${live.id}/cancel`, { reason: 'Dispatch moved my load' });
  await visit(page, 'activity-cancelled', 'This activity is off');
  const { id } = await publish(asker, STOP, { audience: 'ask', category: 'games', cap: 6 });
  await friend.call('POST', `/activities/${id}/join`);
  await goTo(page, `/activity/${id}`);
  await button(page, 'Ask to join').click();
  await visit(page, 'activity-asked', 'You have asked');
  await visit(await asker.open(`/activity/${id}`, SMALL), 'activity-askers', '2 drivers ask to join');
});

test('an activity, as its host', async ({ driver, server }) => {
  const { me } = await crowd(driver, server);
  const page = await me.open('/activity/mine', SMALL);
  await visit(page, 'my-activities', LONG_TITLE);
  await row(page, LONG_TITLE).click();
  await visit(page, 'activity-host', 'You are hosting');
  await button(page, 'More').click();
  await visit(page, 'activity-menu', button(page, 'Cancel activity'));
  await button(page, 'Cancel activity').click();
  await visit(page, 'activity-cancel', 'Cancel this activity?');
  await close(page);
  await fromMenu(page, 'Delay');
  await visit(page, 'activity-delay', 'Running late?');
  await close(page);
  await button(page, 'Share').click();
  await visit(page, 'share', page.getByRole('img', { name: 'QR code of the link' }));
  await button(shareSheet(page), 'Invite friends').click();
  await visit(page, 'invite', page.getByRole('checkbox', { name: LONG_NAME }));
});

test('links', async ({ driver, phone, server }) => {
  const [host, other] = [await driver({ displayName: LONG_NAME }), await driver()];
  const { id } = await publish(host, STOP, { title: LONG_TITLE });
  const visitor = await phone(SMALL);
  await visitor.goto((await host.call('POST', `/activities/${id}/link`)).url);
  await visit(visitor, 'link-preview', LONG_TITLE);
  await button(visitor, 'Sign in or create an account').click();
  await visit(visitor, 'welcome-link-waiting', 'Sign in to open');

  await server.call('POST', '/auth/email', { email: host.email });
  const page = await other.open(`/auth/link#token=${server.lastMailTo(host.email).token}`, SMALL);
  await visit(page, 'switch-account', 'Switch account?');
  const { url } = await host.call('POST', '/me/link');
  await page.goto(url);
  await visit(page, 'link-driver', button(page, 'Add friend'));
  await host.call('DELETE', '/me/link');
  await visitor.goto(url);
  await visit(visitor, 'link-dead', 'This link no longer works');
});

test('chats, friends and notices', async ({ driver, server }) => {
  const { me } = await crowd(driver, server);
  const page = await me.open('/chats', SMALL);
  await visit(page, 'chats', LONG_NAME);
  await row(page, LONG_TITLE).click();
  await visit(page, 'group-chat', page.getByLabel('Write a message'));
  await back(page);
  await row(page, `^${LONG_NAME}`).click();
  await visit(page, 'conversation', 'Plenty. Row F.');
  await shown(page, 'Plenty. Row F.').click({ delay: 700 });
  await visit(page, 'message-menu', button(page, 'Copy'));
  await goTo(page, '/friends');
  await visit(page, 'friends', 'Incoming requests');
  await button(page, 'My link').click();
  await visit(page, 'my-link', page.getByRole('img', { name: 'QR code of the link' }));
  await close(page);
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

test('settings and help', async ({ driver, server }) => {
  const { me, friend } = await crowd(driver, server, { displayName: LONG_NAME });
  await friend.call('POST', '/blocks', { userId: me.id });
  const page = await me.open('/settings', SMALL);
  await visit(page, 'settings', 'Edit profile');
  for (const [name, link, sign] of [
    ['edit-profile', 'Edit profile', 'Display name'],
    ['blocked', 'Blocked users', 'Unblock'],
    ['delete-account', 'Delete account', 'Type DELETE'],
    ['help', 'Help', 'Meeting a stranger'],
  ]) {
    await page.getByRole('link', { name: link }).click();
    await visit(page, name, sign);
    await back(page);
  }
  await goTo(page, '/closed-chats');
  await visit(page, 'closed-chats', 'listed by date alone');
});

test('moderation and suspension', async ({ driver, server }) => {
  const { me, friend, asker, live } = await crowd(driver, server, { email: MODERATOR });
  await friend.call('POST', '/reports', { targetType: 'activity', targetId: live.id, reason: 'Sells fuel cards' });
  const page = await me.open('/moderation', SMALL);
  await visit(page, 'moderation', 'Sells fuel cards');
  await button(page, 'Suspend').click();
  await confirm(page, 'Suspend');
  await visit(page, 'moderation-ruled', button(page, 'Lift suspension'));
  await visit(await asker.open('/', SMALL), 'suspended', 'Your account is suspended');
});

test('loading, offline, failing and missing', async ({ driver }) => {
  const other = await driver({ at: STOP });
  const page = await (await driver()).open('/', SMALL);
  await visit(page, 'nearby-denied', 'Enable location to see drivers near you');
  await goTo(page, '/activity/mine');
  await visit(page, 'my-activities-empty', 'Nothing planned yet');

  let answer = () => {};
  await page.route(`**/users/${other.id}`, (route) => answer(route));
  await goTo(page, `/driver/${other.id}`);
  await visit(page, 'loading', page.getByRole('progressbar', { name: 'Loading', exact: true }));
  await visit(page, 'slow', 'This is taking a while');
  answer = refuse;
  await button(page, 'Retry').click();
  await visit(page, 'error', 'Too many requests');
  answer = (route) => route.abort();
  await page.reload();
  await visit(page, 'offline', shown(page, 'No connection. Check your signal, then retry.'));

  await goTo(page, '/activity/gone');
  await visit(page, 'activity-missing', 'This activity is not available');
  await goTo(page, '/nowhere');
  await visit(page, 'not-found', 'There is nothing at this address');
  await page.route('**/maplibre-gl-*.js', () => {});
  await goTo(page, '/activities');
  await visit(page, 'map-loading', 'Loading the map');
});

test("times and the calendar follow the browser's region", async ({ driver }) => {
  const host = await driver();
  const { id } = await publish(host, STOP, { startAt: `${dayAhead(10)}T19:00` });
  const page = await host.open(`/activity/${id}`, { locale: 'en-GB' });
  await expect(page.getByText(/\d [A-Z][a-z]{2}, 19:00 to 21:00/)).toBeVisible();
  await goTo(page, '/run');
  await expect(page.getByText(/^(Mon|Sat|Sun)$/)).toHaveText(['Mon', 'Sat', 'Sun']);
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
