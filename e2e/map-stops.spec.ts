import { button, radio } from './support/controls';
import { expect, snap } from './support/fixtures';
import { cardOf, longPressAt, openMap, pin, publishAt, searchFor, testWithStops } from './support/map';

const STOP = { lat: 35.33, lng: -78.57 };
const LABEL = 'Big Rig Plaza #412, Dunn, NC';
const test = testWithStops([`Big Rig Plaza #412,${STOP.lat},${STOP.lng}`, 'Diesel Den,35.5,-78.35']);

test('a driver types the stop, taps it, and publishes on it under the name on its sign', async ({ driver }) => {
  const host = await driver();
  const page = await openMap(host);
  await searchFor(page, 'big rig 412', LABEL);
  await expect(pin(page, LABEL)).toBeInViewport();
  await expect(page.getByText('© <b>Stops</b> & Co')).toBeVisible();
  await expect(page.getByTestId('scale')).toHaveText(/^\d+ m$/);
  await expect(page.getByText(/^Dunn \d km SW$/)).toBeVisible();
  await snap(page, 'map-stop');
  await button(page, 'Create here').click();
  await radio(page, 'Cookout').click();
  await snap(page, 'map-stop-composer');
  await button(page, 'Publish').click();
  await expect
    .poll(async () => (await host.call('GET', '/me/activities')).activities)
    .toMatchObject([{ ...STOP, placeLabel: LABEL }]);
});

test('a tapped stop brings its activities first, and a pin dropped near one is offered it', async ({ driver }) => {
  const host = await driver();
  await publishAt(host, 'Elsewhere', { lat: 35.15, lng: -78.75 });
  await publishAt(host, 'At the stop', STOP, { startAt: new Date(Date.now() + 7_200_000).toISOString() });
  const page = await openMap(await driver({ at: STOP }), { hasTouch: true, isMobile: true });
  await expect(cardOf(page, 'Elsewhere')).toBeInViewport({ ratio: 1 });
  await pin(page, LABEL).click();
  await expect(cardOf(page, 'At the stop')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Create here')).toBeVisible();
  await snap(page, 'map-stop-tapped');

  await longPressAt(page, { lat: 35.5, lng: -78.41 });
  await snap(page, 'map-stop-offered');
  await button(page, 'Move to Diesel Den').click();
  await expect(page.getByRole('dialog').getByText(/^Diesel Den, /)).toBeVisible();
});
