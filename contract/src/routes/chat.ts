import { z } from 'zod';
import { READS, WRITES } from '../core/rates';
import type { Refusals, Route, SocketEvent } from '../core/route';
import { paragraph } from '../core/text';
import { ById, ClientId, HOUR, Id, Instant, optionalQuery, queryNumber } from '../core/values';
import { NameCard } from './people';

export const MESSAGE_LENGTH = { min: 1, max: 2000 } as const;
export const MESSAGE_PAGE = 100;
/** Unread messages are counted up to this many. */
export const MAX_UNREAD = 1000;
/** How long an activity's chat takes messages after the activity ends or is cancelled. */
export const CHAT_AFTERLIFE = 24 * HOUR;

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
});
export type Message = z.infer<typeof Message>;

export const Conversation = z.object({
  id: z.string(),
  kind: z.enum(['direct', 'activity']),
  title: z.string(),
  activityId: z.string().nullable(),
  lastMessageAt: Instant.nullable(),
  lastMessageBody: z.string().nullable(),
  unread: z.int(),
  /** The other driver of a direct conversation. */
  person: NameCard.nullable(),
  /** False once the friendship has ended or the activity's chat has closed. */
  canSend: z.boolean(),
});
export type Conversation = z.infer<typeof Conversation>;

const Seq = z.int32().min(0);

export const chatRefusals = {
  chat_closed: [409, 'This chat has closed'],
} as const satisfies Refusals;

export const chatRoutes = {
  conversations: {
    method: 'GET',
    path: '/conversations',
    access: 'driver',
    rate: READS,
    summary: 'Your direct and activity conversations',
    response: z.object({ conversations: z.array(Conversation) }),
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
    rate: WRITES,
    summary: 'Mark messages up to `seq` as read',
    params: ById,
    body: z.object({ seq: Seq }),
  },
} as const satisfies Record<string, Route>;

export const chatEvents = {
  'message:send': {
    rate: READS,
    input: z.object({ conversationId: Id, body: paragraph(MESSAGE_LENGTH), clientId: ClientId }),
    output: z.object({ message: Message }),
  },
} as const satisfies Record<string, SocketEvent>;

export interface ChatPushes {
  'message:new': Message;
  /** Earlier messages have been removed, hidden or shown again. */
  'messages:changed': { conversationId: string };
  /** A message may have been stored without its push: fetch what is new. */
  'conversation:behind': { conversationId: string };
  'conversation:members': { conversationId: string };
}
