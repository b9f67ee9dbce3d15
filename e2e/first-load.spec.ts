import { expect, test } from './support/fixtures';

const BUDGET = 1_000_000;
const WALCOTT = { lat: 41.6185, lng: -90.7815 };

/** Starts to list what the page takes from the network, headers included. */
async function transfers(page) {
  const devtools = await page.context().newCDPSession(page);
  const addresses = new Map();
  const finished = [];
  devtools.on('Network.requestWillBeSent', ({ requestId, request }) => addresses.set(requestId, request.url));
  devtools.on('Network.loadingFinished', ({ requestId, encodedDataLength }) =>
    finished.push({ url: addresses.get(requestId), bytes: encodedDataLength }),
  );
  await devtools.send('Network.enable');
  return finished;
}

const total = (finished) => finished.reduce((sum, { bytes }) => sum + bytes, 0);

test('the first load, up to Nearby, is within 1 MB, and the second comes from the cache', async ({
  browser,
  driver,
  server,
}) => {
  await driver({ displayName: 'Neighbour', at: WALCOTT });
  const { token } = await driver({ at: WALCOTT });
  const localStorage = [
    { name: 'installed', value: 'yes' },
    { name: 'vault.token', value: token },
  ];
  // Not the `phone` fixture: it routes requests, which turns the cache off.
  const page = await browser.newPage({
    geolocation: { latitude: WALCOTT.lat, longitude: WALCOTT.lng },
    permissions: ['geolocation'],
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
  });
  const finished = await transfers(page);
  async function load() {
    await page.goto(server.url);
    await expect(page.getByText('Neighbour')).toBeVisible();
    await page.waitForLoadState('networkidle');
    return finished.splice(0);
  }

  const first = await load();
  const second = await load();
  console.log(`First load: ${total(first)} bytes in ${first.length} requests. Second: ${total(second)} bytes.`);
  for (const needed of [/entry-\w+\.js$/, /icons\.\w+\.woff2$/])
    expect(first.find(({ url }) => needed.test(url))?.bytes).toBeGreaterThan(1000);
  expect(total(first)).toBeLessThanOrEqual(BUDGET);
  expect(total(second.filter(({ url }) => /\.(js|css|woff2)$/.test(url)))).toBe(0);
  await page.close();
});
