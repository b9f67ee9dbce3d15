import { useQuery } from '@tanstack/react-query';
import { conversationsQuery, noticesQuery, requestsQuery } from '@/services/social-queries';

export function useUnreadCounts(): Record<'messages' | 'requests' | 'notices', number> {
  const { data: conversations = [] } = useQuery(conversationsQuery);
  const { data: requests } = useQuery(requestsQuery);
  const { data: notices = [] } = useQuery(noticesQuery);
  return {
    messages: conversations.reduce((sum, { unread }) => sum + unread, 0),
    requests: requests?.incoming.length ?? 0,
    notices: notices.filter(({ read }) => !read).length,
  };
}
