import { expect } from '@playwright/test';
import { button, dayAhead, pickDay, radio } from './controls';

export const mine = async (driver) => (await driver.call('GET', '/me/activities')).activities;

/** Through the API: a cookout at 7 PM, three days from now. */
export function publish(host, at, fields = {}) {
  const usual = { title: 'Ribs and road stories', category: 'cookout', durationMin: 120 };
  return host.call('POST', '/activities', { ...usual, startAt: `${dayAhead(3)}T19:00`, ...at, ...fields });
}

export const sheet = (page, name) => page.getByRole('dialog', { name });
export const shareSheet = (page) => sheet(page, 'Bring your people');
export const draftPlace = (page) => page.getByTestId('draft-place');

/** Declines the offer to share, which follows each publish. */
export async function skipSharing(page) {
  await button(shareSheet(page), 'Close').click();
  await expect(shareSheet(page)).toBeHidden();
}

export async function publishDraft(page) {
  await button(page, 'Publish').click();
  await skipSharing(page);
}

/** Leaves the composer on its When page. */
export async function startOn(page, day, time = '19:00') {
  await radio(page, 'Pick').click();
  await pickDay(page, 'start-day', day);
  await page.getByLabel('Time at the pin').fill(time);
}

/** Takes an item from under "…" on Activity Detail. */
export async function fromMenu(page, name) {
  await button(page, 'More').click();
  await button(page, name).click();
}

/** The next request that matches arrives, but its answer is lost, and so is every request until `mend` is called. */
export async function loseAnswerTo(page, pattern) {
  let cut = false;
  const isApi = (url) => !url.pathname.startsWith('/app/');
  await page.route(isApi, async (route) => {
    if (!cut && !pattern.test(route.request().url())) return route.fallback();
    if (!cut) {
      cut = true;
      await route.fetch();
    }
    await route.abort();
  });
  return () => page.unroute(isApi);
}
