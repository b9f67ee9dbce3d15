import { activityStateAt, isOpenState, type Activity, type Point } from '@tds/contract';

export function isOpenAt(activity: Pick<Activity, 'state' | 'startAt' | 'endAt'>, now: number): boolean {
  return isOpenState(activityStateAt(activity, now));
}

export function coordinatesText({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
