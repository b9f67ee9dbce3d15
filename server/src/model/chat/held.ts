import { HELD, LIST_PAGE, type Message, type Replica } from '@tds/contract';
import { findConversations } from '../../database/chat/conversation-list';
import { listLatestMessages } from '../../database/chat/messages';
import type { Driver } from '../accounts/account';
import type { World } from '../world';
import { describeConversation, pageOfConversations } from './conversations';
import { describeMessage } from './messages';

/** The first page of chats and the latest ones' messages, and both for those of `alsoIds` that the driver may read. */
export async function heldChats(
  world: World,
  driver: Driver,
  alsoIds: string[],
): Promise<Pick<Replica, 'chats' | 'transcripts'>> {
  const { conversations: page, nextCursor = null } = await pageOfConversations(world, driver, { limit: LIST_PAGE });
  const furtherIds = nextCursor ? alsoIds.filter((id) => !page.some((chat) => chat.id === id)) : [];
  const further = await findConversations(world.db, driver.id, world.now(), furtherIds);
  const conversations = [...page, ...further.map((row) => describeConversation(world, row))];

  const held = conversations.filter(({ id }, place) => place < HELD.chats || alsoIds.includes(id));
  const spoken = held.filter(({ lastSeq }) => lastSeq > 0);
  const found = new Map(held.map(({ id }): [string, Message[]] => [id, []]));
  const wanted = {
    viewerId: driver.id,
    ids: spoken.map(({ id }) => id),
    // The phone goes by a chat's row to tell which messages it has, so none may be newer than the row.
    lastSeqs: spoken.map(({ lastSeq }) => lastSeq),
    limit: HELD.messages + 1,
  };
  for (const message of spoken.length > 0 ? await listLatestMessages(world.db, wanted) : [])
    found.get(message.conversationId)!.push(describeMessage(message));

  const transcripts: Replica['transcripts'] = {};
  for (const [id, messages] of found)
    transcripts[id] = { messages: messages.slice(-HELD.messages), hasOlder: messages.length > HELD.messages };
  return { chats: { conversations, nextCursor }, transcripts };
}
