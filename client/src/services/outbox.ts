import { SECOND } from '@tds/contract';
import type { ApiError } from './api';
import { emit, onConnect, onPush } from './socket';
import { stored } from './stored';
import { receiveMessage } from './transcript';

const FAILS_AFTER = 60 * SECOND;
const RETRY_EVERY = SECOND;
/** Errors that may pass, so the message keeps its place in the queue. */
const PASSING = ['offline', 'too_fast', 'unavailable', 'internal'];

export interface Unsent {
  clientId: string;
  conversationId: string;
  body: string;
  status: 'sending' | 'failed';
  queuedAt: number;
  /** The server's reason, if it refused the message. */
  refusal?: string;
}

export const outbox = stored('outbox', { unsent: [] as Unsent[] });

let flushing = false;

function amend(clientId: string, changes: Partial<Unsent>): void {
  outbox.setState(({ unsent }) => ({
    unsent: unsent.map((item) => (item.clientId === clientId ? { ...item, ...changes } : item)),
  }));
}

export function dropUnsent(clientId: string): void {
  const { unsent } = outbox.getState();
  if (unsent.some((item) => item.clientId === clientId))
    outbox.setState({ unsent: unsent.filter((item) => item.clientId !== clientId) });
}

/** Marks the overdue as failed, and gives the first of the rest. */
function nextInLine(): Unsent | undefined {
  const sending = (): Unsent[] => outbox.getState().unsent.filter(({ status }) => status === 'sending');
  for (const { clientId, queuedAt } of sending())
    if (Date.now() - queuedAt >= FAILS_AFTER) amend(clientId, { status: 'failed' });
  return sending()[0];
}

/** Says whether the queue may move on. */
async function deliver({ conversationId, body, clientId }: Unsent): Promise<boolean> {
  try {
    receiveMessage((await emit('message:send', { conversationId, body, clientId })).message);
    dropUnsent(clientId);
  } catch (error) {
    const { code, message } = error as ApiError;
    if (PASSING.includes(code)) return false;
    amend(clientId, { status: 'failed', refusal: message });
  }
  return true;
}

/** One message at a time, so that they are stored in the order written. */
async function flush(): Promise<void> {
  await outbox.loaded;
  let next = nextInLine();
  if (flushing) return;
  flushing = true;
  while (next && (await deliver(next))) next = nextInLine();
  flushing = false;
}

export async function queueMessage(conversationId: string, body: string): Promise<void> {
  await outbox.loaded;
  // It need only differ from this driver's others, and a browser has no `randomUUID` on plain HTTP.
  const clientId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
  const item: Unsent = { clientId, conversationId, body, status: 'sending', queuedAt: Date.now() };
  outbox.setState(({ unsent }) => ({ unsent: [...unsent, item] }));
  void flush();
}

/** The `clientId` stays, so a message that did arrive is not stored twice. */
export function retryUnsent(clientId: string): void {
  amend(clientId, { status: 'sending', queuedAt: Date.now(), refusal: undefined });
  void flush();
}

/** Returns the function that stops it. */
export function runOutbox(myId: string): () => void {
  const timer = setInterval(flush, RETRY_EVERY);
  const stops = [
    onConnect(flush),
    onPush('message:new', (message) => {
      receiveMessage(message);
      if (message.senderId === myId) dropUnsent(message.clientId);
    }),
  ];
  return () => {
    clearInterval(timer);
    for (const stop of stops) stop();
  };
}
