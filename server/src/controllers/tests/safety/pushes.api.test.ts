import { expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { befriend, heardBy, hostActivity, report, say, STOP } from '../../../../testing/safety';

const server = testServer({ env: { MODERATOR_EMAILS: 'mod@example.com' } });
const replicaOf = async (driver) => JSON.stringify((await driver.get('/me/replica')).body.changed);
const RUN = { places: [STOP], from: '2027-01-06', to: '2027-01-07' };

const TIES = {
  friend: befriend,
  'former friend': async (driver, holder) => {
    await befriend(driver, holder);
    await driver.delete(`/friends/${holder.id}`);
  },
  'sender of a request': (driver, holder) => holder.post('/friend-requests', { toId: driver.id }),
  guest: (driver, holder) => hostActivity(driver, [holder]),
  'fellow guest': async (driver, holder) => hostActivity(await server.driver(), [driver, holder]),
  'reader of one who has left': async (driver, holder) => {
    const { id, chatGroupId } = await hostActivity(await server.driver(), [driver, holder]);
    await say(driver, chatGroupId, 'Bye');
    await driver.post(`/activities/${id}/leave`);
  },
  'host who is asked': (driver, holder) => hostActivity(holder, [driver], { audience: 'ask' }),
  'driver with a run': async (driver, holder) => {
    const place = { lat: 35, lng: -100 };
    await hostActivity(driver, [], place);
    await holder.post('/plans', { ...RUN, places: [place] });
  },
};

test.each(Object.keys(TIES))('whatever changes the replica of a %s is pushed to it', async (tie) => {
  const moderator = await server.driver({ email: 'mod@example.com' });
  const suspend = async ({ id }) =>
    moderator.post(`/moderation/reports/${(await report(moderator, 'user', id)).body.id}/suspend`);
  const stories = [
    [(driver, { id }) => driver.post('/blocks', { userId: id }), (driver, { id }) => driver.delete(`/blocks/${id}`)],
    [({ id }, holder) => holder.post('/blocks', { userId: id }), (driver) => driver.delete('/me')],
    [suspend, ({ id }) => moderator.delete(`/moderation/suspensions/${id}`)],
    [(driver) => driver.delete('/me')],
  ];
  for (const steps of stories) {
    const [driver, holder] = [await server.driver(), await server.driver()];
    await TIES[tie](driver, holder);
    for (const step of steps) {
      const before = await replicaOf(holder);
      const heard = await heardBy(holder, () => step(driver, holder));
      const changed = (await replicaOf(holder)) !== before;
      if (step === steps[0]) expect(changed, String(step)).toBe(true);
      if (changed) expect(heard, String(step)).not.toEqual([]);
    }
  }
});

test('a stranger who has asked to join hears and sees nothing of a block, either way', async () => {
  const [host, stalker] = [await server.driver(), await server.driver()];
  const { id } = await hostActivity(host, [stalker], { audience: 'ask' });
  await stalker.post('/plans', RUN);
  const view = () =>
    Promise.all([`/activities/${id}`, '/closed-chats'].map(async (path) => (await stalker.get(path)).text));
  const before = await view();
  expect(await heardBy(stalker, () => host.post('/blocks', { userId: stalker.id }))).toEqual([]);
  expect(await view()).toEqual(before);
  expect(await heardBy(stalker, () => host.delete(`/blocks/${stalker.id}`))).toEqual([]);
  expect(await heardBy(stalker, () => stalker.post('/blocks', { userId: host.id }))).toEqual(['replica:changed']);
  expect(await view()).toEqual(before);
});

test('a report on an "ask" activity names its host to the moderator, and tells the reporter nothing', async () => {
  const [host, stalker] = [await server.driver({ displayName: 'Hanna' }), await server.driver()];
  await host.post('/blocks', { userId: stalker.id });
  const [one, other] = [
    await hostActivity(host, [], { audience: 'ask' }),
    await hostActivity(host, [], { audience: 'ask' }),
  ];
  const filed = await report(stalker, 'activity', one.id);
  expect(filed.body).toEqual({ id: expect.any(String) });
  expect((await report(stalker, 'activity', other.id)).body.id).not.toBe(filed.body.id);
  expect((await report(stalker, 'user', host.id)).text).toBe((await report(stalker, 'user', 'nobody')).text);
  const { reports } = (await (await server.driver({ email: 'mod@example.com' })).get('/moderation/reports')).body;
  expect(reports.find(({ id }) => id === filed.body.id).author).toEqual({ id: host.id, displayName: 'Hanna' });
});
