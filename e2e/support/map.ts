import { expect } from '@playwright/test';
import { button, longPress, mapReady, pickDay, radio } from './controls';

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
