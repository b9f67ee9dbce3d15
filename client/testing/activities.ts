import type { ActivityDetail } from '@tds/contract';

export const denverDinner: ActivityDetail = {
  id: 'a1',
  title: 'Dinner',
  description: '',
  category: 'meal',
  lat: 39.74,
  lng: -104.99,
  placeLabel: 'Denver, CO',
  timeZone: 'America/Denver',
  startOffsetMin: -420,
  endOffsetMin: -420,
  startAt: '2027-01-16T02:00:00.000Z',
  endAt: '2027-01-16T04:00:00.000Z',
  durationMin: 120,
  cap: null,
  state: 'scheduled',
  participantCount: 1,
  joined: true,
  hosting: true,
  distanceKm: null,
  revision: 0,
  audience: 'anyone',
  asked: false,
  host: null,
  participants: [],
  removed: false,
  declined: false,
  canHostInstead: false,
};

/** The phone's side of reminders: its prompts so far, what the driver answers, and what is set. */
export const notifier: any = { status: 'undetermined', answer: 'denied', prompts: 0, set: new Map() };

/** Stands in for expo-notifications. It has no function for a push token, so asking for one would fail. */
export const fakeNotifications = () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: async () => ({ canAskAgain: notifier.prompts === 0, granted: notifier.status === 'granted' }),
  requestPermissionsAsync: async () => [notifier.prompts++, (notifier.status = notifier.answer)],
  getAllScheduledNotificationsAsync: async () => [...notifier.set.values()],
  scheduleNotificationAsync: async (request) => notifier.set.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => notifier.set.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => notifier.set.clear(),
  addNotificationResponseReceivedListener: (listener) => ((notifier.tap = listener), { remove() {} }),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  dismissAllNotificationsAsync() {},
  setNotificationChannelAsync() {},
  setNotificationHandler() {},
});
