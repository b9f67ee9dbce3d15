import { HELD, MAX_UNREAD, type Conversation, type Message, type Replica } from '@tds/contract';
import type { Amendment, OwnReplica } from '../replica/replica';

export function findChat(replica: Replica | undefined, id: string): Conversation | undefined {
  return replica?.chats.conversations.find((chat) => chat.id === id);
}

function withMessage(message: Message): Amendment {
  const { conversationId: id, seq, sentAt, body, senderId } = message;
  return (replica) => {
    const [chat, transcript] = [findChat(replica, id), replica.transcripts[id]];
    if (!chat || seq <= chat.lastSeq) return replica;
    const isUnread = senderId !== replica.me.id && seq > chat.readSeq;
    const unread = Math.min(MAX_UNREAD, chat.unread + Number(isUnread));
    const conversations = [
      { ...chat, lastSeq: seq, lastMessageAt: sentAt, lastMessageBody: body, unread },
      ...replica.chats.conversations.filter((other) => other !== chat),
    ];
    const earlier = transcript ?? { messages: [], hasOlder: chat.lastSeq > 0 };
    const messages = [...earlier.messages, message].slice(-HELD.messages);
    const hasOlder = earlier.hasOlder || earlier.messages.length >= HELD.messages;
    return {
      ...replica,
      chats: { ...replica.chats, conversations },
      transcripts: { ...replica.transcripts, [id]: { messages, hasOlder } },
    };
  };
}

/** The next message of a held chat needs no request, since on a weak signal one for each would never finish. */
export function receiveMessage(replica: OwnReplica, message: Message): void {
  const { held } = replica.state.getState();
  const transcript = held?.transcripts[message.conversationId];
  if (transcript?.messages.some(({ seq }) => seq === message.seq)) return;
  const isNext = transcript && message.seq > (findChat(held, message.conversationId)?.lastSeq ?? Infinity);
  replica.amend(withMessage(message));
  if (!isNext) void replica.catchUp();
}

export function withReadMark(id: string, readSeq: number): Amendment {
  return (replica) => {
    const chat = findChat(replica, id);
    if (!chat || readSeq <= chat.readSeq) return replica;
    const later = replica.transcripts[id]?.messages.filter(
      ({ seq, senderId }) => seq > readSeq && senderId !== replica.me.id,
    );
    const read = { ...chat, readSeq, unread: readSeq >= chat.lastSeq ? 0 : (later?.length ?? chat.unread) };
    const conversations = replica.chats.conversations.map((other) => (other === chat ? read : other));
    return { ...replica, chats: { ...replica.chats, conversations } };
  };
}

export function withoutChats(gone: (chat: Conversation) => boolean): Amendment {
  return (replica) => {
    const conversations = replica.chats.conversations.filter((chat) => !gone(chat));
    const kept = Object.entries(replica.transcripts).filter(([id]) => conversations.some((chat) => chat.id === id));
    return { ...replica, chats: { ...replica.chats, conversations }, transcripts: Object.fromEntries(kept) };
  };
}
