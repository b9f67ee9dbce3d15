import type { Category } from '@tds/contract';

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
  };
  participations: { activityId: string; userId: string; joinedAt: Date };
}
