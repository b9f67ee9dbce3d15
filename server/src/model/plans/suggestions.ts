import { CORRIDOR_KM, haversineKm, type Suggestion } from '@tds/contract';
import type { Hit, Run } from '../../database/plans/corridor';
import { timeZoneAt } from '../../places';
import { pointAlong, type Course } from '../../places/roads/course';
import { townOfSquare } from '../../places/roads/towns';
import { nearestStop, type Atlas } from '../../places/stops/atlas';
import { dateOf, todayIn } from './days';

/** From an easy day to eleven hours at the wheel. */
const DAY_DRIVE_KM = { min: 500, max: 1100 };
/** How much sooner or later a driver would end the day, for somewhere to park or for company. */
const LEEWAY_KM = 80;
const SHIFTS_KM = [0, -1, 1, -2, 2, -3, 3, -4, 4].map((quarters) => (quarters * LEEWAY_KM) / 4);
const STOP_OFF_THE_WAY_KM = 12;

/** The end of one day's drive, and the days on whose evenings the driver may be there. */
interface Stage {
  alongKm: number;
  days: number[];
}

/** One for each day, unless that makes a day's drive too short or too long. The last ends where the run does. */
function stagesOf({ course, firstDay, lastDay }: Run): Stage[] {
  const days = lastDay - firstDay + 1;
  const easiest = Math.min(days, Math.floor(course.km / DAY_DRIVE_KM.min));
  // Two drivers taking turns cover two stages a day, and nobody covers more.
  const count = Math.max(1, easiest, Math.min(2 * days, Math.ceil(course.km / DAY_DRIVE_KM.max)));
  const dayAt = (stage: number): number => firstDay + Math.floor((stage * days) / count);
  return Array.from({ length: count }, (_, stage) => ({
    alongKm: course.km * ((stage + 1) / count),
    days: Array.from({ length: Math.max(1, dayAt(stage + 1) - dayAt(stage)) }, (_, later) => dayAt(stage) + later),
  }));
}

/** An imported stop, or else a town. Either is in the corridor, so what is hosted there shows on the run. */
function placeToPark(atlas: Atlas, course: Course, km: number): Omit<Suggestion, 'date' | 'timeZone'> | undefined {
  const spots = km < course.km ? SHIFTS_KM.map((shift) => km + shift) : [km];
  for (const kind of ['stop', 'town'] as const)
    for (const alongKm of spots) {
      const point = pointAlong(course, alongKm);
      const place = kind === 'stop' ? nearestStop(atlas, point, STOP_OFF_THE_WAY_KM) : townOfSquare(point);
      if (place && haversineKm(point, place) < CORRIDOR_KM)
        return { kind, label: place.label, lat: place.lat, lng: place.lng, alongKm: Math.round(alongKm) };
    }
  return undefined;
}

/** For each stage, its first evening that is still to come and has nothing on. */
export function suggestionsFor(atlas: Atlas, run: Run, hits: Hit[], now: Date): Suggestion[] {
  return stagesOf(run).flatMap(({ alongKm, days }) => {
    const place = placeToPark(atlas, run.course, alongKm);
    if (!place) return [];
    const timeZone = timeZoneAt(place);
    const today = todayIn(timeZone, now);
    const taken = hits.filter((hit) => Math.abs(hit.alongKm - place.alongKm) <= LEEWAY_KM).map((hit) => hit.firstDay);
    const free = days.find((day) => day >= today && !taken.includes(day));
    return free === undefined ? [] : { ...place, date: dateOf(free), timeZone };
  });
}
