import { draftPlace, fromMenu, loseAnswerTo, mine, publish, publishDraft, startOn } from './support/activities';
import { button, dayAhead, radio, row } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { draftPin, longPress, searchFor } from './support/map';

const liveCard = (page) => row(page, 'Live now.*Hosting');

test('coffee here and now takes two taps after the long-press and no typing, on the smallest phone', async ({
  driver,
}) => {
  const host = await driver({ at: { lat: 41.62, lng: -90.78 } });
  const page = await host.open('/activities', { viewport: { width: 360, height: 640 } });
  await longPress(page, 150, 280);
  await radio(page, 'Coffee').click();
  await expect(draftPlace(page)).toHaveText(/, I[AL]$/);
  for (const part of [draftPin(page), button(page, 'Publish'), page.getByText('Any driver sees your name')])
    await expect(part).toBeInViewport({ ratio: 0.9 });
  await publishDraft(page);
  await expect(liveCard(page)).toBeVisible();
  expect(await mine(host)).toMatchObject([
    { title: 'Coffee break', state: 'live', durationMin: 60, audience: 'anyone' },
  ]);
  await expect(page.getByText('Not published yet')).toBeHidden();
});

test('a phone in Chicago plans in Denver time, and limits show at their fields', async ({ driver }) => {
  const host = await driver({ at: { lat: 41.88, lng: -87.63 } });
  const page = await host.open('/activities');
  await searchFor(page, 'denver co', 'Denver, CO');
  await longPress(page);
  await button(page, 'Publish').click();
  await expect(page.getByText('Pick a category')).toBeInViewport();
  await radio(page, 'Meal').click();
  await button(page, 'Publish').click();
  await expect(page.getByText(/^Start now, ≈ 14\d\d km away\?$/)).toBeVisible();
  await button(page, 'Change the time').click();
  await startOn(page, dayAhead(9));
  await expect(page.getByText(/7:00 PM M[SD]T/)).toBeVisible();
  await expect(page.getByText('8:00 PM your time')).toBeVisible();
  await snap(page, 'composer-time');

  await button(page, 'Done').click();
  await button(page, 'Details').click();
  await snap(page, 'composer-fields');
  await page.getByLabel('Most drivers').fill('51');
  await page.getByLabel('Place name').fill('Sapp Bros, north lot');
  await button(page, 'Done').click();
  await button(page, 'Publish').click();
  await expect(page.getByLabel('Most drivers')).toBeFocused();
  await expect(page.getByText('Allow 2 to 50 drivers')).toBeInViewport();
  await page.getByLabel('Most drivers').fill('6');
  await publishDraft(page);
  await expect(row(page, '1 going · 5 spots left')).toBeVisible();
  const [dinner] = await mine(host);
  expect(dinner).toMatchObject({ timeZone: 'America/Denver', placeLabel: 'Sapp Bros, north lot' });
  expect(new Date(Date.parse(dinner.startAt) + dinner.startOffsetMin * 60_000).toISOString()).toContain(
    `${dayAhead(9)}T19:00`,
  );
});

test('a draft survives a dead signal and a restart', async ({ driver }) => {
  const host = await driver({ at: { lat: 35.2, lng: -101.8 } });
  const page = await host.open('/activities');
  await longPress(page);
  await radio(page, 'Walk').click();
  await radio(page, 'Ask to join').click();
  await page.context().setOffline(true);
  await expect(async () => {
    await button(page, 'Publish').click();
    await expect(page.getByText('Your draft is safe on this phone')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByText('Not published yet')).toBeVisible();
  await snap(page, 'draft-waiting');
  await button(page, 'Open draft').click();
  await publishDraft(page);
  expect(await mine(host)).toMatchObject([{ title: 'Stretch your legs', audience: 'ask' }]);
});

test('a publish with a lost answer says "Checking…", and what is typed meanwhile becomes an edit', async ({
  driver,
}) => {
  const host = await driver({ at: { lat: 32.78, lng: -96.8 } });
  const page = await host.open('/activities');
  await longPress(page);
  await radio(page, 'Coffee').click();
  const mend = await loseAnswerTo(page, /\/activities$/);
  await button(page, 'Publish').click();
  await expect(page.getByText('Checking…', { exact: true })).toBeVisible();
  await snap(page, 'composer-checking');
  await page.getByLabel('Title').fill('Coffee and pie');
  await button(page, 'Details').click();
  await page.getByLabel('How to find us').fill('Red Peterbilt');
  await expect(page.getByText('Not published yet')).toHaveCount(0);
  await mend();
  await button(page, 'Save').click({ timeout: 30_000 });
  await expect(liveCard(page)).toContainText('Coffee and pie');
  const [only, ...others] = await mine(host);
  expect([await host.call('GET', `/activities/${only.id}`), others]).toMatchObject([
    { meetingNote: 'Red Peterbilt' },
    [],
  ]);
});

test('a pin moved across a zone border keeps its clock time and loses its typed name, and says both', async ({
  driver,
}) => {
  const host = await driver();
  const { id } = await publish(host, { lat: 39.1, lng: -94.58 }, { placeLabel: 'Love’s, Kansas City' });
  const page = await host.open(`/activity/${id}`);
  await fromMenu(page, 'Edit');
  await button(page, 'Change the place').click();
  await page.getByRole('dialog', { name: 'Choose a place' }).locator('input').fill('denver co');
  await page
    .getByRole('button', { name: /^Denver, CO/ })
    .first()
    .click();
  await expect(page.getByText('The clock time stays: 7:00 PM')).toBeInViewport();
  await expect(page.getByText('the name “Love’s, Kansas City” was cleared')).toBeInViewport();
  await radio(page, 'Friends and link').click();
  await expect(page.getByText('Drivers who have already seen it know that you host it')).toBeInViewport();
  await snap(page, 'composer-cautions');
  await button(page, 'Save').click();
  await expect(row(page, '7 PM M[SD]T.*Denver, CO')).toBeVisible();
  expect(await mine(host)).toMatchObject([{ audience: 'friends', timeZone: 'America/Denver' }]);
});
