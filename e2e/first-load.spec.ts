import { button, shown } from './support/controls';
import { STOP } from './support/crowd';
import { expect, test } from './support/fixtures';

const NAME_BUDGET = 30_000;
const BUDGET = 600_000;

/** Starts to list what the page takes from the network, headers included. */
async function transfers(page) {
  const devtools = await page.context().newCDPSession(page);
  const requests = new Map();
  devtools.on('Network.requestWillBeSent', ({ requestId, request }) =>
    requests.set(requestId, { url: request.url, bytes: 0 }),
  );
  devtools.on('Network.loadingFinished', ({ requestId, encodedDataLength }) =>
    requests.set(requestId, { ...requests.get(requestId), bytes: encodedDataLength }),
  );
  await devtools.send('Network.enable');
  return () => [...requests.values()];
}

const total = (requests) => requests.reduce((sum, { bytes }) => sum + bytes, 0);

test("the app's name shows within 30 KB and before any script, and more dimly at night", async ({ phone, server }) => {
  const brightness = {};
  for (const colorScheme of ['light', 'dark']) {
    const page = await phone({ colorScheme });
    await page.route(/\/app\/.+\.\w+$/, () => {});
    const taken = await transfers(page);
    await page.goto(`${server.url}/app/auth/link`, { waitUntil: 'commit' });
    await expect(page.getByRole('heading', { name: 'Truck Driver Social' })).toBeInViewport();
    await page.waitForFunction(() => performance.getEntriesByName('first-contentful-paint').length);
    await expect.poll(() => total(taken())).toBeGreaterThan(0);
    expect(total(taken())).toBeLessThanOrEqual(NAME_BUDGET);
    const ground = await page.getByRole('main').evaluate((main) => getComputedStyle(main).backgroundImage);
    brightness[colorScheme] = Math.max(.../rgb\((.+?)\)/.exec(ground)[1].split(',').map(Number));
  }
  expect(brightness.dark).toBeLessThan(brightness.light);
});

test('the sign-in link leads to a filled Nearby within 600 KB, and only then does the rest come', async ({
  phone,
  driver,
  server,
}) => {
  await driver({ displayName: 'Neighbour', at: STOP });
  const { email } = await driver({ at: STOP });
  await server.call('POST', '/auth/email', { email });
  const page = await phone({ at: STOP, asShipped: true });
  const taken = await transfers(page);
  await page.goto(server.lastMailTo(email).link);
  await button(page, 'Sign in').click();
  const [neighbour, onward] = [shown(page, 'Neighbour'), button(page, 'Continue')];
  await expect(neighbour.or(onward)).toBeVisible();
  if (await onward.isVisible()) await onward.click();
  await expect(neighbour).toBeVisible();
  await page.evaluate(() => document.fonts.ready);

  const first = taken();
  console.log(`First load: ${total(first)} bytes in ${first.length} requests.`);
  for (const needed of [/index-\w+\.js$/, /Ionicons\.\w+\.woff2$/])
    expect(first.find(({ url }) => needed.test(url))?.bytes).toBeGreaterThan(1000);
  expect(first.filter(({ url }) => /\/(?!index|__)[^/]+\.js$/.test(url))).toEqual([]);
  expect(page.context().serviceWorkers()).toEqual([]);
  expect(total(first), JSON.stringify(first)).toBeLessThanOrEqual(BUDGET);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
});
