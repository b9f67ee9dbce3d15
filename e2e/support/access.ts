import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const OPTIONS = {
  resultTypes: ['violations'],
  // It wants all that a control shows in its name: a face's initials, a badge's count and a row's second line too.
  rules: { 'label-content-name-mismatch': { enabled: false } },
};

/** What axe-core objects to in the page, or in a part of it. Loading it takes longer than a run, so a page keeps it. */
export async function violationsIn(page, selector?) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  return page.evaluate(
    async ([part, options]) => (await (window as any).axe.run(part ?? document, options)).violations,
    [selector, OPTIONS],
  );
}
