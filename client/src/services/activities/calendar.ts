import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { Platform } from 'react-native';
import { i18next } from '@/locales';
import { REMINDER_MIN, type CalendarEvent } from '@/utils/activity-event';

/** Opens the phone's own form for a new event, which needs a permission only before iOS 17. */
export async function addToCalendar(event: CalendarEvent, _now: number): Promise<void> {
  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted)
    throw new Error(i18next.t('activity.calendarRefused'));
  const { title, start: startDate, end: endDate, timeZone, location, notes } = event;
  const alarms = [{ relativeOffset: -REMINDER_MIN }];
  await createEventInCalendarAsync({ title, startDate, endDate, timeZone, location, notes, alarms });
}
