import type { Notice } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { CategoryDisc } from '@/components/shared/CategoryDisc';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useUnits } from '@/hooks/accounts/useUnits';
import { openScreen } from '@/hooks/notices/open-screen';
import { agoText } from '@/utils/message-time';
import { wordNotice } from '@/utils/notice-wording';

const SIGNS: Record<Notice['kind'], [IconName, string]> = {
  activity_changed: ['megaphone', 'bg-live'],
  activity_cancelled: ['close', 'bg-action'],
  activity_joined: ['add', 'bg-common'],
  activity_asked: ['mci:hand-back-right', 'bg-live'],
  ask_accepted: ['checkmark', 'bg-common'],
  ask_declined: ['remove', 'bg-info'],
  activity_invited: ['mail', 'bg-info'],
  activity_on_plan: ['navigate', 'bg-info'],
  guest_removed: ['remove', 'bg-action'],
  content_removed: ['shield', 'bg-action'],
  friend_request: ['person-add', 'bg-info'],
  friend_accepted: ['checkmark', 'bg-common'],
  missed_call: ['call', 'bg-action'],
};

function Picture({ notice: { kind, person, activity } }: { notice: Notice }): ReactElement {
  const [icon, fill] = SIGNS[kind];
  if (!person && !activity)
    return (
      <View className="h-[48px] w-[48px] items-center justify-center rounded-full bg-brandSoft">
        <Icon name={icon} tone="brand" />
      </View>
    );
  return (
    <View className="self-start">
      {person ? <Avatar person={person} size={48} /> : <CategoryDisc category={activity!.category} size={48} />}
      <View
        className={`absolute -bottom-1 -right-1 h-[24px] w-[24px] items-center justify-center rounded-full border-2 border-surface ${fill}`}
      >
        <Icon name={icon} tone="onAccent" size={13} />
      </View>
    </View>
  );
}

export function NoticeRow({ notice, fresh, now }: { notice: Notice; fresh: boolean; now: number }): ReactElement {
  const { t } = useTranslation();
  const { headline, lines, path } = wordNotice(notice, useUnits());
  return (
    <Tappable
      role="button"
      action={notice.id}
      onPress={() => openScreen(path)}
      className={`flex-row gap-3 rounded-2xl border border-line p-3 active:opacity-70 ${fresh ? 'bg-brandSoft' : 'bg-surface'}`}
    >
      <Picture notice={notice} />
      <View className="flex-1 justify-center gap-0.5">
        <Words kind="strong">{headline}</Words>
        {lines.map((line) => (
          <Words key={line}>{line}</Words>
        ))}
        <Words kind="caption" tone="muted">
          {agoText(Date.parse(notice.createdAt), now)}
        </Words>
      </View>
      {fresh && (
        <View role="img" aria-label={t('notices.unread')} className="mt-2 h-2.5 w-2.5 rounded-full bg-action" />
      )}
    </Tappable>
  );
}
