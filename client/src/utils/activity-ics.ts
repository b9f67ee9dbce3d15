import type { Activity } from '@tds/contract';

const LINE_OCTETS = 75;
const REMINDER = '-PT30M';

const stamp = (time: string | Date): string => new Date(time).toISOString().replace(/[-:]|\.\d+/g, '');
const escaped = (text: string): string => text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

function octets(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  return 1 + [0x80, 0x800, 0x10000].filter((first) => code >= first).length;
}

/** RFC 5545 limits a line in octets, and a fold must not split a character. */
function folded(line: string): string {
  let [text, used] = ['', 0];
  for (const character of line) {
    if (used + octets(character) > LINE_OCTETS) [text, used] = [`${text}\r\n `, 1];
    text += character;
    used += octets(character);
  }
  return text;
}

/** The activity's id is the event's, so that adding it again updates the event. */
export function calendarFile(activity: Activity, now: Date): string {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Truck Driver Social//EN',
    'BEGIN:VEVENT',
    `UID:${activity.id}@truck-driver-social`,
    `DTSTAMP:${stamp(now)}`,
    `DTSTART:${stamp(activity.startAt)}`,
    `DTEND:${stamp(activity.endAt)}`,
    `SUMMARY:${escaped(activity.title)}`,
    `DESCRIPTION:${escaped(activity.description)}`,
    `LOCATION:${escaped(activity.placeLabel)}`,
    `GEO:${activity.lat.toFixed(6)};${activity.lng.toFixed(6)}`,
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${escaped(activity.title)}`,
    `TRIGGER:${REMINDER}`,
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${folded(line)}\r\n`).join('');
}
