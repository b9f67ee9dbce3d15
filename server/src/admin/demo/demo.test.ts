import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { httpClient, testServer } from '../../../testing/harness';
import { newId } from '../../utils/secrets';
import { openDemo } from './open';
import { seed } from './seed';
import { STOPS } from './stops';

// Test files share their modules, so one that mocks a module loads its own, and leaves none behind.
vi.hoisted(() => vi.resetModules());
afterAll(() => void vi.resetModules());

// A test stays on loopback. On Linux, all of 127.0.0.0/8 is, which gives an address that is not the default.
const WIFI = vi.hoisted(() => (process.platform === 'linux' ? '127.0.0.2' : '127.0.0.1'));
vi.mock('./lan', () => ({ lanAddress: () => WIFI }));
vi.mock('./seed', { spy: true });

describe('the demo', () => {
  const DATA_DIR = join(tmpdir(), `demo-${newId()}`);
  let demo, visitor, drivers;
  beforeAll(async () => {
    demo = await openDemo({ PORT: '0', HOST: '0.0.0.0', DATA_DIR, DATABASE_URL: 'not an address' });
    visitor = httpClient(demo.url);
    drivers = (await visitor.get('/demo/drivers')).body.drivers;
  });
  afterAll(() => demo.close());

  async function signInAs({ id }) {
    const { body } = await visitor.post(`/demo/drivers/${id}/session`);
    return httpClient(demo.url, body.token);
  }

  test('stays on loopback and writes no file, even for a mail', async () => {
    expect(new URL(demo.url).hostname).toBe('127.0.0.1');
    const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
    expect((await visitor.post('/auth/email', { email: 'ann@example.com' })).status).toBe(202);
    expect(printed).toHaveBeenCalledWith(expect.stringContaining('Your code is'));
    printed.mockRestore();
    expect(existsSync(DATA_DIR)).toBe(false);
  });

  test('every stop has neighbours, a friend, a request and chats', async () => {
    expect(drivers).toHaveLength(60);
    for (const sample of new Map(drivers.map((driver) => [driver.stop, driver])).values()) {
      const driver = await signInAs(sample);
      expect((await driver.get('/nearby')).body.drivers.length).toBeGreaterThanOrEqual(5);
      expect((await driver.get('/friends')).body.friends).toHaveLength(1);
      expect((await driver.get('/friend-requests')).body.incoming).toHaveLength(1);
      expect((await driver.get('/conversations')).body.conversations.length).toBeGreaterThan(1);
    }
  });

  test('the map has live, coming and full activities', async () => {
    const driver = await signInAs(drivers[0]);
    const { activities } = (await driver.get('/activities?bbox=-125,25,-65,50')).body;
    expect(activities).toHaveLength(72);
    expect(new Set(activities.map(({ state }) => state))).toEqual(new Set(['live', 'scheduled']));
    expect(activities.some(({ cap, participantCount }) => cap === participantCount)).toBe(true);
  });

  test('each driver has a run with several activities, and somewhere to host', async () => {
    for (const sample of drivers) {
      const driver = await signInAs(sample);
      const [{ id, places }] = (await driver.get('/plans')).body.plans;
      expect(places.map(({ label }) => label).join(' to ')).toMatch(
        /^(Chicago, IL to Denver, CO|Memphis, TN to Flagstaff, AZ)$/,
      );
      const { activities, suggestions } = (await driver.get(`/plans/${id}/activities`)).body;
      expect(activities.length).toBeGreaterThan(5);
      expect(suggestions.length).toBeGreaterThan(0);
    }
  });

  test('the one moderator has a report of each kind', async () => {
    const moderators = drivers.filter(({ moderator }) => moderator);
    expect(moderators).toHaveLength(1);
    const { reports } = (await (await signInAs(moderators[0])).get('/moderation/reports')).body;
    expect(reports.map(({ targetType }) => targetType).sort()).toEqual(['activity', 'message', 'user']);
  });

  test('a driver who signed out is parked again at the next sign-in', async () => {
    await (await signInAs(drivers[1])).delete('/auth/session');
    expect((await (await signInAs(drivers[1])).get('/nearby')).body.locationKnown).toBe(true);
  });

  test('an unknown or deleted driver cannot be signed in as', async () => {
    const { id } = drivers[10];
    expect((await (await signInAs({ id })).delete('/me')).status).toBe(202);
    for (const gone of [id, 'nobody']) expect((await visitor.post(`/demo/drivers/${gone}/session`)).status).toBe(404);
    expect((await visitor.get('/demo/drivers')).body.drivers).toHaveLength(59);
  });
});

test('with --lan, the printed address, links and photos lead to the Wi-Fi address', async () => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  // One stop shows as much as ten, in a tenth of the time.
  vi.mocked(seed).mockImplementationOnce((world) => seed(world, STOPS.slice(0, 1)));
  const demo = await openDemo({ PORT: '0', DATABASE_URL: 'not an address' }, { lan: true });
  onTestFinished(() => demo.close().finally(() => printed.mockRestore()));
  expect(new URL(demo.url).hostname).toBe(WIFI);
  expect(printed).toHaveBeenCalledWith(expect.stringContaining(`EXPO_PUBLIC_API_URL=${demo.url}`));

  const visitor = httpClient(demo.url);
  await visitor.post('/auth/email', { email: 'ann@example.com' });
  expect(printed).toHaveBeenCalledWith(expect.stringContaining(`${demo.url}/app/auth/link#token=`));

  const [{ id }] = (await visitor.get('/demo/drivers')).body.drivers;
  const driver = httpClient(demo.url, (await visitor.post(`/demo/drivers/${id}/session`)).body.token);
  const form = new FormData();
  const picture = sharp({ create: { width: 300, height: 300, channels: 3, background: 'teal' } });
  form.set('photo', new Blob([await picture.jpeg().toBuffer()]));
  const { photoUrl } = (await driver.put('/me/photo', form)).body;
  expect(new URL(photoUrl).origin).toBe(demo.url);
  expect((await fetch(photoUrl)).status).toBe(200);
});

describe('an ordinary server', () => {
  const server = testServer();

  test('has no demo routes', async () => {
    const { id } = await server.driver();
    expect((await server.visitor.get('/demo/drivers')).status).toBe(404);
    expect((await server.visitor.post(`/demo/drivers/${id}/session`)).status).toBe(404);
  });
});
