import { CHAT_AFTERLIFE, type Conversation, type RefusalCode } from '@tds/contract';
import {
  advanceReadMark,
  findConversation,
  listConversations,
  type OpenConversation,
} from '../../database/conversations';
import { Refusal } from '../../utils/refusal';
import { nameCard, type Driver } from '../account';
import type { World } from '../world';

export async function openConversation(world: World, viewer: Driver, id: string): Promise<OpenConversation> {
  const conversation = await findConversation(world.db, viewer.id, id);
  if (!conversation) throw new Refusal('not_found');
  return conversation;
}

/** Why a conversation that can be read takes no more messages, if it does not. */
export function whyReadOnly(world: World, { overAt, friends }: OpenConversation): RefusalCode | undefined {
  if (!overAt) return friends ? undefined : 'not_friends';
  return world.now().getTime() < overAt.getTime() + CHAT_AFTERLIFE ? undefined : 'chat_closed';
}

export async function conversationsOf(world: World, viewer: Driver): Promise<Conversation[]> {
  return (await listConversations(world.db, viewer.id)).map((row) => ({
    ...row,
    lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
    person: row.personId ? nameCard(world, { id: row.personId, displayName: row.title, photoId: row.photoId }) : null,
    canSend: !whyReadOnly(world, row),
  }));
}

export async function markRead(world: World, viewer: Driver, id: string, seq: number): Promise<void> {
  await openConversation(world, viewer, id);
  await advanceReadMark(world.db, id, viewer.id, seq);
}
