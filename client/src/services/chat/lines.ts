import { MINUTE, type Message } from '@tds/contract';
import { phoneClock } from '@/utils/time-format';
import type { Unsent } from './outbox';

/** After a longer pause, a writer's face and name are shown again. */
const SAME_BREATH = 10 * MINUTE;

/** One row of a conversation. */
export type Line = {
  /** Stays the same when an unsent message is stored. */
  key: string;
  /** `YYYY-MM-DD`, on the first line of each day. */
  day?: string;
  /** It goes on from the same writer's line above. */
  follows: boolean;
} & ({ kind: 'own' | 'theirs' | 'system'; message: Message } | { kind: 'unsent'; message: Unsent });

const dayOf = ({ sentAt }: Message): string => phoneClock(sentAt).slice(0, 10);

function storedLine(message: Message, before: Message | undefined, myId: string): Line {
  const { senderId, clientId, system, sentAt } = message;
  const day = before && dayOf(before) === dayOf(message) ? undefined : dayOf(message);
  const sameWriter = before?.senderId === senderId && !before.system && !system;
  return {
    key: `${senderId} ${clientId}`,
    kind: system ? 'system' : senderId === myId ? 'own' : 'theirs',
    follows: sameWriter && !day && Date.parse(sentAt) - Date.parse(before.sentAt) < SAME_BREATH,
    day,
    message,
  };
}

/** A failed message stays where it was written. One on its way stands last, which is where it will arrive. */
export function linesOf(messages: Message[], unsent: Unsent[], myId: string): Line[] {
  const end = messages.at(-1)?.seq ?? 0;
  const placeOf = ({ kind, message }: Line): number =>
    kind !== 'unsent' ? message.seq : message.status === 'failed' ? Math.min(message.afterSeq ?? end, end) : end;
  return [
    ...messages.map((message, at) => storedLine(message, messages[at - 1], myId)),
    ...unsent.map((message): Line => ({ key: `${myId} ${message.clientId}`, kind: 'unsent', follows: false, message })),
  ].sort((one, other) => placeOf(one) - placeOf(other));
}
