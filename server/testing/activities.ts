import { expect } from 'vitest';

export const CHICAGO = { lat: 41.88, lng: -87.63 };
export const DENVER = { lat: 39.74, lng: -104.99 };
export const WALCOTT = { lat: 41.585, lng: -90.772 };

export const draft = (fields?) => ({
  title: 'Coffee',
  category: 'coffee',
  ...CHICAGO,
  startAt: 'now',
  durationMin: 60,
  ...fields,
});

/** The published activity, with the `path` of its routes. */
export async function publish(host, fields?) {
  const answer = await host.post('/activities', draft(fields));
  expect(answer.status, answer.text).toBe(200);
  return { ...answer.body, path: `/activities/${answer.body.id}` };
}

export const drivers = (server, count) => Promise.all(Array.from({ length: count }, () => server.driver()));
export const ids = (list) => list.map((item) => item.id);
export const outcome = ({ status, body }) => [status, body.code];
export const noticeKinds = async (driver) => (await driver.get('/notices')).body.notices.map((notice) => notice.kind);
export const chatIds = async (driver) => ids((await driver.get('/conversations')).body.conversations);

export async function isOnMap(viewer, { id, lat, lng }, filter = '') {
  const answer = await viewer.get(`/activities?bbox=${[lng - 0.1, lat - 0.1, lng + 0.1, lat + 0.1]}&${filter}`);
  expect(answer.status, answer.text).toBe(200);
  return ids(answer.body.activities).includes(id);
}

export async function befriend(one, other) {
  await one.post('/friend-requests', { toId: other.id });
  expect((await other.post('/friend-requests', { toId: one.id })).body.state).toBe('accepted');
}

export async function block(blocker, { id }) {
  const answer = await blocker.post('/blocks', { userId: id });
  expect(answer.status, answer.text).toBe(200);
}

export const keyOf = async (driver, { path }) => (await driver.post(`${path}/link`)).body.key;

/** What a socket has heard, once all that was sent to it before has arrived. */
export async function heardBy(server, driver, socket) {
  const arrived = new Promise((resolve) => socket.once('flush', resolve));
  server.world.fanout.send([driver.id], 'flush', {});
  await arrived;
  return socket.heard.filter(([event]) => event !== 'flush');
}
