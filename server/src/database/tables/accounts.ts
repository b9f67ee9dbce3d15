import type { Selectable } from 'kysely';
import type { DB } from './generated';

export type User = Selectable<DB['users']>;
