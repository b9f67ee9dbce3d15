import { haversineKm, MINUTE, SECOND, snapToGrid, SQUARE_KM, travel } from '@tds/contract';
import fc from 'fast-check';
import { testDevice } from '../../../testing/device';
import { fakeServer, ME } from '../../../testing/fake-server';
import { launch, signIn } from '../../../testing/session';

const SPOT = { lat: 41.6187341, lng: -90.7812957 };
const CENTRE = snapToGrid(SPOT, SQUARE_KM.usual);

let phone;
let stop;

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const sent = () => fakeServer.requestsTo('reportLocation', 'withdrawLocation').map(({ body }) => body ?? 'withdrawal');

/** A fresh process on the same phone, signed in as `account` if one is given. */
async function start(account?) {
  stop?.();
  const app = await (account ? signIn(account, phone) : launch(phone));
  stop = app.reporter.run();
  await pass(0);
  return { ...app, status: app.reporter.state.getState };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-05T12:00:00Z') });
  phone = testDevice({ at: SPOT, random: () => 0.36 });
});
afterEach(() => stop());

test('sends the centre of the square, and keeps the exact position nowhere', async () => {
  const { sensor } = await start(ME);
  expect(sent()).toEqual([CENTRE]);
  expect(await sensor.blurredPoint()).toEqual(CENTRE);
  await sensor.addPrivatePlace('Home');
  expect(JSON.stringify([phone.stored, phone.secrets, fakeServer.requests])).not.toMatch(/41\.6187|90\.7812/);
});

test('sends every 5 minutes and no sooner, across restarts too', async () => {
  await start(ME);
  await pass(150 * SECOND);
  await (await start()).reporter.check();
  await pass(150 * SECOND - 1);
  expect(sent()).toHaveLength(1);
  await pass(1);
  expect(sent()).toHaveLength(2);
});

test('sends nothing from the background', async () => {
  await start(ME);
  phone.foreground = false;
  await pass(30 * MINUTE);
  expect(sent()).toHaveLength(1);
});

test('keeps its point just over an edge, across a restart, and moves on further out', async () => {
  await start(ME);
  phone.at = travel(CENTRE, 0.3, 0);
  await start();
  await pass(5 * MINUTE);
  phone.at = travel(CENTRE, 0.6, 0);
  await pass(5 * MINUTE);
  expect(sent()).toEqual([CENTRE, CENTRE, snapToGrid(phone.at, SQUARE_KM.usual)]);
});

test.each(['denied', 'off'])(
  'withdraws when location is %s, and again in the foreground, but not for a push',
  async (access) => {
    const app = await start(ME);
    phone.access = access;
    await pass(MINUTE);
    fakeServer.push('me:changed', { ...ME, revision: 9, located: true });
    await pass(20 * MINUTE);
    expect([sent(), app.status().standing, await app.sensor.blurredPoint()]).toEqual([
      [CENTRE, 'withdrawal'],
      access,
      null,
    ]);
    phone.comeToFront();
    await pass(0);
    expect(sent()).toEqual([CENTRE, 'withdrawal', 'withdrawal']);
  },
);

test('repeats a withdrawal that did not arrive after a restart, even once it has left the place', async () => {
  const app = await start(ME);
  fakeServer.setOnline(false);
  phone.access = 'denied';
  await app.reporter.check();
  await pass(0);
  Object.assign(phone, { access: 'granted', at: null });
  fakeServer.online = true;
  await start();
  expect(sent()).toEqual([CENTRE, 'withdrawal']);
});

test('a point that was not stored goes again within a minute', async () => {
  fakeServer.answers.reportLocation = () => Promise.reject(new Error('Lost'));
  const { status } = await start(ME);
  await pass(5 * SECOND);
  expect(status().behind).toBe(true);
  delete fakeServer.answers.reportLocation;
  await pass(MINUTE);
  expect([sent(), status().behind]).toEqual([[CENTRE, CENTRE], false]);
});

test("a new phone sends the wide square from the start, if that is the account's choice", async () => {
  await start({ wideBlur: true });
  expect(sent()).toEqual([snapToGrid(SPOT, SQUARE_KM.wide)]);
});

test('is silent inside a private place, and reports again outside', async () => {
  const { sensor, safeguards, status } = await start(ME);
  expect([await sensor.addPrivatePlace('Home'), await sensor.addPrivatePlace('Again')]).toEqual(['added', 'covered']);
  expect(haversineKm((await safeguards.read()).places[0].centre, SPOT)).toBeCloseTo(1.8, 2);
  await pass(20 * MINUTE);
  expect([sent(), status().standing, await sensor.blurredPoint()]).toEqual([[CENTRE, 'withdrawal'], 'private', null]);
  phone.at = travel(SPOT, 9, 90);
  await pass(MINUTE);
  expect(sent()).toHaveLength(3);
});

test('a fix that fails and comes back at home withdraws nothing again, which would fight another device', async () => {
  await (await start(ME)).sensor.addPrivatePlace('Home');
  for (const at of [SPOT, null, SPOT]) {
    phone.at = at;
    await pass(MINUTE);
  }
  expect(sent()).toEqual([CENTRE, 'withdrawal']);
});

test('at home, a fix is private however far off it is, and a rough one cannot make a place', async () => {
  const { sensor } = await start(ME);
  await sensor.addPrivatePlace('Home');
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const staysPrivate = fc.asyncProperty(share, share, share, async (size, off, bearing) => {
    Object.assign(phone, { errorKm: 10 * size, at: travel(SPOT, 10 * size * off, 360 * bearing) });
    expect(await sensor.read('fresh')).toBe('private');
  });
  await fc.assert(staysPrivate, { seed: 3 });
  Object.assign(phone, { errorKm: 5, at: travel(SPOT, 100, 0) });
  expect(await sensor.addPrivatePlace('Yard')).toBe('rough');
});

test('a private place belongs to one account and outlives a sign-out', async () => {
  const { sensor, gate, session } = await start({ id: 'ann' });
  await sensor.addPrivatePlace('Home');
  await gate.leave(session);
  expect(JSON.stringify(phone.stored)).not.toContain(String(CENTRE.lat));
  expect((await start({ id: 'ann' })).status().standing).toBe('private');
  expect((await start({ id: 'bob' })).status().standing).toBe('located');
});

test('sends nothing while the private places cannot be read', async () => {
  const { get } = phone.vault;
  phone.vault.get = (key) => (key === 'token' ? get(key) : Promise.reject(new Error('Locked')));
  await start(ME);
  await pass(10 * MINUTE);
  expect(sent()).toEqual([]);
});

test('says what a pin would give away', async () => {
  const { sensor } = await start(ME);
  expect(await sensor.pinExposure(travel(SPOT, 0.19, 45))).toBe('near-me');
  expect(await sensor.pinExposure(travel(SPOT, 0.21, 45))).toBeNull();
  await sensor.addPrivatePlace('Home');
  phone.access = 'denied';
  expect(await sensor.pinExposure(SPOT)).toBe('private-place');
});

test('a sample driver stays parked across a restart, with no permission', async () => {
  phone.access = 'denied';
  (await signIn(ME, phone)).sensor.parkAtSample(SPOT);
  await pass(0);
  await start();
  expect(sent()).toEqual([CENTRE]);
});
