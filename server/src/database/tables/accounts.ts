import type { Interest, Me, TruckType, Units, Visibility } from '@tds/contract';
import type { Generated, Selectable } from 'kysely';

export interface AccountTables {
  users: {
    id: string;
    revision: Generated<number>;
    email: string | null;
    displayName: Generated<string>;
    photoId: string | null;
    bio: Generated<string>;
    interests: Generated<Interest[]>;
    truckType: TruckType | null;
    visibility: Generated<Visibility>;
    radiusKm: Generated<number>;
    visibleUntil: Date | null;
    hideOnDeparture: Generated<boolean>;
    wideBlur: Generated<boolean>;
    hasPrivatePlaces: Generated<boolean>;
    privatePlacesAdded: Generated<number>;
    units: Generated<Units>;
    mailNotices: Generated<boolean>;
    notifyMessages: Generated<boolean>;
    notifyFriends: Generated<boolean>;
    notifyActivities: Generated<boolean>;
    status: Generated<Me['status']>;
    createdAt: Date;
  };
  photos: { id: string; userId: string; small: Uint8Array; large: Uint8Array };
}

export type User = Selectable<AccountTables['users']>;
