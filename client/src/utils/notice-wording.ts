import type { Notice } from '@tds/contract';
import { i18next } from '@/locales';

export interface NoticeWording {
  topic: 'friends' | 'activities';
  text: string;
  /** The screen that a tap opens. */
  path: string;
}

export function wordNotice({ kind, person, activityId, activityTitle }: Notice): NoticeWording {
  const text = i18next.t(`social.notices.kinds.${kind}`, {
    name: person?.displayName ?? i18next.t('social.notices.someDriver'),
    activity: activityTitle ?? i18next.t('social.notices.someActivity'),
  });
  return activityId
    ? { topic: 'activities', text, path: `/activity/${activityId}` }
    : { topic: 'friends', text, path: '/friends' };
}
