import { useMutation } from '@tanstack/react-query';
import type { Conversation } from '@tds/contract';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/context/session';
import { findChat } from '@/services/chat/amendments';
import { linesOf, type Line } from '@/services/chat/lines';
import { openChat } from '@/services/chat/open-chat';
import { useAge, useReplica, type Loading } from '../replica/useHeld';

export interface OpenTranscript {
  /** Null once the server has said that there is none. */
  conversation: Loading<Conversation | null>;
  lines: Loading<Line[]>;
  /** Of the last stored message among the lines. */
  lastSeq?: number;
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
  const myId = useReplica(({ me }) => me.id);
  const lines = useMemo(() => {
    const waiting = unsent.filter(({ conversationId }) => conversationId === id);
    return linesOf(transcript?.messages ?? [], waiting, myId);
  }, [transcript, unsent, id, myId]);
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
    lastSeq: transcript?.messages.at(-1)?.seq,
    showOlder: transcript?.hasOlder ? () => older.mutate() : undefined,
    loadingOlder: older.isPending,
  };
}
