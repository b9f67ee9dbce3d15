import { offsetMinutesAt, type Change, type Notice } from '@tds/contract';
import type { NamedNotice } from '../../database/notices/notices';
import type { NoticeDetails, StoredChange } from '../../database/tables/chat';
import { nameCard } from '../accounts/account';
import type { World } from '../world';
import { describeChange } from './change-values';

function aboutActivity({ activity, changes }: NoticeDetails): Partial<Notice> {
  if (!activity) return {};
  const { title, category, timeZone } = activity;
  const start = new Date(activity.startAt);
  return {
    activityTitle: title,
    activity: { category, timeZone, startAt: start.toISOString(), startOffsetMin: offsetMinutesAt(start, timeZone) },
    changes: changes?.map((change) => describeChange(change, timeZone)),
  };
}

/** While some of its rows are unread, a notice tells only of those. */
function describeNotice(world: World, id: string, all: NamedNotice[]): Notice {
  const unread = all.filter(({ read }) => !read);
  const rows = unread.length > 0 ? unread : all;
  const latest = rows.reduce((a, b) => (b.revision > a.revision ? b : a));
  const { kind, read, revision, details, personId, displayName, photoId } = latest;
  return {
    id,
    revision,
    kind,
    read,
    createdAt: latest.createdAt.toISOString(),
    count: details.times ?? rows.length,
    activityId: latest.activityId ?? undefined,
    activityRemoved: latest.activityRemoved || undefined,
    planId: latest.planId ?? undefined,
    person: personId && displayName ? nameCard(world, { id: personId, displayName, photoId }) : undefined,
    content: details.content,
    ...aboutActivity(details),
  };
}

/** Makes one notice of the rows that have merged. */
export function describeNotices(world: World, rows: NamedNotice[]): { userId: string; notice: Notice }[] {
  const byNotice = new Map<string, NamedNotice[]>();
  for (const row of rows) {
    const id = row.mergedInto ?? row.id;
    byNotice.set(id, [...(byNotice.get(id) ?? []), row]);
  }
  return Array.from(byNotice, ([id, own]) => ({ userId: own[0]!.userId, notice: describeNotice(world, id, own) }));
}

/** Those of an edit's changes that left no trace in the notice that they merged into. */
export function changesTakenBack(edit: StoredChange[] = [], { activity, changes }: NoticeDetails = {}): Change[] {
  if (!activity || !changes) return [];
  const undone = edit.filter(({ field }) => !changes.some((kept) => kept.field === field));
  return undone.map((change) => describeChange(change, activity.timeZone));
}

/** All its changes were taken back. Its row stays, since a mail may have to say so. */
export function hasDroppedOut({ changes }: Notice): boolean {
  return changes?.length === 0;
}
