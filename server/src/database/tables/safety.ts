import type { ReportState, ReportTarget, Verdict } from '@tds/contract';

export interface SafetyTables {
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
  reports: {
    id: string;
    reporterId: string;
    authorId: string;
    targetType: ReportTarget;
    targetId: string;
    reason: string;
    evidence: string;
    state: ReportState;
    createdAt: Date;
  };
  moderationActions: {
    id: string;
    moderatorId: string | null;
    action: Verdict | 'lift';
    subjectId: string | null;
    reportId: string | null;
    createdAt: Date;
  };
  suspensions: { identityHash: string; caseId: string };
  deletionRequests: { userId: string; requestedAt: Date; completedAt: Date | null };
}
