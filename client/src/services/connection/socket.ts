import {
  SECOND,
  type Acknowledgement,
  type EventInput,
  type EventName,
  type EventOutput,
  type Problem,
  type Pushes,
  type PushName,
} from '@tds/contract';
import { io } from 'socket.io-client';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device, Stop } from '../device/device';
import type { Bearer } from './api';
import { ApiError, noConnection } from './api-error';
import { createBackoff } from './backoff';

const ACKNOWLEDGE_WITHIN = 10 * SECOND;

export interface AppSocket {
  link: StoreApi<{ connected: boolean }>;
  onPush<E extends PushName>(event: E, listener: (payload: Pushes[E]) => void): Stop;
  /** Runs on every connection, the first included: the moment to fetch what was missed. */
  onConnect(listener: () => void): Stop;
  /** Fails at once while offline. Socket.IO would otherwise buffer the event and send it at any later time. */
  emit<E extends EventName>(event: E, input: EventInput<E>): Promise<EventOutput<E>>;
  /** Keeps the socket open. */
  run(): Stop;
}

export function createSocket(device: Pick<Device, 'serverUrl' | 'onSignal'>, { token, onRefusal }: Bearer): AppSocket {
  const socket = io(device.serverUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    // Phones send the header. A browser cannot set one on a WebSocket.
    extraHeaders: { Authorization: `Bearer ${token}` },
    auth: { token },
  });
  const link = createStore(() => ({ connected: false }));
  const reconnection = createBackoff(() => socket.connect());

  /** Socket.IO does not come back by itself after the server has turned it away. */
  function onLoss(reason: string | (Error & { data?: Problem })): void {
    if (link.getState().connected) link.setState({ connected: false });
    const problem = typeof reason === 'string' ? undefined : reason.data;
    if (!socket.active) reconnection.later(problem?.retryAfter);
    if (problem) onRefusal(new ApiError(problem));
  }

  function listen(event: string, listener: (payload: never) => void): Stop {
    socket.on(event, listener as () => void);
    return () => void socket.off(event, listener as () => void);
  }

  listen('connect', () => {
    reconnection.reset();
    link.setState({ connected: true });
  });

  return {
    link,
    onPush: listen,
    onConnect: (listener) => listen('connect', listener),
    async emit(event, input) {
      if (!socket.connected) throw noConnection();
      const answer: Acknowledgement<typeof event> = await socket
        .timeout(ACKNOWLEDGE_WITHIN)
        .emitWithAck(event as string, input)
        .catch(() => Promise.reject(noConnection()));
      if ('error' in answer) throw new ApiError(answer.error as Problem);
      return answer;
    },
    run() {
      const stops = [
        listen('connect_error', onLoss),
        listen('disconnect', onLoss),
        // The old connection is dead either way, and the server's pings would take half a minute to show it.
        device.onSignal(() => socket.disconnect().connect()),
      ];
      socket.connect();
      return () => {
        for (const stop of [...stops, reconnection.reset]) stop();
        socket.disconnect();
      };
    },
  };
}
