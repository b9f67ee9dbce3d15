import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tds/contract';
import pg from 'pg';
import type { Logger } from 'pino';

const ASK_EVERY = SECOND;
const SILENCE = 3 * SECOND;
/** The lock of a server that has just ended takes a moment to go. */
const CLAIM_TRIES = 3;
const SERVER_LOCK = 0x7d5_0001;
/** Frees the lock of a machine that lost its power within half a minute, where the system's default is two hours. */
const KEEP_ALIVE = 'set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3';
const CONTESTED =
  'Another server is using the database of DATABASE_URL. Stop it, or give every process the same REDIS_URL: ' +
  "without Redis, messages and calls would not reach the other one's drivers.";

export interface Watch {
  /** True while PostgreSQL neither answers nor refuses. */
  silent: boolean;
  /** Called for each question that goes unanswered. */
  onSilence?(): void;
  close(): void;
}

/** `end` would wait for an answer. This fails the query under way at once. */
export function hangUp(client: pg.Client): void {
  client.connection.stream.destroy();
}

/**
 * One connection outside the pool, so that it never waits behind slow queries. Each second it asks for the server
 * lock, which only processes with Redis share. That keeps a stray second server out, and shows a database that hangs.
 */
export async function watchPostgres(connectionString: string, shared: boolean, log: Logger): Promise<Watch> {
  const question = `select pg_try_advisory_lock${shared ? '_shared' : ''}(${SERVER_LOCK}) as held`;
  let client: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;
  let closed = false;

  async function claim(): Promise<boolean> {
    if (!client) {
      const fresh = (client = new pg.Client({ connectionString }).on('error', () => {}));
      await fresh.connect();
      await fresh.query(KEEP_ALIVE);
    }
    return (await client.query<{ held: boolean }>(question)).rows[0]!.held;
  }

  function drop(): void {
    if (client) hangUp(client);
    client = undefined;
  }

  async function check(): Promise<void> {
    // The extra turn reads an answer that came while this process was busy.
    const silence = sleep(SILENCE, undefined, { ref: false }).then(() => nextTurn('silent' as const));
    const outcome = await Promise.race([claim().catch(() => 'refused' as const), silence]);
    if (closed) return;
    if (outcome === false) log.error(CONTESTED);
    if (outcome === 'silent' && !watch.silent) log.error('database does not answer');
    if (typeof outcome === 'string') drop();
    watch.silent = outcome === 'silent';
    if (watch.silent) watch.onSilence?.();
    timer = setTimeout(check, watch.silent ? 0 : ASK_EVERY).unref();
  }

  const watch: Watch = {
    silent: false,
    close() {
      closed = true;
      clearTimeout(timer);
      drop();
    },
  };
  const giveUp = setTimeout(drop, 10 * SILENCE);
  const unreachable = (error: NodeJS.ErrnoException): never => {
    throw new Error(`Cannot use the database of DATABASE_URL: ${error.message || error.code}`);
  };
  try {
    for (let tries = 1; !(await claim().catch(unreachable)); tries++) {
      if (tries === CLAIM_TRIES) throw new Error(CONTESTED);
      await sleep(ASK_EVERY);
    }
  } catch (error) {
    drop();
    throw error;
  } finally {
    clearTimeout(giveUp);
  }
  timer = setTimeout(check, ASK_EVERY).unref();
  return watch;
}
