import type { Visibility } from '../routes/profile';

/** Under "Only at this stop", a point further than this from where it was turned on hides the driver. */
export const DEPARTURE_KM = 5;

/** A mode with the two things that can end it. */
export interface Exposure<Time extends Date | string = Date | string> {
  visibility: Visibility;
  visibleUntil: Time | null;
  hideOnDeparture: boolean;
}

/** Hiding also ends the timer and "Only at this stop". */
export const HIDDEN = { visibility: 'hidden', visibleUntil: null, hideOnDeparture: false } as const satisfies Exposure;

export function isProfileComplete(profile: { displayName: string; interests: readonly string[] }): boolean {
  return profile.displayName !== '' && profile.interests.length > 0;
}

/** `now` is the server's time. */
export function hasVisibilityLapsed({ visibleUntil }: Pick<Exposure, 'visibleUntil'>, now: Date): boolean {
  return visibleUntil !== null && new Date(visibleUntil) <= now;
}

/** What holds at `now`, the server's time. Nothing is stored when a timer runs out, so both sides work it out. */
export function exposureAt<Time extends Date | string>(chosen: Exposure<Time>, now: Date): Exposure<Time> {
  const { visibility, visibleUntil, hideOnDeparture } = chosen;
  if (visibility === 'hidden' || hasVisibilityLapsed(chosen, now)) return HIDDEN;
  return { visibility, visibleUntil, hideOnDeparture };
}
