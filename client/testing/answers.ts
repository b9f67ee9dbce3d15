import { denverDinner } from './activities';
import { directChat, HANK as card, said } from './chats';

const at = '2027-01-06T12:00:00.000Z';
const hank = {
  ...card,
  bio: 'Night runs',
  interests: ['coffee', 'cards'],
  sharedInterests: ['coffee'],
  truckType: 'reefer',
  distanceKm: 12,
  relation: 'friends',
};
const dinner = { ...denverDinner, id: 'one', startAt: '2099-01-16T02:00:00.000Z', endAt: '2099-01-16T04:00:00.000Z' };
const report = { id: 'one', targetType: 'user', targetId: 'one', state: 'open', reporter: card, author: card };

/** Something for every screen. Every id is "one". */
export const ANSWERS = {
  nearby: { drivers: [hank], locationKnown: true, locatedAt: null },
  getPerson: hank,
  findActivities: { activities: [dinner], clusters: [], total: 1 },
  reportedTargets: {
    targets: [{ count: 1, reports: [{ ...report, reason: 'Sells fuel cards', evidence: 'Hank', createdAt: at }] }],
    nextCursor: null,
  },
  closedChats: { chats: [{ id: 'one', closedAt: at }] },
  suspensions: { suspended: [card] },
};

export const REPLICA = {
  activities: { one: { ...dinner, host: card, participants: [card], chatGroupId: 'one' } },
  friends: { friends: [hank], nextCursor: null },
  requests: { incoming: [{ id: 'one', person: { ...hank, relation: 'received' } }], sent: [] },
  chats: {
    conversations: [directChat({ lastMessageAt: at, lastMessageBody: 'Row F', lastSeq: 2, unread: 1 })],
    nextCursor: null,
  },
  transcripts: { one: { messages: [said(1, 'me', 'Any room?'), said(2, 'one', 'Row F')], hasOlder: false } },
  notices: [{ id: 'one', revision: 0, count: 1, kind: 'missed_call', read: false, createdAt: at, person: card }],
  blocked: [card],
};
