import { denverDinner } from '../../testing/activities';
import { durationText, placeTimeText, spanText, startOf, yourTimeText } from './activity-time';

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

test('the end names its day and zone only when they differ', () => {
  expect(spanText(denverDinner)).toBe('Fri, Jan 15\n7:00 PM MST to 9:00 PM');
  expect(
    spanText({ ...denverDinner, startAt: '2027-03-14T06:00:00Z', endAt: '2027-03-14T10:00:00Z', endOffsetMin: -360 }),
  ).toBe('Sat, Mar 13\n11:00 PM MST to Sun, Mar 14, 4:00 AM MDT');
});

test('durations read as hours and minutes', () => {
  expect([15, 60, 95].map(durationText)).toEqual(['15 min', '1 h', '1 h 35 min']);
});
