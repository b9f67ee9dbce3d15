import type { Audience, Category } from '@tds/contract';
import type { Generated, Selectable } from 'kysely';

export interface ActivityTables {
  activities: {
    id: string;
    hostId: string | null;
    title: string;
    description: string;
    category: Category;
    lat: number;
    lng: number;
    placeLabel: string;
    ownLabel: boolean | null;
    timeZone: string;
    startAt: Date;
    endAt: Date;
    cap: number | null;
    audience: Generated<Audience>;
    publicUntil: Date | null;
    meetingNote: Generated<string>;
    revision: Generated<number>;
    closedAs: 'cancelled' | 'removed' | null;
    closedAt: Date | null;
    cancelReason: Generated<string>;
    cancelledByHost: Generated<boolean>;
    chatGroupId: string;
    createdAt: Date;
    clientId: string | null;
    firstDay: number;
    lastDay: number;
    listed: Generated<boolean>;
  };
  participations: { activityId: string; userId: string; joinedAt: Date };
  removedGuests: { activityId: string; userId: string };
  recentJoins: { userId: string; activityId: string; joinedAt: Date };
  activityStandings: {
    activityId: string;
    userId: string;
    knowsHost: Generated<boolean>;
    hasJoined: Generated<boolean>;
    hostedInstead: Generated<boolean>;
    ask: 'waiting' | 'unheard' | 'declined' | null;
    askedAt: Date | null;
    invitedBy: 'host' | 'guest' | null;
  };
  links: { key: string; activityId: string | null; ownerId: string | null };
  linkHolders: { key: string; userId: string };
  withdrawnPublications: { hostId: string; clientId: string };
}

export type StoredActivity = Selectable<ActivityTables['activities']>;
export type Standing = Selectable<ActivityTables['activityStandings']>;
