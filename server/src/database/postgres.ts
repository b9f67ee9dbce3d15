import { SECOND } from '@tds/contract';
import pg from 'pg';
import type { Logger } from 'pino';
import { overPool, type Db } from './db';

// The embedded database gives counts as numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function openPostgres(connectionString: string, log: Logger): Db {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5 * SECOND, statement_timeout: 10 * SECOND });
  // An unheard error event would end the process when PostgreSQL restarts.
  const report = (err: Error): void => log.warn({ err }, 'database connection lost');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  return overPool(pool);
}
