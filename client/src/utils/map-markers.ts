import type { Activity, Cluster, Point, Stop } from '@tds/contract';
import { areaAt, areaOfAll, type Area } from './map-area';
import type { Pixel, Size } from './map-view';

/** One pin: an activity, or all those that would cover each other. */
export interface Pile extends Point {
  key: string;
  count: number;
  bbox: Area;
  /** Empty where the server has only counted them. */
  activities: Activity[];
}

export interface StopSign {
  stop: Stop;
  /** A pin stands on the stop, so its sign hangs beside the pin's tip. */
  aside: boolean;
  named: boolean;
}

type Place = (point: Point) => Pixel;

/** The room that each needs to itself, in points on the screen. */
export const PIN_ROOM: Size = { width: 52, height: 64 };
const SIGN_ROOM: Size = { width: 48, height: 36 };
const NAME_ROOM: Size = { width: 150, height: 24 };
const PIN_BODY: Size = { width: 40, height: 36 };
const PIN_TIP: Size = { width: 20, height: 14 };
const MOST_SIGNS = 24;

const within = (a: Pixel, b: Pixel, { width, height }: Size): boolean =>
  Math.abs(a.x - b.x) < width && Math.abs(a.y - b.y) < height;

/** A pile stays where its first member is: at their average, it could come to cover another. */
export function arrangePiles(activities: Activity[], clusters: Cluster[], place: Place): Pile[] {
  // A fixed order keeps the piles the same from one answer to the next.
  const singles: Pile[] = [
    ...clusters.map((cluster) => ({ ...cluster, key: `${cluster.lat},${cluster.lng}`, activities: [] })),
    ...activities.map((activity) => {
      const { id, lat, lng } = activity;
      return { key: id, lat, lng, count: 1, bbox: areaAt(activity), activities: [activity] };
    }),
  ].sort((a, b) => b.count - a.count || (a.key < b.key ? -1 : 1));
  const groups: { at: Pixel; members: Pile[] }[] = [];
  for (const single of singles) {
    const at = place(single);
    const group = groups.find((other) => within(at, other.at, PIN_ROOM));
    if (group) group.members.push(single);
    else groups.push({ at, members: [single] });
  }
  return groups.map(({ members }) => ({
    ...members[0]!,
    count: countOf(members),
    bbox: areaOfAll(members.map(({ bbox }) => bbox)),
    activities: activitiesOf(members),
  }));
}

export const countOf = (piles: Pile[]): number => piles.reduce((sum, { count }) => sum + count, 0);

/** Soonest first. */
export function activitiesOf(piles: Pile[]): Activity[] {
  return piles.flatMap(({ activities }) => activities).sort((a, b) => (a.startAt + a.id < b.startAt + b.id ? -1 : 1));
}

/** Takes the stops most useful first, and leaves out those behind a pin or another stop. */
export function arrangeSigns(stops: Stop[], pins: Point[], place: Place): StopSign[] {
  const tips = pins.map(place);
  const isAtTip = (at: Pixel): boolean => tips.some((tip) => within(at, tip, PIN_TIP));
  const kept: { stop: Stop; at: Pixel }[] = [];
  for (const stop of stops) {
    const at = place(stop);
    if (!isAtTip(at) && tips.some(({ x, y }) => within(at, { x, y: y - PIN_BODY.height }, PIN_BODY))) continue;
    if (kept.length < MOST_SIGNS && !kept.some((other) => within(at, other.at, SIGN_ROOM))) kept.push({ stop, at });
  }
  return kept.map(({ stop, at }) => ({
    stop,
    aside: isAtTip(at),
    named: !kept.some((other) => other.at.x > at.x && within(at, other.at, NAME_ROOM)),
  }));
}
