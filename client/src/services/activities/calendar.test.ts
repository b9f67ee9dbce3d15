import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { Platform } from 'react-native';
import { eventOf } from '@/utils/activity-event';
import { measuresIn } from '@/utils/units';
import { denverDinner } from '../../../testing/activities';
import { addToCalendar } from './calendar';

jest.mock('expo-calendar', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

test('only an iPhone before iOS 17 is asked for a permission, and a refusal says what to do', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('16.7');
  const outcome = await addToCalendar(eventOf(denverDinner, measuresIn('km')), 0).catch(({ message }) => message);
  const calls = [requestCalendarPermissionsAsync, createEventInCalendarAsync].map(({ mock }) => mock.calls.length);
  expect([outcome, calls]).toEqual(
    Platform.OS === 'ios' ? [expect.stringMatching(/Settings/), [1, 0]] : [undefined, [0, 1]],
  );
});
