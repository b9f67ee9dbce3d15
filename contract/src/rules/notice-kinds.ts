/** News is mailed at once, a digest at most every 6 hours, and what is on a plan at most once a day. */
export type MailTopic = 'news' | 'digest' | 'plan';

export interface NoticeRules {
  /** What it must be left with. */
  payload: readonly ('activityId' | 'personId' | 'changes' | 'content')[];
  /** The notification switch that silences its toast and its mail. It is listed either way. */
  switch: 'activities' | 'friends' | null;
  /** Unread notices of this kind that share this are one notice. Without it, only a repeat is. */
  mergesBy: 'activityId' | 'personId' | 'planId' | null;
  mail: MailTopic | null;
  /** Missing it means a drive for nothing, so only `mailNotices` stops its mail. */
  vital?: true;
  /** What happened, with no name, title or place in it, so that a mail may say it. */
  wording: string;
}

export const NOTICE_KINDS = {
  activity_changed: {
    payload: ['activityId', 'changes'],
    switch: 'activities',
    mergesBy: 'activityId',
    mail: 'news',
    vital: true,
    wording: 'One of your activities has changed',
  },
  activity_cancelled: {
    payload: ['activityId'],
    switch: 'activities',
    mergesBy: null,
    mail: 'news',
    vital: true,
    wording: 'One of your activities was cancelled',
  },
  activity_joined: {
    payload: ['activityId', 'personId'],
    switch: 'activities',
    mergesBy: 'activityId',
    mail: null,
    wording: 'A driver joined your activity',
  },
  activity_asked: {
    payload: ['activityId', 'personId'],
    switch: 'activities',
    mergesBy: null,
    mail: 'news',
    wording: 'A driver asks to join your activity',
  },
  ask_accepted: {
    payload: ['activityId'],
    switch: 'activities',
    mergesBy: null,
    mail: 'news',
    wording: 'You are in: the host said yes',
  },
  ask_declined: {
    payload: ['activityId'],
    switch: 'activities',
    mergesBy: null,
    mail: 'news',
    wording: 'The host could not fit you in this time',
  },
  activity_invited: {
    payload: ['activityId', 'personId'],
    switch: 'activities',
    mergesBy: null,
    mail: 'news',
    wording: 'You are invited to an activity',
  },
  activity_on_plan: {
    payload: ['activityId'],
    switch: 'activities',
    mergesBy: 'planId',
    mail: 'plan',
    wording: 'There is a new activity for you',
  },
  guest_removed: {
    payload: ['activityId'],
    switch: 'activities',
    mergesBy: null,
    mail: null,
    wording: 'The host removed you from an activity',
  },
  content_removed: {
    payload: ['content'],
    switch: null,
    mergesBy: null,
    mail: null,
    wording: 'A moderator removed something that you posted',
  },
  friend_request: {
    payload: ['personId'],
    switch: 'friends',
    mergesBy: null,
    mail: 'digest',
    wording: 'You have a friend request',
  },
  friend_accepted: {
    payload: ['personId'],
    switch: 'friends',
    mergesBy: null,
    mail: null,
    wording: 'Your friend request was accepted',
  },
  missed_call: {
    payload: ['personId'],
    switch: 'friends',
    mergesBy: 'personId',
    mail: 'digest',
    wording: 'You missed a call',
  },
} as const satisfies Record<string, NoticeRules>;
