import { NOTICE_KINDS, type Notice, type NoticeRules } from '@tds/contract';
import { i18next } from '@/locales';

export interface NoticeWording {
  topic: NoticeRules['switch'];
  text: string;
  /** The screen that a tap opens. */
  path: string;
}

export function wordNotice({ kind, person, activityId, activityTitle }: Notice): NoticeWording {
  const { switch: topic, wording } = NOTICE_KINDS[kind];
  const name = person?.displayName ?? i18next.t('notices.someDriver');
  if (kind === 'missed_call')
    return { topic, text: i18next.t('calls.missedFrom', { name }), path: `/driver/${person?.id}` };
  const text = i18next.t(`notices.kinds.${kind}`, {
    name,
    defaultValue: wording,
    activity: activityTitle ?? i18next.t('notices.someActivity'),
  });
  return activityId ? { topic, text, path: `/activity/${activityId}` } : { topic, text, path: '/friends' };
}
