import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { openServer } from '../../src/admin/open';
import { readSettings } from '../../src/config/settings';
import { createLogger } from '../../src/utils/logger';
import { httpClient } from '../harness';

const unpacked = (name) => brotliDecompressSync(readFileSync(join(import.meta.dirname, name)));
const { time, drivers, supper, coffee, direct, answers } = JSON.parse(unpacked('record.json.br').toString());

export const RELEASE_BACKUP = join(import.meta.dirname, 'backup.gz');

export function unpackReleaseDatabase(dataDir) {
  execFileSync('tar', ['-x', '--no-same-owner', '-C', dataDir], { input: unpacked('database.tar.br') });
}

/** Tests a server on what the first release stored. `prepare` puts that in place, and gives the settings. */
export function testReleaseData(prepare, { hasLocations }) {
  let server;
  const errors = [];
  const as = (name) => httpClient(server.url, drivers[name].token);
  beforeAll(async () => {
    const settings = readSettings({ PORT: '0', MODERATOR_EMAILS: 'moderator@example.com', ...(await prepare()) });
    const log = createLogger('error', { write: (line) => errors.push(line) });
    server = await openServer(settings, { now: () => new Date(time), mail: async () => {}, log });
  });
  afterAll(() => server.close());

  test('each old session reads all that the release answered it', async () => {
    expect((await as('ann').get('/nearby')).body.locationKnown).toBe(hasLocations);
    if (!hasLocations)
      for (const name in drivers) await as(name).post('/me/location', { lat: supper.lat, lng: supper.lng });
    expect(answers.filter(({ status }) => status === 200).length).toBeGreaterThan(70);
    for (const { name, path, ...released } of answers) {
      const { status, text } = await as(name).get(path);
      expect
        .soft({ status, body: JSON.parse(text.replaceAll(server.url, '')) }, `${name} ${path}`)
        .toMatchObject(released);
    }
    const photo = await fetch(new URL((await as('ann').get('/me')).body.photoUrl, server.url));
    expect([photo.status, photo.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
  });

  test('drivers carry on where they were', async () => {
    const { title, category, lat, lng, startAt, durationMin } = supper;
    const repeat = await as('ann').post('/activities', {
      title,
      category,
      lat,
      lng,
      startAt,
      durationMin,
      clientId: 'supper',
    });
    expect(repeat.body.id).toBe(supper.id);
    const moved = await as('ann').patch(`/activities/${supper.id}`, { lat: 41.66, lng: -91.53, revision: 0 });
    expect(moved.body).toMatchObject({ placeLabel: 'The diner', audience: 'anyone', revision: 1 });
    expect((await as('bo').patch(`/activities/${coffee.id}`, { lat: 41.66, lng: -91.53 })).body.placeLabel).toContain(
      'Iowa City',
    );
    expect((await as('moderator').post(`/activities/${coffee.id}/join`)).status).toBe(409);
    expect((await as('dee').post('/friend-requests', { toId: drivers.ann.id })).status).toBe(404);

    const socket = io(server.url, { transports: ['websocket'], auth: { token: drivers.ann.token }, forceNew: true });
    onTestFinished(() => void socket.close());
    const sent = await socket.emitWithAck('message:send', {
      conversationId: direct.id,
      body: 'Coming',
      clientId: 'new',
    });
    expect(sent.message.seq).toBe(4);
    expect((await as('bo').get('/me/replica')).body.changed.transcripts[direct.id].messages).toHaveLength(4);
    await server.runJobs();
    expect(errors).toEqual([]);
  });
}
