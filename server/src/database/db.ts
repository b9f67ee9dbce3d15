import { Kysely, type PostgresPool, type Selectable } from 'kysely';
import { camelCaseRows, SnakeCaseDialect } from './engine/naming';
import type { DB } from './tables/generated';

export type Tables = DB;
export type RowOf<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** Names are snake_case in SQL and camelCase in the query builder and in rows. */
export type Db = Kysely<Tables>;

export function overPool(pool: PostgresPool): Db {
  return new Kysely({ dialect: new SnakeCaseDialect({ pool }), plugins: [camelCaseRows] });
}
