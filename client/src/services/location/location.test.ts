import { haversineKm, MINUTE, SECOND, snapToGrid, SQUARE_KM, travel } from '@tds/contract';

const SPOT = { lat: 41.6187341, lng: -90.7812957 };
const CENTRE = snapToGrid(SPOT, SQUARE_KM.usual);

/** What lies outside the app, and so survives a restart. */
let mockPhone;

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => ({ granted: mockPhone.granted, android: { accuracy: 'coarse' } }),
  hasServicesEnabledAsync: async () => mockPhone.servicesOn,
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: () =>
    new Promise(
      (resolve) => mockPhone.at && resolve({ coords: { latitude: mockPhone.at.lat, longitude: mockPhone.at.lng } }),
    ),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: () => String(Date.now()),
  getRandomValues: (array) => array.fill(0.36 * 2 ** 32),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockPhone.storage[key] ?? null,
  setItem: async (key, value) => void (mockPhone.storage[key] = value),
  multiRemove: async (keys) => keys.forEach((key) => delete mockPhone.storage[key]),
}));
jest.mock('../vault', () => ({
  vault: {
    get: async (key) => (mockPhone.vaultLocked ? Promise.reject(new Error('Locked')) : (mockPhone.vault[key] ?? null)),
    set: async (key, value) => void (mockPhone.vault[key] = value),
    remove: async (key) => void delete mockPhone.vault[key],
  },
}));
jest.mock('../api', () => {
  const actual = jest.requireActual('../api');
  async function send(request) {
    if (mockPhone.offline) throw new actual.ApiError({ code: 'offline', message: 'No connection' });
    mockPhone.requests.push(request);
  }
  return { ...actual, api: { reportLocation: ({ body }) => send(body), withdrawLocation: () => send('withdrawal') } };
});

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** A fresh process on the same phone. */
async function launch(accountId = 'ann') {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.resetModules();
  const appState = { currentState: 'active', addEventListener: () => ({ remove: jest.fn() }) };
  jest.doMock('react-native/Libraries/AppState/AppState', () => ({ __esModule: true, default: appState }));
  const { beginSession, endSession } = jest.requireActual('../session');
  const { queryClient, rememberMe, KEEP_OFFLINE } = jest.requireActual('../queries');
  const location = jest.requireActual('./index');
  await beginSession('token');
  queryClient.setQueryDefaults(['me'], KEEP_OFFLINE);
  rememberMe({ id: accountId });
  location.startReporting();
  await pass(0);
  return { ...location, appState, endSession, status: () => location.locationStatus.getState() };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-05T12:00:00Z') });
  mockPhone = { at: SPOT, granted: true, servicesOn: true, storage: {}, vault: {}, requests: [] };
});

test('sends the centre of the square, and keeps the exact position nowhere', async () => {
  const app = await launch();
  expect(mockPhone.requests).toEqual([CENTRE]);
  expect(await app.blurredPoint()).toEqual(CENTRE);
  await app.addPrivatePlace('Home');
  expect(JSON.stringify([mockPhone.storage, mockPhone.vault])).not.toMatch(/41\.6187|90\.7812/);
});

test('sends at most every 5 minutes, across restarts too', async () => {
  await launch();
  await pass(2 * MINUTE);
  await (await launch()).syncLocation();
  await pass(3 * MINUTE - 1);
  expect(mockPhone.requests).toHaveLength(1);
  await pass(1);
  expect(mockPhone.requests).toHaveLength(2);
});

test('sends nothing from the background', async () => {
  const app = await launch();
  app.appState.currentState = 'background';
  await pass(30 * MINUTE);
  expect(mockPhone.requests).toHaveLength(1);
});

test('keeps its point just over an edge, across a restart, and moves on further out', async () => {
  await launch();
  mockPhone.at = travel(CENTRE, 0.3, 0);
  await launch();
  await pass(5 * MINUTE);
  mockPhone.at = travel(CENTRE, 0.6, 0);
  await pass(5 * MINUTE);
  expect(mockPhone.requests).toEqual([CENTRE, CENTRE, snapToGrid(mockPhone.at, SQUARE_KM.usual)]);
});

