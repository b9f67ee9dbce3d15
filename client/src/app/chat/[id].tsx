import type { Conversation } from '@tds/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButtons } from '@/components/call/CallButtons';
import { ActivityStrip } from '@/components/chat/ActivityStrip';
import { ChatFooter } from '@/components/chat/ChatFooter';
import { ChatLines } from '@/components/chat/ChatLines';
import { MessageMenu } from '@/components/chat/MessageMenu';
import { Button } from '@/components/shared/Button';
import { Empty } from '@/components/shared/Empty';
import { Page, Scroll } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { useTranscript, type OpenTranscript } from '@/hooks/chat/useTranscript';
import type { Line } from '@/services/chat/lines';

function NoChat({ query }: { query: OpenTranscript['conversation'] }): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('social.chat.toChats'), onPress: () => router.dismissTo('/chats') };
  return (
    <Page title={t('social.chat.title')}>
      <Remote query={query}>
        {() => (
          <Scroll>
            <Empty
              drawing="map"
              icon="chatbubbles"
              title={t('social.chat.gone')}
              hint={t('social.chat.goneHint')}
              action={action}
            />
            <Button kind="plain" label={t('safety.closed.title')} onPress={() => router.push('/closed-chats')} />
          </Scroll>
        )}
      </Remote>
    </Page>
  );
}

function ChatPage({ chat, children }: { chat: Conversation; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { title, person, activityId, activity, canSend } = chat;
  const hint = t('social.chat.openProfile');
  return (
    <Page
      title={title}
      subtitle={person ? hint : undefined}
      subtitleLink={
        person ? { icon: 'person-outline', hint, onPress: () => router.navigate(`/driver/${person.id}`) } : undefined
      }
      actions={canSend && person && <CallButtons person={person} inHeader />}
      below={activityId && activity && <ActivityStrip id={activityId} activity={activity} />}
      footer={<ChatFooter {...chat} />}
    >
      {children}
    </Page>
  );
}

export default function ConversationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const transcript = useTranscript(id);
  const chat = transcript.conversation.data;
  const [held, setHeld] = useState<Line>();
  return (
    <>
      {chat ? (
        <ChatPage key={id} chat={chat}>
          <ChatLines chat={chat} transcript={transcript} onHold={setHeld} />
        </ChatPage>
      ) : (
        <NoChat query={transcript.conversation} />
      )}
      {/* Outside the chat, so that a half-written report outlasts a block by the driver whom it is about. */}
      {held && <MessageMenu line={held} onClose={() => setHeld(undefined)} />}
    </>
  );
}
