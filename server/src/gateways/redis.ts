import { once } from 'node:events';
import { SECOND } from '@tds/contract';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';

const SILENCE = 5 * SECOND;
const RECONNECT_EVERY = SECOND / 2;

/** The two connections that a process needs: one that subscribes can do nothing else. */
export interface RedisLink {
  commands: Redis;
  listener: Redis;
  close(): Promise<void>;
}

/**
 * Commands fail at once while Redis is away, and are never sent later: a ring or a count that comes late does harm.
 * Subscriptions are not renewed here, since their owner has to know when they are back.
 */
async function connect(url: string, log: Logger): Promise<Redis> {
  const client = new Redis(url, {
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    autoResubscribe: false,
    socketTimeout: SILENCE,
    retryStrategy: () => RECONNECT_EVERY,
  });
  try {
    await once(client, 'ready');
  } catch (error) {
    client.disconnect();
    throw new Error(`Cannot use the Redis of REDIS_URL: ${(error as Error).message}`);
  }
  const reportLoss = (): void => void client.once('reconnecting', () => log.warn('redis connection lost'));
  reportLoss();
  // Each failed try to reconnect is an error event, and the loss has been logged once.
  return client.on('ready', reportLoss).on('error', () => {});
}

export async function openRedis(url: string, log: Logger): Promise<RedisLink> {
  const commands = await connect(url, log);
  const listener = await connect(url, log);
  // Silence is noticed only while an answer is due.
  const pulse = setInterval(() => Promise.allSettled([commands.ping(), listener.ping()]), SILENCE).unref();
  return {
    commands,
    listener,
    async close() {
      clearInterval(pulse);
      // Answered only once the events before it are out.
      await Promise.allSettled([commands.ping()]);
      commands.disconnect();
      listener.disconnect();
    },
  };
}
