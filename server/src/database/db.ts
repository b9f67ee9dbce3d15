import { Kysely, type PostgresPool } from 'kysely';
import { camelCaseRows, SnakeCaseDialect } from './engine/naming';
import type { AccountTables } from './tables/accounts';
import type { ActivityTables } from './tables/activities';
import type { LocationTables } from './tables/locations';
import type { SafetyTables } from './tables/safety';
import type { ChatTables } from './tables/chat';
import type { FriendTables } from './tables/friends';
import type { IntentTables } from './tables/intents';
import type { PlanTables } from './tables/plans';
import type { SignInTables } from './tables/sign-in';
import type { StopTables } from './tables/stops';

export type Tables = AccountTables &
  SignInTables &
  LocationTables &
  ChatTables &
  FriendTables &
  IntentTables &
  PlanTables &
  StopTables &
  ActivityTables &
  SafetyTables;

/** Names are snake_case in SQL and camelCase in the query builder and in rows. */
export type Db = Kysely<Tables>;

export function overPool(pool: PostgresPool): Db {
  return new Kysely({ dialect: new SnakeCaseDialect({ pool }), plugins: [camelCaseRows] });
}
