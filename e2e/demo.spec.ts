import { expect, snap, test } from './support/fixtures';
import { launchServer } from './support/server';

test('the demo is lively without a location permission', async ({ phone }) => {
  test.setTimeout(240_000);
  const demo = await launchServer({ BRIEF: true }, 'demo');
  try {
    const page = await phone();
    await page.goto(demo.url);
    await page.getByRole('button', { name: /Dale Hutchins/ }).click();
    await expect(page.getByText('≈ 3 km').first()).toBeVisible();
    await snap(page, 'demo-nearby');
    await page.getByRole('tab', { name: 'Activities' }).click();
    await expect(page.getByText(/^List · [1-9]/)).toBeVisible();
    await expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false');
    if (process.env.TOUR) await page.waitForTimeout(3000);
    await snap(page, 'demo-map');
    await page.close();
  } finally {
    await demo.close();
  }
});
