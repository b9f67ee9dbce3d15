require('react-native-gesture-handler/jestSetup');

process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:1';

// Node has these and Hermes does not, so code that needs one must fail here too.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;

jest.mock('axios', () => {
  const axios = jest.requireActual('../../node_modules/axios/dist/node/axios.cjs');
  axios.defaults.adapter = require('./fake-server').fakeAdapter(axios.AxiosError);
  return axios;
});
jest.mock('socket.io-client', () => ({ io: require('./fake-server').fakeSocket }));
beforeEach(() => void require('./fake-server').fakeServer.reset());

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-notifications', () => require('./activities').fakeNotifications());
jest.mock('expo-secure-store', () => {
  const held = new Map();
  return {
    getItemAsync: async (key) => held.get(key) ?? null,
    setItemAsync: async (key, value) => void held.set(key, value),
    deleteItemAsync: async (key) => void held.delete(key),
  };
});
jest.mock('react-native-webrtc', () => ({
  RTCView: 'RTCView',
  RTCPeerConnection: jest.fn(),
  MediaStream: jest.fn(),
  mediaDevices: { getUserMedia: jest.fn() },
  permissions: { query: jest.fn(), request: jest.fn() },
}));
jest.mock('react-native-incall-manager', () => {
  const real = jest.requireActual('react-native-incall-manager').default;
  const methods = Object.getOwnPropertyNames(Object.getPrototypeOf(real));
  return { __esModule: true, default: Object.fromEntries(methods.map((name) => [name, jest.fn()])) };
});
jest.mock('react-native-nitro-google-signin', () => ({
  ...jest.requireActual('../../node_modules/react-native-nitro-google-signin/src/types'),
  GoogleSignInButton: 'GoogleSignInButton',
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

require('../src/locales');

// These load every view that React Native has, which a test that draws nothing does not need.
if (expect.getState().testPath.endsWith('.tsx')) {
  require('./styles');
  require('./layout');
}
