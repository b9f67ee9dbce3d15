import { MESSAGE_PAGE, MINUTE, SECOND, type Message, type ParsedEventInput } from '@tds/contract';
import { listAudience, lockConversation } from '../../database/conversations';
import {
  appendMessage,
  findMessage,
  findSentMessage,
  listMessages,
  type NamedMessage,
  type SeqRange,
} from '../../database/messages';
import type { RateLimit } from '../../gateways/limiter';
import { Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import type { Driver } from '../account';
import { transaction, type World } from '../world';
import { openConversation, whyReadOnly } from './conversations';

const MESSAGE_RATE: RateLimit = { count: 2, perMs: SECOND, burst: { count: 120, perMs: 10 * MINUTE } };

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
  return transaction(world, async (world) => {
    await lockConversation(world.db, draft.conversationId);
    const refusal = whyReadOnly(world, await openConversation(world, sender, draft.conversationId));
    const stored =
      !refusal && (await appendMessage(world.db, { ...draft, id: newId(), senderId: sender.id, sentAt: world.now() }));
    if (!stored) {
      const earlier = await findSentMessage(world.db, sender.id, draft.clientId);
      if (!earlier) throw new Refusal(refusal ?? 'not_found');
      return describeMessage(earlier);
    }
    const message = describeMessage({ ...stored, senderName: sender.displayName });
    world.fanout.send(await listAudience(world.db, draft.conversationId, sender.id), 'message:new', message);
    return message;
  });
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
