import type { Conversation } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Avatar } from '@/components/shared/Avatar';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { Empty } from '@/components/shared/Empty';
import { List } from '@/components/shared/List';
import { Icon } from '@/components/shared/Icon';
import { Words } from '@/components/shared/Words';
import { ShowMore } from '@/components/shell/ShowMore';
import { useTabBarRoom } from '@/components/shell/TabPage';
import { useSession } from '@/context/session';
import type { More } from '@/hooks/replica/useLaterPages';
import { unsentText } from '@/services/chat/outbox';
import { messageTime } from '@/utils/message-time';

function ConversationRow({ id, title, person, lastMessageAt, lastMessageBody, unread }: Conversation): ReactElement {
  const { t } = useTranslation();
  const failed = useStore(useSession().outbox.state, ({ unsent }) =>
    unsent.find(({ conversationId, status }) => conversationId === id && status === 'failed'),
  );
  return (
    <Card className="mx-4 mb-3 flex-row items-center" onPress={() => router.push(`/chat/${id}`)}>
      {person ? (
        <Avatar person={person} />
      ) : (
        <View className="h-[56px] w-[56px] items-center justify-center rounded-2xl bg-common">
          <Icon name="people" tone="onAccent" size={26} />
        </View>
      )}
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Words kind="strong" numberOfLines={1} className="flex-1">
            {title}
          </Words>
          {lastMessageAt && (
            <Words kind="caption" tone="muted">
              {messageTime(lastMessageAt, { brief: true })}
            </Words>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <Words tone={failed ? 'danger' : unread ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
            {failed ? `${unsentText(failed)}: ${failed.body}` : (lastMessageBody ?? t('social.chat.silent'))}
          </Words>
          <Badge count={unread} />
        </View>
      </View>
    </Card>
  );
}

export function ConversationRows({ conversations, more }: { conversations: Conversation[]; more: More }): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarRoom();
  return (
    <List
      data={conversations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ConversationRow {...item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop: 16, paddingBottom }}
      ListFooterComponent={<ShowMore {...more} />}
      ListEmptyComponent={
        <Empty
          icon="chatbubbles"
          title={t('social.chat.empty')}
          hint={t('social.chat.emptyHint')}
          action={{ label: t('social.chat.browse'), onPress: () => router.navigate('/activities') }}
        />
      }
    />
  );
}
