import { activityStateAt, DAY, HOUR, isOpenState, MINUTE } from '@tds/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  block,
  DENVER,
  draft,
  drivers,
  heardBy,
  ids,
  isOnMap,
  noticeKinds,
  outcome,
  publish,
  WALCOTT,
} from '../../../../testing/activities';
import { testServer } from '../../../../testing/harness';
import { isOpenAt } from '../../../database/activities/sight';
import { tidyActivities } from '../../../model/activities/closing';

const server = testServer();
const fromNow = (ms) => new Date(server.time.getTime() + ms).toISOString();
const chatLines = async (driver, { chatGroupId }) =>
  (await driver.get(`/conversations/${chatGroupId}/messages`)).body.messages;
let host, guest;
beforeEach(async () => {
  [host, guest] = await drivers(server, 2);
});

describe('an edit', () => {
  test('from a revision that has moved on is refused, also in a race', async () => {
    const { path, revision } = await publish(host);
    await guest.post(`${path}/join`);
    const answers = await Promise.all(['Tea', 'Pie', 'Soup'].map((title) => host.patch(path, { title, revision })));
    expect(answers.map(outcome).sort()).toEqual([[200, undefined], ...Array(2).fill([409, 'edit_conflict'])]);
    const { title } = answers.find(({ status }) => status === 200).body;
    expect((await guest.get(path)).body).toMatchObject({ title, revision: 1 });
    expect((await host.patch(path, { title: 'Supper' })).body.revision).toBe(2);
  });

  test('that changes nothing raises nothing and tells nobody', async () => {
    const activity = await publish(host, { startAt: fromNow(HOUR) });
    await guest.post(`${activity.path}/join`);
    const socket = await guest.connect();
    for (const same of [{}, activity, { placeLabel: '' }])
      expect((await host.patch(activity.path, same)).body.revision).toBe(0);
    expect([await heardBy(server, guest, socket), await noticeKinds(guest), await chatLines(guest, activity)]).toEqual([
      [],
      [],
      [],
    ]);
  });

  test('reaches a guest with old and new values, and an asker with only the notice', async () => {
    const activity = await publish(host, { startAt: fromNow(HOUR), audience: 'ask' });
    const asker = await server.driver();
    for (const driver of [guest, asker]) await driver.post(`${activity.path}/join`);
    await host.post(`${activity.path}/askers/${guest.id}/accept`);
    const sockets = [await guest.connect(), await asker.connect()];
    const edit = { ...WALCOTT, startAt: fromNow(2 * HOUR), meetingNote: 'Back row' };
    await host.patch(activity.path, edit);
    const news = expect.objectContaining({ ...edit, placeLabel: 'Walcott, IA', revision: 1 });
    expect(await heardBy(server, guest, sockets[0])).toContainEqual([
      'activity:changed',
      { activityId: activity.id, news },
    ]);
    expect(await heardBy(server, asker, sockets[1])).toEqual([
      ['activity:changed', { activityId: activity.id }],
      ['notice:new', (await asker.get('/notices')).body.notices[0]],
    ]);
    const { body, text } = await guest.get('/notices');
    const { changes } = body.notices.find(({ kind }) => kind === 'activity_changed');
    expect(changes).toContainEqual(
      expect.objectContaining({ field: 'startAt', from: activity.startAt, to: edit.startAt }),
    );
    expect([text.includes('Back row'), (await chatLines(guest, activity)).at(-1).system]).toEqual([false, true]);
  });
});

describe('a publication', () => {
  const clientId = `a/b?${'%'.repeat(124)}`;
  const publication = `/me/publications/${encodeURIComponent(clientId)}`;

  test('is found by its clientId, by its host alone, and discarding cancels it', async () => {
    expect((await host.get(publication)).status).toBe(404);
    const activity = await publish(host, { clientId });
    expect([(await guest.get(publication)).status, (await guest.delete(publication)).status]).toEqual([404, 204]);
    expect((await host.get(publication)).body).toMatchObject({ id: activity.id, state: 'live' });
    for (let tries = 0; tries < 2; tries++) expect((await host.delete(publication)).status).toBe(204);
    expect([(await publish(host, { clientId })).state, await isOnMap(guest, activity)]).toEqual(['cancelled', false]);
  });

  test('that arrives after the discard, or with it, leaves nothing public', async () => {
    await host.delete(publication);
    expect(outcome(await host.post('/activities', draft({ clientId })))).toEqual([409, 'publication_withdrawn']);
    const race = (id) => [host.post('/activities', draft({ clientId: id })), host.delete(`/me/publications/${id}`)];
    await Promise.all([...'abcdefgh'].flatMap(race));
    expect((await host.get('/me/activities')).body.activities.filter(({ state }) => state !== 'cancelled')).toEqual([]);
  });
});

describe('who wrote the label', () => {
  test('is stored, even when it is what the pin would be called', async () => {
    const { path, ownLabel } = await publish(host, { ...WALCOTT, placeLabel: 'Walcott, IA' });
    expect([ownLabel, (await host.patch(path, DENVER)).body.placeLabel]).toEqual([true, 'Walcott, IA']);
    expect((await host.patch(path, { placeLabel: '' })).body).toMatchObject({
      placeLabel: 'Denver, CO',
      ownLabel: false,
    });
  });

  test.each([
    ['Walcott, IA', WALCOTT, false],
    ['Centerfield, UT', { lat: 40.7, lng: -111.9 }, false],
    ['El Paso, TX', { lat: 31.738, lng: -106.487 }, false],
    ['19 km W of Wells, NV', { lat: 41.11, lng: -115.19 }, false],
    ['30.0000, -40.0000', { lat: 30, lng: -40 }, false],
    ['Davenport, IA', WALCOTT, true],
    ["Love's, Walcott", WALCOTT, true],
    ['2 km N of Walcott, IA', WALCOTT, true],
  ])('is worked out for a row of the first release: %s', async (placeLabel, pin, own) => {
    const { id, path } = await publish(host, { ...pin, placeLabel });
    await server.world.db.updateTable('activities').set({ ownLabel: null }).where('id', '=', id).execute();
    expect((await host.get(path)).body.ownLabel).toBe(own);
    expect((await host.patch(path, DENVER)).body).toMatchObject({
      placeLabel: own ? placeLabel : 'Denver, CO',
      ownLabel: own,
    });
  });
});

