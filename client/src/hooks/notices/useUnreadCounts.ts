import { useReplica } from '../replica/useHeld';

export function useUnreadCounts(): Record<'messages' | 'requests' | 'notices', number> {
  return useReplica(({ chats, requests, notices }) => ({
    messages: chats.conversations.reduce((sum, { unread }) => sum + unread, 0),
    requests: requests.incoming.length,
    notices: notices.filter(({ read }) => !read).length,
  }));
}
