import { createHash } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn as google } from 'react-native-nitro-google-signin';
import { redirectSystemPath } from '@/app/+native-intent';
import WelcomeRoute from '@/app/auth/welcome';
import { Scene } from '@/components/auth/Scene';
import { awaitedMail, keepAwaitedMail } from '@/services/accounts/awaited-mail';
import { ApiError } from '@/services/connection/api-error';
import { thisDevice } from '@/services/device/this-device';
import { vault } from '@/services/device/vault';
import { testDevice } from './device';
import { launch, renderIn } from './session';

// Apple's library is real down to its native module. The providers' sheets answer as the libraries' source says they do.
const mockAppleSheet = jest.fn();
jest.mock('../../node_modules/expo-apple-authentication/build/ExpoAppleAuthentication', () => ({
  __esModule: true,
  default: { requestAsync: (options) => mockAppleSheet(options) },
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

const OFFERED = { contactEmail: null, localMail: false, demo: false, appleSignIn: true, googleClientId: 'web-client' };
const OFFLINE = new ApiError({ code: 'offline', message: 'No connection' });
const onIphone = Platform.OS === 'ios';
const SLOW = { timeout: 20_000 };

const SHEETS = {
  Apple: {
    opened: mockAppleSheet,
    nonce: () => mockAppleSheet.mock.lastCall[0].nonce,
    proof: { provider: 'apple', idToken: 'id-token', authorizationCode: 'code' },
    cancel: () => mockAppleSheet.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' }),
    fail: () => mockAppleSheet.mockRejectedValueOnce({ code: 'ERR_REQUEST_UNKNOWN' }),
  },
  Google: {
    opened: google.presentExplicitSignIn,
    nonce: () => google.configure.mock.lastCall[0].nonce,
    proof: { provider: 'google', idToken: 'id-token' },
    cancel: () => google.presentExplicitSignIn.mockResolvedValueOnce({ type: 'cancelled', data: null }),
    fail: () => google.presentExplicitSignIn.mockResolvedValueOnce({ type: 'noSavedCredentialFound', data: null }),
  },
};

let app;
let api;
const queryClient = () => app.gate.state.getState().visit.queries.client;

const option = (name) => screen.getByLabelText(`Sign in with ${name}`);
const settled = () => waitFor(() => expect(queryClient().isFetching() + queryClient().isMutating()).toBe(0), SLOW);
const signedIn = () => waitFor(() => expect(app.gate.state.getState().session).toBeDefined(), SLOW);

async function openWelcome() {
  renderIn(app, <WelcomeRoute />);
  await settled();
}

async function tap(name) {
  await waitFor(() => expect(option(name)).toBeEnabled(), SLOW);
  await act(async () => fireEvent(option(name), name === 'Apple' ? 'buttonPress' : 'press'));
  await settled();
}

async function tapClosed(name, reason) {
  await act(async () => fireEvent.press(option(name)));
  expect(app.gate.state.getState().visit.feedback.shown.getState().toast.message).toContain(reason);
  expect(SHEETS[name].opened).not.toHaveBeenCalled();
}

beforeEach(async () => {
  await vault.remove('token');
  app = await launch(thisDevice);
  ({ api } = app.gate.state.getState().visit);
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
  api.serverInfo = jest.fn().mockResolvedValue(OFFERED);
  api.signIn = jest.fn().mockResolvedValue({ token: 'session', user: { id: 'me' } });
  mockAppleSheet.mockResolvedValue({ user: 'user', identityToken: 'id-token', authorizationCode: 'code' });
  google.presentExplicitSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });
  google.signOut.mockResolvedValue();
});

describe.each(onIphone ? ['Apple', 'Google'] : ['Google'])('%s', (name) => {
  const sheet = SHEETS[name];

  test('the provider gets the hash of the nonce that the server gets, and the session goes into the keychain', async () => {
    await openWelcome();
    await tap(name);
    await signedIn();
    const { body } = api.signIn.mock.lastCall[0];
    expect(body).toEqual({ ...sheet.proof, nonce: expect.any(String) });
    expect(sheet.nonce()).toBe(createHash('sha256').update(body.nonce).digest('hex'));
    expect(await vault.get('token')).toBe('session');
  });

  test('closing the sheet sends nothing and shows no error, and the next try works', async () => {
    sheet.cancel();
    await openWelcome();
    await tap(name);
    expect(sheet.opened).toHaveBeenCalledTimes(1);
    expect(api.signIn).not.toHaveBeenCalled();
    expect(screen.queryByText('Retry')).toBeNull();
    await tap(name);
    await signedIn();
  });

  test('a failure of the sheet is told in our own words', async () => {
    sheet.fail();
    await openWelcome();
    await tap(name);
    await screen.findByText(`${name} could not sign you in. Try again, or use your email`, {}, SLOW);
    expect(api.signIn).not.toHaveBeenCalled();
  });

  test.each([new ApiError({ code: 'id_token_invalid', message: 'We could not confirm that' }, 401), OFFLINE])(
    'after "%s", Retry asks for a new token with a new nonce',
    async (error) => {
      api.signIn.mockRejectedValueOnce(error);
      await openWelcome();
      await tap(name);
      await screen.findByText(error.message, {}, SLOW);
      expect(await vault.get('token')).toBeNull();
      fireEvent.press(screen.getByText('Retry'));
      await signedIn();
      expect(new Set(api.signIn.mock.calls.map(([{ body }]) => body.nonce)).size).toBe(2);
    },
  );
});

test("Google is asked for the server's client id, and its library keeps no account", async () => {
  await openWelcome();
  await tap('Google');
  expect(google.configure.mock.lastCall[0]).toMatchObject({ webClientId: 'web-client', iosClientId: 'ios-client' });
  expect(google.signOut).toHaveBeenCalled();
});

test('a tap on what the server does not offer says why, and opens no sheet', async () => {
  api.serverInfo.mockResolvedValue({ ...OFFERED, appleSignIn: false, googleClientId: null });
  await openWelcome();
  await tapClosed('Google', 'not set up on this server');
  await tapClosed('Apple', onIphone ? 'not set up on this server' : 'only in the iPhone app');
  expect(screen.getByLabelText('Email me a sign-in link')).toBeEnabled();
});

test('Apple needs an iPhone, and there Google needs a client id in the build', async () => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = '';
  await openWelcome();
  await waitFor(() => expect(option(onIphone ? 'Apple' : 'Google')).toBeEnabled(), SLOW);
  if (onIphone) await tapClosed('Google', 'not set up in this version of the app');
  else await tapClosed('Apple', 'only in the iPhone app');
});

