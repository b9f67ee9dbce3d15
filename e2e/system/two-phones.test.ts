import { emptyReplica, SECOND, travel, withChanges } from '@tds/contract';
import { expect, test } from 'vitest';
import { DENVER } from '../../server/testing/activities';
import { testServer } from '../../server/testing/harness';
import { befriend } from '../../server/testing/safety';
import { appOf, picker, soon } from './support/app';

const server = testServer();
const FATES = [...Array(8).fill(undefined), 'loseRequest', 'loseAnswer', 'loseAnswer', 'unavailable', 'late'];
// prettier-ignore
const KINDS = ['publish', 'editActivity', 'join', 'leave', 'cancelActivity', 'saveProfile', 'addFriend', 'acceptFriend', 'removeFriend', 'block', 'unblock'];

test.each([1, 2, 3])(
  'two phones end up with the truth, whatever their links did (seed %i)',
  async (seed) => {
    const [pick, pickFate] = [picker(seed), picker(-seed)];
    const drivers = [await server.driver(), await server.driver()];
    await befriend(...drivers);
    const apps = [await appOf(server, drivers[0]), await appOf(server, drivers[1])];
    const [outcomes, written] = [[[], []], []];
    let count = 0;
    const unique = () => `Number ${++count}`;

    function listen(side) {
      const app = apps[side];
      // A lost GET only costs the test time, so fewer of those are lost.
      app.link.fate = (line) => (line.startsWith('GET') && pickFate([0, 1, 1, 1]) ? undefined : pickFate(FATES));
      for (const kind of KINDS)
        app.intents.onOutcome(kind, ({ done }, input) => outcomes[side].push({ kind, input, done }));
    }
    [0, 1].forEach(listen);

    async function step(side) {
      const app = apps[side];
      const { activities, chats, requests } = app.held();
      const driver = { id: drivers[1 - side].id, displayName: 'Driver' };
      const hosted = (held) => pick(Object.values(held).filter(({ hosting, state }) => hosting && state === 'live'));
      const [own, theirs, chat] = [
        hosted(activities),
        hosted(apps[1 - side].held().activities),
        pick(chats.conversations),
      ];
      const ask = (kind, input) => void app.intents.ask(kind, input);
      const about = (activity, kind, more = {}) =>
        activity && ask(kind, { id: activity.id, title: activity.title, ...more });
      const publish = async () => {
        await app.composer.startAt(travel(DENVER, count % 3 ? 65 : 0, 0));
        app.composer.change({ category: 'coffee', title: unique() });
        void app.publish();
      };
      const write = () => chat && app.outbox.send(chat.id, written[written.push(unique()) - 1]);
      await pick([
        publish,
        publish,
        write,
        write,
        () => about(own, 'editActivity', { changes: { description: unique() } }),
        () => about(own, 'editActivity', { changes: { description: unique() } }),
        () => about(theirs, 'join'),
        () => about(theirs, pick(['join', 'leave'])),
        () => about(pick([own, undefined]), 'cancelActivity'),
        () => ask('saveProfile', { bio: unique() }),
        () =>
          ask(pick(['addFriend', 'addFriend', 'removeFriend', 'block', 'unblock', 'unblock', 'unblock']), { driver }),
        () => requests.incoming[0] && ask('acceptFriend', { driver, requestId: requests.incoming[0].id }),
        () => chat && app.reading.markRead(chat.id, chat.lastSeq),
        () => (app.link.holdsPushes ? app.link.releasePushes() : (app.link.holdsPushes = true)),
        () => app.link.deliverLate(),
        () => pick([true, false]) && app.link.cut(),
        () => app.link.down && [(app.link.down = false), app.link.releasePushes(), app.device.setSignal(true)],
        () => app.link.down && [(app.link.down = false), app.link.releasePushes(), app.device.setSignal(true)],
        () => app.restart().then(() => listen(side)),
      ])();
      server.advance(SECOND / 10);
      await app.quiet();
    }

    for (let steps = 0; steps < 150; steps++) await step(pick([0, 1]));
    for (const app of apps) await app.recover();
    for (const app of apps) await app.link.deliverLate();

    const { db } = server.world;
    const stored = await db.selectFrom('activities').selectAll().execute();
    for (const [side, driver] of drivers.entries()) {
      await soon(async () => {
        const { body } = await driver.get('/me/replica');
        expect(apps[side].held()).toEqual(withChanges(emptyReplica(body.changed.me), body));
      });

      // Of all that a phone asked of one thing, the last that it called done is what stands.
      const lastDone = (kinds, id?) =>
        outcomes[side].findLast((one) => one.done && kinds.includes(one.kind) && one.input.id === id);
      const { me, blocked, activities } = apps[side].held();
      expect(me.bio).toBe(lastDone(['saveProfile'])?.input.bio ?? '');
      expect(blocked.length).toBe(lastDone(['block', 'unblock'])?.kind === 'block' ? 1 : 0);
      const hosted = stored.filter(({ hostId }) => hostId === driver.id);
      const published = outcomes[side].filter(({ kind, done }) => kind === 'publish' && done);
      const sent = new Map(published.map(({ input }) => [input.draft.clientId, input.fields]));
      expect(new Set(hosted.map(({ clientId }) => clientId))).toEqual(new Set(sent.keys()));
      for (const { id, clientId, title, description, lat, closedAs } of hosted) {
        const edits = outcomes[side].filter(
          ({ kind, done, input }) => kind === 'editActivity' && done && input.id === id,
        );
        const meant = Object.assign({}, sent.get(clientId), ...edits.map(({ input }) => input.changes));
        expect(meant).toMatchObject({ title, description, lat });
        expect(closedAs).toBe(lastDone(['cancelActivity'], id) ? 'cancelled' : null);
      }
      const everBlocked = outcomes.flat().some(({ kind, done }) => kind === 'block' && done);
      for (const { id } of stored.filter(({ hostId }) => hostId === drivers[1 - side].id)) {
        const [joined, calledJoined] = [id in activities, lastDone(['join', 'leave'], id)?.kind === 'join'];
        // A block takes a guest out too.
        expect(everBlocked ? joined || calledJoined : joined).toBe(calledJoined);
      }
    }

    const ids = drivers.map(({ id }) => id);
    const bodies = (await db.selectFrom('messages').select('body').where('senderId', 'in', ids).execute()).map(
      ({ body }) => body,
    );
    const refused = apps.flatMap((app) => app.outbox.state.getState().unsent.map(({ body }) => body));
    expect([...bodies.filter((body) => written.includes(body)), ...refused].sort()).toEqual(written.sort());
    expect(new Set(outcomes.flat().map(({ done }) => done))).toEqual(new Set([true, false]));
  },
  180_000,
);
