import type { NotificationSwitches } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import { Card } from '@/components/shared/Card';
import type { IconName } from '@/components/shared/Icon';
import { SettingRow } from '@/components/shared/SettingRow';
import { Words } from '@/components/shared/Words';
import { useMe } from '@/hooks/accounts/useMe';
import { useSettings } from '@/hooks/accounts/useSettings';

const TOPICS: [keyof NotificationSwitches, IconName][] = [
  ['messages', 'chatbubble'],
  ['friends', 'person-add'],
  ['activities', 'calendar'],
];

export function NotificationToggles(): ReactElement {
  const { t } = useTranslation();
  const { notifications: choices, mailNotices, change } = useSettings();
  const { email } = useMe();
  return (
    <Card>
      <Words kind="heading">{t('notices.toggles')}</Words>
      {TOPICS.map(([topic, icon]) => (
        <SettingRow
          key={topic}
          role="switch"
          icon={icon}
          title={t(`notices.topics.${topic}`)}
          checked={choices[topic]}
          onPress={() => change({ notifications: { [topic]: !choices[topic] } })}
        />
      ))}
      <Words kind="caption" tone="muted">
        {t('notices.togglesHint')}
      </Words>
      {email ? (
        <SettingRow
          role="switch"
          icon="mail"
          title={t('notices.mail')}
          detail={t('notices.mailTo', { email })}
          checked={mailNotices}
          onPress={() => change({ mailNotices: !mailNotices })}
        />
      ) : (
        <Banner kind="note" message={t('notices.noAddress')} />
      )}
    </Card>
  );
}
