import { SECOND } from '@tds/contract';
import * as Location from 'expo-location';
import { positioning } from './positioning';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
}));

test.each([
  [true, true, 'granted'],
  [true, false, 'denied'],
  [false, true, 'off'],
  [false, false, 'off'],
])('with services %s and permission %s, access is %s', async (servicesOn, granted, access) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(servicesOn);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted, android: { accuracy: 'coarse' } });
  expect(await positioning.access()).toBe(access);
});

test.each([
  [3000, 3],
  [null, 5],
])('asks for GPS, and takes an accuracy of %s m as an error of %s km', async (accuracy, errorKm) => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2, accuracy } });
  expect(await positioning.fix('fresh')).toEqual({ lat: 1, lng: 2, errorKm });
  expect(Location.getCurrentPositionAsync.mock.lastCall[0].accuracy).toBe(Location.Accuracy.High);
});

test('gives up on a position that never comes', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const fix = positioning.fix('fresh');
  await jest.advanceTimersByTimeAsync(15 * SECOND);
  expect(await fix).toBeNull();
});
