// A viewer who lies about their own position, with the rate limits off, against a driver whose phone blurs.
import { haversineKm, snapToGrid } from '@tds/contract';
import { beforeEach, expect, test } from 'vitest';
import { travel } from '../../../../testing/geography';
import { testServer } from '../../../../testing/harness';

const server = testServer();
const SQUARE_KM = 0.5;
const STOP = { lat: 41.618273, lng: -90.781946 };
const CENTRE = snapToGrid(STOP, SQUARE_KM);
/** Two true positions in opposite corners of one square. */
const PARKED = [travel(CENTRE, 0.3, 45), travel(CENTRE, 0.3, 225)];

beforeEach(() => server.world.db.deleteFrom('locations').execute());

/** Halves its way to the edge of `inside` along one bearing, to about a metre. */
async function findEdge(inside, bearing) {
  let [near, far] = [0, 8];
  while (far - near > 0.001) {
    const middle = (near + far) / 2;
    if (await inside(travel(STOP, middle, bearing))) near = middle;
    else far = middle;
  }
  return travel(STOP, near, bearing);
}

/** The middle of the circle within which `clue` holds: halfway between its edges along each axis. */
async function hunt(hunter, clue) {
  const readings = [];
  const inside = async (point) => {
    await hunter.post('/me/location', point);
    const answer = await hunter.get('/nearby');
    readings.push(answer.text);
    return clue(answer.body.drivers);
  };
  const edges = [];
  for (const bearing of [0, 90, 180, 270]) edges.push(await findEdge(inside, bearing));
  const [north, east, south, west] = edges;
  return { readings, guess: { lat: (north.lat + south.lat) / 2, lng: (east.lng + west.lng) / 2 } };
}

async function expectOnlyTheSquare(hunter, target, clue) {
  const hunts = [];
  for (const position of PARKED) {
    await target.post('/me/location', snapToGrid(position, SQUARE_KM));
    const { readings, guess } = await hunt(hunter, clue);
    expect(haversineKm(guess, CENTRE)).toBeLessThan(0.01);
    expect(haversineKm(guess, position)).toBeGreaterThan(0.29);
    hunts.push(readings);
  }
  expect(hunts[0]).toEqual(hunts[1]);
}

const labelEdge = ([driver]) => driver.distanceKm <= 4;

test('without the blur, label edges give a position away to within 10 m', async () => {
  await server.driver({ at: PARKED[0] });
  const { guess } = await hunt(await server.driver(), labelEdge);
  expect(haversineKm(guess, PARKED[0])).toBeLessThan(0.01);
});

test('label edges give away only the square', async () => {
  await expectOnlyTheSquare(await server.driver(), await server.driver(), labelEdge);
});

test('radius edges give away only the square', async () => {
  const target = await server.driver({ visibility: 'radius', radiusKm: 5 });
  await expectOnlyTheSquare(await server.driver(), target, (drivers) => drivers.length > 0);
});

test('the order against a planted driver changes only with the labels, so it too gives away only the square', async () => {
  const hunter = await server.driver({ interests: ['coffee', 'pets'] });
  const target = await server.driver({ interests: ['coffee', 'pets'] });
  const planted = await server.driver();
  const keepingPlantedAtFourKm = {
    ...hunter,
    post: (path, point) => Promise.all([hunter.post(path, point), planted.post(path, travel(point, 3.2))]),
  };
  await expectOnlyTheSquare(keepingPlantedAtFourKm, target, ([first]) => first.id === target.id);
});
