import { z } from 'zod';
import { NextCursor, PageQuery } from '../core/paging';
import { READS, type Rate } from '../core/rates';
import type { Refusals, Route, SocketEvent } from '../core/route';
import { paragraph } from '../core/text';
import { ById, ClientId, HOUR, Id, Instant, MINUTE, optionalQuery, queryNumber, SECOND } from '../core/values';
import { Activity } from './activity-shapes';
import { NameCard } from './people';

export const MESSAGE_LENGTH = { min: 1, max: 2000 } as const;
export const MESSAGE_PAGE = 100;
/** Unread messages are counted up to this many. */
export const MAX_UNREAD = 1000;
/** How long an activity's chat takes messages after the activity ends or is cancelled. */
export const CHAT_AFTERLIFE = 24 * HOUR;
/** The app sends an open chat's read mark at most this often, and once more on leaving it. */
export const READ_MARK_INTERVAL = 3 * SECOND;

const MESSAGES: Rate = { name: 'messages', count: 2, perMs: SECOND, burst: { count: 120, perMs: 10 * MINUTE } };
const READ_MARKS: Rate = { name: 'read-marks', count: 300, perMs: MINUTE };

export const Message = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  body: z.string(),
  sentAt: Instant,
  clientId: z.string(),
  /** Rises within a conversation. Removed and hidden messages leave holes. */
  seq: z.int(),
  /** A line that the server wrote about a change to the activity. Its sender is the host. */
  system: z.boolean(),
});
export type Message = z.infer<typeof Message>;

export const Conversation = z.object({
  id: z.string(),
  kind: z.enum(['direct', 'activity']),
  title: z.string(),
  activityId: z.string().nullable(),
  lastMessageAt: Instant.nullable(),
  lastMessageBody: z.string().nullable(),
  /** Of the last message that this driver may see, or 0. */
  lastSeq: z.int(),
  readSeq: z.int(),
  unread: z.int(),
  activity: Activity.pick({
    category: true,
    startAt: true,
    endAt: true,
    timeZone: true,
    startOffsetMin: true,
    placeLabel: true,
    state: true,
  }).nullable(),
  /** The other driver of a direct conversation. */
  person: NameCard.nullable(),
  /** False once the friendship has ended or the activity's chat has closed. */
  canSend: z.boolean(),
});
export type Conversation = z.infer<typeof Conversation>;

const Seq = z.int32().min(0);
const ReadMark = z.object({ conversationId: Id, seq: Seq });
export type ReadMark = z.infer<typeof ReadMark>;

export const chatRefusals = {
  chat_closed: [409, 'This chat has closed'],
} as const satisfies Refusals;

export const chatRoutes = {
  conversations: {
    method: 'GET',
    path: '/conversations',
    access: 'driver',
    rate: READS,
    summary: 'Your direct and activity conversations, the one with the latest message first',
    query: PageQuery.extend({ personId: optionalQuery(Id.describe('Only the direct conversation with this driver')) }),
    response: z.object({ conversations: z.array(Conversation), nextCursor: NextCursor.optional() }),
  },
  messages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    access: 'driver',
    rate: READS,
    summary: 'A page of messages, oldest first: the first ones past `after`, or else the latest ones short of `before`',
    params: ById,
    query: z.object({ after: optionalQuery(queryNumber(Seq)), before: optionalQuery(queryNumber(Seq)) }),
    response: z.object({ messages: z.array(Message), hasMore: z.boolean() }),
  },
  markRead: {
    method: 'POST',
    path: '/conversations/:id/read',
    access: 'driver',
    rate: READ_MARKS,
    summary: 'Mark messages up to `seq` as read',
    params: ById,
    body: z.object({ seq: Seq }),
  },
} as const satisfies Record<string, Route>;

export const chatEvents = {
  'message:send': {
    rate: MESSAGES,
    input: z.object({ conversationId: Id, body: paragraph(MESSAGE_LENGTH), clientId: ClientId }),
    output: z.object({ message: Message }),
  },
  'conversation:read': { rate: READ_MARKS, input: ReadMark, output: z.object({}) },
} as const satisfies Record<string, SocketEvent>;

export interface ChatPushes {
  'message:new': Message;
  /** Earlier messages have been removed, hidden or shown again. */
  'messages:changed': { conversationId: string };
  /** A message may have been stored without its push: fetch what is new. */
  'conversation:behind': { conversationId: string };
  'conversation:members': { conversationId: string };
  /** To the reader's other devices. */
  'conversation:read': ReadMark;
}
