import type { Interest, Me, TruckType, Visibility } from '@tds/contract';
import type { Generated, Selectable } from 'kysely';

export interface AccountTables {
  users: {
    id: string;
    email: string | null;
    displayName: Generated<string>;
    photoId: string | null;
    bio: Generated<string>;
    interests: Generated<Interest[]>;
    truckType: TruckType | null;
    visibility: Generated<Visibility>;
    radiusKm: Generated<number>;
    visibleUntil: Date | null;
    status: Generated<Me['status']>;
    createdAt: Date;
  };
  photos: { id: string; userId: string; small: Uint8Array; large: Uint8Array };
}

export type User = Selectable<AccountTables['users']>;
