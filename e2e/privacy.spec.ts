import { snapToGrid, SQUARE_KM, travel } from '@tds/contract';
import { button, confirm, row } from './support/controls';
import { expect, snap, test } from './support/fixtures';

const NOBODY = 'No drivers visible nearby right now';

test('two drivers on one spot are 3 km apart, and no answer has a coordinate', async ({ driver }) => {
  const at = { lat: -23.7, lng: 133.88 };
  const bio = 'Hauling produce coast to coast. Always up for a coffee and a walk round the lot.';
  await driver({
    displayName: 'Bea Okafor',
    at,
    bio,
    truckType: 'reefer',
    interests: ['coffee', 'fishing', 'music', 'pets', 'cards'],
  });
  await driver({
    displayName: 'Maximiliano Featherstonehaugh',
    at: travel(at, 11.5, 0),
    truckType: 'car-hauler',
    interests: ['gaming'],
  });
  await driver({ displayName: 'Dale', at: travel(at, 140, 90), interests: ['fishing', 'barbecue'] });
  const page = await (await driver({ at, interests: ['coffee', 'fishing'] })).open();
  await expect(row(page, 'Bea')).toContainText('≈ 3 km');
  await snap(page, 'nearby');

  const list = page.waitForResponse(/\/nearby\?interest=coffee/);
  await page.getByRole('radio', { name: 'Coffee' }).click();
  await expect(row(page, 'Dale')).toBeHidden();

  const profile = page.waitForResponse(/\/users\//);
  await row(page, 'Bea').click();
  await expect(page.getByText(bio)).toBeVisible();
  await snap(page, 'driver');
  for (const answer of [await list, await profile]) {
    const text = await answer.text();
    expect(text).toContain('"distanceKm":3');
    expect(text).not.toMatch(/"(lat|lng)"|-23\.[67]|133\.8/);
  }
});

test('a radius decides who is listed, and stops at 3 km', async ({ driver }) => {
  const at = { lat: -31.95, lng: 115.86 };
  const bea = await driver({ displayName: 'Bea', at: travel(at, 19.5, 0), visibility: 'radius', radiusKm: 10 });
  const viewer = await (await driver({ at })).open();
  await expect(viewer.getByText(NOBODY)).toBeVisible();
  const savedKm = async () => (await bea.call('GET', '/me')).radiusKm;

  const settings = await bea.open('/visibility');
  for (let tap = 0; tap < 15; tap++) await button(settings, 'Larger radius').click();
  await expect.poll(savedKm).toBe(25);
  await snap(settings, 'visibility');
  await button(viewer, 'Refresh').click();
  await expect(row(viewer, 'Bea')).toContainText('≈ 20 km');

  const slider = settings.getByRole('slider', { name: 'Radius' });
  await slider.hover();
  await settings.mouse.down();
  await settings.mouse.move(0, (await slider.boundingBox()).y, { steps: 8 });
  await settings.mouse.up();
  await expect.poll(savedKm).toBe(3);
  await expect(slider).toHaveAttribute('aria-valuenow', '3');
  await expect(button(settings, 'Smaller radius')).toBeDisabled();
  await expect(bea.call('PUT', '/me', { radiusKm: 2 })).rejects.toThrow('400');
});

test('"Hide me" owns up to a lost signal, then hides the driver and their distance', async ({ driver }) => {
  const at = { lat: -12.46, lng: 130.84 };
  const bea = await driver({ displayName: 'Bea', at, bio: 'Night runs' });
  const ann = await driver({ at });
  await ann.call('POST', '/friend-requests', { toId: bea.id });
  const viewer = await ann.open();
  await expect(row(viewer, 'Bea')).toBeVisible();

  const page = await bea.open();
  await expect(row(page, 'Driver')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Hide me').click();
  await expect(page.getByText(/^Still visible/)).toBeVisible();
  await snap(page, 'nearby-hide-failed');
  await page.context().setOffline(false);
  await expect(page.getByText('You are hidden')).toBeVisible();
  await expect(row(page, 'Driver')).toBeVisible();

  await button(viewer, 'Refresh').click();
  await expect(viewer.getByText(NOBODY)).toBeVisible();
  await viewer.goto(new URL(`/app/driver/${bea.id}`, viewer.url()).href);
  await expect(viewer.getByRole('heading', { name: 'Bea' })).toBeVisible();
  await expect(viewer.getByText('Night runs')).toBeHidden();
  await expect(viewer.getByText('≈').filter({ visible: true })).toHaveCount(0);
});

test('a timer survives a change of mode, and the app shows when it runs out', async ({ driver }) => {
  const ann = await driver();
  const page = await ann.open('/visibility');
  // The phone's clock is an hour fast.
  await page.clock.install({ time: Date.now() + 3_600_000 });
  await page.reload();
  const requests = [];
  page.on('request', (request) => request.resourceType() === 'xhr' && requests.push(request));
  await page.getByRole('radio', { name: 'In 2 hours' }).click();
  await expect(page.getByText(/You will be hidden from/)).toBeVisible();
  await page.getByRole('radio', { name: /^Within a radius/ }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  // The slider shows before the answer comes, and a change in doubt rightly never reads as hidden.
  await expect.poll(() => ann.call('GET', '/me')).toMatchObject({ visibility: 'radius' });
  await expect.poll(() => page.evaluate(() => localStorage.getItem('intents'))).toContain('"pending":[]');
  const { visibleUntil } = await ann.call('GET', '/me');
  expect((Date.parse(visibleUntil) - Date.now()) / 3_600_000).toBeCloseTo(2, 1);
  // Any answer would set the app's clock by the server's, which has not moved.
  await page.context().setOffline(true);
  await Promise.all(requests.map((request) => request.response()));
  await page.clock.fastForward('02:01:00');
  await expect(page.getByRole('radio', { name: /^Hidden/ })).toBeChecked();
});

test('the header follows another device, and "Only at this stop" hides a driver who drives on', async ({ driver }) => {
  const at = { lat: -34.93, lng: 138.6 };
  const ann = await driver({ at });
  const page = await ann.open('/visibility');
  await page.getByRole('switch', { name: /^Only at this stop/ }).click();
  await expect(page.getByText('Visible to everyone at this stop')).toBeVisible();
  await ann.call('POST', '/me/location', travel(at, 6, 0));
  await expect(page.getByText('You are hidden')).toBeVisible();
});

test('a device that lacks the account’s private places sends nothing until the driver says so', async ({ driver }) => {
  const at = { lat: -42.88, lng: 147.33 };
  const ann = await driver({ privatePlaceAdded: true });
  const page = await ann.open('/', { at });
  await expect(page.getByText('Location is paused: nobody can find you')).toBeVisible();
  await snap(page, 'nearby-lacking');
  expect(await ann.call('GET', '/me')).toMatchObject({ located: false });
  await button(page, 'Go without them on this device').click();
  await confirm(page, 'Yes, send it');
  await expect(page.getByText('Visible to everyone')).toBeVisible();
});

test('on such a device, only a place that is set again ends the pause', async ({ driver }) => {
  const at = { lat: -42.88, lng: 147.33 };
  const ann = await driver({ privatePlaceAdded: true });
  const page = await ann.open('/visibility', { at });
  const lacking = page.getByText(/^Your account has private places/);
  await expect(lacking).toBeVisible();
  await button(page, 'Make this spot private').click();
  await expect(button(page, 'No, add it as a new one')).toBeVisible();
  await snap(page, 'private-place-again');
  await button(page, 'Yes, set it again').click();
  await expect(button(page, 'Remove Home')).toBeVisible();
  await expect(lacking).toBeHidden();
  expect(await ann.call('GET', '/me')).toMatchObject({ located: false, privatePlacesAdded: 1 });
});

test('Nearby says when its distances are from an old stop', async ({ driver }) => {
  const at = { lat: -19.26, lng: 146.82 };
  await driver({ displayName: 'Bea', at });
  const page = await (await driver({ at })).open();
  await page.clock.install();
  await page.reload({ waitUntil: 'networkidle' });
  await expect(row(page, 'Bea')).toBeVisible();
  await page.context().setOffline(true);
  await page.clock.fastForward('06:05:00');
  await expect(page.getByText('Distances are from where you were 6 hours ago')).toBeVisible();
});

test('without the permission, Nearby asks for it and fills once it is given', async ({ driver }) => {
  const at = { lat: -37.81, lng: 144.96 };
  await driver({ displayName: 'Bea', at });
  const page = await (await driver()).open();
  await expect(page.getByText('Enable location to see drivers near you')).toBeVisible();
  await snap(page, 'nearby-denied');
  await page.context().setGeolocation({ latitude: at.lat, longitude: at.lng });
  await page.context().grantPermissions(['geolocation']);
  await button(page, 'Allow location').click();
  await expect(row(page, 'Bea')).toContainText('≈ 3 km');
});

test('Location Permission saves the mode and radius without a permission', async ({ driver }) => {
  const ann = await driver({ visibility: 'hidden', radiusKm: 25 });
  const page = await ann.open();
  await expect(page.getByText('You are hidden')).toBeVisible();
  await page.evaluate(() =>
    localStorage.setItem('preferences', JSON.stringify({ state: { locationStepDue: true }, version: 0 })),
  );
  await page.reload();
  await expect(page.getByText('one lot or one house')).toBeVisible();
  await snap(page, 'location-permission');
  await page.getByRole('radio', { name: /^Within a radius/ }).click();
  await button(page, 'Larger radius').click();
  await snap(page, 'location-permission-mode');
  await page.getByRole('switch', { name: /miles/ }).click();
  await expect(page.getByText('Only drivers within 17 mi can find you.')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByText('Location is off: nobody can find you')).toBeVisible();
  expect(await ann.call('GET', '/me')).toMatchObject({ visibility: 'radius', radiusKm: 26, units: 'mi' });
});

test('the exact position is in no request, socket frame, console line or browser storage', async ({ driver }) => {
  const marked = { lat: -27.4713579, lng: 153.0246813 };
  const TRACE = /27\.471[34]|153\.024[67]/;
  const bea = await driver({ displayName: 'Bea', at: travel(marked, 8, 0) });
  const ann = await driver();
  // The position is given only once everything is listening.
  const page = await ann.open();
  const seen = [];
  page.on('request', (request) =>
    seen.push(`${request.method()} ${request.url()} ${request.postData()} ${JSON.stringify(request.headers())}`),
  );
  page.on('console', (line) => seen.push(line.text()));
  page.on('websocket', (socket) => {
    seen.push(socket.url());
    socket.on('framesent', ({ payload }) => seen.push(`frame ${payload}`));
    socket.on('framereceived', ({ payload }) => seen.push(`frame ${payload}`));
  });
  const noteStorage = async () => {
    seen.push(
      JSON.stringify(await page.context().storageState({ indexedDB: true })),
      await page.evaluate(() => JSON.stringify(sessionStorage)),
    );
  };
  await page.context().setGeolocation({ latitude: marked.lat, longitude: marked.lng });
  await page.context().grantPermissions(['geolocation']);
  await page.reload();
  await row(page, 'Bea').click();
  await button(page, 'Add friend').click();
  await expect(button(page, 'Cancel request')).toBeVisible();
  await noteStorage();

  const view = page.waitForResponse(/\/activities\?/);
  await page.goto(new URL('/app/activities', page.url()).href);
  await view;
  await button(page, 'Locate').click();
  await page.waitForTimeout(2000);
  await noteStorage();

  await page.goto(new URL('/app/visibility', page.url()).href);
  await button(page, 'Make this spot private').click();
  await button(page, 'Save private place').click();
  await expect(button(page, 'Remove Home')).toBeVisible();
  await expect.poll(async () => (await bea.call('GET', '/nearby')).drivers).toEqual([]);
  await page.getByRole('switch', { name: /^Wide blur/ }).click();
  await expect(page.getByRole('switch', { name: /^Wide blur/ })).toBeChecked();
  await page.getByText('What a stranger sees').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await snap(page, 'private-places');
  await page.goto(new URL('/app/', page.url()).href);
  await expect(page.getByText('You are in a private place')).toBeVisible();
  await snap(page, 'nearby-private');
  await noteStorage();

  const posts = seen.filter((entry) => /^POST \S+\/me\/location/.test(entry));
  expect(posts).toEqual([expect.stringContaining(JSON.stringify(snapToGrid(marked, SQUARE_KM.usual)))]);
  expect(seen.some((entry) => entry.startsWith('frame'))).toBe(true);
  expect(seen.filter((entry) => TRACE.test(entry))).toEqual([]);
});
