// Keeps the list of chats in step without asking again. On a weak signal, a fetch for each message would never finish.
import type { Conversation, Message } from '@tds/contract';
import { queryClient } from './queries';
import { conversationsQuery, refresh } from './social-queries';

const { queryKey } = conversationsQuery;

/** The list is fetched after all when `change` gives nothing, or while a fetch that may lack the change is under way. */
function amend(id: string, change: (chat: Conversation, list: Conversation[]) => Conversation[] | undefined): void {
  const { data: list = [], fetchStatus } = queryClient.getQueryState(queryKey) ?? {};
  const chat = fetchStatus === 'idle' ? list.find((candidate) => candidate.id === id) : undefined;
  const changed = chat && change(chat, list);
  if (changed) queryClient.setQueryData(queryKey, changed);
  else void refresh('conversations');
}

export function listMessage({ conversationId, senderId, body, sentAt }: Message, myId: string): void {
  amend(conversationId, (chat, list) => {
    const perhapsCounted = chat.lastMessageAt !== null && chat.lastMessageAt >= sentAt;
    if (perhapsCounted) return undefined;
    const unread = chat.unread + (senderId === myId ? 0 : 1);
    return [
      { ...chat, lastMessageAt: sentAt, lastMessageBody: body, unread },
      ...list.filter((other) => other !== chat),
    ];
  });
}

export function listAsRead({ conversationId, sentAt }: Message): void {
  amend(conversationId, (chat, list) =>
    chat.lastMessageAt === sentAt ? list.map((other) => (other === chat ? { ...chat, unread: 0 } : other)) : undefined,
  );
}
