import { DAY, MINUTE } from '@tds/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  befriend,
  block,
  chatIds,
  drivers,
  ids,
  isOnMap,
  keyOf,
  noticeKinds,
  outcome,
  publish,
} from '../../../../testing/activities';
import { testServer } from '../../../../testing/harness';

const server = testServer();
const NOTE = 'Red Peterbilt, back row';
let host, viewer;
beforeEach(async () => {
  [host, viewer] = await drivers(server, 2);
});

/** How much of an activity the viewer gets, on which Detail, the map and the list must agree. */
async function sightOf(viewer, activity) {
  const { status, body, text } = await viewer.get(activity.path);
  const listed = [await isOnMap(viewer, activity), await isOnMap(viewer, activity, 'view=list')];
  expect(listed).toEqual([status === 200, status === 200]);
  if (status !== 200) {
    expect(text).toBe((await viewer.get('/activities/nothing')).text);
    return 'nothing';
  }
  expect(body.meetingNote).toBe(body.joined ? NOTE : undefined);
  if (body.host) return 'whole';
  expect([body.participants, text.includes(host.id)]).toEqual([[], false]);
  return 'outline';
}

let published = 0;
const publishFor = (audience, fields?) =>
  publish(host, { audience, meetingNote: NOTE, lng: -100 + published++ / 4, ...fields });
const openLink = async (activity) => viewer.post('/links/open', { key: await keyOf(host, activity) });
const join = async (activity) => viewer.post(`${activity.path}/join`, { key: await keyOf(host, activity) });
const leave = ({ path }) => viewer.post(`${path}/leave`);
const remove = ({ path }) => host.delete(`${path}/participants/${viewer.id}`);
const invite = ({ path }) => host.post(`${path}/invitations`, { userIds: [viewer.id] });
const revoke = ({ path }) => host.delete(`${path}/link`);
const friend = () => befriend(host, viewer);
const unfriend = () => host.delete(`/friends/${viewer.id}`);
const blocked = () => block(host, viewer);
const blocking = () => block(viewer, host);

// prettier-ignore
const VIEWERS = [
  ['a stranger',                      [],                          'whole',   'outline', 'nothing'],
  ['a friend',                        [friend],                    'whole',   'whole',   'whole'],
  ['a former friend',                 [friend, unfriend],          'whole',   'outline', 'nothing'],
  ['an invited driver',               [friend, invite, unfriend],  'whole',   'whole',   'whole'],
  ['a driver with the link',          [openLink],                  'whole',   'whole',   'whole'],
  ['a driver with a revoked link',    [openLink, revoke],          'whole',   'outline', 'nothing'],
  ['a guest',                         [join, revoke],              'whole',   'whole',   'whole'],
  ['a guest who left',                [join, revoke, leave],       'whole',   'outline', 'nothing'],
  ['a removed guest',                 [join, remove, openLink],    'whole',   'nothing', 'nothing'],
  ['a removed friend',                [friend, join, remove, invite], 'whole', 'nothing', 'nothing'],
  ['a guest removed after leaving',   [join, leave, remove],       'whole',   'nothing', 'nothing'],
  ['a blocked stranger',              [blocked],                   'nothing', 'outline', 'nothing'],
  ['a stranger who blocks the host',  [blocking],                  'nothing', 'outline', 'nothing'],
  ['a blocked stranger with a link',  [blocked, openLink],         'nothing', 'outline', 'nothing'],
  ['a blocked friend',                [friend, blocked],           'nothing', 'nothing', 'nothing'],
  ['a blocked former friend',         [friend, unfriend, blocked], 'nothing', 'nothing', 'nothing'],
  ['a blocked former guest',          [join, leave, blocked],      'nothing', 'nothing', 'nothing'],
  ['a guest who blocks the host',     [join, blocking],            'nothing', 'nothing', 'nothing'],
  ['a blocked driver who had a link', [openLink, revoke, blocked], 'nothing', 'nothing', 'nothing'],
];

describe.each([
  ['anyone', 0],
  ['ask', 1],
  ['friends', 2],
])('under %s', (audience, column) => {
  test.each(VIEWERS)('%s', async (_, steps, ...sights) => {
    const activity = await publishFor(audience);
    for (const step of steps) await step(activity);
    expect(await sightOf(viewer, activity)).toBe(sights[column]);
    const { status, body } = await viewer.post(`${activity.path}/join`);
    const whole = steps.includes(remove) ? [409, undefined, undefined] : [200, true, false];
    const outcomes = { whole, outline: [200, false, true], nothing: [404, undefined, undefined] };
    expect([status, body.joined, body.asked]).toEqual(outcomes[sights[column]]);
    expect((await chatIds(viewer)).includes(activity.chatGroupId)).toBe(body.joined === true);
  });
});

