import type { Plan } from '@tds/contract';
import type { JSONColumnType, Selectable } from 'kysely';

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
  planQueue: { id: string; activityId: string; changedAt: Date };
}

export type StoredPlan = Omit<Selectable<PlanTables['plans']>, 'squares' | 'eraseAt'>;
