import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { camera } from '../../../testing/maps-mock';
import { renderIn, signIn } from '../../../testing/session';
import { ActivityMap } from './ActivityMap';

const mockComposer = { open: false, draft: null, startAt: jest.fn(), movePin: jest.fn() };

jest.mock('react-native-maps', () => require('../../../testing/maps-mock'));
jest.mock('expo-haptics');
jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('@/hooks/activities/useComposer', () => ({ useComposer: () => mockComposer }));
jest.mock('@/components/activity/ComposerSheet', () => ({ ComposerSheet: () => null }));
jest.mock('@/components/activity/ActivityCard', () => {
  const { Text } = require('react-native');
  return { ActivityCard: ({ activity }) => <Text>Card: {activity.title}</Text> };
});

const api = { findActivities: jest.fn(), geocode: jest.fn() };
const blurredPoint = jest.fn();

const activity = (title, more = {}) => ({
  id: title,
  title,
  category: 'coffee',
  lat: 41.6,
  lng: -90.8,
  state: 'scheduled',
  cap: null,
  participantCount: 1,
  ...more,
});
const found = (...activities) => ({ activities, clusters: [], total: activities.length });
const at = (latitude, longitude) => ({ nativeEvent: { coordinate: { latitude, longitude } } });
const button = (name) => screen.findByRole('button', { name });
const lastQuery = () => api.findActivities.mock.lastCall[0].query;
const panTo = (longitude, longitudeDelta = 1) =>
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude: 41.6,
    longitude,
    latitudeDelta: 1,
    longitudeDelta,
  });

async function openMap(answer = found()) {
  api.findActivities.mockResolvedValue(answer);
  const app = await signIn();
  Object.assign(app.api, api);
  Object.assign(app.sensor, { blurredPoint });
  renderIn(app, <ActivityMap />);
  await waitFor(
    () =>
      expect(
        app.queries.client
          .getQueryCache()
          .getAll()
          .some(({ state }) => state.data),
      ).toBe(true),
    { timeout: 10_000 },
  );
  if (!mockComposer.open) await screen.findByText(/in this area/);
  return screen.getByTestId('map');
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockComposer, { open: false, draft: null });
  blurredPoint.mockResolvedValue({ lat: 41.6, lng: -90.8 });
});

test("opens Google's map on the blurred position, and draws no position", async () => {
  const map = await openMap();
  expect(map.props.provider).toBe('google');
  expect(map.props.showsUserLocation).toBeUndefined();
  expect(map.props.initialRegion.latitude).toBeCloseTo(41.6);
  expect(map.props.initialRegion.longitude).toBeCloseTo(-90.8);
});

test('opens on the United States without a position', async () => {
  blurredPoint.mockResolvedValue(null);
  await openMap();
  expect(lastQuery().bbox).toBe('-125,24,-66,50');
});

test('marks live and full pins, shows the chosen one, and stops redrawing them', async () => {
  await openMap(
    found(activity('Coffee', { state: 'live' }), activity('Cards', { lat: 41.9, cap: 2, participantCount: 2 })),
  );
  expect(await button('Coffee')).toHaveTextContent(/Live/);
  expect(await button('Cards')).toHaveTextContent(/Full/);
  await waitFor(() => expect(screen.getByLabelText('Cards').props.tracksViewChanges).toBe(false), { timeout: 5000 });
  fireEvent.press(await button('Coffee'));
  expect(screen.getByText('Card: Coffee')).toBeOnTheScreen();
});

test('starts an activity at a long press, or at a tap after the button', async () => {
  const map = await openMap();
  fireEvent.press(map, at(40, -90));
  fireEvent(map, 'longPress', at(41, -91));
  fireEvent.press(await button('Create activity'));
  fireEvent.press(map, at(42, -92));
  expect(mockComposer.startAt.mock.calls).toEqual([[{ lat: 41, lng: -91 }], [{ lat: 42, lng: -92 }]]);
});

test('hands a dragged pin to the composer', async () => {
  Object.assign(mockComposer, { open: true, draft: { pin: { lat: 39.7, lng: -105 } } });
  await openMap();
  fireEvent(await button(/Meeting point/), 'dragEnd', at(39.8, -104.9));
  expect(mockComposer.movePin).toHaveBeenCalledWith({ lat: 39.8, lng: -104.9 });
});

test("reads Android's negative width across 180°", async () => {
  await openMap();
  panTo(180, -358);
  await waitFor(() => expect(lastQuery().bbox).toMatch(/^179,[\d.]+,-179,/));
});

test('keeps its pins while panning, and ignores an answer that comes late', async () => {
  await openMap(found(activity('First')));
  let answerLate;
  api.findActivities.mockReturnValueOnce(new Promise((resolve) => (answerLate = resolve)));
  panTo(-91);
  expect(await button('First')).toBeOnTheScreen();
  api.findActivities.mockResolvedValue(found(activity('Newest')));
  panTo(-92);
  await button('Newest');
  await act(async () => answerLate(found(activity('Stale'))));
  expect(await button('Newest')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Stale')).toBeNull();
});

test('keeps its pins and offers a retry when a request fails', async () => {
  await openMap(found(activity('First')));
  api.findActivities.mockRejectedValue(new Error('No connection'));
  panTo(-91);
  await button('Retry');
  expect(await button('First')).toBeOnTheScreen();
});

test('zooms into a wide cluster, and lists one that has no size', async () => {
  const clusters = [
    { lat: 41, lng: -91, count: 50, bbox: [-92, 40, -90, 42] },
    { lat: 45, lng: -95, count: 300, bbox: [-95, 45, -95, 45] },
  ];
  await openMap({ activities: [], clusters, total: 350 });
  fireEvent.press(await button('50 activities'));
  expect(camera.animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 41, longitude: -91 });
  fireEvent.press(await button('300 activities'));
  await screen.findByText('Nothing planned here');
  expect(lastQuery()).toMatchObject({ bbox: '-95,45,-95,45', view: 'list' });
});

test('asks for Now as an instant and for Today as its last date', async () => {
  await openMap();
  fireEvent.press(screen.getByRole('radio', { name: 'Now' }));
  await waitFor(() => expect(lastQuery().from).toMatch(/T.*Z$/));
  expect(lastQuery().to).toBe(lastQuery().from);
  fireEvent.press(screen.getByRole('radio', { name: 'Today' }));
  await waitFor(() => expect(lastQuery().to).toMatch(/^\d{4}-\d\d-\d\d$/));
  expect(lastQuery().from).toBeUndefined();
});
