import type { ActivityDetail, ActivityNews } from '@tds/contract';
import { withoutChats } from '../chat/amendments';
import type { Amendment } from '../replica/replica';

/** Keeps an activity that is the driver's own, and erases one that they have left, with its chat. */
export function withActivity(activity: ActivityDetail): Amendment {
  return (replica) => {
    const { [activity.id]: held, ...others } = replica.activities;
    if (!activity.joined && !activity.asked)
      return withoutChats(({ activityId }) => activityId === activity.id)({ ...replica, activities: others });
    if (held && held.revision > activity.revision) return replica;
    return { ...replica, activities: { ...others, [activity.id]: { ...activity, distanceKm: null } } };
  };
}

export function withNews(id: string, news: ActivityNews): Amendment {
  return (replica) => {
    const held = replica.activities[id];
    return held && held.revision < news.revision ? withActivity({ ...held, ...news })(replica) : replica;
  };
}
