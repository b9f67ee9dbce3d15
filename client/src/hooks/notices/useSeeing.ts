import { useIsFocused } from '@react-navigation/native';
import type { Notice } from '@tds/contract';
import { useEffect } from 'react';
import { useSession } from '@/context/session';
import { useCall } from '../calls/useCall';

/** Marks the notices as read once this screen is in front of the driver, and then calls `onSeen`. Keep both stable. */
export function useSeeing(notices: Notice[] | undefined, onSeen?: () => void): void {
  const { intents, device } = useSession();
  const underCall = useCall().inFront;
  const inSight = useIsFocused() && !underCall;
  useEffect(() => {
    if (!inSight || !notices?.length) return;
    const seen = notices.filter(({ read }) => !read).map(({ id, revision }) => ({ id, revision }));
    const mark = (): void => {
      if (seen.length > 0) void intents.ask('readNotices', { seen });
      onSeen?.();
    };
    if (device.inForeground()) mark();
    return device.onForeground(mark);
  }, [intents, device, inSight, notices, onSeen]);
}
