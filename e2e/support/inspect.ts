import { join } from 'node:path';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { violationsIn } from './access';

const FOLDER = join(import.meta.dirname, '../../screenshots/tour');
const TARGET = 44;
export const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  wide: { width: 1100, height: 720 },
};
const SCHEMES = { night: 'dark', day: 'light' };
/** By night, at most this share of a small screen may be lighter than this grey. Coral is just darker. */
const GLARE = { share: 0.12, grey: 175 };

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
  return (await violationsIn(page))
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

/** A QR code has to be white to be read. */
async function glareFaults(page) {
  const mask = [page.getByRole('img', { name: /^QR code/ })];
  const picture = await page.screenshot({ type: 'jpeg', mask, maskColor: 'black', caret: 'initial' });
  const greys = await sharp(picture).greyscale().raw().toBuffer();
  const share = greys.filter((grey) => grey > GLARE.grey).length / greys.length;
  return share > GLARE.share ? [`${Math.round(share * 100)}% of the screen is bright`] : [];
}

const misfits = (page) => page.evaluate(layoutFaults, TARGET);

/** Those without checks are only for the tour. */
const VIEWS = [
  { size: 'wide', time: 'night', checks: [] },
  { size: 'wide', time: 'day', checks: [misfits] },
  { size: 'phone', time: 'day', checks: [misfits] },
  { size: 'phone', time: 'night', checks: [] },
  { size: 'small', time: 'night', checks: [accessFaults, glareFaults] },
  { size: 'small', time: 'day', largestText: true, checks: [misfits] },
  { size: 'small', time: 'day', checks: [accessFaults, misfits] },
];

/** Checks a screen in each view, and leaves it small, by day. Under `npm run tour` it saves each in screenshots/tour/. */
export async function inspect(page, name, sizes = Object.keys(SIZES)) {
  const faults = [];
  for (const { size, time, largestText, checks } of VIEWS) {
    if (!sizes.includes(size) || (checks.length === 0 && !process.env.TOUR)) continue;
    const view = `${largestText ? 'largest-text' : size}-${time}`;
    await page.setViewportSize(SIZES[size]);
    await page.emulateMedia({ colorScheme: SCHEMES[time] });
    await page.evaluate((twice) => (document.documentElement.style.fontSize = twice ? '200%' : ''), largestText);
    await settle(page);
    if (process.env.TOUR)
      await page.screenshot({ path: join(FOLDER, `${name}-${view}.jpg`), quality: 85, caret: 'initial' });
    for (const check of checks) faults.push(...(await check(page)).map((fault) => `${view}: ${fault}`));
  }
  expect.soft(faults, name).toEqual([]);
}
