import { SECOND } from '@tds/contract';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { overPool, type Db } from '../db';
import { hangUp, type Watch } from './postgres-watch';
import { withPreparedStatements } from './prepared';

const { INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseAnyTime = pg.types.getTypeParser(TIMESTAMPTZ);
pg.types.setTypeParser(INT8, Number);
// Date's own reading is several times as fast as pg's, but wrong for the first century and for infinity.
pg.types.setTypeParser(TIMESTAMPTZ, (text) => (text.startsWith('2') ? new Date(text) : parseAnyTime(text)));

/**
 * A process that hangs must not keep the others from its rows for ever. These are not start-up parameters, since
 * PgBouncer refuses those that it does not know.
 */
const TIME_OUTS = `set statement_timeout = '10s'; set idle_in_transaction_session_timeout = '30s'`;

/** pg gives most lost connections and all time-outs no code. This is PostgreSQL's own, `connection_failure`. */
function failAsLost(cause: Error): never {
  throw Object.assign(new Error(cause.message, { cause }), { code: '08006' });
}

export function withLossesNamed(pool: PostgresPool, watch?: Pick<Watch, 'silent'>): PostgresPool {
  return {
    async connect() {
      if (watch?.silent) failAsLost(new Error('The database does not answer'));
      const client = await pool.connect().catch(failAsLost);
      const query = (text: string, parameters: readonly unknown[]): Promise<unknown> =>
        client.query(text, parameters).catch((error: Error) => {
          if (error instanceof pg.DatabaseError || error instanceof TypeError) throw error;
          failAsLost(error);
        });
      return { query, release: () => client.release() } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

/** With a `watch`, queries fail at once while the database hangs. */
export function openPostgres(connectionString: string, log: Logger, watch?: Watch): Db {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5 * SECOND,
    onConnect: (client) => client.query(TIME_OUTS),
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  });
  const clients = new Set<pg.PoolClient>();
  // An unheard error event would end the process when PostgreSQL restarts.
  const report = (err: Error): void => log.warn({ err }, 'database connection lost');
  pool.on('error', () => {});
  pool.on('connect', (client) => clients.add(client.on('error', report)));
  pool.on('remove', (client) => clients.delete(client));
  if (watch) watch.onSilence = () => clients.forEach(hangUp);
  const { connect, end } = withLossesNamed(withPreparedStatements(pool), watch);
  return overPool({ connect, end: () => end().then(() => watch?.close()) });
}
