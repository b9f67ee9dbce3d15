import { z } from 'zod';
import { NextCursor, PageQuery } from '../core/paging';
import { READS, type Rate } from '../core/rates';
import type { Refusals, Route } from '../core/route';
import { paragraph } from '../core/text';
import { ById, ByUserId, HOUR, Id, Instant, MINUTE } from '../core/values';

export const REASON_LENGTH = { min: 1, max: 500 } as const;
export const ERASURE_DAYS = 7;
export const CLOSED_CHAT_DAYS = 30;
export const MOST_CLOSED_CHATS = 200;
/** What one report holds at most, as repeats add to it. `messages` are those that it takes from closed chats. */
export const REPORT_HOLDS = { characters: 50_000, photos: 5, messages: 20 } as const;
export const REPORTS_PER_TARGET = 20;

const BLOCKS: Rate = { name: 'blocks', count: 200, perMs: HOUR };
const UNBLOCKS: Rate = { name: 'unblocks', count: 100, perMs: HOUR };
const REPORTS: Rate = { name: 'reports', count: 30, perMs: HOUR, reason: 'Too many reports' };
const RULINGS: Rate = { name: 'rulings', count: 600, perMs: MINUTE };
const DELETIONS: Rate = { name: 'deletions', count: 30, perMs: MINUTE };

export const ReportTarget = z.enum(['user', 'activity', 'message']);
export type ReportTarget = z.infer<typeof ReportTarget>;

export const NamedDriver = z.object({ id: z.string(), displayName: z.string() });
export type NamedDriver = z.infer<typeof NamedDriver>;

const Blocked = z.object({ blocked: z.array(NamedDriver) });
const Suspended = z.object({ suspended: z.array(NamedDriver) });
const Filed = z.object({ id: z.string() });

/** It says neither with whom the chat was nor why it closed. */
export const ClosedChat = z.object({ id: z.string(), closedAt: Instant });
export type ClosedChat = z.infer<typeof ClosedChat>;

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
  /** The reported text as it stood when the report was made, and at each repeat. */
  evidence: z.string(),
  /** Copies of a reported driver's photo, if they had one. Fetch them with the session's token. */
  photoUrls: z.array(z.string()).optional(),
  reporter: NamedDriver,
  author: NamedDriver,
  createdAt: Instant,
});
export type Report = z.infer<typeof Report>;

/** The open reports on one target: how many there are, and the oldest of them. */
export const ReportedTarget = z.object({ count: z.int(), reports: z.array(Report) });
export type ReportedTarget = z.infer<typeof ReportedTarget>;

export const Verdict = z.enum(['dismiss', 'remove', 'suspend']);
export type Verdict = z.infer<typeof Verdict>;

export const Ruling = Report.pick({ id: true, state: true }).extend({ verdicts: z.array(Verdict) });
export type Ruling = z.infer<typeof Ruling>;

export const safetyRefusals = {
  report_closed: [409, 'This report has already been dealt with'],
  report_full: [409, 'The moderators have your report, and it has no room for more'],
  own_account: [409, 'Another moderator must rule on your own account'],
} as const satisfies Refusals;

const blocking = { method: 'POST', access: 'driver', rate: BLOCKS, response: Blocked } as const;
const reporting = { method: 'POST', access: 'driver', rate: REPORTS, response: Filed } as const;
const reviewing = { method: 'GET', access: 'moderator', rate: READS } as const;
const ruling = { method: 'POST', access: 'moderator', rate: RULINGS, params: ById, response: Ruling } as const;

export const safetyRoutes = {
  block: { ...blocking, path: '/blocks', summary: 'Block a driver', body: ByUserId },
  blocks: {
    method: 'GET',
    path: '/blocks',
    access: 'driver',
    rate: READS,
    summary: 'Whom you have blocked, each by the name that you last saw',
    response: Blocked,
  },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:userId',
    access: 'driver',
    rate: UNBLOCKS,
    summary: 'Lift a block',
    params: ByUserId,
    response: Blocked,
  },
  report: {
    ...reporting,
    path: '/reports',
    summary: 'Report a driver, an activity or a message, or add to your open report on it',
    body: NewReport,
  },
  closedChats: {
    method: 'GET',
    path: '/closed-chats',
    access: 'driver',
    rate: READS,
    summary: `The chats that have closed to you in the last ${CLOSED_CHAT_DAYS} days, by date alone`,
    response: z.object({ chats: z.array(ClosedChat) }),
  },
  reportClosedChat: {
    ...reporting,
    path: '/closed-chats/:id/report',
    summary: 'Report the other driver of a closed chat, with their last messages',
    params: ById,
    body: NewReport.pick({ reason: true }),
  },
  blockClosedChat: {
    ...blocking,
    path: '/closed-chats/:id/block',
    summary: 'Block the other driver of a closed chat',
    params: ById,
  },
  openReports: {
    ...reviewing,
    path: '/moderation/reports',
    summary: 'The open reports that are not about you, oldest first',
    query: PageQuery,
    response: z.object({ reports: z.array(Report), nextCursor: NextCursor.optional() }),
  },
  reportedTargets: {
    ...reviewing,
    path: '/moderation/targets',
    summary: 'The same reports, with one row for each target',
    query: PageQuery,
    response: z.object({ targets: z.array(ReportedTarget), nextCursor: NextCursor.optional() }),
  },
  reportedPhoto: {
    ...reviewing,
    path: '/moderation/reports/:id/photos/:photoId',
    summary: 'A photo that an open report has kept',
    params: ById.extend({ photoId: Id }),
    produces: 'image/jpeg',
  },
  dismissReport: {
    ...ruling,
    path: '/moderation/reports/:id/dismiss',
    summary: 'Close a report and change nothing',
    body: z.object({
      others: z
        .array(Id)
        .max(REPORTS_PER_TARGET)
        .optional()
        .describe('More reports on its target that you have read, to close with it'),
    }),
  },
  removeReported: {
    ...ruling,
    path: '/moderation/reports/:id/remove',
    summary: 'Remove the reported activity or message, or the bio and photo of the reported driver',
  },
  suspendReported: { ...ruling, path: '/moderation/reports/:id/suspend', summary: 'Suspend the reported author' },
  suspensions: { ...reviewing, path: '/moderation/suspensions', summary: 'The suspended drivers', response: Suspended },
  liftSuspension: {
    method: 'DELETE',
    path: '/moderation/suspensions/:userId',
    access: 'moderator',
    rate: RULINGS,
    summary: 'Lift a suspension',
    params: ByUserId,
    response: Suspended,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'account',
    rate: DELETIONS,
    summary: 'Delete your account',
    status: 202,
  },
} as const satisfies Record<string, Route>;
