import { messageTime } from './message-time';
import { clockText, hourText, setTimeHabits, writesDayFirst } from './time-format';

const AMERICAN = { clock24: false, dayFirst: false, firstWeekday: 0 };
const BRITISH = { clock24: true, dayFirst: true, firstWeekday: 1 };

test.each([
  [AMERICAN, '2027-01-15T00:05', 'Fri, Jan 15, 12:05 AM', '12:05 AM'],
  [AMERICAN, '2027-12-05T12:00', 'Sun, Dec 5, 12:00 PM', '12 PM'],
  [BRITISH, '2027-01-15T00:05', 'Fri, 15 Jan, 00:05', '00:05'],
  [{ ...AMERICAN, clock24: true }, '2027-01-15T18:00', 'Fri, Jan 15, 18:00', '18:00'],
])('with %j, %s is "%s"', (habits, clock, whole, brief) => {
  setTimeHabits(habits);
  expect([clockText(clock), hourText(clock, { brief: true })]).toEqual([whole, brief]);
});

test('through a leap year, American times agree with Intl', () => {
  setTimeHabits(AMERICAN);
  const intl = new Intl.DateTimeFormat('en-US', {
    timeZone: 'UTC',
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  for (let time = Date.UTC(2028, 0); time < Date.UTC(2029, 0); time += 1381 * 60_000)
    expect(clockText(new Date(time).toISOString().slice(0, 16))).toBe(intl.format(time).replace(/\s/g, ' '));
});

test('the order of day and month follows the region, in any digits', () => {
  const regions = ['en-US', 'en-GB', 'es-MX', 'de-DE', 'ar-EG', 'ja-JP', 'hu-HU'];
  expect(regions.filter(writesDayFirst)).toEqual(['en-GB', 'es-MX', 'de-DE', 'ar-EG']);
});

test("a message's day is judged by the time that is given, not by the phone's clock", () => {
  setTimeHabits(BRITISH);
  const sent = new Date(2020, 2, 4, 18, 30).getTime();
  const nextDay = new Date(2020, 2, 5).getTime();
  expect(messageTime(sent, { now: nextDay - 1 })).toBe('18:30');
  expect(messageTime(sent, { now: nextDay })).toBe('4 Mar, 18:30');
  expect(messageTime(sent, { now: nextDay, brief: true })).toBe('4 Mar');
});