test('once it was open to anyone, a block hides it from those who could have seen it, and only from them', async () => {
  const [guest, blockedBefore] = await drivers(server, 2);
  await block(host, blockedBefore);
  const activity = await publishFor('anyone');
  await guest.post(`${activity.path}/join`);
  await host.patch(activity.path, { audience: 'ask' });
  server.advance(MINUTE);
  const newcomer = await server.driver();
  for (const driver of [viewer, newcomer]) await block(driver, host);
  const sights = await Promise.all([guest, viewer, newcomer, blockedBefore].map((driver) => sightOf(driver, activity)));
  expect(sights).toEqual(['whole', 'nothing', 'outline', 'outline']);
});

test('a guest can leave an activity that they then cannot see', async () => {
  const activity = await publishFor('anyone');
  await viewer.post(`${activity.path}/join`);
  await host.patch(activity.path, { audience: 'friends' });
  const { body, text } = await leave(activity);
  expect(body).toMatchObject({ joined: false, participantCount: 1, host: null });
  expect([text.includes(NOTE), await sightOf(viewer, activity)]).toEqual([false, 'nothing']);
});

describe('asking', () => {
  const askers = async ({ path }) => ids((await host.get(path)).body.askers);
  const answer = ({ path }, { id }, verb) => host.post(`${path}/askers/${id}/${verb}`);

  test('holds no place, and shows the host a hidden profile without a distance until it is taken back', async () => {
    const at = { lat: 41, lng: -90 };
    await host.post('/me/location', at);
    const asker = await server.driver({ at, visibility: 'hidden', bio: 'Reefer' });
    const activity = await publishFor('ask');
    for (let tries = 0; tries < 2; tries++)
      expect((await asker.post(`${activity.path}/join`)).body).toMatchObject({ asked: true, participantCount: 1 });
    expect([await askers(activity), await noticeKinds(host)]).toEqual([[asker.id], ['activity_asked']]);
    expect((await host.get(`/users/${asker.id}`)).body).toMatchObject({ bio: 'Reefer', distanceKm: null });
    expect((await asker.get('/me/replica')).body.changed.activities[activity.id]).toMatchObject({
      asked: true,
      host: null,
    });
    expect((await asker.post(`${activity.path}/leave`)).body.asked).toBe(false);
    expect([await askers(activity), await noticeKinds(host)]).toEqual([[], []]);
    expect((await host.get(`/users/${asker.id}`)).body).toMatchObject({ id: asker.id, bio: '' });
    expect((await answer(activity, asker, 'accept')).status).toBe(404);
  });

  test.each([
    ['a guest who left', 'anyone', (activity, driver) => driver.post(`${activity.path}/leave`)],
    ['a declined asker', 'ask', (activity, driver) => answer(activity, driver, 'decline')],
  ])('only the host keeps the name of %s, and can block them', async (_, audience, part) => {
    const [activity, driver] = [
      await publishFor(audience),
      await server.driver({ visibility: 'hidden', bio: 'Reefer' }),
    ];
    await driver.post(`${activity.path}/join`);
    await part(activity, driver);
    expect((await host.get(`/users/${driver.id}`)).body).toMatchObject({ id: driver.id, bio: '' });
    expect((await viewer.get(`/users/${driver.id}`)).status).toBe(404);
    await block(host, driver);
    expect((await host.get('/blocks')).text).toContain(driver.id);
  });

  test('that was unheard never opens the asker’s profile', async () => {
    await blocking();
    await viewer.post(`${(await publishFor('ask')).path}/join`);
    await viewer.put('/me', { visibility: 'hidden' });
    await viewer.delete(`/blocks/${host.id}`);
    expect((await host.get(`/users/${viewer.id}`)).status).toBe(404);
  });

  describe.each([
    ['a stranger', () => {}],
    ['a blocked stranger', blocked],
  ])('by %s', (_, prepare) => {
    test('can be repeated three times, and then once a day', async () => {
      await prepare();
      const activity = await publishFor('ask', { startAt: '2027-03-06T19:00' });
      const statuses = [];
      for (const wait of [0, 0, 0, 0, DAY, 0]) {
        server.advance(wait);
        statuses.push((await viewer.post(`${activity.path}/join`)).status);
        await leave(activity);
      }
      server.advance(-DAY);
      expect(statuses).toEqual([200, 200, 200, 429, 200, 429]);
    });

    test('brings notice of each change, but for how to find the group', async () => {
      await prepare();
      const { path } = await publishFor('ask');
      await viewer.post(`${path}/join`);
      await host.patch(path, { meetingNote: 'Blue Volvo' });
      expect(await noticeKinds(viewer)).toEqual([]);
      await host.patch(path, { lat: 40, lng: -95, meetingNote: NOTE });
      const { body, text } = await viewer.get('/notices');
      expect(body.notices).toMatchObject([{ kind: 'activity_changed', changes: [{ field: 'place' }] }]);
      expect(text).not.toContain(host.id);
    });
  });

  test('across a block is told nothing more once the activity has been open to anyone', async () => {
    await blocked();
    const activity = await publishFor('ask');
    await viewer.post(`${activity.path}/join`);
    for (const audience of ['anyone', 'ask']) {
      expect((await host.patch(activity.path, { audience })).status).toBe(200);
      expect(await sightOf(viewer, activity)).toBe('nothing');
    }
    await host.post(`${activity.path}/cancel`);
    expect(await noticeKinds(viewer)).toEqual([]);
  });

  test('of five acceptances at once for one place, one gets in', async () => {
    const activity = await publishFor('ask', { cap: 2 });
    const crowd = await drivers(server, 5);
    for (const driver of crowd) await driver.post(`${activity.path}/join`);
    expect(outcome(await crowd[0].post(`${activity.path}/askers/${crowd[0].id}/accept`))).toEqual([403, 'not_host']);
    const answers = await Promise.all(crowd.map((driver) => answer(activity, driver, 'accept')));
    expect(answers.map(outcome).sort()).toEqual([[200, undefined], ...Array(4).fill([409, 'activity_full'])]);
    const winner = crowd[answers.findIndex(({ status }) => status === 200)];
    expect((await answer(activity, winner, 'accept')).body.askers).toHaveLength(4);
    expect([await noticeKinds(winner), await chatIds(winner)]).toEqual([['ask_accepted'], [activity.chatGroupId]]);
  });

  test('a declined driver is told once, not by whom, and cannot ask again', async () => {
    const activity = await publishFor('ask');
    await viewer.post(`${activity.path}/join`);
    for (let tries = 0; tries < 2; tries++) expect((await answer(activity, viewer, 'decline')).body.askers).toEqual([]);
    const notices = (await viewer.get('/notices')).text;
    expect([await noticeKinds(viewer), notices.includes(host.id)]).toEqual([['ask_declined'], false]);
    await blocking();
    expect((await viewer.get('/notices')).text).toBe(notices);
    expect((await leave(activity)).body).toMatchObject({ asked: false, declined: true });
    expect(outcome(await viewer.post(`${activity.path}/join`))).toEqual([409, 'ask_declined']);
  });

  test.each(['before', 'after'])('%s a block looks unanswered and never reaches the host', async (when) => {
    const activity = await publishFor('ask');
    const steps = [() => viewer.post(`${activity.path}/join`), blocked];
    for (const step of when === 'before' ? steps : steps.reverse()) await step();
    await host.delete(`/blocks/${viewer.id}`);
    expect([await askers(activity), await noticeKinds(host)]).toEqual([[], []]);
    for (const verb of ['accept', 'decline']) expect((await answer(activity, viewer, verb)).status).toBe(404);
    expect((await viewer.get(activity.path)).body.asked).toBe(true);
  });

  test('ends when strangers can no longer see the activity, and an asker hears of a cancellation', async () => {
    const [hidden, cancelled] = [await publishFor('ask'), await publishFor('ask')];
    for (const { path } of [hidden, cancelled]) await viewer.post(`${path}/join`);
    expect((await host.patch(hidden.path, { audience: 'friends' })).body.askers).toEqual([]);
    await host.post(`${cancelled.path}/cancel`, { reason: 'Dispatch moved me' });
    expect(await noticeKinds(viewer)).toEqual(['activity_cancelled']);
    expect((await viewer.get('/me/replica')).text).not.toMatch(new RegExp(`Dispatch|${hidden.id}|${host.id}`));
  });
});
