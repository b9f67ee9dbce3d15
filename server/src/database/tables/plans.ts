import type { Selectable } from 'kysely';
import type { DB } from './generated';

export type StoredPlan = Omit<Selectable<DB['plans']>, 'squares' | 'eraseAt'>;
