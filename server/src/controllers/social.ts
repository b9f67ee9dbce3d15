import { routes } from '@tds/contract';
import { markNoticesRead } from '../database/notices';
import { conversationsOf, markRead } from '../model/chat/conversations';
import { pageOfMessages, sendMessage } from '../model/chat/messages';
import { answerRequest, askFriendship, friendsOf, pendingRequestsOf, severFriendship } from '../model/friends';
import { dropOldNotices, latestNotices } from '../model/notices';
import type { Controller } from './wiring';

export const socialController: Controller = ({ world, route, event, job }) => {
  route(routes.sendFriendRequest, ({ driver, body }) => askFriendship(world, driver, body.toId));
  route(routes.acceptFriendRequest, ({ driver, params }) => answerRequest(world, driver, params.id, 'accepted'));
  route(routes.declineFriendRequest, ({ driver, params }) => answerRequest(world, driver, params.id, 'declined'));
  route(routes.cancelFriendRequest, ({ driver, params }) => answerRequest(world, driver, params.id, 'cancelled'));
  route(routes.friendRequests, ({ driver }) => pendingRequestsOf(world, driver));
  route(routes.friends, async ({ driver }) => ({ friends: await friendsOf(world, driver) }));
  route(routes.removeFriend, async ({ driver, params }) => {
    await severFriendship(world, driver.id, params.userId);
    return { friends: await friendsOf(world, driver) };
  });

  route(routes.conversations, async ({ driver }) => ({ conversations: await conversationsOf(world, driver) }));
  route(routes.messages, ({ driver, params, query }) => pageOfMessages(world, driver, params.id, query));
  route(routes.markRead, ({ driver, params, body }) => markRead(world, driver, params.id, body.seq));
  event('message:send', async (driver, draft) => ({ message: await sendMessage(world, driver, draft) }));

  route(routes.notices, async ({ driver }) => ({ notices: await latestNotices(world, driver) }));
  route(routes.readNotices, ({ driver }) => markNoticesRead(world.db, driver.id));
  job(() => dropOldNotices(world));
};
