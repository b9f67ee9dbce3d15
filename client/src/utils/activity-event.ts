import type { Activity } from '@tds/contract';
import { i18next } from '@/locales';
import { coordinatesText } from './activity-state';
import type { Measures } from './units';

/** How long before the start a calendar, or the phone itself, reminds of it. */
export const REMINDER_MIN = 30;

export interface CalendarEvent extends Pick<Activity, 'id' | 'revision' | 'title' | 'lat' | 'lng' | 'timeZone'> {
  start: Date;
  end: Date;
  location: string;
  notes: string;
}

/** A calendar may be shared with others, so it gets no name and not "How to find us". */
export function eventOf(activity: Activity, units: Measures): CalendarEvent {
  const { id, revision, title, lat, lng, timeZone, startAt, endAt, placeLabel, description } = activity;
  const advice = i18next.t('activity.calendarNote', { coordinates: coordinatesText(activity) });
  const [start, end] = [new Date(startAt), new Date(endAt)];
  const notes = `${description}\n\n${advice}`.trim();
  return { id, revision, title, lat, lng, timeZone, start, end, notes, location: units.place(placeLabel) };
}
