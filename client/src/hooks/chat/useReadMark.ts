import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/context/session';
import { useCall } from '../calls/useCall';

/** Marks messages up to `seq` as read, but only while the end of the conversation is in front of the driver. */
export function useReadMark(conversationId: string, seq: number | undefined, atEnd: boolean): void {
  const { reading, device } = useSession();
  const underCall = useCall().inFront;
  const inSight = useIsFocused() && atEnd && !underCall;

  useEffect(() => {
    if (!inSight || seq === undefined) return;
    const mark = (): void => reading.markRead(conversationId, seq);
    if (device.inForeground()) mark();
    return device.onForeground(mark);
  }, [reading, device, inSight, conversationId, seq]);
  useEffect(() => {
    // Timers stop in the background, where a mark that waits for its turn would never go.
    const leaving = AppState.addEventListener('change', reading.tellNow);
    return () => {
      leaving.remove();
      reading.tellNow();
    };
  }, [reading, inSight]);
}
