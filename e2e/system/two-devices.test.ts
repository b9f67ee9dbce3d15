import { haversineKm, HOUR, MINUTE, REPORT_INTERVAL, snapToGrid, SQUARE_KM, travel } from '@tds/contract';
import { expect, test } from 'vitest';
import { nobodyCanFind } from '@/services/location/status';
import { testServer } from '../../server/testing/harness';
import { appOf, picker, soon } from './support/app';

const server = testServer();
const STOP = { lat: 41.6, lng: -90.78 };
const [HOME, YARD, NEXT_STOP] = [0, 120, 240].map((bearing) => travel(STOP, 20, bearing));

const pointsOf = (app) =>
  app.link.requests.filter(({ line }) => line === 'POST /me/location').map(({ body }) => JSON.parse(body));
const reads = (app, is) => soon(() => expect(app.status().is).toBe(is));
const hideIn = (app, minutes) =>
  app.intents.ask('changeVisibility', { visibleForMin: minutes, until: app.clock.now() + minutes * MINUTE });

/** A driver who is found at the stop, and the question whether a stranger there lists them. */
async function foundDriver(own = {}) {
  const [driver, stranger] = [await server.driver(), await server.driver({ visibility: 'hidden' })];
  const app = await appOf(server, driver, { at: STOP, ...own });
  await soon(() => expect(app.held().me.located).toBe(true));
  async function listed() {
    await stranger.post('/me/location', STOP);
    return (await stranger.get('/nearby')).body.drivers.some(({ id }) => id === driver.id);
  }
  return { driver, app, listed };
}

async function driveTo(app, at) {
  app.device.at = at;
  server.advance(REPORT_INTERVAL);
  await app.reporter.check();
  await app.quiet();
}

test.each([true, false])(
  'signing in at home withdraws the point of a sign-out without a signal (key store: %s)',
  async (sealed) => {
    const { app, listed } = await foundDriver();
    app.device.vault.sealed = sealed;
    await app.sensor.addPrivatePlace('Home', HOME);
    await app.recover();
    await app.gate.leave(app.session);
    expect(await listed()).toBe(true);
    app.device.at = HOME;
    await app.signIn();
    await reads(app, 'unlocated');
    expect([await listed(), pointsOf(app).length]).toEqual([false, 1]);
  },
);

test('a phone that refuses location withdraws once, and then says that another device has located the driver', async () => {
  const { driver, app, listed } = await foundDriver();
  const other = await appOf(server, driver, { at: HOME, access: 'denied' });
  await reads(app, 'unlocated');
  expect(await listed()).toBe(false);
  await driveTo(app, STOP);
  await reads(other, 'elsewhere');
  await driveTo(other, HOME);
  expect(await listed()).toBe(true);
});

test("a new phone sends nothing until it has the account's private places, which pauses no other device", async () => {
  const { driver, app } = await foundDriver();
  await app.sensor.addPrivatePlace('Home', HOME);
  await app.intents.ask('changeVisibility', { wideBlur: true });
  await app.recover();
  const other = await appOf(server, driver, { at: HOME });
  await driveTo(other, STOP);
  expect([pointsOf(other), other.status().standing]).toEqual([[], 'lacking']);
  await other.sensor.addPrivatePlace('Home', HOME, true);
  for (const device of [other, app]) await driveTo(device, STOP);
  expect([pointsOf(other), app.status().standing]).toEqual([[snapToGrid(STOP, SQUARE_KM.wide)], 'located']);

  await other.sensor.addPrivatePlace('Yard', YARD);
  await other.recover();
  await driveTo(app, YARD);
  expect(app.status().standing).toBe('lacking');
  await app.safeguards.goWithout();
  await driveTo(app, STOP);
  expect(app.status().standing).toBe('located');
});

test('a new place on a new phone does not stand in for the one that it lacks', async () => {
  const { driver, app } = await foundDriver();
  await app.sensor.addPrivatePlace('Home', HOME);
  await app.recover();
  const other = await appOf(server, driver, { at: YARD });
  await other.sensor.addPrivatePlace('Yard');
  await other.recover();
  await driveTo(other, HOME);
  await driveTo(app, YARD);
  expect([pointsOf(other), other.status().standing, app.status().standing]).toEqual([[], 'lacking', 'lacking']);
});

test('a key store that has lost its key sends nothing from home', async () => {
  const { app, driver } = await foundDriver();
  await app.sensor.addPrivatePlace('Home', HOME);
  await app.recover();
  delete app.device.secrets[`safeguards.${driver.id}`];
  await driveTo(app, HOME);
  expect([pointsOf(app).length, app.status().standing]).toEqual([1, 'lacking']);
});