describe('after a cancellation', () => {
  test('each guest can host it once, which invites the others but never across a block', async () => {
    const activity = await publish(host);
    const [fellow, blocked, outsider] = await drivers(server, 3);
    for (const driver of [guest, fellow, blocked]) await driver.post(`${activity.path}/join`);
    const again = draft({ fromActivityId: activity.id, audience: 'friends' });
    expect(outcome(await guest.post('/activities', again))).toEqual([409, 'cannot_host_instead']);
    await block(blocked, guest);
    await host.post(`${activity.path}/cancel`, { reason: 'Dispatch moved me' });
    expect((await guest.get(activity.path)).body).toMatchObject({
      cancelReason: 'Dispatch moved me',
      canHostInstead: true,
    });
    expect((await outsider.get(activity.path)).text).not.toContain('Dispatch');
    expect(await chatLines(guest, activity)).toMatchObject([{ system: true, senderId: host.id }]);

    const next = await publish(guest, { ...again, clientId: 'again' });
    expect((await publish(guest, { ...again, clientId: 'again' })).id).toBe(next.id);
    for (const driver of [guest, host, outsider])
      expect(outcome(await driver.post('/activities', again))).toEqual([409, 'cannot_host_instead']);
    for (const driver of [fellow, blocked, host]) {
      const got = [
        (await noticeKinds(driver)).includes('activity_invited'),
        (await driver.post(`${next.path}/join`)).status,
      ];
      expect(got).toEqual(driver === fellow ? [true, 200] : [false, 404]);
    }
  });

  test("by the host's deletion, nobody can, and the host is not counted as going", async () => {
    const { id, path } = await publish(host);
    await guest.post(`${path}/join`);
    await host.delete('/me');
    expect((await guest.get(path)).body).toMatchObject({
      state: 'cancelled',
      canHostInstead: false,
      participantCount: 1,
    });
    expect(outcome(await guest.post('/activities', draft({ fromActivityId: id })))).toEqual([
      409,
      'cannot_host_instead',
    ]);
  });
});

test('a guest can still be removed after the end, and is not offered Join', async () => {
  const { path } = await publish(host);
  await guest.post(`${path}/join`);
  server.advance(2 * HOUR);
  expect((await host.delete(`${path}/participants/${guest.id}`)).body.participantCount).toBe(1);
  expect((await guest.get(path)).body).toMatchObject({ joined: false, removed: true });
});

test('the pages of My activities add up to the whole list, which the replica holds as Detail shows it', async () => {
  for (const [made, hours] of [3, 1, 2, 2, 5, 4, 4].entries()) {
    const { path } = await publish(host, { startAt: fromNow(hours * HOUR) });
    await (made < 4 ? guest.post(`${path}/join`) : host.post(`${path}/cancel`));
  }
  const whole = (await host.get('/me/activities')).body.activities;
  expect(whole.map(({ startAt }) => startAt)).toEqual([1, 2, 2, 3, 5, 4, 4].map((hours) => fromNow(hours * HOUR)));
  for (const limit of [1, 3, 7]) {
    const pages = [];
    do pages.push((await host.get(`/me/activities?limit=${limit}&cursor=${pages.at(-1)?.nextCursor ?? ''}`)).body);
    while (pages.at(-1).nextCursor);
    expect([pages.length, pages.flatMap((page) => page.activities)]).toEqual([Math.ceil(7 / limit), whole]);
  }
  const held = (await host.get('/me/replica')).body.changed.activities;
  for (const id of ids(whole)) expect(held[id]).toEqual((await host.get(`/activities/${id}`)).body);
});

test('after a start with the clock a day ahead, the map is whole again', async () => {
  const [untouched, rescheduled] = [await publish(host, { startAt: fromNow(HOUR) }), await publish(host)];
  await tidyActivities({ ...server.world, now: () => new Date(fromNow(DAY)) });
  expect(await isOnMap(guest, untouched)).toBe(false);
  await host.patch(rescheduled.path, { startAt: fromNow(HOUR) });
  expect(await isOnMap(guest, rescheduled)).toBe(true);
  await tidyActivities(server.world);
  expect(await isOnMap(guest, untouched)).toBe(true);
});

test('SQL and the contract agree on which activities are open', async () => {
  const offset = fc.oneof(fc.integer({ min: -1, max: 1 }), fc.integer({ min: -HOUR, max: HOUR }));
  const agree = fc.asyncProperty(offset, fc.constantFrom(null, null, 'cancelled', 'removed'), async (ms, state) => {
    const { rows } = await sql`select ${isOpenAt(server.time)} as open
      from (select ${fromNow(ms)}::timestamptz as end_at, ${state}::text as closed_as) activities`.execute(
      server.world.db,
    );
    const activity = { startAt: fromNow(ms - 15 * MINUTE), endAt: fromNow(ms), state };
    expect(rows).toEqual([{ open: isOpenState(activityStateAt(activity, server.time)) }]);
  });
  await fc.assert(agree, { seed: 1, numRuns: 100 });
});
