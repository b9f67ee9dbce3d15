import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { useGate, useVisit } from '@/context/session';
import { dropLink, keepLink, timeLeft, waitingLink, type Waiting } from '@/services/links/waiting';
import type { Stage } from '../accounts/useAccountStage';

const queryKey = ['device', 'waiting-link'] as const;

/** Read once for each sign-in, so this tab keeps the link even if another tab gets through first and takes it. */
export function useStoredLink(): { waiting?: Waiting | null; keep(address: string | null): Promise<void> } {
  const { device, queries } = useVisit();
  const { data: waiting } = useQuery({
    queryKey,
    queryFn: () => waitingLink(device),
    staleTime: Infinity,
    // Reading it again when its time is up erases it.
    refetchInterval: ({ state }) => (state.data ? timeLeft(device, state.data) + 1 : false),
    refetchIntervalInBackground: true,
  });
  const keep = useCallback(
    async (address: string | null) => {
      if (address && (await keepLink(device, address))) await queries.client.resetQueries({ queryKey });
    },
    [device, queries],
  );
  return { waiting, keep };
}

/** Keeps a link that is opened before the app can show it, and follows it once the driver is signed in and set up. */
export function useWaitingLink(stage: Stage): void {
  const [{ device }, gate] = [useVisit(), useGate()];
  const { waiting, keep } = useStoredLink();
  const ready = stage === 'ready';
  const followed = useRef<Waiting>(null);

  useEffect(() => {
    if (ready) return;
    // After a sign-out, the address with which the app was started is the last driver's.
    if (gate.state.getState().turn === 1) void Linking.getInitialURL().then(keep);
    const opened = Linking.addEventListener('url', ({ url }) => keep(url));
    return () => opened.remove();
  }, [ready, gate, keep]);

  useEffect(() => {
    if (!ready || !waiting) return;
    const follow = (): void => {
      if (followed.current === waiting || timeLeft(device, waiting) === 0) return;
      followed.current = waiting;
      void dropLink(device);
      router.navigate(waiting.path);
    };
    if (device.inForeground()) follow();
    return device.onForeground(follow);
  }, [ready, waiting, device]);
}
