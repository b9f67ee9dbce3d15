import { NOTICE_KINDS, type NotificationSwitches } from '@tds/contract';
import { i18next } from '@/locales';
import { wordNotice } from '@/utils/notice-wording';
import { measuresIn } from '@/utils/units';
import type { Stop } from '../device/device';
import type { Core } from '../session/core';

const PREVIEW_CHARACTERS = 80;

export interface PushMessage {
  /** The switch that silences it, if it has one. */
  topic: keyof NotificationSwitches | null;
  text: string;
  /** The screen that a tap opens. */
  path: string;
}

/** What a delivery service must offer the app. */
export interface PushGateway {
  register(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Stop;
  unregister(): Promise<void>;
}

function shorten(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  return characters.slice(0, PREVIEW_CHARACTERS).join('') + (characters.length > PREVIEW_CHARACTERS ? '…' : '');
}

/** Raises notifications from socket events, so only while the app is open. */
export function localPushGateway({ socket, replica }: Core): PushGateway {
  const listeners = new Set<(message: PushMessage) => void>();
  const stops: Stop[] = [];
  const me = () => replica.state.getState().held?.me;

  function raise(message: PushMessage): void {
    if (message.topic === null || me()?.notifications[message.topic])
      for (const listener of listeners) listener(message);
  }

  return {
    async register() {
      stops.push(
        socket.onPush('notice:new', ({ takenBack = [], ...notice }) => {
          const changes = notice.changes && [...takenBack, ...notice.changes];
          const { headline, lines, path } = wordNotice({ ...notice, changes }, measuresIn(me()?.units ?? 'km'));
          const text = [headline, ...(changes ? lines : [])].join('\n');
          raise({ topic: NOTICE_KINDS[notice.kind].switch, text, path });
        }),
        socket.onPush('message:new', ({ senderId, senderName, body, conversationId, system }) => {
          const text = i18next.t('social.chat.preview', { name: senderName, body: shorten(body) });
          // A line about a change comes with a notice, which says more.
          if (senderId !== me()?.id && !system) raise({ topic: 'messages', text, path: `/chat/${conversationId}` });
        }),
      );
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    unregister: async () => stops.splice(0).forEach((stop) => stop()),
  };
}
