import { once } from 'node:events';
import { createServer } from 'node:net';
import { INTERESTS } from '@tds/contract';
import sharp from 'sharp';
import { button, longPress, shown, tab, write } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { MODERATOR } from './support/server-calls';
import { befriend, cuttableSocket, tapTwice } from './support/social';

const at = { lat: 41.62, lng: -90.78 };
const storage = (page) => page.evaluate(() => ({ ...localStorage }));
const keysHolding = async (page, pattern) =>
  Object.entries(await storage(page))
    .filter((entry) => pattern.test(entry.join()))
    .map(([key]) => key);

const codeField = (page) => page.getByLabel('Code from the email');

async function askForMail(page, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await button(page, 'Email me a sign-in link').click();
}

test('Welcome fits a small phone, says why a way in is closed, and links the small print', async ({
  phone,
  server,
}) => {
  const page = await phone({ viewport: { width: 360, height: 640 } });
  await page.route('**/info', (route) => route.abort());
  await page.goto(`${server.url}/app/`);
  await expect(button(page, 'Retry')).toBeVisible();
  await snap(page, 'welcome-offline');
  await page.unroute('**/info');
  await button(page, 'Retry').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(page.getByRole('link', { name: 'Help' })).toBeInViewport({ ratio: 0.95 });
  await button(page, 'Sign in with Apple').click();
  await expect(page.getByRole('alert')).toContainText('only in the iPhone app');
  await button(page, 'Sign in with Google').click();
  await expect(page.getByRole('alert')).toContainText('only in the phone app');
  for (const name of ['Terms', 'Privacy']) {
    const [opened] = await Promise.all([page.context().waitForEvent('page'), page.getByRole('link', { name }).click()]);
    await expect(opened.getByRole('heading', { level: 1 })).toContainText(name);
    await opened.close();
  }
  await page.getByRole('link', { name: 'Help' }).click();
  await expect(page).toHaveURL(/\/help$/);
  await button(page, 'Back').click();
  await askForMail(page, 'ann@example.com');
  await expect(button(page, 'Sign in')).toBeInViewport({ ratio: 1 });
});

test('a double tap sends one mail, the code field outlasts a restart, and "Send again" confirms', async ({
  phone,
  server,
}) => {
  const page = await phone();
  const mails = [];
  page.on('request', (request) => request.url().endsWith('/auth/email') && mails.push(request.postDataJSON().email));
  await page.goto(server.url);
  await page.getByLabel('Email', { exact: true }).fill('ann@example.com');
  await tapTwice(button(page, 'Email me a sign-in link'));
  await expect(codeField(page)).toBeVisible();
  await page.reload();
  await expect(codeField(page)).toBeVisible();
  expect(mails).toEqual(['ann@example.com']);

  await button(page, 'Send again').click();
  await expect(shown(page, 'We sent a new email to ann@example.com')).toBeVisible();
  expect(mails).toEqual(['ann@example.com', 'ann@example.com']);
  await codeField(page).fill(server.lastMailTo('ann@example.com').code);
  await button(page, 'Sign in').click();
  await button(page, 'Sign out').click();
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  expect(await keysHolding(page, /ann@example/)).toEqual([]);
});

test('a code can be typed although the answer to the request for it was lost', async ({ phone, server }) => {
  const page = await phone();
  await page.route('**/auth/email', (route) => route.fetch().then(() => route.abort()));
  await page.goto(server.url);
  await askForMail(page, ' Ann@Müller.example');
  await button(page, 'I already have a code').click();
  await codeField(page).fill(server.lastMailTo('ann@xn--mller-kva.example').code);
  await button(page, 'Sign in').click();
  await expect(page.getByLabel('Display name')).toBeVisible();
});

test('a mail server that hangs is not blamed on the signal', async ({ phone, host }) => {
  const silent = createServer((socket) => socket.on('error', () => {})).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${(silent.address() as any).port}`;
  const server = await host.open({ SMTP_URL, MAIL_FROM: 'app@example.com' });
  try {
    const page = await phone();
    await page.goto(server.url);
    await askForMail(page, 'ann@example.com');
    await expect(page.getByRole('alert')).toContainText('We could not send the email');
  } finally {
    await server.close();
    silent.close();
  }
});

test('a link for another address asks first, and staying does not use it up', async ({ driver, server }) => {
  const [ann, bo] = [await driver({ displayName: 'Ann' }), await driver({ displayName: 'Bo' })];
  await server.call('POST', '/auth/email', { email: bo.email });
  const { link, token } = server.lastMailTo(bo.email);
  const page = await ann.open(`/auth/link#token=${token}`);
  await expect(shown(page, `This link is for ${bo.email}. You are signed in as ${ann.email}.`)).toBeVisible();
  await button(page, 'Stay signed in').click();
  await expect(tab(page, 'Nearby')).toBeVisible();

  await page.goto(link);
  await button(page, 'Switch account').click();
  await expect(tab(page, 'Nearby')).toBeVisible();
  expect(await page.getByText('That link no longer works').count()).toBe(0);
  await expect(ann.call('GET', '/me')).rejects.toThrow('401');
  await page.goto(link);
  await expect(shown(page, `That link no longer works. You are signed in as ${bo.email}`)).toBeVisible();
  await expect(tab(page, 'Nearby')).toBeVisible();
});

