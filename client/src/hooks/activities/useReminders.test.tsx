import { HOUR, MINUTE } from '@tds/contract';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useSessionIfAny } from '@/context/session';
import { denverDinner, notifier } from '../../../testing/activities';
import { testDevice } from '../../../testing/device';
import { fakeServer } from '../../../testing/fake-server';
import { renderIn, signIn } from '../../../testing/session';
import { useReminders } from './useReminders';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('expo-notifications', () => require('../../../testing/activities').fakeNotifications());

const START = Date.parse(denverDinner.startAt);
const dinner = { ...denverDinner, hosting: false };
const settle = () => act(() => jest.advanceTimersByTimeAsync(2000));
const minutesBefore = () =>
  [...notifier.set.values()].map(({ trigger }) => Math.round((START - trigger.date) / MINUTE));

function Reminding() {
  return useReminders();
}
function App() {
  return useSessionIfAny() && <Reminding />;
}

async function join(app) {
  fakeServer.answers.joinActivity = fakeServer.replica.activities.a1 = dinner;
  void app.intents.ask('join', { id: 'a1', title: 'Dinner' });
  await settle();
}

async function joined({ answer = 'granted', clockAheadMs = 0 } = {}) {
  jest.useFakeTimers({ now: START - 5 * HOUR });
  Object.assign(notifier, { status: 'undetermined', answer, prompts: 0, set: new Map() });
  const app = await signIn({}, testDevice({ clockAheadMs }));
  renderIn(app, <App />);
  await settle();
  expect(notifier.prompts).toBe(0);
  await join(app);
  return app;
}

async function hostChanges(fields) {
  fakeServer.replica.activities = fields ? { a1: { ...dinner, revision: 1, ...fields } } : {};
  fakeServer.push('activity:changed', { activityId: 'a1' });
  await settle();
}

test('the first join asks, and sets a reminder that names no time or place and opens the activity', async () => {
  await joined();
  const [request] = notifier.set.values();
  expect([notifier.prompts, minutesBefore()]).toEqual([1, [30]]);
  expect(request.content).toMatchObject({
    title: 'Coming up: Dinner',
    body: 'Open the app for the latest time and place.',
  });
  notifier.tap({ notification: { request } });
  expect(router.navigate).toHaveBeenCalledWith('/activity/a1');
});

test.each([
  ['a new time moves it', { startAt: new Date(START + 15 * MINUTE).toISOString() }, [15]],
  ['a cancellation drops it', { state: 'cancelled' }, []],
  ['a removal drops it', null, []],
])('%s', async (_, fields, left) => {
  await joined();
  await hostChanges(fields);
  expect(minutesBefore()).toEqual(left);
});

test('a phone whose clock is two hours ahead still reminds half an hour before', async () => {
  await joined({ clockAheadMs: 2 * HOUR });
  expect(minutesBefore()).toEqual([30 - 120]);
});

test('a driver who has said no is not asked again', async () => {
  await join(await joined({ answer: 'denied' }));
  expect([notifier.prompts, minutesBefore()]).toEqual([1, []]);
});

test('reminders outlive the app being closed, and not a sign-out', async () => {
  const app = await joined();
  screen.unmount();
  await settle();
  expect(minutesBefore()).toEqual([30]);
  renderIn(app, <App />);
  await act(() => app.gate.leave(app.session));
  await settle();
  expect(minutesBefore()).toEqual([]);
});
