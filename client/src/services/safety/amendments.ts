import { withoutChats } from '../chat/amendments';
import { withoutTiesTo } from '../friends/amendments';
import type { Amendment } from '../replica/replica';

/** Erases a blocked driver, their messages and their activities, even if the signal goes before the next catch-up. */
export function withoutDriver(userId: string): Amendment {
  return (replica) => {
    const hosts = (id?: string | null): boolean => replica.activities[id ?? '']?.host?.id === userId;
    const parted = withoutChats(({ person, activityId }) => person?.id === userId || hosts(activityId));
    const rest = withoutTiesTo(userId)(parted(replica));
    const activities = Object.values(rest.activities)
      .filter(({ id }) => !hosts(id))
      .map((one) => [one.id, { ...one, participants: one.participants.filter(({ id }) => id !== userId) }]);
    const transcripts = Object.entries(rest.transcripts).map(([id, { messages, hasOlder }]) => [
      id,
      { messages: messages.filter(({ senderId }) => senderId !== userId), hasOlder },
    ]);
    return {
      ...rest,
      activities: Object.fromEntries(activities),
      transcripts: Object.fromEntries(transcripts),
      notices: rest.notices.filter(({ person, activityId }) => person?.id !== userId && !hosts(activityId)),
    };
  };
}
