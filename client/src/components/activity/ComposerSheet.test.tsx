import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { drafts, setDraft } from '@/services/activity-draft';
import { api } from '@/services/api';
import { pinExposure } from '@/services/location';
import { queryClient } from '@/services/queries';
import { blankDraft } from '@/utils/activity-draft';
import { denverDinner } from '../../../testing/activities';
import { ComposerSheet } from './ComposerSheet';

jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }));
jest.mock('expo-haptics', () => ({ notificationAsync: async () => undefined, NotificationFeedbackType: {} }));
jest.mock('@/services/location', () => ({ pinExposure: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const published = { ...denverDinner, host: null, participants: [] };
const onPublished = jest.fn();

async function openComposer(exposure: 'private-place' | null = null) {
  jest.mocked(pinExposure).mockResolvedValue(exposure);
  jest.spyOn(api, 'reverse').mockResolvedValue({ label: 'Denver, CO', timeZone: 'America/Denver' });
  jest.spyOn(api, 'myActivities').mockResolvedValue({ activities: [] });
  await drafts.loaded;
  setDraft(blankDraft('c1', { lat: 39.74, lng: -104.99 }, Date.now()));
  render(
    <QueryClientProvider client={queryClient}>
      <ComposerSheet onPublished={onPublished} />
    </QueryClientProvider>,
  );
  await screen.findByDisplayValue('Denver, CO');
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-15T18:00:00Z') }));
afterEach(() => queryClient.clear());

test("the phone's time picker sets the clock at the pin", async () => {
  const publish = jest.spyOn(api, 'publishActivity').mockResolvedValue(published);
  await openComposer();
  fireEvent.press(screen.getByLabelText('Meal'));
  fireEvent.press(screen.getByLabelText('Tonight'));
  const choice = [{ type: 'set' } as never, new Date('2000-01-01T20:15:00Z')] as const;
  if (Platform.OS === 'ios') fireEvent(screen.getByLabelText('Time at the pin'), 'change', ...choice);
  else {
    fireEvent.press(screen.getByLabelText('7:00 PM'));
    act(() => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onChange?.(...choice));
  }
  expect(screen.getByText('Fri, Jan 15, 8:15 PM MST')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Publish'));
  await waitFor(() => expect(onPublished).toHaveBeenCalledWith(published));
  expect(publish).toHaveBeenCalledWith({
    body: expect.objectContaining({ startAt: '2027-01-15T20:15', clientId: 'c1' }),
  });
  expect(drafts.getState().draft).toBeNull();
});

test('a pin in a private place is warned of', async () => {
  await openComposer('private-place');
  expect(await screen.findByText(/inside one of your private places/)).toBeTruthy();
});
