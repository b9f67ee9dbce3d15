import type { Message } from '@tds/contract';
import { api } from './api';
import { queryClient } from './queries';

/** The messages of one conversation that this phone holds, in order. */
export interface Transcript {
  messages: Message[];
  hasOlder: boolean;
  /** Nothing is missing up to this `seq`. Only a fetch moves it: a pushed message may come after a missed one. */
  syncedSeq?: number;
}

const EMPTY: Transcript = { messages: [], hasOlder: false };

export function transcriptKey(id: string): string[] {
  return ['messages', id];
}

function held(id: string): Transcript {
  return queryClient.getQueryData<Transcript>(transcriptKey(id)) ?? EMPTY;
}

function withMessages(transcript: Transcript, more: Message[]): Transcript {
  const bySeq = new Map([...transcript.messages, ...more].map((message) => [message.seq, message]));
  return { ...transcript, messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq) };
}

/** A conversation that has not been opened needs nothing: it is fetched when it is. */
export function receiveMessage(message: Message): void {
  const key = transcriptKey(message.conversationId);
  if (queryClient.getQueryState(key))
    queryClient.setQueryData(key, withMessages(held(message.conversationId), [message]));
}

/** Starts over from the last page, which drops messages that have been removed or blocked since. */
export async function fetchLatest(id: string): Promise<Transcript> {
  const before = new Set(held(id).messages.map(({ seq }) => seq));
  const { messages, hasMore } = await api.messages({ params: { id }, query: {} });
  const arrivedMeanwhile = held(id).messages.filter(({ seq }) => !before.has(seq));
  return withMessages({ messages, hasOlder: hasMore, syncedSeq: messages.at(-1)?.seq ?? 0 }, arrivedMeanwhile);
}

export async function fetchMissed(id: string): Promise<Transcript> {
  let { syncedSeq } = held(id);
  if (syncedSeq === undefined) return fetchLatest(id);
  const missed: Message[] = [];
  for (let more = true; more;) {
    const page = await api.messages({ params: { id }, query: { after: syncedSeq } });
    missed.push(...page.messages);
    syncedSeq = missed.at(-1)?.seq ?? syncedSeq;
    more = page.hasMore;
  }
  return withMessages({ ...held(id), syncedSeq }, missed);
}

export async function loadOlder(id: string): Promise<void> {
  const before = held(id).messages[0]?.seq;
  const { messages, hasMore } = await api.messages({ params: { id }, query: { before } });
  // If the transcript started over meanwhile, this page would leave a gap.
  if (held(id).messages[0]?.seq !== before) return;
  queryClient.setQueryData(transcriptKey(id), withMessages({ ...held(id), hasOlder: hasMore }, messages));
}