test("a timer runs on the server's clock, outlasts a change of mode, and is not ended by the phone's clock", async () => {
  const { app, listed } = await foundDriver({ clockAheadMs: HOUR });
  void hideIn(app, 120);
  await app.intents.ask('changeVisibility', { visibility: 'radius' });
  app.link.cut();
  app.device.clockAheadMs = 9 * HOUR;
  server.advance(2 * HOUR - 1);
  expect([app.status().is, await listed()]).toEqual(['visible', true]);
  server.advance(1);
  expect([app.status().is, await listed()]).toEqual(['hidden', false]);
});

test.each([{ visibility: 'hidden' }, { radiusKm: 3 }])(
  '%o on a failing link reads as still visible, and goes by itself',
  async (change) => {
    const { app, driver } = await foundDriver();
    app.link.cut();
    void app.intents.ask('changeVisibility', change);
    await reads(app, 'stillVisible');
    await app.restart();
    await app.recover();
    expect((await driver.get('/me')).body).toMatchObject(change);
  },
);

test('a timer that may have been taken off does not read as hidden at its end', async () => {
  const { app, listed } = await foundDriver();
  await hideIn(app, 120);
  app.link.once(/^PUT/, 'loseAnswer', true);
  void app.intents.ask('changeVisibility', { visibleForMin: null });
  await app.inDoubt();
  server.advance(3 * HOUR);
  expect([app.status().is, await listed()]).toEqual(['checking', true]);
});

test('a narrower mode that waited for a signal does not show a driver who has been hidden since', async () => {
  const { app, driver, listed } = await foundDriver();
  app.link.cut();
  void app.intents.ask('changeVisibility', { visibility: 'radius' });
  await app.inDoubt();
  await driver.put('/me', { visibility: 'hidden' });
  await app.recover();
  expect([app.status().is, await listed()]).toEqual(['hidden', false]);
});

test('the status follows another device, though no request gets through', async () => {
  const { app, driver } = await foundDriver();
  app.link.fate = () => 'loseRequest';
  await driver.put('/me', { visibility: 'hidden' });
  await reads(app, 'hidden');
  await driver.put('/me', { visibility: 'all' });
  await reads(app, 'visible');
});

test.each([1, 2, 3])(
  'two devices never claim more privacy than the server gives (seed %i)',
  async (seed) => {
    const [pick, pickFate] = [picker(seed), picker(-seed)];
    const { driver, app: first, listed } = await foundDriver();
    const apps = [first, await appOf(server, driver, { at: STOP })];
    apps[1].device.vault.sealed = false;
    const fates = [...Array(6).fill(undefined), 'loseRequest', 'loseAnswer', 'unavailable', 'late'];
    const privatePlaces = [];
    let [claims, points] = [0, 0];

    for (let steps = 0; steps < 120; steps++) {
      const app = pick(apps);
      app.link.fate = (line) => (line.startsWith('GET') ? undefined : pickFate(fates));
      const change = (body) => void app.intents.ask('changeVisibility', body);
      const mend = () => app.link.down && app.recover();
      const drive = () => {
        const errorKm = pick([0.01, 0.01, 5]);
        Object.assign(app.device, {
          errorKm,
          at: travel(pick([STOP, NEXT_STOP, HOME, YARD]), errorKm, pick([0, 90, 200])),
        });
        server.advance(REPORT_INTERVAL);
        void app.reporter.check();
      };
      await pick([
        drive,
        drive,
        drive,
        mend,
        mend,
        () => change({ visibility: pick(['hidden', 'radius', 'all', 'all']) }),
        () => change(pick([{ visibility: 'all' }, { hideOnDeparture: true }, { wideBlur: true }, { wideBlur: false }])),
        () => void hideIn(app, 20),
        () => (app.device.clockAheadMs = pick([-HOUR, 0, HOUR, 30 * HOUR])),
        () => app.device.comeToFront((app.device.access = pick(['granted', 'granted', 'granted', 'denied']))),
        () => app.link.cut(),
        () => app.link.deliverLate(),
        () => app.restart().then(() => app.link.down || app.recover()),
        () =>
          app.gate
            .leave(app.session)
            .then(() => ((app.link.down = false), app.signIn()))
            .then(app.recover),
        async () => {
          // A place counts once the server has heard of it.
          await app.recover();
          const place = pick([HOME, YARD]);
          await app.sensor.addPrivatePlace('Place', place, privatePlaces.includes(place));
          await app.recover();
          for (const { link } of apps) link.requests.length = 0;
          privatePlaces.push(place);
        },
      ])();
      await app.quiet();

      // A push takes a moment.
      await soon(async () => {
        const isListed = await listed();
        const claiming = apps.filter((one) => one.isConnected() && nobodyCanFind(one.status()));
        expect(claiming.length > 0 && isListed).toBe(false);
        claims += claiming.length;
      });
      for (const one of apps) {
        for (const point of pointsOf(one))
          expect(privatePlaces.filter((place) => haversineKm(point, place) < 9)).toEqual([]);
        points += pointsOf(one).length;
        one.link.requests.length = 0;
      }
    }
    expect(Math.min(claims, points, privatePlaces.length)).toBeGreaterThan(0);
  },
  180_000,
);
