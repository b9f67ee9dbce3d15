import { haversineKm, PRIVATE_PLACE, snapToGrid, SQUARE_KM } from '@tds/contract';
import { button, radio, tab } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { draftPin, dragPin, mapReady, openMap, pan, pixelOf, publishAt, viewOf } from './support/map';

const HERE = { lat: 41.618347, lng: -90.781529 };

function record(page) {
  const sent = [];
  page.on('request', (request) => sent.push({ url: new URL(request.url()), body: request.postData() ?? '' }));
  return sent;
}
const boxesIn = (sent) => sent.flatMap(({ url }) => url.searchParams.getAll('bbox'));
const kmAcross = ({ zoom, centre, box }) =>
  (box.width * 40_030 * Math.cos((centre.lat * Math.PI) / 180)) / (512 * 2 ** zoom);

async function locate(page) {
  await button(page, 'Locate').click();
  await expect(page.getByRole('img', { name: /You are here/ })).toBeInViewport();
  return viewOf(page);
}

test('no request tells more than a fixed cell, and none carries a pin from the dot until Publish', async ({
  driver,
}) => {
  await publishAt(await driver(), 'Coffee', { lat: 41.8, lng: -90.6 });
  const me = await driver({ at: HERE });
  const page = await openMap(me);
  const sent = record(page);
  await page.reload();
  await expect(button(page, 'Show list')).toContainText('List · 1');
  const held = new Set(boxesIn(sent));

  await pan(page, 60);
  await button(page, 'Zoom in').click();
  await pan(page, -200);
  await locate(page);
  await button(page, 'Zoom in').click();
  await snap(page, 'map-located');
  await button(page, 'Create where I am').click();
  await radio(page, 'Coffee').click();
  await expect(draftPin(page)).toBeInViewport();
  await dragPin(page, 6, 0);
  await snap(page, 'map-from-dot');
  // All of that lay within what was held. Only the half-minute refresh may have asked for it again.
  expect(new Set(boxesIn(sent))).toEqual(held);
  expect([...held]).toEqual(['-92,40,-89,43']);

  const square = Object.values(snapToGrid(HERE, SQUARE_KM.usual)).map(String);
  const told = sent.flatMap(({ url, body }) => (url.search + body).match(/(41|-90)\.\d+/g) ?? []);
  expect(told.filter((number) => !square.includes(number))).toEqual([]);

  await button(page, 'Publish').click();
  await expect.poll(async () => (await me.call('GET', '/me/activities')).activities).toHaveLength(1);
  const [published] = (await me.call('GET', '/me/activities')).activities;
  expect(haversineKm(published, HERE)).toBeLessThan(0.3);
});

test('under wide blur, Locate centres on the wide square and comes no closer', async ({ driver }) => {
  const view = await locate(await openMap(await driver({ at: HERE, wideBlur: true })));
  expect(view.centre.lng).toBeCloseTo(snapToGrid(HERE, SQUARE_KM.wide).lng, 4);
  expect(kmAcross(view)).toBeGreaterThan(2 * SQUARE_KM.wide);
});

test('a private place picked on the map covers home, and tells nobody more than the region', async ({ driver }) => {
  const page = await (await driver()).open('/private-place');
  const sent = record(page);
  await mapReady(page);
  const save = button(page, 'Make it private');
  await expect(async () => {
    const { x, y } = await pixelOf(page, HERE);
    // A thumb is a few points off.
    await page.mouse.click(x + 6, y - 6);
    await expect(save).toBeEnabled({ timeout: 700 });
  }).toPass();
  const mark = await page.getByRole('img', { name: 'Your private place' }).boundingBox();
  const [home, view] = [await pixelOf(page, HERE), await viewOf(page)];
  const off = Math.hypot(mark.x + mark.width / 2 - home.x, mark.y + mark.height / 2 - home.y);
  expect((off * kmAcross(view)) / view.box.width).toBeLessThan(2);
  await snap(page, 'private-place');
  await button(page, 'Zoom in').click();
  expect(kmAcross(await viewOf(page))).toBeGreaterThan(50);
  await save.click();
  await button(page, 'Save private place').click();
  await expect(page.getByText('This spot is now private')).toBeVisible();

  const asked = sent.map(({ url, body }) => url.pathname + url.search + body);
  expect(asked.filter((one) => /geocode|reverse|stops|bbox|pmtiles|(41|-9[01])\.\d/.test(one))).toEqual([]);
  const pieces = asked.filter((one) => one.includes('/basemap/'));
  expect(pieces).toContain('/app/basemap/towns/-92.5_40.json');
  for (const piece of pieces)
    expect(piece).toMatch(/towns(\/-?\d*([05]|[27]\.5)_\d*([05]|[27]\.5))?\.json$|outlines\/[0-5]_/);

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: HERE.lat, longitude: HERE.lng });
  await tab(page, 'Activities').click();
  expect(kmAcross(await locate(page))).toBeGreaterThan(4 * PRIVATE_PLACE.radiusKm);
  await expect(button(page, 'Create activity')).toBeVisible();
  await expect(button(page, 'Create where I am')).toHaveCount(0);
  expect(sent.filter(({ body }) => body.includes('"lat"'))).toEqual([]);
});
