import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { INTERESTS, NEARBY_LIMIT, TRUCK_TYPES } from '@tds/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { noisyPhoto } from '../../../../testing/photos';
import { updateUser } from '../../../database/accounts/users';
import { newId } from '../../../utils/secrets';

const MOST_BYTES = 10_000;
const server = testServer();

const word = fc.stringMatching(/^[A-Z][a-z]{3,9}$/);
const profile = fc.record({
  displayName: fc.tuple(word, word).map((words) => words.join(' ')),
  interests: fc.shuffledSubarray([...INTERESTS], { minLength: 3, maxLength: 10 }),
  truckType: fc.constantFrom(...TRUCK_TYPES),
});

function download(url, headers = {}): Promise<Buffer> {
  return new Promise((resolve, reject) =>
    get(url, { headers }, (answer) => resolve(buffer(answer))).on('error', reject),
  );
}

test('a full Nearby answer, with a photo for everybody, is 10 KB or less compressed', async () => {
  const profiles = fc.sample(profile, { numRuns: NEARBY_LIMIT, seed: 1, unbiased: true });
  for (const [step, fields] of profiles.entries()) {
    const { id } = await server.driver({ ...fields, at: { lat: 41 + step / 100, lng: -91 } });
    await updateUser(server.world.db, id, { photoId: newId() });
  }
  const viewer = await server.driver({ interests: INTERESTS.slice(0, 10), at: { lat: 41, lng: -91 } });
  expect((await viewer.get('/nearby')).body.drivers).toHaveLength(NEARBY_LIMIT);
  for (const encoding of ['gzip', 'br']) {
    const headers = { authorization: `Bearer ${viewer.token}`, 'accept-encoding': encoding };
    expect((await download(`${server.url}/nearby`, headers)).length).toBeLessThanOrEqual(MOST_BYTES);
  }
});

test.each([16, 36, 72, 144, 640])('a list photo of noise, %i grains across, is 10 KB or less', async (grains) => {
  const form = new FormData();
  form.set('photo', new Blob([await noisyPhoto(1280, grains)]), 'photo.jpg');
  const { body } = await (await server.driver()).put('/me/photo', form);
  expect((await download(body.photoUrl)).length).toBeLessThanOrEqual(MOST_BYTES);
});
