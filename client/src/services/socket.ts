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
import { io, type Socket } from 'socket.io-client';
import { SERVER_URL } from '@/constants/server';
import { i18next } from '@/locales';
import { ApiError } from './api';
import { ME_KEY, queryClient } from './queries';

const ACKNOWLEDGE_WITHIN = 10 * SECOND;
const REFUSED_RETRY = 5 * SECOND;

const socket: Socket = io(SERVER_URL, { autoConnect: false, transports: ['websocket'] });

/** Returns the function that stops listening. */
export function onPush<E extends PushName>(event: E, listener: (payload: Pushes[E]) => void): () => void {
  socket.on<string>(event, listener);
  return () => void socket.off<string>(event, listener);
}

/** Runs on every connection, the first included: the moment to fetch what was missed. */
export function onConnect(listener: () => void): () => void {
  socket.on('connect', listener);
  return () => void socket.off('connect', listener);
}

/** Fails at once while offline. Socket.IO would otherwise buffer the event and send it at any later time. */
export async function emit<E extends EventName>(event: E, input: EventInput<E>): Promise<EventOutput<E>> {
  const offline = { error: { code: 'offline', message: i18next.t('common.offline') } };
  const answer: Acknowledgement<E> = socket.connected
    ? await socket
        .timeout(ACKNOWLEDGE_WITHIN)
        .emitWithAck(event as string, input)
        .catch(() => offline)
    : offline;
  if ('error' in answer) throw new ApiError(answer.error as Problem);
  return answer;
}

/** Keeps the socket open for a session. Returns the function that closes it. */
export function openSocket(token: string): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  // Socket.IO does not come back after the server turned it away. `GET /me` tells whether the session still stands.
  function recover(): void {
    if (socket.active) return;
    void queryClient.invalidateQueries({ queryKey: ME_KEY });
    clearTimeout(retry);
    // Spread out, since a database that was away has turned everybody away at once.
    retry = setTimeout(() => socket.connect(), REFUSED_RETRY * (0.5 + Math.random()));
  }
  // Phones send the header. A browser cannot set one on a WebSocket.
  socket.io.opts.extraHeaders = { Authorization: `Bearer ${token}` };
  socket.auth = { token };
  socket.on('connect_error', recover).on('disconnect', recover).connect();
  return () => {
    clearTimeout(retry);
    socket.off('connect_error', recover).off('disconnect', recover).disconnect();
  };
}
