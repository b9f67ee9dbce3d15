import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const FOLDER = join(import.meta.dirname, '../../screenshots/tour');
const TARGET = 44;
export const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  wide: { width: 1100, height: 720 },
};
const SCHEMES = { night: 'dark', day: 'light' };

/** Runs in the page. Lists what sticks out sideways, and the controls that are too small. */
function layoutFaults(target) {
  const faults = [];
  const name = (element) => element.getAttribute('aria-label') ?? element.textContent.slice(0, 40);
  const inSight = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility({ visibilityProperty: true }));
  // The map, and a row that is made to be swiped, go on past the edge.
  const pans = (element) =>
    element &&
    (element.dataset.testid === 'map' || getComputedStyle(element).overflowX === 'auto' || pans(element.parentElement));

  if (document.documentElement.scrollWidth > innerWidth) faults.push('The page scrolls sideways');
  for (const element of inSight('[dir=auto], input, textarea, button')) {
    const [box, parent] = [element, element.parentElement].map((one) => one.getBoundingClientRect());
    const outside = box.left < Math.max(0, parent.left) - 1 || box.right > Math.min(innerWidth, parent.right) + 1;
    const { textOverflow } = getComputedStyle(element);
    const spills =
      element.matches('div') && textOverflow !== 'ellipsis' && element.scrollWidth > element.clientWidth + 1;
    if (box.width > 0 && (outside || spills) && !pans(element)) faults.push(`Overflows: ${name(element)}`);
  }
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'].map((role) => `[role=${role}]`);
  for (const element of inSight(`a, button, input, textarea, ${roles}`)) {
    const { width, height } = element.getBoundingClientRect();
    // WCAG exempts a link inside a sentence.
    if (getComputedStyle(element).display === 'inline') continue;
    if (Math.round(Math.min(width, height)) < target) faults.push(`${width} by ${height}: ${name(element)}`);
  }
  return faults;
}

async function accessFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

/** Lists measure their rows, and sheets their content, a few frames after a change. */
function settle(page) {
  return page.evaluate(async () => {
    const measure = () =>
      [...document.querySelectorAll('[role]')].map((one) => JSON.stringify(one.getBoundingClientRect())).join();
    for (let still = 0, last; still < 3;) {
      await new Promise(requestAnimationFrame);
      const now = measure();
      [still, last] = [now === last ? still + 1 : 0, now];
    }
  });
}

/**
 * Checks the layout in each size, and runs axe-core on the small phone in both themes. The page is left small, by day.
 * Under `npm run tour` it also saves each size and theme in screenshots/tour/.
 */
export async function inspect(page, name) {
  const faults = [];
  for (const size of ['wide', 'phone', 'small']) {
    await page.setViewportSize(SIZES[size]);
    for (const [time, colorScheme] of Object.entries(SCHEMES)) {
      if (time === 'night' && size !== 'small' && !process.env.TOUR) continue;
      await page.emulateMedia({ colorScheme });
      await settle(page);
      if (process.env.TOUR)
        await page.screenshot({ path: join(FOLDER, `${name}-${size}-${time}.jpg`), quality: 85, caret: 'initial' });
      if (size === 'small') faults.push(...(await accessFaults(page)).map((fault) => `${time}: ${fault}`));
    }
    faults.push(...(await page.evaluate(layoutFaults, TARGET)).map((fault) => `${size}: ${fault}`));
  }
  expect.soft(faults, name).toEqual([]);
}
