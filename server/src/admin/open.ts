import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import { startServer, type RunningServer } from '../controllers/server';
import type { Controller } from '../controllers/wiring';
import type { Db } from '../database/db';
import { openEmbedded } from '../database/engine/embedded';
import { checkpoint } from '../database/engine/embedded-upkeep';
import { migrate } from '../database/engine/migrate';
import { openPostgres } from '../database/engine/postgres';
import { watchPostgres } from '../database/engine/postgres-watch';
import { createLimiter } from '../gateways/limiter';
import { createMailer } from '../gateways/mail';
import { createProviders } from '../gateways/providers';
import { openRedis } from '../gateways/redis';
import type { World } from '../model/world';
import { createLogger } from '../utils/logger';

export async function openDatabase({ DATABASE_URL, REDIS_URL, DATA_DIR }: Settings, log: Logger): Promise<Db> {
  if (!DATABASE_URL) return openEmbedded(DATA_DIR, log);
  return openPostgres(DATABASE_URL, log, await watchPostgres(DATABASE_URL, REDIS_URL !== undefined, log));
}

/** Starts a server on the parts that the settings name. The demo and the tests hand in some of their own. */
export async function openServer(
  settings: Settings,
  own: Partial<World> = {},
  demo?: Controller,
): Promise<RunningServer> {
  const log = own.log ?? createLogger(settings.LOG_LEVEL);
  const db = own.db ?? (await openDatabase(settings, log));
  // Playing a migration again makes the files that it dropped, which a full disk has no room for.
  if ((await migrate(db)) && !settings.DATABASE_URL) await checkpoint(db);
  const redis = settings.REDIS_URL ? await openRedis(settings.REDIS_URL, log) : undefined;
  const usual = {
    settings,
    log,
    db,
    mail: createMailer(settings),
    providers: createProviders(settings, log),
    limit: createLimiter(redis?.commands),
    now: () => new Date(),
  };
  return startServer({ ...usual, ...own }, redis, demo);
}
