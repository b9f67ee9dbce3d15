import { routes } from '@tds/contract';
import { answerRequest, askFriendship, friendsOf, pendingRequestsOf, severFriendship } from '../model/friends/friends';
import type { Controller } from './wiring';

export const friendsController: Controller = ({ route }) => {
  route(routes.sendFriendRequest, ({ world, driver, body }) => askFriendship(world, driver, body.toId));
  route(routes.acceptFriendRequest, ({ world, driver, params }) => answerRequest(world, driver, params.id, 'accepted'));
  route(routes.declineFriendRequest, ({ world, driver, params }) =>
    answerRequest(world, driver, params.id, 'declined'),
  );
  route(routes.cancelFriendRequest, ({ world, driver, params }) =>
    answerRequest(world, driver, params.id, 'cancelled'),
  );
  route(routes.friendRequests, ({ world, driver }) => pendingRequestsOf(world, driver));
  route(routes.friends, async ({ world, driver }) => ({ friends: await friendsOf(world, driver) }));
  route(routes.removeFriend, async ({ world, driver, params }) => {
    await severFriendship(world, driver.id, params.userId);
    return { friends: await friendsOf(world, driver) };
  });
};
