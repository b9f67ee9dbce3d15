import { NOTICE_KINDS, SECOND } from '@tds/contract';
import type { NoticeRow } from '../../database/tables/chat';
import { mergeChanges, movesTimeOrPlace } from './change-values';

/** However long a host goes on editing, the mail waits no longer than this for the last edit. */
const LONGEST_FLOOD = 40 * SECOND;

type MailTimes = Pick<NoticeRow, 'mailAt' | 'mailBy'>;
export type FreshNotice = Omit<NoticeRow, keyof MailTimes>;

const NO_MAIL: MailTimes = { mailAt: null, mailBy: null };

function mailTimes({ kind, createdAt, details }: FreshNotice, { mailAt, mailBy } = NO_MAIL): MailTimes {
  if (!NOTICE_KINDS[kind].mail || (details.changes && !movesTimeOrPlace(details.changes))) return { mailAt, mailBy };
  const latest = mailBy ?? new Date(createdAt.getTime() + LONGEST_FLOOD);
  return { mailAt: createdAt < latest ? createdAt : latest, mailBy: latest };
}

/** The row to store, given the reader's unread rows that it can merge with, latest first. Nothing for a mere repeat. */
export function merged(fresh: FreshNotice, unread: NoticeRow[]): NoticeRow | undefined {
  const [latest] = unread;
  if (!latest) return { ...fresh, ...mailTimes(fresh) };
  const revision = latest.revision + 1;
  const same = unread.find(
    ({ activityId, personId }) => activityId === fresh.activityId && personId === fresh.personId,
  );
  if (!same) return { ...fresh, ...mailTimes(fresh), revision, mergedInto: latest.mergedInto ?? latest.id };

  const renewed = { ...fresh, ...mailTimes(fresh, same), id: same.id, revision };
  if (fresh.details.changes) {
    const changes = mergeChanges(same.details.changes ?? [], fresh.details.changes);
    // A guest who was mailed the new time must also be mailed that the old one is back.
    const mailing = movesTimeOrPlace(changes) || same.mailed ? {} : NO_MAIL;
    return { ...renewed, ...mailing, details: { ...fresh.details, changes } };
  }
  if (NOTICE_KINDS[fresh.kind].mergesBy === 'personId')
    return { ...renewed, details: { times: (same.details.times ?? 1) + 1 } };
  // Each removal is news, though it names the same kind of thing.
  return fresh.details.content && { ...fresh, ...NO_MAIL };
}
