import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Conversation, Notice, PendingRequest, Person } from '@tds/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { api, type ApiError } from '@/services/api';
import { conversationsQuery, friendsQuery, noticesQuery, refresh, requestsQuery } from '@/services/social-queries';

export interface FriendLists {
  incoming: PendingRequest[];
  sent: PendingRequest[];
  friends: Person[];
}

function useFreshOnFocus(firstKey: string): void {
  useFocusEffect(useCallback(() => void refresh(firstKey), [firstKey]));
}

export function useConversations(): UseQueryResult<Conversation[]> {
  useFreshOnFocus('conversations');
  return useQuery(conversationsQuery);
}

export function useFriendLists(): { data: FriendLists | undefined; error: ApiError | null; refetch(): unknown } {
  useFreshOnFocus('friends');
  const friends = useQuery(friendsQuery);
  const requests = useQuery(requestsQuery);
  return {
    data: friends.data && requests.data && { ...requests.data, friends: friends.data },
    error: friends.error ?? requests.error,
    refetch: () => refresh('friends'),
  };
}

/** Marks the notices as read. Those that were new keep that look until the screen closes. */
export function useNotices(): { query: UseQueryResult<Notice[]>; fresh: string[] } {
  const query = useQuery(noticesQuery);
  const [fresh, setFresh] = useState<string[]>([]);
  useEffect(() => {
    const unread = query.data?.filter(({ read }) => !read).map(({ id }) => id);
    if (!unread?.length) return;
    api.readNotices().then(
      () => {
        setFresh((earlier) => [...earlier, ...unread]);
        return refresh('notices');
      },
      // They stay unread, and are marked on the next visit.
      () => {},
    );
  }, [query.data]);
  return { query, fresh };
}
