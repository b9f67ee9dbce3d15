import { emptyReplica, Replica, SECOND } from '@tds/contract';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { defineStore, type Stores } from '../storage/stores';

/** All the messages are one value, and Android cannot read one of more than 2 MB. */
const MOST_CHARACTERS = 500_000;

const ChatParts = Replica.pick({ chats: true, transcripts: true });

const OWN = defineStore({
  name: 'replica',
  version: 1,
  schema: z.object({ parts: Replica.omit({ chats: true, transcripts: true }).nullable(), asOf: z.number().nullable() }),
  initial: { parts: null, asOf: null },
});
const CHATS = defineStore({
  name: 'replica-chats',
  version: 1,
  schema: z.object({ parts: ChatParts.nullable() }),
  initial: { parts: null },
  restMs: SECOND / 4,
});

export interface Kept {
  held?: Replica;
  /** When it was last known to be current. Null until the server has been asked for it. */
  asOf: number | null;
}

/** The latest messages of the latest chats, as far as they fit. */
function trimmed({ chats, transcripts }: z.infer<typeof ChatParts>): Replica['transcripts'] {
  let room = MOST_CHARACTERS;
  const entries = chats.conversations.flatMap(({ id }) => {
    const whole = transcripts[id];
    if (!whole) return [];
    const fitting = [...whole.messages].reverse().filter((message) => (room -= JSON.stringify(message).length) >= 0);
    return [[id, { messages: fitting.reverse(), hasOlder: whole.hasOlder || fitting.length < whole.messages.length }]];
  });
  return Object.fromEntries(entries);
}

/** Gives what the phone has kept, and the function that keeps more. */
export async function openKept(stores: Stores): Promise<[Kept, (kept: Required<Kept>) => void]> {
  const [own, talk] = await Promise.all([stores.open(OWN), stores.open(CHATS)]);
  const { parts, asOf } = own.getState();
  let written: object | undefined;

  function keep({ held: { chats, transcripts, ...parts }, asOf }: Required<Kept>): void {
    const before = own.getState();
    if (asOf !== before.asOf || !shallow(parts, before.parts)) own.setState({ parts, asOf });
    if (shallow(written, { chats, transcripts })) return;
    written = { chats, transcripts };
    talk.setState({ parts: { chats, transcripts: trimmed({ chats, transcripts }) } });
  }

  return [{ held: parts ? { ...emptyReplica(parts.me), ...parts, ...talk.getState().parts } : undefined, asOf }, keep];
}
