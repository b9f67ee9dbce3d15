import { denverDinner } from '../../testing/activities';
import { calendarFile } from './activity-ics';

const now = new Date('2027-01-06T09:00:00Z');

test('the event has its times in UTC, and a reminder', () => {
  expect(calendarFile(denverDinner, now).split('\r\n')).toEqual(
    expect.arrayContaining([
      'DTSTART:20270116T020000Z',
      'DTEND:20270116T040000Z',
      'LOCATION:Denver\\, CO',
      'TRIGGER:-PT30M',
    ]),
  );
});

test("a host's text cannot add lines to the file", () => {
  const file = calendarFile({ ...denverDinner, description: 'a;b\\c\r\nEND:VEVENT' }, now);
  expect(file).toContain('\r\nDESCRIPTION:a\\;b\\\\c\\nEND:VEVENT\r\n');
});

test('long lines fold at 75 octets, between characters', () => {
  const description = 'é🚚漢x'.repeat(100);
  const file = calendarFile({ ...denverDinner, description }, now);
  // Encoding throws on half of a surrogate pair.
  const octets = file.split('\r\n').map((line) => encodeURIComponent(line).replace(/%../g, 'x').length);
  expect(Math.max(...octets)).toBe(75);
  expect(file.replace(/\r\n /g, '')).toContain(`DESCRIPTION:${description}\r\n`);
});
