import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { io } from 'socket.io-client';
import { expect, onTestFinished, vi } from 'vitest';
import { createSocket } from '@/services/connection/socket';
import { httpClient } from '../../../server/testing/harness';

/** Waits until `check` stops throwing. */
export const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 50 });

/** A load balancer that sends each connection to the first of `servers` that takes it. */
async function balancerOver(servers) {
  const balancer = createServer(async (client) => {
    client.on('error', () => {});
    for (const { url } of servers) {
      const upstream = connect(Number(new URL(url).port), '127.0.0.1');
      if (await once(upstream, 'connect').catch(() => false)) return pipeline(client, upstream, client, () => {});
    }
    client.destroy();
  }).listen(0, '127.0.0.1');
  await once(balancer, 'listening');
  onTestFinished(() => void balancer.close());
  return `http://127.0.0.1:${balancer.address().port}`;
}

/** Gives `{id, email, token}` of a driver who is visible to all. */
export async function signUp(server, email = `${randomUUID()}@example.com`) {
  await server.call('POST', '/auth/email', { email });
  const proof = { provider: 'email', token: server.lastMailTo(email).token };
  const { token, user } = await server.call('POST', '/auth/session', proof);
  await server.call('PUT', '/me', { displayName: 'Driver', interests: ['coffee'], visibility: 'all' }, token);
  return { id: user.id, email, token };
}

/** A signed-in driver with the app's socket, connected through a balancer that prefers the first of `servers`. */
export async function phoneOn(...servers) {
  const driver = await signUp(servers[0]);
  const url = await balancerOver(servers);
  const socket = createSocket(
    { serverUrl: url, onSignal: () => () => {} },
    { ...driver, onRefusal: () => phone.refusals++ },
  );
  const phone = {
    ...driver,
    ...httpClient(url, driver.token),
    ...socket,
    connections: 0,
    /** How often the server turned the socket away. */
    refusals: 0,
    /** A list that fills with the payloads of one event. */
    listen(event) {
      const heard = [];
      socket.onPush(event, (payload) => heard.push(payload));
      return heard;
    },
    /** Connects afresh, at once. */
    reopen() {
      close();
      close = socket.run();
    },
  };
  socket.onConnect(() => phone.connections++);
  let close = socket.run();
  onTestFinished(() => close());
  await eventually(() => expect(phone.connections).toBeGreaterThan(0));
  return phone;
}

/** Gives the id of their conversation. */
export async function befriend(ann, bo) {
  const { body: request } = await ann.post('/friend-requests', { toId: bo.id });
  await bo.post(`/friend-requests/${request.id}/accept`);
  return (await ann.get('/conversations')).body.conversations.find(({ person }) => person?.id === bo.id).id;
}

/** A socket that never reconnects. */
export async function plainSocket(server, token) {
  const socket = io(server.url, { transports: ['websocket'], reconnection: false, forceNew: true, auth: { token } });
  onTestFinished(() => void socket.close());
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return socket;
}
