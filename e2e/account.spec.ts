import { button, longPress, shown, write } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { befriend, cuttableSocket } from './support/social';

const at = { lat: 41.62, lng: -90.78 };
const storage = (page) => page.evaluate(() => ({ ...localStorage }));
const keysHolding = async (page, pattern) =>
  Object.entries(await storage(page))
    .filter((entry) => pattern.test(entry.join()))
    .map(([key]) => key);

test('Welcome shows three ways in, says why two are closed, and offers Retry without a network', async ({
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
  await expect(button(page, 'Email me a sign-in link')).toBeEnabled();
  await expect(button(page, 'Sign in with Apple')).toBeDisabled();
  await expect(shown(page, 'Only in the iPhone app')).toBeVisible();
  await expect(button(page, 'Sign in with Google')).toBeDisabled();
  await expect(shown(page, 'Only in the phone app')).toBeVisible();
  await expect(button(page, 'Sign in with Google')).toBeInViewport();
  await snap(page, 'welcome-small');
  await page.getByLabel('Email', { exact: true }).fill('ann@example.com');
  await button(page, 'Email me a sign-in link').click();
  await expect(button(page, 'Sign in')).toBeInViewport({ ratio: 1 });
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
  await expect.poll(() => keysHolding(page, /Zebra sent/)).toContain('saved-chats');
  await (await cuttableSocket(page)).cut();
  await write(page, 'Zebra unsent');
  await page.getByLabel('Write a message').fill('Zebra typed');
  for (const words of [/Zebra unsent/, /Zebra typed/, /Zebra Bo/])
    await expect.poll(() => keysHolding(page, words)).toHaveLength(1);
  const traces = new RegExp(['Zebra', ann.id, ann.token, ann.email, chat, '41\\.\\d', '-90\\.\\d'].join('|'));
  return { ann, page, visit, traces };
}

test("signing out wipes all but the account's private places, also what this launch never opened", async ({
  driver,
}) => {
  const { ann, page, visit, traces } = await usedPhone(driver);
  await visit('/settings');
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL(/auth\/welcome/);
  await expect.poll(() => keysHolding(page, traces)).toEqual([`vault.safeguards.${ann.id}`]);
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