test("a phone's browser hands the token to no app, and takes none from a query", async ({ phone, server }) => {
  await server.call('POST', '/auth/email', { email: 'ann@example.com' });
  const { link, token } = server.lastMailTo('ann@example.com');
  const page = await phone({ userAgent: 'Mozilla/5.0 (Linux; Android 15) Mobile' });
  await page.goto(`${server.url}/app/auth/link?token=${token}`);
  await expect(page.getByRole('alert')).toContainText('This link is incomplete');
  await page.goto(link);
  await expect(page.getByText('For the app, type the code')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Sign in', 'Ask for a new link']);
  await button(page, 'Sign in').click();
  await expect(page.getByLabel('Display name')).toBeVisible();
  expect(await page.getByText('That link no longer works').count()).toBe(0);
});

async function pickPhoto(page, label, background) {
  const buffer = await sharp({ create: { width: 300, height: 300, channels: 4, background } })
    .png()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(page.locator('img[src^="blob:"]')).toBeAttached();
}

test('a transparent photo gets a light ground, and Discard undoes a change or a removal', async ({ driver }) => {
  const ann = await driver();
  const photoUrl = async () => (await ann.call('GET', '/me')).photoUrl;
  const page = await ann.open('/settings');
  const edit = () => page.getByRole('link', { name: 'Edit profile' }).click();
  await edit();
  await pickPhoto(page, 'Add a photo', '#00000000');
  await button(page, 'Save').click();
  await expect(shown(page, 'Profile saved')).toBeVisible();
  const saved = await photoUrl();
  const { channels } = await sharp(await (await fetch(saved)).arrayBuffer()).stats();
  expect(Math.min(...channels.map(({ min }) => min))).toBeGreaterThan(240);
  await shown(page, 'Profile saved').click();

  for (const change of [() => pickPhoto(page, 'Change photo', 'red'), () => button(page, 'Remove photo').click()]) {
    await change();
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await edit();
    await expect(button(page, 'Remove photo')).toBeVisible();
    expect(await photoUrl()).toBe(saved);
  }
});

test('a bio that a moderator removed stays removed when its owner saves a new name', async ({ driver }) => {
  const [ann, bo, moderator] = [
    await driver({ bio: 'Cheap fuel cards', at }),
    await driver({ at }),
    await driver({ email: MODERATOR }),
  ];
  const page = await ann.open('/edit-profile');
  await expect(page.getByLabel('Bio (optional)')).toHaveValue('Cheap fuel cards');
  await page.getByLabel('Display name').fill('Annie');
  await bo.call('POST', '/reports', { targetType: 'user', targetId: ann.id, reason: 'Advertising' });
  const [report] = (await moderator.call('GET', '/moderation/reports')).reports;
  await moderator.call('POST', `/moderation/reports/${report.id}/remove`);
  await button(page, 'Save').click();
  await expect(shown(page, 'Profile saved')).toBeVisible();
  expect(await ann.call('GET', '/me')).toMatchObject({ displayName: 'Annie', bio: '' });
  await expect(page.getByLabel('Bio (optional)')).toHaveValue('');
});

test('an eleventh interest cannot be picked', async ({ driver }) => {
  const page = await (await driver({ interests: INTERESTS.slice(0, 9) })).open('/edit-profile');
  const interest = (name) => page.getByRole('checkbox', { name, exact: true });
  await interest('Pets').click();
  await expect(interest('Music')).toBeDisabled();
  await expect(shown(page, 'That is all 10. Drop one to pick another.')).toBeInViewport();
  await interest('Coffee').click();
  await interest('Music').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(10);
});

/** Leaves a private place, two drafts, a saved chat and an unsent message on a phone. Each is marked "Zebra". */
async function usedPhone(driver) {
  const [ann, friend] = [await driver({ displayName: 'Zebra Ann', at }), await driver({ displayName: 'Zebra Bo' })];
  const chat = await befriend(ann, friend);
  const page = await ann.open('/activities');
  const visit = (path) => page.goto(new URL(`/app${path}`, page.url()).href);
  await longPress(page);
  await page.getByLabel('Title').fill('Zebra supper');
  await expect.poll(() => keysHolding(page, /Zebra supper/)).toHaveLength(1);
  await visit('/visibility');
  await button(page, 'Make this spot private').click();
  await button(page, 'Save private place').click();
  await expect(button(page, 'Remove Home')).toBeVisible();
  await visit(`/chat/${chat}`);
  await write(page, 'Zebra sent');
  await expect.poll(() => keysHolding(page, /Zebra sent/)).toContain('replica-chats');
  await (await cuttableSocket(page)).cut();
  await write(page, 'Zebra unsent');
  await page.getByLabel('Write a message').fill('Zebra typed');
  for (const words of [/Zebra unsent/, /Zebra typed/, /Zebra Bo/])
    await expect.poll(() => keysHolding(page, words)).not.toEqual([]);
  const traces = new RegExp(['Zebra', ann.id, ann.token, ann.email, chat, '41\\.\\d', '-90\\.\\d'].join('|'));
  return { page, visit, traces };
}

test('signing out of a browser wipes everything, also what this launch never opened', async ({ driver }) => {
  const { page, visit, traces } = await usedPhone(driver);
  await visit('/settings');
  await button(page, 'Sign out').click();
  await expect(page.getByText('Your draft “Zebra supper”')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(page).toHaveURL(/auth\/welcome/);
  await expect.poll(() => keysHolding(page, traces)).toEqual([]);
});

test('deletion waits for the word, and wipes the private places too', async ({ driver }) => {
  const { page, visit, traces } = await usedPhone(driver);
  await visit('/delete-account');
  await page.getByLabel('Type DELETE to confirm').fill('Delete ');
  await expect(shown(page, 'Use capital letters')).toBeVisible();
  await snap(page, 'delete-account');
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(page).toHaveURL(/auth\/welcome/);
  await expect.poll(() => keysHolding(page, traces)).toEqual([]);
});
