import { publishDraft } from './support/activities';
import { button, confirm, dayAhead, pickDay, radio, shown } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { cardOf, mapReady, openMap, pin, publishAt } from './support/map';
import { NIGHT, painted } from './support/map-paint';

// Thin lines have their own colour only at full size.
test.use({ deviceScaleFactor: 1 });

const CHICAGO = { lat: 41.9, lng: -87.6 };
const DENVER = { lat: 39.7, lng: -105 };
const WALCOTT = { lat: 41.618, lng: -90.781 };
const IOWA_CITY = { lat: 41.68, lng: -91.55 };
const DES_MOINES = { lat: 41.65, lng: -93.6 };
const LANE = { places: [CHICAGO, DENVER], from: dayAhead(2), to: dayAhead(4) };
const on = (days) => ({ startAt: `${dayAhead(days)}T18:00` });
const plansOf = async (driver) => (await driver.call('GET', '/plans')).plans;

async function pick(page, row, typed, label) {
  await page.getByRole('button', { name: row }).click();
  const sheet = page.getByRole('dialog', { name: 'Choose a place' });
  await sheet.getByLabel('Search for a place').fill(typed);
  await button(sheet, label).first().click();
}

test('a run lists what is on along the way, opens without a signal, and offers a place to host', async ({ driver }) => {
  const [host, me] = [await driver(), await driver()];
  await publishAt(host, 'Cards in Des Moines', DES_MOINES, { ...on(2), category: 'games' });
  await publishAt(host, 'Pie in Walcott', WALCOTT, { ...on(3), category: 'meal' });
  await publishAt(host, 'Too late', IOWA_CITY, on(6));
  await publishAt(host, 'Off the way', { lat: 39.1, lng: -94.6 }, on(3));
  const page = await openMap(me, { hasTouch: true, isMobile: true });
  await page.getByLabel('Search for a place').click();
  await button(page, 'Plan a run').click();
  await button(page, 'Show my run').click();
  await expect(page.getByRole('alert')).toContainText('Choose where you start');
  await pick(page, /^From/, 'chicago', 'Chicago, IL');
  await pick(page, /^To/, 'denver', 'Denver, CO');
  for (const day of [LANE.from, LANE.to]) await pickDay(page, 'days', day);
  await snap(page, 'run-form');
  const sending = page.waitForRequest('**/plans');
  await button(page, 'Show my run').click();
  expect((await sending).postDataJSON()).toEqual(LANE);

  await expect(page.getByLabel('Search for a place')).toHaveValue('Chicago to Denver');
  await expect(page.getByText(/not for navigation/)).toBeVisible();
  await expect(cardOf(page, 'Pie in Walcott')).toBeInViewport();
  await snap(page, 'run-map');
  await page.context().setOffline(true);
  await button(page, 'Close run').click();
  await page.getByLabel('Search for a place').click();
  await button(page, 'Chicago to Denver').click();
  await button(page, 'Show list').click();
  await expect(page.getByText(/ in (Walcott|Des Moines)$|Too late|Off the way/)).toHaveText([
    'Pie in Walcott',
    'Cards in Des Moines',
  ]);
  await expect(page.getByText(/2\d\d km along/)).toBeVisible();
  await snap(page, 'run-list');
  await page.context().setOffline(false);

  await button(page, 'Host here').first().click();
  await radio(page, 'Cookout').click();
  const publishing = page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/activities'),
  );
  await publishDraft(page);
  expect((await publishing).postDataJSON().startAt).toContain('T19:00');
  await expect(button(page, 'Show list')).toContainText('List · 3');
});

test('a new activity on the run appears by itself, and the run reverses, repeats and takes another road', async ({
  driver,
}) => {
  const me = await driver();
  const { id, km } = await me.call('POST', '/plans', LANE);
  const page = await me.open(`/activities?run=${id}`);
  await expect(button(page, 'Show list')).toContainText('List · 0');
  await publishAt(await driver(), 'Pie in Walcott', WALCOTT, on(3));
  await expect(pin(page, 'Pie in Walcott')).toBeInViewport();

  const choose = async (name) => {
    await button(page, 'Run options').click();
    await snap(page, 'run-options');
    await button(page, name).click();
  };
  await choose('Reverse');
  await expect(page.getByLabel('Search for a place')).toHaveValue('Denver to Chicago');
  await choose('Repeat');
  await expect
    .poll(() => plansOf(me))
    .toMatchObject([
      LANE,
      { places: [DENVER, CHICAGO], from: dayAhead(5), to: dayAhead(7) },
      { places: [DENVER, CHICAGO], from: dayAhead(12), to: dayAhead(14) },
    ]);
  await choose('Change run');
  await pick(page, 'Add a place between', 'wichita ks', 'Wichita, KS');
  await button(page, 'Show my run').click();
  await expect.poll(async () => (await plansOf(me)).map((plan) => plan.km > km + 100)).toEqual([false, false, true]);
  await choose('Delete run');
  await confirm(page, 'Delete');
  await expect(button(page, 'Filter: Any time')).toBeVisible();
  await expect.poll(() => plansOf(me)).toHaveLength(2);
});

test('a private place gets a warning, and a refusal keeps what was typed', async ({ driver, server }) => {
  const me = await driver({ at: { lat: 41.585, lng: -90.772 } });
  for (let day = 1; day <= 5; day++)
    await me.call('POST', '/plans', { ...LANE, from: dayAhead(day), to: dayAhead(day) });
  const page = await me.open('/visibility');
  await button(page, 'Make this spot private').click();
  await button(page, 'Save private place').click();
  await expect(shown(page, 'This spot is now private')).toBeVisible();
  await page.goto(`${server.url}/app/run`);
  await pick(page, /^From/, 'walcott ia', 'Walcott, IA');
  await confirm(page, 'Use it anyway');
  for (const day of [1, 15]) await pickDay(page, 'days', dayAhead(day));
  await expect(page.getByText('A run can last up to 14 days')).toBeVisible();
  await pickDay(page, 'days', dayAhead(15));
  await button(page, 'I’ll be here').click();
  await expect(page.getByText(/You can keep 5 runs/)).toBeVisible();
  await button(page, 'Delete Chicago to Denver').first().click();
  await confirm(page, 'Delete');
  await button(page, 'I’ll be here').click();
  await expect(button(page, 'Run options')).toBeVisible();
  expect((await plansOf(me)).at(-1)).toMatchObject({ places: [{ lat: 41.6, lng: -90.8 }], from: dayAhead(15) });
  // Night falls while the map is still loading.
  await mapReady(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => painted(page, NIGHT, ['shield'])).toEqual(['shield']);
  await snap(page, 'run-one-place');
});