test.each(['granted', 'servicesOn'])('withdraws its point once when %s turns false', async (setting) => {
  const app = await launch();
  mockPhone[setting] = false;
  await pass(20 * MINUTE);
  expect(mockPhone.requests).toEqual([CENTRE, 'withdrawal']);
  expect(app.status().standing).toBe('denied');
  expect(await app.blurredPoint()).toBeNull();
});

test('owns up to a withdrawal that did not arrive, and repeats it after a restart', async () => {
  const app = await launch();
  Object.assign(mockPhone, { granted: false, offline: true });
  await app.syncLocation();
  expect(app.status().failed).toBe('withdrawal');
  mockPhone.offline = false;
  expect((await launch()).status().failed).toBeNull();
  expect(mockPhone.requests).toEqual([CENTRE, 'withdrawal']);
});

test('tries a point again at the next check when there was no signal', async () => {
  mockPhone.offline = true;
  expect((await launch()).status().failed).toBe('report');
  mockPhone.offline = false;
  await pass(MINUTE);
  expect(mockPhone.requests).toEqual([CENTRE]);
});

test('gives up on a position that never comes', async () => {
  mockPhone.at = null;
  const app = await launch();
  await pass(15 * SECOND);
  expect(app.status().standing).toBe('unavailable');
});

test('wide blur withdraws the finer point at once, and outlives a sign-out', async () => {
  const app = await launch();
  await app.changeSafeguards(() => ({ wideBlur: true }));
  await app.syncLocation();
  expect(mockPhone.requests).toEqual([CENTRE, 'withdrawal']);
  await pass(5 * MINUTE);
  await app.endSession();
  await launch();
  const wide = snapToGrid(SPOT, SQUARE_KM.wide);
  expect(mockPhone.requests.slice(2)).toEqual([wide, wide]);
});

test('after a withdrawal, the next point does not wait for the next check', async () => {
  await launch();
  await pass(30 * SECOND);
  const app = await launch();
  await app.changeSafeguards(() => ({ wideBlur: true }));
  await app.syncLocation();
  await pass(5 * MINUTE - 30 * SECOND - 1);
  expect(mockPhone.requests).toEqual([CENTRE, 'withdrawal']);
  await pass(1);
  expect(mockPhone.requests).toEqual([CENTRE, 'withdrawal', snapToGrid(SPOT, SQUARE_KM.wide)]);
});

test('is silent inside a private place, and reports again outside', async () => {
  const app = await launch();
  expect(await app.addPrivatePlace('Home')).toBe('added');
  expect(await app.addPrivatePlace('Home again')).toBe('covered');
  const { places } = await app.readSafeguards();
  expect(haversineKm(places[0].centre, SPOT)).toBeCloseTo(1.8, 2);
  await pass(20 * MINUTE);
  expect(mockPhone.requests).toEqual([CENTRE, 'withdrawal']);
  expect(app.status().standing).toBe('private');
  expect(await app.blurredPoint()).toBeNull();
  mockPhone.at = travel(SPOT, 9, 90);
  await pass(MINUTE);
  expect(mockPhone.requests).toHaveLength(3);
});

test('a private place belongs to one account and outlives a sign-out', async () => {
  const app = await launch('ann');
  await app.addPrivatePlace('Home');
  await app.endSession();
  expect(JSON.stringify(mockPhone.storage)).not.toContain(String(CENTRE.lat));
  expect((await launch('ann')).status().standing).toBe('private');
  expect((await launch('bob')).status().standing).toBe('located');
});

test('sends nothing while the private places cannot be read', async () => {
  mockPhone.vaultLocked = true;
  await launch();
  await pass(10 * MINUTE);
  expect(mockPhone.requests).toEqual([]);
});

test('says what a pin would give away', async () => {
  const app = await launch();
  expect(await app.pinExposure(travel(SPOT, 0.19, 45))).toBe('near-me');
  expect(await app.pinExposure(travel(SPOT, 0.21, 45))).toBeNull();
  await app.addPrivatePlace('Home');
  mockPhone.granted = false;
  expect(await app.pinExposure(SPOT)).toBe('private-place');
});

test('a sample driver stays parked across a restart, with no permission', async () => {
  mockPhone.granted = false;
  (await launch()).parkAtSample(SPOT);
  await launch();
  expect(mockPhone.requests).toEqual([CENTRE]);
});
