import { sql, type PostgresPool, type PostgresPoolClient, type RawBuilder } from 'kysely';
import type pg from 'pg';

/** Each connection keeps a plan for each. A list of varying length makes a new text each time, hence a limit. */
export const MOST_STATEMENTS = 500;
/** Among other things: "cached plan must not change result type", after another process has migrated a table. */
const FEATURE_NOT_SUPPORTED = '0A000';

/** Names each statement that has parameters, so that a connection parses it once and can keep its plan. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  let named = 0;

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MOST_STATEMENTS) names.set(text, `statement_${named++}`);
    return names.get(text);
  }

  async function run(client: pg.PoolClient, text: string, values: unknown[]): Promise<pg.QueryResult> {
    try {
      return await client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
    } catch (error) {
      if ((error as pg.DatabaseError).code === FEATURE_NOT_SUPPORTED) names.clear();
      throw error;
    }
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[] = []): Promise<object> => run(client, text, values);
      return { query, release: client.release } as PostgresPoolClient;
    },
  };
}

type Scalar = 'text' | 'smallint' | 'int' | 'bigint' | 'float8' | 'timestamptz' | 'boolean';
export type SqlType = Scalar | `${Scalar}[]`;

/**
 * A value that the planner cannot look at. PostgreSQL keeps a plan only if it looks no dearer than one made for the
 * values at hand, and a short list or a narrow range always looks cheaper, though the plan comes out the same.
 */
export function hiddenFromPlanner(value: unknown, type: SqlType): RawBuilder<unknown> {
  return sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;
}
