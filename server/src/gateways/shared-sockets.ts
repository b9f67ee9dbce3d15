import { createAdapter } from '@socket.io/redis-adapter';
import type { Server } from 'socket.io';
import type { RedisLink } from './redis';

const EVENTS_LOST = 'events-lost';

/** Closing the transport, unlike a disconnect, makes a client come back by itself, and fetch what it missed. */
export function dropTransports(io: Server): void {
  for (const socket of io.sockets.sockets.values()) socket.conn.close();
}

/**
 * Carries socket events between processes. Redis keeps none for a process that is away, so when a connection returns,
 * the clients that may have missed one are made to reconnect. That also turns away sessions that ended meanwhile.
 */
export async function shareSockets(io: Server, { commands, listener }: RedisLink): Promise<void> {
  const subscriptions: (() => Promise<unknown>)[] = [];
  const subscribe = (): Promise<unknown> => Promise.all(subscriptions.map((renew) => renew()));
  // The adapter awaits none of its commands, so one that failed would end the process.
  const publisher = {
    publish: (channel: string, event: Buffer) => commands.publish(channel, event).catch(() => {}),
    on: commands.on.bind(commands),
  };
  const subscriber = {
    psubscribe: (pattern: string) => subscriptions.push(() => listener.psubscribe(pattern)),
    subscribe: (channels: string[]) => subscriptions.push(() => listener.subscribe(...channels)),
    on: listener.on.bind(listener),
  };
  io.adapter(createAdapter(publisher, subscriber));
  await subscribe();

  io.on(EVENTS_LOST, () => dropTransports(io));
  commands.on('ready', () => io.serverSideEmit(EVENTS_LOST));
  listener.on('ready', () =>
    subscribe().then(
      () => dropTransports(io),
      () => listener.disconnect(true),
    ),
  );
}
