import { readFileSync } from 'node:fs';
import { fromMenu, mine, publish, publishDraft } from './support/activities';
import { button, confirm, row, shown } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { tapTwice } from './support/social';

const DENVER = { lat: 39.74, lng: -104.99 };
const ERIE = { lat: 40.05, lng: -105.05 };

async function withGuest(driver, fields?) {
  const [host, guest] = [await driver({ displayName: 'Rosa', at: DENVER }), await driver({ displayName: 'Dale' })];
  const activity = await publish(host, DENVER, fields);
  await guest.call('POST', `/activities/${activity.id}/join`);
  return { ...activity, host, guest };
}

test('a third driver is told "Activity full", and gets the place when a guest leaves', async ({ driver }) => {
  const [host, guest, third] = [
    await driver({ displayName: 'Rosa Delgado' }),
    await driver({ displayName: 'Dale Hutchins' }),
    await driver({ at: DENVER }),
  ];
  const words = {
    description: 'I have the grill and the ribs. Bring a chair.',
    meetingNote: 'Red Peterbilt, back row',
  };
  const { id, chatGroupId } = await publish(host, DENVER, { cap: 2, ...words });
  const hostPage = await host.open(`/activity/${id}`);
  const guestPage = await guest.open(`/activity/${id}`);
  await expect(guestPage.getByText('Join, and drivers see your name at this spot')).toBeVisible();
  await expect(guestPage.getByText(words.meetingNote)).toHaveCount(0);
  await button(guestPage, 'Join').click();
  await expect(guestPage.getByText(words.meetingNote)).toBeVisible();
  await expect(hostPage.getByRole('link', { name: 'Dale Hutchins' })).toBeVisible({ timeout: 5000 });
  await snap(guestPage, 'activity-guest');

  const thirdPage = await third.open(`/activity/${id}`);
  await expect(thirdPage.getByText('≈ 3 km away')).toBeVisible();
  await button(thirdPage, 'Join').click();
  await expect(thirdPage.getByText('Activity full')).toBeVisible();
  await snap(thirdPage, 'activity-full');
  await expect(third.call('GET', `/conversations/${chatGroupId}/messages`)).rejects.toThrow('404');

  await button(guestPage, 'Leave').click();
  await expect(guestPage.getByText('another driver may take your place')).toBeVisible();
  await confirm(guestPage, 'Leave');
  await expect(button(guestPage, 'Open group chat')).toBeHidden();
  await expect(guestPage.getByText(words.meetingNote)).toHaveCount(0);
  await expect(hostPage.getByRole('link', { name: 'Dale Hutchins' })).toBeHidden({ timeout: 5000 });
  await expect(guest.call('GET', `/conversations/${chatGroupId}/messages`)).rejects.toThrow('404');
  await button(thirdPage, 'Join').click();
  await expect(button(thirdPage, 'Open group chat')).toBeVisible();
});

test('two taps 150 ms apart on Leave are one action', async ({ driver }) => {
  const { id, guest } = await withGuest(driver);
  const page = await guest.open(`/activity/${id}`);
  const changes = [];
  page.on('request', (request) => request.method() === 'POST' && changes.push(new URL(request.url()).pathname));
  await tapTwice(button(page, 'Leave'));
  await expect(button(page, 'Join')).toBeEnabled();
  expect(changes.filter((path) => path.startsWith('/activities'))).toEqual([`/activities/${id}/leave`]);
  expect(await mine(guest)).toEqual([]);
});

