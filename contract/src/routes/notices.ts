import { z } from 'zod';
import { READS, WRITES } from '../core/rates';
import type { Route } from '../core/route';
import { Instant } from '../core/values';
import { NameCard } from './people';

export const NoticeKind = z.enum([
  'activity_changed',
  'activity_cancelled',
  'activity_joined',
  'guest_removed',
  'friend_request',
  'friend_accepted',
  'missed_call',
]);
export type NoticeKind = z.infer<typeof NoticeKind>;

export const Notice = z.object({
  id: z.string(),
  kind: NoticeKind,
  read: z.boolean(),
  createdAt: Instant,
  activityId: z.string().optional(),
  activityTitle: z.string().optional(),
  /** The driver who joined, asked, accepted or called. */
  person: NameCard.optional(),
});
export type Notice = z.infer<typeof Notice>;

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
    rate: WRITES,
    summary: 'Mark all notices as read',
  },
} as const satisfies Record<string, Route>;

export interface NoticePushes {
  'notice:new': Notice;
}
