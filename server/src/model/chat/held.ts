import { HELD, type Replica } from '@tds/contract';
import type { Driver } from '../accounts/account';
import type { World } from '../world';
import { conversationsOf } from './conversations';
import { pageOfMessages } from './messages';

/** The first page of chats and the latest ones' messages, and both for those of `alsoIds` that the driver may read. */
export async function heldChats(
  world: World,
  driver: Driver,
  alsoIds: string[],
): Promise<Pick<Replica, 'chats' | 'transcripts'>> {
  const conversations = await conversationsOf(world, driver);
  const transcripts: Replica['transcripts'] = {};
  for (const { id } of conversations.filter(({ id }, place) => place < HELD.chats || alsoIds.includes(id))) {
    const { messages } = await pageOfMessages(world, driver, id, {});
    transcripts[id] = { messages: messages.slice(-HELD.messages), hasOlder: messages.length > HELD.messages };
  }
  return { chats: { conversations, nextCursor: null }, transcripts };
}
