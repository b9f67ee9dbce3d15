import type { Notice } from '@tds/contract';
import { useState } from 'react';
import { useHeld, type Loading } from '../replica/useHeld';
import { useSeeing } from './useSeeing';

/** Marks the notices as read. Those that were new keep that look until the screen closes. */
export function useNotices(): { query: Loading<Notice[]>; fresh: string[] } {
  const query = useHeld(({ notices }) => notices);
  useSeeing(query.data);
  const [fresh, setFresh] = useState<string[]>([]);

  const newIds = query.data?.filter(({ id, read }) => !read && !fresh.includes(id)).map(({ id }) => id) ?? [];
  if (newIds.length > 0) setFresh([...fresh, ...newIds]);

  return { query, fresh };
}
