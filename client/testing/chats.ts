const at = '2027-01-06T12:00:00.000Z';

export const HANK = { id: 'one', displayName: 'Hank', photoUrl: 'https://example.com/photos/hank' };

export const said = (seq, senderId = 'one', body = `#${seq}`) => ({
  id: `${seq}`,
  clientId: `${seq}`,
  conversationId: 'one',
  senderName: 'Hank',
  sentAt: at,
  system: false,
  seq,
  senderId,
  body,
});

export const directChat = (fields = {}) => ({
  id: 'one',
  kind: 'direct',
  title: 'Hank',
  activityId: null,
  activity: null,
  person: HANK,
  canSend: true,
  lastMessageAt: null,
  lastMessageBody: null,
  lastSeq: 0,
  readSeq: 0,
  unread: 0,
  ...fields,
});
