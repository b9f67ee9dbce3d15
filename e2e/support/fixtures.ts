import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startHost } from './host';
import { BROWSER_APP, launchServer } from './server';

export { expect };

const isForeign = (url) => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1';

async function routeRequests(page) {
  await page.context().route(isForeign, (route) => route.abort());
  // In the service worker's stead, for a page without a signal. offline-shell.spec.ts tests the real one.
  await page.context().route(/\/_expo\/static\/js\/web\/(?!index|__)/, async (route) => {
    if (await page.evaluate(() => navigator.onLine).catch(() => true)) return route.fallback();
    return route.fulfill({ path: join(BROWSER_APP, route.request().url().split('/app/')[1]) });
  });
}

async function serveWith(server, use) {
  await use(server);
  await server.close();
}

/** Each test has a server of its own, with its `settings`. */
export const test = base.extend<any, any>({
  settings: [{}, { option: true }],
  host: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const host = await startHost();
      await use(host);
      host.stop();
    },
    { scope: 'worker' },
  ],
  server: async ({ host, settings }, use) => serveWith(await host.open(settings), use),

  /**
   * `phone({at, ...contextOptions})`: a signed-out page. It fails the test on a script error or a request to another host.
   * With `asShipped` it has the browser's cache and the offline shell, and the test must route none of its requests.
   */
  async phone({ browser }, use) {
    const contexts = [];
    const faults = [];
    await use(async ({ at, asShipped, ...options }: any = {}) => {
      const located = at && { geolocation: { latitude: at.lat, longitude: at.lng }, permissions: ['geolocation'] };
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'America/Chicago',
        // A service worker's requests would pass the routes by.
        serviceWorkers: asShipped ? 'allow' : 'block',
        ...located,
        ...options,
      });
      contexts.push(context);
      context.on(
        'request',
        (request) => isForeign(new URL(request.url())) && faults.push(`Request to ${request.url()}`),
      );
      const page = await context.newPage();
      if (!asShipped) await routeRequests(page);
      page.on('pageerror', (error) => faults.push(`${error.name}: ${error.message}\n${error.stack}`));
      return page;
    });
    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },

  /**
   * `driver({displayName, at, email, ...profile})`: an account made through the API, visible to all, located at `at`.
   * `driver.call(method, path, body)` uses the API. `driver.open(path, phoneOptions)` gives a page, signed in, whose GPS reads `at`.
   */
  async driver({ server, phone }, use) {
    await use(async ({ at, email = `${randomUUID()}@example.com`, ...profile }: any = {}) => {
      await server.call('POST', '/auth/email', { email });
      const { token, user } = await server.call('POST', '/auth/session', {
        provider: 'email',
        token: server.lastMailTo(email).token,
      });
      const call = (method, path, body?) => server.call(method, path, body, token);
      await call('PUT', '/me', { displayName: 'Driver', interests: ['coffee'], visibility: 'all', ...profile });
      if (at) await call('POST', '/me/location', at);
      async function open(path = '/', options = {}) {
        const localStorage = [
          { name: 'installed', value: 'yes' },
          { name: 'vault.token', value: token },
        ];
        const page = await phone({
          at,
          storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
          ...options,
        });
        await page.goto(`${server.url}/app${path}`);
        return page;
      }
      return { id: user.id, email, token, call, open };
    });
  },
});

/** The same on the built program, in a process that the test can kill. It takes seconds to start. */
export const testProgram = test.extend({
  server: async ({ settings }, use) => serveWith(await launchServer({ BRIEF: true, ...settings }), use),
});

/** Under `npm run tour`, saves the screen by day and by night in screenshots/. */
export async function snap(page, name) {
  if (!process.env.TOUR) return;
  for (const [colorScheme, time] of [
    ['dark', 'night'],
    ['light', 'day'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(400);
    await page.screenshot({ path: join(import.meta.dirname, `../../screenshots/${name}-${time}.png`) });
  }
}
