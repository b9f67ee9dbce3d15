import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import fc from 'fast-check';
import { Platform, StyleSheet } from 'react-native';
import { DAY } from '@/constants/theme';
import { camera } from '../../../testing/maps-mock';
import { MapSurface } from './MapSurface';

let mockFocused = true;
jest.mock('react-native-maps', () => require('../../../testing/maps-mock'));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockFocused }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

// At this zoom, a degree on the equator is 1000 points.
const VIEW = { centre: { lat: 0, lng: 10 }, zoom: Math.log2(360_000 / 512) };
const FRAME = { width: 400, height: 800, top: 100, bottom: 200 };
const BOX = { width: 40, height: 50, x: 20, y: 50 };
const handlers = { onView: jest.fn(), onUnavailable: jest.fn() };
const pin = (look) => ({ key: look[0], label: look[0], look, point: VIEW.centre, box: BOX, face: null, onPress() {} });
const surface = (looks = [], more = {}) => (
  <MapSurface view={VIEW} frame={FRAME} markers={looks.map(pin)} {...handlers} {...more} />
);
const mounted = () => screen.queryAllByRole('button').map(({ props }) => props.accessibilityLabel);
const map = () => screen.getByTestId('map');
const settle = () => act(async () => fireEvent(map(), 'regionChangeComplete'));

beforeEach(() => {
  jest.clearAllMocks();
  mockFocused = true;
  Constants.expoConfig.extra = undefined;
});

test('never mounts a marker before one that stays', () => {
  fc.assert(
    fc.property(fc.array(fc.shuffledSubarray([...'ABCDE']), { minLength: 2, maxLength: 5 }), (views) => {
      render(surface());
      for (const titles of views) {
        const before = mounted();
        screen.rerender(surface(titles));
        const now = mounted();
        const staying = before.filter((label) => now.includes(label));
        expect([...now].sort()).toEqual([...titles].sort());
        expect(now.slice(0, staying.length)).toEqual(staying);
      }
      screen.unmount();
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('makes a marker anew when its looks change', () => {
  render(surface(['A', 'B']));
  screen.rerender(surface(['A, chosen', 'B']));
  expect(mounted()).toEqual(['B', 'A']);
});

test('opens on a camera, aims it into what the padding leaves, and reports the whole view', async () => {
  render(surface());
  expect(map().props.initialRegion).toBeUndefined();
  expect(map().props.initialCamera).toMatchObject({ center: { latitude: 0, longitude: 10 }, zoom: VIEW.zoom + 1 });
  expect(map().props.mapPadding).toEqual({ top: 0, right: 0, bottom: 200, left: 0 });
  expect(camera.at.center.latitude).toBeCloseTo(0.1, 4);
  await settle();
  const [reported] = handlers.onView.mock.lastCall;
  expect(reported).toEqual({ centre: { lat: expect.closeTo(0, 6), lng: 10 }, zoom: expect.closeTo(VIEW.zoom) });
  screen.rerender(surface([], { view: reported }));
  expect(camera.setCamera).toHaveBeenCalledTimes(1);
});

test('leaves room beside the padding when the keyboard is under a sheet', () => {
  render(surface());
  screen.rerender(surface([], { frame: { ...FRAME, height: 450, bottom: 620 } }));
  expect(map().props.mapPadding.bottom).toBe(354);
  expect(camera.at.center.latitude).toBeCloseTo(0.177, 4);
});

test('draws an overlay itself, and hides it while the map moves', async () => {
  render(surface([], { overlays: [{ point: { lat: 0, lng: 10.125 }, box: BOX, face: null, label: 'Dot' }] }));
  expect(screen.getByLabelText('Dot').props.coordinate).toBeUndefined();
  expect(StyleSheet.flatten(screen.getByLabelText('Dot').props.style)).toMatchObject({
    left: expect.closeTo(305),
    top: 350,
  });
  fireEvent(map(), 'regionChangeStart');
  expect(screen.queryByLabelText('Dot')).toBeNull();
  await settle();
  expect(screen.getByLabelText('Dot')).toBeOnTheScreen();
});

test('draws a run as a band, and one place as a circle', () => {
  // prettier-ignore
  render(surface([], { corridor: [[10, 0], [11, 1]] }));
  expect(screen.getAllByTestId('line')[0].props.coordinates.at(-1)).toEqual({ latitude: 1, longitude: 11 });
  screen.rerender(surface([], { corridor: [[10, 0]] }));
  expect(screen.getByTestId('circle').props.radius).toBe(25_000);
});

test('does not paint lots and buildings out', () => {
  render(surface());
  const asLand = map().props.customMapStyle.filter(
    ({ elementType, stylers }) => elementType?.startsWith('geometry') && stylers[0].color === DAY.mapLand,
  );
  expect(asLand.map(({ featureType }) => featureType)).toEqual(['landscape.natural']);
});

test('is unmounted behind another screen on Android alone, and comes back where it was left', () => {
  const left = { view: { centre: { lat: 0, lng: -105 }, zoom: 9 } };
  render(surface());
  mockFocused = false;
  screen.rerender(surface([], left));
  expect(screen.queryByTestId('map') === null).toBe(Platform.OS === 'android');
  mockFocused = true;
  screen.rerender(surface([], left));
  expect(camera.at).toMatchObject({ center: { longitude: -105 }, zoom: 10 });
});

test("a build without this platform's key makes no map, and says so", () => {
  Constants.expoConfig.extra = { withoutMapsKey: { [Platform.OS]: true } };
  render(surface());
  expect(screen.queryByTestId('map')).toBeNull();
  expect(handlers.onUnavailable).toHaveBeenCalledTimes(1);
});
