import { z } from 'zod';
import { READS, WRITES } from '../core/rates';
import type { Refusals, Route } from '../core/route';
import { paragraph } from '../core/text';
import { ById, ByUserId, Id, Instant } from '../core/values';

export const REASON_LENGTH = { min: 1, max: 500 } as const;
export const ERASURE_DAYS = 7;
export const QUEUE_PAGE = 200;

export const ReportTarget = z.enum(['user', 'activity', 'message']);
export type ReportTarget = z.infer<typeof ReportTarget>;

export const NamedDriver = z.object({ id: z.string(), displayName: z.string() });
export type NamedDriver = z.infer<typeof NamedDriver>;

const Blocked = z.object({ blocked: z.array(NamedDriver) });
const Suspended = z.object({ suspended: z.array(NamedDriver) });

export const NewReport = z.object({ targetType: ReportTarget, targetId: Id, reason: paragraph(REASON_LENGTH) });
export type NewReport = z.infer<typeof NewReport>;

export const ReportState = z.enum(['open', 'actioned', 'dismissed']);
export type ReportState = z.infer<typeof ReportState>;

/** A report as a moderator sees it: words and names, never a place or a distance. */
export const Report = z.object({
  id: z.string(),
  targetType: ReportTarget,
  targetId: z.string(),
  reason: z.string(),
  state: ReportState,
  /** The reported text as it stood when the report was made. */
  evidence: z.string(),
  reporter: NamedDriver,
  author: NamedDriver,
  createdAt: Instant,
});
export type Report = z.infer<typeof Report>;

export const Verdict = z.enum(['dismiss', 'remove', 'suspend']);
export type Verdict = z.infer<typeof Verdict>;

export const Ruling = Report.pick({ id: true, state: true });
export type Ruling = z.infer<typeof Ruling>;

export const safetyRefusals = {
  report_closed: [409, 'This report has already been dealt with'],
  account_deleted: [409, 'This driver has deleted their account'],
  own_account: [409, 'You cannot suspend your own account'],
} as const satisfies Refusals;

const ruling = { method: 'POST', access: 'moderator', params: ById, response: Ruling } as const;

export const safetyRoutes = {
  block: {
    method: 'POST',
    path: '/blocks',
    access: 'driver',
    rate: WRITES,
    summary: 'Block a driver',
    body: ByUserId,
    response: Blocked,
  },
  blocks: {
    method: 'GET',
    path: '/blocks',
    access: 'driver',
    rate: READS,
    summary: 'Whom you have blocked',
    response: Blocked,
  },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:userId',
    access: 'driver',
    rate: WRITES,
    summary: 'Lift a block',
    params: ByUserId,
    response: Blocked,
  },
  report: {
    method: 'POST',
    path: '/reports',
    access: 'driver',
    rate: WRITES,
    summary: 'Report a driver, an activity or a message that you can see',
    body: NewReport,
    response: z.object({ id: z.string() }),
  },
  openReports: {
    method: 'GET',
    path: '/moderation/reports',
    access: 'moderator',
    rate: READS,
    summary: `The ${QUEUE_PAGE} oldest open reports`,
    response: z.object({ reports: z.array(Report) }),
  },
  dismissReport: {
    ...ruling,
    path: '/moderation/reports/:id/dismiss',
    rate: WRITES,
    summary: 'Close a report and change nothing',
  },
  removeReported: {
    ...ruling,
    path: '/moderation/reports/:id/remove',
    rate: WRITES,
    summary: 'Remove the reported activity or message, or the bio and photo of the reported driver',
  },
  suspendReported: {
    ...ruling,
    path: '/moderation/reports/:id/suspend',
    rate: WRITES,
    summary: 'Suspend the reported author',
  },
  suspensions: {
    method: 'GET',
    path: '/moderation/suspensions',
    access: 'moderator',
    rate: READS,
    summary: 'The suspended drivers',
    response: Suspended,
  },
  liftSuspension: {
    method: 'DELETE',
    path: '/moderation/suspensions/:userId',
    access: 'moderator',
    rate: WRITES,
    summary: 'Lift a suspension',
    params: ByUserId,
    response: Suspended,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'account',
    rate: WRITES,
    summary: 'Delete your account',
    status: 202,
  },
} as const satisfies Record<string, Route>;
