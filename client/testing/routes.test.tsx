import { readdirSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DAY, FONTS } from '@/constants/theme';
import { thisDevice } from '@/services/device/this-device';
import { ANSWERS, REPLICA } from './answers';
import { fakeServer, ME } from './fake-server';
import { launch, tap } from './session';

// Every screen as a phone draws it, without a signal and with fixed answers. The browser tests use a real server.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measure(700),
    measureFirstChildLayout: measure(700),
    measureItemLayout: measure(80),
  };
});
jest.mock('react-native-maps', () => require('./maps-mock'));
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: true }),
}));

// The router's test library puts Reanimated's own mock in place, which lacks this hook.
require('react-native-reanimated/mock').useReducedMotion = () => true;

async function open(path, account, online) {
  await AsyncStorage.clear();
  const { gate } = await launch(thisDevice);
  fakeServer.online = false;
  const user = { ...ME, role: 'moderator', ...account };
  if (account) {
    await gate.enter({ token: 'token', user, parkedAt: online ? { lat: 39.74, lng: -104.99 } : undefined });
    const { onboarding, close } = gate.state.getState().session;
    onboarding.setState({ locationStepDue: path === '/onboarding/location' });
    await onboarding.saved();
    await close();
  }
  fakeServer.online = online;
  Object.assign(fakeServer.answers, ANSWERS);
  Object.assign(fakeServer.replica, REPLICA, { me: user });
  renderRouter('./src/app', { initialUrl: path });
}

const find = async (text) => (await screen.findAllByText(text, {}, { timeout: 5000 }))[0];

const OFFLINE = [
  ['/auth/welcome', 'Email me a sign-in link', null],
  ['/auth/link', /link/i, null],
  ['/onboarding/profile', 'Display name', { profileComplete: false }],
  ['/onboarding/location', 'Continue', {}],
  ['/suspended', 'Sign out', { status: 'suspended' }],
  ['/', 'Hide me', {}],
  ['/activities', 'Create', {}],
  ['/chats', 'Retry', {}],
  ['/friends', 'Retry', {}],
  ['/activity/one', 'Retry', {}],
  ['/activity/mine', 'Retry', {}],
  ['/driver/one', 'Retry', {}],
  ['/chat/one', 'Retry', {}],
  ['/notices', 'Retry', {}],
  ['/settings', 'Moderation queue', {}],
  ['/edit-profile', 'Display name', {}],
  ['/visibility', 'Who can find me', {}],
  ['/blocked', 'Retry', {}],
  ['/moderation', 'Retry', {}],
  ['/delete-account', /DELETE/, {}],
  ['/help', 'Meeting a stranger', null],
  ['/closed-chats', 'Retry', {}],
  ['/link', /link/i, null],
  ['/run', 'Plan a run', {}],
  ['/private-place', /private place/i, {}],
  ['/nowhere', 'There is nothing at this address', {}],
];

test('every route file is in the list', () => {
  const paths = readdirSync('src/app', { recursive: true })
    .filter((file) => /(?<!_layout)\.tsx$/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\/|(index)?\.tsx/g, '').replace('[id]', 'one')}`);
  expect(OFFLINE.map(([path]) => path.replace('nowhere', '+not-found')).sort()).toEqual(paths.sort());
});

test.each(OFFLINE)('%s draws without a signal', async (path, text, account) => {
  await open(path, account, false);
  expect(await find(text)).toBeOnTheScreen();
  expect(screen).toHavePathname(path);
});

test.each([
  ['/', '≈ 12 km'],
  ['/chats', 'Row F'],
  ['/friends', 'Accept'],
  ['/activity/one', '1 going'],
  ['/activity/mine', 'Dinner'],
  ['/driver/one', 'Video call'],
  ['/chat/one', 'Any room?'],
  ['/notices', 'Missed call from Hank'],
  ['/blocked', 'Unblock'],
  ['/moderation', 'Sells fuel cards'],
])('%s draws what the server says', async (path, text) => {
  await open(path, {}, true);
  expect(await find(text)).toBeOnTheScreen();
});

test('a long-press on a message opens its report, which offers to block the writer', async () => {
  await open('/chat/one', {}, true);
  fireEvent(await find('Row F'), 'longPress');
  await tap(await find('Report'));
  await tap(await find('Also block Hank'));
  expect(screen.getByRole('switch')).toBeChecked();
  expect(await find(/They get no notice/)).toBeOnTheScreen();
});

test('classes give a phone the sizes, fonts and colours of the theme', async () => {
  await open('/auth/welcome', null, false);
  const name = 'Email me a sign-in link';
  expect(await find(name)).toHaveStyle({ fontFamily: FONTS.strong, fontSize: 18 });
  expect(screen.getByRole('button', { name })).toHaveStyle({
    minHeight: 56,
    backgroundColor: DAY.action.toLowerCase(),
  });
});
