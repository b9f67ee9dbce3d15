import { expect } from '@playwright/test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name });

/** A row or card, by part of what it says. */
export const row = (page, text) => page.getByRole('button', { name: new RegExp(text) });

/** Screens under the open one stay in the page, so only visible text counts. */
export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

export const confirm = (page, name) => button(page.locator('[aria-modal="true"]'), name).click();

export const mapReady = (page) => expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false');

/** Opens the composer. */
export async function longPress(page, x = 140, y = 420) {
  await mapReady(page);
  // A press while the map is still gliding to a place is not a long-press.
  await expect(async () => {
    await page.mouse.click(x, y, { delay: 900 });
    await expect(button(page, 'Publish')).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
}

export async function searchFor(page, typed, label) {
  await mapReady(page);
  await page.getByLabel('Search for a place').fill(typed);
  await button(page, label).first().click();
  await page.waitForTimeout(800);
}

export async function pickDay(page, calendar, day) {
  const cell = page.getByTestId(`${calendar}.day_${day}`);
  const nextMonth = page.getByTestId(`${calendar}.header.rightArrow`);
  await nextMonth.waitFor();
  for (let month = 0; month < 12 && !(await cell.count()); month++) await nextMonth.click();
  await cell.click();
}

/** The date that it will be in `timeZone`, `days` from now. */
export const dayAhead = (days, timeZone = 'America/Chicago') =>
  new Date(Date.now() + days * 86_400_000).toLocaleDateString('en-CA', { timeZone });

export async function write(page, text) {
  await page.getByLabel('Write a message').fill(text);
  await button(page, 'Send').click();
}
