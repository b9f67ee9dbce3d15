import { events, type Conversation } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/shared/Banner';
import { RoundButton } from '@/components/shared/RoundButton';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { usePalette } from '@/hooks/usePalette';

const Body = events['message:send'].input.shape.body;

/** The field to write in, or why there is none. */
export function ChatFooter({ id, kind, canSend }: Conversation): ReactElement {
  const { t } = useTranslation();
  const { chatDrafts, outbox } = useSession();
  const palette = usePalette();
  const text = useStore(chatDrafts, (drafts) => drafts[id] ?? '');
  const setText = (typed: string): void => chatDrafts.setState({ [id]: typed || undefined });
  if (!canSend)
    return <Banner kind="note" message={t(kind === 'direct' ? 'social.chat.notFriends' : 'social.chat.closed')} />;

  const { data: body, error } = Body.safeParse(text);
  function send(): void {
    if (!body) return;
    outbox.send(id, body);
    setText('');
  }
  return (
    <>
      {error && text.trim() !== '' && (
        <Words role="alert" kind="label" tone="danger">
          {error.issues[0]?.message}
        </Words>
      )}
      <View className="flex-row items-end gap-2">
        <TextInput
          aria-label={t('social.chat.input')}
          placeholder={t('social.chat.input')}
          placeholderTextColor={palette.muted}
          value={text}
          onChangeText={setText}
          // A browser's text area does not grow with its text, and there Enter is expected to send.
          multiline={Platform.OS !== 'web'}
          onSubmitEditing={send}
          blurOnSubmit={false}
          className="max-h-32 min-h-12 min-w-0 flex-1 rounded-3xl border border-outline bg-surface px-4 py-3 font-body text-base text-ink"
        />
        <RoundButton kind="main" icon="send" label={t('social.chat.send')} disabled={!body} onPress={send} />
      </View>
    </>
  );
}
