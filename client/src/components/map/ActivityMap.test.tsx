import { snapToGrid, SQUARE_KM } from '@tds/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fakeServer } from '../../../testing/fake-server';
import { testDevice } from '../../../testing/device';
import { camera } from '../../../testing/maps-mock';
import { renderIn, signIn, tap } from '../../../testing/session';
import { PrivatePlacePicker } from '../privacy/PrivatePlacePicker';
import { ActivityMap } from './ActivityMap';

jest.mock('react-native-maps', () => require('../../../testing/maps-mock'));
jest.mock('expo-haptics');
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useLocalSearchParams: () => ({}),
  useNavigation: () => ({}),
  useFocusEffect() {},
}));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const HERE = { lat: 41.618347, lng: -90.781529 };
const SQUARE = snapToGrid(HERE, SQUARE_KM.usual);
const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
// prettier-ignore
const activity = (title, more = {}) => ({
  id: title, title, description: '', category: 'coffee', lat: 41.6, lng: -90.8, placeLabel: 'Walcott, IA',
  timeZone: 'America/Chicago', startOffsetMin: -360, endOffsetMin: -360, startAt: inHours(1), endAt: inHours(2),
  durationMin: 60, cap: null, state: 'scheduled', participantCount: 1, joined: false, hosting: false, distanceKm: null,
  revision: 0, audience: 'anyone', asked: false, ...more,
});
const found = (...activities) => ({ activities, clusters: [], total: activities.length });
const at = (latitude, longitude) => ({ nativeEvent: { coordinate: { latitude, longitude } } });
const button = (name) => screen.findByLabelText(name, {}, { timeout: 10_000 });
const map = () => screen.getByTestId('map', { includeHiddenElements: true });
const asked = () => fakeServer.requestsTo('findActivities').map(({ query }) => query);
const layOut = () =>
  fireEvent(screen.getByTestId('map-area'), 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
const markers = () => map().findAll((node) => node.type === 'View' && node.props.coordinate);
const toldGoogle = () =>
  JSON.stringify([
    map().props.initialCamera,
    camera.setCamera.mock.calls,
    markers().map(({ props }) => props.coordinate),
  ]);

async function moveTo(longitude, zoom = camera.at.zoom) {
  camera.at = { center: { latitude: 41.6, longitude }, zoom };
  await act(async () => fireEvent(map(), 'regionChangeComplete'));
}

async function openMap(answer: any = found(), position = HERE) {
  Object.assign(fakeServer.answers, {
    findActivities: answer,
    stops: { stops: [], credits: [] },
    reverse: { label: 'Walcott, IA', timeZone: 'America/Chicago', stop: null, road: null, town: null },
  });
  const app = await signIn({}, testDevice({ at: position }));
  renderIn(app, <ActivityMap />);
  layOut();
  await screen.findByText(/List · /, {}, { timeout: 10_000 });
  return app;
}

beforeEach(() => jest.clearAllMocks());

test("opens Google's map on the blurred square, and Locate gives it nothing finer", async () => {
  await openMap();
  expect(map().props).toMatchObject({ provider: 'google', initialCamera: { center: { longitude: SQUARE.lng } } });
  await tap(await button('Locate'));
  await button(/You are here/);
  expect(map().props.showsUserLocation).toBeUndefined();
  expect(camera.at.center.longitude).toBeCloseTo(SQUARE.lng, 4);
  expect(toldGoogle()).not.toMatch(/41\.6183|90\.7815/);
});

test('Create where I am keeps the camera on the square, and the pin from Google and the server', async () => {
  const { composer } = await openMap();
  await tap(await button('Locate'));
  await tap(await button('Create where I am'));
  expect(composer.drafts.getState().draft.pin).toEqual(HERE);
  for (const [step, pageX] of Object.entries({ Grant: 100, Move: 103, Release: 103 }))
    fireEvent(await button(/Meeting point/), `responder${step}`, { nativeEvent: { pageX, pageY: 50 } });
  await act(async () => {});
  expect(composer.drafts.getState().draft.pin.lng).toBeGreaterThan(HERE.lng + 0.0001);
  expect(markers()).toEqual([]);
  expect(camera.at.center.longitude).toBeCloseTo(SQUARE.lng, 4);
  expect(JSON.stringify(fakeServer.requests)).not.toMatch(/41\.618|90\.781/);
});

test('opens on the United States without a position', async () => {
  await openMap(found(), null);
  expect(camera.at.center.longitude).toBe(-95.5);
});

test('marks live and full pins, enlarges the chosen one, and stops redrawing them', async () => {
  const live = activity('Coffee', { state: 'live', startAt: inHours(-1) });
  await openMap(found(live, activity('Cards', { lat: 41.8, cap: 2, participantCount: 2 })));
  const pin = (name) => markers().find(({ props }) => props.accessibilityLabel === name);
  expect(pin('Coffee')).toHaveTextContent(/Live/);
  expect(pin('Cards')).toHaveTextContent(/Full/);
  fireEvent.press(pin('Cards'));
  expect(pin('Cards').props.zIndex).toBeGreaterThan(pin('Coffee').props.zIndex);
  await waitFor(() => expect(pin('Cards').props.tracksViewChanges).toBe(false), { timeout: 5000 });
});

test('a long press starts an activity, and a drag or another long press moves its pin', async () => {
  const { composer } = await openMap();
  const pin = () => composer.drafts.getState().draft?.pin;
  fireEvent.press(map(), at(41.5, -90.9));
  expect(pin()).toBeUndefined();
  fireEvent(map(), 'longPress', at(41.5, -90.9));
  const marker = await button(/Meeting point/);
  expect(marker.props).toMatchObject({ draggable: true, coordinate: { latitude: 41.5, longitude: -90.9 } });
  expect(camera.at.center.longitude).toBeCloseTo(-90.9);
  expect(map().props.mapPadding.bottom).toBeGreaterThan(400);
  fireEvent(marker, 'dragEnd', at(41.51, -90.91));
  expect(pin()).toEqual({ lat: 41.51, lng: -90.91 });
  fireEvent(map(), 'longPress', at(41.52, -90.92));
  expect(pin()).toEqual({ lat: 41.52, lng: -90.92 });
});

test("Create asks for the spot, and Android's Back takes that back", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { composer } = await openMap();
  await tap(await button('Create activity'));
  if (Platform.OS === 'android') act(() => void listen.mock.lastCall[1]());
  else await tap(await button('Cancel'));
  await tap(await button('Create activity'));
  await act(async () => fireEvent.press(map(), at(41.5, -90.9)));
  expect(composer.drafts.getState().draft.pin).toEqual({ lat: 41.5, lng: -90.9 });
});

