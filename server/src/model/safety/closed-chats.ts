import { CLOSED_CHAT_DAYS, DAY, MOST_CLOSED_CHATS, type ClosedChat } from '@tds/contract';
import {
  addClosedChats,
  chatsOf,
  deleteChatsClosedBefore,
  driversIn,
  findClosedChat,
  listClosedChats,
  type ClosedChatRow,
  type Groups,
} from '../../database/safety/closed-chats';
import { Refusal } from '../../utils/refusal';
import { surelyPast } from '../accounts/expiry';
import type { World } from '../world';

export function reportableSince(world: World): Date {
  return new Date(world.now().getTime() - CLOSED_CHAT_DAYS * DAY);
}

/**
 * Call this just before a driver goes out of sight, for one reader or for all. Whoever could read them in a chat can
 * then still report and block them.
 */
export function keepReportable(world: World, driverId: string, readerId?: string): Promise<void> {
  return addClosedChats(world.db, chatsOf(driverId, reportableSince(world)), { userId: readerId, now: world.now() });
}

/** The same for every driver in a group, just before it closes to one reader or to all. */
export function keepGroupReportable(world: World, groups: Groups, readerId?: string): Promise<void> {
  return addClosedChats(world.db, driversIn(groups, reportableSince(world)), { userId: readerId, now: world.now() });
}

/** By date alone, and alike after a block, a removal, a suspension and a deletion. */
export async function closedChatsOf(world: World, userId: string): Promise<{ chats: ClosedChat[] }> {
  const rows = await listClosedChats(world.db, userId, reportableSince(world), MOST_CLOSED_CHATS);
  return { chats: rows.map(({ id, closedAt }) => ({ id, closedAt: closedAt.toISOString() })) };
}

export async function ownClosedChat(world: World, userId: string, id: string): Promise<ClosedChatRow> {
  const chat = await findClosedChat(world.db, { userId, id }, reportableSince(world));
  if (!chat) throw new Refusal('not_found');
  return chat;
}

export function dropOldClosedChats(world: World): Promise<void> {
  return deleteChatsClosedBefore(world.db, surelyPast(world, CLOSED_CHAT_DAYS * DAY));
}
