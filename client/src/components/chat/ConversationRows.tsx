import type { Conversation } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Avatar } from '@/components/shared/Avatar';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { CategoryDisc } from '@/components/shared/CategoryDisc';
import { Empty } from '@/components/shared/Empty';
import { List } from '@/components/shared/List';
import { Tag } from '@/components/shared/Tag';
import { Words } from '@/components/shared/Words';
import { ShowMore } from '@/components/shell/ShowMore';
import { useTabBarRoom } from '@/components/shell/TabPage';
import { useSession } from '@/context/session';
import { useUnits } from '@/hooks/accounts/useUnits';
import { useChatActivity, type ChatActivity } from '@/hooks/chat/useChatActivity';
import { useReplica } from '@/hooks/replica/useHeld';
import type { More } from '@/hooks/replica/useLaterPages';
import { useNow } from '@/hooks/useNow';
import { unsentText } from '@/services/chat/outbox';
import { messageTime } from '@/utils/message-time';

const FACE = 60;

function DayAndPlace({ activity, now }: { activity: ChatActivity; now: number }): ReactElement {
  const { when, place, tag } = useChatActivity(activity, now);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Words kind="label" tone="brand">
          {when}
        </Words>
        <Words kind="caption" tone="muted" numberOfLines={1}>
          {place}
        </Words>
      </View>
      <View>{tag && <Tag {...tag} />}</View>
    </View>
  );
}

function ConversationRow({ chat, now }: { chat: Conversation; now: number }): ReactElement {
  const { t } = useTranslation();
  const { id, title, person, activity, lastMessageAt, lastMessageBody, unread } = chat;
  const unsent = useStore(useSession().outbox.state, (outbox) => {
    const here = outbox.unsent.filter(({ conversationId }) => conversationId === id);
    return here.find(({ status }) => status === 'failed') ?? here.at(-1);
  });
  const units = useUnits();
  const isSystem = useReplica(({ transcripts }) => transcripts[id]?.messages.at(-1)?.system);
  const last = lastMessageBody && isSystem ? units.place(lastMessageBody) : lastMessageBody;
  const preview = unsent
    ? t(`social.chat.unsentPreview.${unsent.status}`, { status: unsentText(unsent), body: unsent.body })
    : (last ?? t('social.chat.silent'));
  return (
    <Card tight action={id} className="mx-4 mb-2.5 flex-row items-center" onPress={() => router.push(`/chat/${id}`)}>
      {person ? (
        <Avatar person={person} size={FACE} />
      ) : (
        <CategoryDisc category={activity?.category ?? 'other'} size={FACE} />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Words kind="name" numberOfLines={1} className="flex-1">
            {title}
          </Words>
          {lastMessageAt && (
            <Words kind="caption" tone="muted" maxFontSizeMultiplier={1.4}>
              {messageTime(lastMessageAt, { now, brief: true })}
            </Words>
          )}
        </View>
        {activity && <DayAndPlace activity={activity} now={now} />}
        <View className="flex-row items-center gap-2">
          <Words
            kind={unread ? 'strong' : 'body'}
            tone={unsent?.status === 'failed' ? 'danger' : unread ? 'ink' : 'muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Words>
          <Badge count={unread} />
        </View>
      </View>
    </Card>
  );
}

export function ConversationRows({ conversations, more }: { conversations: Conversation[]; more: More }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const paddingBottom = useTabBarRoom();
  return (
    <List
      data={conversations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ConversationRow chat={item} now={now} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop: 16, paddingBottom }}
      ListFooterComponent={<ShowMore {...more} />}
      ListEmptyComponent={
        <Empty
          drawing="chat"
          title={t('social.chat.empty')}
          hint={t('social.chat.emptyHint')}
          action={{ label: t('social.chat.browse'), onPress: () => router.navigate('/activities') }}
        />
      }
    />
  );
}
