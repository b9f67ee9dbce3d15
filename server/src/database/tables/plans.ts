import type { Plan } from '@tds/contract';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

export interface PlanTables {
  plans: {
    id: string;
    userId: string;
    places: JSONColumnType<Plan['places']>;
    path: JSONColumnType<Plan['path']>;
    km: number;
    firstDay: number;
    lastDay: number;
    squares: number[];
    eraseAt: Date;
  };
  planMatches: { activityId: string; planId: string; listed: boolean };
  planQueue: { position: Generated<string>; activityId: string };
}

export type StoredPlan = Omit<Selectable<PlanTables['plans']>, 'squares' | 'eraseAt'>;
