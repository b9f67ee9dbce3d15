import fc from 'fast-check';
import { areaAt, areaOfAll, compassTo, contains, heightOf, widthOf } from './map-area';
import { boxesFor, cellsAround } from './map-cells';
import { arrangePiles, countOf, PIN_ROOM } from './map-markers';
import { areaOf, pixelOf, viewOf } from './map-view';
import { repeated, reversed } from './run-plan';

const FRAME = { width: 390, height: 844, top: 128, bottom: 280 };
const between = (min, max) => fc.integer({ min: 0, max: 1e6 }).map((n) => min + ((max - min) * n) / 1e6);
const views = fc.record({
  centre: fc.record({ lat: between(-70, 70), lng: between(-180, 180) }),
  zoom: between(1, 18),
});
const aroundDateLine = fc.record({
  lat: between(50, 53),
  lng: between(178, 182).map((lng) => (lng > 180 ? lng - 360 : lng)),
});
const check = (...property) => fc.assert((fc.property as any)(...property), { seed: 1, numRuns: 300 });

test('the cells of any view hold it, and lie on the grid of quarter degrees', () =>
  check(views, (view) => {
    const area = areaOf(view, FRAME);
    const cells = cellsAround(area);
    expect(contains(cells, area)).toBe(true);
    expect(cells.every((edge) => Number.isInteger(edge * 4))).toBe(true);
    expect(Math.min(widthOf(cells), heightOf(cells))).toBeGreaterThanOrEqual(0.25);
  }));

test('all close views within one cell ask for the same, even at its corner', () =>
  check(between(41.5001, 41.7499), between(-90.9999, -90.7501), between(13, 18), (lat, lng, zoom) => {
    expect(boxesFor(areaOf({ centre: { lat, lng }, zoom }, FRAME), [])).toEqual([[-91.25, 41.25, -90.5, 42]]);
  }));

test('zooming in on a whole answer needs no other', () =>
  check(views, between(0, 8), (view, closer) => {
    const box = cellsAround(areaOf(view, FRAME));
    expect(boxesFor(areaOf({ ...view, zoom: view.zoom + closer }, FRAME), [{ box, whole: true }])).toEqual([box]);
  }));

test('no pin or cluster covers another, and none is lost', () =>
  check(fc.array(aroundDateLine), fc.array(aroundDateLine), between(3, 9), (pins, crowds, zoom) => {
    const place = (point) => pixelOf(point, { centre: { lat: 51, lng: 180 }, zoom }, FRAME);
    const clusters = crowds.map((point) => ({ ...point, count: 7, bbox: areaAt(point) }));
    const piles = arrangePiles(
      pins.map((point, id) => ({ ...point, id: String(id) })),
      clusters,
      place,
    );
    expect(countOf(piles)).toBe(pins.length + 7 * crowds.length);
    const tips = piles.map(place);
    const covers = (a, b) => a !== b && Math.abs(a.x - b.x) < PIN_ROOM.width && Math.abs(a.y - b.y) < PIN_ROOM.height;
    expect(tips.filter((a) => tips.some((b) => covers(a, b)))).toEqual([]);
  }));

test('whatever is framed lies clear of the controls', () =>
  check(fc.array(aroundDateLine, { minLength: 1 }), (points) => {
    const view = viewOf(areaOfAll(points.map(areaAt)), FRAME, 30);
    const outside = ({ x, y }) => x < 29 || x > 361 || y < FRAME.top || y > FRAME.height - FRAME.bottom;
    expect(points.map((point) => pixelOf(point, view, FRAME)).filter(outside)).toEqual([]);
  }));

test.each([
  [1, 179, 'N'],
  [-1, -180, 'SE'],
  [-1, 179, 'S'],
  [-1, 178.99, 'S'],
  [0, 178, 'W'],
])('the way to %d, %d is %s', (lat, lng, way) => expect(compassTo({ lat: 0, lng: 179 }, { lat, lng })).toBe(way));

test('a run is reversed from the day after it, never in the past, and repeated on the same weekdays', () => {
  const run: any = { places: ['Chicago', 'Denver'], from: '2027-02-23', to: '2027-03-02' };
  expect(reversed(run, '2027-02-20')).toEqual({ places: ['Denver', 'Chicago'], from: '2027-03-03', to: '2027-03-10' });
  expect(reversed(run, '2027-03-04').from).toBe('2027-03-04');
  expect(repeated(run)).toEqual({ ...run, from: '2027-03-09', to: '2027-03-16' });
});
