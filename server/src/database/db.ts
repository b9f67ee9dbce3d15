import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { ActivityTables } from './tables/activities';
import type { LocationTables } from './tables/locations';
import type { SafetyTables } from './tables/safety';
import type { SocialTables } from './tables/social';

export type Tables = AccountTables & LocationTables & SocialTables & ActivityTables & SafetyTables;

/** Names are snake_case in SQL and camelCase in the query builder and in rows. */
export type Db = Kysely<Tables>;

export function overPool(pool: PostgresPool): Db {
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
