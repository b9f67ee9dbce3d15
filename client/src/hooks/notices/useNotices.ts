import { useIsFocused } from '@react-navigation/native';
import type { Notice } from '@tds/contract';
import { useEffect, useState } from 'react';
import { useSession } from '@/context/session';
import { useHeld, type Loading } from '../replica/useHeld';

/** Marks the notices as read. Those that were new keep that look until the screen closes. */
export function useNotices(): { query: Loading<Notice[]>; fresh: string[] } {
  const { intents, device } = useSession();
  const query = useHeld(({ notices }) => notices);
  const focused = useIsFocused();
  const [fresh, setFresh] = useState<string[]>([]);

  const newIds = query.data?.filter(({ id, read }) => !read && !fresh.includes(id)).map(({ id }) => id) ?? [];
  if (newIds.length > 0) setFresh([...fresh, ...newIds]);

  useEffect(() => {
    const seen = query.data?.filter(({ read }) => !read).map(({ id, revision }) => ({ id, revision })) ?? [];
    if (!focused || seen.length === 0) return;
    const mark = (): void => void intents.ask('readNotices', { seen });
    if (device.inForeground()) mark();
    return device.onForeground(mark);
  }, [intents, device, focused, query.data]);

  return { query, fresh };
}
