import type { ActivityDetail, ActivityNews } from '@tds/contract';
import { withoutChats } from '../chat/amendments';
import type { Amendment } from '../replica/replica';

export function withoutActivity(id: string): Amendment {
  return (replica) => {
    const activities = Object.fromEntries(Object.entries(replica.activities).filter(([key]) => key !== id));
    return withoutChats(({ activityId }) => activityId === id)({ ...replica, activities });
  };
}

/** Keeps an activity that is the driver's own, and erases one that they have left, with its chat. */
export function withActivity(activity: ActivityDetail): Amendment {
  if (!activity.joined && !activity.asked) return withoutActivity(activity.id);
  return (replica) => {
    const { [activity.id]: held, ...others } = replica.activities;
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
