import type { FlashListRef } from '@shopify/flash-list';
import type { Conversation, Message } from '@tds/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { Button } from '@/components/shared/Button';
import { Empty } from '@/components/shared/Empty';
import { List } from '@/components/shared/List';
import { Remote } from '@/components/shared/Remote';
import { useMe } from '@/hooks/accounts/useMe';
import { useReadMark } from '@/hooks/chat/useReadMark';
import type { Line, OpenTranscript } from '@/hooks/chat/useTranscript';
import { OwnLine, TheirLine } from './ChatLine';

const FOLLOW_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

/** How far from the end of the list the last message still counts as in sight. */
const NEAR_END = 80;

export function ChatLines({ chat, transcript }: { chat: Conversation; transcript: OpenTranscript }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { showOlder, loadingOlder } = transcript;
  const lines = transcript.lines.data ?? [];
  const [atEnd, setAtEnd] = useState(true);
  useReadMark(chat.id, lines.filter((line) => 'seq' in line).at(-1)?.seq, atEnd);
  const [reported, setReported] = useState<Message>();
  const list = useRef<FlashListRef<Line>>(null);

  const last = lines.at(-1);
  const justWritten = last && 'status' in last && last.clientId;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  return (
    <>
      <Remote query={transcript.lines}>
        {() =>
          lines.length === 0 ? (
            <Empty icon="chatbubble-ellipses" title={t('social.chat.silent')} hint={t('social.chat.silentHint')} />
          ) : (
            <List
              ref={list}
              data={lines}
              keyExtractor={(line) => `${'senderId' in line ? line.senderId : me.id} ${line.clientId}`}
              renderItem={({ item }) =>
                'senderId' in item && item.senderId !== me.id ? (
                  <TheirLine message={item} named={!chat.person} onReport={() => setReported(item)} />
                ) : (
                  <OwnLine line={item} />
                )
              }
              maintainVisibleContentPosition={FOLLOW_THE_END}
              onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
                setAtEnd(contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END)
              }
              keyboardShouldPersistTaps="handled"
              ListHeaderComponent={
                showOlder ? (
                  <Button kind="plain" label={t('social.chat.older')} busy={loadingOlder} onPress={showOlder} />
                ) : null
              }
            />
          )
        }
      </Remote>
      {!atEnd && chat.unread > 0 && (
        <View className="absolute bottom-2 self-center">
          <Button
            kind="chosen"
            icon="arrow-down"
            label={t('social.chat.newBelow', { count: chat.unread })}
            onPress={() => list.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
      {reported && (
        <ReportSheet
          targetType="message"
          targetId={reported.id}
          author={{ id: reported.senderId, displayName: reported.senderName }}
          onClose={() => setReported(undefined)}
        />
      )}
    </>
  );
}