test('without a network a banner offers Retry, which opens the options', async () => {
  api.serverInfo.mockRejectedValueOnce(OFFLINE);
  await openWelcome();
  await screen.findByText('No connection', {}, SLOW);
  await tapClosed('Google', 'Still waiting for the server');
  fireEvent.press(screen.getByText('Retry'));
  await tap('Google');
  await signedIn();
  expect(screen.queryByText('No connection')).toBeNull();
});

test.each([
  [14, 'ann@example.com'],
  [15, null],
])('%i minutes after a mail, the code is awaited for %s', async (minutes, email) => {
  const device = testDevice();
  await keepAwaitedMail(device, 'ann@example.com');
  device.clockAheadMs = minutes * 60_000;
  expect(await awaitedMail(device)).toBe(email);
  expect(JSON.stringify(device.stored).includes('ann@')).toBe(email !== null);
});

test.each([
  ['https://trucks.example/app/auth/link#token=abc', 'https://trucks.example/auth/link#token=abc'],
  ['https://trucks.example/app', 'https://trucks.example/'],
  ['/app/link#key=abc', '/link#key=abc'],
  ['https://app.example/apple', 'https://app.example/apple'],
  ['truckdriversocial://activity/app', 'truckdriversocial://activity/app'],
])('the link %s opens %s', (path, opened) => {
  expect(redirectSystemPath({ path })).toBe(opened);
});

test("the phone's SVG library reads the scene", () => {
  renderIn(
    app,
    <Scene width={390} height={556} top={47} stage={{ middle: 195, bottom: 556, width: 390, height: 290 }} />,
  );
  expect(JSON.stringify(screen.toJSON())).toMatch(/RNSVGLinearGradient.*RNSVGPath/);
});