test('asks again only beyond what it holds, also across 180°, and ignores an answer that comes late', async () => {
  await openMap(found(activity('First')));
  await moveTo(-90.2);
  await moveTo(-90.7, 16);
  expect(asked()).toHaveLength(1);
  let answerLate;
  fakeServer.answers.findActivities = () => new Promise((resolve) => (answerLate = resolve));
  await moveTo(-95);
  fakeServer.answers.findActivities = found(activity('Newest', { lng: 179.9 }));
  await moveTo(179.9);
  await screen.findByText('Newest');
  expect(asked().at(-1).bbox).toMatch(/^179.5,[\d.]+,-179.75,/);
  await act(async () => answerLate(found(activity('Stale', { lng: 179.9 }))));
  expect(screen.queryByText('Stale')).toBeNull();
});

test("in a crowd, asks for finer boxes only around the server's own clusters", async () => {
  const clusters = [
    { lat: 41.6, lng: -90.8, count: 1, bbox: [-90.8125, 41.5625, -90.75, 41.625] },
    { lat: 40.1, lng: -89.1, count: 300, bbox: [-89.2, 40, -89, 40.2] },
  ];
  const finer = String(clusters[0].bbox);
  await openMap(({ query }) =>
    query.bbox === finer ? found(activity('Coffee')) : { activities: [], clusters, total: 301 },
  );
  await screen.findByText('Coffee');
  expect(asked().map(({ bbox }) => bbox)).toEqual(['-92,40,-89,43', finer]);
});

test('asks for Now as an instant and for Today as its last date', async () => {
  await openMap();
  for (const name of [/^Filter:/, 'Now', 'Show activities']) await tap(await button(name));
  await waitFor(() => expect(asked().at(-1).to).toMatch(/T.*Z$/));
  expect(asked().at(-1).to).toBe(asked().at(-1).from);
  for (const name of [/^Filter:/, 'Today', 'Show activities']) await tap(await button(name));
  await waitFor(() => expect(asked().at(-1).to).toMatch(/^\d{4}-\d\d-\d\d$/));
  expect(asked().at(-1).from).toBeUndefined();
});

test('picking a private place gives Google neither the spot nor a close zoom, and asks the server nothing', async () => {
  renderIn(await signIn(), <PrivatePlacePicker />);
  fakeServer.requests.length = 0;
  layOut();
  for (let taps = 0; taps < 3; taps++) await act(async () => fireEvent.press(map(), at(HERE.lat, HERE.lng)));
  expect(screen.getByLabelText('Your private place')).toBeOnTheScreen();
  expect(map().props.maxZoomLevel).toBeLessThan(10);
  expect(toldGoogle()).not.toMatch(/41\.6|90\.78/);
  expect(fakeServer.requests.filter(({ name }) => name !== 'catchUp')).toEqual([]);
});
