import { travel } from '@tds/contract';
import { io } from 'socket.io-client';
import { dayAhead } from './controls';

export const STOP = { lat: 41.62, lng: -90.78 };
/** The longest that the contract allows. */
export const LONG_NAME = 'Maximilliano Featherstonehaugh';
export const UNBROKEN_NAME = 'WolfgangAmadeusMontgomeryWard3';
export const LONG_TITLE = 'Wednesday night brisket, cornbread and road stories out back';
export const LIVE_TITLE = 'Coffee and pie at the counter for anyone waiting on a reload';

/** A driver with one of everything: a friend, requests both ways, a block, activities, chats and notices. */
export async function crowd(driver, server, profile = {}) {
  const interests = ['coffee', 'fishing', 'music', 'photography', 'motorsport'];
  const bio = 'Hauling produce coast to coast. Always up for a coffee and a walk round the lot.';
  const at = (km, bearing) => travel(STOP, km, bearing);
  const me = await driver({ displayName: 'Dale Hutchins', at: STOP, interests, truckType: 'flatbed', ...profile });
  const friend = await driver({ displayName: LONG_NAME, at: at(1, 0), bio, interests, truckType: 'car-hauler' });
  const asker = await driver({ displayName: UNBROKEN_NAME, at: at(11.5, 90), bio, truckType: 'heavy-haul' });
  const asked = await driver({ displayName: 'Bea Okafor', at: at(140, 0), interests: ['pets', 'cards', 'music'] });
  const blocked = await driver({ displayName: UNBROKEN_NAME.replace('3', '4') });

  await me.call('POST', '/friend-requests', { toId: friend.id });
  await friend.call('POST', '/friend-requests', { toId: me.id });
  await asker.call('POST', '/friend-requests', { toId: me.id });
  await me.call('POST', '/friend-requests', { toId: asked.id });
  await me.call('POST', '/blocks', { userId: blocked.id });

  const publish = (host, plan) => host.call('POST', '/activities', { durationMin: 120, startAt: 'now', ...plan });
  const description = 'I have the smoker going since noon. Bring a chair, and a side if you have one.';
  const hosted = await publish(me, {
    ...at(14, 300),
    title: LONG_TITLE,
    category: 'cookout',
    description,
    cap: 3,
    startAt: `${dayAhead(3)}T19:00`,
  });
  const live = await publish(asker, { ...at(16, 170), title: LIVE_TITLE, category: 'coffee', description });
  await publish(asked, { ...at(22, 80), title: 'Lap of the lot', category: 'walk', startAt: `${dayAhead(1)}T07:00` });
  for (const guest of [friend, asker]) await guest.call('POST', `/activities/${hosted.id}/join`);

  const { conversations } = await me.call('GET', '/conversations');
  const direct = conversations.find(({ kind }) => kind === 'direct').id;
  const said = [
    [friend, direct, 'Pulling in at exit 284 in about twenty minutes. Is there room at the back?'],
    [me, direct, 'Plenty. Row F.'],
    [friend, direct, 'https://example.com/a-very-long-address-with-no-space-in-it-anywhere-at-all'],
    [asker, hosted.chatGroupId, 'I can bring cornbread.'],
  ];
  for (const [index, [sender, conversationId, body]] of said.entries()) {
    const socket = io(server.url, { transports: ['websocket'], forceNew: true, auth: { token: sender.token } });
    await socket.emitWithAck('message:send', { conversationId, body, clientId: `c${index}` });
    socket.close();
  }
  return { me, friend, asker, hosted, live, direct };
}
