import { PHOTO_LIMIT } from '@tds/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { noisyPhoto, photoForm, plainPicture } from '../../../../testing/photos';
import { createPhotoQueue } from '../../../model/accounts/photo-queue';

const server = testServer();
const upload = async (bytes) => (await server.driver()).put('/me/photo', photoForm(bytes));

const jpeg = await noisyPhoto(400, 40);
const scanAt = jpeg.indexOf(Buffer.from([0xff, 0xda]));
const clear = () => plainPicture(300, 300, { r: 0, g: 0, b: 0, alpha: 0 }, 4);

test.each([
  ['PNG', () => clear().png()],
  ['PNG with a palette', () => clear().png({ palette: true })],
  ['16-bit PNG', () => clear().toColourspace('rgb16').png()],
  ['grey PNG', () => clear().toColourspace('b-w').png()],
  ['WebP', () => clear().webp()],
])('a transparent %s gets a light background', async (_, picture) => {
  const { body } = await upload(await picture().toBuffer());
  const pixels = await sharp(await (await fetch(body.photoUrl)).arrayBuffer())
    .raw()
    .toBuffer();
  expect(pixels.every((value) => value > 240)).toBe(true);
});

test.each([
  [
    'stray bytes before a marker',
    Buffer.concat([jpeg.subarray(0, scanAt), Buffer.from([1, 2]), jpeg.subarray(scanAt)]),
  ],
  ['wrong scan parameters', jpeg.with(scanAt + 12, 0)],
  ['no closing marker', jpeg.subarray(0, -2)],
  ['a video after its end', Buffer.concat([jpeg, Buffer.alloc(5000, 7)])],
])('a JPEG with %s is accepted', async (_, bytes) => {
  expect((await upload(bytes)).status).toBe(200);
});

test('a file that is empty, cut short or a thin strip is refused, and the old photo stays', async () => {
  const driver = await server.driver();
  const { photoUrl } = (await driver.put('/me/photo', photoForm(jpeg))).body;
  const strip = await plainPicture(8, 60_000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  for (const bytes of [Buffer.alloc(0), jpeg.subarray(0, jpeg.length / 2), strip])
    expect((await driver.put('/me/photo', photoForm(bytes))).body.code).toBe('photo_unreadable');
  expect((await driver.get('/me')).body.photoUrl).toBe(photoUrl);
});

test('the queue refuses a driver who fills their share, then everybody once it is full, and recovers', async () => {
  const queue = createPhotoQueue();
  const largest = Buffer.concat([jpeg], PHOTO_LIMIT.bytes);
  const send = (driverId) =>
    queue(driverId, [largest] as any).then(
      () => 200,
      ({ status, problem }) => problem.retryAfter && status,
    );
  expect(await Promise.all(['ann', 'ann', 'ann'].map(send))).toEqual([200, 200, 429]);
  expect(await Promise.all(['ann', 'ann', 'bo', 'cy', 'di'].map(send))).toEqual([200, 200, 200, 200, 503]);
  expect(await send('di')).toBe(200);
});

test('each of many large uploads at once gets an answer', async () => {
  const driver = await server.driver();
  const large = Buffer.concat([jpeg], PHOTO_LIMIT.bytes - 1);
  const answers = await Promise.all(Array.from({ length: 6 }, () => driver.put('/me/photo', photoForm(large))));
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200, 429]));
});
