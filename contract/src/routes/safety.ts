import { z } from 'zod';
import type { Refusals, Route } from '../core/route';
import { paragraph } from '../core/text';
import { ByUserId, Id } from '../core/values';

export const REASON_LENGTH = { min: 1, max: 500 } as const;

export const ReportTarget = z.enum(['user', 'activity', 'message']);
export type ReportTarget = z.infer<typeof ReportTarget>;

const Blocked = z.object({ blocked: z.array(z.object({ id: z.string(), displayName: z.string() })) });

export const safetyRefusals = {} as const satisfies Refusals;

export const safetyRoutes = {
  block: {
    method: 'POST',
    path: '/blocks',
    access: 'driver',
    summary: 'Block a driver',
    body: ByUserId,
    response: Blocked,
  },
  blocks: { method: 'GET', path: '/blocks', access: 'driver', summary: 'Whom you have blocked', response: Blocked },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:userId',
    access: 'driver',
    summary: 'Lift a block',
    params: ByUserId,
    response: Blocked,
  },
  report: {
    method: 'POST',
    path: '/reports',
    access: 'driver',
    summary: 'Report a driver, an activity or a message that you can see',
    body: z.object({ targetType: ReportTarget, targetId: Id, reason: paragraph(REASON_LENGTH) }),
    response: z.object({ id: z.string() }),
  },
  deleteAccount: { method: 'DELETE', path: '/me', access: 'account', summary: 'Delete your account', status: 202 },
} as const satisfies Record<string, Route>;
