import type { Category } from '@tds/contract';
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
    timeZone: string;
    startAt: Date;
    endAt: Date;
    cap: number | null;
    closedAs: 'cancelled' | 'removed' | null;
    closedAt: Date | null;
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
}

export type StoredActivity = Selectable<ActivityTables['activities']>;

/** An activity as read for one viewer. */
export interface ViewedActivity extends StoredActivity {
  participantCount: number;
  joined: boolean;
}
