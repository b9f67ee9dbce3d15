import { ActivityNews, isOpenState, offsetMinutesAt, type Activity, type ActivityDetail } from '@tds/contract';
import type { ActivityCard, Posting } from '../../database/activities/cards';
import type { Pin } from '../../database/activities/pins';
import type { ViewedActivity } from '../../database/activities/viewed';
import type { StoredActivity } from '../../database/tables/activities';
import { nameCard } from '../accounts/account';
import type { World } from '../world';
import { hasOwnLabel } from './label';
import { durationOf, stateAt } from './schedule';

// The one place where an activity is shaped for a viewer. Fields are named one by one, so a new column never leaks.

type Times = Pick<Activity, 'startOffsetMin' | 'endOffsetMin' | 'startAt' | 'endAt' | 'durationMin'>;

/** Writing the times is most of the work, and the map hands in the same postings again and again. */
const writtenTimes = new WeakMap<Posting, Times>();

function timesOf(posting: Posting): Times {
  const { startAt, endAt, timeZone } = posting;
  const times = writtenTimes.get(posting) ?? {
    startOffsetMin: offsetMinutesAt(startAt, timeZone),
    endOffsetMin: offsetMinutesAt(endAt, timeZone),
    startAt: startAt.toISOString(),
    endAt: endAt.toISOString(),
    durationMin: durationOf(posting),
  };
  writtenTimes.set(posting, times);
  return times;
}

export function shapePin({ posting: card, own }: Pin, now: Date, distanceKm: number | null): Activity {
  const [state, times] = [stateAt(card, now), timesOf(card)];
  return {
    id: card.id,
    title: card.title,
    description: card.description,
    category: card.category,
    lat: card.lat,
    lng: card.lng,
    placeLabel: card.placeLabel,
    timeZone: card.timeZone,
    startOffsetMin: times.startOffsetMin,
    endOffsetMin: times.endOffsetMin,
    startAt: times.startAt,
    endAt: times.endAt,
    durationMin: times.durationMin,
    cap: card.cap,
    state,
    participantCount: own.participantCount,
    joined: own.joined,
    hosting: own.hosting,
    distanceKm,
    revision: card.revision,
    audience: card.audience,
    asked: own.asked && isOpenState(state),
  };
}

export function shapeActivity(card: ActivityCard, now: Date, distanceKm: number | null = null): Activity {
  return shapePin({ posting: card, own: card }, now, distanceKm);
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
