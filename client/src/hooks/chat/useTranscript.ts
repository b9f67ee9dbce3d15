import { useMutation } from '@tanstack/react-query';
import type { Conversation, Message } from '@tds/contract';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/context/session';
import { findChat } from '@/services/chat/amendments';
import { openChat } from '@/services/chat/open-chat';
import type { Unsent } from '@/services/chat/outbox';
import { useAge, useReplica, type Loading } from '../replica/useHeld';

export type Line = Message | Unsent;

export interface OpenTranscript {
  /** Null once the server has said that there is none. */
  conversation: Loading<Conversation | null>;
  /** The stored messages, then the driver's own that are not stored yet. */
  lines: Loading<Line[]>;
  showOlder?(): void;
  loadingOlder: boolean;
}

export function useTranscript(id: string): OpenTranscript {
  const session = useSession();
  const { replica, outbox, feedback } = session;
  const chat = useMemo(() => openChat(session, id), [session, id]);
  const [asked, setAsked] = useState<string>();
  useEffect(() => chat.run(() => setAsked(id)), [chat, id]);

  const conversation = useReplica((held) => findChat(held, id));
  const { transcript } = useStore(chat.view);
  const { unsent } = useStore(outbox.state);
  const failure = useStore(replica.state, (state) => state.failure);
  const asOf = useAge();
  const lines = useMemo(
    () => [...(transcript?.messages ?? []), ...unsent.filter(({ conversationId }) => conversationId === id)],
    [transcript, unsent, id],
  );
  const older = useMutation({ mutationFn: chat.loadOlder, onError: feedback.toastError });

  const loading = <T>(data: T | undefined): Loading<T> => ({
    data,
    asOf,
    error: data === undefined ? failure : null,
    refetch: replica.catchUpAfresh,
  });
  return {
    conversation: loading(conversation ?? (asked === id ? null : undefined)),
    lines: loading(transcript || lines.length > 0 || conversation?.lastSeq === 0 ? lines : undefined),
    showOlder: transcript?.hasOlder ? () => older.mutate() : undefined,
    loadingOlder: older.isPending,
  };
}
