import type { Message } from '@tds/contract';
import { api } from './api';
import { queryClient } from './queries';
import { amendSavedChat, renewSavedChats } from './saved-chats';
import { refreshKey } from './social-queries';

/** The messages of one conversation that this phone holds, in order. */
export interface Transcript {
  messages: Message[];
  hasOlder: boolean;
  /** Nothing is missing up to this `seq`. Only a fetch moves it: a pushed message may come after a missed one. */
  syncedSeq?: number;
}

const TRANSCRIPTS = 'messages';
const EMPTY: Transcript = { messages: [], hasOlder: false };

export function transcriptKey(id: string): string[] {
  return [TRANSCRIPTS, id];
}

function held(id: string): Transcript {
  return queryClient.getQueryData<Transcript>(transcriptKey(id)) ?? EMPTY;
}

export function mergeMessages(some: Message[], more: Message[]): Message[] {
  const bySeq = new Map([...some, ...more].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

function withMessages(transcript: Transcript, more: Message[]): Transcript {
  return { ...transcript, messages: mergeMessages(transcript.messages, more) };
}

/** A conversation that has not been opened needs nothing: it is fetched when it is. */
export function receiveMessage(message: Message): void {
  const id = message.conversationId;
  amendSavedChat(id, (saved) => mergeMessages(saved, [message]));
  if (queryClient.getQueryState(transcriptKey(id)))
    queryClient.setQueryData(transcriptKey(id), withMessages(held(id), [message]));
}

/** Starts over from the last page, which drops messages that have been removed or blocked since. */
export async function fetchLatest(id: string, signal?: AbortSignal): Promise<Transcript> {
  const before = new Set(held(id).messages.map(({ seq }) => seq));
  const { messages, hasMore } = await api.messages({ params: { id }, query: {}, signal });
  const arrivedMeanwhile = held(id).messages.filter(({ seq }) => !before.has(seq));
  return withMessages({ messages, hasOlder: hasMore, syncedSeq: messages.at(-1)?.seq ?? 0 }, arrivedMeanwhile);
}

async function fetchRange(
  id: string,
  range: { after: number; before?: number },
  signal?: AbortSignal,
): Promise<Message[]> {
  const found: Message[] = [];
  for (let more = true; more;) {
    const query = { ...range, after: found.at(-1)?.seq ?? range.after };
    const page = await api.messages({ params: { id }, query, signal });
    found.push(...page.messages);
    more = page.hasMore;
  }
  return found;
}

/** Shows what was missed first. Then it reads the held messages again, since any may have been removed or hidden. */
export async function catchUp(id: string, signal?: AbortSignal): Promise<Transcript> {
  const { syncedSeq, hasOlder, messages } = held(id);
  const [first, last] = [messages[0], messages.at(-1)];
  if (syncedSeq === undefined || !first || !last) return fetchLatest(id, signal);

  const missed = await fetchRange(id, { after: syncedSeq }, signal);
  const synced = { ...held(id), syncedSeq: missed.at(-1)?.seq ?? syncedSeq };
  queryClient.setQueryData(transcriptKey(id), withMessages(synced, missed));

  const range = { after: hasOlder ? first.seq - 1 : 0, before: Math.max(last.seq, syncedSeq) + 1 };
  const standing = await fetchRange(id, range, signal);
  const outside = held(id).messages.filter(({ seq }) => seq <= range.after || seq >= range.before);
  if (standing.length + outside.length === 0) return fetchLatest(id, signal);
  return withMessages({ ...held(id), messages: outside }, standing);
}

/** Has open conversations catch up, and renews what is saved of closed ones: all of them, or only the one named. */
export async function doubtTranscripts(id?: string): Promise<void> {
  const queryKey = id ? transcriptKey(id) : [TRANSCRIPTS];
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  const closed = (saved: string): boolean => !queryClient.getQueryState(transcriptKey(saved));
  await Promise.all([refreshKey(queryKey), renewSavedChats((saved) => saved === (id ?? saved) && closed(saved))]);
}

export async function loadOlder(id: string): Promise<void> {
  const before = held(id).messages[0]?.seq;
  const { messages, hasMore } = await api.messages({ params: { id }, query: { before } });
  // If the transcript started over meanwhile, this page would leave a gap.
  if (held(id).messages[0]?.seq !== before) return;
  queryClient.setQueryData(transcriptKey(id), withMessages({ ...held(id), hasOlder: hasMore }, messages));
}
