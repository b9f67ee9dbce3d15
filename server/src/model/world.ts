import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import type { Db } from '../database/db';
import { heldFanout, type Fanout } from '../gateways/fanout';
import type { Limiter } from '../gateways/limiter';
import type { Mailer } from '../gateways/mail';
import type { Providers } from '../gateways/providers';

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;

/** All that the rules reach outside themselves. */
export interface World {
  settings: Settings;
  db: Db;
  fanout: Fanout;
  mail: Mailer;
  providers: Providers;
  limit: Limiter;
  log: Logger;
  now(): Date;
  /** The address that links start with. */
  origin(): string;
}

/**
 * Gives `work` a world whose queries share one transaction and whose socket events wait for the commit. A nested call
 * joins it. Name the parameter `world` too: on the embedded database, a query through the outer one would wait for ever.
 * PostgreSQL ends a deadlock by rolling one side back, and that side's `work` then runs again.
 */
export async function transaction<T>(world: World, work: (world: World) => Promise<T>): Promise<T> {
  if (world.db.isTransaction) return work(world);
  for (let tries = 1; ; tries++) {
    const fanout = heldFanout(world.fanout);
    try {
      const result = await world.db.transaction().execute((db) => work({ ...world, db, fanout }));
      fanout.release();
      return result;
    } catch (error) {
      if ((error as { code?: string }).code !== DEADLOCK || tries === DEADLOCK_TRIES) throw error;
      world.log.warn({ err: error }, 'deadlock, trying again');
    }
  }
}
