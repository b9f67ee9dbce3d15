import type { CallMedia, CallState, NoticeKind } from '@tds/contract';
import type { Generated } from 'kysely';

export interface ChatTables {
  notices: {
    id: string;
    userId: string;
    kind: NoticeKind;
    activityId: string | null;
    personId: string | null;
    read: Generated<boolean>;
    createdAt: Date;
  };
  conversations: {
    id: string;
    kind: 'direct' | 'activity';
    userA: string | null;
    userB: string | null;
    lastSeq: Generated<number>;
    lastMessageAt: Date | null;
  };
  conversationMembers: { conversationId: string; userId: string; readSeq: Generated<number> };
  messages: {
    id: string;
    conversationId: string;
    seq: number;
    senderId: string;
    clientId: string;
    body: string;
    sentAt: Date;
  };
  callSessions: {
    id: string;
    callerId: string;
    calleeId: string;
    media: CallMedia;
    state: CallState;
    startedAt: Date;
    endedAt: Date | null;
  };
  callSeats: { userId: string; callId: string; sessionId: string | null; seenAt: Date };
}
