import { draftPlace, fromMenu, publishDraft, startOn } from './support/activities';
import { button, confirm, dayAhead, radio, row, shown, tab, write } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { longPress, searchFor } from './support/map';

const HARRISBURG = { lat: 40.27, lng: -76.88 };
const CHEYENNE = { lat: 41.14, lng: -104.82 };

test("a driver's week: plans two zones ahead, loses the signal, runs late, is blocked, hides and leaves", async ({
  driver,
}) => {
  test.setTimeout(240_000);
  const rosa = await driver({ displayName: 'Rosa', at: HARRISBURG });
  const hank = await driver({ displayName: 'Hank', at: CHEYENNE });
  const neighbour = await driver({ displayName: 'Lou', at: HARRISBURG });
  const page = await rosa.open('/', { timezoneId: 'America/New_York' });
  const hankPage = await hank.open('/activities', { timezoneId: 'America/Denver' });

  await test.step('plans a supper two zones ahead', async () => {
    await tab(page, 'Activities').click();
    await searchFor(page, 'cheyene wyoming', 'Cheyenne, WY');
    await longPress(page);
    await expect(draftPlace(page)).toHaveText(/, (WY|CO)$/);
    await radio(page, 'Meal').click();
    await startOn(page, dayAhead(3, 'America/Denver'));
    await expect(page.getByText('9:00 PM your time')).toBeVisible();
    await snap(page, 'week-plan');
  });

  await test.step('publishes with the network cut', async () => {
    await page.context().setOffline(true);
    await button(page, 'Publish').click();
    await expect(page.getByText('Your draft is safe on this phone')).toBeVisible();
    await snap(page, 'week-offline');
    await page.context().setOffline(false);
    await publishDraft(page);
    await row(page, 'Hosting').click();
  });

  await test.step('is joined by a driver who is there already', async () => {
    await hankPage.reload();
    await row(hankPage, '7 PM.*Grab a meal.*1 going').click();
    await expect(hankPage.getByText('your time')).toHaveCount(0);
    await button(hankPage, 'Join').click();
    await expect(page.getByRole('link', { name: 'Hank' })).toBeVisible();
  });

  await test.step('runs late, and says so', async () => {
    await fromMenu(page, 'Delay');
    await row(page, '^30 min').click();
    await expect(hankPage.getByText(/7:30 to 8:30 PM M[SD]T/)).toBeVisible();
    await snap(hankPage, 'week-late');
    await button(page, 'Open group chat').click();
    await write(page, 'Snow on the 80, half an hour behind');
    await button(hankPage, 'Open group chat').click();
    await expect(shown(hankPage, 'Snow on the 80, half an hour behind')).toBeVisible();
    await write(hankPage, 'Always late');
    await expect(shown(page, 'Always late')).toBeVisible();
  });

  await test.step('is blocked, and is told no more than that a guest has gone', async () => {
    await button(hankPage, 'Back').last().click();
    await hankPage.getByRole('link', { name: 'Rosa' }).click();
    await button(hankPage, 'Block').click();
    await confirm(hankPage, 'Block');
    await expect(shown(page, 'Always late')).toHaveCount(0);
    await snap(hankPage, 'week-blocker');
    await expect(shown(hankPage, 'Rosa')).toHaveCount(0);
    await button(page, 'Back').last().click();
    await expect(shown(page, '1 going')).toBeVisible();
    await expect(shown(page, 'Hank')).toHaveCount(0);
    await button(page, 'Back').last().click();
  });

  await test.step('hides, and still sees who is around', async () => {
    await tab(page, 'Nearby').click();
    await button(page, 'Hide me').click();
    await expect(page.getByText('You are hidden')).toBeVisible();
    await expect(row(page, 'Lou')).toBeVisible();
    expect((await neighbour.call('GET', '/nearby')).drivers).toEqual([]);
  });

  await test.step('deletes the account, which leaves nothing on the phone', async () => {
    await button(page, 'Settings').click();
    await page.getByRole('link', { name: /Delete account/ }).click();
    await page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await button(page, 'Delete my account').click();
    await expect(page).toHaveURL(/auth\/welcome/);
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toMatch(/Rosa|Hank|Cheyenne|Snow|token/);
    expect((await neighbour.call('GET', '/activities?bbox=-110,38,-100,45')).total).toBe(0);
  });
});
