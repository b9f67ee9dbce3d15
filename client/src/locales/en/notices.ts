export const notices = {
  empty: 'Nothing new',
  emptyHint: 'Friend requests and changes to your activities appear here.',
  unread: 'New',
  someActivity: 'an activity',
  someDriver: 'A driver',
  kinds: {
    activity_changed: 'The host changed {{activity}}',
    activity_cancelled: 'Cancelled: {{activity}}',
    activity_joined: '{{name}} joined {{activity}}',
    guest_removed: 'The host removed you from {{activity}}',
    friend_request: '{{name}} sent you a friend request',
    friend_accepted: '{{name}} accepted your friend request',
  },
  toggles: 'Notifications',
  togglesHint: 'These show while the app is open. The bell and Chats keep what you miss.',
  topics: { messages: 'Messages', friends: 'Friend requests', activities: 'Activity changes' },
} as const;
