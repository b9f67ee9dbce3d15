import { join } from 'node:path';
import { publishDraft } from './support/activities';
import { button } from './support/controls';
import { expect, snap, test, testProgram } from './support/fixtures';

const STOP = { lat: 61.2181, lng: -149.9003 };

async function signUp(page, server, name) {
  const email = `${name.toLowerCase()}@example.com`;
  await page.goto(server.url);
  await page.getByLabel('Email', { exact: true }).fill(` ${email.toUpperCase()}`);
  await snap(page, 'welcome');
  await button(page, 'Email me a sign-in link').click();
  await expect(page.getByLabel('Code from the email')).toBeVisible();
  await page.goto(server.lastMailTo(email).link);
  await page.reload();
  await button(page, 'Sign in').click();

  await page.getByLabel('Display name').fill(name);
  await button(page, 'Save').click();
  await expect(page.getByText('Pick 1 to 10 interests').first()).toBeVisible();
  await page.getByRole('checkbox', { name: 'Coffee' }).click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add a photo').click()]);
  await chooser.setFiles(join(import.meta.dirname, '../client/assets/icon.png'));
  await expect(button(page, 'Remove photo')).toBeVisible();
  await snap(page, 'profile-setup');
  await button(page, 'Save').click();

  await page.getByRole('radio', { name: /Everyone/ }).click();
  expect(await page.getByText(/Profile saved|Save your profile/).count()).toBe(0);
  await snap(page, 'location-step');
  await button(page, 'Continue').click();
  await expect(page.getByRole('tab', { name: 'Nearby' })).toBeVisible();
}

testProgram('two drivers sign up, find each other and meet, and a crash loses nothing', async ({ phone, server }) => {
  test.setTimeout(240_000);
  const [rosa, hank] = [await phone({ at: STOP }), await phone({ at: STOP })];
  await signUp(rosa, server, 'Rosa');
  await signUp(hank, server, 'Hank');
  await expect(hank.getByRole('button', { name: /Rosa/ })).toContainText('≈ 3 km');
  await rosa.reload();
  await expect(rosa.getByRole('button', { name: /Hank/ })).toContainText('≈ 3 km');

  await rosa.getByRole('tab', { name: 'Activities' }).click();
  await expect(rosa.getByTestId('map')).toHaveAttribute('aria-busy', 'false');
  await rosa.mouse.move(140, 400);
  await rosa.mouse.down();
  await expect(button(rosa, 'Publish')).toBeVisible();
  await rosa.mouse.up();
  await rosa.getByRole('dialog').getByRole('radio', { name: 'Coffee' }).click();
  await publishDraft(rosa);
  await expect(rosa.getByRole('button', { name: /Hosting/ })).toBeVisible();

  await hank.getByRole('tab', { name: 'Activities' }).click();
  await hank
    .getByTestId('map')
    .getByRole('button', { name: /Coffee/ })
    .click();
  await hank.getByRole('button', { name: /, AK/ }).click();
  await button(hank, 'Join').click();
  await expect(button(hank, 'Leave')).toBeVisible();

  await server.kill();
  await server.start();
  await hank.evaluate(() => localStorage.removeItem('replica'));
  await hank.reload();
  await expect(button(hank, 'Leave')).toBeVisible();
  await expect(hank.getByText('Rosa').first()).toBeVisible();
});

test('a driver edits their profile, signs out, and returns with a typed code', async ({ driver, server }) => {
  const { open, email } = await driver({ displayName: 'Lena' });
  const page = await open('/settings');
  await expect(button(page, 'Sign out')).toBeVisible();
  await snap(page, 'settings');
  await page.getByRole('link', { name: /Edit profile/ }).click();
  await page.getByLabel('Display name').fill('Lena K');
  await button(page, 'Back').last().click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await button(page, 'Back').last().click();
  await expect(page.getByRole('link', { name: /Lena K/ })).toBeVisible();
  await button(page, 'Sign out').click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await button(page, 'Email me a sign-in link').click();
  await expect(page.getByLabel('Code from the email')).toBeVisible();
  await page.getByLabel('Code from the email').fill(server.lastMailTo(email).code);
  await snap(page, 'code');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Nearby' })).toBeVisible();
});

test('a failing GET is retried three times, then a banner offers more; a 401 returns to sign-in', async ({
  driver,
}) => {
  const { open, call } = await driver();
  const { id } = await driver();
  const page = await open('/settings');
  let tries = 0;
  await page.route('**/users/*', (route) => (++tries <= 4 ? route.abort() : route.continue()));
  await page.goto(new URL(`/app/driver/${id}`, page.url()).href);
  await expect(button(page, 'Retry')).toBeVisible();
  expect(tries).toBe(4);
  await call('DELETE', '/auth/session');
  await expect(button(page, 'Email me a sign-in link')).toBeVisible();
});

test('miles come from the label in km, rounded up', async ({ driver }) => {
  await driver({ displayName: 'Bea', at: STOP });
  const page = await (await driver({ at: STOP })).open('/settings');
  await page.getByRole('switch', { name: /miles/ }).click();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Bea/ })).toContainText('≈ 2 mi');
});
