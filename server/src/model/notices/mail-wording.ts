import { nameChanges, NOTICE_KINDS, type MailTopic, type Notice } from '@tds/contract';
import type { Mail } from '../../gateways/mail';

export const APP_NAME = 'Truck Driver Social';

/** It names no zone, since that would tell a mail's reader the region. */
export function localTime(instant: Date, timeZone: string): string {
  const day = instant.toLocaleDateString('en-US', { timeZone, weekday: 'short', month: 'short', day: 'numeric' });
  const time = instant.toLocaleTimeString('en-US', { timeZone, hour: 'numeric', minute: '2-digit' });
  return `${day} at ${time} local time`;
}

function whatHappened({ kind, activity, changes }: Notice): string {
  const { wording } = NOTICE_KINDS[kind];
  if (!activity) return `${wording}.`;
  const edit = changes?.length ? `changed ${nameChanges(changes)}` : 'took the last change back';
  const start = localTime(new Date(activity.startAt), activity.timeZone);
  const verb = kind === 'activity_cancelled' ? 'was to start' : 'starts';
  return [wording, changes && `The host ${edit}`, `It ${verb} ${start}.`].filter(Boolean).join('. ');
}

/** Once an activity is cancelled, nothing else about it is worth telling. */
function worthTelling(notices: Notice[]): Notice[] {
  const cancelled = notices.filter(({ kind }) => kind === 'activity_cancelled');
  const rest = notices.filter(({ activityId }) => !cancelled.some((notice) => notice.activityId === activityId));
  return [...cancelled, ...rest];
}

function news(notices: Notice[], origin: string): string[] {
  return notices.map((notice) => {
    const page = notice.activityRemoved ? 'notices' : `activity/${notice.activityId}`;
    return `${whatHappened(notice)}\n${origin}/app/${page}`;
  });
}

/**
 * Mail rests on other people's servers, so it holds nothing that a driver wrote: even a title can name a place. That
 * about a plan has no time and no activity's address either, as those would tell where its driver will be.
 */
export function wordMail(
  topic: MailTopic,
  { notices: unread, unreadChats }: { notices: Notice[]; unreadChats: number },
  origin: string,
): Pick<Mail, 'subject' | 'text'> | undefined {
  const notices = worthTelling(unread);
  const chats = `You have unread messages in ${unreadChats === 1 ? 'one chat' : `${unreadChats} chats`}`;
  const headings: string[] = [...new Set(notices.map(({ kind }) => NOTICE_KINDS[kind].wording))];
  if (unreadChats > 0) headings.push(chats);
  if (headings.length === 0) return undefined;
  const summary = [headings.map((heading) => `${heading}.`).join('\n'), `${origin}/app/notices`];
  return {
    subject: headings.length === 1 ? headings[0]! : `News from ${APP_NAME}`,
    text: (topic === 'news' ? news(notices, origin) : summary).join('\n\n'),
  };
}
