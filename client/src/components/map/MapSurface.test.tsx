import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import fc from 'fast-check';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { camera } from '../../../testing/maps-mock';
import { MapSurface } from './MapSurface';

let mockFocused = true;
jest.mock('react-native-maps', () => require('../../../testing/maps-mock'));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockFocused }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('@/components/shared/Icon', () => ({ Icon: () => null }));

const handlers = { ref: createRef(), onAreaChange: jest.fn(), onUnavailable: jest.fn() };
const pin = (title) => ({ key: title, lat: 41, lng: -91, activity: { title, category: 'coffee', cap: null } });
const surface = (titles = [], more = {}) => (
  <MapSurface start={[-92, 40, -90, 42]} markers={titles.map(pin)} coveredBelow={0} {...handlers} {...more} />
);
const mounted = () => screen.queryAllByRole('button').map(({ props }) => props.accessibilityLabel);
const DENVER = { latitude: 39.75, longitude: -105, latitudeDelta: 0.5, longitudeDelta: 0.5 };

beforeEach(() => {
  jest.clearAllMocks();
  mockFocused = true;
  Constants.expoConfig.extra = undefined;
});

test('never mounts a marker before one that stays', () => {
  const answers = fc.array(fc.tuple(fc.shuffledSubarray([...'ABCDE']), fc.boolean()), { minLength: 2, maxLength: 5 });
  fc.assert(
    fc.property(answers, (views) => {
      render(surface());
      for (const [titles, drafting] of views) {
        const before = mounted();
        screen.rerender(surface(titles, { draftPin: drafting ? { lat: 41, lng: -91 } : null }));
        const now = mounted();
        const staying = before.filter((label) => now.includes(label));
        expect(now).toHaveLength(titles.length + Number(drafting));
        expect(now).toEqual(expect.arrayContaining(titles));
        expect(now.slice(0, staying.length)).toEqual(staying);
      }
      screen.unmount();
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('makes a marker anew when its looks change', () => {
  render(surface(['A', 'B']));
  screen.rerender(surface(['A', 'B'], { chosenKey: 'A' }));
  expect(mounted()).toEqual(['B', 'A']);
});

test('brings a point above the sheet without touching the zoom', () => {
  render(surface());
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', DENVER);
  handlers.ref.current.bringTo({ lat: 40, lng: -104 }, 0.25);
  expect(camera.animateCamera.mock.lastCall[0]).toEqual({ center: { latitude: 39.875, longitude: -104 } });
});

test('is unmounted behind another screen on Android alone, and comes back where it was left', () => {
  render(surface());
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', DENVER);
  mockFocused = false;
  screen.rerender(surface());
  expect(screen.queryByTestId('map') === null).toBe(Platform.OS === 'android');
  mockFocused = true;
  screen.rerender(surface());
  expect(handlers.onAreaChange).toHaveBeenLastCalledWith([-105.25, 39.5, -104.75, 40]);
  if (Platform.OS === 'android') expect(screen.getByTestId('map').props.initialRegion).toEqual(DENVER);
});

test("a build without this platform's key makes no map, and says so", () => {
  Constants.expoConfig.extra = { withoutMapsKey: { [Platform.OS]: true } };
  render(surface());
  expect(screen.queryByTestId('map')).toBeNull();
  expect(handlers.onUnavailable).toHaveBeenCalledTimes(1);
});
