import type { Conversation } from '@tds/contract';
import { useHeld, type Loading } from '../replica/useHeld';
import { useLaterPages, type More } from '../replica/useLaterPages';

export function useConversations(): Loading<Conversation[]> & { more: More } {
  const held = useHeld(({ chats }) => chats);
  const first = { rows: held.data?.conversations ?? [], nextCursor: held.data?.nextCursor ?? null };
  const { rows, more } = useLaterPages('conversations', first, (page) => page.conversations);
  return { ...held, data: held.data && rows, more };
}
