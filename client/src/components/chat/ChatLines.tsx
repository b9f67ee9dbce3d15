import type { FlashListRef } from '@shopify/flash-list';
import type { Message } from '@tds/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { Button } from '@/components/shared/Button';
import { Empty } from '@/components/shared/Empty';
import { List } from '@/components/shared/List';
import { Remote } from '@/components/shared/Remote';
import { useMe } from '@/hooks/useMe';
import { useTranscript, type Line } from '@/hooks/useTranscript';
import { OwnLine, TheirLine } from './ChatLine';

const FOLLOW_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

export function ChatLines({ conversationId, group }: { conversationId: string; group: boolean }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { query, lines, showOlder, loadingOlder } = useTranscript(conversationId);
  const [reported, setReported] = useState<Message>();
  const list = useRef<FlashListRef<Line>>(null);

  const last = lines.at(-1);
  const justWritten = last && 'status' in last && last.clientId;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  // Saved and unsent messages show even when the history cannot be fetched.
  const data = query.data || query.error || lines.length > 0 ? lines : undefined;
  return (
    <>
      <Remote query={{ data, error: query.error, refetch: query.refetch }}>
        {() =>
          lines.length === 0 ? (
            !query.error && (
              <Empty icon="chatbubble-ellipses" title={t('social.chat.silent')} hint={t('social.chat.silentHint')} />
            )
          ) : (
            <List
              // Opens at the end again, since the fetched page may share no line with the saved one.
              key={query.data?.syncedSeq === undefined ? 'saved' : 'fetched'}
              ref={list}
              data={lines}
              keyExtractor={(line) => `${'senderId' in line ? line.senderId : me.id} ${line.clientId}`}
              renderItem={({ item }) =>
                'senderId' in item && item.senderId !== me.id ? (
                  <TheirLine message={item} named={group} onReport={() => setReported(item)} />
                ) : (
                  <OwnLine line={item} />
                )
              }
              maintainVisibleContentPosition={FOLLOW_THE_END}
              keyboardShouldPersistTaps="handled"
              ListHeaderComponent={
                query.data?.hasOlder ? (
                  <Button kind="plain" label={t('social.chat.older')} busy={loadingOlder} onPress={showOlder} />
                ) : null
              }
            />
          )
        }
      </Remote>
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
