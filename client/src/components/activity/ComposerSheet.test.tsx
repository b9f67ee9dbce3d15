import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { MINUTE, travel } from '@tds/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { denverDinner } from '../../../testing/activities';
import { fakeServer, refusal } from '../../../testing/fake-server';
import { renderIn, signIn, tap } from '../../../testing/session';
import { ComposerSheet } from './ComposerSheet';

jest.mock('expo-router', () => ({ useFocusEffect: (effect) => require('react').useEffect(effect, [effect]) }));
jest.mock('expo-haptics', () => ({ notificationAsync: async () => undefined, NotificationFeedbackType: {} }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onPublished = jest.fn();

const PIN = { lat: 39.74, lng: -104.99 };
let app;

const press = (name) => tap(screen.getByLabelText(name));
const sent = () => fakeServer.requestsTo('publishActivity', 'editActivity').map(({ body }) => body);

async function openComposer(start = () => app.composer.startAt(PIN)) {
  await start();
  renderIn(app, <ComposerSheet onPublished={onPublished} />);
  await screen.findByText('Denver, CO');
}

async function pickTime(time) {
  const choice = [{ type: 'set' } as never, new Date(`2000-01-01T${time}Z`)] as const;
  if (Platform.OS === 'ios') return fireEvent(screen.getByLabelText('Time at the pin'), 'change', ...choice);
  await press(/^\d+:\d\d [AP]M$/);
  act(() => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onChange?.(...choice));
}

async function startAt(denverTime) {
  jest.useFakeTimers({ now: Date.parse(`${denverTime}-07:00`) });
  app = await signIn();
  Object.assign(fakeServer.answers, {
    reverse: { label: 'Denver, CO', timeZone: 'America/Denver', stop: null, road: null, town: null },
    publishActivity: denverDinner,
    shareActivity: { url: 'https://example.com/app/link#key=k', key: 'k' },
  });
}

beforeEach(() => startAt('2027-01-15T11:00'));

test.each([
  ['11:00', '20:15', '2027-01-15T20:15', 'Fri, Jan 15, 8:15 PM MST'],
  ['11:00', '00:30', '2027-01-16T00:30', 'Sat, Jan 16, 12:30 AM MST'],
  ['23:10', '23:30', '2027-01-15T23:30', 'Fri, Jan 15, 11:30 PM MST'],
])("at %s, Tonight and %s in the phone's time picker is %s", async (present, time, clock, summary) => {
  await startAt(`2027-01-15T${present}`);
  await openComposer();
  await press('Meal');
  await press('Tonight');
  await press(/Change the time/);
  await pickTime(time);
  expect(screen.getByText(summary)).toBeTruthy();
  await press('Publish');
  await waitFor(() => expect(sent()).toMatchObject([{ startAt: clock }]));
});

test('the night the clocks go back offers both times', async () => {
  await startAt('2027-11-06T11:00');
  await openComposer();
  for (const name of ['Games', 'Tonight', 'Tonight']) await press(name);
  await pickTime('01:30');
  expect(screen.getByLabelText('First 1:30 AM MDT')).toBeTruthy();
  await press('Second 1:30 AM MST');
  await press('Publish');
  await waitFor(() => expect(sent()).toMatchObject([{ startAt: '2027-11-07T08:30:00.000Z' }]));
});

test('publishing offers to share, and the next draft starts with the same audience', async () => {
  await openComposer();
  await press('Meal');
  await press('Ask to join');
  expect(screen.getByText('Strangers see this spot, but not who is there.')).toBeTruthy();
  await press('Publish');
  expect(await screen.findByLabelText('QR code of the link')).toBeTruthy();
  expect(onPublished).toHaveBeenLastCalledWith(denverDinner);
  expect([sent(), app.composer.drafts.getState().draft]).toMatchObject([[{ audience: 'ask' }], null]);
  await press('Close');
  await act(() => app.composer.startAt(PIN));
  expect(screen.getByLabelText('Ask to join')).toBeChecked();
});

test.each([
  ['1,900 km from the driver', /^Start now, ≈ 1[89]\d\d km away/, 1900, 0],
  ['that was chosen six minutes ago', /^Still starting now/, 0.5, 6],
])('"Now" %s is a question', async (_, question, km, minutes) => {
  app.device.at = travel(PIN, km, 90);
  await openComposer();
  await press('Meal');
  await act(() => jest.advanceTimersByTimeAsync(minutes * MINUTE));
  for (const yes of [false, true]) {
    await press('Publish');
    const asked = app.feedback.shown.getState().question;
    expect([asked.title, sent()]).toEqual([expect.stringMatching(question), []]);
    await act(async () => asked.answer(yes));
  }
  await waitFor(() => expect(sent()).toMatchObject([{ startAt: 'now' }]));
});

test('a refusal shows although a question has changed the start', async () => {
  fakeServer.answers.publishActivity = refusal('too_many_activities');
  await openComposer();
  await press('Meal');
  await act(() => jest.advanceTimersByTimeAsync(6 * MINUTE));
  await press('Publish');
  await act(async () => app.feedback.shown.getState().question.answer(true));
  expect(await screen.findByText(/Cancel one first/)).toBeTruthy();
});

test("in Edit, Now and then Pick gives the activity's own time", async () => {
  await startAt('2027-01-10T11:00');
  await openComposer(() => app.composer.startFrom(denverDinner, 'edit'));
  await press('Now');
  await press('Pick');
  expect(screen.getByText('Fri, Jan 15, 7:00 PM MST')).toBeTruthy();
});

test('Publish leads to a field that is too long, where its error is', async () => {
  await openComposer();
  await press('Meal');
  act(() => app.composer.change({ placeLabel: 'x'.repeat(101) }));
  await press('Publish');
  expect(screen.getByLabelText('Place name').props.autoFocus).toBe(true);
  expect(screen.getByText('Use at most 100 characters')).toBeTruthy();
  expect(sent()).toEqual([]);
});

test('a pin at the own dot is in no request before Publish', async () => {
  await app.composer.startAt(PIN, { fromDot: true });
  renderIn(app, <ComposerSheet onPublished={onPublished} />);
  for (const name of ['Meal', 'Pick', 'Done', 'Details']) await press(name);
  expect(JSON.stringify(fakeServer.requests)).not.toContain('39.74');
  await press('Publish');
  await waitFor(() => expect(sent()).toMatchObject([PIN]));
});

test('a pin in a private place is warned of', async () => {
  await app.sensor.addPrivatePlace('Home', PIN);
  await openComposer();
  expect(await screen.findByText(/inside one of your private places/)).toBeTruthy();
});

test('the form, with Publish, ends above the keyboard', async () => {
  await openComposer();
  const room = screen.getByTestId('composer-room');
  const layout = { x: 0, y: 0, width: 360, height: 640 };
  await act(async () => fireEvent(room, 'layout', { persist() {}, nativeEvent: { layout } }));
  for (const [change, paddingBottom] of [
    ['Show', 280],
    ['Hide', 0],
  ]) {
    await act(async () => {
      for (const tense of ['Will', 'Did'])
        DeviceEventEmitter.emit(`keyboard${tense}${change}`, { endCoordinates: { screenY: 360 } });
    });
    expect(room).toHaveStyle({ paddingBottom });
  }
  expect(room).toContainElement(screen.getByLabelText('Publish'));
});

test("Android's Back leaves Details, and then the form, and loses nothing", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openComposer();
  await press('Details');
  fireEvent.changeText(screen.getByLabelText('How to find us'), 'Back row');
  if (Platform.OS === 'ios') return expect(listen).not.toHaveBeenCalled();
  for (const next of ['Details', 'Open draft']) {
    act(() => void listen.mock.lastCall[1]());
    expect(screen.getByLabelText(next)).toBeTruthy();
  }
  expect(app.composer.drafts.getState().draft.meetingNote).toBe('Back row');
});
