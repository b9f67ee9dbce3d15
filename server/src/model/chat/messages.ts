import { MESSAGE_PAGE, type Message, type ParsedEventInput } from '@tds/contract';
import { appendMessage, type Draft } from '../../database/chat/message-append';
import {
  findMessage,
  findSenderName,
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

const READ_ONLY = { direct: 'not_friends', activity: 'chat_closed' } as const;

export function describeMessage(message: NamedMessage): Message {
  const { id, conversationId, senderId, senderName, body, clientId, seq, system } = message;
  const sentAt = message.sentAt.toISOString();
  return { id, conversationId, senderId, senderName, body, clientId, seq, system, sentAt };
}

function announce(world: World, audience: string[], stored: NamedMessage): Message {
  const message = describeMessage(stored);
  world.fanout.send(audience, 'message:new', message);
  return message;
}

/** A repeated `clientId` gives the first message back, even if the chat has closed since: its answer may have been lost. */
export async function sendMessage(
  world: World,
  sender: Driver,
  { conversationId, body, clientId }: ParsedEventInput<'message:send'>,
): Promise<Message> {
  const [id, sentAt] = [newId(), world.now()];
  const draft: Draft = { id, conversationId, senderId: sender.id, clientId, body, sentAt, system: false };
  const appended = await appendMessage(world.db, draft);
  if (!appended) throw new Refusal('not_found');
  const { seq, audience, canSend, kind } = appended;
  if (seq !== null) return announce(world, audience, { seq, senderName: sender.displayName, ...draft });
  const earlier = await findSentMessage(world.db, sender.id, clientId);
  if (!earlier) throw new Refusal(canSend ? 'not_found' : READ_ONLY[kind]);
  // The first try may have died between its commit and its push.
  if (canSend && earlier.conversationId === conversationId)
    world.fanout.send(audience, 'conversation:behind', { conversationId });
  return describeMessage(earlier);
}

/** Writes a line about a change in a group chat, unless the chat has closed or its host is gone. */
export async function postSystemLine(
  world: World,
  conversationId: string,
  hostId: string | null,
  body: string,
): Promise<void> {
  const senderName = hostId && (await findSenderName(world.db, hostId));
  if (!senderName) return;
  const id = newId();
  const draft: Draft = { id, conversationId, senderId: hostId, clientId: id, body, sentAt: world.now(), system: true };
  const appended = await appendMessage(world.db, draft);
  if (appended?.seq) announce(world, appended.audience, { seq: appended.seq, senderName, ...draft });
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
