import { io } from 'socket.io-client';
import { afterAll, beforeAll, inject } from 'vitest';
import { openServer } from '../src/admin/open';
import { readSettings } from '../src/config/settings';
import { openSession } from '../src/model/accounts/sign-in';
import { createLogger } from '../src/utils/logger';
import { newId } from '../src/utils/secrets';
import { freshEmbedded } from './embedded';
import { freshDatabase } from './postgres';

/** Calls the API over HTTP. Each method gives `{status, body, text, headers}`. */
export function httpClient(url, token?) {
  const send = (method) => async (path, body?) => {
    const json = body !== undefined && !(body instanceof FormData);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json && { 'content-type': 'application/json' }),
    };
    const answer = await fetch(url + path, { method, headers, body: json ? JSON.stringify(body) : body });
    const text = await answer.text();
    const isJson = answer.headers.get('content-type')?.includes('json');
    return { status: answer.status, headers: answer.headers, text, body: isJson ? JSON.parse(text) : undefined };
  };
  return { get: send('GET'), post: send('POST'), put: send('PUT'), patch: send('PATCH'), delete: send('DELETE') };
}

/**
 * A real server for one test file: on the embedded database, or on PostgreSQL under `npm run test:system`.
 * Its clock stands still at `time` until a test moves it. Rate limits are off unless `limited`.
 * A `controller` adds routes, and any further option replaces that part of the world.
 */
export function testServer({ env = {}, limited = false, time = '2027-01-06T12:00:00Z', controller, ...own }: any = {}) {
  const sockets = [];
  const server: any = {
    time: new Date(time),
    mails: [],
    logs: [],
    advance: (ms) => (server.time = new Date(server.time.getTime() + ms)),

    /** A signed-in driver with a complete profile, visible to all unless told otherwise, and located at `at`. */
    async driver({ at, email = `${newId().toLowerCase()}@example.com`, ...profile }: any = {}) {
      const { token, user } = await openSession(server.world, email);
      const http = httpClient(server.url, token);
      const steps = [
        await http.put('/me', { displayName: 'Driver', interests: ['coffee'], visibility: 'all', ...profile }),
      ];
      if (at) steps.push(await http.post('/me/location', at));
      for (const step of steps) if (step.status >= 300) throw new Error(step.text);
      return { ...http, id: user.id, email, token, connect: () => server.connect(token) };
    },

    /** An open socket. `socket.heard` lists the `[event, payload]` pairs that it has received. */
    connect(token) {
      const options = { transports: ['websocket'], reconnection: false, forceNew: true };
      const socket: any = io(server.url, { ...options, extraHeaders: { authorization: `Bearer ${token}` } });
      sockets.push(socket);
      socket.heard = [];
      socket.onAny((...event) => socket.heard.push(event));
      return new Promise((resolve, reject) => socket.on('connect', () => resolve(socket)).on('connect_error', reject));
    },
  };
  beforeAll(async () => {
    const postgres = inject('postgresUrl');
    const settings = readSettings({ PORT: '0', DATABASE_URL: postgres && (await freshDatabase(postgres)), ...env });
    const parts = {
      now: () => server.time,
      mail: async (mail) => void server.mails.push(mail),
      log: createLogger('info', { write: (line) => server.logs.push(line) }),
      ...(!postgres && { db: await freshEmbedded() }),
      ...(!limited && { limit: async () => {} }),
      ...own,
    };
    const running = await openServer(settings, parts, controller);
    Object.assign(server, running, { visitor: httpClient(running.url) });
  });
  afterAll(async () => {
    for (const socket of sockets) socket.close();
    await server.close();
  });
  return server;
}
