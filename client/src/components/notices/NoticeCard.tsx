import type { Notice } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Tag } from '@/components/shared/Tag';
import { Words } from '@/components/shared/Words';
import { messageTime } from '@/utils/message-time';
import { wordNotice } from '@/utils/notice-wording';

export function NoticeCard({ notice, fresh }: { notice: Notice; fresh: boolean }): ReactElement {
  const { t } = useTranslation();
  const { text, path } = wordNotice(notice);
  return (
    <Card className="flex-row" onPress={() => router.navigate(path)}>
      {notice.person ? (
        <Avatar person={notice.person} size={48} />
      ) : (
        <View className="h-[48px] w-[48px] items-center justify-center rounded-full bg-brandSoft">
          <Icon name="calendar" tone="brand" />
        </View>
      )}
      <View className="flex-1 gap-1">
        <Words>{text}</Words>
        <View className="flex-row items-center justify-between gap-2">
          <Words kind="caption" tone="muted">
            {messageTime(notice.createdAt)}
          </Words>
          {fresh && <Tag kind="common" label={t('notices.unread')} />}
        </View>
      </View>
    </Card>
  );
}
