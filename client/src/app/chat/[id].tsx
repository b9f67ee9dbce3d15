import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CallButtons } from '@/components/call/CallButtons';
import { ChatFooter } from '@/components/chat/ChatFooter';
import { ChatLines } from '@/components/chat/ChatLines';
import { Empty } from '@/components/shared/Empty';
import { Page } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { RoundButton } from '@/components/shared/RoundButton';
import { useConversations } from '@/hooks/useSocialLists';

/** In a narrower window, four round buttons would leave the name no room. */
const ROOMY_HEADER = 375;

export default function ConversationRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch, isFetching } = useConversations();
  const { width, fontScale } = useWindowDimensions();
  const conversation = data?.find((candidate) => candidate.id === id);

  if (!conversation) {
    // The list on the phone may be older than the conversation, so only a fresh one shows that it is gone.
    const query = { data: isFetching || error ? undefined : data, error, refetch };
    const action = { label: t('social.chat.toChats'), onPress: () => router.dismissTo('/chats') };
    return (
      <Page title={t('social.chat.title')}>
        <Remote query={query}>
          {() => (
            <Empty icon="chatbubbles" title={t('social.chat.gone')} hint={t('social.chat.goneHint')} action={action} />
          )}
        </Remote>
      </Page>
    );
  }

  const { title, person, activityId } = conversation;
  const callee = conversation.canSend && person;
  const roomy = width / fontScale >= ROOMY_HEADER;
  const about = person
    ? { icon: 'person-outline' as const, label: t('social.chat.openProfile'), path: `/driver/${person.id}` }
    : { icon: 'calendar-outline' as const, label: t('social.chat.openActivity'), path: `/activity/${activityId}` };
  return (
    <Page
      title={title}
      subtitle={person ? undefined : t('social.chat.group')}
      actions={
        <>
          {callee && roomy && <CallButtons person={callee} inHeader />}
          <RoundButton
            kind="header"
            icon={about.icon}
            label={about.label}
            onPress={() => router.navigate(about.path)}
          />
        </>
      }
      footer={<ChatFooter key={id} {...conversation} />}
    >
      {callee && !roomy && (
        <View className="flex-row flex-wrap gap-2 px-4 pt-2">
          <CallButtons person={callee} />
        </View>
      )}
      <ChatLines key={id} conversationId={id} group={!person} />
    </Page>
  );
}
