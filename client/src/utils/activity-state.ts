import type { Activity, ActivityState, Point } from '@tds/contract';

type Timed = Pick<Activity, 'state' | 'startAt' | 'endAt'>;

/** An answer kept offline grows old, so its state moves on with the clock. It never moves back. */
export function stateAt({ state, startAt, endAt }: Timed, now: number): ActivityState {
  if (state !== 'scheduled' && state !== 'live') return state;
  if (now >= Date.parse(endAt)) return 'ended';
  return now >= Date.parse(startAt) ? 'live' : state;
}

export function isOpenAt(activity: Timed, now: number): boolean {
  return ['scheduled', 'live'].includes(stateAt(activity, now));
}

export function isFull({ cap, participantCount }: Activity): boolean {
  return cap !== null && participantCount >= cap;
}

export function coordinatesText({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
