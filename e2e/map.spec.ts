import { button, dayAhead, mapReady, pickDay, radio } from './support/controls';
import { expect, snap, test } from './support/fixtures';

const publish = (host, title, at, more = {}) =>
  host.call('POST', '/activities', { title, category: 'coffee', startAt: 'now', durationMin: 60, ...at, ...more });

const mapErrors = [];
test.afterEach(() => expect(mapErrors.splice(0)).toEqual([]));

async function openMap(driver) {
  const page = await driver.open('/activities');
  // MapLibre reports a file that it cannot draw only to the console.
  page.on('console', (message) => {
    if (message.type() === 'error' && message.location().url.includes('maplibre')) mapErrors.push(message.text());
  });
  await mapReady(page);
  return page;
}

test('a pin is placed by a tap after the button, and can be dragged', async ({ driver }) => {
  const page = await openMap(await driver({ at: { lat: 41.11, lng: -114.96 } }));
  await button(page, 'Create activity').click();
  await page.mouse.click(195, 458);
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText(/Wells, NV/).first()).not.toContainText(' km ');
  await page.getByRole('button', { name: /Meeting point/ }).hover();
  await page.mouse.down();
  await page.mouse.move(110, 230, { steps: 5 });
  await page.mouse.up();
  await expect(sheet.getByText(/\d+ km \w+ of .+, NV/).first()).toBeVisible();
});

test('a search suggests places, and moves the map only to the chosen one', async ({ driver }) => {
  await publish(await driver(), 'Pie at the diner', { lat: 39.99, lng: -78.24 });
  const page = await openMap(await driver());
  await page.getByLabel('Search for a place').fill('zzqqxxkk');
  await expect(page.getByText('Place not found')).toBeVisible();
  await page.getByLabel('Search for a place').fill('walcott ia');
  await expect(button(page, 'Walcott, IA')).toBeVisible();
  await expect(button(page, 'Pie at the diner')).toBeInViewport();
  await snap(page, 'map-search');
  await button(page, 'Walcott, IA').click();
  await expect(page.getByText('No activities in this area')).toBeVisible();
  await page.getByLabel('Search for a place').fill('Breezewood');
  await expect(button(page, 'Breezewood, PA')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Pie at the diner')).toBeInViewport();
});

test('pins open a card, a shared spot opens a list, and the category narrows both', async ({ driver }) => {
  const at = { lat: 35.2, lng: -101.83 };
  const [host, guest] = [await driver(), await driver({ at })];
  await publish(host, 'Coffee at the counter', { lat: 35.19, lng: -101.7 });
  const cards = await publish(host, 'Two-handed rummy', { lat: 35, lng: -101.92 }, { category: 'games', cap: 2 });
  await guest.call('POST', `/activities/${cards.id}/join`);
  const soon = (hours) => ({ category: 'meal', startAt: new Date(Date.now() + hours * 3_600_000).toISOString() });
  await publish(host, 'Late supper', { lat: 35.3, lng: -102.05 }, soon(5));
  await publish(host, 'Early supper', { lat: 35.3, lng: -102.05 }, soon(2));
  await publish(host, 'Lap of the lot', { lat: 35.45, lng: -101.85 }, { ...soon(3), category: 'walk' });

  const page = await openMap(guest);
  await expect(button(page, 'Two-handed rummy')).toContainText('Live · Full');
  await button(page, 'Coffee at the counter').click();
  await expect(page.getByText('Coffee at the counter')).toBeVisible();
  await snap(page, 'map-card');
  await button(page, '2 activities').click();
  await expect(page.getByText(/supper/)).toHaveText(['Early supper', 'Late supper']);
  await expect(page.getByText('Lap of the lot')).toBeHidden();

  await button(page, 'Show map').click();
  await snap(page, 'map');
  await button(page, 'Show list').click();
  await expect(page.getByText('Lap of the lot')).toBeVisible();
  await snap(page, 'map-list');
  await button(page, 'Category').click();
  await radio(page, 'Games').click();
  await expect(page.getByText('1 activity in this area')).toBeVisible();
  await expect(page.getByText('Two-handed rummy')).toBeVisible();
  await expect(page.getByText('Lap of the lot')).toBeHidden();
});

test('a crowd on one spot is one cluster, whose list runs to the last activity', async ({ driver }) => {
  const at = { lat: 46.87, lng: -113.99 };
  const first = Date.now() + 3_600_000;
  for (let hosts = 0; hosts < 21; hosts++) {
    const host = await driver();
    for (let n = hosts * 10 + 1; n <= hosts * 10 + 10; n++)
      await publish(host, `Table ${n}`, at, { startAt: new Date(first + n * 60_000).toISOString() });
  }
  const page = await openMap(await driver({ at }));
  await button(page, '210 activities').click();
  await page.getByText('Table 1', { exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 8000);
    await expect(page.getByText('Table 210')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000, intervals: [100] });
});

test('Now, Tomorrow and a range of days each show their own activities', async ({ driver }) => {
  const at = { lat: 44.08, lng: -96.8 };
  const host = await driver();
  await publish(host, 'Under way', { lat: 44.08, lng: -96.95 }, { durationMin: 15 });
  await publish(host, 'Next noon', { lat: 44.0, lng: -96.8 }, { startAt: `${dayAhead(1)}T12:00` });
  await publish(host, 'Later on', { lat: 44.15, lng: -96.7 }, { startAt: `${dayAhead(4)}T12:00` });
  const page = await openMap(await driver({ at }));
  const expectOnly = async (...titles) => {
    for (const title of ['Under way', 'Next noon', 'Later on'])
      await expect(button(page, title)).toBeVisible({ visible: titles.includes(title) });
  };
  await expectOnly('Under way', 'Next noon', 'Later on');
  await radio(page, 'Now').click();
  await expectOnly('Under way');
  await radio(page, 'Pick days').click();
  for (const ahead of [2, 5]) await pickDay(page, 'days', dayAhead(ahead));
  await button(page, 'Show activities').click();
  await expectOnly('Later on');
  await radio(page, 'Tomorrow').click();
  await expect(button(page, 'Next noon')).toBeVisible();
  await expect(button(page, 'Later on')).toBeHidden();
});

test('just past midnight in the east, Today keeps what is still to come that evening in the west', async ({
  driver,
}) => {
  const at = { lat: 34.05, lng: -118.24 };
  const supper = await publish(await driver(), 'Late supper', at, { startAt: `${dayAhead(2)}T22:00` });
  const page = await (await driver({ at })).open('/activities', { timezoneId: 'America/New_York' });
  await page.clock.setSystemTime(Date.parse(supper.startAt) - 30 * 60_000);
  await radio(page, 'Tomorrow').click();
  await expect(page.getByText('No activities in this area')).toBeVisible();
  await radio(page, 'Today').click();
  await expect(button(page, 'Late supper')).toBeVisible();
});

test('without a signal, a new view does not claim the count of the last one', async ({ driver }) => {
  const page = await openMap(await driver({ at: { lat: 41.11, lng: -114.96 } }));
  await expect(page.getByText('No activities in this area')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Zoom out').click();
  await expect(page.getByText('This area could not be loaded')).toBeVisible();
  await expect(page.getByText('No activities in this area')).toBeHidden();
  await snap(page, 'map-not-loaded');
  await page.context().setOffline(false);
  await expect(page.getByText('No activities in this area')).toBeVisible();
});
