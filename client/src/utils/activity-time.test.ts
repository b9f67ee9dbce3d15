import { denverDinner } from '../../testing/activities';
import { clockOf, durationText, pinTimeText, placeTimeText, startOf, yourTimeText } from './activity-time';
import { countdownText, spanText, yourSpanText } from './activity-when';
import { setTimeHabits, timeHabits } from './time-format';

const start = startOf(denverDinner);

test('a time is shown on the clock at the pin, with its zone', () => {
  expect(placeTimeText(start)).toBe('Fri, Jan 15, 7:00 PM MST');
});

test('a zone without a short name keeps its offset', () => {
  expect(placeTimeText({ ...start, zone: 'America/Sao_Paulo', offsetMin: -180 })).toBe('Fri, Jan 15, 11:00 PM GMT-3');
});

test.each([
  [-420, null],
  [-360, '8:00 PM your time'],
  [60, 'Sat, Jan 16, 3:00 AM your time'],
])('a phone at %d minutes from UTC adds %s', (offset, text) => {
  expect(yourTimeText(start, offset)).toBe(text);
});

test("the server's offset stands when the phone lacks the zone, or disagrees about it", () => {
  expect(placeTimeText({ ...start, zone: 'Mars/Olympus', offsetMin: 345 })).toBe('Sat, Jan 16, 7:45 AM UTC+5:45');
  expect(placeTimeText({ ...start, offsetMin: -360 })).toBe('Fri, Jan 15, 8:00 PM UTC-6');
});

const inDenver = (time) => Date.parse(`2027-01-${time}-07:00`);

test('the end names its zone only when that differs', () => {
  expect(spanText(denverDinner, 0)).toBe('Fri, Jan 15, 7 to 9 PM MST');
  const spring = {
    ...denverDinner,
    startAt: '2027-03-14T06:00:00Z',
    endAt: '2027-03-14T10:00:00Z',
    endOffsetMin: -360,
  };
  expect(spanText(spring, 0)).toBe('Sat, Mar 13, 11 PM MST to 4 AM MDT');
});

test("a span follows the phone's clock and order", () => {
  const usual = timeHabits();
  setTimeHabits({ ...usual, clock24: true, dayFirst: true });
  expect(spanText(denverDinner, 0)).toBe('Fri, 15 Jan, 19:00 to 21:00 MST');
  setTimeHabits(usual);
});

test.each([
  [-420, null],
  [-360, '8 to 10 PM your time'],
  [60, 'Sat, 3 to 5 AM your time'],
])('a phone at %d minutes from UTC gets both ends: %s', (offset, text) => {
  expect(yourSpanText(denverDinner, (instant) => clockOf(new Date(instant), offset))).toBe(text);
});

test.each([
  ['05T12:00', 'Jan 15', 'starts in 10 days', 'Fri, Jan 15'],
  ['14T12:00', 'Fri', 'starts in 31 h', 'Tomorrow'],
  // It is past midnight on a phone in Chicago, where "tomorrow" would mean Saturday.
  ['14T23:30', 'Fri', 'starts in 20 h', 'Fri, Jan 15'],
  ['15T17:50', '7 PM', 'starts in 1 h 10 min', 'Tonight'],
  ['15T20:40', 'Live', 'ends in 20 min', 'Tonight'],
  ['16T09:00', 'Ended', null, 'Fri, Jan 15'],
])('on January %s the pin says %s, the countdown %s, and the day %s', (time, pin, countdown, day) => {
  const chicago = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(360);
  const texts = [pinTimeText, countdownText, spanText].map((text) => text(denverDinner, inDenver(time)));
  chicago.mockRestore();
  expect(texts).toEqual([pin, countdown, `${day}, 7 to 9 PM MST`]);
});

test('durations read as hours and minutes', () => {
  expect([15, 60, 95].map(durationText)).toEqual(['15 min', '1 h', '1 h 35 min']);
});
