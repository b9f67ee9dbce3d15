import { button, dayAhead, shown } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { cardOf, dragPin, filterBy, openMap, pan, pin, publishAt as publish, viewOf } from './support/map';

const WELLS = { lat: 41.11, lng: -114.96 };
const AMARILLO = { lat: 35.2, lng: -101.83 };
const soon = (hours) => ({ category: 'meal', startAt: new Date(Date.now() + hours * 3_600_000).toISOString() });

test('a pin is placed by a tap after the button, and can be dragged', async ({ driver }) => {
  const page = await openMap(await driver({ at: WELLS }));
  await button(page, 'Create activity').click();
  await page.mouse.click(195, 350);
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText(/Wells, NV/).first()).not.toContainText(' km ');
  await dragPin(page, -80, 0);
  await expect(sheet.getByText(/\d+ km \w+ of .+, NV/).first()).toBeVisible();
});

test('a search marks its result with the activities just outside, and is remembered', async ({ driver }) => {
  await publish(await driver(), 'Pie at the diner', { lat: 41.618, lng: -90.87 });
  const page = await openMap(await driver());
  const box = page.getByLabel('Search for a place');
  await snap(page, 'map-country');
  await box.fill('zzqqxxkk');
  await expect(page.getByText('Place not found')).toBeVisible();
  await box.fill('Petro Joplin');
  await expect(button(page, 'Joplin, MO')).toContainText('The town. We do not have Petro there.');
  await snap(page, 'map-search');

  await page.context().setOffline(true);
  await box.fill('walcott ia');
  await expect(button(page, 'Retry')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Walcott, IA').click();
  await expect(page.getByRole('img', { name: 'Walcott, IA' })).toBeInViewport();
  await expect(pin(page, 'Pie at the diner')).toBeInViewport();
  await expect(button(page, 'Create here')).toBeVisible();
  await expect(box).toHaveValue('Walcott, IA');
  await snap(page, 'map-result');

  await pan(page, 250);
  await expect(box).toHaveValue('');
  await page.reload();
  await box.click();
  await expect(button(page, 'Walcott, IA')).toBeVisible();
  await snap(page, 'map-recent');
});

test('cards and pins follow each other, a shared spot has its own list, and a category narrows all', async ({
  driver,
}) => {
  const [host, guest] = [await driver(), await driver({ at: AMARILLO })];
  await publish(host, 'Coffee at the counter', { lat: 35.19, lng: -101.62 });
  const cards = await publish(host, 'Two-handed rummy', { lat: 35, lng: -101.92 }, { category: 'games', cap: 2 });
  await guest.call('POST', `/activities/${cards.id}/join`);
  await publish(host, 'Late supper', { lat: 35.3, lng: -102.05 }, soon(5));
  await publish(host, 'Early supper', { lat: 35.3, lng: -102.05 }, soon(2));
  await publish(host, 'Lap of the lot', { lat: 35.45, lng: -101.85 }, { ...soon(3), category: 'walk' });
  // On the map, but under the search box.
  await publish(host, 'Out of sight', { lat: 35.72, lng: -101.9 });

  const page = await openMap(guest, { hasTouch: true, isMobile: true });
  await expect(pin(page, 'Two-handed rummy')).toContainText('Live · Full');
  await expect(button(page, 'Show list')).toContainText('List · 5');
  await expect(button(page, 'Zoom in')).toHaveCount(0);
  await snap(page, 'map');
  await pin(page, 'Lap of the lot').click();
  await expect(cardOf(page, 'Lap of the lot')).toBeInViewport({ ratio: 1 });
  await page.getByTestId('cards').evaluate((strip) => (strip.scrollLeft = 310));
  await expect(pin(page, 'Two-handed rummy')).toHaveAttribute('aria-current', 'true');

  await pin(page, '2 activities').click();
  await expect(page.getByText(/supper/)).toHaveText(['Early supper', 'Late supper']);
  await expect(shown(page, '2 activities')).toBeVisible();
  await button(page, 'Show map').click();
  await button(page, 'Show list').click();
  await expect(shown(page, '5 activities in this area')).toBeVisible();
  for (const name of ['My activities', 'Notices', 'Settings']) await expect(button(page, name)).toBeVisible();
  await snap(page, 'map-list');
  await filterBy(page, 'Games');
  await expect(shown(page, '1 activity in this area')).toBeVisible();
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
  await pin(page, '210 activities').click();
  await page.getByText('Table 1', { exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 8000);
    await expect(page.getByText('Table 210')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000, intervals: [100] });
});

test('Now, Tomorrow and a range of days each show their own activities', async ({ driver }) => {
  const host = await driver();
  await publish(host, 'Under way', { lat: 44.08, lng: -96.95 }, { durationMin: 15 });
  await publish(host, 'Next noon', { lat: 44.0, lng: -96.8 }, { startAt: `${dayAhead(1)}T12:00` });
  await publish(host, 'Later on', { lat: 44.15, lng: -96.7 }, { startAt: `${dayAhead(4)}T12:00` });
  const page = await openMap(await driver({ at: { lat: 44.08, lng: -96.8 } }));
  const expectOnly = async (...titles) => {
    for (const title of ['Under way', 'Next noon', 'Later on'])
      await expect(pin(page, title)).toBeVisible({ visible: titles.includes(title) });
  };
  await expectOnly('Under way', 'Next noon', 'Later on');
  await filterBy(page, 'Now');
  await expectOnly('Under way');
  await filterBy(page, dayAhead(2), dayAhead(5));
  await expectOnly('Later on');
  await filterBy(page, 'Tomorrow');
  await expect(pin(page, 'Next noon')).toBeVisible();
  await expect(pin(page, 'Later on')).toBeHidden();
  await button(page, 'Filter: Tomorrow').click();
  await snap(page, 'map-filter');
});

test('just past midnight in the east, Today keeps what is still to come that evening in the west', async ({
  driver,
}) => {
  const at = { lat: 34.05, lng: -118.24 };
  await publish(await driver(), 'Still on', at);
  // Its date is ahead of California's for all but two hours of the day.
  const page = await openMap(await driver({ at }), { timezoneId: 'Pacific/Kiritimati' });
  await filterBy(page, 'Tomorrow');
  await expect(page.getByText('No activities in this area')).toBeVisible();
  await filterBy(page, 'Today');
  await expect(pin(page, 'Still on')).toBeVisible();
});

test('an empty view leads to the nearest activities beyond it', async ({ driver }) => {
  await publish(await driver(), 'Far coffee', { lat: 41.14, lng: -110.5 });
  const page = await openMap(await driver({ at: WELLS }));
  await expect(page.getByText('No activities in this area')).toBeVisible();
  const nearest = page.getByRole('button', { name: /^Nearest: 37\d km E$/ });
  await expect(nearest).toBeVisible();
  await snap(page, 'map-empty');
  await nearest.click();
  await expect(cardOf(page, 'Far coffee')).toBeInViewport();
});

test('a view that fails says so, keeps its pins, and claims no count', async ({ driver }) => {
  await publish(await driver(), 'Coffee', WELLS);
  const page = await openMap(await driver({ at: WELLS }));
  await expect(button(page, 'Show list')).toContainText('List · 1');
  await page.context().setOffline(true);
  for (let taps = 0; taps < 2; taps++) await button(page, 'Zoom out').click();
  await expect(page.getByText('This area could not be loaded')).toBeVisible();
  await expect(pin(page, 'Coffee')).toBeVisible();
  await expect(button(page, 'Show list')).not.toContainText('1');
  await snap(page, 'map-not-loaded');
  await page.context().setOffline(false);
  await expect(button(page, 'Show list')).toContainText('List · 1');
});

test('a wide window has the list and the composer beside the map', async ({ driver }) => {
  const host = await driver();
  await publish(host, 'Coffee at the counter', { lat: 35.19, lng: -101.62 });
  await publish(host, 'Supper', { lat: 35.3, lng: -102.05 }, soon(2));
  const page = await openMap(await driver({ at: AMARILLO }), { viewport: { width: 1200, height: 760 } });
  const { box: map } = await viewOf(page);
  const beside = async (control) => expect((await control.boundingBox()).x).toBeLessThan(map.x);
  await shown(page, 'Supper').hover();
  await beside(shown(page, 'Supper'));
  await expect(pin(page, 'Supper')).toHaveAttribute('aria-current', 'true');
  await snap(page, 'map-wide');
  await page.mouse.click(800, 480, { delay: 900 });
  await beside(button(page, 'Publish'));
  await snap(page, 'map-wide-composer');
});
