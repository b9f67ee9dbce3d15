import { listMessage } from './chat-list';
import { runOutbox } from './outbox';
import { refresh, RELATION_KEYS } from './social-queries';
import { onConnect, onPush } from './socket';
import { doubtTranscripts } from './transcript';

function refreshChat({ conversationId }: { conversationId: string }): void {
  void refresh('conversations');
  void doubtTranscripts(conversationId);
}

/** Keeps what the phone holds in step with the server, and runs the outbox. Returns the function that stops it. */
export function followServer(myId: string): () => void {
  const stops = [
    runOutbox(myId),
    onConnect(() => refresh(...RELATION_KEYS, 'activities')),
    onConnect(() => doubtTranscripts()),
    onPush('relation:changed', () => refresh(...RELATION_KEYS, 'nearby', 'activities')),
    onPush('message:new', (message) => listMessage(message, myId)),
    onPush('messages:changed', refreshChat),
    onPush('conversation:behind', refreshChat),
    onPush('conversation:members', () => refresh('conversations')),
    onPush('activity:changed', () => refresh('activities', 'conversations')),
    onPush('notice:new', ({ activityId }) => refresh('notices', ...(activityId ? ['activities'] : []))),
  ];
  return () => stops.forEach((stop) => stop());
}
