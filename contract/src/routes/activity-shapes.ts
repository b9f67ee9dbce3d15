import { z } from 'zod';
import { line, paragraph } from '../core/text';
import { Instant, Latitude, Longitude, wholeNumber } from '../core/values';
import { Audience } from '../rules/activity-audience';
import { ActivityState } from '../rules/activity-state';
import { DistanceKm, NameCard } from './people';

// prettier-ignore
export const CATEGORIES = [
  'meal', 'coffee', 'walk', 'workout', 'games', 'watch-party', 'cookout', 'help', 'other',
] as const;
export const Category = z.enum(CATEGORIES, 'Pick a category');
export type Category = z.infer<typeof Category>;

export const TITLE_LENGTH = { min: 3, max: 60 } as const;
export const DESCRIPTION_LENGTH = { min: 0, max: 500 } as const;
export const PLACE_LABEL_LENGTH = { min: 0, max: 100 } as const;
export const MEETING_NOTE_LENGTH = { min: 0, max: 200 } as const;
export const CANCEL_REASON_LENGTH = { min: 0, max: 200 } as const;
export const DURATION_MIN = { min: 15, max: 12 * 60 } as const;
export const CAP = { min: 2, max: 50 } as const;
export const MAX_DAYS_AHEAD = 90;
export const MAX_OPEN_ACTIVITIES = 20;
export const MAX_MAP_PINS = 200;
export const ACTIVITY_PAGE_SIZE = 50;
/** Participants see each other, so without a limit, joining would be a way to read every list. */
export const MAX_JOINS_PER_DAY = 30;
/** After this many asks to join one activity, each further one must wait a day. */
export const MAX_QUICK_ASKS = 3;
/** A host is shown this many of those who wait, earliest first. */
export const MAX_ASKERS_SHOWN = 50;
/** How far a slow link or a slow clock may put "now" behind the server's. */
export const NOW_GRACE_MIN = 5;
/** How long "My activities" keeps one after its end. */
export const PAST_ACTIVITY_DAYS = 30;

export const Activity = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  category: Category,
  lat: z.number(),
  lng: z.number(),
  placeLabel: z.string(),
  timeZone: z.string(),
  /** Minutes east of UTC at the pin, at the start and at the end, for a phone that does not know the zone. */
  startOffsetMin: z.int(),
  endOffsetMin: z.int(),
  startAt: Instant,
  endAt: Instant,
  durationMin: z.int(),
  cap: z.int().nullable(),
  state: ActivityState,
  participantCount: z.int(),
  joined: z.boolean(),
  hosting: z.boolean(),
  distanceKm: DistanceKm,
  /** 0 at first, and one more after each change that the host makes. */
  revision: z.int(),
  audience: Audience,
  /** This viewer waits for the host's answer. */
  asked: z.boolean(),
});
export type Activity = z.infer<typeof Activity>;

export const ActivityDetail = Activity.extend({
  /** Null for a stranger under `ask`, and once the host has deleted their account. */
  host: NameCard.nullable(),
  participants: z.array(NameCard),
  /** The host removed this viewer, who cannot join again. */
  removed: z.boolean(),
  /** The host declined this viewer, who cannot ask again. */
  declined: z.boolean(),
  /** This viewer may publish with this activity as `fromActivityId`. */
  canHostInstead: z.boolean(),
  // For participants.
  chatGroupId: z.string().optional(),
  meetingNote: z.string().optional(),
  cancelReason: z.string().optional(),
  // For the host.
  askers: z.array(NameCard).optional(),
  /** The host wrote the label, so it does not follow the pin. */
  ownLabel: z.boolean().optional(),
});
export type ActivityDetail = z.infer<typeof ActivityDetail>;

/** What the host sets, which is the same for every participant. */
// prettier-ignore
export const ActivityNews = ActivityDetail.pick({
  title: true, description: true, category: true, lat: true, lng: true, placeLabel: true, timeZone: true,
  startOffsetMin: true, endOffsetMin: true, startAt: true, endAt: true, durationMin: true, cap: true, audience: true,
  meetingNote: true, cancelReason: true, state: true, revision: true,
});
export type ActivityNews = z.infer<typeof ActivityNews>;

export const ActivityFields = z.object({
  title: line(TITLE_LENGTH),
  category: Category,
  lat: Latitude,
  lng: Longitude,
  /** An instant with an offset, a clock time without one (read at the pin), or "now". */
  startAt: z.string('Choose a start time').trim().max(40),
  durationMin: wholeNumber(DURATION_MIN, `Choose ${DURATION_MIN.min} minutes to ${DURATION_MIN.max / 60} hours`),
  description: paragraph(DESCRIPTION_LENGTH).optional(),
  cap: wholeNumber(CAP, `Allow ${CAP.min} to ${CAP.max} drivers`).nullish(),
  placeLabel: line(PLACE_LABEL_LENGTH).optional(),
  audience: Audience.optional(),
  meetingNote: paragraph(MEETING_NOTE_LENGTH).optional(),
});
export type ActivityFields = z.infer<typeof ActivityFields>;
