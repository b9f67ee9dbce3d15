import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter, screen } from 'expo-router/testing-library';
import { preferences } from '@/services/preferences';
import { queryClient, rememberMe } from '@/services/queries';
import { vault } from '@/services/vault';

// Every screen as a phone draws it without a signal. The browser tests cover them with a server.
jest.mock('react-native-maps', () => require('./maps-mock'));
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));
jest.mock('socket.io-client', () => ({
  io: () => {
    const socket = { io: { opts: {} }, on: () => socket, off: () => socket, connect() {}, disconnect() {} };
    return socket;
  },
}));
jest.mock('axios', () => {
  const axios = jest.requireActual('../../node_modules/axios/dist/node/axios.cjs');
  axios.defaults.adapter = () => Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK'));
  return axios;
});
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: true }),
}));

// The router's test library puts Reanimated's own mock in place, which lacks this hook.
require('react-native-reanimated/mock').useReducedMotion = () => true;

const ME = {
  id: 'me',
  email: 'rosa@example.com',
  displayName: 'Rosa',
  photoUrl: null,
  bio: '',
  interests: ['coffee'],
  truckType: null,
  visibility: 'all',
  radiusKm: 25,
  visibleUntil: null,
  role: 'moderator',
  status: 'active',
  profileComplete: true,
  createdAt: '2027-01-06T12:00:00.000Z',
};

afterEach(() => queryClient.clear());

test.each([
  ['/auth/welcome', 'Email me a sign-in link', null],
  ['/auth/link', 'Ready to sign in', null],
  ['/onboarding/profile', 'Display name', { profileComplete: false }],
  ['/onboarding/location', 'Continue', {}],
  ['/suspended', 'Sign out', { status: 'suspended' }],
  ['/', 'Hide me', {}],
  ['/activities', 'Activities', {}],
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
  ['/nowhere', 'There is nothing at this address', {}],
])('%s draws', async (path, text, account) => {
  await AsyncStorage.clear();
  await AsyncStorage.setItem('installed', 'yes');
  await (account ? vault.set('token', 'token') : vault.remove('token'));
  if (account) rememberMe({ ...ME, ...account });
  preferences.setState({ locationStepDue: path === '/onboarding/location' });
  renderRouter('./src/app', { initialUrl: path });
  expect((await screen.findAllByText(text, {}, { timeout: 5000 })).length).toBeGreaterThan(0);
  expect(screen).toHavePathname(path);
});
