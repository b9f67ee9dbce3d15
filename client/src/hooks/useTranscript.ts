import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Message } from '@tds/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { api } from '@/services/api';
import { listAsRead } from '@/services/chat-list';
import { toastError } from '@/services/feedback';
import { dropUnsent, outbox, type Unsent } from '@/services/outbox';
import { forgetChat, saveChat, savedChats } from '@/services/saved-chats';
import { catchUp, fetchLatest, loadOlder, mergeMessages, transcriptKey, type Transcript } from '@/services/transcript';
import { useMe } from './useMe';

export type Line = Message | Unsent;

export interface OpenTranscript {
  query: UseQueryResult<Transcript>;
  /** The stored messages, then the driver's own that are not stored yet. */
  lines: Line[];
  showOlder(): void;
  loadingOlder: boolean;
}

/** Reports what the driver has in front of them as read. `fetchedAt` repeats a report that was lost or put off. */
function useReadMark(last: Message | undefined, fetchedAt: number): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || !last || !focusManager.isFocused()) return;
    api.markRead({ params: { id: last.conversationId }, body: { seq: last.seq } }).then(
      () => listAsRead(last),
      () => {},
    );
  }, [last, focused, fetchedAt]);
}

/** The fetched messages, which it saves on the phone. Until there are any, the saved ones. */
function useMessages(id: string, { data, error }: UseQueryResult<Transcript>): Message[] {
  const fetched = data?.syncedSeq === undefined ? undefined : data.messages;
  const gone = error?.status === 404;
  useEffect(() => {
    if (gone) forgetChat(id);
    else if (fetched) void saveChat(id, fetched);
  }, [id, fetched, gone]);
  const saved = useStore(savedChats, ({ chats }) => (fetched ? undefined : chats.find((chat) => chat.id === id)));
  return useMemo(() => fetched ?? mergeMessages(saved?.messages ?? [], data?.messages ?? []), [fetched, saved, data]);
}

export function useTranscript(id: string): OpenTranscript {
  const me = useMe();
  const startOver = useRef(true);
  const query = useQuery({
    queryKey: transcriptKey(id),
    async queryFn({ signal }) {
      const transcript = await (startOver.current ? fetchLatest : catchUp)(id, signal);
      startOver.current = false;
      return transcript;
    },
  });
  const { refetch, data } = query;
  useFocusEffect(
    useCallback(() => {
      startOver.current = true;
      void refetch();
    }, [refetch]),
  );
  useReadMark(data?.messages.at(-1), query.dataUpdatedAt);
  const messages = useMessages(id, query);

  // A message whose acknowledgement was lost turns up in the transcript.
  const mine = useMemo(
    () => new Set(messages.filter(({ senderId }) => senderId === me.id).map(({ clientId }) => clientId)),
    [messages, me.id],
  );
  useEffect(() => mine.forEach(dropUnsent), [mine]);
  const { unsent } = useStore(outbox);
  const lines = useMemo(
    () => [...messages, ...unsent.filter((item) => item.conversationId === id && !mine.has(item.clientId))],
    [messages, unsent, id, mine],
  );

  const older = useMutation({ mutationFn: () => loadOlder(id), onError: toastError });
  return { query, lines, showOlder: () => older.mutate(), loadingOlder: older.isPending };
}
