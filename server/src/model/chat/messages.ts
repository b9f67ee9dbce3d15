import { MESSAGE_PAGE, MINUTE, SECOND, type Message, type ParsedEventInput, type Rate } from '@tds/contract';
import { appendMessage } from '../../database/chat/message-append';
import {
  findMessage,
  findSentMessage,
  listMessages,
  type NamedMessage,
  type SeqRange,
} from '../../database/chat/messages';
import { Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import type { Driver } from '../accounts/account';
import type { World } from '../world';
import { openConversation } from './conversations';

const MESSAGE_RATE: Rate = {
  name: 'messages',
  count: 2,
  perMs: SECOND,
  burst: { count: 120, perMs: 10 * MINUTE },
};
const READ_ONLY = { direct: 'not_friends', activity: 'chat_closed' } as const;

function describeMessage(message: NamedMessage): Message {
  const { id, conversationId, senderId, senderName, body, clientId, seq } = message;
  return { id, conversationId, senderId, senderName, body, clientId, seq, sentAt: message.sentAt.toISOString() };
}

/** A repeated `clientId` gives the first message back, even if the chat has closed since: its answer may have been lost. */
export async function sendMessage(
  world: World,
  sender: Driver,
  draft: ParsedEventInput<'message:send'>,
): Promise<Message> {
  await world.limit(MESSAGE_RATE, sender.id);
  const fresh = { id: newId(), senderId: sender.id, sentAt: world.now(), ...draft };
  const appended = await appendMessage(world.db, fresh);
  if (!appended) throw new Refusal('not_found');
  if (appended.seq === null) {
    const earlier = await findSentMessage(world.db, sender.id, draft.clientId);
    if (!earlier) throw new Refusal(appended.canSend ? 'not_found' : READ_ONLY[appended.kind]);
    // The first try may have died between its commit and its push.
    if (appended.canSend && earlier.conversationId === draft.conversationId)
      world.fanout.send(appended.audience, 'conversation:behind', { conversationId: draft.conversationId });
    return describeMessage(earlier);
  }
  const message = describeMessage({ seq: appended.seq, senderName: sender.displayName, ...fresh });
  world.fanout.send(appended.audience, 'message:new', message);
  return message;
}

export async function pageOfMessages(
  world: World,
  viewer: Driver,
  conversationId: string,
  range: SeqRange,
): Promise<{ messages: Message[]; hasMore: boolean }> {
  await openConversation(world, viewer, conversationId);
  const found = await listMessages(world.db, viewer.id, { ...range, conversationId, limit: MESSAGE_PAGE + 1 });
  const page = found.slice(0, MESSAGE_PAGE).sort((a, b) => a.seq - b.seq);
  return { messages: page.map(describeMessage), hasMore: found.length > MESSAGE_PAGE };
}

export async function openMessage(world: World, viewer: Driver, id: string): Promise<Message> {
  const message = await findMessage(world.db, viewer.id, id);
  if (!message) throw new Refusal('not_found');
  await openConversation(world, viewer, message.conversationId);
  return describeMessage(message);
}
