import ical, { ICalAlarmType } from 'ical-generator';
import { REMINDER_MIN, type CalendarEvent } from '@/utils/activity-event';

/** Downloads a file. Its event keeps its id and has a higher sequence after each change, so a calendar updates it. */
export async function addToCalendar(event: CalendarEvent, now: number): Promise<void> {
  const { id, revision, title, start, end, notes, location, lat, lng } = event;
  const calendar = ical({ prodId: '//Truck Driver Social//Activities//EN' });
  calendar.createEvent({
    id: `${id}@truck-driver-social`,
    sequence: revision,
    stamp: new Date(now),
    start,
    end,
    summary: title,
    description: notes,
    location: { title: location, geo: { lat, lon: lng } },
    alarms: [{ type: ICalAlarmType.display, triggerBefore: REMINDER_MIN * 60 }],
  });
  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(`${calendar}\r\n`)}`;
  link.download = 'activity.ics';
  link.click();
}
