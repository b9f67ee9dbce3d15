import type { FlashListRef } from '@shopify/flash-list';
import type { Conversation } from '@tds/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Empty } from '@/components/shared/Empty';
import { List } from '@/components/shared/List';
import { Remote } from '@/components/shared/Remote';
import { useReadMark } from '@/hooks/chat/useReadMark';
import type { OpenTranscript } from '@/hooks/chat/useTranscript';
import { useReplica } from '@/hooks/replica/useHeld';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNow } from '@/hooks/useNow';
import type { Line } from '@/services/chat/lines';
import { ChatLine } from './ChatLine';

const FOLLOW_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

/** How far from the end of the list the last message still counts as in sight. */
const NEAR_END = 80;

interface Props {
  chat: Conversation;
  transcript: OpenTranscript;
  onHold(line: Line): void;
}

export function ChatLines({ chat, transcript, onHold }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { showOlder, loadingOlder, lastSeq } = transcript;
  const [atEnd, setAtEnd] = useState(true);
  useReadMark(chat.id, lastSeq, atEnd);
  const news = !atEnd && chat.unread > 0 ? t('social.chat.newBelow', { count: chat.unread }) : undefined;
  useAnnouncement(news);

  const participants = useReplica(({ activities }) => activities[chat.activityId ?? '']?.participants ?? []);
  const photoOf = (driverId: string): string | null =>
    (chat.person ?? participants.find(({ id }) => id === driverId))?.photoUrl ?? null;

  const list = useRef<FlashListRef<Line>>(null);
  const showEnd = (): void => list.current?.scrollToEnd({ animated: false });
  const last = transcript.lines.data?.at(-1);
  const justWritten = last?.kind === 'unsent' && last.key;
  useEffect(() => {
    if (justWritten) showEnd();
  }, [justWritten]);

  return (
    // The keyboard, and a field that grows, take room from the list's end.
    <View testID="lines" className="flex-1" onLayout={() => atEnd && showEnd()}>
      <Remote query={transcript.lines}>
        {(lines) =>
          lines.length === 0 ? (
            <View className="flex-1 justify-center overflow-hidden">
              <Empty
                drawing="chat"
                title={t('social.chat.silent')}
                hint={chat.canSend ? t('social.chat.silentHint') : undefined}
              />
            </View>
          ) : (
            <List
              ref={list}
              data={lines}
              keyExtractor={({ key }) => key}
              getItemType={({ kind }) => kind}
              renderItem={({ item }) => (
                <ChatLine line={item} now={now} named={!chat.person} photoOf={photoOf} onHold={onHold} />
              )}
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
              ListFooterComponent={<View className="h-3" />}
            />
          )
        }
      </Remote>
      {news && (
        <View className="absolute bottom-3 self-center">
          <Button pill kind="chosen" icon="arrow-down" action="end" label={news} onPress={showEnd} />
        </View>
      )}
    </View>
  );
}
