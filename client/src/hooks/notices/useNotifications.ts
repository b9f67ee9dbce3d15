import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '@/context/session';
import { openScreen } from './open-screen';

/** Shows each notification as a toast, unless what it tells of is on the screen. */
export function useNotifications(): void {
  const { push, feedback } = useSession();
  const screen = usePathname();
  useEffect(
    () =>
      push.onMessage(({ topic, text, path }) => {
        const inPlainSight = path === screen || (topic === 'messages' && screen === '/chats');
        if (!inPlainSight) feedback.toast(text, () => openScreen(path));
      }),
    [push, feedback, screen],
  );
}
