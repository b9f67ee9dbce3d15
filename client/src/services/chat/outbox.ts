import { SECOND, type Message } from '@tds/contract';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { i18next } from '@/locales';
import type { ApiError } from '../connection/api-error';
import { newClientId } from '../device/client-id';
import type { Stop } from '../device/device';
import type { Core } from '../session/core';
import { defineStore } from '../storage/stores';
import { findChat, receiveMessage } from './amendments';

const FAILS_AFTER = 60 * SECOND;
const RETRY_EVERY = SECOND;

const Unsent = z.object({
  clientId: z.string(),
  conversationId: z.string(),
  body: z.string(),
  status: z.enum(['sending', 'failed']),
  /** By the phone's clock. */
  queuedAt: z.number(),
  /** The stored message after which it was written. */
  afterSeq: z.int().optional(),
  /** It has left the phone, and may have arrived although no acknowledgement did. */
  unconfirmed: z.boolean().optional(),
  /** The server's reason, if it refused the message. */
  refusal: z.string().optional(),
});
export type Unsent = z.infer<typeof Unsent>;

export function unsentText({ status, unconfirmed }: Unsent): string {
  return i18next.t(status === 'failed' && unconfirmed ? 'social.chat.unconfirmed' : `social.chat.${status}`);
}

const OUTBOX = defineStore({
  name: 'outbox',
  version: 0,
  schema: z.object({ unsent: z.array(Unsent) }),
  initial: { unsent: [] },
  unsent: true,
});

export interface Outbox {
  state: StoreApi<{ unsent: Unsent[] }>;
  send(conversationId: string, body: string): void;
  /** The `clientId` stays, so a message that did arrive is not stored twice. */
  retry(clientId: string): Promise<void>;
  drop(clientId: string): void;
  run(): Stop[];
}

export async function createOutbox({ stores, socket, replica, device, clock, feedback }: Core): Promise<Outbox> {
  const state = await stores.open(OUTBOX);
  let flushing = false;

  const unsent = (): Unsent[] => state.getState().unsent;

  function amend(clientId: string, changes: Partial<Unsent>): void {
    state.setState({ unsent: unsent().map((item) => (item.clientId === clientId ? { ...item, ...changes } : item)) });
  }

  function drop(clientId: string): void {
    state.setState({ unsent: unsent().filter((item) => item.clientId !== clientId) });
  }

  function ownMessages(conversationId: string): Message[] {
    const { held } = replica.state.getState();
    return held?.transcripts[conversationId]?.messages.filter(({ senderId }) => senderId === held.me.id) ?? [];
  }

  /** Takes a stored message out of the queue. Those written after it stay after it. */
  function noteStored({ clientId, conversationId, seq }: Message): void {
    const place = unsent().findIndex((item) => item.clientId === clientId);
    if (place < 0) return;
    const moved = (item: Unsent): Unsent =>
      item.conversationId === conversationId ? { ...item, afterSeq: Math.max(item.afterSeq ?? 0, seq) } : item;
    state.setState({
      unsent: [
        ...unsent().slice(0, place),
        ...unsent()
          .slice(place + 1)
          .map(moved),
      ],
    });
  }

  /** A message whose acknowledgement was lost turns up in the replica. */
  function dropArrived(): void {
    for (const { conversationId } of unsent()) ownMessages(conversationId).forEach(noteStored);
  }

  /** Marks the overdue as failed, and gives the first of the rest. */
  function nextInLine(): Unsent | undefined {
    const sending = (): Unsent[] => unsent().filter(({ status }) => status === 'sending');
    for (const { clientId, queuedAt } of sending())
      if (Math.abs(device.now() - queuedAt) >= FAILS_AFTER) amend(clientId, { status: 'failed' });
    return sending()[0];
  }

  /** Says whether the queue may move on. */
  async function deliver({ conversationId, body, clientId }: Unsent): Promise<boolean> {
    if (!socket.link.getState().connected) return false;
    amend(clientId, { unconfirmed: true });
    await state.saved();
    try {
      const { message } = await socket.emit('message:send', { conversationId, body, clientId });
      receiveMessage(replica, message);
      noteStored(message);
    } catch (error) {
      if ((error as ApiError).mayPass) return false;
      amend(clientId, { status: 'failed', refusal: (error as ApiError).message, unconfirmed: false });
    }
    return true;
  }

  /** One message at a time, so that they are stored in the order written. */
  async function flush(): Promise<void> {
    let next = nextInLine();
    if (flushing) return;
    flushing = true;
    while (next && (await deliver(next))) next = nextInLine();
    flushing = false;
  }

  function enqueue(item: Omit<Unsent, 'status' | 'queuedAt'>): void {
    const others = unsent().filter(({ clientId }) => clientId !== item.clientId);
    const afterSeq = findChat(replica.state.getState().held, item.conversationId)?.lastSeq;
    state.setState({
      unsent: [...others, { ...item, afterSeq, status: 'sending', queuedAt: device.now(), refusal: undefined }],
    });
    void flush();
  }

  /** "Meet at 5" must not follow "No, make it 6" unasked. This goes by order, since the phone's clock can change. */
  function isOvertaken(item: Unsent): boolean {
    const { conversationId, afterSeq = 0 } = item;
    const onItsWay = (other: Unsent): boolean => other.conversationId === conversationId && other.status === 'sending';
    const later = unsent().slice(unsent().indexOf(item) + 1);
    return later.some(onItsWay) || ownMessages(conversationId).some(({ seq }) => seq > afterSeq);
  }

  return {
    state,
    drop,
    send: (conversationId, body) => enqueue({ conversationId, body, clientId: newClientId(device) }),
    async retry(clientId) {
      const { t } = i18next;
      const item = unsent().find((candidate) => candidate.clientId === clientId);
      const question = {
        title: t('social.chat.overtaken'),
        message: t('social.chat.overtakenWhy'),
        confirmLabel: t('social.chat.sendAnyway'),
      };
      if (item && (!isOvertaken(item) || (await feedback.confirm(question)))) enqueue(item);
    },
    run() {
      const timer = setInterval(flush, RETRY_EVERY);
      return [
        () => clearInterval(timer),
        socket.onConnect(flush),
        replica.state.subscribe(dropArrived),
        replica.onCaughtUp(() => {
          for (const { clientId, status, unconfirmed } of unsent())
            if (status === 'failed' && unconfirmed) amend(clientId, { unconfirmed: false });
        }),
      ];
    },
  };
}
