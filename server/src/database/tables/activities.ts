import type { Selectable } from 'kysely';
import type { DB } from './generated';

export type StoredActivity = Selectable<DB['activities']>;
export type Standing = Selectable<DB['activityStandings']>;
