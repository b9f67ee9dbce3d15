import type { Notice } from '@tds/contract';
import { i18next } from '@/locales';

export interface NoticeWording {
  topic: 'friends' | 'activities' | 'calls';
  text: string;
  /** The screen that a tap opens. */
  path: string;
}

export function wordNotice({ kind, person, activityId, activityTitle }: Notice): NoticeWording {
  const name = person?.displayName ?? i18next.t('social.notices.someDriver');
  if (kind === 'missed_call')
    return { topic: 'calls', text: i18next.t('calls.missedFrom', { name }), path: `/driver/${person?.id}` };
  const text = i18next.t(`social.notices.kinds.${kind}`, {
    name,
    activity: activityTitle ?? i18next.t('social.notices.someActivity'),
  });
  return activityId
    ? { topic: 'activities', text, path: `/activity/${activityId}` }
    : { topic: 'friends', text, path: '/friends' };
}
