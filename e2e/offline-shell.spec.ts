import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { mapReady, shown, tab } from './support/controls';
import { STOP } from './support/crowd';
import { expect, test as base } from './support/fixtures';
import { BROWSER_APP, launchServer } from './support/server';

/** Here the server runs from a copy of the build, so that `server.release()` can replace its browser app. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async server({}, use, testInfo) {
    const dist = testInfo.outputPath('dist');
    const web = join(dist, 'web');
    cpSync(join(BROWSER_APP, '..'), dist, {
      recursive: true,
      filter: (path) => !/\.(js|html)\.br$|\/towns$/.test(path),
    });
    const server = await launchServer({ BRIEF: true, FROM: join(dist, 'server.js') });
    function release() {
      const files = readdirSync(web, { recursive: true, encoding: 'utf8' }).filter((file) => /\.(js|html)$/.test(file));
      const renew = (text) => text.replace(/[\da-f]{4}(?=[\da-f]{28}\.js)|(?<="revision":")[\da-f]{4}/g, 'beef');
      for (const file of files) {
        const text = readFileSync(join(web, file), 'utf8');
        rmSync(join(web, file));
        writeFileSync(join(web, renew(file)), renew(text));
      }
    }
    await use(Object.assign(server, { release }));
    await server.close();
    rmSync(dist, { recursive: true });
  },
});

async function installed(driver) {
  const page = await (await driver({ at: STOP })).open('/', { asShipped: true });
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  return page;
}

/** Runs in the page. */
async function cached() {
  const all = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
  return all.flat().map(({ url }) => new URL(url).pathname);
}
const runsNewRelease = (page) => expect(page.locator('script[defer]').last()).toHaveAttribute('src', /-beef/);

test('it can be installed, keeps no answer of the API, and opens every screen without a signal', async ({
  driver,
  server,
}) => {
  const page = await installed(driver);
  const { errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  const { icons, ...manifest } = JSON.parse(data);
  expect([errors, manifest]).toMatchObject([
    [],
    { name: 'Truck Driver Social', display: 'standalone', start_url: '/app/' },
  ]);
  const widthOf = async (src) => (await createImageBitmap(await (await fetch(`/app/${src}`)).blob())).width;
  expect(await Promise.all(icons.map(({ src }) => page.evaluate(widthOf, src)))).toEqual([192, 512]);
  await tab(page, 'Activities').click();
  await mapReady(page);
  const built = readdirSync(BROWSER_APP, { recursive: true }).map((file) => `/app/${file}`);
  expect(built).toEqual(expect.arrayContaining(await page.evaluate(cached)));

  await server.kill();
  await page.context().setOffline(true);
  await tab(page, 'Nearby').click();
  await page.reload();
  await expect(tab(page, 'Nearby')).toHaveAttribute('aria-selected', 'true');
  for (const [path, sign] of [
    ['chats', page.getByRole('heading', { name: 'Chats', exact: true })],
    ['settings', page.getByRole('heading', { name: 'Settings' })],
    ['activity/mine', page.getByRole('heading', { name: 'My activities' })],
    ['nowhere', shown(page, 'There is nothing at this address')],
    ['activities', page.locator('.maplibregl-canvas')],
  ]) {
    await page.goto(`${server.url}/app/${path}`);
    await expect(sign).toBeVisible();
  }
});

test('a new release leaves an open page whole, and has replaced it by the next launch', async ({ driver, server }) => {
  const old = await installed(driver);
  server.release();
  await old.evaluate(() => {
    navigator.serviceWorker.oncontrollerchange = () => (document.body.dataset.replaced = 'yes');
  });
  const next = await old.context().newPage();
  await next.goto(`${server.url}/app/`);
  await expect(old.locator('body')).toHaveAttribute('data-replaced', 'yes', { timeout: 60_000 });
  await next.reload();
  await runsNewRelease(next);
  await expect(tab(next, 'Chats')).toBeVisible();

  await tab(old, 'Activities').click();
  await mapReady(old);
  await expect(old.locator('body'), 'it was not reloaded').toHaveAttribute('data-replaced', 'yes');
  await old.close();
  await next.reload();
  await expect
    .poll(async () => (await next.evaluate(cached)).filter((path) => /-(?!beef)\w{32}\.js$/.test(path)))
    .toEqual([]);
});

test('before the shell is kept, a screen waits for the signal, and outlives a release', async ({ driver, server }) => {
  const page = await (await driver({ at: STOP })).open('/');
  await page.route(/later-screens/, (route) => route.abort());
  await page.reload();
  await tab(page, 'Chats').click();
  await expect(shown(page, 'Waiting for a signal')).toBeVisible();
  server.release();
  await runsNewRelease(page);
  await expect(shown(page, 'Waiting for a signal')).toBeVisible();
  await page.unrouteAll();
  await expect(shown(page, 'No chats yet')).toBeVisible();
});
