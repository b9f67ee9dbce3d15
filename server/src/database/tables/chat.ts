import type { Category, Change, MailTopic, Notice, NoticeKind } from '@tds/contract';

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
