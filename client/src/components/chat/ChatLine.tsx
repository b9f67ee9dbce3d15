import type { Message } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import type { Line } from '@/hooks/chat/useTranscript';
import { unsentText } from '@/services/chat/outbox';
import { messageTime } from '@/utils/message-time';

const BUBBLE = 'max-w-[80%] gap-0.5 rounded-2xl px-4 py-2';

export function OwnLine({ line }: { line: Line }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const failed = 'status' in line && line.status === 'failed';
  const footnote = 'status' in line ? (line.refusal ?? unsentText(line)) : messageTime(line.sentAt);
  return (
    <View className="items-end px-4 py-1">
      <View className={`${BUBBLE} rounded-br-sm ${failed ? 'bg-dangerSoft' : 'bg-action'}`}>
        <Words tone={failed ? 'ink' : 'onAccent'}>{line.body}</Words>
        <Words kind="caption" tone={failed ? 'danger' : 'onAccent'} className="text-right">
          {footnote}
        </Words>
      </View>
      {failed && (
        <View className="flex-row">
          <Button kind="plain" label={t('social.chat.discard')} onPress={() => outbox.drop(line.clientId)} />
          <Button kind="plain" icon="refresh" label={t('common.retry')} onPress={() => outbox.retry(line.clientId)} />
        </View>
      )}
    </View>
  );
}

export function TheirLine({
  message,
  named,
  onReport,
}: {
  message: Message;
  named: boolean;
  onReport(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-start px-4 py-1">
      <Tappable
        onLongPress={onReport}
        accessibilityHint={t('social.chat.reportHint')}
        accessibilityActions={[{ name: 'longpress', label: t('social.chat.report') }]}
        onAccessibilityAction={onReport}
        className={`${BUBBLE} rounded-bl-sm border border-line bg-surface active:opacity-70`}
      >
        {named && (
          <Words kind="label" tone="brand">
            {message.senderName}
          </Words>
        )}
        <Words>{message.body}</Words>
        <Words kind="caption" tone="muted">
          {messageTime(message.sentAt)}
        </Words>
      </Tappable>
    </View>
  );
}
