import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { blankDraft } from '@/utils/activity-draft';
import { denverDinner } from '../../../testing/activities';
import { fakeServer } from '../../../testing/fake-server';
import { renderIn, signIn, tap } from '../../../testing/session';
import { ComposerSheet } from './ComposerSheet';

jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }));
jest.mock('expo-haptics', () => ({ notificationAsync: async () => undefined, NotificationFeedbackType: {} }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onPublished = jest.fn();

const PIN = { lat: 39.74, lng: -104.99 };
let app;

async function openComposer() {
  fakeServer.answers.reverse = { label: 'Denver, CO', timeZone: 'America/Denver', stop: null, road: null, town: null };
  app.composer.show(blankDraft('c1', PIN, Date.now()));
  renderIn(app, <ComposerSheet onPublished={onPublished} />);
  await screen.findByDisplayValue('Denver, CO');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-15T18:00:00Z') });
  app = await signIn();
});

test("the phone's time picker sets the clock at the pin", async () => {
  fakeServer.answers.publishActivity = denverDinner;
  await openComposer();
  await tap(screen.getByLabelText('Meal'));
  await tap(screen.getByLabelText('Tonight'));
  const choice = [{ type: 'set' } as never, new Date('2000-01-01T20:15:00Z')] as const;
  if (Platform.OS === 'ios') fireEvent(screen.getByLabelText('Time at the pin'), 'change', ...choice);
  else {
    await tap(screen.getByLabelText('7:00 PM'));
    act(() => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onChange?.(...choice));
  }
  expect(screen.getByText('Fri, Jan 15, 8:15 PM MST')).toBeTruthy();
  await tap(screen.getByLabelText('Publish'));
  await waitFor(() => expect(onPublished).toHaveBeenCalledWith(denverDinner));
  expect(fakeServer.requestsTo('publishActivity')).toMatchObject([
    { body: { startAt: '2027-01-15T20:15', clientId: 'c1' } },
  ]);
  expect(app.composer.drafts.getState().draft).toBeNull();
});

test('a pin in a private place is warned of', async () => {
  await app.sensor.addPrivatePlace('Home', PIN);
  await openComposer();
  expect(await screen.findByText(/inside one of your private places/)).toBeTruthy();
});
