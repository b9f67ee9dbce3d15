import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clockTimeAt, instantsAt, offsetMinutesAt } from './place-time';

test.each([
  ['2027-01-15T19:00', 'America/Denver', ['2027-01-16T02:00']],
  ['2027-07-15T00:00', 'America/Phoenix', ['2027-07-15T07:00']],
  ['2027-03-14T02:30', 'America/Chicago', []],
  ['2027-11-07T01:30', 'America/Chicago', ['2027-11-07T06:30', '2027-11-07T07:30']],
  ['2027-04-04T01:45', 'Australia/Lord_Howe', ['2027-04-03T14:45', '2027-04-03T15:15']],
  ['2027-02-30T10:00', 'America/Chicago', []],
  ['soon', 'America/Chicago', []],
])('%s in %s', (clock, zone, instants) => {
  expect(instantsAt(clock, zone)).toEqual(instants.map((instant) => new Date(`${instant}Z`)));
});

test('an offset is whole minutes, whatever the seconds', () => {
  expect(offsetMinutesAt(new Date('2027-01-06T03:30:59.999Z'), 'America/St_Johns')).toBe(-210);
});

test('every instant is among those of its own clock time', () => {
  const zones = fc.constantFrom('America/Chicago', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati');
  const minutes = fc
    .integer({ min: 0, max: 365 * 96 })
    .map((quarter) => new Date(Date.UTC(2027, 0, 1, 0, quarter * 15)));
  fc.assert(
    fc.property(minutes, zones, (instant, zone) => {
      expect(instantsAt(clockTimeAt(instant, zone), zone)).toContainEqual(instant);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('the offset changes at the very minute that the clocks do, whatever was asked before', () => {
  const times = ['03-13T12:00', '03-15T00:00', '03-14T00:00', '03-14T08:00', '03-14T07:59', '03-14T23:59'];
  const offsets = times.map((time) => offsetMinutesAt(new Date(`2027-${time}Z`), 'America/Chicago'));
  expect(offsets).toEqual([-360, -300, -360, -300, -360, -300]);
});
