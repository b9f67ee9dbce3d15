import { DAY, NOTICE_KINDS, NOTICES_SHOWN, type Notice, type NoticeKind, type SeenNotice } from '@tds/contract';
import {
  deleteNotices,
  deleteNoticesBefore,
  findNoticedActivity,
  KEPT_IN_LIST,
  listMergedRows,
  listNotices,
  lockUnreadNotices,
  markNoticesRead,
  saveNotices,
  type NoticeKey,
} from '../../database/notices/notices';
import type { NoticeRow, StoredChange } from '../../database/tables/chat';
import { newId } from '../../utils/secrets';
import type { Driver } from '../accounts/account';
import { transaction, type World } from '../world';
import { changesTakenBack, describeNotices, hasDroppedOut } from './describing';
import { merged, type FreshNotice } from './merging';

const NOTICE_LIFETIME = 90 * DAY;

interface Payload {
  activityId: string;
  personId: string;
  planId: string;
  changes: StoredChange[];
  content: NonNullable<Notice['content']>;
}

/** A kind, with the payload that the table of kinds asks of it. */
export type Subject = {
  [Kind in NoticeKind]: { kind: Kind } & Pick<Payload, (typeof NOTICE_KINDS)[Kind]['payload'][number]> &
    Partial<Payload>;
}[NoticeKind];

type Reader = Pick<NoticeRow, 'userId' | 'planId'>;

/** What an unread notice must share with a new one for the two to merge. The plan is compared for each reader. */
function mergeKey({ kind, activityId, personId }: Subject): NoticeKey {
  const { mergesBy } = NOTICE_KINDS[kind];
  if (mergesBy === 'planId') return { kind };
  return mergesBy === 'activityId' ? { kind, activityId } : { kind, activityId, personId };
}

async function freshNotices(world: World, readers: Reader[], subject: Subject): Promise<FreshNotice[]> {
  const { kind, activityId = null, personId = null, changes, content } = subject;
  const userIds = readers.map(({ userId }) => userId);
  const found = activityId ? await findNoticedActivity(world.db, activityId, userIds) : undefined;
  const activity = found && {
    title: found.title,
    category: found.category,
    startAt: found.startAt.toISOString(),
    timeZone: found.timeZone,
  };
  const strangers = new Set(found?.strangerIds);
  return readers.map((reader) => ({
    ...reader,
    id: newId(),
    kind,
    activityId,
    personId,
    createdAt: world.now(),
    details: { activity, changes, content },
    asStranger: strangers.has(reader.userId),
    mergedInto: null,
    revision: 0,
    read: false,
    mailed: false,
  }));
}

async function tellReaders(world: World, readers: Reader[], subject: Subject): Promise<void> {
  if (readers.length === 0) return;
  await transaction(world, async (world) => {
    const unread = await lockUnreadNotices(
      world.db,
      readers.map(({ userId }) => userId),
      mergeKey(subject),
    );
    const rows = (await freshNotices(world, readers, subject)).flatMap((fresh) => {
      const own = unread.filter(({ userId, planId }) => userId === fresh.userId && planId === fresh.planId);
      return merged(fresh, own) ?? [];
    });
    const saved = await saveNotices(world.db, subject.kind, rows);
    const whole = saved.some(({ mergedInto }) => mergedInto)
      ? await listMergedRows(world.db, subject.kind, saved)
      : saved;
    for (const { userId, notice } of describeNotices(world, whole)) {
      const takenBack = changesTakenBack(subject.changes, saved.find(({ id }) => id === notice.id)?.details);
      world.fanout.send([userId], 'notice:new', { ...notice, ...(takenBack.length > 0 && { takenBack }) });
    }
  });
}

/** Stores a notice, sends it to those who are connected, and queues its mail, all with the caller's commit. */
export function leaveNotice(world: World, userIds: string[], subject: Subject): Promise<void> {
  return tellReaders(
    world,
    [...new Set(userIds)].map((userId) => ({ userId, planId: subject.planId })),
    subject,
  );
}

/** A driver is told of an activity once, however many of their plans it is on, and however often it moves. */
export function leavePlanNotices(
  world: World,
  activityId: string,
  readers: { userId: string; planId: string }[],
): Promise<void> {
  return tellReaders(world, readers, { kind: 'activity_on_plan', activityId });
}

/** Takes back a notice whose cause has gone, such as a request that was cancelled, and its mail with it. */
export async function withdrawNotice(world: World, userIds: string[], key: NoticeKey): Promise<void> {
  if (userIds.length > 0) world.fanout.send(await deleteNotices(world.db, userIds, key), 'replica:changed', {});
}

export async function latestNotices(world: World, driver: Driver): Promise<Notice[]> {
  const notices = describeNotices(world, await listNotices(world.db, driver.id))
    .map(({ notice }) => notice)
    .filter((notice) => !hasDroppedOut(notice));
  const kept = KEPT_IN_LIST.flatMap((keptKind) => notices.filter(({ kind, read }) => kind === keptKind && !read));
  const listed = new Set([...new Set([...kept, ...notices])].slice(0, NOTICES_SHOWN));
  return notices.filter((notice) => listed.has(notice));
}

export async function readNotices(world: World, driver: Driver, seen?: SeenNotice[]): Promise<void> {
  if (await markNoticesRead(world.db, driver.id, seen)) world.fanout.send([driver.id], 'replica:changed', {});
}

export function dropOldNotices(world: World): Promise<void> {
  return deleteNoticesBefore(world.db, new Date(world.now().getTime() - NOTICE_LIFETIME));
}
