import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { useSession } from '@/context/session';
import { useReplica } from '@/hooks/replica/useHeld';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Tells of the messages that have arrived since the Call screen covered the app, and leads to the latest. */
export function NewMessages(): ReactElement | null {
  const { t } = useTranslation();
  const { calls } = useSession();
  const chats = useReplica((held) => held.chats.conversations);
  const [before] = useState(() => new Map(chats.map(({ id, unread }) => [id, unread])));
  const news = chats
    .map(({ id, unread }) => ({ id, more: unread - (before.get(id) ?? 0) }))
    .filter(({ more }) => more > 0);
  const [latest] = news;
  const label = t('social.chat.newBelow', { count: news.reduce((sum, { more }) => sum + more, 0) });
  useAnnouncement(latest && label);
  if (!latest) return null;

  function read(id: string): void {
    calls.bringToFront(false);
    router.navigate(`/chat/${id}`);
  }
  return (
    <Button
      pill
      kind="chosen"
      icon="chatbubble"
      action="read"
      className="self-center"
      label={label}
      onPress={() => read(latest.id)}
    />
  );
}
