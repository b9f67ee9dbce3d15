import type { NoticeKind, ReportTarget } from '@tds/contract';
import type { Generated } from 'kysely';

export interface SafetyTables {
  notices: {
    id: string;
    userId: string;
    kind: NoticeKind;
    activityId: string | null;
    personId: string | null;
    read: Generated<boolean>;
    createdAt: Date;
  };
  reports: {
    id: string;
    reporterId: string;
    targetType: ReportTarget;
    targetId: string;
    reason: string;
    state: 'open' | 'actioned' | 'dismissed';
    createdAt: Date;
  };
  deletionRequests: { userId: string; requestedAt: Date; completedAt: Date | null };
}
