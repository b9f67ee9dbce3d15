import { MINUTE } from '@tds/contract';
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { useSessionIfAny } from '@/context/session';
import { testDevice } from '../../../testing/device';
import { ME } from '../../../testing/fake-server';
import { launch, renderIn } from '../../../testing/session';
import { useWaitingLink } from './useWaitingLink';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const followed = () => router.navigate.mock.calls.flat();
const holdsKey = (device) => JSON.stringify(device.stored).includes('s3cr-et');

function App() {
  return useWaitingLink(useSessionIfAny() ? 'ready' : 'signedOut');
}

async function openedBy(url) {
  jest.useFakeTimers();
  router.navigate.mockClear();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} });
  const app = await launch(testDevice());
  renderIn(app, <App />);
  await pass(100);
  async function signIn() {
    await act(() => app.gate.enter({ token: 'token', user: ME }));
    await pass(100);
  }
  return { ...app, signIn };
}

const LINK = 'https://example.com/app/link#key=s3cr-et';

test('a link is followed once after sign-in, and not for the next driver', async () => {
  const { device, gate, signIn } = await openedBy(`${LINK}.`);
  device.clockAheadMs = 59 * MINUTE;
  await signIn();
  await act(() => gate.leave(gate.state.getState().session));
  await pass(100);
  await signIn();
  expect([followed(), holdsKey(device)]).toEqual([['/link#key=s3cr-et'], false]);
});

test.each([61, -5])('with the clock moved by %d minutes, the key is dropped', async (minutes) => {
  const { device, signIn } = await openedBy(LINK);
  expect(holdsKey(device)).toBe(true);
  device.clockAheadMs = minutes * MINUTE;
  await signIn();
  expect([followed(), holdsKey(device)]).toEqual([[], false]);
});

test('a key leaves the device after an hour on the Welcome screen', async () => {
  const { device } = await openedBy(LINK);
  await pass(61 * MINUTE);
  expect(holdsKey(device)).toBe(false);
});

test('a tab in the background leaves the link to the one in front', async () => {
  const { device, signIn } = await openedBy(LINK);
  device.foreground = false;
  await signIn();
  expect([followed(), holdsKey(device)]).toEqual([[], true]);
});

test('a sign-in link is not kept', async () => {
  expect(holdsKey((await openedBy('https://example.com/app/auth/link#token=s3cr-et')).device)).toBe(false);
});
