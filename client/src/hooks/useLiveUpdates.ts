import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { toast } from '@/services/feedback';
import { followServer } from '@/services/live-updates';
import { pushGateway } from '@/services/push';
import { useMe } from './useMe';

/** Keeps what is on screen in step with the server, runs the outbox, and shows notifications. */
export function useLiveUpdates(): void {
  const { id } = useMe();
  const screen = usePathname();

  useEffect(() => followServer(id), [id]);

  useEffect(() => {
    void pushGateway.register(id);
    return () => void pushGateway.unregister();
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
