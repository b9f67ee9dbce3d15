import { z } from 'zod';
import { READS, WRITES } from '../core/rates';
import type { Refusals, Route } from '../core/route';
import { line, paragraph } from '../core/text';
import { ById, ClientId, Id, Instant, Latitude, Longitude, optionalQuery, wholeNumber } from '../core/values';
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
export const DURATION_MIN = { min: 15, max: 12 * 60 } as const;
export const CAP = { min: 2, max: 50 } as const;
export const MAX_DAYS_AHEAD = 90;
export const MAX_OPEN_ACTIVITIES = 20;
export const MAX_MAP_PINS = 200;
export const ACTIVITY_PAGE_SIZE = 50;
/** Participants see each other, so without a limit, joining would be a way to read every list. */
export const MAX_JOINS_PER_DAY = 30;
/** How far a slow link or a slow clock may put "now" behind the server's. */
export const NOW_GRACE_MIN = 5;
/** How long "My activities" keeps one after its end. */
export const PAST_ACTIVITY_DAYS = 30;

export const ActivityState = z.enum(['scheduled', 'live', 'ended', 'cancelled', 'removed']);
export type ActivityState = z.infer<typeof ActivityState>;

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
});
export type Activity = z.infer<typeof Activity>;

export const ActivityDetail = Activity.extend({
  /** Null once the host has deleted their account. */
  host: NameCard.nullable(),
  participants: z.array(NameCard),
  chatGroupId: z.string().optional(),
});
export type ActivityDetail = z.infer<typeof ActivityDetail>;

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
});
export type ActivityFields = z.infer<typeof ActivityFields>;

export const Cluster = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.int(),
  /** West, south, east, north. */
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
});
export type Cluster = z.infer<typeof Cluster>;

export const ActivitySearch = z.object({
  bbox: z.string(),
  from: optionalQuery(z.string()),
  to: optionalQuery(z.string()),
  category: optionalQuery(Category),
  view: optionalQuery(z.enum(['map', 'list'])),
  cursor: optionalQuery(z.string()),
});

export const activityRefusals = {
  not_host: [403, 'Only the host can do this'],
  activity_full: [409, 'Activity full'],
  activity_closed: [409, 'This activity is no longer open'],
  too_many_activities: [409, `You can host ${MAX_OPEN_ACTIVITIES} open activities at a time. Cancel one first`],
  cap_below_count: [409, 'More drivers than that have already joined'],
  host_cannot_leave: [409, 'The host cannot leave. Cancel the activity instead'],
  time_does_not_exist: [400, 'That time does not exist at this place: the clocks go forward then'],
  time_ambiguous: [400, 'That time happens twice at this place: the clocks go back then'],
} as const satisfies Refusals;

const onOne = { access: 'driver', params: ById, response: ActivityDetail } as const;

export const activityRoutes = {
  findActivities: {
    method: 'GET',
    path: '/activities',
    access: 'driver',
    rate: READS,
    summary: 'Open activities in a view: pins or clusters, or with view=list, pages by start time',
    query: ActivitySearch,
    response: z.object({
      activities: z.array(Activity),
      clusters: z.array(Cluster).optional(),
      nextCursor: z.string().nullish(),
      total: z.int(),
    }),
  },
  myActivities: {
    method: 'GET',
    path: '/me/activities',
    access: 'driver',
    rate: READS,
    summary: 'The activities that you host or have joined',
    response: z.object({ activities: z.array(Activity) }),
  },
  publishActivity: {
    method: 'POST',
    path: '/activities',
    access: 'driver',
    rate: WRITES,
    summary: 'Publish an activity and open its group chat',
    body: ActivityFields.extend({ clientId: ClientId.optional() }),
    response: ActivityDetail,
  },
  getActivity: { ...onOne, method: 'GET', path: '/activities/:id', rate: READS, summary: 'One activity' },
  editActivity: {
    ...onOne,
    method: 'PATCH',
    path: '/activities/:id',
    rate: WRITES,
    summary: 'Change the given fields (host only)',
    body: ActivityFields.partial(),
  },
  joinActivity: { ...onOne, method: 'POST', path: '/activities/:id/join', rate: WRITES, summary: 'Join' },
  leaveActivity: { ...onOne, method: 'POST', path: '/activities/:id/leave', rate: WRITES, summary: 'Leave' },
  cancelActivity: {
    ...onOne,
    method: 'POST',
    path: '/activities/:id/cancel',
    rate: WRITES,
    summary: 'Cancel (host only)',
  },
  removeGuest: {
    ...onOne,
    method: 'DELETE',
    path: '/activities/:id/participants/:userId',
    rate: WRITES,
    summary: 'Remove a guest, who cannot rejoin (host only)',
    params: z.object({ id: Id, userId: Id }),
  },
} as const satisfies Record<string, Route>;

export interface ActivityPushes {
  /** To participants: something that Activity Detail shows has changed. */
  'activity:changed': { activityId: string };
}
