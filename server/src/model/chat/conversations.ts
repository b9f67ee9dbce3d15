import {
  activityStateAt,
  Id,
  offsetMinutesAt,
  type Conversation,
  type PageQuery,
  type ReadMark,
  type ResponseOf,
  type routes,
} from '@tds/contract';
import { z } from 'zod';
import {
  findConversations,
  listConversations,
  type ListedConversation,
  type ListPosition,
} from '../../database/chat/conversation-list';
import { findDirectChatId, mayRead } from '../../database/chat/conversations';
import { advanceReadMark } from '../../database/chat/read-marks';
import { pairOf } from '../../database/friends/friendships';
import { pageOf, readCursor } from '../../utils/cursor';
import { Refusal } from '../../utils/refusal';
import { nameCard, type Driver } from '../accounts/account';
import type { World } from '../world';

type ConversationList = ResponseOf<typeof routes.conversations>;

const Time = z.iso.datetime().pipe(z.coerce.date<string>().min(0));
/** PostgreSQL refuses text with a zero byte. */
const Position = z.tuple([Time, Time, z.string().refine((title) => !title.includes('\0')), Id]);

function positionOf({ activeAt, lastMessageAt, title, id }: ListedConversation): ListPosition {
  return [activeAt, lastMessageAt ?? new Date(0), title, id];
}

function activityOf(row: ListedConversation, now: Date): Conversation['activity'] {
  const { category, startAt, endAt, timeZone, placeLabel, closedAs } = row;
  return {
    category,
    timeZone,
    placeLabel,
    startAt: startAt.toISOString(),
    endAt: endAt.toISOString(),
    startOffsetMin: offsetMinutesAt(startAt, timeZone),
    state: activityStateAt({ startAt, endAt, state: closedAs }, now),
  };
}

export function describeConversation(world: World, row: ListedConversation): Conversation {
  const { id, kind, title, activityId, lastMessageBody, lastSeq, readSeq, unread, canSend, personId, photoId } = row;
  return {
    id,
    kind,
    title,
    activityId,
    lastMessageBody,
    lastSeq,
    readSeq,
    unread,
    canSend,
    lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
    // A former friend may have hidden since, so only the name stays.
    person: personId ? nameCard(world, { id: personId, displayName: title, photoId: canSend ? photoId : null }) : null,
    activity: activityId ? activityOf(row, world.now()) : null,
  };
}

export async function openConversation(world: World, viewer: Driver, id: string): Promise<void> {
  if (!(await mayRead(world.db, viewer.id, id))) throw new Refusal('not_found');
}

export async function pageOfConversations(
  world: World,
  viewer: Driver,
  { limit, cursor }: Partial<PageQuery>,
): Promise<ConversationList> {
  const range = { limit: limit && limit + 1, after: readCursor(Position, cursor) };
  const { rows, nextCursor } = pageOf(
    await listConversations(world.db, viewer.id, world.now(), range),
    limit,
    positionOf,
  );
  // A chat whose last message was hidden or removed keeps its page, but not its place on it.
  rows.sort((a, b) => Number(b.lastMessageAt) - Number(a.lastMessageAt));
  return { conversations: rows.map((row) => describeConversation(world, row)), nextCursor };
}

export async function conversationsOf(world: World, viewer: Driver): Promise<Conversation[]> {
  return (await pageOfConversations(world, viewer, {})).conversations;
}

export async function conversationsWith(world: World, viewer: Driver, personId: string): Promise<ConversationList> {
  const id = await findDirectChatId(world.db, pairOf(viewer.id, personId));
  const rows = await findConversations(world.db, viewer.id, world.now(), id ? [id] : []);
  return { conversations: rows.map((row) => describeConversation(world, row)) };
}

export async function markRead(world: World, viewer: Driver, { conversationId, seq }: ReadMark): Promise<void> {
  const marked = await advanceReadMark(world.db, { conversationId, userId: viewer.id, seq });
  if (!marked) throw new Refusal('not_found');
  if (marked.readSeq !== null)
    world.fanout.send([viewer.id], 'conversation:read', { conversationId, seq: marked.readSeq }, viewer.sessionId);
}
