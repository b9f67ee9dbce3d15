// What a blocked driver, or their second account, could still learn of an activity by way of another area.
import { expect, test } from 'vitest';
import { befriend, block, isOnMap, keyOf, noticeKinds, publish } from '../../../../testing/activities';
import { testServer } from '../../../../testing/harness';
import { heardBy, say } from '../../../../testing/safety';

const server = testServer();
const twoAccounts = (name) =>
  Promise.all(['', '+2'].map((tag) => server.driver({ email: `${name}${tag}@example.com` })));

test('a second account in the group hears nothing that the other guests say once the host blocks the first', async () => {
  const [host, guest, [first, second]] = [await server.driver(), await server.driver(), await twoAccounts('al')];
  const { path, chatGroupId } = await publish(host, { audience: 'ask' });
  const key = await keyOf(host, { path });
  for (const driver of [guest, second]) await driver.post(`${path}/join`, { key });
  const talk = () => say(guest, chatGroupId, 'We moved to the back row');
  expect(await heardBy(second, talk)).toEqual(['message:new']);
  await block(host, first);
  expect(await heardBy(host, talk)).toEqual(['message:new']);
  expect(await heardBy(second, () => talk().then(() => guest.post(`${path}/leave`)))).toEqual([]);
});

test.each(['as a friend', 'while it was public'])(
  'a second account that saw the host %s loses that pin, and sees a later one as strangers do',
  async (how) => {
    const [host, stranger] = [await server.driver(), await server.driver()];
    const [first, second] = await twoAccounts(how.replaceAll(' ', ''));
    if (how === 'as a friend') await befriend(host, second);
    const known = await publish(host, { audience: how === 'as a friend' ? 'ask' : 'anyone' });
    await host.patch(known.path, { audience: 'ask' });
    await block(host, first);
    expect((await second.get(known.path)).status).toBe(404);
    expect(await isOnMap(second, known)).toBe(false);
    const later = await publish(host, { audience: 'ask' });
    expect((await second.get(later.path)).text).toBe((await stranger.get(later.path)).text);
  },
);

test('a blocked asker who knows the host is not told of the new time or the cancellation', async () => {
  const [host, asker] = [await server.driver(), await server.driver()];
  const { path } = await publish(host);
  await host.patch(path, { audience: 'ask' });
  expect((await asker.post(`${path}/join`)).body.asked).toBe(true);
  await block(host, asker);
  const changes = () => host.patch(path, { startAt: '2027-01-08T19:00' }).then(() => host.post(`${path}/cancel`));
  expect(await heardBy(asker, changes)).toEqual([]);
  expect(await noticeKinds(asker)).toEqual([]);
});
