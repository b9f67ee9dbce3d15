import { NOTICE_KINDS, type MailTopic, type Notice, type NoticeRules } from '@tds/contract';
import {
  dequeueChats,
  dequeueNotices,
  dequeueReportMail,
  listQueuedChats,
  listQueuedNotices,
} from '../../database/notices/mail-queue';
import { listNotices, listStarts } from '../../database/notices/notices';
import type { User } from '../../database/tables/accounts';
import type { Topic } from '../../database/tables/chat';
import type { Mail } from '../../gateways/mail';
import { isModerator } from '../accounts/account';
import type { World } from '../world';
import { describeNotices } from './describing';
import { wordMail } from './mail-wording';

export interface Contents {
  /** Missing if nothing is left to tell. */
  words?: Pick<Mail, 'subject' | 'text'>;
  dequeue(mailed: boolean): Promise<void>;
}

function isSwitchedOn({ notifyActivities, notifyFriends }: User, { kind }: Notice): boolean {
  const { switch: name, vital }: NoticeRules = NOTICE_KINDS[kind];
  return vital || !name || { activities: notifyActivities, friends: notifyFriends }[name];
}

/** A notice shows its activity as it was, but a mail must not give an old time, or invite to what is off. */
async function upToDate(world: World, userId: string, notices: Notice[]): Promise<Notice[]> {
  const ids = notices.flatMap(({ activityId }) => activityId ?? []);
  const starts = await listStarts(world.db, userId, ids, world.now());
  return notices.flatMap((notice) => {
    if (!notice.activity || notice.kind === 'activity_cancelled') return notice;
    const start = starts.find(({ id }) => id === notice.activityId);
    if (!start) return [];
    const activity = { ...notice.activity, startAt: start.startAt.toISOString(), timeZone: start.timeZone };
    return { ...notice, activity };
  });
}

async function aboutNotices(world: World, user: User, topic: MailTopic): Promise<Contents> {
  const queued = await listQueuedNotices(world.db, { userId: user.id, topic });
  const chats = topic === 'digest' ? await listQueuedChats(world.db, user.id) : [];
  // Read as the driver would read them now, so that a block, a deletion or a narrower audience since then counts.
  const rows = (await listNotices(world.db, user.id)).filter(
    ({ id, read }) => !read && queued.some((row) => row.id === id),
  );
  const wanted = describeNotices(world, rows)
    .map(({ notice }) => notice)
    .filter((notice) => isSwitchedOn(user, notice));
  const notices = topic === 'news' ? await upToDate(world, user.id, wanted) : wanted;
  const unreadChats = user.notifyMessages ? chats.filter(({ unread }) => unread).length : 0;
  return {
    words: wordMail(topic, { notices, unreadChats }, world.origin()),
    async dequeue(mailed) {
      await dequeueNotices(world.db, topic, queued, mailed);
      await dequeueChats(
        world.db,
        user.id,
        chats.map(({ id }) => id),
      );
    },
  };
}

function aboutReports(world: World, user: User): Contents {
  const subject = 'Reports are waiting for a moderator';
  return {
    words: isModerator(world, user) ? { subject, text: `${subject}.\n\n${world.origin()}/app/moderation` } : undefined,
    dequeue: () => dequeueReportMail(world.db, user.id),
  };
}

export async function contentsFor(world: World, user: User, topic: Topic): Promise<Contents> {
  return topic === 'reports' ? aboutReports(world, user) : aboutNotices(world, user, topic);
}
