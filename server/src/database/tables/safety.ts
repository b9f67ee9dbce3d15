import type { ReportState, ReportTarget, Verdict } from '@tds/contract';
import type { Generated } from 'kysely';

export interface SafetyTables {
  blocks: { blockerId: string; blockedId: string; nameSeen: Generated<string>; createdAt: Date };
  blockedIdentities: { blockerId: string; blockedId: string | null; hash: string };
  closedChats: {
    id: Generated<string>;
    userId: string;
    otherId: string;
    conversationId: string;
    lastSeq: number;
    nameSeen: string;
    closedAt: Date;
  };
  reports: {
    id: string;
    reporterId: string;
    authorId: string;
    targetType: ReportTarget;
    targetId: string;
    reason: string;
    evidence: string;
    state: ReportState;
    verdicts: Generated<Verdict[]>;
    createdAt: Date;
  };
  reportPhotos: { reportId: string; photoId: string; image: Uint8Array };
  removedBios: { userId: string; hash: string };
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
