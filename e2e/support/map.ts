import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { button, longPress, mapReady, pickDay, radio } from './controls';
import { testProgram } from './fixtures';
import { PROGRAM } from './server';

export { longPress, mapReady, searchFor } from './controls';

/** The map opens around the driver's `at`, or on the whole country without one. */
export async function openMap(driver, options?) {
  const page = await driver.open('/activities', options);
  await mapReady(page);
  return page;
}

/** The map's centre and zoom, once it is at rest. */
export async function viewOf(page) {
  const map = page.getByTestId('map').filter({ visible: true });
  await expect(map).toHaveAttribute('data-view');
  return { ...JSON.parse(await map.getAttribute('data-view')), box: await map.boundingBox() };
}

/** Where a point lies in the window. */
export async function pixelOf(page, { lat, lng }) {
  const { centre, zoom, box } = await viewOf(page);
  const perRadian = (512 * 2 ** zoom) / (2 * Math.PI);
  const northing = (degrees) => Math.asinh(Math.tan((degrees * Math.PI) / 180));
  return {
    x: box.x + box.width / 2 + ((lng - centre.lng) * Math.PI * perRadian) / 180,
    y: box.y + box.height / 2 - (northing(lat) - northing(centre.lat)) * perRadian,
  };
}

/** Opens the composer at a point that is in sight. */
export async function longPressAt(page, point) {
  const { x, y } = await pixelOf(page, point);
  await longPress(page, x, y);
}

export const draftPin = (page) => page.getByRole('button', { name: /^Meeting point/ });

/** Drags the composer's pin by so many pixels. */
export async function dragPin(page, right, down) {
  await viewOf(page);
  await draftPin(page).hover();
  const { x, y, width, height } = await draftPin(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 5 });
  await page.mouse.up();
}

/** Takes the names of choices in the filter sheet, such as "Tomorrow" or "Games", and dates for a range of days. */
export async function filterBy(page, ...choices) {
  await page.getByRole('button', { name: /^Filter/ }).click();
  const days = choices.filter((choice) => /^\d/.test(choice));
  for (const choice of choices) if (!days.includes(choice)) await radio(page, choice).click();
  if (days.length > 0) await radio(page, 'Pick days').click();
  for (const day of days) await pickDay(page, 'days', day);
  await button(page, 'Show activities').click();
}

export const pin = (page, name) => button(page.getByTestId('map'), name);
export const cardOf = (page, title) => page.getByTestId('cards').getByText(title, { exact: true });

export const publishAt = (host, title, at, more = {}) =>
  host.call('POST', '/activities', { title, category: 'coffee', startAt: 'now', durationMin: 60, ...at, ...more });

/** Drags the map sideways by so many pixels, without flinging it. */
export async function pan(page, right) {
  const { centre } = await viewOf(page);
  await page.mouse.move(195 - right / 2, 500);
  await page.mouse.down();
  await page.mouse.move(195 + right / 2, 500, { steps: 4 });
  await page.waitForTimeout(250);
  await page.mouse.up();
  await expect.poll(async () => (await viewOf(page)).centre).not.toEqual(centre);
}

/** `test`, with a server that has imported these rows of `name,lat,lng`. */
export function testWithStops(rows) {
  return testProgram.extend({
    async server({ server }, use) {
      await server.kill('SIGTERM');
      const file = join(server.dataDir, 'stops.csv');
      writeFileSync(file, ['name,lat,lng', ...rows].join('\n'));
      const words = ['--liftoff-only', PROGRAM, 'import', file, '--credit', '© <b>Stops</b> & Co'];
      await promisify(execFile)(process.execPath, words, { env: { DATA_DIR: server.dataDir } });
      await server.start();
      await use(server);
    },
  });
}
