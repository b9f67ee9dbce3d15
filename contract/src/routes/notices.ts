import { z } from 'zod';
import { PUBLIC_READS, READS, type Rate } from '../core/rates';
import type { Route } from '../core/route';
import { Id, Instant, MINUTE } from '../core/values';
import { Change } from '../rules/notice-changes';
import { NOTICE_KINDS } from '../rules/notice-kinds';
import { Activity } from './activity-shapes';
import { NameCard } from './people';

/** The list holds this many of the latest notices. An unread cancellation or change keeps its place among them. */
export const NOTICES_SHOWN = 100;

const NOTICE_MARKS: Rate = { name: 'notice-marks', count: 120, perMs: MINUTE };

export type NoticeKind = keyof typeof NOTICE_KINDS;
export const NoticeKind = z.enum(Object.keys(NOTICE_KINDS) as NoticeKind[]);

export const Notice = z.object({
  /** A notice keeps its id when another merges into it, and its revision rises. */
  id: z.string(),
  revision: z.int(),
  kind: NoticeKind,
  read: z.boolean(),
  createdAt: Instant,
  /** How many joins, calls or activities it stands for. The other fields tell of the latest. */
  count: z.int(),
  activityId: z.string().optional(),
  /** A moderator removed the activity, so it no longer opens. */
  activityRemoved: z.literal(true).optional(),
  /** These two are as they were when the notice was left. */
  activityTitle: z.string().optional(),
  activity: Activity.pick({ category: true, startAt: true, timeZone: true, startOffsetMin: true }).optional(),
  /** The driver who joined, asked, invited, accepted or called. */
  person: NameCard.optional(),
  planId: z.string().optional(),
  changes: z.array(Change).optional(),
  /** What a moderator removed. */
  content: z.enum(['activity', 'message', 'profile']).optional(),
});
export type Notice = z.infer<typeof Notice>;

export const SeenNotice = z.object({ id: Id, revision: z.int32().min(0) });
export type SeenNotice = z.infer<typeof SeenNotice>;

const unsubscribing = {
  path: '/mail/unsubscribe/:userId/:key',
  access: 'public',
  rate: PUBLIC_READS,
  params: z.object({ userId: Id, key: Id }),
  produces: 'text/html; charset=utf-8',
} as const;

export const noticeRoutes = {
  notices: {
    method: 'GET',
    path: '/notices',
    access: 'driver',
    rate: READS,
    summary: 'Your latest notices, newest first',
    response: z.object({ notices: z.array(Notice) }),
  },
  readNotices: {
    method: 'POST',
    path: '/notices/read',
    access: 'driver',
    rate: NOTICE_MARKS,
    summary: 'Mark the notices that you have seen as read, or without `seen`, all of them',
    body: z.object({
      seen: z
        .array(SeenNotice)
        .max(2 * NOTICES_SHOWN)
        .optional(),
    }),
  },
  unsubscribePage: {
    ...unsubscribing,
    method: 'GET',
    summary: 'The page behind the link in a mail. Opening it changes nothing',
  },
  unsubscribe: {
    ...unsubscribing,
    method: 'POST',
    form: true,
    summary: 'Turn `mailNotices` off (RFC 8058)',
  },
} as const satisfies Record<string, Route>;

export interface NoticePushes {
  /**
   * It takes the place of a notice with the same id, and one with empty `changes` leaves the list. `takenBack` has the
   * steps back to an old value, for a driver who saw the notice go by without reading it.
   */
  'notice:new': Notice & { takenBack?: Change[] };
}
