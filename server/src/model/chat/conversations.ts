import type { Conversation } from '@tds/contract';
import { advanceReadMark, listConversations, mayRead } from '../../database/chat/conversations';
import { Refusal } from '../../utils/refusal';
import { nameCard, type Driver } from '../accounts/account';
import type { World } from '../world';

export async function openConversation(world: World, viewer: Driver, id: string): Promise<void> {
  if (!(await mayRead(world.db, viewer.id, id))) throw new Refusal('not_found');
}

export async function conversationsOf(world: World, viewer: Driver): Promise<Conversation[]> {
  return (await listConversations(world.db, viewer.id, world.now())).map((row) => ({
    ...row,
    lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
    person: row.personId ? nameCard(world, { id: row.personId, displayName: row.title, photoId: row.photoId }) : null,
  }));
}

export async function markRead(world: World, viewer: Driver, id: string, seq: number): Promise<void> {
  await openConversation(world, viewer, id);
  await advanceReadMark(world.db, id, viewer.id, seq);
}
