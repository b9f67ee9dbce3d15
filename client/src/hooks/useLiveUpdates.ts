import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { toast } from '@/services/feedback';
import { runOutbox } from '@/services/outbox';
import { pushGateway } from '@/services/push';
import { refresh, RELATION_KEYS } from '@/services/social-queries';
import { onConnect, onPush } from '@/services/socket';
import { doubtTranscripts } from '@/services/transcript';
import { useMe } from './useMe';

function refreshChat({ conversationId }: { conversationId: string }): void {
  void refresh('conversations');
  void doubtTranscripts(conversationId);
}

/** Keeps what is on screen in step with the server, runs the outbox, and shows notifications. */
export function useLiveUpdates(): void {
  const { id } = useMe();
  const screen = usePathname();

  useEffect(() => {
    const stops = [
      runOutbox(id),
      onConnect(() => refresh(...RELATION_KEYS, 'activities')),
      onConnect(() => doubtTranscripts()),
      onPush('relation:changed', () => refresh(...RELATION_KEYS)),
      onPush('message:new', () => refresh('conversations')),
      onPush('messages:changed', refreshChat),
      onPush('conversation:behind', refreshChat),
      onPush('conversation:members', () => refresh('conversations')),
      onPush('activity:changed', () => refresh('activities', 'conversations')),
      onPush('notice:new', ({ activityId }) => refresh('notices', ...(activityId ? ['activities'] : []))),
    ];
    void pushGateway.register(id);
    return () => {
      for (const stop of stops) stop();
      void pushGateway.unregister();
    };
  }, [id]);

  useEffect(
    () =>
      pushGateway.onMessage(({ topic, text, path }) => {
        const inPlainSight = path === screen || (topic === 'messages' && screen === '/chats');
        if (inPlainSight) return;
        toast(text, () => {
          Toast.hide();
          router.navigate(path);
        });
      }),
    [screen],
  );
}