test('the host delays, removes a guest, edits, cancels and runs it again', async ({ driver }) => {
  const { id, host, guest } = await withGuest(driver, { description: 'a;b\nEND:VEVENT' });
  const page = await host.open(`/activity/${id}`);
  async function calendarLines() {
    const [download] = await Promise.all([page.waitForEvent('download'), fromMenu(page, 'Add to calendar')]);
    return readFileSync(await download.path(), 'utf8').split('\r\n');
  }
  const same = [`UID:${id}@truck-driver-social`, 'SUMMARY:Ribs and road stories', 'TRIGGER:-PT30M'];
  expect(await calendarLines()).toEqual(expect.arrayContaining([...same, 'SEQUENCE:0']));
  await fromMenu(page, 'Delay');
  await snap(page, 'activity-delay');
  await row(page, '30 min · starts 7:30 PM').click();
  await expect(page.getByText(/7:30 to 9:30 PM M[SD]T/)).toBeVisible();
  await expect(page.getByText('8:30 to 10:30 PM your time')).toBeVisible();
  const lines = await calendarLines();
  expect(lines).toEqual(expect.arrayContaining([...same, 'SEQUENCE:1', expect.stringMatching(/^DTSTART:.*3000Z$/)]));
  expect(lines.filter((line) => line.startsWith('END:VEVENT'))).toHaveLength(1);

  await fromMenu(page, 'Who is going');
  await snap(page, 'activity-guests');
  await button(page, 'Remove Dale').click();
  await confirm(page, 'Remove');
  await button(page, 'Close').click();
  await expect(page.getByText('1 going')).toBeVisible();
  const removedPage = await guest.open(`/activity/${id}`);
  await expect(removedPage.getByText('The host removed you from this activity')).toBeVisible();
  await expect(button(removedPage, 'Join')).toHaveCount(0);
  await removedPage.close();

  await button(page, 'More').click();
  await snap(page, 'activity-menu');
  await button(page, 'Edit').click();
  await expect(page.getByText('This pin is close to where you are')).toBeInViewport();
  await page.getByLabel('Title').fill('Brisket night');
  await button(page, 'Save').click();
  await row(page, '7:30 PM.*Brisket night.*Hosting').click();
  await fromMenu(page, 'Cancel activity');
  await button(page, 'Yes, cancel it').click();
  await expect(page.getByText('This activity is off.')).toBeVisible();

  await fromMenu(page, 'Run it again');
  await publishDraft(page);
  expect((await mine(host)).map(({ title, state }) => `${title} ${state}`).sort()).toEqual([
    'Brisket night cancelled',
    'Brisket night live',
  ]);
});

test('a guest whose app is closed gets one mail about a move and a delay, and reads the old and new values', async ({
  driver,
  server,
}) => {
  const { id, startAt, host, guest } = await withGuest(driver);
  const first = await guest.open(`/activity/${id}`, { timezoneId: 'America/Denver' });
  await expect(button(first, 'Leave')).toBeVisible();
  const page = await first.context().newPage();
  await first.close();
  await host.call('PATCH', `/activities/${id}`, ERIE);
  for (const minutes of [15, 30])
    await host.call('PATCH', `/activities/${id}`, { startAt: new Date(Date.parse(startAt) + minutes * 60_000) });

  const news = () => server.mails().filter(({ to, text }) => to === guest.email && !text.includes('#token='));
  await expect.poll(news, { timeout: 60_000 }).toHaveLength(1);
  expect(news()[0].text).not.toMatch(/Erie|Denver/);
  await page.goto(/http\S+\/app\/activity\/\S+/.exec(news()[0].text)[0]);
  const told = ['Now 7:30 PM, was 7:00 PM', /^Moved 35 km, to .*Erie, CO \(was .*Denver, CO\)$/];
  for (const line of told) await expect(page.getByText(line)).toBeInViewport();
  await snap(page, 'activity-changed');
  await expect.poll(async () => (await guest.call('GET', '/notices')).notices).toMatchObject([{ read: true }]);

  await page.goto(`${server.url}/app/notices`);
  for (const line of told) await expect(page.getByText(line)).toBeVisible();
  await row(page, 'The host changed').click();
  await expect(button(page, 'Leave')).toBeVisible();
  await expect(page.getByText('Changed since you last looked')).toHaveCount(0);
  await host.call('PATCH', `/activities/${id}`, { cap: 9 });
  await expect(page.getByRole('status').getByText('Places: now 9, was unlimited')).toBeVisible();
  expect(news()).toHaveLength(1);
});

test('a guest reads why it was cancelled, and hosts it instead', async ({ driver }) => {
  const words = { description: 'My ribs', meetingNote: 'My truck' };
  const { id, startAt, host, guest } = await withGuest(driver, words);
  const other = await driver();
  await other.call('POST', `/activities/${id}/join`);
  const [hostPage, page] = [await host.open(`/activity/${id}`), await guest.open(`/activity/${id}`)];
  await fromMenu(hostPage, 'Cancel activity');
  await hostPage.getByLabel('Reason').fill('Blew a tire');
  await snap(hostPage, 'activity-cancel');
  await button(hostPage, 'Yes, cancel it').click();
  await expect(page.getByText('This activity is off: “Blew a tire”')).toBeVisible();
  await snap(page, 'activity-cancelled');
  await button(page, 'Host it myself').click();
  await expect(page.getByText('Publishing invites the other guests')).toBeVisible();
  await publishDraft(page);

  const instead = (await mine(guest)).find(({ hosting }) => hosting);
  const bare = { ...DENVER, startAt, title: 'Ribs and road stories', description: '', meetingNote: '' };
  expect(await guest.call('GET', `/activities/${instead.id}`)).toMatchObject(bare);
  const otherPage = await other.open('/notices');
  await expect(row(otherPage, 'Cancelled: Ribs')).toBeVisible();
  await snap(otherPage, 'notices');
  await row(otherPage, 'Dale invited you to Ribs').click();
  await expect(shown(otherPage, 'Dale is hosting')).toBeVisible();
});

