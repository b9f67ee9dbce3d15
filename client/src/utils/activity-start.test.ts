import { MINUTE } from '@tds/contract';
import {
  chooseStart,
  delayedStart,
  DELAYS_MIN,
  staleness,
  startProblem,
  startValue,
  tonightAt,
  type Start,
} from './activity-start';

const CHICAGO = 'America/Chicago';
const noon = Date.parse('2027-01-15T18:00:00Z');
const picked = (clock: string, occurrence?: number): Start => ({ kind: 'picked', clock, occurrence });

test.each([
  ['2027-01-15T18:00:00Z', '2027-01-15T19:00'],
  ['2027-01-16T03:10:00Z', '2027-01-15T22:00'],
  ['2027-01-16T05:50:00Z', '2027-01-16T00:30'],
])('at %s, Tonight in Chicago is %s', (now, clock) => {
  expect(chooseStart('tonight', CHICAGO, Date.parse(now))).toEqual({ kind: 'tonight', clock });
});

test('"Now" goes stale after five minutes', () => {
  const start = chooseStart('now', CHICAGO, noon);
  expect(staleness(start, CHICAGO, noon + 5 * MINUTE)).toBeNull();
  expect(staleness(start, CHICAGO, noon + 5 * MINUTE + 1)).toBe('old-now');
});

test('"In 30 min" in a draft that waited is still in 30 minutes', () => {
  const start = chooseStart('soon', undefined, noon);
  expect(startValue(start, undefined, noon + 25 * MINUTE)).toBe('2027-01-15T18:55:00.000Z');
  expect(staleness(start, undefined, noon + 31 * MINUTE)).toBeNull();
});

test.each([
  ['23:10', '23:30', '2027-01-15T23:30'],
  ['23:10', '00:30', '2027-01-16T00:30'],
  ['12:00', '00:30', '2027-01-16T00:30'],
  ['01:00', '02:00', '2027-01-15T02:00'],
  ['20:00', '19:00', '2027-01-15T19:00'],
])('at %s on January 15, tonight at %s is %s', (present, time, clock) => {
  expect(tonightAt(time, CHICAGO, Date.parse(`2027-01-15T${present}-06:00`))).toBe(clock);
});

test('a clock time passes at the pin, not at the phone', () => {
  expect(staleness(picked('2027-01-15T11:30'), CHICAGO, noon)).toBe('passed');
  expect(staleness(picked('2027-01-15T11:30'), 'America/Denver', noon)).toBeNull();
});

test('a skipped time and one beyond 90 days are refused', () => {
  expect(startProblem(picked('2027-03-14T02:30'), CHICAGO, noon)).toMatch(/does not exist/);
  expect(startProblem(picked('2027-04-16T12:00'), CHICAGO, noon)).toMatch(/90 days/);
});

test('a repeated time needs a choice, and is sent as an instant', () => {
  const autumn = Date.parse('2027-11-01T00:00:00Z');
  expect(startProblem(picked('2027-11-07T01:30'), CHICAGO, autumn)).toMatch(/Choose one/);
  expect([0, 1].map((which) => startValue(picked('2027-11-07T01:30', which), CHICAGO, autumn))).toEqual([
    '2027-11-07T06:30:00.000Z',
    '2027-11-07T07:30:00.000Z',
  ]);
});

test.each([undefined, 'Mars/Olympus'])('with the zone %s, the server reads the clock time', (zone) => {
  expect(startProblem(picked('2027-01-20T19:00'), zone, noon)).toBeUndefined();
  expect(startValue(picked('2027-01-20T19:00'), zone, noon)).toBe('2027-01-20T19:00');
});

test.each([
  ['19:00', ['19:15', '19:30', '20:00']],
  ['17:15', ['18:15', '18:30', '19:00']],
])('at 18:00, a start at %s can be delayed to %s', (start, starts) => {
  const delayed = DELAYS_MIN.map((minutes) => delayedStart(`2027-01-15T${start}Z`, minutes, noon));
  expect(delayed.map((instant) => instant.toISOString().slice(11, 16))).toEqual(starts);
});
