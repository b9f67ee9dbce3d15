import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Message } from '@tds/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { api } from '@/services/api';
import { toastError } from '@/services/feedback';
import { dropUnsent, outbox, type Unsent } from '@/services/outbox';
import { refresh } from '@/services/social-queries';
import { catchUp, fetchLatest, loadOlder, transcriptKey, type Transcript } from '@/services/transcript';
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
function useReadMark(id: string, seq: number | undefined, fetchedAt: number): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || seq === undefined || !focusManager.isFocused()) return;
    api.markRead({ params: { id }, body: { seq } }).then(
      () => refresh('conversations'),
      () => {},
    );
  }, [id, seq, focused, fetchedAt]);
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
  useReadMark(id, data?.messages.at(-1)?.seq, query.dataUpdatedAt);

  // A message whose acknowledgement was lost turns up in the transcript.
  const mine = useMemo(
    () => new Set(data?.messages.filter(({ senderId }) => senderId === me.id).map(({ clientId }) => clientId)),
    [data, me.id],
  );
  useEffect(() => mine.forEach(dropUnsent), [mine]);
  const { unsent } = useStore(outbox);
  const lines = useMemo(
    () => [
      ...(data?.messages ?? []),
      ...unsent.filter((item) => item.conversationId === id && !mine.has(item.clientId)),
    ],
    [data, unsent, id, mine],
  );

  const older = useMutation({ mutationFn: () => loadOlder(id), onError: toastError });
  return { query, lines, showOlder: () => older.mutate(), loadingOlder: older.isPending };
}