test('strangers ask without learning the host, who accepts one and declines the other', async ({ driver }) => {
  const host = await driver({ displayName: 'Rosa' });
  const { id } = await publish(host, DENVER, { audience: 'ask' });
  const [ann, bo] = [await driver({ displayName: 'Ann' }), await driver({ displayName: 'Bo' })];
  const page = await ann.open(`/activity/${id}`);
  await expect(page.getByText('Asking shows the host your profile, with no distance')).toBeInViewport();
  await snap(page, 'activity-ask');
  await button(page, 'Ask to join').click();
  await expect(button(page, 'Take back my ask')).toBeVisible();
  await expect(page.getByText('Rosa')).toHaveCount(0);
  await bo.call('POST', `/activities/${id}/join`);

  const hostPage = await host.open('/notices');
  await row(hostPage, 'Ann asks to join').click();
  await expect(hostPage.getByText('2 drivers ask to join')).toBeVisible();
  await snap(hostPage, 'activity-askers');
  await tapTwice(button(hostPage, 'Accept Ann'));
  await expect(page.getByText('Rosa is hosting')).toBeVisible();
  await expect(button(page, 'Open group chat')).toBeVisible();
  await expect(button(page, 'Share')).toHaveCount(0);
  await button(hostPage, 'Decline Bo').click();
  await expect(button(hostPage, 'Decline Bo')).toBeHidden();
  const declinedPage = await bo.open(`/activity/${id}`);
  await expect(declinedPage.getByText('could not fit you in this time')).toBeVisible();
  await expect(button(declinedPage, 'Ask to join')).toHaveCount(0);
});

test('a friend notice, and its toast, lead back to the one copy of the tabs', async ({ driver }) => {
  const [ann, bo, cy] = [await driver(), await driver({ displayName: 'Bo' }), await driver({ displayName: 'Cy' })];
  await bo.call('POST', '/friend-requests', { toId: ann.id });
  const page = await ann.open('/');
  await row(page, '^Notices').click();
  await row(page, 'Bo sent you a friend request').click();
  await expect(page).toHaveURL(/\/friends$/);
  await expect(page.locator('[role=tablist]')).toHaveCount(1);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await cy.call('POST', '/friend-requests', { toId: ann.id });
  await page.getByText('Cy sent you a friend request').click();
  await expect(page).toHaveURL(/\/friends$/);
  await expect(page.locator('[role=tablist]')).toHaveCount(1);
});

test('My activities and their details open without the server', async ({ driver }) => {
  const host = await driver();
  await publish(host, { lat: 40.76, lng: -111.89 });
  await publish(
    host,
    { lat: 41.11, lng: -114.96 },
    { title: 'Coffee break', category: 'coffee', startAt: 'now', cap: 4 },
  );
  const page = await host.open('/activity/mine');
  await expect(page.getByText('Ribs and road stories')).toBeVisible();
  await snap(page, 'my-activities');
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await page.getByText('Ribs and road stories').click();
  await expect(button(page, 'Directions')).toBeVisible();
  await expect(page.getByText(/7 to 9 PM M[SD]T/)).toBeVisible();
});

test('on a computer without a maps app, Directions offers to copy the coordinates', async ({ driver }) => {
  const host = await driver();
  const { id } = await publish(host, { lat: 40.76, lng: -111.89 });
  const page = await host.open(`/activity/${id}`, {
    userAgent: 'Mozilla/5.0 (Windows NT 10.0; Win64; x64)',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Directions').click();
  await button(page, 'Copy coordinates').click();
  await expect(page.getByText('Coordinates copied')).toBeInViewport();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('40.76000, -111.89000');
});
