// Two servers live through the same story but for one secret, and a stranger calls every route on both.
import { fillPath, routes } from '@tds/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { block, CHICAGO, heardBy, publish } from '../../../../testing/activities';
import { testServer } from '../../../../testing/harness';
import { scheduleFor } from '../../../model/activities/schedule';

// Test files share their modules, so one that mocks a module loads its own, and leaves none behind.
vi.hoisted(() => vi.resetModules());
afterAll(() => void vi.resetModules());

/** Ids count up from the start of each step, so that both servers make the same ones. */
const made = vi.hoisted(() => ({ step: 'start', count: 0 }));
vi.mock('../../../utils/secrets', async (original) => ({
  ...(await original()),
  newId: () => `${made.step}-${made.count++}`,
}));

// The job that matches plans runs after each write, and not when its timer happens to fire.
vi.mock('../../../model/plans/matching', () => ({ matchPublications: async () => {} }));
const { matchPublications } = await vi.importActual<any>('../../../model/plans/matching');

const twins = [testServer(), testServer()];
const ENDS_SESSION = ['DELETE /auth/session', 'DELETE /me'];
const ROUTES = Object.values(routes).filter(({ method, path }) => !ENDS_SESSION.includes(`${method} ${path}`));
const READS = ROUTES.filter(({ method }) => method === 'GET');
const WIDE = 'bbox=-120.5,21.5,-60.5,51.5';
const VIEWS = [
  'bbox=-88,41,-87,42',
  'bbox=-88,41,-87,42&view=list',
  WIDE,
  `${WIDE}&to=2027-01-12`,
  `${WIDE}&view=list`,
];

// Enough for wide views to come as clusters, from the tiles that the secret activity is in too.
beforeAll(async () => {
  for (const server of twins) {
    Object.assign(made, { step: 'crowd', count: 0 });
    const { id: hostId } = await server.driver();
    const shared = {
      hostId,
      title: 'Pin',
      description: '',
      placeLabel: '',
      category: 'coffee',
      createdAt: server.time,
    };
    const schedule = scheduleFor(server.time, 60, 'America/Chicago');
    const pins = Array.from({ length: 210 }, (_, n) => ({ id: `pin-${n}`, lat: 40 + n / 70, lng: -87.3 }));
    await server.world.db
      .insertInto('conversations')
      .values(pins.map(({ id }) => ({ id, kind: 'activity' })))
      .execute();
    await server.world.db
      .insertInto('activities')
      .values(pins.map((pin) => ({ ...shared, ...schedule, ...pin, chatGroupId: pin.id })))
      .execute();
  }
});

const stories = fc.record({
  lat: fc.double({ min: 41.35, max: 41.65, noNaN: true }),
  hidden: fc.boolean(),
  blocker: fc.constantFrom('nobody', 'stranger', 'suspect'),
  calls: fc.shuffledSubarray(ROUTES, { minLength: ROUTES.length }),
});

/** Every answer and push that the stranger gets. `hostAmong` picks the host, if there is to be an activity at all. */
async function strangersRecord(server, run, { lat, hidden, blocker, calls }, audience, hostAmong) {
  let steps = 0;
  async function step(work, writes = true) {
    Object.assign(made, { step: `${run}-${steps++}`, count: 0 });
    const result = await work();
    if (writes) await matchPublications(server.world);
    return result;
  }
  const cast = [];
  for (const name of ['Sam', 'Ann', 'Bob', 'Gus'])
    cast.push(
      await step(() =>
        server.driver({ at: CHICAGO, displayName: name, email: `${name}@${run}.example`.toLowerCase() }),
      ),
    );
  const [stranger, suspect, other, guest] = cast;
  const socket = await stranger.connect();
  if (blocker !== 'nobody')
    await step(() => (blocker === 'stranger' ? block(stranger, suspect) : block(suspect, stranger)));
  if (hidden) for (const driver of [suspect, other]) await driver.put('/me', { visibility: 'hidden' });

  const plan = { places: [{ lat: 41.5, lng: -87.6 }], from: '2027-01-06', to: '2027-01-07' };
  expect((await step(() => stranger.post('/plans', plan))).status).toBe(200);

  const host = hostAmong(suspect, other);
  const [id, chatId] = [0, 1].map((count) => `${run}-${steps}-${count}`);
  const path = `/activities/${id}`;
  await step(async () => {
    if (!host) return;
    expect(await publish(host, { audience, lat, meetingNote: host.id })).toMatchObject({ id, chatGroupId: chatId });
    expect((await guest.post(`${path}/join`, (await host.post(`${path}/link`)).body)).body.joined).toBe(true);
  });

  const record = [];
  const body = JSON.stringify({
    ...{ ...CHICAGO, userId: suspect.id, toId: suspect.id, userIds: [suspect.id], fromActivityId: id },
    ...{ targetType: 'activity', targetId: id, reason: 'Odd', ...plan },
    ...{ title: 'Mine', category: 'walk', startAt: 'now', durationMin: 60 },
  });
  async function call({ method, path }) {
    const targets = [id, chatId, suspect.id, other.id].map((id) =>
      fillPath(path, { id, userId: suspect.id, clientId: id }),
    );
    for (const target of path === '/activities' ? VIEWS.map((view) => `${path}?${view}`) : new Set(targets)) {
      const headers = { authorization: `Bearer ${stranger.token}`, 'content-type': 'application/json' };
      const writes = method !== 'GET';
      const answer = await step(() => fetch(server.url + target, { method, headers, ...(writes && { body }) }), writes);
      record.push(`${method} ${target} ${answer.status} ${(await answer.text()).replaceAll(server.url, '')}`);
    }
  }
  for (const route of [routes.joinActivity, ...READS, ...calls]) await call(route);
  await step(() => host?.patch(path, { title: 'Tea', lat: lat + 0.05 }));
  await step(() => host?.post(`${path}/cancel`, { reason: host.id }));
  for (const route of READS) await call(route);
  record.push(...(await heardBy(server, stranger, socket)).map((push) => JSON.stringify(push)));
  for (const driver of cast) await step(() => driver.delete('/me'));
  return record;
}

test.each([
  ['whether or not a "friends" activity exists', 'friends', () => undefined, 404],
  ['whoever hosts an "ask" activity', 'ask', (_, other) => other, 200],
])(
  "a stranger's answers are the same to the byte, %s",
  { timeout: 120_000 },
  async (_, audience, otherHost, status) => {
    let runs = 0;
    const same = fc.asyncProperty(stories, async (story) => {
      const run = `${audience}${runs++}`;
      const first = await strangersRecord(twins[0], run, story, audience, (suspect) => suspect);
      expect(first[0]).toMatch(new RegExp(`^POST /activities/\\S+/join ${status}`));
      expect(await strangersRecord(twins[1], run, story, audience, otherHost)).toEqual(first);
    });
    const examples = ['stranger', 'suspect'].map((blocker) => [{ lat: 41.6, hidden: true, blocker, calls: ROUTES }]);
    await fc.assert(same, { seed: 1, numRuns: 4, examples, endOnFailure: true });
  },
);
