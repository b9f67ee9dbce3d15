import { z } from 'zod';

export const ActivityState = z.enum(['scheduled', 'live', 'ended', 'cancelled', 'removed']);
export type ActivityState = z.infer<typeof ActivityState>;

type Time = Date | string | number;

interface Timed {
  startAt: Time;
  endAt: Time;
  /** As last known. Only an early close is taken from it, since the other states follow from the clock. */
  state: ActivityState | null;
}

export function activityStateAt({ startAt, endAt, state }: Timed, now: Date | number): ActivityState {
  if (state === 'cancelled' || state === 'removed') return state;
  if (+now >= +new Date(endAt)) return 'ended';
  return +now >= +new Date(startAt) ? 'live' : 'scheduled';
}

export function isOpenState(state: ActivityState): boolean {
  return state === 'scheduled' || state === 'live';
}

/** The cap includes the host. */
export function isFull({ cap, participantCount }: { cap: number | null; participantCount: number }): boolean {
  return cap !== null && participantCount >= cap;
}
