import { fillPath, routes } from '@tds/contract';
import { denverDinner } from './activities';

const at = '2027-01-06T12:00:00.000Z';
const card = { id: 'one', displayName: 'Hank', photoUrl: 'https://example.com/photos/hank' };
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
const said = (seq, senderId, body) => ({
  id: `${seq}`,
  clientId: `${seq}`,
  conversationId: 'one',
  senderName: 'Hank',
  sentAt: at,
  seq,
  senderId,
  body,
});
const chat = { id: 'one', kind: 'direct', title: 'Hank', activityId: null, person: card, canSend: true };
const report = { id: 'one', targetType: 'user', targetId: 'one', state: 'open', reporter: card, author: card };

const ANSWERS = {
  nearby: { drivers: [hank], locationKnown: true },
  getPerson: hank,
  findActivities: { activities: [dinner], clusters: [], total: 1 },
  myActivities: { activities: [dinner] },
  getActivity: { ...dinner, host: card, participants: [card], chatGroupId: 'one' },
  friends: { friends: [hank] },
  friendRequests: { incoming: [{ id: 'one', person: { ...hank, relation: 'received' } }], sent: [] },
  conversations: { conversations: [{ ...chat, lastMessageAt: at, lastMessageBody: 'Row F', unread: 1 }] },
  messages: { messages: [said(1, 'me', 'Any room?'), said(2, 'one', 'Row F')], hasMore: false },
  notices: { notices: [{ id: 'one', kind: 'missed_call', read: false, createdAt: at, person: card }] },
  blocks: { blocked: [card] },
  openReports: { reports: [{ ...report, reason: 'Sells fuel cards', evidence: 'Hank', createdAt: at }] },
  suspensions: { suspended: [card] },
};

/** A fixed answer to a GET, held to the contract. Every id in a path is "one". */
export function answerTo(path) {
  const name = Object.keys(ANSWERS).find((name) => fillPath(routes[name].path, { id: 'one' }) === path);
  return name && routes[name].response.parse(ANSWERS[name]);
}
