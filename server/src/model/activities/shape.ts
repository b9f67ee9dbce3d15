import { ActivityNews, isOpenState, offsetMinutesAt, type Activity, type ActivityDetail } from '@tds/contract';
import type { ActivityCard } from '../../database/activities/cards';
import type { ViewedActivity } from '../../database/activities/viewed';
import type { StoredActivity } from '../../database/tables/activities';
import { nameCard } from '../accounts/account';
import type { World } from '../world';
import { hasOwnLabel } from './label';
import { durationOf, stateAt } from './schedule';

// The one place where an activity is shaped for a viewer. Fields are named one by one, so a new column never leaks.

export function shapeActivity(card: ActivityCard, now: Date, distanceKm: number | null = null): Activity {
  const state = stateAt(card, now);
  return {
    id: card.id,
    title: card.title,
    description: card.description,
    category: card.category,
    lat: card.lat,
    lng: card.lng,
    placeLabel: card.placeLabel,
    timeZone: card.timeZone,
    startOffsetMin: offsetMinutesAt(card.startAt, card.timeZone),
    endOffsetMin: offsetMinutesAt(card.endAt, card.timeZone),
    startAt: card.startAt.toISOString(),
    endAt: card.endAt.toISOString(),
    durationMin: durationOf(card),
    cap: card.cap,
    state,
    participantCount: card.participantCount,
    joined: card.joined,
    hosting: card.hosting,
    distanceKm,
    revision: card.revision,
    audience: card.audience,
    asked: card.asked && isOpenState(state),
  };
}

export function canHostInstead(activity: ViewedActivity): boolean {
  return activity.cancelledByHost && activity.joined && !activity.hosting && !activity.hostedInstead;
}

interface Extras {
  distanceKm?: number | null;
  /** The guests whom a viewer who has not joined may be told of. */
  findable?: Set<string>;
}

export function shapeDetail(world: World, row: ViewedActivity, { distanceKm, findable }: Extras = {}): ActivityDetail {
  const activity = shapeActivity(row, world.now(), distanceKm);
  const everyone = row.sight === 'whole' ? row.participants.map((user) => nameCard(world, user)) : [];
  const host = everyone.find(({ id }) => id === row.hostId) ?? null;
  const guests = everyone.filter((guest) => guest !== host && (row.joined || findable?.has(guest.id)));
  return {
    ...activity,
    host,
    participants: host ? [host, ...guests] : guests,
    removed: row.removed,
    declined: row.ask === 'declined' && row.sight === 'outline',
    canHostInstead: canHostInstead(row),
    ...(row.joined && { chatGroupId: row.chatGroupId, meetingNote: row.meetingNote, cancelReason: row.cancelReason }),
    ...(row.hosting && {
      askers: isOpenState(activity.state) ? row.askers.map((user) => nameCard(world, user)) : [],
      ownLabel: hasOwnLabel(row),
    }),
  };
}

/** For participants only. */
export function shapeNews(activity: StoredActivity, now: Date): ActivityNews {
  const { meetingNote, cancelReason } = activity;
  const card = { ...activity, participantCount: 0, joined: true, hosting: false, asked: false };
  return ActivityNews.parse({ ...shapeActivity(card, now), meetingNote, cancelReason });
}
