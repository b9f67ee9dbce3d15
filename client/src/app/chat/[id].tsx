import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButtons } from '@/components/call/CallButtons';
import { ChatFooter } from '@/components/chat/ChatFooter';
import { ChatLines } from '@/components/chat/ChatLines';
import { Empty } from '@/components/shared/Empty';
import { Page } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { useTranscript } from '@/hooks/chat/useTranscript';

export default function ConversationRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const transcript = useTranscript(id);
  const conversation = transcript.conversation.data;

  if (!conversation) {
    const action = { label: t('social.chat.toChats'), onPress: () => router.dismissTo('/chats') };
    return (
      <Page title={t('social.chat.title')}>
        <Remote query={transcript.conversation}>
          {() => (
            <Empty icon="chatbubbles" title={t('social.chat.gone')} hint={t('social.chat.goneHint')} action={action} />
          )}
        </Remote>
      </Page>
    );
  }

  const { title, person, activityId } = conversation;
  const about = person
    ? { icon: 'person-outline' as const, hint: t('social.chat.openProfile'), path: `/driver/${person.id}` }
    : { icon: 'calendar-outline' as const, hint: t('social.chat.openActivity'), path: `/activity/${activityId}` };
  return (
    <Page
      title={title}
      subtitle={person ? about.hint : t('social.chat.group')}
      subtitleLink={{ ...about, onPress: () => router.navigate(about.path) }}
      actions={conversation.canSend && person && <CallButtons person={person} inHeader />}
      footer={<ChatFooter key={id} {...conversation} />}
    >
      <ChatLines key={id} chat={conversation} transcript={transcript} />
    </Page>
  );
}
