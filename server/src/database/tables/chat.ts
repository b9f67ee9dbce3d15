import type { CallMedia, CallState, Category, Change, MailTopic, Notice, NoticeKind } from '@tds/contract';
import type { Generated } from 'kysely';

/** Values that can be compared, which model/notices/changes.ts makes and describes. */
export interface StoredChange {
  field: Exclude<Change['field'], 'placeLabel'>;
  from: unknown;
  to: unknown;
}

/** What the notice told of when it was left, so that an old one cannot be used to follow an activity. */
export interface NoticeDetails {
  activity?: { title: string; category: Category; startAt: string; timeZone: string };
  changes?: StoredChange[];
  content?: Notice['content'];
  /** How often it has happened, if more than once. */
  times?: number;
}

/** One subject of a notice, such as one of the drivers who joined. */
export interface NoticeRow {
  id: string;
  userId: string;
  kind: NoticeKind;
  activityId: string | null;
  personId: string | null;
  planId?: string | null;
  read: boolean;
  createdAt: Date;
  mergedInto: string | null;
  revision: number;
  details: NoticeDetails;
  asStranger: boolean;
  mailAt: Date | null;
  mailBy: Date | null;
  mailed: boolean;
}

/** Drivers are mailed about notices, and moderators about reports. */
export type Topic = MailTopic | 'reports';

interface Mailing {
  userId: string;
  topic: Topic;
  freeAt: Date;
}

export interface ChatTables {
  notices: NoticeRow;
  planNotices: NoticeRow;
  mailings: Mailing;
  planMailings: Mailing;
  reportMails: { userId: string; mailAt: Date };
  presences: { userId: string; seenAt: Date };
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
    system: boolean;
  };
  callSessions: {
    id: string;
    callerId: string;
    calleeId: string;
    media: CallMedia;
    state: CallState;
    startedAt: Date;
    endedAt: Date | null;
    unheard: boolean;
  };
  callSeats: { userId: string; callId: string; sessionId: string | null; seenAt: Date };
}
