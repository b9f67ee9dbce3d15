import { i18next } from '@/locales';
import { wordNotice } from '@/utils/notice-wording';
import { onPush } from './socket';
import { stored } from './stored';

const PREVIEW_CHARACTERS = 80;

export const notificationChoices = stored('notifications', { messages: true, friends: true, activities: true });

export type PushTopic = keyof ReturnType<typeof notificationChoices.getState>;

export interface PushMessage {
  /** A missed call has no toggle. */
  topic: PushTopic | 'calls';
  text: string;
  /** The screen that a tap opens. */
  path: string;
}

/** What a delivery service must offer the app. */
export interface PushGateway {
  register(userId: string): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

function shorten(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  return characters.slice(0, PREVIEW_CHARACTERS).join('') + (characters.length > PREVIEW_CHARACTERS ? '…' : '');
}

/** Raises notifications from socket events, so only while the app is open. */
function localPushGateway(): PushGateway {
  const listeners = new Set<(message: PushMessage) => void>();
  let stops: (() => void)[] = [];
  function raise(message: PushMessage): void {
    const wanted = message.topic === 'calls' || notificationChoices.getState()[message.topic];
    if (wanted) for (const listener of listeners) listener(message);
  }
  function stopAll(): void {
    for (const stop of stops.splice(0)) stop();
  }
  return {
    async register(userId) {
      stopAll();
      stops = [
        onPush('notice:new', (notice) => raise(wordNotice(notice))),
        onPush('message:new', ({ senderId, senderName, body, conversationId }) => {
          const text = i18next.t('social.chat.preview', { name: senderName, body: shorten(body) });
          if (senderId !== userId) raise({ topic: 'messages', text, path: `/chat/${conversationId}` });
        }),
      ];
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    unregister: async () => stopAll(),
  };
}

export const pushGateway: PushGateway = localPushGateway();
