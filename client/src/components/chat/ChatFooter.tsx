import { events, type Conversation } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useStore } from 'zustand';
import { Announce } from '@/components/shared/Announce';
import { Banner } from '@/components/shared/Banner';
import { RoundButton } from '@/components/shared/RoundButton';
import { useSession } from '@/context/session';
import { usePalette } from '@/hooks/usePalette';

const Body = events['message:send'].input.shape.body;

/** With a real keyboard, Enter sends and Shift+Enter starts a line. A touch screen's Enter starts a line, as on a phone. */
function inBrowser(text: string, send: () => void): TextInputProps {
  return {
    numberOfLines: text.split('\n').length,
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || matchMedia('(pointer: coarse)').matches) return;
      event.preventDefault();
      send();
    },
  };
}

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
        <Announce role="alert" kind="label" tone="danger">
          {error.issues[0]!.message}
        </Announce>
      )}
      <View className="flex-row items-end gap-2">
        <TextInput
          aria-label={t('social.chat.input')}
          placeholder={t('social.chat.input')}
          placeholderTextColor={palette.muted}
          value={text}
          onChangeText={setText}
          multiline
          {...(Platform.OS === 'web' && inBrowser(text, send))}
          className="max-h-36 min-h-12 min-w-0 flex-1 rounded-3xl border border-outline bg-surface px-4 py-[11px] font-body text-base text-ink web:[field-sizing:content]"
        />
        <RoundButton repeatable kind="main" icon="send" label={t('social.chat.send')} disabled={!body} onPress={send} />
      </View>
    </>
  );
}
