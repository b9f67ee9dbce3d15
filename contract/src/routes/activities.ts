import { z } from 'zod';
import { NextCursor, PageQuery } from '../core/paging';
import { READS, type Rate } from '../core/rates';
import type { Refusals, Route } from '../core/route';
import { paragraph } from '../core/text';
import { ById, ClientId, HOUR, Id, optionalQuery } from '../core/values';
import {
  Activity,
  ActivityDetail,
  ActivityFields,
  CANCEL_REASON_LENGTH,
  CAP,
  Category,
  MAX_OPEN_ACTIVITIES,
  type ActivityNews,
} from './activity-shapes';
import { LinkKey } from './links';
import { BoxQuery } from './places';

export const NewActivity = ActivityFields.extend({
  clientId: ClientId.optional(),
  /** A cancelled activity that you were a guest of. Its other guests are invited. */
  fromActivityId: Id.optional(),
});
export type NewActivity = z.infer<typeof NewActivity>;

export const ActivityEdit = ActivityFields.partial().extend({
  revision: z.int('Give the revision that you last saw').optional(),
});
export type ActivityEdit = z.infer<typeof ActivityEdit>;

export const Cluster = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.int(),
  /** West, south, east, north. */
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
});
export type Cluster = z.infer<typeof Cluster>;

export const ActivitySearch = z.object({
  bbox: BoxQuery,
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
  edit_conflict: [409, 'This activity has changed since you opened it'],
  publication_withdrawn: [409, 'This draft was discarded'],
  ask_declined: [409, 'The host cannot take you this time'],
  cannot_host_instead: [409, 'You cannot take over this activity. Create a new one instead'],
  time_does_not_exist: [400, 'That time does not exist at this place: the clocks go forward then'],
  time_ambiguous: [400, 'That time happens twice at this place: the clocks go back then'],
} as const satisfies Refusals;

const hourly = (name: string, count: number, reason?: string): Rate => ({ name, count, perMs: HOUR, reason });
const ANSWERS = hourly('ask-answers', 600);

const onOne = { access: 'driver', params: ById, response: ActivityDetail } as const;
const onGuest = { ...onOne, params: z.object({ id: Id, userId: Id }) } as const;
const onPublication = {
  access: 'driver',
  path: '/me/publications/:clientId',
  params: z.object({ clientId: ClientId }),
} as const;
const INVITEES = `Pick 1 to ${CAP.max} friends`;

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
    summary: 'The activities that you host, have joined or have asked to join',
    query: PageQuery,
    response: z.object({ activities: z.array(Activity), nextCursor: NextCursor.optional() }),
  },
  publishActivity: {
    method: 'POST',
    path: '/activities',
    access: 'driver',
    rate: hourly('publishes', 80, 'That is a lot of new activities'),
    summary: 'Publish an activity and open its group chat',
    body: NewActivity,
    response: ActivityDetail,
  },
  getPublication: {
    ...onPublication,
    method: 'GET',
    rate: READS,
    summary: 'The activity that you published with this clientId',
    response: ActivityDetail,
  },
  withdrawPublication: {
    ...onPublication,
    method: 'DELETE',
    rate: hourly('discards', 200),
    summary: 'Cancel the activity of this clientId or, if it has not arrived, refuse it from now on',
  },
  getActivity: { ...onOne, method: 'GET', path: '/activities/:id', rate: READS, summary: 'One activity' },
  editActivity: {
    ...onOne,
    method: 'PATCH',
    path: '/activities/:id',
    rate: hourly('activity-edits', 80, 'That is a lot of changes'),
    summary: 'Change the given fields (host only)',
    body: ActivityEdit,
  },
  joinActivity: {
    ...onOne,
    method: 'POST',
    path: '/activities/:id/join',
    rate: hourly('joins', 80, 'That is a lot of joining'),
    summary: 'Join, or ask to',
    body: z.object({ key: LinkKey.optional() }),
  },
  leaveActivity: {
    ...onOne,
    method: 'POST',
    path: '/activities/:id/leave',
    rate: hourly('leaves', 600),
    summary: 'Leave, or take back an ask',
  },
  cancelActivity: {
    ...onOne,
    method: 'POST',
    path: '/activities/:id/cancel',
    rate: hourly('cancellations', 600),
    summary: 'Cancel (host only)',
    body: z.object({ reason: paragraph(CANCEL_REASON_LENGTH).optional() }),
  },
  removeGuest: {
    ...onGuest,
    method: 'DELETE',
    path: '/activities/:id/participants/:userId',
    rate: hourly('guest-removals', 600),
    summary: 'Remove a guest, or one who has left, who then cannot rejoin (host only)',
  },
  acceptAsker: {
    ...onGuest,
    method: 'POST',
    path: '/activities/:id/askers/:userId/accept',
    rate: ANSWERS,
    summary: 'Let in a driver who has asked (host only)',
  },
  declineAsker: {
    ...onGuest,
    method: 'POST',
    path: '/activities/:id/askers/:userId/decline',
    rate: ANSWERS,
    summary: 'Decline a driver, who cannot ask again (host only)',
  },
  inviteFriends: {
    ...onOne,
    method: 'POST',
    path: '/activities/:id/invitations',
    rate: hourly('invitations', 60, 'That is a lot of invitations'),
    summary: 'Invite friends of yours, who can then join at once',
    body: z.object({ userIds: z.array(Id, INVITEES).min(1, INVITEES).max(CAP.max, INVITEES) }),
  },
} as const satisfies Record<string, Route>;

export interface ActivityPushes {
  /**
   * To participants and askers: something that Activity Detail shows has changed. After an edit or a cancellation,
   * participants also get the `news`, so that they hold the new pin and time even if the signal then drops.
   */
  'activity:changed': { activityId: string; news?: ActivityNews };
}
