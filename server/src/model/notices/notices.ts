import { DAY, type Notice, type NoticeKind } from '@tds/contract';
import { deleteNoticesBefore, insertNotices, listNotices, type NamedNotice } from '../../database/notices/notices';
import { newId } from '../../utils/secrets';
import { nameCard, type Driver } from '../accounts/account';
import type { World } from '../world';

const NOTICES_SHOWN = 100;
const NOTICE_LIFETIME = 90 * DAY;

interface Subject {
  kind: NoticeKind;
  activityId?: string;
  personId?: string;
}

function describeNotice(world: World, notice: NamedNotice): Notice {
  const { id, kind, read, personId, displayName, photoId } = notice;
  return {
    id,
    kind,
    read,
    createdAt: notice.createdAt.toISOString(),
    activityId: notice.activityId ?? undefined,
    activityTitle: notice.activityTitle ?? undefined,
    person: personId && displayName ? nameCard(world, { id: personId, displayName, photoId }) : undefined,
  };
}

/** Stored for those who are away, and sent at once to those who are connected. */
export async function leaveNotice(world: World, userIds: string[], subject: Subject): Promise<void> {
  const notices = userIds.map((userId) => ({ ...subject, id: newId(), userId, createdAt: world.now() }));
  for (const notice of await insertNotices(world.db, notices))
    world.fanout.send([notice.userId], 'notice:new', describeNotice(world, notice));
}

export async function latestNotices(world: World, driver: Driver): Promise<Notice[]> {
  const notices = await listNotices(world.db, driver.id, NOTICES_SHOWN);
  return notices.map((notice) => describeNotice(world, notice));
}

export function dropOldNotices(world: World): Promise<void> {
  return deleteNoticesBefore(world.db, new Date(world.now().getTime() - NOTICE_LIFETIME));
}
